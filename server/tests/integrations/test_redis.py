import asyncio
import os
from queue import Queue
from uuid import uuid4

import pytest

from dev.processes import find_free_port
from plait.integrations.rate_limiter import WindowRateLimiter
from plait.integrations.redis_broker import RedisEventBroker
from plait.interfaces import ALL_CHANNELS

REDIS_URL = os.environ.get("REDIS_URL")
requires_redis = pytest.mark.skipif(not REDIS_URL, reason="REDIS_URL is not set")


async def count_allowed_uploads(limiters):
    key = str(uuid4())
    return sum([await limiter.acquire_slot("upload", key) for limiter in limiters * 70])


@requires_redis
def test_listener_gets_a_reload_signal_and_then_the_events_of_another_worker():
    channels = Queue()
    with RedisEventBroker(REDIS_URL).register_listener(channels.put):
        assert channels.get(timeout=30) == ALL_CHANNELS

        RedisEventBroker(REDIS_URL).publish_event("branch:1")

        assert channels.get(timeout=30) == "branch:1"


@requires_redis
def test_new_worker_makes_the_other_workers_reload():
    channels = Queue()
    with RedisEventBroker(REDIS_URL).register_listener(channels.put):
        channels.get(timeout=30)

        with RedisEventBroker(REDIS_URL).register_listener(lambda channel: None):
            assert channels.get(timeout=30) == ALL_CHANNELS


@requires_redis
def test_workers_share_one_rate_limit():
    limiters = [WindowRateLimiter(REDIS_URL), WindowRateLimiter(REDIS_URL)]

    assert asyncio.run(count_allowed_uploads(limiters)) == 60


def test_rate_limit_is_counted_locally_while_redis_is_down():
    limiter = WindowRateLimiter(f"redis://127.0.0.1:{find_free_port()}")

    assert asyncio.run(count_allowed_uploads([limiter])) == 60
