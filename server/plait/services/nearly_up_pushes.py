"""The one push per ticket that precedes its call window."""

from datetime import timedelta

from sqlalchemy import select

from plait.context import AppContext
from plait.enums import TicketStatus
from plait.models.queue import QueueTicket
from plait.models.salons import Branch
from plait.rules.branch_time import convert_to_local_time
from plait.rules.queue_snapshot import CallWindow
from plait.services import notifications
from plait.services.queue_snapshots import load_snapshot
from plait.services.unit_of_work import UnitOfWork, read_only, transactional

PUSH_LEAD_TIME = timedelta(minutes=10)

_IS_PUSH_PENDING = (QueueTicket.status == TicketStatus.WAITING) & ~QueueTicket.is_nearly_up_sent


def send_nearly_up_pushes(context: AppContext) -> None:
    """Scheduled job, to be run every minute."""
    for branch_id in _list_pending_branch_ids(context):
        _send_branch_pushes(context, branch_id=branch_id)


@read_only
def _list_pending_branch_ids(work: UnitOfWork) -> list[str]:
    statement = select(QueueTicket.branch_id).where(_IS_PUSH_PENDING).distinct()
    return list(work.session.scalars(statement))


@transactional
def _send_branch_pushes(work: UnitOfWork, *, branch_id: str) -> None:
    snapshot = load_snapshot(work, work.lock_row(Branch, branch_id))
    statement = select(QueueTicket).where(QueueTicket.branch_id == branch_id, _IS_PUSH_PENDING)
    for ticket in work.session.scalars(statement).all():
        window = snapshot.call_windows.get(ticket.id)
        if window and window.start - snapshot.now <= PUSH_LEAD_TIME:
            _send_push(work, ticket, window)


def _send_push(work: UnitOfWork, ticket: QueueTicket, window: CallWindow) -> None:
    branch = ticket.branch
    start = convert_to_local_time(window.start, branch.time_zone)
    end = convert_to_local_time(window.end, branch.time_zone)
    ticket.is_nearly_up_sent = True
    notifications.notify_user(
        work,
        ticket.user_id,
        title="You’re nearly up",
        body=f"{branch.salon.name} will likely call you between {start:%H:%M} and {end:%H:%M}.",
        data={"ticketId": ticket.id},
    )
