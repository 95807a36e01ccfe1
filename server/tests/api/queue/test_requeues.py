import pytest

from plait.models.members import Member
from tests.support.api_client import select_fields
from tests.support.orders import send_order
from tests.support.queue import QueueDriver

SOURCE_ACTIONS = {
    "called": [],
    "serving": ["serve"],
    "no_show": ["no-show"],
    "cancelled": ["remove"],
    "done": ["serve", "complete"],
}


@pytest.mark.parametrize("status", SOURCE_ACTIONS)
def test_requeue_keeps_the_number_and_clears_the_call(queue, clock, status):
    ticket, later_ticket = queue.create_called_ticket(), queue.create_ticket()
    clock.advance_time(minutes=10)
    for action in SOURCE_ACTIONS[status]:
        queue.send_action(ticket, action, reason="Mistake").raise_for_status()

    ticket = queue.send_action(ticket, "requeue", expectedStatus=status).json()

    assert select_fields(ticket, "status", "number", "ahead") == ("waiting", 1, 0)
    assert set(select_fields(ticket, "calledStaffName", "heldUntil", "removalReason")) == {None}
    assert queue.reload_ticket(later_ticket)["ahead"] == 1


def test_requeue_needs_no_body(api, queue, salon):
    ticket = queue.create_called_ticket()

    assert api.post(salon.owner, f"/queue/{ticket['id']}/requeue").json()["status"] == "waiting"


def test_call_after_a_requeue_restarts_the_no_show_delay(queue, clock):
    first_call = queue.create_called_ticket()
    clock.advance_time(minutes=10)
    queue.send_action(first_call, "requeue")

    second_call = queue.call_ticket(first_call).json()

    assert second_call["reminderId"] != first_call["reminderId"]
    assert queue.send_action(second_call, "no-show").json()["code"] == "no_show_too_early"


def test_undo_of_a_call_is_refused_once_the_ticket_is_serving(queue):
    response = queue.send_action(queue.create_serving_ticket(), "requeue", expectedStatus="called")

    assert response.json()["code"] == "ticket_in_service"


def test_waiting_ticket_is_refused_with_ticket_already_waiting(queue):
    response = queue.send_action(queue.create_ticket(), "requeue")

    assert response.json()["code"] == "ticket_already_waiting"


def test_ticket_that_its_holder_cancelled_is_refused_with_ticket_cancelled_by_holder(
    api, queue, customer
):
    ticket = queue.create_ticket(customer)
    api.post(customer, f"/tickets/{ticket['id']}/cancel")

    assert queue.send_action(ticket, "requeue").json()["code"] == "ticket_cancelled_by_holder"


def test_done_ticket_is_refused_until_its_order_is_cancelled(api, queue, salon, customer):
    ticket = queue.send_action(queue.create_called_ticket(customer), "complete").json()
    order = send_order(api, salon, customer, ticketId=ticket["id"]).json()
    assert queue.send_action(ticket, "requeue").json()["code"] == "ticket_has_order"

    api.post(salon.owner, f"/orders/{order['id']}/cancel")

    assert queue.send_action(ticket, "requeue").json()["status"] == "waiting"


def test_ticket_closed_on_the_previous_branch_day_is_refused_with_ticket_day_ended(queue, clock):
    clock.set_time("2027-01-12T03:55+01:00")
    ticket = queue.create_ticket()
    queue.send_action(ticket, "remove", reason="Mistake")

    clock.set_time("2027-01-12T04:00+01:00")

    assert queue.send_action(ticket, "requeue").json()["code"] == "ticket_day_ended"


def test_customer_with_a_newer_ticket_at_the_branch_is_refused_with_guest_already_queued(
    queue, customer
):
    ticket = queue.create_serving_ticket(customer)
    queue.create_ticket(customer)

    assert queue.send_action(ticket, "requeue").json()["code"] == "guest_already_queued"


def test_customer_being_served_at_another_salon_is_refused_with_member_queued_elsewhere(
    api, queue, factory, customer
):
    ticket = queue.create_ticket(customer)
    queue.send_action(ticket, "remove", reason="Mistake")
    QueueDriver(api, factory, factory.create_salon()).create_serving_ticket(customer)

    assert queue.send_action(ticket, "requeue").json()["code"] == "member_queued_elsewhere"


def test_requeue_clears_the_rejoin_refusal_of_its_removal(api, queue, customer):
    ticket = queue.create_ticket(customer)
    queue.send_action(ticket, "remove", reason="Mistake", isRejoinRefused=True)
    queue.send_action(ticket, "requeue")
    api.post(customer, f"/tickets/{ticket['id']}/cancel")

    assert queue.join_queue(customer).status_code == 201


def test_requeue_of_a_done_ticket_restores_the_last_visit(queue, factory, salon, customer, clock):
    first_visit_at = factory.now
    queue.send_action(queue.create_called_ticket(customer), "complete")
    clock.advance_time(days=7)
    ticket = queue.send_action(queue.create_called_ticket(customer), "complete").json()

    queue.send_action(ticket, "requeue")

    assert factory.get_row(Member, (salon.id, customer.id)).last_visit_at == first_visit_at
