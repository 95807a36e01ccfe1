import asyncio
from dataclasses import replace

import pytest
from fastapi.testclient import TestClient

from dev.processes import wait_until
from plait.app import create_app
from plait.context import SocketTimings
from plait.interfaces import ALL_CHANNELS
from plait.models.auth import AuthSession
from plait.models.salons import Branch
from plait.services.common.channels import get_branch_channel
from tests.support.api_client import ApiClient
from tests.support.databases import connect_unreachable_database
from tests.support.sockets import open_socket


class FirstSocketBlocker:
    """Wraps the app. Unless `is_writable` is set, sends to the first socket block."""

    def __init__(self, app):
        self.is_writable = asyncio.Event()
        self.is_writable.set()
        self._app = app
        self._first_scope = None

    async def __call__(self, scope, receive, send):
        async def send_when_writable(message):
            if scope is self._first_scope and message["type"] == "websocket.send":
                await self.is_writable.wait()
            await send(message)

        if scope["type"] == "websocket":
            self._first_scope = self._first_scope or scope
        await self._app(scope, receive, send_when_writable)


@pytest.fixture
def app(app):
    return FirstSocketBlocker(app)


@pytest.fixture
def context(context):
    return replace(context, socket_timings=SocketTimings(recovery_window_seconds=0.01))


def kill_read_connection(database):
    """Leave the read pool with one connection, which the database server has closed."""
    database.read_engine.dispose()
    with database.read_engine.connect() as connection:
        connection_id = connection.exec_driver_sql("SELECT CONNECTION_ID()").scalar()
    with database.write_engine.connect() as connection:
        connection.exec_driver_sql(f"KILL {connection_id}")


def count_messages_until(socket, entry_count):
    message_count = 1
    while len(socket.receive_json()["entries"]) != entry_count:
        message_count += 1
    return message_count


def test_socket_closes_with_1013_while_the_database_is_down(context, customer):
    database = connect_unreachable_database()
    with (
        TestClient(create_app(replace(context, database=database))) as client,
        open_socket(ApiClient(client, context), customer) as socket,
    ):
        assert socket.receive()["code"] == 1013


def test_state_is_delivered_after_a_lost_database_connection(api, context, factory, salon):
    with open_socket(api, salon.owner, branchId=salon.branch.id) as socket:
        socket.receive_json()
        factory.update_row(Branch, salon.branch.id, paused=True)
        kill_read_connection(context.database)

        context.event_broker.publish_event(get_branch_channel(salon.branch.id))

        assert socket.receive_json()["paused"]


def test_reload_signal_repairs_a_lost_change(api, context, factory, salon):
    with open_socket(api, salon.owner, branchId=salon.branch.id) as socket:
        socket.receive_json()
        factory.update_row(Branch, salon.branch.id, paused=True)

        context.event_broker.publish_event(ALL_CHANNELS)

        assert socket.receive_json()["paused"]


def test_reload_signal_repairs_a_lost_revocation(api, context, factory, customer):
    with open_socket(api, customer, userId=customer.id) as socket:
        socket.receive_json()
        factory.update_row(AuthSession, customer.auth_session_id, revoked_at=factory.now)

        context.event_broker.publish_event(ALL_CHANNELS)

        assert wait_until(lambda: socket.receive().get("code")) == 4401


def test_blocked_socket_delays_no_other_socket_and_skips_to_the_latest_state(
    api, app, queue, salon
):
    app.is_writable.clear()
    with (
        open_socket(api, salon.owner, branchId=salon.branch.id) as blocked_socket,
        open_socket(api, salon.owner, branchId=salon.branch.id) as socket,
    ):
        for entry_count in range(1, 6):
            queue.create_ticket()
            count_messages_until(socket, entry_count)

        api.client.portal.call(app.is_writable.set)

        assert count_messages_until(blocked_socket, entry_count=5) <= 2
