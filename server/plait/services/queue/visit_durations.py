"""The measured durations of a branch's latest visits, which every ticket's forecast needs."""

from datetime import date, timedelta

from sqlalchemy import bindparam, func, select

from plait.enums import TicketStatus
from plait.models.queue import QueueTicket
from plait.rules.call_forecast import RECENT_VISIT_COUNT
from plait.rules.queue_snapshot import MINUTE
from plait.services.common.unit_of_work import UnitOfWork

# In every time zone, a ticket with an older branch day has expired and cannot be completed.
MAX_TICKET_AGE = timedelta(days=3)

MinutesByServiceId = dict[str, list[float]]

_IS_DONE_AT_BRANCH = (QueueTicket.branch_id == bindparam("branch_id")) & (
    QueueTicket.status == TicketStatus.DONE
)
_COUNT_RECENT_VISITS = select(func.count()).where(
    _IS_DONE_AT_BRANCH, QueueTicket.branch_day >= bindparam("first_day")
)
_SELECT_MEASURED_VISITS = (
    select(QueueTicket.service_id, QueueTicket.served_at, QueueTicket.closed_at)
    .where(_IS_DONE_AT_BRANCH)
    # Excludes tickets that were completed without Serve, or closed by expiry.
    .where(QueueTicket.served_at < QueueTicket.closed_at)
    .where(QueueTicket.closed_at < QueueTicket.expires_at)
    .order_by(QueueTicket.branch_day.desc(), QueueTicket.id.desc())
    .limit(RECENT_VISIT_COUNT)
)

# One entry per branch id: the version that was read, and its durations.
_cache: dict[str, tuple[tuple[date, int], MinutesByServiceId]] = {}


def load_measured_durations(work: UnitOfWork, branch_id: str) -> MinutesByServiceId:
    """A completed visit never changes, so the rows are read again only when their count does."""
    first_day = (work.now - MAX_TICKET_AGE).date()
    parameters = {"branch_id": branch_id, "first_day": first_day}
    [(visit_count,)] = work.fetch_rows(_COUNT_RECENT_VISITS, parameters)
    version = (first_day, visit_count)
    cached_version, durations = _cache.get(branch_id, (None, {}))
    if version != cached_version:
        durations = _read_durations(work, branch_id)
        # A transaction can see its own completion and still roll back.
        if work.session.bind is work.context.database.read_engine:
            _cache[branch_id] = (version, durations)
    return durations


def _read_durations(work: UnitOfWork, branch_id: str) -> MinutesByServiceId:
    durations: MinutesByServiceId = {}
    visits = work.fetch_rows(_SELECT_MEASURED_VISITS, {"branch_id": branch_id})
    for service_id, served_at, closed_at in visits:
        durations.setdefault(service_id, []).append((closed_at - served_at) / MINUTE)
    return durations
