"""Member imports from spreadsheets."""
