"""A salon's members and guests, and hair profiles."""
