"""Predicts when each waiting ticket will be called. All durations are in minutes."""

import math
from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass
from statistics import median

# How many of the branch's latest completed visits supply the measured durations.
RECENT_VISIT_COUNT = 200
# The listed duration has the weight of this many measurements.
LISTED_DURATION_WEIGHT = 2
# Outside these multiples of the listed duration, staff forgot to press Serve or Complete.
MIN_PLAUSIBLE_RATIO = 0.4
MAX_PLAUSIBLE_RATIO = 2.5

# The standard deviation of a visit's duration, as a share of the expected duration.
DURATION_DEVIATION = 0.25
# A visit that has reached its expected end still takes this share of its duration.
OVERRUN_SHARE = 0.15
# The window's half width: this many standard deviations, plus a fixed margin.
WINDOW_DEVIATIONS = 1.5
WINDOW_MARGIN_MIN = 1


@dataclass(frozen=True)
class VisitInProgress:
    """A called ticket (`elapsed_min` is 0) or a serving ticket."""

    staff_id: str
    expected_min: float
    elapsed_min: float


@dataclass(frozen=True)
class WaitingTicket:
    expected_min: float
    preferred_staff_id: str | None = None


@dataclass(frozen=True)
class CallForecast:
    """The expected wait and its window, counted from now."""

    wait_min: float
    earliest_min: float
    latest_min: float


@dataclass
class _Workload:
    """The time until one stylist is free."""

    minutes: float = 0
    variance: float = 0

    @property
    def half_width(self) -> float:
        return WINDOW_DEVIATIONS * math.sqrt(self.variance)

    def add_visit(self, expected_min: float, elapsed_min: float = 0) -> None:
        remaining_min = estimate_remaining_time(expected_min, elapsed_min)
        self.minutes += remaining_min
        self.variance += min(expected_min * DURATION_DEVIATION, remaining_min) ** 2


def estimate_duration(listed_min: float, measured_mins: Iterable[float]) -> float:
    """Move `listed_min` towards the median of the plausible `measured_mins`."""
    samples = [
        measured_min
        for measured_min in measured_mins
        if MIN_PLAUSIBLE_RATIO <= measured_min / listed_min <= MAX_PLAUSIBLE_RATIO
    ]
    if not samples:
        return listed_min
    sample_weight = len(samples) / (len(samples) + LISTED_DURATION_WEIGHT)
    return listed_min + sample_weight * (median(samples) - listed_min)


def estimate_remaining_time(expected_min: float, elapsed_min: float) -> float:
    if elapsed_min > expected_min * MAX_PLAUSIBLE_RATIO:
        return 0
    return max(expected_min - elapsed_min, expected_min * OVERRUN_SHARE)


def forecast_calls(
    on_shift_staff_ids: Collection[str],
    visits: Sequence[VisitInProgress],
    tickets: Sequence[WaitingTicket],
) -> list[CallForecast]:
    """Assign `tickets`, in queue order, to their preferred or the first free stylist.

    A preference for a stylist who is off shift is ignored. With nobody on shift, the stylists of
    `visits` take the queue, or else one idle stylist.
    """
    staff_ids = on_shift_staff_ids or [visit.staff_id for visit in visits]
    workloads = {staff_id: _Workload() for staff_id in staff_ids}
    for visit in visits:
        if visit.staff_id in workloads:
            workloads[visit.staff_id].add_visit(visit.expected_min, visit.elapsed_min)
    all_workloads = list(workloads.values()) or [_Workload()]

    forecasts = []
    for ticket in tickets:
        staff_id = ticket.preferred_staff_id
        candidates = [workloads[staff_id]] if staff_id in workloads else all_workloads
        workload = min(candidates, key=lambda candidate: candidate.minutes)
        forecasts.append(_build_forecast(workload, candidates))
        workload.add_visit(ticket.expected_min)
    return forecasts


def _build_forecast(first_free: _Workload, candidates: Sequence[_Workload]) -> CallForecast:
    earliest_min = min(candidate.minutes - candidate.half_width for candidate in candidates)
    # One stylist's overrun matters less when another can take the ticket instead.
    latest_min = first_free.minutes + first_free.half_width / math.sqrt(len(candidates))
    return CallForecast(
        wait_min=first_free.minutes,
        earliest_min=max(0, earliest_min - WINDOW_MARGIN_MIN),
        latest_min=latest_min + WINDOW_MARGIN_MIN,
    )
