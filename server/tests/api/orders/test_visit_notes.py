import pytest

from plait.models.orders import Order
from plait.models.queue import QueueTicket
from plait.models.visit_notes import VisitNote
from tests.support.concurrency import run_concurrently
from tests.support.orders import SHAMPOO_LINE, get_order_draft, pay_order, refund_order, send_order
from tests.support.visit_notes import (
    FORMULA,
    build_note,
    list_order_notes,
    list_own_notes,
    list_texts,
    send_order_with_note,
    send_shared_order,
    share_note,
)


@pytest.fixture
def order_id(api, factory, salon, customer):
    return send_order_with_note(api, factory, salon, customer, counterPayment={})["id"]


@pytest.fixture
def note(api, customer, order_id):
    [note] = list_order_notes(api, customer, order_id)
    return note


@pytest.fixture
def cancelled_order_id(api, factory, salon, customer):
    order_id = send_order_with_note(api, factory, salon, customer)["id"]
    api.post(customer, f"/orders/{order_id}/decline").raise_for_status()
    return order_id


def add_note(api, salon, order, text=FORMULA):
    note = build_note(salon, order.user_id, text)
    return api.post(salon.owner, f"/orders/{order.id}/visit-notes", note)


def correct_note(api, salon, note):
    return api.patch(salon.owner, f"/visit-notes/{note['id']}", {"text": "Roots 7N"})


def test_payer_reads_the_note_with_its_author(note):
    assert (note["text"], note["author"]["staffName"]) == (FORMULA, "Camille")


def test_operators_view_of_the_order_has_no_note(api, operator, order_id):
    assert FORMULA not in api.get(operator, f"/operator/orders/{order_id}").raise_for_status().text


@pytest.mark.parametrize(
    ("text", "expected_status"), [(" \n", 422), ("é" * 500, 204), ("é" * 501, 422)]
)
def test_text_has_1_to_500_characters(api, salon, order, text, expected_status):
    assert add_note(api, salon, order, text).status_code == expected_status


def test_repeated_addition_succeeds_and_stores_one_note(api, factory, salon, order):
    responses = run_concurrently(lambda text: add_note(api, salon, order, text), [FORMULA] * 3)

    assert {response.status_code for response in responses} == {204}
    assert len(factory.list_rows(VisitNote)) == 1


def test_second_note_for_one_person_is_refused_with_visit_note_exists(api, salon, order):
    add_note(api, salon, order)

    assert add_note(api, salon, order, "Gloss").json()["code"] == "visit_note_exists"


def test_note_about_a_member_who_is_not_on_the_order_creates_no_order(api, factory, salon, member):
    notes = [build_note(salon, factory.create_guest(salon).id)]

    assert send_order(api, salon, member, visitNotes=notes).status_code == 409
    assert factory.list_rows(Order) == []


def test_author_from_another_salon_is_404(api, factory, salon, member):
    notes = [build_note(factory.create_salon(), member.id)]

    assert send_order(api, salon, member, visitNotes=notes).status_code == 404


def test_note_is_corrected_after_payment(api, salon, customer, note):
    correct_note(api, salon, note)

    assert list_texts(list_own_notes(api, customer)) == ["Roots 7N"]


def test_correction_ends_sharing(api, salon, customer, note):
    share_note(api, customer, note).raise_for_status()

    correct_note(api, salon, note)

    assert list_own_notes(api, customer)[0]["isShared"] is False


def test_staff_remove_a_note(api, salon, customer, note):
    api.delete(salon.owner, f"/visit-notes/{note['id']}")

    assert list_own_notes(api, customer) == []


@pytest.mark.parametrize(("hours", "expected_status"), [(47, 204), (48, 409)])
def test_staff_change_a_note_for_48_hours(api, clock, salon, note, hours, expected_status):
    clock.advance_time(hours=hours)

    assert correct_note(api, salon, note).status_code == expected_status


def test_blocked_salon_cannot_change_an_earlier_note(api, salon, customer, note, order):
    api.post(customer, f"/orders/{order.id}/decline", {"wasAbsent": True})

    assert correct_note(api, salon, note).json()["code"] == "visit_notes_closed"


def test_declining_as_absent_erases_only_that_orders_note(api, factory, salon, customer, note):
    order = send_order_with_note(api, factory, salon, customer)

    api.post(customer, f"/orders/{order['id']}/decline", {"wasAbsent": True})

    assert [row.id for row in factory.list_rows(VisitNote)] == [note["id"]]


def test_cancelled_order_shows_no_note(api, customer, cancelled_order_id):
    assert list_order_notes(api, customer, cancelled_order_id) == []
    assert list_own_notes(api, customer) == []


def test_draft_copies_the_note_of_a_cancelled_order(api, salon, customer, cancelled_order_id):
    assert list_texts(get_order_draft(api, salon, customer)["visitNotes"]) == [FORMULA]


def test_replacement_deletes_the_cancelled_orders_note(
    api, factory, salon, customer, cancelled_order_id
):
    order = send_order_with_note(api, factory, salon, customer)

    assert [note.order_id for note in factory.list_rows(VisitNote)] == [order["id"]]


def test_refunded_order_keeps_its_note_out_of_the_next_draft(api, salon, customer, order_id):
    refund_order(api, salon.owner, order_id).raise_for_status()

    assert list_texts(list_own_notes(api, customer)) == [FORMULA]
    assert get_order_draft(api, salon, customer, orderId=order_id)["visitNotes"] == []


def test_both_parts_of_a_split_order_show_the_note(api, factory, salon, customer):
    lines = [{"serviceId": salon.service.id}, SHAMPOO_LINE]
    order_id = send_order_with_note(api, factory, salon, customer, lines=lines)["id"]
    card = factory.create_service_card(salon, customer)

    remainder_id = pay_order(api, customer, order_id, card=card).json()["remainderOrderId"]

    for part_id in (order_id, remainder_id):
        assert list_texts(list_order_notes(api, customer, part_id)) == [FORMULA]


def test_note_about_another_account_is_theirs_and_hidden_from_the_payer(
    api, factory, queue, salon, member
):
    friend = factory.create_customer()
    ticket = factory.get_row(QueueTicket, queue.create_serving_ticket(friend)["id"])

    order = send_shared_order(api, salon, member, ticket)

    assert list_order_notes(api, member, order["id"]) == []
    assert list_texts(list_own_notes(api, friend)) == [FORMULA]
