"""The status checks and the response that every change to a ticket shares."""

from plait.enums import TicketStatus
from plait.errors.base import RefusalError
from plait.errors.queue import (
    TicketAlreadyCalledError,
    TicketClosedError,
    TicketInServiceError,
    TicketNotCalledError,
)
from plait.models.queue import QueueTicket
from plait.schemas.tickets import TicketResponse
from plait.services.common.unit_of_work import UnitOfWork
from plait.services.queue.state import publish_states
from plait.services.queue.stylists import get_stylist_name
from plait.services.queue.ticket_responses import build_ticket_response


def require_status(work: UnitOfWork, ticket: QueueTicket, *statuses: TicketStatus) -> None:
    """Raise the refusal for the locked ticket's current status, unless it is in `statuses`."""
    status = ticket.get_status_at(work.now)
    if status not in statuses:
        raise _build_status_error(ticket, status)


def close_ticket(work: UnitOfWork, ticket: QueueTicket, status: TicketStatus) -> None:
    ticket.status = status
    ticket.closed_at = work.now


def publish_and_load_ticket(
    work: UnitOfWork, ticket: QueueTicket, *, has_changed_visits: bool = False
) -> TicketResponse:
    """Publish the change to `ticket` and return its new state."""
    queue = publish_states(
        work, ticket.branch_id, [ticket.id], has_changed_visits=has_changed_visits
    )
    return build_ticket_response(queue, ticket.id)


def _build_status_error(ticket: QueueTicket, status: TicketStatus) -> RefusalError:
    match status:
        case TicketStatus.WAITING:
            return TicketNotCalledError(number=ticket.number)
        case TicketStatus.CALLED:
            caller_name = get_stylist_name(ticket.called_by_staff) or "A colleague"
            return TicketAlreadyCalledError(number=ticket.number, caller_name=caller_name)
        case TicketStatus.SERVING:
            return TicketInServiceError(number=ticket.number)
        case TicketStatus.DONE | TicketStatus.CANCELLED | TicketStatus.NO_SHOW:
            return TicketClosedError(number=ticket.number)
