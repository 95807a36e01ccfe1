"""A salon's dashboard, reports and exports."""
