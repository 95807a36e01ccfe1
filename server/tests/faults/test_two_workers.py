"""Two `plait serve` processes that share a database and a Redis server of the test's own."""

import json
import os
import shutil
import signal
from contextlib import ExitStack, contextmanager
from dataclasses import replace

import httpx
import pytest
from websockets.sync.client import connect

from benchmarks.processes import run_plait, run_redis
from benchmarks.workers import wait_for_workers
from dev.processes import wait_until
from plait.integrations.system_clock import SystemClock
from tests.support.api_client import ApiClient

pytestmark = pytest.mark.skipif(not shutil.which("redis-server"), reason="redis-server is missing")


@pytest.fixture(scope="module")
def redis():
    with run_redis() as redis:
        yield redis


@pytest.fixture(scope="module")
def servers(migrated_database, redis):
    url, environment = migrated_database.write_engine.url, {"REDIS_URL": f"redis://{redis.address}"}
    with ExitStack() as stack:
        yield [stack.enter_context(run_plait(url, environment=environment)) for _ in range(2)]


@pytest.fixture
def context(context):
    return replace(context, clock=SystemClock())


@pytest.fixture
def api(context, redis, servers):
    """Sends requests to the first server."""
    wait_for_workers(redis)
    base_url = f"http://{servers[0].address}"
    with httpx.Client(base_url=base_url, timeout=60, trust_env=False) as client:
        yield ApiClient(client, context)


@contextmanager
def follow_ticket(server, api, customer, ticket):
    """Yield an iterator over the ticket's statuses after the initial one."""
    with connect(f"ws://{server.address}/ws", proxy=None) as socket:
        socket.send(json.dumps({"type": "auth", "accessToken": api.create_access_token(customer)}))
        socket.send(json.dumps({"type": "subscribe", "ticketId": ticket["id"]}))
        socket.recv(timeout=60)
        # A heartbeat raises `KeyError`, before a periodic refresh could deliver the state.
        yield (json.loads(message)["status"] for message in socket)


@contextmanager
def stop_temporarily(process):
    process.stop(signal.SIGKILL)
    try:
        yield
    finally:
        process.start()


def list_scheduler_pids(server):
    lines = server.log_path.read_text().splitlines()
    return [json.loads(line)["pid"] for line in lines if "scheduler_starting" in line]


def test_call_reaches_a_socket_on_the_other_worker(api, customer, queue, servers):
    ticket = queue.create_ticket(customer)
    with follow_ticket(servers[1], api, customer, ticket) as statuses:
        queue.call_ticket(ticket)

        assert "called" in statuses


def test_call_reaches_the_writers_own_socket_while_redis_is_down(
    api, customer, queue, redis, servers
):
    ticket = queue.create_ticket(customer)
    with follow_ticket(servers[0], api, customer, ticket) as statuses, stop_temporarily(redis):
        queue.call_ticket(ticket)

        assert "called" in statuses


def test_call_during_a_redis_outage_reaches_the_other_worker_afterwards(
    api, customer, queue, redis, servers
):
    ticket = queue.create_ticket(customer)
    with follow_ticket(servers[1], api, customer, ticket) as statuses:
        with stop_temporarily(redis):
            queue.call_ticket(ticket)

        assert "called" in statuses


def test_killed_scheduler_process_is_replaced(servers):
    [pid] = wait_until(lambda: list_scheduler_pids(servers[0]))

    os.kill(pid, signal.SIGKILL)

    assert wait_until(lambda: list_scheduler_pids(servers[0])[1:]) != [pid]
