from collections.abc import Iterator
from contextlib import contextmanager
from threading import Event, Thread

import structlog
from redis import Redis, RedisError

from plait.integrations.bounded_executor import BoundedExecutor
from plait.interfaces import ALL_CHANNELS, EventListener

REDIS_CHANNEL = "plait:events"
SOCKET_TIMEOUT_SECONDS = 2
POLL_INTERVAL_SECONDS = 0.5

logger = structlog.get_logger()


class RedisEventBroker:
    """Delivers events to every worker through Redis pub/sub."""

    def __init__(self, redis_url: str) -> None:
        self._client = Redis.from_url(
            redis_url,
            decode_responses=True,
            socket_timeout=SOCKET_TIMEOUT_SECONDS,
            socket_connect_timeout=SOCKET_TIMEOUT_SECONDS,
            health_check_interval=10,
        )
        # One thread keeps the events in commit order and off the request's thread.
        self._publisher = BoundedExecutor("events", thread_count=1)
        self._has_lost_events = False

    def publish_event(self, channel: str) -> None:
        if self._publisher.submit(self._send_event, channel).cancelled():
            self._has_lost_events = True

    def _send_event(self, channel: str) -> None:
        try:
            self._client.publish(REDIS_CHANNEL, channel)
        except RedisError as error:
            logger.warning("event_publish_failed", error=str(error))
            self._has_lost_events = True

    @contextmanager
    def register_listener(self, listener: EventListener) -> Iterator[None]:
        is_stopped = Event()
        thread = Thread(
            target=self._maintain_subscription, args=(listener, is_stopped), daemon=True
        )
        thread.start()
        try:
            yield
        finally:
            is_stopped.set()
            thread.join()

    def _maintain_subscription(self, listener: EventListener, is_stopped: Event) -> None:
        while not is_stopped.is_set():
            try:
                self._forward_events(listener, is_stopped)
            except RedisError as error:
                logger.warning("event_subscription_failed", error=str(error))
                is_stopped.wait(POLL_INTERVAL_SECONDS)

    def _forward_events(self, listener: EventListener, is_stopped: Event) -> None:
        with self._client.pubsub() as subscription:
            subscription.subscribe(REDIS_CHANNEL)
            while not is_stopped.is_set():
                match subscription.get_message(timeout=POLL_INTERVAL_SECONDS):
                    case {"type": "message", "data": str(channel)}:
                        listener(channel)
                    case {"type": "subscribe"}:
                        # This worker was disconnected, or it replaces one that may have died
                        # between a commit and its event.
                        self._has_lost_events = True
                if self._has_lost_events:
                    self._has_lost_events = False
                    self._send_event(ALL_CHANNELS)
