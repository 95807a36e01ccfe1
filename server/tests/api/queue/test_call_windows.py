from datetime import datetime, timedelta

import pytest

from plait.models.queue import QueueTicket
from plait.models.salons import Branch
from plait.services.queue.pre_call_notifications import send_pre_call_notifications
from tests.support.accounts import register_push_token
from tests.support.api_client import select_fields


def parse_window(ticket):
    return tuple(
        map(datetime.fromisoformat, select_fields(ticket, "callWindowStart", "callWindowEnd"))
    )


def is_wait_in_window(ticket, wait_min):
    start, end = parse_window(ticket)
    return start <= datetime.fromisoformat(ticket["joinedAt"]) + timedelta(minutes=wait_min) <= end


@pytest.fixture(autouse=True)
def owner_shift(queue, salon):
    queue.set_shift(salon.owner)


@pytest.fixture
def perm(factory, salon):
    return factory.create_service(salon, name="Perm", duration_min=120)


def test_window_covers_the_rest_of_a_perm_while_eta_is_0(queue, clock, perm):
    queue.create_serving_ticket(serviceId=perm.id)
    clock.advance_time(minutes=5)

    ticket = queue.create_ticket()

    assert is_wait_in_window(ticket, 115)
    assert select_fields(ticket, "etaMin", "callWindowReason") == (0, "all_stylists_busy")


def test_window_is_in_branch_time_and_rounded_outwards(queue, clock):
    clock.advance_time(seconds=20)

    window = select_fields(queue.create_ticket(), "callWindowStart", "callWindowEnd")

    assert window == ("2027-01-11T12:00:00+01:00", "2027-01-11T12:02:00+01:00")


def test_window_that_agrees_with_eta_has_no_reason(queue):
    queue.create_ticket()

    assert queue.create_ticket()["callWindowReason"] is None


@pytest.mark.parametrize(
    ("duration_min", "expected_reason"), [(120, "long_services_ahead"), (10, "stylist_free_sooner")]
)
def test_reason_follows_the_length_of_the_services_ahead(
    queue, factory, salon, duration_min, expected_reason
):
    queue.create_ticket(serviceId=factory.create_service(salon, duration_min=duration_min).id)

    assert queue.create_ticket()["callWindowReason"] == expected_reason


def test_reason_is_the_preferred_stylist_when_that_stylist_is_busy(queue, salon, perm):
    queue.create_serving_ticket(serviceId=perm.id)

    ticket = queue.create_ticket(preferredStaffId=salon.owner.staff_id)

    assert ticket["callWindowReason"] == "preferred_stylist_busy"


def test_called_ticket_has_no_window(queue):
    assert queue.create_called_ticket()["callWindowStart"] is None


def test_window_moves_with_time_while_the_quoted_one_is_kept(queue, factory, clock):
    ticket = queue.create_ticket()

    clock.advance_time(minutes=20)

    row = factory.get_row(QueueTicket, ticket["id"])
    assert parse_window(queue.reload_ticket(ticket))[0] == factory.now
    assert (row.quoted_window_start, row.quoted_window_end) == parse_window(ticket)


@pytest.mark.parametrize("has_serve_action", [True, False])
def test_only_visits_with_serve_and_complete_change_the_duration(queue, clock, has_serve_action):
    for _ in range(6):
        ticket = queue.create_serving_ticket() if has_serve_action else queue.create_called_ticket()
        clock.advance_time(minutes=90)
        queue.send_action(ticket, "complete")
    queue.create_serving_ticket()

    ticket = queue.create_ticket()

    assert is_wait_in_window(ticket, 90) is has_serve_action
    assert is_wait_in_window(ticket, 45) is not has_serve_action


def test_preview_warns_only_for_the_stylist_who_is_busy_past_closing(queue, factory, salon, perm):
    hours = [{"weekday": 1, "opens_at": "09:00", "closes_at": "13:00"}]
    factory.update_row(Branch, salon.branch.id, hours=hours)
    queue.set_shift(factory.create_staff(salon))
    queue.create_serving_ticket(serviceId=perm.id)

    preview = queue.get_preview()

    options = [preview, *preview["stylists"]]
    assert [option["callWindow"]["isAfterClosing"] for option in options] == [False, True, False]


def test_one_push_is_sent_10_minutes_before_the_window_opens(
    api, queue, context, customer, clock, perm
):
    register_push_token(api, customer)
    queue.create_serving_ticket(serviceId=perm.id)
    window_start, _ = parse_window(queue.create_ticket(customer))
    clock.set_time((window_start - timedelta(minutes=11)).isoformat())

    push_counts = []
    for _ in range(3):
        send_pre_call_notifications(context)
        push_counts.append(len(context.push_sender.messages))
        clock.advance_time(minutes=1)

    assert push_counts == [0, 1, 1]


def test_console_shows_the_duration_that_the_window_uses(queue, clock):
    for _ in range(2):
        ticket = queue.create_serving_ticket()
        clock.advance_time(minutes=65)
        queue.send_action(ticket, "complete")

    queue.create_serving_ticket()

    assert queue.get_console()["entries"][0]["durationMin"] == 55


def test_window_counts_every_service_of_the_ticket_ahead(queue, perm):
    queue.create_serving_ticket(extraServiceIds=[perm.id])

    assert queue.get_console()["nextCallMin"] == 165


def test_visit_with_several_services_does_not_change_the_duration(queue, factory, salon, clock):
    ticket = queue.create_serving_ticket(extraServiceIds=[factory.create_service(salon).id])
    clock.advance_time(minutes=90)
    queue.send_action(ticket, "complete")

    queue.create_ticket()

    assert queue.get_console()["entries"][0]["durationMin"] == 45


def test_console_shows_the_expected_call_of_each_waiting_ticket(queue):
    queue.create_serving_ticket()
    queue.create_ticket()

    call_times = [entry["expectedCallAt"] for entry in queue.get_console()["entries"]]

    assert call_times == [None, "2027-01-11T12:45:00+01:00"]


def test_ticket_for_a_stylist_off_shift_has_no_window(queue, factory, salon):
    ticket = queue.create_ticket(preferredStaffId=factory.create_staff(salon).staff_id)

    assert ticket["callWindowStart"] is None
    assert ticket["noWindowReason"] == "preferred_stylist_off_shift"
    assert queue.get_preview()["stylists"][1]["callWindow"] is None


def test_ticket_has_an_eta_but_no_window_without_a_stylist_on_shift(queue, salon):
    queue.set_shift(salon.owner, is_on_shift=False)
    queue.create_ticket()

    fields = select_fields(queue.create_ticket(), "etaMin", "callWindowStart", "noWindowReason")

    assert fields == (30, None, "no_stylist_on_shift")


@pytest.mark.parametrize(("is_serving", "expected_reason"), [(False, "salon_closed"), (True, None)])
def test_window_outlasts_closing_only_while_a_ticket_is_serving(
    queue, factory, salon, clock, is_serving, expected_reason
):
    hours = [{"weekday": 1, "opens_at": "09:00", "closes_at": "19:00"}]
    factory.update_row(Branch, salon.branch.id, hours=hours)
    if is_serving:
        queue.create_serving_ticket()
    ticket = queue.create_ticket()

    clock.set_time("2027-01-11T22:30+01:00")

    ticket = queue.reload_ticket(ticket)
    assert ticket["noWindowReason"] == expected_reason
    assert bool(ticket["callWindowStart"]) is is_serving


def test_party_gets_one_push_before_its_window(api, queue, context, salon, factory, customer):
    register_push_token(api, customer)
    queue.set_shift(factory.create_staff(salon))
    companion = {"displayName": "Tom", "serviceId": salon.service.id}
    queue.create_ticket(customer, companions=[companion])

    send_pre_call_notifications(context)

    assert len(context.push_sender.messages) == 1
