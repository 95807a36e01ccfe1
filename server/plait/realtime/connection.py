"""One authenticated WebSocket and its subscriptions."""

import asyncio
import json
import time
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect

from plait.errors.base import AppError, ForbiddenError, NotFoundError, RateLimitedError
from plait.realtime.hub import Hub
from plait.schemas.realtime import SubscriptionMessage, TopicType
from plait.services.accounts import auth
from plait.services.common.channels import get_access_channel
from plait.services.live.topics import Topic, authorize_topic

HEARTBEAT_INTERVAL_SECONDS = 20
HEARTBEAT_MESSAGE = json.dumps({"type": "heartbeat"})
MAX_TOPIC_COUNT = 20
# Bounds how long a revocation stays unnoticed when its event is lost.
REAUTHORIZATION_INTERVAL_SECONDS = auth.ACCESS_TOKEN_LIFETIME.total_seconds()


async def receive_text(websocket: WebSocket) -> str:
    """Return the next frame's text. A binary frame gives "", which fails validation."""
    event = await websocket.receive()
    if event["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return event.get("text") or ""


class Connection:
    def __init__(self, hub: Hub, websocket: WebSocket, user: auth.AuthenticatedUser) -> None:
        self._hub = hub
        self._websocket = websocket
        self._user = user
        self._topics: dict[str, Topic] = {}
        self._topics_lock = asyncio.Lock()
        # Only the latest message of each topic is kept, which bounds a slow client's memory.
        self._pending_messages: dict[str, str] = {}
        self._has_work = asyncio.Event()
        self._reauthorize_at = time.monotonic() + REAUTHORIZATION_INTERVAL_SECONDS

    async def serve_client(self) -> None:
        """Run until either direction raises, which propagates in an `ExceptionGroup`."""
        access_channel = get_access_channel(self._user.id)
        self._hub.add_access_listener(access_channel, self._request_reauthorization)
        try:
            async with asyncio.TaskGroup() as tasks:
                tasks.create_task(self._send_messages())
                await self._receive_messages()
        finally:
            self._hub.remove_access_listener(access_channel, self._request_reauthorization)
            for topic_id in list(self._topics):
                self._remove_topic(topic_id)

    async def _receive_messages(self) -> None:
        while True:
            message = SubscriptionMessage.model_validate_json(await receive_text(self._websocket))
            if not await self._hub.context.rate_limiter.acquire_slot(
                "socket_message", self._user.id
            ):
                raise RateLimitedError
            [(topic_type, topic_id)] = message.list_topic_ids()
            async with self._topics_lock:
                if message.type == "subscribe":
                    await self._add_topic(topic_type, topic_id)
                else:
                    self._remove_topic(topic_id)

    async def _send_messages(self) -> None:
        while True:
            if time.monotonic() >= self._reauthorize_at:
                await self._reauthorize_topics()
            elif self._pending_messages:
                oldest_topic_id = next(iter(self._pending_messages))
                await self._websocket.send_text(self._pending_messages.pop(oldest_topic_id))
            elif not await self._wait_for_work():
                await self._websocket.send_text(HEARTBEAT_MESSAGE)

    async def _wait_for_work(self) -> bool:
        self._has_work.clear()
        with suppress(TimeoutError):
            async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                await self._has_work.wait()
        return self._has_work.is_set()

    def _queue_message(self, topic_id: str, message: str) -> None:
        self._pending_messages[topic_id] = message
        self._has_work.set()

    def _request_reauthorization(self) -> None:
        self._reauthorize_at = time.monotonic()
        self._has_work.set()

    async def _reauthorize_topics(self) -> None:
        self._reauthorize_at = time.monotonic() + REAUTHORIZATION_INTERVAL_SECONDS
        await self._hub.run_access_check(auth.require_unrevoked_session, self._user.auth_session_id)
        async with self._topics_lock:
            for topic in list(self._topics.values()):
                await self._authorize_topic(topic.type, topic.id)

    async def _add_topic(self, topic_type: TopicType, topic_id: str) -> None:
        if topic_id not in self._topics and len(self._topics) >= MAX_TOPIC_COUNT:
            self._refuse_topic(topic_id, RateLimitedError())
        elif topic := await self._authorize_topic(topic_type, topic_id):
            self._topics[topic_id] = topic
            self._hub.add_topic_listener(topic, self._queue_message)

    async def _authorize_topic(self, topic_type: TopicType, topic_id: str) -> Topic | None:
        """Return the topic, or send a refusal, end any subscription to it and return None."""
        try:
            return await self._hub.run_access_check(
                authorize_topic, self._user.id, topic_type, topic_id
            )
        except (NotFoundError, ForbiddenError) as error:
            self._refuse_topic(topic_id, error)
            return None

    def _refuse_topic(self, topic_id: str, error: AppError) -> None:
        self._remove_topic(topic_id)
        message = {"type": "error", "topicId": topic_id, "code": error.code, "message": str(error)}
        self._queue_message(topic_id, json.dumps(message))

    def _remove_topic(self, topic_id: str) -> None:
        self._pending_messages.pop(topic_id, None)
        if topic := self._topics.pop(topic_id, None):
            self._hub.remove_topic_listener(topic, self._queue_message)
