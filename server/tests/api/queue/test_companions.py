import pytest
from sqlalchemy import update

from plait.models.members import Member
from plait.models.queue import QueueTicket
from plait.models.salons import Branch
from tests.support.accounts import register_push_token
from tests.support.api_client import select_fields
from tests.support.audio import AAC_CLIP
from tests.support.wallet import get_summary


@pytest.fixture
def join_with_companions(queue, salon, customer):
    def join_queue(*names, holder=customer):
        companions = [{"displayName": name, "serviceId": salon.service.id} for name in names]
        return queue.join_queue(holder, companions=companions)

    return join_queue


def cancel_ticket(api, customer, ticket):
    return api.post(customer, f"/tickets/{ticket['id']}/cancel")


def test_companions_are_guests_with_the_numbers_after_the_holders(
    queue, customer, join_with_companions
):
    ticket = join_with_companions("Tom", "Léa").json()

    party = [select_fields(row, "companionName", "number") for row in ticket["partyTickets"]]
    entry = queue.get_console()["entries"][1]
    assert party == [("Tom", 2), ("Léa", 3)]
    assert select_fields(entry, "isGuest", "holderNumber", "holderUserId") == (True, 1, customer.id)


def test_later_join_reuses_only_the_holders_own_companion(
    api, factory, salon, customer, join_with_companions
):
    cancel_ticket(api, customer, join_with_companions("Tom").json())

    join_with_companions("tom").raise_for_status()
    join_with_companions("Tom", holder=factory.create_customer()).raise_for_status()

    assert len(factory.list_rows(Member, display_name="Tom")) == 2
    assert api.get(customer, f"/me/salons/{salon.id}/companions").json() == [{"displayName": "Tom"}]


@pytest.mark.parametrize("names", [["A", "B", "C", "D"], ["Tom", "tom"]])
def test_too_many_or_repeated_names_are_invalid(join_with_companions, names):
    assert "companions" in join_with_companions(*names).json()["fieldErrors"]


def test_thirteenth_companion_at_a_salon_is_refused_with_too_many_companions(
    api, customer, join_with_companions
):
    for names in ("ABC", "DEF", "GHI", "JKL"):
        cancel_ticket(api, customer, join_with_companions(*names).json())

    assert join_with_companions("M").json()["code"] == "too_many_companions"


def test_party_that_exceeds_the_branchs_maximum_gets_no_ticket(
    factory, salon, join_with_companions
):
    factory.update_row(Branch, salon.branch.id, max_waiting_count=2)

    assert join_with_companions("Tom", "Léa").json()["code"] == "queue_full"
    assert factory.list_rows(QueueTicket) == []


def test_holder_gets_a_companions_call_and_its_clip(
    api, queue, context, salon, customer, join_with_companions, published_channels
):
    register_push_token(api, customer)
    api.put(salon.owner, "/me/greeting", files={"file": AAC_CLIP})
    [companion_ticket] = join_with_companions("Tom").json()["partyTickets"]
    published_channels.clear()

    queue.call_ticket(companion_ticket)

    [push], [ticket] = context.push_sender.messages, get_summary(api, customer)["otherTickets"]
    assert push.title == "Number 2, it’s Tom’s turn"
    assert f"summary:{customer.id}" in published_channels
    assert api.get(customer, ticket["audioUrl"]).status_code == 200


def test_summary_keeps_a_companions_ticket_after_the_holders_is_done(
    api, queue, customer, join_with_companions
):
    ticket = join_with_companions("Tom").json()
    queue.call_ticket(ticket)
    queue.send_action(ticket, "complete")

    summary = get_summary(api, customer)

    assert summary["activeTicket"] is None
    assert [row["companionName"] for row in summary["otherTickets"]] == ["Tom"]


def test_only_the_holder_can_cancel_a_companions_ticket(
    api, factory, customer, join_with_companions
):
    [companion_ticket] = join_with_companions("Tom").json()["partyTickets"]

    assert cancel_ticket(api, factory.create_customer(), companion_ticket).status_code == 404
    assert cancel_ticket(api, customer, companion_ticket).status_code == 200
    assert [row.status for row in factory.list_rows(QueueTicket)] == ["waiting", "cancelled"]


def test_leaving_cancels_the_companions_who_are_not_being_served(
    api, queue, factory, customer, join_with_companions
):
    ticket = join_with_companions("Tom", "Léa").json()
    queue.call_ticket(ticket["partyTickets"][0], action="seat")

    cancel_ticket(api, customer, ticket)

    statuses = [row.status for row in factory.list_rows(QueueTicket)]
    assert statuses == ["cancelled", "serving", "cancelled"]


def test_clearing_the_queue_sends_the_holder_one_push(
    api, context, salon, customer, join_with_companions
):
    register_push_token(api, customer)
    join_with_companions("Tom", "Léa")

    api.post(salon.owner, f"/branches/{salon.branch.id}/queue/clear", {"reason": "Power cut"})

    [push] = context.push_sender.messages
    assert push.title == "Atelier Lune removed your ticket"


def test_companion_of_a_holder_who_blocked_the_salon_cannot_be_requeued(
    queue, factory, customer, join_with_companions
):
    [ticket] = join_with_companions("Tom").json()["partyTickets"]
    queue.send_action(ticket, "remove", reason="Mistake")
    statement = update(Member).filter_by(user_id=customer.id).values(is_salon_blocked=True)
    factory.run_transaction(lambda work: work.session.execute(statement))

    assert queue.send_action(ticket, "requeue").json()["code"] == "member_must_join"
