from contextlib import ExitStack

import pytest

from plait.services.common.channels import get_branch_channel
from tests.support.api_client import select_fields
from tests.support.orders import pay_order, send_order
from tests.support.sockets import open_socket, receive_until
from tests.support.statements import count_statements


def test_ticket_subscription_starts_with_the_current_state(api, queue, customer):
    expected = {
        "type": "ticket",
        "number": 1,
        "ahead": 0,
        "etaMin": 0,
        "status": "waiting",
        "calledStaffName": None,
        "audioUrl": None,
    }

    with open_socket(api, customer, ticketId=queue.create_ticket(customer)["id"]) as socket:
        assert socket.receive_json().items() >= expected.items()


def test_call_reaches_the_ticket_holder(api, queue, customer):
    ticket_id = queue.create_ticket(customer)["id"]
    with open_socket(api, customer, ticketId=ticket_id) as socket:
        socket.receive_json()

        queue.call_ticket({"id": ticket_id})

        assert socket.receive_json()["calledStaffName"] == "Camille"


def test_join_reaches_the_branch_console(api, queue, salon, customer):
    with open_socket(api, salon.owner, branchId=salon.branch.id) as socket:
        socket.receive_json()

        ticket_id = queue.create_ticket(customer)["id"]

        assert [ticket["id"] for ticket in socket.receive_json()["entries"]] == [ticket_id]


def test_new_order_reaches_the_customer(api, factory, salon, customer):
    factory.create_member(salon, customer)
    with open_socket(api, customer, userId=customer.id) as socket:
        socket.receive_json()

        order_id = send_order(api, salon, customer).json()["id"]

        assert [order["id"] for order in socket.receive_json()["openOrders"]] == [order_id]


def test_payment_reaches_the_staff(api, factory, salon):
    customer = factory.create_customer(balance_cents=6000)
    order = factory.create_order(salon, customer)
    with open_socket(api, salon.owner, orderId=order.id) as socket:
        socket.receive_json()

        pay_order(api, customer, order.id)

        assert socket.receive_json()["status"] == "paid"


def test_deactivation_ends_the_branch_subscription(api, factory, salon):
    stylist = factory.create_staff(salon)
    with open_socket(api, stylist, branchId=salon.branch.id) as socket:
        socket.receive_json()

        api.delete(salon.owner, f"/staff/{stylist.staff_id}")

        assert receive_until(socket, type="error")["code"] == "not_found"


def test_sign_out_of_other_devices_closes_their_sockets(api, factory, customer):
    with open_socket(api, factory.create_auth_session(customer), userId=customer.id) as socket:
        socket.receive_json()

        api.post(customer, "/auth/logout-others")

        assert socket.receive()["code"] == 4401


@pytest.mark.parametrize(
    "frame", [{"text": "{"}, {"text": '{"type": "subscribe"}'}, {"bytes": b""}]
)
def test_malformed_message_closes_the_socket(api, customer, frame):
    with open_socket(api, customer) as socket:
        socket.send({"type": "websocket.receive", **frame})

        assert socket.receive()["code"] == 1008


def test_statement_count_of_an_event_does_not_grow_with_sockets(
    api, context, factory, queue, salon
):
    holders = [factory.create_customer() for _ in range(6)]
    ticket_ids = [queue.create_ticket(holder)["id"] for holder in holders]

    def count_event_statements(socket_count):
        with ExitStack() as stack:
            sockets = []
            for holder, ticket_id in zip(holders[:socket_count], ticket_ids, strict=False):
                sockets.append(stack.enter_context(open_socket(api, holder, ticketId=ticket_id)))
                for socket in sockets:
                    socket.receive_json()

            def deliver_event():
                context.event_broker.publish_event(get_branch_channel(salon.branch.id))
                for socket in sockets:
                    socket.receive_json()

            return count_statements(context, deliver_event)

    assert count_event_statements(6) == count_event_statements(1)


def test_socket_opened_after_a_call_receives_the_stylists_name(api, queue, customer):
    with open_socket(api, customer, ticketId=queue.create_called_ticket(customer)["id"]) as socket:
        assert select_fields(socket.receive_json(), "status", "calledStaffName") == (
            "called",
            "Camille",
        )
