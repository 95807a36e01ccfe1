"""The one push per ticket that precedes its call window."""

from datetime import timedelta

from sqlalchemy import select

from plait.context import AppContext
from plait.enums import TicketStatus
from plait.models.queue import QueueTicket
from plait.models.salons import Branch
from plait.rules.branch_time import convert_to_local_time
from plait.rules.queue_snapshot import CallWindow, QueueSnapshot
from plait.services.common import notifications
from plait.services.common.unit_of_work import UnitOfWork, read_only, transactional
from plait.services.queue.snapshots import load_snapshot, load_snapshots
from plait.services.queue.visit_durations import load_measured_durations

PUSH_LEAD_TIME = timedelta(minutes=10)

_IS_PUSH_PENDING = (
    QueueTicket.status == TicketStatus.WAITING
) & ~QueueTicket.is_pre_call_notification_sent
_SELECT_PENDING_BRANCHES = select(Branch.id, Branch.avg_service_min, Branch.time_zone).where(
    Branch.id.in_(select(QueueTicket.branch_id).where(_IS_PUSH_PENDING))
)


def send_pre_call_notifications(context: AppContext) -> None:
    """Scheduled job, to be run every minute."""
    for branch_id in _list_due_branch_ids(context):
        _send_branch_pushes(context, branch_id=branch_id)


@read_only
def _list_due_branch_ids(work: UnitOfWork) -> list[str]:
    """Forecast all queues in one unlocked read, to lock only the branches with a due push."""
    pending_ids = set(work.session.scalars(select(QueueTicket.id).where(_IS_PUSH_PENDING)))
    snapshots = load_snapshots(work, work.fetch_rows(_SELECT_PENDING_BRANCHES))
    branch_ids = []
    for branch_id, snapshot in snapshots.items():
        snapshot.measured_mins_by_service_id = load_measured_durations(work, branch_id)
        if not pending_ids.isdisjoint(_get_due_windows(snapshot)):
            branch_ids.append(branch_id)
    return branch_ids


def _get_due_windows(snapshot: QueueSnapshot) -> dict[str, CallWindow]:
    return {
        ticket_id: window
        for ticket_id, window in snapshot.call_windows.items()
        if window.start - snapshot.now <= PUSH_LEAD_TIME
    }


@transactional
def _send_branch_pushes(work: UnitOfWork, *, branch_id: str) -> None:
    due_windows = _get_due_windows(load_snapshot(work, work.lock_row(Branch, branch_id)))
    statement = select(QueueTicket).where(QueueTicket.branch_id == branch_id, _IS_PUSH_PENDING)
    for ticket in work.session.scalars(statement).all():
        if window := due_windows.get(ticket.id):
            _send_push(work, ticket, window)


def _send_push(work: UnitOfWork, ticket: QueueTicket, window: CallWindow) -> None:
    branch = ticket.branch
    start = convert_to_local_time(window.start, branch.time_zone)
    end = convert_to_local_time(window.end, branch.time_zone)
    ticket.is_pre_call_notification_sent = True
    notifications.notify_user(
        work,
        ticket.user_id,
        title="You’re nearly up",
        body=f"{branch.salon.name} will likely call you between {start:%H:%M} and {end:%H:%M}.",
        data={"ticketId": ticket.id},
    )
