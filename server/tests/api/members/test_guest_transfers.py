import pytest

from plait.models.audit import AuditEntry
from plait.models.orders import Order, ServiceCard
from plait.services.common import channels
from tests.support.members import MemberDriver
from tests.support.orders import pay_at_counter, redeem_guest_card, refund_order


@pytest.fixture
def guest(factory, salon):
    return factory.create_guest(salon, phone="06 12 34 56 78")


def create_guest_with_note(members, note):
    return members.send_request("POST", "/guests", {"displayName": "Hugo", "note": note}).json()[
        "userId"
    ]


def test_merge_moves_cards_and_orders_and_removes_the_duplicate(members, factory, salon, guest):
    duplicate = factory.create_guest(salon, display_name="Odile B")
    card = factory.create_service_card(salon, duplicate)
    order = factory.create_order(salon, duplicate)

    merged = members.merge_guests(guest.id, duplicate.id).json()

    assert [item["id"] for item in merged["serviceCards"]] == [card.id]
    assert factory.get_row(Order, order.id).user_id == guest.id
    assert members.list_names() == ["Odile"]


def test_merge_keeps_both_notes(members):
    guest_ids = [create_guest_with_note(members, note) for note in ["Mornings", "No ammonia"]]

    assert members.merge_guests(*guest_ids).json()["note"] == "Mornings\nNo ammonia"


def test_merge_above_the_note_limit_is_refused_with_notes_too_long(members):
    guest_ids = [create_guest_with_note(members, letter * 300) for letter in "ab"]

    assert members.merge_guests(*guest_ids).json()["code"] == "notes_too_long"


def test_merge_fills_a_missing_phone(members, factory, salon, guest):
    merged = members.merge_guests(factory.create_guest(salon).id, guest.id).json()

    assert merged["phoneSuffix"] == "5678"


def test_retried_merge_replays_its_response(members, factory, salon, guest):
    duplicate = factory.create_guest(salon)

    first, second = (
        members.merge_guests(guest.id, duplicate.id, idempotency_key="key") for _ in range(2)
    )

    assert (second.status_code, second.json()) == (200, first.json())


def test_guest_cannot_be_merged_with_themselves(members, guest):
    assert members.merge_guests(guest.id, guest.id).json()["code"] == "same_guest"


def test_merge_cannot_involve_an_account(members, factory, salon, guest, customer):
    factory.create_member(salon, customer)

    assert members.merge_guests(customer.id, guest.id).json()["code"] == "guest_required"
    assert members.merge_guests(guest.id, customer.id).json()["code"] == "guest_required"


def test_guest_of_another_salon_cannot_be_merged(members, factory, guest):
    other_guest = factory.create_guest(factory.create_salon())

    assert members.merge_guests(guest.id, other_guest.id).status_code == 404


def test_link_gives_the_account_the_cards(members, api, factory, salon, guest, customer):
    card = factory.create_service_card(salon, guest)

    member = members.link_guest(guest.id, customer).json()

    assert [item["id"] for item in api.get(customer, "/me/service-cards").json()] == [card.id]
    assert member["guestPhone"] is None
    assert members.list_names() == ["Inès Morel"]


def test_merge_and_link_are_audited_under_the_current_holder(
    members, factory, salon, guest, customer
):
    members.merge_guests(guest.id, factory.create_guest(salon, display_name="Odile B").id)
    members.link_guest(guest.id, customer)

    entries = factory.list_rows(AuditEntry, actor_id=salon.owner.id)

    assert [(entry.action, entry.subject_user_id, entry.detail) for entry in entries] == [
        ("guests_merged", customer.id, "Odile B"),
        ("guest_linked", customer.id, "Odile"),
    ]


def test_link_moves_and_publishes_the_ticket_and_open_order(
    members, queue, api, factory, salon, guest, customer, published_channels
):
    ticket = queue.add_walk_in(userId=guest.id).json()
    order = factory.create_order(salon, guest)
    published_channels.clear()

    members.link_guest(guest.id, customer)

    summary = api.get(customer, "/me/summary").json()
    assert (summary["activeTicket"]["id"], summary["openOrders"][0]["id"]) == (
        ticket["id"],
        order.id,
    )
    assert set(published_channels) == {
        channels.get_summary_channel(customer.id),
        channels.get_branch_channel(salon.branch.id),
        channels.get_order_channel(order.id),
    }


def test_link_is_refused_while_both_are_queued(members, queue, guest, customer):
    queue.add_walk_in(userId=guest.id)
    queue.create_ticket(customer)

    assert members.link_guest(guest.id, customer).json()["code"] == "both_queued"


def test_expired_ticket_does_not_block_a_link(members, queue, clock, guest, customer):
    queue.create_ticket(customer)
    clock.advance_time(days=1)
    queue.add_walk_in(userId=guest.id)

    assert members.link_guest(guest.id, customer).is_success


def test_refund_of_a_guests_counter_payment_credits_no_wallet(
    members, api, factory, salon, guest, customer
):
    order = factory.create_order(salon, guest)
    pay_at_counter(api, salon.owner, order.id).raise_for_status()
    members.link_guest(guest.id, customer)

    refund_order(api, salon.owner, order.id).raise_for_status()

    assert factory.get_balance(customer) == 0


def test_refund_of_a_guests_redemption_restores_the_moved_card(
    members, api, factory, salon, guest, customer
):
    card = factory.create_service_card(salon, guest, uses_left=5)
    order = factory.create_order(salon, guest)
    redeem_guest_card(api, salon.owner, order, card)
    members.link_guest(guest.id, customer)

    refund_order(api, salon.owner, order.id).raise_for_status()

    card = factory.get_row(ServiceCard, card.id)
    assert (card.user_id, card.uses_left) == (customer.id, 5)


def test_staff_cannot_move_a_guest_to_their_own_account(api, factory, salon, guest):
    cashier = factory.create_staff(salon, is_cashier=True)

    response = MemberDriver(api, salon, cashier).link_guest(guest.id, cashier)

    assert response.json()["code"] == "own_account"


def test_stylist_can_move_a_guest_to_a_customers_account(api, factory, salon, guest, customer):
    stylist = factory.create_staff(salon)

    assert MemberDriver(api, salon, stylist).link_guest(guest.id, customer).is_success


def test_stylist_cannot_link_or_merge_a_guest_with_a_usable_card(
    api, factory, salon, guest, customer
):
    factory.create_service_card(salon, guest)
    stylist = MemberDriver(api, salon, factory.create_staff(salon))

    merge_response = stylist.merge_guests(factory.create_guest(salon).id, guest.id)

    assert stylist.link_guest(guest.id, customer).json()["code"] == "cashier_required"
    assert merge_response.json()["code"] == "cashier_required"
    assert not stylist.get_member(guest.id).json()["canTransfer"]


def test_cashier_links_a_guest_with_a_usable_card(api, factory, salon, guest, customer):
    factory.create_service_card(salon, guest)
    cashier = MemberDriver(api, salon, factory.create_staff(salon, is_cashier=True))

    assert cashier.link_guest(guest.id, customer).is_success


def test_link_keeps_the_guests_name_and_phone_in_the_note(members, guest, customer):
    member = members.link_guest(guest.id, customer).json()

    assert member["note"] == "Listed before as Odile, +33 6 12 34 56 78"
