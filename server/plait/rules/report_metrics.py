"""Arithmetic of the dashboard and the reports."""

from collections.abc import Sequence
from datetime import timedelta


def calculate_percent(part: int, whole: int) -> int | None:
    """Return `part` as a percentage of `whole`, rounded half up, or None unless `whole` > 0."""
    return (200 * part + whole) // (2 * whole) if whole > 0 else None


def calculate_average_minutes(durations: Sequence[timedelta]) -> int | None:
    if not durations:
        return None
    return round(sum(durations, timedelta()) / len(durations) / timedelta(minutes=1))
