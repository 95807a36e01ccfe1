from dataclasses import replace

import pytest
from sqlalchemy import update

from plait.context import SocketTimings
from plait.models.queue import QueueMetadata
from plait.models.salons import Branch
from plait.schemas.realtime import TopicType
from plait.services.live.topics import authorize_topic, is_state_current, load_states
from tests.support.fakes import InterceptingBroker
from tests.support.sockets import open_socket, receive_until


@pytest.fixture
def timings():
    return SocketTimings(refresh_interval_seconds=0.05)


@pytest.fixture
def context(context, timings):
    return replace(context, socket_timings=timings, event_broker=InterceptingBroker())


@pytest.mark.parametrize("timings", [SocketTimings(heartbeat_interval_seconds=0.01)])
def test_idle_socket_receives_a_heartbeat(api, customer):
    with open_socket(api, customer) as socket:
        assert socket.receive_json() == {"type": "heartbeat"}


def test_refresh_repairs_the_lost_event_of_an_empty_queue(api, context, queue, salon):
    with open_socket(api, salon.owner, branchId=salon.branch.id) as socket:
        socket.receive_json()

        with context.event_broker.intercept_events():
            queue.set_pause(paused=True)

        assert receive_until(socket, paused=True)["type"] == "queue"


def test_refresh_delivers_a_stored_version_that_has_decreased(api, context, queue, salon):
    queue.set_pause(paused=True)
    with open_socket(api, salon.owner, branchId=salon.branch.id) as socket:
        socket.receive_json()

        with context.database.write_engine.begin() as connection:
            connection.execute(update(Branch).values(paused=False))
            connection.execute(update(QueueMetadata).values(version=0))

        assert receive_until(socket, paused=False)["type"] == "queue"


def test_refresh_updates_the_wait(api, clock, queue, salon):
    queue.create_serving_ticket()
    with open_socket(api, salon.owner, branchId=salon.branch.id) as socket:
        assert socket.receive_json()["nextCallMin"] == 45

        clock.advance_time(minutes=5)

        assert receive_until(socket, nextCallMin=40)["type"] == "queue"


def test_refresh_reports_the_closing_of_an_empty_queue(api, clock, factory):
    salon = factory.create_salon(hours=[{"weekday": 1, "opens_at": "09:00", "closes_at": "12:05"}])
    with open_socket(api, salon.owner, branchId=salon.branch.id) as socket:
        assert socket.receive_json()["isOpen"]

        clock.advance_time(minutes=5)

        assert not socket.receive_json()["isOpen"]


@pytest.mark.parametrize("topic_type", [TopicType.QUEUE, TopicType.SUMMARY])
@pytest.mark.parametrize(("elapsed_minutes", "expected"), [(9, True), (10, False), (-1, False)])
def test_idle_state_is_current_for_10_minutes(
    clock, context, salon, topic_type, elapsed_minutes, expected
):
    topic_id = salon.branch.id if topic_type is TopicType.QUEUE else salon.owner.id
    topic = authorize_topic(context, salon.owner.id, topic_type, topic_id)
    states = load_states(context, [topic])[topic.channel]

    clock.advance_time(minutes=elapsed_minutes)

    assert is_state_current(context, topic, states.version, states.valid_until) is expected
