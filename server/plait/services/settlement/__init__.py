"""Settlement balances and statements, and the operator's actions."""
