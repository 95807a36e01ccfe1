"""The permission check and the current state of each topic that a socket can subscribe to."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime

from plait.context import AppContext
from plait.errors.base import NotFoundError
from plait.schemas.base import ApiModel
from plait.schemas.realtime import Resource, TopicType
from plait.services.common import access, channels, queue_versions
from plait.services.common.channel_states import MAX_STATE_AGE, ChannelStates, build_state_message
from plait.services.common.unit_of_work import UnitOfWork, read_only
from plait.services.live import summary
from plait.services.orders import queries as order_queries
from plait.services.queue import state as queue_state
from plait.services.queue import tickets

_SALON_RESOURCES = {
    Resource.SALON,
    Resource.BRANCHES,
    Resource.SERVICES,
    Resource.STAFF,
    Resource.SALON_ORDERS,
}


@dataclass(frozen=True)
class Topic:
    type: TopicType
    id: str
    channel: str
    # The id of the record that `channel` names: the branch for a ticket, otherwise `id`.
    source_id: str


@read_only
def load_resource_channels(work: UnitOfWork, actor_id: str) -> dict[Resource, str]:
    """Return the channel of each resource of the user, and of the salon where they work."""
    staff = access.find_active_staff(work, actor_id)
    owner_ids = dict.fromkeys(set(Resource) - _SALON_RESOURCES, actor_id)
    if staff:
        owner_ids |= dict.fromkeys(_SALON_RESOURCES, staff.salon_id)
    return {
        resource: channels.get_resource_channel(resource, owner_id)
        for resource, owner_id in owner_ids.items()
    }


@read_only
def _require_branch_staff(work: UnitOfWork, actor_id: str, branch_id: str) -> None:
    access.require_branch_staff(work, actor_id, branch_id)


@read_only
def _load_ticket_branch_id(work: UnitOfWork, actor_id: str, ticket_id: str) -> str:
    return tickets.require_ticket_access(work, actor_id, ticket_id).branch_id


def authorize_topic(
    context: AppContext, actor_id: str, topic_type: TopicType, topic_id: str
) -> Topic:
    """Apply the permission check of the topic's REST route."""
    source_id = topic_id
    match topic_type:
        case TopicType.TICKET:
            source_id = _load_ticket_branch_id(context, actor_id, topic_id)
            channel = channels.get_branch_channel(source_id)
        case TopicType.QUEUE:
            _require_branch_staff(context, actor_id, topic_id)
            channel = channels.get_branch_channel(topic_id)
        case TopicType.ORDER:
            order_queries.get_order(context, actor_id=actor_id, order_id=topic_id)
            channel = channels.get_order_channel(topic_id)
        case TopicType.SUMMARY:
            if topic_id != actor_id:
                raise NotFoundError
            channel = channels.get_summary_channel(topic_id)
    return Topic(topic_type, topic_id, channel, source_id)


def load_states(context: AppContext, topics: Iterable[Topic]) -> dict[str, ChannelStates]:
    """Return the states of `topics` by channel."""
    states = {}
    topic_ids_by_branch: dict[str, set[str]] = defaultdict(set)
    for topic in topics:
        match topic.type:
            case TopicType.TICKET | TopicType.QUEUE:
                topic_ids_by_branch[topic.source_id].add(topic.id)
            case TopicType.ORDER:
                order = order_queries.load_order(context, order_id=topic.id)
                states[topic.channel] = _build_states(topic, order, valid_until=None)
            case TopicType.SUMMARY:
                states[topic.channel] = _load_summary_states(context, topic)
    if topic_ids_by_branch:
        states |= queue_state.load_live_states(context, topic_ids_by_branch)
    return states


def is_state_current(
    context: AppContext, topic: Topic, version: int, valid_until: datetime
) -> bool:
    """Return whether the `ChannelStates` with `version` and `valid_until` need no reload."""
    # The lower bound detects a clock that was set back.
    if not valid_until - MAX_STATE_AGE <= context.clock.get_current_time() < valid_until:
        return False
    has_version = topic.type in (TopicType.TICKET, TopicType.QUEUE)
    return not has_version or queue_versions.load_version(context, topic.source_id) == version


def _load_summary_states(context: AppContext, topic: Topic) -> ChannelStates:
    state = summary.get_summary(context, user_id=topic.id)
    valid_until = context.clock.get_current_time() + MAX_STATE_AGE
    return _build_states(topic, state, None if summary.is_time_dependent(state) else valid_until)


def _build_states(topic: Topic, state: ApiModel, valid_until: datetime | None) -> ChannelStates:
    message = build_state_message(topic.type, topic.id, state)
    return ChannelStates(messages={topic.id: message}, valid_until=valid_until)
