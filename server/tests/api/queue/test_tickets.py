"""What a customer does with a ticket after joining."""

import pytest

from tests.support.api_client import select_fields
from tests.support.wallet import get_summary


@pytest.fixture
def send_action(api, customer):
    return lambda ticket, action, **options: api.post(
        customer, f"/tickets/{ticket['id']}/{action}", **options
    )


def test_postponement_lets_a_later_ticket_go_first_and_keeps_ahead(
    queue, salon, customer, send_action
):
    queue.set_shift(salon.owner)
    ticket = queue.create_ticket(customer)
    queue.create_ticket()

    ticket = send_action(ticket, "postpone").json()

    entries = queue.get_console()["entries"]
    assert select_fields(ticket, "ahead", "callWindowReason") == (0, "postponed")
    assert [select_fields(entry, "returnsAt", "expectedCallAt") for entry in entries] == [
        ("2027-01-11T12:10:00+01:00", "2027-01-11T12:45:00+01:00"),
        (None, "2027-01-11T12:00:00+01:00"),
    ]


def test_second_postponement_adds_10_minutes_and_a_third_is_refused_with_postponement_limit(
    queue, customer, send_action
):
    ticket = queue.create_ticket(customer)
    send_action(ticket, "postpone")

    ticket = send_action(ticket, "postpone").json()

    assert select_fields(ticket, "returnsAt", "canPostpone") == ("2027-01-11T12:20:00+01:00", False)
    assert send_action(ticket, "postpone").json()["code"] == "postponement_limit"


def test_retried_postponement_counts_once(queue, customer, send_action):
    ticket = queue.create_ticket(customer)

    first, retry = (send_action(ticket, "postpone", idempotency_key="1").json() for _ in range(2))

    assert first["canPostpone"]
    assert retry == first


def test_postponement_covers_the_companions(queue, salon, customer, send_action):
    companion = {"displayName": "Tom", "serviceId": salon.service.id}

    send_action(queue.create_ticket(customer, companions=[companion]), "postpone")

    assert queue.get_console()["entries"][1]["returnsAt"] == "2027-01-11T12:10:00+01:00"


def test_called_ticket_cannot_be_postponed(queue, customer, send_action):
    response = send_action(queue.create_called_ticket(customer), "postpone")

    assert response.json()["code"] == "ticket_already_called"


@pytest.mark.parametrize(
    ("action", "expected_outcome"),
    [("remove", ("cancelled", "Ill")), ("no-show", ("no_show", None))],
)
def test_summary_has_the_outcome_until_it_is_dismissed(
    api, queue, customer, clock, send_action, action, expected_outcome
):
    ticket = queue.create_called_ticket(customer)
    clock.advance_time(minutes=10)
    queue.send_action(ticket, action, reason="Ill")
    clock.advance_time(days=1)

    [closed_ticket] = get_summary(api, customer)["otherTickets"]
    send_action(ticket, "dismiss")

    assert select_fields(closed_ticket, "status", "removalReason") == expected_outcome
    assert get_summary(api, customer)["otherTickets"] == []


def test_new_join_dismisses_the_earlier_outcome(api, queue, customer):
    queue.send_action(queue.create_ticket(customer), "remove", reason="Ill")

    queue.create_ticket(customer)

    assert get_summary(api, customer)["otherTickets"] == []
