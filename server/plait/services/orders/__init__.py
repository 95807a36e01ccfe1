"""Orders, payments, refunds and service cards."""
