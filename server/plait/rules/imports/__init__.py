"""Turns the bytes of a member list into the guests and service cards to create."""
