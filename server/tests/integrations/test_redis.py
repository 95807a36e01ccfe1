import asyncio
import os
from contextlib import contextmanager
from queue import Queue
from uuid import uuid4

import pytest

from dev.processes import find_free_port, wait_until
from plait.integrations.rate_limiter import WindowRateLimiter
from plait.integrations.redis_broker import RedisEventBroker
from plait.interfaces import ALL_CHANNELS

REDIS_URL = os.environ.get("REDIS_URL")
requires_redis = pytest.mark.skipif(not REDIS_URL, reason="REDIS_URL is not set")


async def count_allowed_uploads(limiters):
    key = str(uuid4())
    return sum([await limiter.acquire_slot("upload", key) for limiter in limiters * 70])


@contextmanager
def record_events(broker):
    events = Queue()
    with broker.register_listener(lambda *event: events.put(event)):
        yield events


@requires_redis
def test_listener_gets_a_reload_signal_and_then_the_events_of_another_worker():
    with record_events(RedisEventBroker(REDIS_URL)) as events:
        assert events.get(timeout=30) == (ALL_CHANNELS, None)

        RedisEventBroker(REDIS_URL).publish_event("branch:1", '{"name": "Inès Morel"}')

        assert events.get(timeout=30) == ("branch:1", '{"name": "Inès Morel"}')


@requires_redis
def test_new_worker_makes_the_other_workers_reload():
    with record_events(RedisEventBroker(REDIS_URL)) as events:
        events.get(timeout=30)

        with record_events(RedisEventBroker(REDIS_URL)):
            assert events.get(timeout=30) == (ALL_CHANNELS, None)


@requires_redis
def test_worker_receives_its_own_event_once():
    broker, other_broker = RedisEventBroker(REDIS_URL), RedisEventBroker(REDIS_URL)
    with record_events(broker) as events, record_events(other_broker) as other_events:
        wait_until(lambda: broker.is_connected() and other_broker.is_connected())

        broker.publish_event("branch:1")
        wait_until(lambda: other_events.get(timeout=30) == ("branch:1", None))
        other_broker.publish_event("branch:2")

        earlier_events = iter(lambda: events.get(timeout=30), ("branch:2", None))
        assert list(earlier_events).count(("branch:1", None)) == 1


def test_worker_receives_its_own_event_while_redis_is_down():
    broker = RedisEventBroker(f"redis://127.0.0.1:{find_free_port()}")
    with record_events(broker) as events:
        broker.publish_event("branch:1")

        assert events.get_nowait() == ("branch:1", None)
        assert not broker.is_connected()


@requires_redis
def test_workers_share_one_rate_limit():
    limiters = [WindowRateLimiter(REDIS_URL), WindowRateLimiter(REDIS_URL)]

    assert asyncio.run(count_allowed_uploads(limiters)) == 60


def test_rate_limit_is_counted_locally_while_redis_is_down():
    limiter = WindowRateLimiter(f"redis://127.0.0.1:{find_free_port()}")

    assert asyncio.run(count_allowed_uploads([limiter])) == 60
