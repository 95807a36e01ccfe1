"""Turns broker events into state messages for one worker's sockets."""

import asyncio
import json
import random
from collections import defaultdict
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass, field
from functools import partial
from typing import Concatenate, ParamSpec, TypeVar

import structlog
from anyio import CapacityLimiter, to_thread

from plait.context import AppContext
from plait.errors.base import ServiceUnavailableError
from plait.interfaces import ALL_CHANNELS
from plait.schemas.realtime import StateMessage
from plait.services.common.database_errors import is_transient_error
from plait.services.live.topics import Topic, load_states

Params = ParamSpec("Params")
ResultT = TypeVar("ResultT")
MessageListener = Callable[[str, str], None]

logger = structlog.get_logger()


@dataclass
class _Channel:
    listeners: dict[Topic, set[MessageListener]] = field(default_factory=dict)
    is_stale: asyncio.Event = field(default_factory=asyncio.Event)


class Hub:
    """Runs one task per subscribed channel, so a change costs one read however many listen."""

    def __init__(self, context: AppContext) -> None:
        self.context = context
        self._timings = context.socket_timings
        # Separate from the HTTP thread limiter and from each other, so that neither a burst of
        # requests nor a burst of reconnects delays a live update.
        self._authorization_limiter = CapacityLimiter(2)
        self._load_limiter = CapacityLimiter(2)
        self._channels: dict[str, _Channel] = {}
        self._tasks: dict[str, asyncio.Task[None]] = {}
        self._event_listeners: dict[str, set[Callable[[], None]]] = defaultdict(set)

    async def run_access_check(
        self,
        check: Callable[Concatenate[AppContext, Params], ResultT],
        *args: Params.args,
        **kwargs: Params.kwargs,
    ) -> ResultT:
        """Run `check` on a thread. Raises `ServiceUnavailableError` during a database outage."""
        try:
            return await to_thread.run_sync(
                partial(check, self.context, *args, **kwargs), limiter=self._authorization_limiter
            )
        except Exception as error:
            if is_transient_error(error):
                raise ServiceUnavailableError from error
            raise

    def handle_event(self, channel_name: str) -> None:
        if channel_name == ALL_CHANNELS:
            loop = asyncio.get_running_loop()
            for name in [*self._event_listeners, *self._channels]:
                loop.call_later(self._choose_recovery_delay(), self.handle_event, name)
        for listener in self._event_listeners.get(channel_name, ()):
            listener()
        if channel := self._channels.get(channel_name):
            channel.is_stale.set()

    def add_event_listener(self, channel_name: str, listener: Callable[[], None]) -> None:
        self._event_listeners[channel_name].add(listener)

    def remove_event_listener(self, channel_name: str, listener: Callable[[], None]) -> None:
        self._event_listeners[channel_name].remove(listener)
        if not self._event_listeners[channel_name]:
            del self._event_listeners[channel_name]

    def add_topic_listener(self, topic: Topic, listener: MessageListener) -> None:
        """Call `listener(topic_id, message)` with the current state, and after each change."""
        if topic.channel not in self._channels:
            self._channels[topic.channel] = _Channel()
            self._tasks[topic.channel] = asyncio.create_task(
                self._serve_channel(self._channels[topic.channel])
            )
        channel = self._channels[topic.channel]
        channel.listeners.setdefault(topic, set()).add(listener)
        channel.is_stale.set()

    def remove_topic_listener(self, topic: Topic, listener: MessageListener) -> None:
        channel = self._channels[topic.channel]
        channel.listeners[topic].remove(listener)
        if not channel.listeners[topic]:
            del channel.listeners[topic]
        if not channel.listeners:
            del self._channels[topic.channel]
            self._tasks.pop(topic.channel).cancel()

    async def _serve_channel(self, channel: _Channel) -> None:
        while True:
            # Cleared before the read, so that an event during the read causes another one.
            channel.is_stale.clear()
            try:
                await self._deliver_states(channel)
                delay_seconds = random.uniform(0.75, 1) * self._timings.reload_interval_seconds
            except Exception as error:
                logger.error("live_state_load_failed", exc_info=not is_transient_error(error))
                delay_seconds = self._choose_recovery_delay()
            with suppress(TimeoutError):
                async with asyncio.timeout(delay_seconds):
                    await channel.is_stale.wait()

    async def _deliver_states(self, channel: _Channel) -> None:
        topics = list(channel.listeners)
        states = await to_thread.run_sync(
            load_states, self.context, topics, limiter=self._load_limiter
        )
        for topic in topics:
            state = states[topic.id].model_dump(mode="json")
            envelope = StateMessage(type=topic.type, topic_id=topic.id).model_dump()
            message = json.dumps(state | envelope)
            for listener in channel.listeners.get(topic, ()):
                listener(topic.id, message)

    def _choose_recovery_delay(self) -> float:
        return random.uniform(0, self._timings.recovery_window_seconds)
