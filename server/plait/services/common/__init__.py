"""Transactions, permissions and the other mechanisms that every package uses."""
