from dataclasses import replace

import pytest

from plait.context import SocketTimings
from plait.models.salons import Branch
from tests.support.sockets import open_socket, receive_until


@pytest.fixture
def context(context, timings):
    return replace(context, socket_timings=timings)


@pytest.mark.parametrize("timings", [SocketTimings(heartbeat_interval_seconds=0.01)])
def test_idle_socket_receives_a_heartbeat(api, customer):
    with open_socket(api, customer) as socket:
        assert socket.receive_json() == {"type": "heartbeat"}


@pytest.mark.parametrize("timings", [SocketTimings(reload_interval_seconds=0.05)])
def test_periodic_reload_repairs_a_lost_event(api, factory, salon):
    with open_socket(api, salon.owner, branchId=salon.branch.id) as socket:
        socket.receive_json()

        factory.update_row(Branch, salon.branch.id, paused=True)

        assert receive_until(socket, paused=True)["type"] == "queue"
