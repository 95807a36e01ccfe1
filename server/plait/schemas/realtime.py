"""The messages that a client sends on /ws."""

from enum import StrEnum, auto
from typing import Literal, Self

from pydantic import model_validator

from plait.schemas.base import ApiModel
from plait.schemas.fields import EntityId


class TopicType(StrEnum):
    TICKET = auto()
    QUEUE = auto()
    ORDER = auto()
    SUMMARY = auto()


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
