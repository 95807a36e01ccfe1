import pytest

from plait.models.queue import QueueTicket
from plait.models.visit_notes import VisitNote
from tests.support.accounts import delete_account
from tests.support.orders import pay_at_counter
from tests.support.visit_notes import (
    FORMULA,
    list_member_notes,
    list_own_notes,
    list_texts,
    send_order_with_note,
    send_shared_order,
    share_note,
)


@pytest.fixture
def note(api, factory, salon, customer):
    send_order_with_note(api, factory, salon, customer, counterPayment={})
    [note] = list_own_notes(api, customer)
    return note


@pytest.fixture
def other_salon(api, factory, customer):
    """A salon in whose queue `customer` waits."""
    salon = factory.create_salon(name="Studio Sauge")
    request = {"queueCode": salon.branch.queue_code, "serviceId": salon.service.id}
    api.post(customer, "/tickets", request).raise_for_status()
    return salon


@pytest.fixture
def guest(api, factory, salon):
    guest = factory.create_guest(salon)
    send_order_with_note(api, factory, salon, guest, counterPayment={})
    return guest


@pytest.fixture
def companion_note(api, factory, queue, salon, customer):
    companions = [{"displayName": "Tom", "serviceId": salon.service.id}]
    ticket_id = queue.create_ticket(customer, companions=companions)["id"]
    [companion_ticket] = factory.list_rows(QueueTicket, holder_ticket_id=ticket_id)
    order = send_shared_order(api, salon, customer, companion_ticket)
    pay_at_counter(api, salon.owner, order["id"]).raise_for_status()
    api.post(customer, f"/tickets/{ticket_id}/cancel").raise_for_status()
    [note] = list_own_notes(api, customer)
    return note


def withhold_profile(api, customer, salon):
    path = f"/me/hair-profile/salons/{salon.id}"
    api.put(customer, path, {"isShared": False}).raise_for_status()


def test_customer_without_a_profile_has_the_note_unshared(note):
    assert (note["text"], note["isShared"]) == (FORMULA, False)


def test_salon_reads_its_own_note_even_if_the_profile_is_withheld(api, salon, customer, note):
    withhold_profile(api, customer, salon)

    [member_note] = list_member_notes(api, salon, customer.id)

    assert member_note["author"] == note["author"]


def test_other_salon_does_not_read_an_unshared_note(api, customer, note, other_salon):
    assert list_member_notes(api, other_salon, customer.id) == []


def test_other_salon_reads_a_shared_note_without_its_author(api, customer, note, other_salon):
    share_note(api, customer, note)

    [member_note] = list_member_notes(api, other_salon, customer.id)

    assert (member_note["text"], member_note["author"]) == (FORMULA, None)


def test_shared_note_is_withheld_with_the_profile(api, customer, note, other_salon):
    share_note(api, customer, note).raise_for_status()

    withhold_profile(api, customer, other_salon)

    assert list_member_notes(api, other_salon, customer.id) == []


def test_salon_without_a_visit_does_not_read_a_shared_note(api, factory, customer, note):
    salon = factory.create_salon()
    factory.create_member(salon, customer)

    share_note(api, customer, note).raise_for_status()

    assert list_member_notes(api, salon, customer.id) == []


def test_customer_deletes_one_note(api, factory, salon, customer, note):
    order = send_order_with_note(api, factory, salon, customer)

    api.delete(customer, f"/me/visit-notes/{note['id']}")

    assert [row.order_id for row in factory.list_rows(VisitNote)] == [order["id"]]


def test_profile_deletion_erases_the_notes(api, factory, customer, note):
    api.delete(customer, "/me/hair-profile")

    assert factory.list_rows(VisitNote) == []


def test_companions_note_is_not_in_the_holders_history(api, salon, customer, companion_note):
    assert list_member_notes(api, salon, customer.id) == []
    assert list_texts(list_member_notes(api, salon, companion_note["userId"])) == [FORMULA]


def test_holder_cannot_share_a_companions_note(api, customer, companion_note):
    assert share_note(api, customer, companion_note).status_code == 404


def test_account_deletion_erases_a_companions_note(api, factory, customer, companion_note):
    delete_account(api, customer).raise_for_status()

    assert factory.list_rows(VisitNote) == []


def test_linked_guests_note_moves_to_the_account(api, members, customer, guest):
    members.link_guest(guest.id, customer)

    assert list_texts(list_own_notes(api, customer)) == [FORMULA]


def test_merged_guests_note_moves_to_the_remaining_guest(api, factory, members, salon, guest):
    target = factory.create_guest(salon)

    members.merge_guests(target.id, guest.id)

    assert list_texts(list_member_notes(api, salon, target.id)) == [FORMULA]


def test_guest_deletion_erases_the_notes(factory, members, guest):
    members.send_request("DELETE", f"/guests/{guest.id}").raise_for_status()

    assert factory.list_rows(VisitNote) == []
