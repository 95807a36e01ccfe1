"""Stores the expiry that reads already apply through `QueueTicket.get_status_at`."""

from sqlalchemy import select

from plait.context import AppContext
from plait.models.queue import QueueTicket
from plait.rules.tickets import ACTIVE_STATUSES
from plait.services.common import memberships
from plait.services.common.unit_of_work import UnitOfWork, read_only, transactional
from plait.services.queue.changes import publish_queue_change


def close_expired_tickets(context: AppContext) -> None:
    """Scheduled job. One transaction per ticket keeps each lock short."""
    for ticket_id in _list_expired_ticket_ids(context):
        _close_expired_ticket(context, ticket_id)


def close_ticket_if_expired(work: UnitOfWork, ticket_id: str) -> None:
    """Takes no branch lock: an expired ticket is already absent from its branch's queue."""
    ticket = work.lock_row(QueueTicket, ticket_id)
    status = ticket.get_status_at(work.now)
    if status is ticket.status:
        return
    ticket.status = status
    ticket.closed_at = ticket.expires_at
    if ticket.served_at:
        memberships.record_visit(work, ticket.branch.salon_id, ticket.user_id, ticket.served_at)
    publish_queue_change(work, ticket.branch_id, [ticket])


@transactional
def _close_expired_ticket(work: UnitOfWork, ticket_id: str) -> None:
    close_ticket_if_expired(work, ticket_id)


@read_only
def _list_expired_ticket_ids(work: UnitOfWork) -> list[str]:
    is_expired = QueueTicket.status.in_(ACTIVE_STATUSES) & ~QueueTicket.is_active_at(work.now)
    return list(work.session.scalars(select(QueueTicket.id).where(is_expired)))
