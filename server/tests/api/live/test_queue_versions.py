import json
from dataclasses import replace
from functools import partial

import pytest

from plait.services.common.queue_versions import load_version
from tests.support.concurrency import run_concurrently
from tests.support.fakes import InterceptingBroker
from tests.support.sockets import open_socket, receive_until
from tests.support.statements import count_statements, run_before_statement


@pytest.fixture
def broker():
    return InterceptingBroker()


@pytest.fixture
def context(context, broker):
    return replace(context, event_broker=broker)


def list_payloads(events):
    return [json.loads(payload) for _, payload in events if payload]


def test_published_states_equal_the_rest_responses(broker, queue, salon):
    first_ticket, second_ticket = queue.create_ticket(), queue.create_ticket()

    with broker.intercept_events() as events:
        queue.call_ticket(first_ticket)

    [payload] = list_payloads(events)
    states = {topic_id: json.loads(message) for topic_id, message in payload["messages"].items()}
    assert states[salon.branch.id].items() >= queue.get_console().items()
    for ticket in (first_ticket, second_ticket):
        assert states[ticket["id"]].items() >= queue.reload_ticket(ticket).items()


def test_published_state_is_forwarded_without_a_statement(api, broker, context, queue, customer):
    ticket = queue.create_ticket(customer)
    with open_socket(api, customer, ticketId=ticket["id"]) as socket:
        socket.receive_json()
        with broker.intercept_events() as events:
            queue.call_ticket(ticket)

        def deliver_events():
            broker.deliver_events(events)
            assert socket.receive_json()["status"] == "called"

        assert count_statements(context, deliver_events) == 0


def test_ticket_holder_receives_no_state_of_another_topic(api, queue, customer):
    other_ticket, ticket = queue.create_ticket(), queue.create_ticket(customer)
    with open_socket(api, customer, ticketId=ticket["id"]) as socket:
        socket.receive_json()

        queue.call_ticket(other_ticket)
        assert socket.receive_json()["id"] == ticket["id"]

        queue.call_ticket(ticket)
        assert socket.receive_json().items() >= {"id": ticket["id"], "status": "called"}.items()


def test_removed_stylist_receives_no_later_state(api, factory, queue, salon):
    stylist = factory.create_staff(salon)
    with open_socket(api, stylist, branchId=salon.branch.id) as socket:
        socket.receive_json()
        api.delete(salon.owner, f"/staff/{stylist.staff_id}")
        receive_until(socket, type="error")

        queue.create_ticket()
        socket.send_json({"type": "subscribe", "userId": stylist.id})

        assert socket.receive_json()["type"] == "summary"


def test_state_that_arrives_after_a_higher_version_is_dropped(api, broker, queue, customer):
    ticket = queue.create_ticket(customer)
    with open_socket(api, customer, ticketId=ticket["id"]) as socket:
        socket.receive_json()
        with broker.intercept_events() as call_events:
            queue.call_ticket(ticket)
        queue.send_action(ticket, "serve")
        assert socket.receive_json()["status"] == "serving"

        broker.deliver_events(call_events)
        queue.send_action(ticket, "complete")

        assert socket.receive_json()["status"] == "done"


def test_state_older_than_the_initial_load_is_dropped(api, broker, queue, customer):
    with broker.intercept_events() as join_events:
        ticket = queue.create_ticket(customer)
    queue.call_ticket(ticket)
    with open_socket(api, customer, ticketId=ticket["id"]) as socket:
        socket.receive_json()

        broker.deliver_events(join_events)
        queue.send_action(ticket, "serve")

        assert socket.receive_json()["status"] == "serving"


def test_next_change_repairs_the_lost_event_of_a_closed_ticket(api, broker, queue, customer):
    ticket = queue.create_called_ticket(customer)
    with open_socket(api, customer, ticketId=ticket["id"]) as socket:
        socket.receive_json()
        with broker.intercept_events():
            queue.send_action(ticket, "complete")

        queue.create_ticket()

        assert socket.receive_json()["status"] == "done"


def test_each_version_of_concurrent_joins_includes_the_lower_ones(broker, factory, queue, salon):
    customers = [factory.create_customer() for _ in range(4)]

    with broker.intercept_events() as events:
        run_concurrently(queue.create_ticket, customers)

    entry_counts = {
        payload["version"]: len(json.loads(payload["messages"][salon.branch.id])["entries"])
        for payload in list_payloads(events)
    }
    assert entry_counts == {1: 1, 2: 2, 3: 3, 4: 4}


def test_published_state_includes_a_concurrent_write_that_took_no_branch_lock(
    api, broker, customer, database, factory, queue, salon
):
    factory.create_member(salon, customer)
    queue.create_ticket()
    rename_salon = partial(api.patch, salon.owner, f"/salons/{salon.id}", {"name": "Atelier Sol"})

    # A walk-in reads the salon's name for its notification, before it increments the version.
    with (
        broker.intercept_events() as events,
        run_before_statement(database, "UPDATE queue_metadata", rename_salon),
    ):
        ticket = queue.add_walk_in(userId=customer.id).json()

    [payload] = list_payloads(events)
    assert json.loads(payload["messages"][ticket["id"]])["salonName"] == "Atelier Sol"


def test_refused_action_keeps_the_version(context, queue, salon):
    ticket = queue.create_ticket()

    assert queue.send_action(ticket, "serve").status_code == 409

    assert load_version(context, salon.branch.id) == 1


def test_ticket_change_publishes_no_resource_change(broker, queue):
    ticket = queue.create_ticket()

    with broker.intercept_events() as events:
        queue.call_ticket(ticket)

    assert [channel for channel, _ in events if channel.startswith("resource:")] == []


def test_call_serve_and_complete_run_at_most_13_9_and_12_statements(context, queue):
    ticket = queue.create_ticket()
    queue.create_ticket()
    queue.send_action(queue.create_serving_ticket(), "complete")

    # Each count includes the token's revocation check.
    assert count_statements(context, partial(queue.call_ticket, ticket)) <= 13
    assert count_statements(context, partial(queue.send_action, ticket, "serve")) <= 9
    assert count_statements(context, partial(queue.send_action, ticket, "complete")) <= 12
