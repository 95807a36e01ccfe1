import os
import shutil
import signal
import time
from contextlib import contextmanager
from dataclasses import replace

import pytest
from fastapi.testclient import TestClient
from structlog.testing import capture_logs

from benchmarks.processes import run_redis
from dev.processes import wait_until
from plait.app import create_app
from plait.integrations.redis_broker import RedisEventBroker
from plait.public_cache import PublicCache
from tests.support.api_client import ApiClient
from tests.support.statements import count_statements

pytestmark = pytest.mark.skipif(not shutil.which("redis-server"), reason="Redis is not installed")


class Worker:
    def __init__(self, api, context, salon):
        self.broker = context.event_broker
        self._api, self._context, self._salon = api, context, salon

    def get_salon_name(self):
        return self._api.get(None, f"/salons/{self._salon.id}").json()["salon"]["name"]

    def rename_salon(self, name):
        path = f"/salons/{self._salon.id}"
        self._api.patch(self._salon.owner, path, {"name": name}).raise_for_status()

    def wait_until_cached(self):
        wait_until(lambda: count_statements(self._context, self.get_salon_name) == 0)


@contextmanager
def run_worker(context, redis, salon):
    broker = RedisEventBroker(f"redis://{redis.address}")
    context = replace(context, event_broker=broker, public_cache=PublicCache())
    with TestClient(create_app(context)) as client:
        worker = Worker(ApiClient(client, context), context, salon)
        worker.wait_until_cached()
        yield worker


@pytest.fixture
def redis():
    with run_redis() as process:
        yield process


@pytest.fixture
def writer(context, redis, salon):
    with run_worker(context, redis, salon) as worker:
        yield worker


@pytest.fixture
def reader(context, redis, salon, writer):
    with run_worker(context, redis, salon) as worker:
        yield worker


def test_writer_reads_its_own_write_at_once(writer):
    writer.rename_salon("Lune")

    assert writer.get_salon_name() == "Lune"


def test_no_read_that_starts_a_second_after_another_workers_write_is_stale(writer, reader):
    writer.rename_salon("Lune")
    deadline = time.monotonic() + 1

    wait_until(lambda: time.monotonic() > deadline or reader.get_salon_name() == "Lune")

    assert reader.get_salon_name() == "Lune"


def test_write_during_a_redis_outage_is_read_at_once(redis, writer, reader):
    redis.stop()
    wait_until(lambda: not reader.broker.is_connected())
    reader.get_salon_name()

    writer.rename_salon("Lune")

    assert reader.get_salon_name() == "Lune"


def test_entry_from_before_a_redis_outage_is_evicted_after_it(redis, writer, reader):
    redis.stop()
    wait_until(lambda: not reader.broker.is_connected())
    writer.rename_salon("Lune")

    redis.start()
    wait_until(reader.broker.is_connected)

    assert reader.get_salon_name() == "Lune"


def test_silent_subscription_is_closed(redis, reader):
    os.kill(redis.pid, signal.SIGSTOP)
    try:
        with capture_logs() as logs:
            wait_until(lambda: any(log["event"] == "event_subscription_failed" for log in logs))
    finally:
        os.kill(redis.pid, signal.SIGCONT)

    assert any("No reply to PING" in log.get("error", "") for log in logs)
