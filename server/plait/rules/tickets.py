"""Ticket state changes, expiry and the wait formula."""

from datetime import datetime, timedelta
from math import ceil

from plait.enums import TicketStatus
from plait.rules.branch_time import get_branch_day, get_branch_day_start

NO_SHOW_DELAY = timedelta(minutes=10)
MIN_TICKET_LIFETIME = timedelta(hours=3)

QUEUED_STATUSES = (TicketStatus.WAITING, TicketStatus.CALLED)
ACTIVE_STATUSES = (*QUEUED_STATUSES, TicketStatus.SERVING)

_SOURCE_STATUSES = {
    TicketStatus.CALLED: (TicketStatus.WAITING,),
    TicketStatus.SERVING: (TicketStatus.CALLED,),
    TicketStatus.DONE: (TicketStatus.CALLED, TicketStatus.SERVING),
    TicketStatus.CANCELLED: QUEUED_STATUSES,
    TicketStatus.NO_SHOW: (TicketStatus.CALLED,),
}


def is_transition_allowed(source: TicketStatus, target: TicketStatus) -> bool:
    return source in _SOURCE_STATUSES.get(target, ())


def calculate_eta_min(ahead_count: int, avg_service_min: int, on_shift_count: int) -> int:
    return ceil(ahead_count * avg_service_min / max(1, on_shift_count))


def calculate_hold_end(called_at: datetime | None) -> datetime | None:
    """Return the time from which staff may mark a called ticket as a no-show."""
    return called_at + NO_SHOW_DELAY if called_at else None


def calculate_expiry_time(joined_at: datetime, time_zone: str) -> datetime:
    """Return the first instant at which the branch day has ended and the ticket is 3 hours old."""
    next_day = get_branch_day(joined_at, time_zone) + timedelta(days=1)
    return max(get_branch_day_start(next_day, time_zone), joined_at + MIN_TICKET_LIFETIME)


def get_effective_status(status: TicketStatus, expires_at: datetime, now: datetime) -> TicketStatus:
    """Return the stored `status` with expiry applied, so that no result depends on a job."""
    if status not in ACTIVE_STATUSES or now < expires_at:
        return status
    return TicketStatus.DONE if status is TicketStatus.SERVING else TicketStatus.CANCELLED
