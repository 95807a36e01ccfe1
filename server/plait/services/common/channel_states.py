"""The socket messages of one channel, as a worker loads them or a writer publishes them."""

from datetime import datetime, timedelta

from pydantic import BaseModel
from pydantic_core import to_json

from plait.schemas.base import ApiModel
from plait.schemas.realtime import StateMessage, TopicType

# Bounds the effect of a lost event that neither a version nor the broker reveals.
MAX_STATE_AGE = timedelta(minutes=10)


class ChannelStates(BaseModel):
    # By topic id.
    messages: dict[str, str]
    # Until then, only a write changes the states. None when they depend on the current time.
    valid_until: datetime | None
    # Always 0 on a channel other than a branch's.
    version: int = 0


def build_state_message(topic_type: TopicType, topic_id: str, state: ApiModel) -> str:
    envelope = StateMessage(type=topic_type, topic_id=topic_id)
    return to_json(state.model_dump(mode="json") | envelope.model_dump()).decode()
