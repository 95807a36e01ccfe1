"""Arithmetic of the dashboard and the reports."""

from collections.abc import Sequence
from datetime import timedelta
from itertools import accumulate, pairwise


def allocate_cents(total_cents: int, weights: Sequence[int]) -> list[int]:
    """Split `total_cents` in proportion to `weights`, whose sum must be positive.

    Rounding the running total instead of each part makes the parts sum to `total_cents` exactly.
    """
    total_weight = sum(weights)
    running_totals = [total_cents * weight // total_weight for weight in accumulate(weights)]
    return [end - start for start, end in pairwise([0, *running_totals])]


def calculate_percent(part: int, whole: int) -> int | None:
    """Return `part` as a percentage of `whole`, rounded half up, or None unless `whole` > 0."""
    return (200 * part + whole) // (2 * whole) if whole > 0 else None


def calculate_average_minutes(durations: Sequence[timedelta]) -> int | None:
    if not durations:
        return None
    return round(sum(durations, timedelta()) / len(durations) / timedelta(minutes=1))
