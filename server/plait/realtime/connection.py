"""One authenticated WebSocket and its subscriptions."""

import asyncio
import time
from collections.abc import Callable, Mapping
from contextlib import suppress
from functools import partial

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import TypeAdapter

from plait.errors.base import AppError, ForbiddenError, NotFoundError, RateLimitedError
from plait.realtime.hub import Hub
from plait.schemas.realtime import (
    ChangeMessage,
    HeartbeatMessage,
    RefusalMessage,
    Resource,
    SubscriptionMessage,
    TopicType,
    WatchMessage,
)
from plait.services.accounts import auth
from plait.services.common.channels import get_access_channel
from plait.services.live.topics import Topic, authorize_topic, load_resource_channels

HEARTBEAT_MESSAGE = HeartbeatMessage(type="heartbeat").model_dump_json()
MAX_TOPIC_COUNT = 20
# Bounds how long a revocation stays unnoticed when its event is lost.
REAUTHORIZATION_INTERVAL_SECONDS = auth.ACCESS_TOKEN_LIFETIME.total_seconds()

_CLIENT_MESSAGE_ADAPTER: TypeAdapter[SubscriptionMessage | WatchMessage] = TypeAdapter(
    SubscriptionMessage | WatchMessage
)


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
        self._resource_listeners: dict[str, Callable[[], None]] = {}
        self._topics_lock = asyncio.Lock()
        # One message for each topic id or resource, which bounds a slow client's memory.
        self._pending_messages: dict[str, str] = {}
        self._has_work = asyncio.Event()
        self._reauthorize_at = time.monotonic() + REAUTHORIZATION_INTERVAL_SECONDS

    async def serve_client(self) -> None:
        """Run until either direction raises, which propagates in an `ExceptionGroup`."""
        access_channel = get_access_channel(self._user.id)
        self._hub.add_event_listener(access_channel, self._request_reauthorization)
        try:
            async with asyncio.TaskGroup() as tasks:
                tasks.create_task(self._send_messages())
                await self._receive_messages()
        finally:
            self._hub.remove_event_listener(access_channel, self._request_reauthorization)
            self._set_resource_channels({})
            for topic_id in list(self._topics):
                self._remove_topic(topic_id)

    async def _receive_messages(self) -> None:
        while True:
            message = _CLIENT_MESSAGE_ADAPTER.validate_json(await receive_text(self._websocket))
            if not await self._hub.context.rate_limiter.acquire_slot(
                "socket_message", self._user.id
            ):
                raise RateLimitedError
            async with self._topics_lock:
                await self._handle_message(message)

    async def _handle_message(self, message: SubscriptionMessage | WatchMessage) -> None:
        if message.type == "watch":
            await self._watch_resources()
            return
        [(topic_type, topic_id)] = message.list_topic_ids()
        if message.type == "subscribe":
            await self._add_topic(topic_type, topic_id)
        else:
            self._remove_topic(topic_id)

    async def _send_messages(self) -> None:
        while True:
            if time.monotonic() >= self._reauthorize_at:
                await self._reauthorize_topics()
            elif self._pending_messages:
                oldest_key = next(iter(self._pending_messages))
                await self._websocket.send_text(self._pending_messages.pop(oldest_key))
            elif not await self._wait_for_work():
                await self._websocket.send_text(HEARTBEAT_MESSAGE)

    async def _wait_for_work(self) -> bool:
        self._has_work.clear()
        with suppress(TimeoutError):
            async with asyncio.timeout(self._hub.context.socket_timings.heartbeat_interval_seconds):
                await self._has_work.wait()
        return self._has_work.is_set()

    def _queue_message(self, key: str, message: str) -> None:
        self._pending_messages[key] = message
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
            if self._resource_listeners:
                await self._watch_resources()

    async def _watch_resources(self) -> None:
        channels = await self._hub.run_access_check(load_resource_channels, self._user.id)
        self._set_resource_channels(channels)

    def _set_resource_channels(self, channels: Mapping[Resource, str]) -> None:
        while self._resource_listeners:
            self._hub.remove_event_listener(*self._resource_listeners.popitem())
        for resource, channel in channels.items():
            self._resource_listeners[channel] = partial(self._queue_change, resource)
            self._hub.add_event_listener(channel, self._resource_listeners[channel])

    def _queue_change(self, resource: Resource) -> None:
        message = ChangeMessage(type="change", resource=resource)
        self._queue_message(resource, message.model_dump_json())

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
        message = RefusalMessage(
            type="error", topic_id=topic_id, code=error.code, message=str(error)
        )
        self._queue_message(topic_id, message.model_dump_json())

    def _remove_topic(self, topic_id: str) -> None:
        self._pending_messages.pop(topic_id, None)
        if topic := self._topics.pop(topic_id, None):
            self._hub.remove_topic_listener(topic, self._queue_message)
