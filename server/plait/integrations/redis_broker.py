import json
import time
from collections import deque
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from threading import Event, Thread
from uuid import uuid4

import structlog
from redis import Redis, RedisError

from plait.integrations.bounded_executor import MAX_PENDING_TASK_COUNT, BoundedExecutor
from plait.integrations.in_process_broker import InProcessEventBroker
from plait.interfaces import ALL_CHANNELS, EventListener

REDIS_CHANNEL = "plait:events"
SOCKET_TIMEOUT_SECONDS = 2
RECONNECT_DELAY_SECONDS = 0.5
PING_INTERVAL_SECONDS = 0.25
# A subscription that has received nothing for this long counts as disconnected.
SILENCE_TIMEOUT_SECONDS = 1
# After this long it is replaced, because TCP takes minutes to close a half-open connection.
PING_TIMEOUT_SECONDS = 5

logger = structlog.get_logger()


class RedisEventBroker:
    """Delivers an event to this process directly, and to the others through Redis pub/sub."""

    def __init__(self, redis_url: str) -> None:
        self._client = Redis.from_url(
            redis_url,
            decode_responses=True,
            socket_timeout=SOCKET_TIMEOUT_SECONDS,
            socket_connect_timeout=SOCKET_TIMEOUT_SECONDS,
        )
        self._local_broker = InProcessEventBroker()
        self._sender_id = uuid4().hex
        # One thread keeps the events in order and off the request's thread.
        self._publisher = BoundedExecutor("events", thread_count=1)
        self._unsent_events: deque[tuple[str, str | None]] = deque()
        self._subscriber: Thread | None = None
        self._has_lost_events = False
        self._connected_until = 0.0

    def publish_event(self, channel: str, payload: str | None = None) -> None:
        self._queue_event(channel, payload)
        self._local_broker.publish_event(channel, payload)

    @contextmanager
    def register_listener(self, listener: EventListener) -> Iterator[None]:
        """A nested registration shares the Redis subscription of the outermost one."""
        with self._local_broker.register_listener(listener), ExitStack() as stack:
            if self._subscriber is None:
                stack.enter_context(self._run_subscriber())
            yield

    def is_connected(self) -> bool:
        return time.monotonic() < self._connected_until

    def _queue_event(self, channel: str, payload: str | None) -> None:
        if len(self._unsent_events) >= MAX_PENDING_TASK_COUNT:
            self._has_lost_events = True
            return
        self._unsent_events.append((channel, payload))
        self._publisher.submit(self._send_events)

    def _send_events(self) -> None:
        """Send every unsent event in one message, because a transaction publishes several."""
        events = [self._unsent_events.popleft() for _ in range(len(self._unsent_events))]
        if not events:
            return
        try:
            self._client.publish(REDIS_CHANNEL, f"{self._sender_id} {json.dumps(events)}")
        except RedisError as error:
            logger.warning("event_publish_failed", error=str(error))
            self._has_lost_events = True

    def _receive_events(self, data: str) -> None:
        sender_id, _, events = data.partition(" ")
        if events and sender_id != self._sender_id:
            for channel, payload in json.loads(events):
                self._local_broker.publish_event(channel, payload)

    @contextmanager
    def _run_subscriber(self) -> Iterator[None]:
        is_stopped = Event()
        thread = Thread(target=self._maintain_subscription, args=(is_stopped,), daemon=True)
        self._subscriber = thread
        thread.start()
        try:
            yield
        finally:
            is_stopped.set()
            thread.join()
            self._subscriber = None

    def _maintain_subscription(self, is_stopped: Event) -> None:
        while not is_stopped.is_set():
            try:
                self._forward_events(is_stopped)
            except RedisError as error:
                self._connected_until = 0
                logger.warning("event_subscription_failed", error=str(error))
                is_stopped.wait(RECONNECT_DELAY_SECONDS)

    def _forward_events(self, is_stopped: Event) -> None:
        with self._client.pubsub() as subscription:
            subscription.subscribe(REDIS_CHANNEL)
            last_message_time = time.monotonic()
            while not is_stopped.is_set():
                match subscription.get_message(timeout=PING_INTERVAL_SECONDS):
                    case None if time.monotonic() - last_message_time > PING_TIMEOUT_SECONDS:
                        raise RedisError(f"No reply to PING within {PING_TIMEOUT_SECONDS} seconds")
                    case None:
                        subscription.ping()
                        continue
                    case {"type": "message", "data": str(data)}:
                        self._receive_events(data)
                    case {"type": "subscribe"}:
                        # This worker was disconnected, or it replaces one that may have died
                        # between a commit and its event.
                        self.publish_event(ALL_CHANNELS)
                last_message_time = time.monotonic()
                self._connected_until = last_message_time + SILENCE_TIMEOUT_SECONDS
                if self._has_lost_events:
                    self._has_lost_events = False
                    self._queue_event(ALL_CHANNELS, None)
