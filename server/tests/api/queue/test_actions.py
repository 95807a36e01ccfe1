import pytest

from plait.models.members import Member
from plait.models.queue import QueueTicket
from plait.models.salons import Branch
from tests.support.accounts import register_push_token
from tests.support.api_client import select_fields


def test_call_without_a_colleague_is_refused(queue):
    ticket = queue.create_ticket()

    assert "colleagueStaffId" in queue.send_action(ticket, "call").json()["fieldErrors"]
    assert queue.reload_ticket(ticket)["status"] == "waiting"


def test_call_with_a_deactivated_colleague_changes_nothing(queue, factory, salon):
    ticket = queue.create_ticket()

    response = queue.call_ticket(ticket, factory.create_staff(salon, active=False))

    assert response.json()["code"] == "stylist_not_at_branch"
    assert queue.reload_ticket(ticket)["status"] == "waiting"


def test_ticket_console_and_push_name_the_called_stylist_not_the_preferred_one(
    api, queue, context, salon, customer, stylist
):
    register_push_token(api, customer)

    ticket = queue.create_called_ticket(
        customer, preferredStaffId=salon.owner.staff_id, stylist=stylist
    )

    [push] = context.push_sender.messages
    assert ticket["calledStaffName"] == "Maya"
    assert queue.get_console()["entries"][0]["calledStaffName"] == "Maya"
    assert push.body == "Maya is ready for you at Atelier Lune."
    assert push.data == {"ticketId": ticket["id"]}


def test_call_puts_the_stylist_on_shift_until_the_branch_day_ends(queue, clock, stylist):
    queue.create_called_ticket(stylist=stylist)

    clock.set_time("2027-01-12T03:59+01:00")
    assert [stylist["isOnShift"] for stylist in queue.get_console()["stylists"]] == [False, True]
    clock.set_time("2027-01-12T04:00+01:00")
    assert [stylist["isOnShift"] for stylist in queue.get_console()["stylists"]] == [False, False]


def test_shift_can_be_switched_off(queue, salon):
    queue.set_shift(salon.owner)

    queue.set_shift(salon.owner, is_on_shift=False)

    assert not queue.get_console()["stylists"][0]["isOnShift"]


def test_ticket_already_called_error_names_the_actor_of_the_first_call(queue, stylist):
    ticket = queue.create_ticket()
    queue.call_ticket(ticket, actor=stylist)

    assert queue.call_ticket(ticket).json()["message"] == "Maya has already called number 1."


def test_call_again_changes_the_stylist_and_reminder_but_not_the_hold(queue, clock, stylist):
    first_call = queue.create_called_ticket()
    clock.advance_time(minutes=6)

    second_call = queue.call_ticket(first_call, stylist, action="call-again").json()

    assert second_call["calledStaffName"] == "Maya"
    assert second_call["reminderId"] not in (None, first_call["reminderId"])
    assert second_call["heldUntil"] == "2027-01-11T12:10:00+01:00"


def test_ticket_joined_before_closing_can_be_called_after_it(queue, factory, salon, clock):
    hours = [{"weekday": 1, "opens_at": "09:00", "closes_at": "20:00"}]
    factory.update_row(Branch, salon.branch.id, hours=hours)
    clock.set_time("2027-01-11T19:59+01:00")
    ticket = queue.create_ticket()

    clock.set_time("2027-01-11T20:05+01:00")

    assert queue.call_ticket(ticket).json()["status"] == "called"


def test_any_waiting_ticket_can_be_called(queue):
    queue.create_ticket()

    assert select_fields(queue.create_called_ticket(), "number", "status") == (2, "called")


def test_console_lists_the_called_ticket_and_omits_cancelled_and_done_ones(api, queue, customer):
    tickets = [queue.create_ticket(customer), queue.create_called_ticket(), queue.create_ticket()]
    api.post(customer, f"/tickets/{tickets[0]['id']}/cancel")
    queue.send_action(tickets[1], "complete")

    queue.call_ticket(tickets[2])

    [entry] = queue.get_console()["entries"]
    assert select_fields(entry, "number", "status") == (3, "called")


def test_completing_a_called_ticket_records_serving_done_and_the_visit(
    queue, factory, salon, customer
):
    ticket = queue.create_called_ticket(customer)

    queue.send_action(ticket, "complete")

    row = factory.get_row(QueueTicket, ticket["id"])
    assert (row.status, row.served_at, row.closed_at) == ("done", factory.now, factory.now)
    assert factory.get_row(Member, (salon.id, customer.id)).last_visit_at == factory.now


@pytest.mark.parametrize("action", ["call-again", "serve", "complete", "no-show"])
def test_waiting_ticket_must_be_called_first(queue, salon, action):
    response = queue.send_action(
        queue.create_ticket(), action, colleagueStaffId=salon.owner.staff_id
    )

    assert response.json()["code"] == "ticket_not_called"


@pytest.mark.parametrize("action", ["call", "call-again", "serve", "complete", "no-show", "remove"])
def test_done_ticket_accepts_no_action(queue, salon, action):
    ticket = queue.create_serving_ticket()
    queue.send_action(ticket, "complete")

    response = queue.send_action(
        ticket, action, colleagueStaffId=salon.owner.staff_id, reason="Left"
    )

    assert response.json()["code"] == "ticket_closed"


def test_no_show_is_allowed_from_10_minutes_after_the_call(queue, clock):
    ticket = queue.create_called_ticket()

    clock.advance_time(minutes=9, seconds=59)
    assert queue.send_action(ticket, "no-show").json()["code"] == "no_show_too_early"
    clock.advance_time(seconds=1)
    assert queue.send_action(ticket, "no-show").json()["status"] == "no_show"


def test_customer_sees_the_reason_for_a_removal(api, queue, customer):
    ticket = queue.create_ticket(customer)

    queue.send_action(ticket, "remove", reason="Our colourist is ill")

    ticket = api.get(customer, f"/tickets/{ticket['id']}").json()
    assert select_fields(ticket, "status", "removalReason") == ("cancelled", "Our colourist is ill")


def test_pause_and_shift_changes_publish_the_branch_channel(queue, salon, published_channels):
    queue.set_pause(paused=True)
    queue.set_shift(salon.owner)

    assert published_channels == [f"branch:{salon.branch.id}"] * 2


def test_ticket_of_a_paused_queue_can_be_called(queue):
    ticket = queue.create_ticket()

    queue.set_pause(paused=True)

    assert queue.call_ticket(ticket).json()["status"] == "called"


def test_seat_starts_the_service_without_a_reminder_or_push(api, queue, context, customer, stylist):
    register_push_token(api, customer)

    ticket = queue.call_ticket(queue.create_ticket(customer), stylist, action="seat").json()

    fields = select_fields(ticket, "status", "calledStaffName", "reminderId")
    assert fields == ("serving", "Maya", None)
    assert context.push_sender.messages == []


def test_clear_removes_waiting_and_called_tickets_and_keeps_serving_ones(api, queue, salon):
    tickets = [queue.create_serving_ticket(), queue.create_called_ticket(), queue.create_ticket()]

    api.post(salon.owner, f"/branches/{salon.branch.id}/queue/clear", {"reason": "Power cut"})

    states = [select_fields(queue.reload_ticket(row), "status", "removalReason") for row in tickets]
    assert states == [("serving", None), ("cancelled", "Power cut"), ("cancelled", "Power cut")]


def test_finished_list_has_the_tickets_closed_today_newest_first(api, queue, customer, clock):
    queue.send_action(queue.create_called_ticket(), "complete")
    queue.create_ticket(customer)
    clock.advance_time(days=1)
    api.post(customer, f"/tickets/{queue.create_ticket(customer)['id']}/cancel")
    clock.advance_time(minutes=1)
    queue.send_action(queue.create_called_ticket(), "complete")

    states = [select_fields(row, "status", "canRequeue") for row in queue.list_finished_tickets()]

    assert states == [("done", True), ("cancelled", False)]
    assert queue.get_console()["finishedCount"] == 2


def test_console_marks_the_ticket_of_the_previous_branch_day(queue, clock):
    for time in ("2027-01-12T03:50+01:00", "2027-01-12T04:10+01:00"):
        clock.set_time(time)
        queue.create_ticket()

    entries = queue.get_console()["entries"]

    marks = [select_fields(entry, "number", "isFromPreviousDay") for entry in entries]
    assert marks == [(1, True), (1, False)]
