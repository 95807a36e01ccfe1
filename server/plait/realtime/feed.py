"""Keeps the subscribers of one channel current."""

import asyncio
import random
import time
from collections.abc import Callable
from datetime import datetime

import structlog
from anyio import to_thread

from plait.context import AppContext
from plait.realtime.state_loader import StateLoader
from plait.services.common.channel_states import ChannelStates
from plait.services.common.database_errors import is_transient_error
from plait.services.live.topics import Topic, is_state_current

MessageListener = Callable[[str, str], None]

# Refreshes are aligned to this many instants per interval, so that they load in batches.
REFRESH_SLOT_COUNT = 120

logger = structlog.get_logger()


class ChannelFeed:
    """Forwards the states that a writer publishes, and otherwise loads them once for all topics."""

    def __init__(
        self, context: AppContext, change_loader: StateLoader, refresh_loader: StateLoader
    ) -> None:
        self.listeners: dict[Topic, set[MessageListener]] = {}
        self._context = context
        self._change_loader = change_loader
        self._refresh_loader = refresh_loader
        self._is_stale = asyncio.Event()
        self._version = 0
        self._valid_until: datetime | None = None
        self._delivery_count = 0
        self._postpone_refresh()
        self._tasks = [
            asyncio.create_task(self._reload_when_stale()),
            asyncio.create_task(self._refresh_periodically()),
        ]

    def add_listener(self, topic: Topic, listener: MessageListener) -> None:
        self.listeners.setdefault(topic, set()).add(listener)
        self._is_stale.set()

    def remove_listener(self, topic: Topic, listener: MessageListener) -> None:
        self.listeners[topic].remove(listener)
        if not self.listeners[topic]:
            del self.listeners[topic]

    def cancel_tasks(self) -> None:
        for task in self._tasks:
            task.cancel()

    def handle_event(self, payload: str | None) -> None:
        if payload is None:
            self._is_stale.set()
            return
        states = ChannelStates.model_validate_json(payload)
        if states.version > self._version:
            self._deliver_states(states)
            # A writer omits the tickets that were closed before its change.
            if any(topic.id not in states.messages for topic in self.listeners):
                self._is_stale.set()

    async def _reload_when_stale(self) -> None:
        while True:
            await self._is_stale.wait()
            # Cleared before the read, so that an event during the read causes another one.
            self._is_stale.clear()
            try:
                await self._reload_states()
            except Exception as error:
                self._handle_load_error(error)
                await asyncio.sleep(self._context.socket_timings.choose_recovery_delay())

    async def _reload_states(self) -> None:
        states = await self._change_loader.load_states(list(self.listeners))
        # An event can deliver a higher version during the load.
        if states.version >= self._version:
            self._deliver_states(states)

    async def _refresh_periodically(self) -> None:
        while True:
            await asyncio.sleep(self._refresh_at - time.monotonic())
            # A delivery during the sleep has postponed the refresh.
            if time.monotonic() < self._refresh_at:
                continue
            self._postpone_refresh()
            try:
                await self._refresh_states()
            except Exception as error:
                self._handle_load_error(error)

    async def _refresh_states(self) -> None:
        if await self._is_state_current():
            return
        delivery_count = self._delivery_count
        states = await self._refresh_loader.load_states(list(self.listeners))
        # Versions are not compared: some channels have none, and a database failover can lower one.
        if self._delivery_count == delivery_count:
            self._deliver_states(states)

    async def _is_state_current(self) -> bool:
        return self._valid_until is not None and await to_thread.run_sync(
            is_state_current,
            self._context,
            next(iter(self.listeners)),
            self._version,
            self._valid_until,
            limiter=self._refresh_loader.limiter,
        )

    def _deliver_states(self, states: ChannelStates) -> None:
        self._version, self._valid_until = states.version, states.valid_until
        self._delivery_count += 1
        self._postpone_refresh()
        for topic, listeners in self.listeners.items():
            if message := states.messages.get(topic.id):
                for listener in listeners:
                    listener(topic.id, message)

    def _handle_load_error(self, error: Exception) -> None:
        logger.error("live_state_load_failed", exc_info=not is_transient_error(error))
        self._is_stale.set()

    def _postpone_refresh(self) -> None:
        interval_seconds = self._context.socket_timings.refresh_interval_seconds
        refresh_at = time.monotonic() + random.uniform(0.75, 1) * interval_seconds
        self._refresh_at = refresh_at - refresh_at % (interval_seconds / REFRESH_SLOT_COUNT)
