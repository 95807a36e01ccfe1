import pytest

from plait.models.queue import QueueTicket
from plait.services.queue.ticket_expiry import close_expired_tickets
from tests.support.api_client import select_fields
from tests.support.orders import complete_visit

TUESDAY_NOON = "2027-01-12T12:00+01:00"


def test_joining_on_tuesday_cancels_mondays_ticket(queue, factory, customer, clock):
    queue.create_ticket(customer)
    clock.set_time(TUESDAY_NOON)

    assert select_fields(queue.create_ticket(customer), "number", "ahead") == (1, 0)
    assert [row.status for row in factory.list_rows(QueueTicket)] == ["cancelled", "waiting"]


def test_ticket_stays_ahead_of_the_new_day_until_it_is_3_hours_old(queue, clock):
    clock.set_time("2027-01-12T03:30+01:00")
    queue.create_ticket()
    queue.create_ticket()

    clock.set_time("2027-01-12T06:29+01:00")
    ticket = queue.create_ticket()
    assert select_fields(ticket, "number", "ahead") == (1, 2)
    clock.set_time("2027-01-12T06:30+01:00")
    assert queue.reload_ticket(ticket)["ahead"] == 0


@pytest.mark.parametrize("has_job_run", [False, True])
def test_expired_tickets_read_the_same_with_and_without_the_job(queue, context, clock, has_job_run):
    tickets = [queue.create_ticket(), queue.create_called_ticket(), queue.create_serving_ticket()]
    clock.set_time(TUESDAY_NOON)
    if has_job_run:
        close_expired_tickets(context)

    states = [
        select_fields(queue.reload_ticket(ticket), "status", "isExpired") for ticket in tickets
    ]

    assert states == [("cancelled", True), ("cancelled", True), ("done", True)]
    assert queue.get_console()["entries"] == []
    assert queue.call_ticket(tickets[0]).json()["code"] == "ticket_closed"


def test_job_closes_only_expired_tickets(queue, context, factory, clock):
    queue.create_ticket()
    queue.create_serving_ticket()
    clock.set_time(TUESDAY_NOON)
    queue.create_ticket()

    close_expired_tickets(context)

    assert [row.status for row in factory.list_rows(QueueTicket)] == [
        "cancelled",
        "done",
        "waiting",
    ]


def test_visit_that_the_job_completes_is_dated_by_its_service(
    queue, context, members, customer, clock
):
    queue.create_serving_ticket(customer)
    clock.set_time(TUESDAY_NOON)

    close_expired_tickets(context)

    assert members.get_member(customer.id).json()["lastVisitAt"] == "2027-01-11T11:00:00Z"


def test_late_job_keeps_a_more_recent_visit(api, queue, context, members, salon, customer, clock):
    queue.create_serving_ticket(customer)
    clock.set_time(TUESDAY_NOON)
    complete_visit(api, salon, customer)

    close_expired_tickets(context)

    assert members.get_member(customer.id).json()["lastVisitAt"] == "2027-01-12T11:00:00Z"
