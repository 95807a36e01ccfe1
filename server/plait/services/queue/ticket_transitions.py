"""The lock, check and publish steps that every change to a ticket shares."""

from plait.enums import TicketStatus
from plait.errors.base import RefusalError
from plait.errors.queue import (
    TicketAlreadyCalledError,
    TicketClosedError,
    TicketInServiceError,
    TicketNotCalledError,
)
from plait.models.queue import QueueTicket
from plait.models.salons import Branch
from plait.rules.tickets import ACTIVE_STATUSES, get_effective_status, is_transition_allowed
from plait.schemas.tickets import TicketResponse
from plait.services.common import channels
from plait.services.common.unit_of_work import UnitOfWork
from plait.services.queue.stylists import get_stylist_name
from plait.services.queue.ticket_responses import load_ticket_response


def lock_ticket(work: UnitOfWork, ticket: QueueTicket) -> None:
    """Lock the branch of `ticket`, then lock and reload `ticket`."""
    work.lock_row(Branch, ticket.branch_id)
    work.lock_row(QueueTicket, ticket.id)


def get_current_status(work: UnitOfWork, ticket: QueueTicket) -> TicketStatus:
    return get_effective_status(ticket.status, ticket.expires_at, work.now)


def change_status(work: UnitOfWork, ticket: QueueTicket, target: TicketStatus) -> None:
    """Move the locked `ticket` to `target`, or raise the refusal for its current status."""
    if not is_transition_allowed(get_current_status(work, ticket), target):
        raise build_status_error(work, ticket)
    ticket.status = target
    if target not in ACTIVE_STATUSES:
        ticket.closed_at = work.now


def build_status_error(work: UnitOfWork, ticket: QueueTicket) -> RefusalError:
    match get_current_status(work, ticket):
        case TicketStatus.WAITING:
            return TicketNotCalledError(number=ticket.number)
        case TicketStatus.CALLED:
            caller_name = get_stylist_name(ticket.called_by_staff) or "A colleague"
            return TicketAlreadyCalledError(number=ticket.number, caller_name=caller_name)
        case TicketStatus.SERVING:
            return TicketInServiceError(number=ticket.number)
        case _:
            return TicketClosedError(number=ticket.number)


def publish_ticket(work: UnitOfWork, ticket: QueueTicket) -> None:
    work.publish_after_commit(channels.get_branch_channel(ticket.branch_id))
    work.publish_after_commit(channels.get_summary_channel(ticket.user_id))


def publish_and_load_ticket(work: UnitOfWork, ticket: QueueTicket) -> TicketResponse:
    """Publish the change to `ticket` and return its new state."""
    publish_ticket(work, ticket)
    return load_ticket_response(work, ticket.id)
