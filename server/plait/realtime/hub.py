"""Turns broker events into state messages for one worker's sockets."""

import asyncio
from collections import defaultdict
from collections.abc import Callable
from functools import partial
from typing import Concatenate, ParamSpec, TypeVar

from anyio import CapacityLimiter, to_thread

from plait.context import AppContext
from plait.errors.base import ServiceUnavailableError
from plait.interfaces import ALL_CHANNELS
from plait.realtime.feed import ChannelFeed, MessageListener
from plait.realtime.state_loader import StateLoader
from plait.services.common.database_errors import is_transient_error
from plait.services.live.topics import Topic

Params = ParamSpec("Params")
ResultT = TypeVar("ResultT")


class Hub:
    """Runs one feed per subscribed channel, so a change costs one read at most."""

    def __init__(self, context: AppContext) -> None:
        self.context = context
        # Separate from the HTTP thread limiter and from each other, so that a change waits behind
        # no burst of requests, access checks or periodic refreshes.
        self._authorization_limiter = CapacityLimiter(2)
        self._change_loader = StateLoader(context, thread_count=2)
        self._refresh_loader = StateLoader(context, thread_count=1)
        self._feeds: dict[str, ChannelFeed] = {}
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

    def handle_event(self, channel: str, payload: str | None = None) -> None:
        if channel == ALL_CHANNELS:
            loop = asyncio.get_running_loop()
            for name in [*self._event_listeners, *self._feeds]:
                delay_seconds = self.context.socket_timings.choose_recovery_delay()
                loop.call_later(delay_seconds, self.handle_event, name)
        for listener in self._event_listeners.get(channel, ()):
            listener()
        if feed := self._feeds.get(channel):
            feed.handle_event(payload)

    def add_event_listener(self, channel: str, listener: Callable[[], None]) -> None:
        self._event_listeners[channel].add(listener)

    def remove_event_listener(self, channel: str, listener: Callable[[], None]) -> None:
        self._event_listeners[channel].remove(listener)
        if not self._event_listeners[channel]:
            del self._event_listeners[channel]

    def add_topic_listener(self, topic: Topic, listener: MessageListener) -> None:
        """Call `listener(topic_id, message)` with the current state, and after each change."""
        if topic.channel not in self._feeds:
            self._feeds[topic.channel] = ChannelFeed(
                self.context, self._change_loader, self._refresh_loader
            )
        self._feeds[topic.channel].add_listener(topic, listener)

    def remove_topic_listener(self, topic: Topic, listener: MessageListener) -> None:
        feed = self._feeds[topic.channel]
        feed.remove_listener(topic, listener)
        if not feed.listeners:
            self._feeds.pop(topic.channel).cancel_tasks()
