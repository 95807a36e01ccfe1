"""The measured durations of a branch's latest visits, which every ticket's forecast needs."""

from sqlalchemy import bindparam, select

from plait.enums import TicketStatus
from plait.models.queue import QueueTicket, TicketService
from plait.rules.call_forecast import RECENT_VISIT_COUNT
from plait.rules.queue_snapshot import MINUTE
from plait.services.common.unit_of_work import UnitOfWork

MinutesByServiceId = dict[str, list[float]]

_SELECT_VISITS = (
    select(QueueTicket.service_id, QueueTicket.served_at, QueueTicket.closed_at)
    .where(QueueTicket.branch_id == bindparam("branch_id"))
    .where(QueueTicket.status == TicketStatus.DONE)
    # The two are equal for a ticket that was completed without Serve.
    .where(QueueTicket.served_at < QueueTicket.closed_at, QueueTicket.is_closed_before_expiry())
    .where(~QueueTicket.services.any(TicketService.sort_index > 0))
    .order_by(QueueTicket.branch_day.desc(), QueueTicket.id.desc())
    .limit(RECENT_VISIT_COUNT)
)


def load_measured_durations(work: UnitOfWork, branch_id: str) -> MinutesByServiceId:
    """Only a visit with one service measures that service."""
    durations: MinutesByServiceId = {}
    for visit in work.session.execute(_SELECT_VISITS, {"branch_id": branch_id}):
        minutes = (visit.closed_at - visit.served_at) / MINUTE
        durations.setdefault(visit.service_id, []).append(round(minutes, 2))
    return durations
