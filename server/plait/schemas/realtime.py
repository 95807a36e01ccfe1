"""The messages of /ws."""

from enum import StrEnum, auto
from typing import Literal, Self

from pydantic import model_validator

from plait.errors.codes import ErrorCode
from plait.schemas.base import ApiModel
from plait.schemas.fields import EntityId


class TopicType(StrEnum):
    TICKET = auto()
    QUEUE = auto()
    ORDER = auto()
    SUMMARY = auto()


class Resource(StrEnum):
    """A group of REST responses that belongs to one user or one salon."""

    PROFILE = auto()
    WALLET = auto()
    ORDERS = auto()
    SERVICE_CARDS = auto()
    COUPONS = auto()
    SALON = auto()
    BRANCHES = auto()
    SERVICES = auto()
    STAFF = auto()
    SALON_ORDERS = auto()


class AuthMessage(ApiModel):
    type: Literal["auth"]
    access_token: str


class SubscriptionMessage(ApiModel):
    type: Literal["subscribe", "unsubscribe"]
    ticket_id: EntityId | None = None
    branch_id: EntityId | None = None
    order_id: EntityId | None = None
    user_id: EntityId | None = None

    def list_topic_ids(self) -> list[tuple[TopicType, str]]:
        topic_ids = {
            TopicType.TICKET: self.ticket_id,
            TopicType.QUEUE: self.branch_id,
            TopicType.ORDER: self.order_id,
            TopicType.SUMMARY: self.user_id,
        }
        return [(topic_type, topic_id) for topic_type, topic_id in topic_ids.items() if topic_id]

    @model_validator(mode="after")
    def require_one_topic(self) -> Self:
        if len(self.list_topic_ids()) != 1:
            raise ValueError("Expected exactly one of ticketId, branchId, orderId and userId.")
        return self


class WatchMessage(ApiModel):
    """Requests a `ChangeMessage` for each change to a resource of the user or their salon."""

    type: Literal["watch"]


class StateMessage(ApiModel):
    """Sent together with every field of the topic's REST response."""

    type: TopicType
    topic_id: str


class RefusalMessage(ApiModel):
    type: Literal["error"]
    topic_id: str
    code: ErrorCode
    message: str


class ChangeMessage(ApiModel):
    type: Literal["change"]
    resource: Resource


class HeartbeatMessage(ApiModel):
    type: Literal["heartbeat"]


class SocketMessages(ApiModel):
    """Exported to openapi.json, which has no operation for a WebSocket."""

    client: AuthMessage | SubscriptionMessage | WatchMessage
    server: StateMessage | RefusalMessage | ChangeMessage | HeartbeatMessage
