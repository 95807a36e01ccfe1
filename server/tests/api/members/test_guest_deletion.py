import pytest

from plait.models.audit import AuditEntry
from plait.models.orders import ServiceCard
from plait.models.users import User
from tests.support.orders import pay_at_counter


@pytest.fixture
def guest(factory, salon):
    return factory.create_guest(salon, phone="0612345678")


def delete_guest(members, guest_id):
    return members.send_request("DELETE", f"/guests/{guest_id}")


def test_deletion_erases_the_name_and_keeps_the_paid_order(members, api, factory, salon, guest):
    order = factory.create_order(salon, guest)
    pay_at_counter(api, salon.owner, order.id).raise_for_status()

    assert delete_guest(members, guest.id).status_code == 204

    assert members.list_names() == []
    assert factory.get_row(User, guest.id).display_name == "Deleted guest"
    assert api.get(salon.owner, f"/orders/{order.id}").json()["status"] == "paid"


def test_deletion_closes_an_imported_card_and_audits_both(members, factory):
    members.import_file("Name,Service,Visits Left\nOdile,Cut,4")

    delete_guest(members, members.find_member("Odile")["userId"])

    [card] = factory.list_rows(ServiceCard)
    entries = factory.list_rows(AuditEntry, subject_user_id=card.user_id)
    assert card.closed_at == factory.now
    assert [entry.action for entry in entries] == ["card_closed", "guest_deleted"]


def test_deletion_erases_a_merged_name_from_the_audit_log(members, factory, salon, guest):
    members.merge_guests(guest.id, factory.create_guest(salon, display_name="Odile B").id)

    delete_guest(members, guest.id)

    [entry] = factory.list_rows(AuditEntry, action="guests_merged")
    assert entry.detail == "Deleted guest"


def test_repeated_deletion_returns_204_and_one_audit_entry(members, factory, guest):
    statuses = [delete_guest(members, guest.id).status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert len(factory.list_rows(AuditEntry, action="guest_deleted")) == 1


def test_deletion_of_a_merged_guest_returns_not_found(members, factory, salon, guest):
    members.merge_guests(factory.create_guest(salon, display_name="Odile B").id, guest.id)

    assert delete_guest(members, guest.id).json()["code"] == "not_found"


def test_guest_with_a_usable_sold_card_is_not_deleted(members, factory, salon, guest):
    factory.create_service_card(salon, guest)

    assert delete_guest(members, guest.id).json()["code"] == "guest_has_sold_card"


def test_guest_with_an_open_order_is_not_deleted(members, factory, salon, guest):
    factory.create_order(salon, guest)

    assert delete_guest(members, guest.id).json()["code"] == "guest_has_open_order"


def test_queued_guest_is_not_deleted(members, queue, guest):
    queue.add_walk_in(userId=guest.id)

    assert delete_guest(members, guest.id).json()["code"] == "guest_queued"


def test_account_is_not_deleted(members, factory, salon, customer):
    factory.create_member(salon, customer)

    assert delete_guest(members, customer.id).json()["code"] == "guest_required"
