"""Turns broker events into state messages for one worker's sockets."""

import asyncio
import json
from collections import defaultdict
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass, field

import structlog
from anyio import CapacityLimiter, to_thread

from plait.context import AppContext
from plait.interfaces import ALL_CHANNELS
from plait.services.live_topics import Topic, load_states

# Reloading without an event repairs a lost one and keeps time-dependent fields current.
RELOAD_INTERVAL_SECONDS = 60
RETRY_DELAY_SECONDS = 1

MessageListener = Callable[[str, str], None]


@dataclass
class _Channel:
    listeners: dict[Topic, set[MessageListener]] = field(default_factory=dict)
    is_stale: asyncio.Event = field(default_factory=asyncio.Event)


class Hub:
    """Runs one task per subscribed channel, so a change costs one read however many listen."""

    def __init__(self, context: AppContext) -> None:
        self.context = context
        # Separate from the HTTP thread limiter and from each other, so that neither a burst of
        # requests nor a burst of reconnects delays a live update.
        self.authorization_limiter = CapacityLimiter(2)
        self._load_limiter = CapacityLimiter(4)
        self._channels: dict[str, _Channel] = {}
        self._tasks: dict[str, asyncio.Task[None]] = {}
        self._access_listeners: dict[str, set[Callable[[], None]]] = defaultdict(set)

    def handle_event(self, channel_name: str) -> None:
        is_broadcast = channel_name == ALL_CHANNELS
        for name in [*self._access_listeners, *self._channels] if is_broadcast else [channel_name]:
            for listener in self._access_listeners.get(name, ()):
                listener()
            if name in self._channels:
                self._channels[name].is_stale.set()

    def add_access_listener(self, channel_name: str, listener: Callable[[], None]) -> None:
        self._access_listeners[channel_name].add(listener)

    def remove_access_listener(self, channel_name: str, listener: Callable[[], None]) -> None:
        self._access_listeners[channel_name].remove(listener)
        if not self._access_listeners[channel_name]:
            del self._access_listeners[channel_name]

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
            except Exception:
                structlog.get_logger().exception("live_state_load_failed")
                await asyncio.sleep(RETRY_DELAY_SECONDS)
                continue
            with suppress(TimeoutError):
                async with asyncio.timeout(RELOAD_INTERVAL_SECONDS):
                    await channel.is_stale.wait()

    async def _deliver_states(self, channel: _Channel) -> None:
        topics = list(channel.listeners)
        states = await to_thread.run_sync(
            load_states, self.context, topics, limiter=self._load_limiter
        )
        for topic in topics:
            state = states[topic.id].model_dump(mode="json")
            message = json.dumps({**state, "type": topic.type, "topicId": topic.id})
            for listener in channel.listeners.get(topic, ()):
                listener(topic.id, message)
