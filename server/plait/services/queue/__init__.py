"""Tickets, the queue of a branch and voice reminders."""
