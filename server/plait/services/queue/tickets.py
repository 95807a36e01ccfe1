"""What a customer does with their own ticket, and with those of their companions."""

from plait.enums import TicketStatus
from plait.errors.base import NotFoundError
from plait.errors.queue import PostponementLimitError
from plait.models.queue import QueueTicket
from plait.rules.tickets import POSTPONEMENT_DURATION, QUEUED_STATUSES
from plait.schemas.tickets import TicketResponse
from plait.services.common import access, channels
from plait.services.common.idempotency import idempotent
from plait.services.common.unit_of_work import UnitOfWork, read_only, transactional
from plait.services.queue import changes, state, transitions
from plait.services.queue.ticket_responses import load_ticket_response


def require_ticket_access(work: UnitOfWork, actor_id: str, ticket_id: str) -> QueueTicket:
    """Allow the ticket's holder and the staff of its branch."""
    ticket = work.get_row(QueueTicket, ticket_id)
    if not _is_held_by(ticket, actor_id):
        access.require_branch_staff(work, actor_id, ticket.branch_id)
    return ticket


def load_ticket(work: UnitOfWork, actor_id: str, ticket_id: str) -> TicketResponse:
    return load_ticket_response(work, require_ticket_access(work, actor_id, ticket_id))


@read_only
def get_ticket(work: UnitOfWork, *, actor_id: str, ticket_id: str) -> TicketResponse:
    return load_ticket(work, actor_id, ticket_id)


@transactional
def cancel_ticket(work: UnitOfWork, *, user_id: str, ticket_id: str) -> TicketResponse:
    """Cancelling the holder's ticket also cancels their companions' waiting and called ones."""
    ticket = _lock_own_ticket(work, user_id, ticket_id)
    transitions.require_status(work, ticket, *QUEUED_STATUSES)
    for party_ticket in (ticket, *ticket.companion_tickets):
        if party_ticket.status in QUEUED_STATUSES:
            transitions.close_ticket(work, party_ticket, TicketStatus.CANCELLED)
    return transitions.publish_and_load_ticket(work, ticket)


@idempotent(load_ticket)
def postpone_ticket(work: UnitOfWork, *, user_id: str, ticket_id: str) -> str:
    """The holder postpones the party's waiting tickets, because they leave together."""
    ticket = _lock_own_ticket(work, user_id, ticket_id)
    transitions.require_status(work, ticket, TicketStatus.WAITING)
    if not ticket.has_postponement_left:
        raise PostponementLimitError
    returns_at = max(work.now, ticket.returns_at or work.now) + POSTPONEMENT_DURATION
    for party_ticket in ticket.party if user_id == ticket.holder_user_id else [ticket]:
        if party_ticket.status is TicketStatus.WAITING:
            party_ticket.returns_at = returns_at
            party_ticket.postponement_count += 1
    state.publish_states(work, ticket.branch_id, [ticket.id])
    return ticket.id


@transactional
def dismiss_outcome(work: UnitOfWork, *, user_id: str, ticket_id: str) -> None:
    _lock_own_ticket(work, user_id, ticket_id).has_unread_outcome = False
    work.publish_after_commit(channels.get_summary_channel(user_id))


def _lock_own_ticket(work: UnitOfWork, user_id: str, ticket_id: str) -> QueueTicket:
    ticket = changes.lock_ticket(work, ticket_id)
    if not _is_held_by(ticket, user_id):
        raise NotFoundError
    return ticket


def _is_held_by(ticket: QueueTicket, user_id: str) -> bool:
    # The two differ for a companion, who has an account once staff link them to it.
    return user_id in (ticket.user_id, ticket.holder_user_id)
