"""The one push per party that precedes its first call window."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import select

from plait.context import AppContext
from plait.enums import TicketStatus
from plait.models.queue import QueueTicket
from plait.models.salons import Branch
from plait.rules.queue_snapshot import CallWindow
from plait.services.common.unit_of_work import UnitOfWork, read_only, transactional
from plait.services.queue.branch_queue import BranchQueue, load_branch_queue, load_branch_queues
from plait.services.queue.changes import notify_holder

PUSH_LEAD_TIME = timedelta(minutes=10)
BATCH_BRANCH_COUNT = 50


def send_pre_call_notifications(context: AppContext) -> None:
    """Scheduled job, to be run every minute. It locks only the branches with a due push."""
    branch_ids = _list_pending_branch_ids(context)
    for start in range(0, len(branch_ids), BATCH_BRANCH_COUNT):
        batch = branch_ids[start : start + BATCH_BRANCH_COUNT]
        for branch_id in _list_due_branch_ids(context, batch):
            _send_branch_pushes(context, branch_id)


@read_only
def _list_pending_branch_ids(work: UnitOfWork) -> Sequence[str]:
    is_waiting = QueueTicket.has_status_at(work.now, TicketStatus.WAITING)
    return work.session.scalars(
        select(QueueTicket.branch_id)
        .where(is_waiting, ~QueueTicket.is_pre_call_notification_sent)
        .distinct()
    ).all()


@read_only
def _list_due_branch_ids(work: UnitOfWork, branch_ids: Sequence[str]) -> list[str]:
    queues = load_branch_queues(work, branch_ids)
    return [queue.branch.id for queue in queues if _get_due_windows(queue)]


@transactional
def _send_branch_pushes(work: UnitOfWork, branch_id: str) -> None:
    branch = work.lock_row(Branch, branch_id)
    queue = load_branch_queue(work, branch_id)
    for ticket, window in _get_due_windows(queue).items():
        if ticket.is_pre_call_notification_sent:
            continue
        for party_ticket in ticket.party:
            party_ticket.is_pre_call_notification_sent = True
        start, end = queue.localize_time(window.start), queue.localize_time(window.end)
        notify_holder(
            work,
            ticket,
            title="You’re nearly up",
            body=f"{branch.salon.name} will likely call you between {start:%H:%M} and {end:%H:%M}.",
        )


def _get_due_windows(queue: BranchQueue) -> dict[QueueTicket, CallWindow]:
    return {
        queue.tickets[ticket_id]: window
        for ticket_id, window in queue.snapshot.call_windows.items()
        if window
        and window.start - queue.snapshot.now <= PUSH_LEAD_TIME
        and not queue.tickets[ticket_id].is_pre_call_notification_sent
    }
