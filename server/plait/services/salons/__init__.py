"""Salons with their branches, services and staff."""
