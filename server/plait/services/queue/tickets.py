"""What a customer does with their own ticket."""

from plait.enums import TicketStatus
from plait.errors.base import NotFoundError
from plait.models.queue import QueueTicket
from plait.schemas.tickets import TicketResponse
from plait.services.common import access
from plait.services.common.unit_of_work import UnitOfWork, read_only, transactional
from plait.services.queue import ticket_transitions
from plait.services.queue.ticket_responses import load_ticket_response


def require_ticket_access(work: UnitOfWork, actor_id: str, ticket_id: str) -> QueueTicket:
    """Allow the ticket's holder and the staff of its branch."""
    ticket = work.get_row(QueueTicket, ticket_id)
    if ticket.user_id != actor_id:
        access.require_branch_staff(work, actor_id, ticket.branch_id)
    return ticket


def load_ticket(work: UnitOfWork, actor_id: str, ticket_id: str) -> TicketResponse:
    require_ticket_access(work, actor_id, ticket_id)
    return load_ticket_response(work, ticket_id)


@read_only
def get_ticket(work: UnitOfWork, *, actor_id: str, ticket_id: str) -> TicketResponse:
    return load_ticket(work, actor_id, ticket_id)


@transactional
def cancel_ticket(work: UnitOfWork, *, user_id: str, ticket_id: str) -> TicketResponse:
    ticket = work.get_row(QueueTicket, ticket_id)
    if ticket.user_id != user_id:
        raise NotFoundError
    ticket_transitions.lock_ticket(work, ticket)
    ticket_transitions.change_status(work, ticket, TicketStatus.CANCELLED)
    return ticket_transitions.publish_and_load_ticket(work, ticket)
