"""The states that sockets and Home receive."""

from collections import defaultdict
from collections.abc import Collection, Mapping
from datetime import datetime, timedelta
from itertools import chain

from sqlalchemy import bindparam, select, union
from sqlalchemy.orm import aliased

from plait.models.queue import QueueTicket
from plait.rules.branch_time import get_branch_day, get_branch_day_start
from plait.schemas.realtime import TopicType
from plait.schemas.tickets import TicketResponse
from plait.services.common import channels, queue_versions
from plait.services.common.channel_states import MAX_STATE_AGE, ChannelStates, build_state_message
from plait.services.common.unit_of_work import UnitOfWork, read_only
from plait.services.queue import changes, console, stylists
from plait.services.queue.branch_queue import BranchQueue, load_branch_queue, load_branch_queues
from plait.services.queue.ticket_responses import build_ticket_response
from plait.services.queue.visit_durations import load_measured_durations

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
    work: UnitOfWork, topic_ids_by_branch: Mapping[str, Collection[str]]
) -> dict[str, ChannelStates]:
    """Return the states by channel. A topic id is a ticket's or its branch's. Checks no access."""
    topic_ids = list(chain.from_iterable(topic_ids_by_branch.values()))
    states = {}
    for queue in load_branch_queues(work, list(topic_ids_by_branch), topic_ids):
        channel = channels.get_branch_channel(queue.branch.id)
        states[channel] = _build_states(work, queue, topic_ids_by_branch[queue.branch.id])
    return states


def publish_states(
    work: UnitOfWork,
    branch_id: str,
    ticket_ids: Collection[str],
    *,
    has_changed_visits: bool = False,
) -> BranchQueue:
    """Publish the queue's next version after commit, with its states, and return the queue.

    Call it under the branch's lock, after the changes to `ticket_ids`. Set `has_changed_visits`
    if one of them entered or left the status `done`.
    """
    if has_changed_visits:
        measured_mins = load_measured_durations(work, branch_id)
        queue_versions.increment_version(work, branch_id, measured_mins=measured_mins)
    else:
        queue_versions.increment_version(work, branch_id)
    # A writer without the branch's lock may have changed a row since this transaction read it.
    work.session.expire_all()
    queue = load_branch_queue(work, branch_id, ticket_ids)
    if any(assignment.pending_break_min for assignment in queue.assignments):
        stylists.start_pending_breaks(work, branch_id)
        queue = load_branch_queue(work, branch_id, ticket_ids)
    states = _build_states(work, queue, {branch_id, *queue.tickets})
    work.publish_after_commit(channels.get_branch_channel(branch_id), states.model_dump_json())
    changes.publish_summaries(work, [queue.tickets[ticket_id] for ticket_id in ticket_ids])
    return queue


def _build_states(
    work: UnitOfWork, queue: BranchQueue, topic_ids: Collection[str]
) -> ChannelStates:
    messages = {}
    for ticket_id in queue.tickets.keys() & topic_ids:
        ticket = build_ticket_response(queue, ticket_id)
        messages[ticket_id] = build_state_message(TopicType.TICKET, ticket_id, ticket)
    if (branch_id := queue.branch.id) in topic_ids:
        response = console.load_queue_response(work, queue)
        messages[branch_id] = build_state_message(TopicType.QUEUE, branch_id, response)
    return ChannelStates(
        messages=messages, valid_until=_get_valid_until(queue), version=queue.version
    )


def _get_valid_until(queue: BranchQueue) -> datetime | None:
    """Without a ticket or a break, a queue changes only at opening, closing and the day's end."""
    snapshot, time_zone = queue.snapshot, queue.branch.time_zone
    if snapshot.tickets or any(stylist.break_min for stylist in snapshot.stylists):
        return None
    next_day = get_branch_day(snapshot.now, time_zone) + timedelta(days=1)
    day_end = get_branch_day_start(next_day, time_zone)
    return min(day_end, snapshot.opening.changes_at or day_end, snapshot.now + MAX_STATE_AGE)
