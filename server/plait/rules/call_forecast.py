"""Predicts when each waiting ticket will be called. All durations are in minutes.

The queue is simulated `RUN_COUNT` times, each with other visit durations. The durations come from a
fixed table, so equal inputs give equal forecasts.
"""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from itertools import cycle
from random import Random
from statistics import NormalDist, fmean, median, quantiles
from typing import NamedTuple

from plait.enums import ServiceCategory

# How many of the branch's latest completed visits supply the measured durations.
RECENT_VISIT_COUNT = 200
# The listed duration has the weight of this many measurements.
LISTED_DURATION_WEIGHT = 2
# Outside these multiples of the listed duration, staff forgot to press Serve or Complete.
MIN_PLAUSIBLE_RATIO = 0.4
MAX_PLAUSIBLE_RATIO = 2.5

# The standard deviation of a visit's duration, as a fraction of the expected duration.
DURATION_DEVIATION = 0.25
# A visit that has reached its expected end still takes this fraction of its duration.
OVERRUN_RATIO = 0.15

# Odd, so that one run uses every expected duration unchanged.
RUN_COUNT = 25
# The window spans the first to the last decile of the runs, plus this margin on each side.
WINDOW_MARGIN_MIN = 1
# The number of distinct rows in the table of duration factors.
FACTOR_ROW_COUNT = 64


class StylistOnShift(NamedTuple):
    staff_id: str
    categories: frozenset[ServiceCategory] = frozenset(ServiceCategory)
    # The time left of the stylist's break, which starts after their visits in progress.
    break_min: float = 0


class VisitInProgress(NamedTuple):
    """A called ticket (`elapsed_min` is 0) or a serving ticket."""

    staff_id: str
    expected_min: float
    elapsed_min: float


class WaitingTicket(NamedTuple):
    expected_min: float
    preferred_staff_id: str | None = None
    # Empty for a customer who has not chosen a service yet.
    categories: frozenset[ServiceCategory] = frozenset()
    # The time until a customer who postponed the ticket returns.
    absence_min: float = 0


@dataclass(frozen=True)
class CallForecast:
    """The expected wait and its window, counted from now."""

    wait_min: float
    earliest_min: float
    latest_min: float


def _build_duration_factors(seed: int) -> list[float]:
    """Return one factor per run: evenly spaced quantiles, shuffled in pairs that average 1."""
    rng = Random(seed)
    deviation = NormalDist(0, DURATION_DEVIATION)
    offsets = [
        rng.choice((-1, 1)) * deviation.inv_cdf((index + 0.5) / RUN_COUNT)
        for index in range(RUN_COUNT // 2)
    ]
    rng.shuffle(offsets)
    return [1, *(1 + offset for offset in offsets), *(1 - offset for offset in offsets)]


# For each run, the factor of each visit. In the first run, every factor is 1.
_RUN_FACTORS = list(zip(*map(_build_duration_factors, range(FACTOR_ROW_COUNT)), strict=True))


def estimate_duration(listed_min: float, measured_mins: Iterable[float]) -> float:
    """Move `listed_min` towards the mean of the plausible `measured_mins`."""
    samples = [
        measured_min
        for measured_min in measured_mins
        if MIN_PLAUSIBLE_RATIO <= measured_min / listed_min <= MAX_PLAUSIBLE_RATIO
    ]
    if not samples:
        return listed_min
    sample_weight = len(samples) / (len(samples) + LISTED_DURATION_WEIGHT)
    return listed_min + sample_weight * (fmean(samples) - listed_min)


def estimate_remaining_time(visit: VisitInProgress, factor: float) -> float:
    """Return the time left if the visit takes `factor` times its expected duration."""
    if visit.elapsed_min > visit.expected_min * MAX_PLAUSIBLE_RATIO:
        return 0
    remaining_min = max(visit.expected_min - visit.elapsed_min, visit.expected_min * OVERRUN_RATIO)
    return max(0, remaining_min + visit.expected_min * (factor - 1))


def list_eligible_stylists(
    stylists: Sequence[StylistOnShift], ticket: WaitingTicket
) -> list[StylistOnShift]:
    """Return the preferred stylist, or else those who do every category of `ticket`.

    When only several stylists together cover its categories, any of them can start the visit.
    """
    if ticket.preferred_staff_id:
        return [stylist for stylist in stylists if stylist.staff_id == ticket.preferred_staff_id]
    stylists = [stylist for stylist in stylists if stylist.categories]
    if qualified_stylists := [other for other in stylists if other.categories >= ticket.categories]:
        return qualified_stylists
    if not all(any(name in other.categories for other in stylists) for name in ticket.categories):
        return []
    return [stylist for stylist in stylists if stylist.categories & ticket.categories]


def forecast_calls(
    stylists: Sequence[StylistOnShift],
    visits: Sequence[VisitInProgress],
    tickets: Sequence[WaitingTicket],
) -> list[CallForecast | None]:
    """Return a forecast per ticket, or None for one with no eligible stylist."""
    staff_ids = _list_eligible_staff_ids(stylists, tickets)
    runs = [_simulate_run(stylists, visits, tickets, staff_ids, row) for row in _RUN_FACTORS]
    return [
        _build_forecast(ticket, [run[index] for run in runs]) if index in staff_ids else None
        for index, ticket in enumerate(tickets)
    ]


def estimate_last_wait(
    stylists: Sequence[StylistOnShift],
    visits: Sequence[VisitInProgress],
    tickets: Sequence[WaitingTicket],
) -> float | None:
    """Return the last ticket's wait in the first run alone, for lists of many branches."""
    staff_ids = _list_eligible_staff_ids(stylists, tickets)
    waits = _simulate_run(stylists, visits, tickets, staff_ids, _RUN_FACTORS[0])
    return waits.get(len(tickets) - 1)


def _list_eligible_staff_ids(
    stylists: Sequence[StylistOnShift], tickets: Sequence[WaitingTicket]
) -> dict[int, list[str]]:
    """Return the staff ids by ticket index, omitting a ticket that has none."""
    return {
        index: [stylist.staff_id for stylist in eligible_stylists]
        for index, ticket in enumerate(tickets)
        if (eligible_stylists := list_eligible_stylists(stylists, ticket))
    }


def _simulate_run(
    stylists: Sequence[StylistOnShift],
    visits: Sequence[VisitInProgress],
    tickets: Sequence[WaitingTicket],
    staff_ids_by_index: dict[int, list[str]],
    run_factors: Sequence[float],
) -> dict[int, float]:
    """Give each ticket to the first eligible stylist who is free. Return the waits by index."""
    factors = cycle(run_factors)
    free_mins = {stylist.staff_id: stylist.break_min for stylist in stylists}
    for visit in visits:
        if visit.staff_id in free_mins:
            free_mins[visit.staff_id] += estimate_remaining_time(visit, next(factors))

    def plan_call(index: int) -> tuple[float, str]:
        staff_id = min(staff_ids_by_index[index], key=free_mins.__getitem__)
        return max(free_mins[staff_id], tickets[index].absence_min), staff_id

    waits = {}
    pending_indexes = list(staff_ids_by_index)
    while pending_indexes:
        index = pending_indexes[0]
        if tickets[index].absence_min:
            # Any ticket that can be called sooner goes first.
            index = min(pending_indexes, key=lambda other_index: plan_call(other_index)[0])
        pending_indexes.remove(index)
        waits[index], staff_id = plan_call(index)
        free_mins[staff_id] = waits[index] + tickets[index].expected_min * next(factors)
    return waits


def _build_forecast(ticket: WaitingTicket, run_waits: Sequence[float]) -> CallForecast:
    deciles = quantiles(run_waits, n=10)
    return CallForecast(
        wait_min=median(run_waits),
        earliest_min=max(ticket.absence_min, deciles[0] - WINDOW_MARGIN_MIN),
        latest_min=deciles[-1] + WINDOW_MARGIN_MIN,
    )
