"""Top-ups, withdrawals, the PIN and the wallet history."""
