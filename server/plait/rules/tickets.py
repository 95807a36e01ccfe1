"""Ticket state changes, expiry and the wait formula."""

from datetime import datetime, timedelta
from math import ceil

from plait.enums import TicketStatus
from plait.rules.branch_time import get_branch_day, get_branch_day_start

NO_SHOW_DELAY = timedelta(minutes=10)
MIN_TICKET_LIFETIME = timedelta(hours=3)
POSTPONEMENT_DURATION = timedelta(minutes=10)
MAX_POSTPONEMENT_COUNT = 2
MAX_SERVICES_PER_TICKET = 3
MAX_COMPANIONS_PER_TICKET = 3
DEFAULT_MAX_WAITING_COUNT = 50

QUEUED_STATUSES = (TicketStatus.WAITING, TicketStatus.CALLED)
ACTIVE_STATUSES = (*QUEUED_STATUSES, TicketStatus.SERVING)
CLOSED_STATUSES = (TicketStatus.DONE, TicketStatus.CANCELLED, TicketStatus.NO_SHOW)


def calculate_eta_min(ahead_count: int, avg_service_min: int, on_shift_count: int) -> int:
    return ceil(ahead_count * avg_service_min / max(1, on_shift_count))


def calculate_expiry_time(joined_at: datetime, time_zone: str) -> datetime:
    """Return the first instant at which the branch day has ended and the ticket is 3 hours old."""
    next_day = get_branch_day(joined_at, time_zone) + timedelta(days=1)
    return max(get_branch_day_start(next_day, time_zone), joined_at + MIN_TICKET_LIFETIME)


def get_status_after_expiry(status: TicketStatus) -> TicketStatus:
    if status is TicketStatus.SERVING:
        return TicketStatus.DONE
    return TicketStatus.CANCELLED if status in QUEUED_STATUSES else status
