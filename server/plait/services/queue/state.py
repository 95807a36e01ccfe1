"""The states that sockets and Home receive."""

from collections import defaultdict

from sqlalchemy import bindparam, select, union
from sqlalchemy.orm import aliased

from plait.models.queue import QueueTicket
from plait.schemas.queue import QueueResponse
from plait.schemas.tickets import TicketResponse
from plait.services.common.unit_of_work import UnitOfWork, read_only
from plait.services.queue import console
from plait.services.queue.branch_queue import load_branch_queue
from plait.services.queue.ticket_responses import build_ticket_response

_HOLDER_TICKET = aliased(QueueTicket)
_SELECT_CURRENT_TICKETS = select(QueueTicket.id, QueueTicket.branch_id).where(
    QueueTicket.is_active_at(bindparam("now")) | QueueTicket.has_unread_outcome
)
# The tickets of `user_id` and of their companions that are active or have an unread outcome.
SELECT_HOME_TICKETS = union(
    _SELECT_CURRENT_TICKETS.where(QueueTicket.user_id == bindparam("user_id")),
    _SELECT_CURRENT_TICKETS.join(QueueTicket.holder_ticket.of_type(_HOLDER_TICKET)).where(
        _HOLDER_TICKET.user_id == bindparam("user_id"),
        # MySQL's statistics count all nulls as one value, so without this it scans the table.
        QueueTicket.holder_ticket_id.is_not(None),
    ),
)


def list_home_tickets(work: UnitOfWork, user_id: str) -> list[TicketResponse]:
    """Return the tickets of `SELECT_HOME_TICKETS`, oldest first."""
    ticket_ids: dict[str, list[str]] = defaultdict(list)
    for row in work.session.execute(SELECT_HOME_TICKETS, {"user_id": user_id, "now": work.now}):
        ticket_ids[row.branch_id].append(row.id)
    responses = []
    for branch_id, branch_ticket_ids in ticket_ids.items():
        queue = load_branch_queue(work, branch_id, branch_ticket_ids)
        responses += [build_ticket_response(queue, ticket_id) for ticket_id in branch_ticket_ids]
    return sorted(responses, key=lambda ticket: ticket.id)


@read_only
def load_live_states(
    work: UnitOfWork, *, branch_id: str, topic_ids: set[str]
) -> dict[str, TicketResponse | QueueResponse]:
    """Return the state of each id: a ticket, or the queue for `branch_id`. Checks no access."""
    queue = load_branch_queue(work, branch_id, topic_ids)
    states: dict[str, TicketResponse | QueueResponse] = {
        ticket_id: build_ticket_response(queue, ticket_id)
        for ticket_id in topic_ids.intersection(queue.tickets)
    }
    if branch_id in topic_ids:
        states[branch_id] = console.load_queue_response(work, queue)
    return states
