"""Settlement balances, statements, runs, transfers and the completion of withdrawals."""
