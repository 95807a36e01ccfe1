from datetime import date

import pytest
from sqlalchemy import select

from plait.models.orders import Order, OrderLine, ServiceCard
from tests.support.api_client import select_fields
from tests.support.orders import create_colour_service, issue_card, pay_order, redeem_guest_card


def test_last_use_is_redeemed_and_the_next_attempt_is_refused_with_service_card_used_up(
    api, factory, salon, customer, order
):
    card = factory.create_service_card(salon, customer, uses_left=1)

    first_response = pay_order(api, customer, order.id, card=card)
    second_response = pay_order(api, customer, factory.create_order(salon, customer).id, card=card)

    assert select_fields(first_response.json(), "totalCents", "cardUsesLeft") == (0, 0)
    assert second_response.json()["code"] == "service_card_used_up"


def test_card_pays_its_line_and_moves_the_others_to_a_new_order(api, factory, salon, customer):
    services = [create_colour_service(factory, salon), salon.service]
    order = factory.create_order(salon, customer, services=services)
    card = factory.create_service_card(salon, customer, uses_left=5)

    response = pay_order(api, customer, order.id, card=card)

    remainder = api.get(customer, f"/orders/{response.json()['remainderOrderId']}")
    assert select_fields(response.json(), "cardUsesLeft", "standardTotalCents") == (4, 8000)
    assert [line["serviceName"] for line in response.json()["lines"]] == ["Cut"]
    assert select_fields(remainder.json(), "status", "totalCents", "parentOrderId") == (
        "open",
        24000,
        order.id,
    )
    assert [line["serviceName"] for line in remainder.json()["lines"]] == ["Colour"]


def test_two_matching_lines_take_one_redemption_each(api, factory, salon, customer):
    order = factory.create_order(salon, customer, services=[salon.service] * 2)
    card = factory.create_service_card(salon, customer, uses_left=5)

    remainder_id = pay_order(api, customer, order.id, card=card).json()["remainderOrderId"]
    response = pay_order(api, customer, remainder_id, card=card)

    assert select_fields(response.json(), "cardUsesLeft", "remainderOrderId") == (3, None)


def test_card_pays_at_any_branch_of_its_salon(api, factory, salon, customer):
    order = factory.create_order(salon, customer, branch_id=factory.create_branch(salon).id)
    card = factory.create_service_card(salon, customer)

    assert pay_order(api, customer, order.id, card=card).is_success


def test_card_for_another_service_is_refused_with_service_card_mismatch(
    api, factory, salon, customer, order
):
    colour = create_colour_service(factory, salon)
    card = factory.create_service_card(salon, customer, service_id=colour.id)

    assert pay_order(api, customer, order.id, card=card).json()["code"] == "service_card_mismatch"


def test_card_of_another_customer_is_not_found(api, factory, salon, customer, order):
    card = factory.create_service_card(salon, factory.create_customer())

    assert pay_order(api, customer, order.id, card=card).status_code == 404


@pytest.mark.parametrize(
    ("local_time", "expected_code"),
    [("2027-01-31T23:59+01:00", None), ("2027-02-01T00:00+01:00", "service_card_expired")],
)
def test_expiry_date_is_inclusive_on_the_branch_calendar(
    api, factory, clock, salon, customer, order, local_time, expected_code
):
    card = factory.create_service_card(salon, customer, expires_at=date(2027, 1, 31))
    clock.set_time(local_time)

    assert pay_order(api, customer, order.id, card=card).json().get("code") == expected_code


def test_staff_redeem_a_guests_card_directly(api, factory, salon):
    guest, stylist = factory.create_guest(salon), factory.create_staff(salon)
    order = factory.create_order(salon, guest)

    response = redeem_guest_card(api, stylist, order, factory.create_service_card(salon, guest))

    assert select_fields(response.json(), "paidBy", "cardUsesLeft") == ("service_card", 4)
    assert factory.get_row(Order, order.id).cashier_staff_id == stylist.staff_id


def test_staff_cannot_redeem_an_account_holders_card(api, factory, salon, customer, order):
    card = factory.create_service_card(salon, customer, uses_left=5)

    response = redeem_guest_card(api, salon.owner, order, card)

    assert response.json()["code"] == "customer_confirmation_required"
    assert factory.get_row(ServiceCard, card.id).uses_left == 5


def test_card_list_gives_the_status_of_each_own_card(api, factory, salon, customer):
    factory.create_service_card(salon, factory.create_customer())
    factory.create_service_card(salon, customer, expires_at=date(2027, 1, 11))
    factory.create_service_card(salon, customer, expires_at=date(2027, 1, 10))
    factory.create_service_card(salon, customer, uses_left=0, uses_total=5)
    factory.create_service_card(salon, customer, closed_at=factory.now)

    cards = api.get(customer, "/me/service-cards").json()

    assert [card["status"] for card in cards] == ["active", "expired", "used_up", "closed"]


def list_use_values(api, factory, salon, customer, card):
    """Redeem every use of `card`, and return the payroll value of each."""
    orders = [factory.create_order(salon, customer) for _ in range(card.uses_left)]
    for order in orders:
        pay_order(api, customer, order.id, card=card).raise_for_status()
    return [factory.get_row(OrderLine, order.lines[0].id).prepaid_value_cents for order in orders]


def test_last_use_of_a_sold_card_takes_the_remainder_of_its_price(api, factory, salon, member):
    sale = issue_card(api, salon, member, usesTotal=3, priceCents=10000).json()
    card = factory.get_row(ServiceCard, sale["serviceCardId"])

    assert list_use_values(api, factory, salon, member, card) == [3333, 3333, 3334]


def test_use_of_an_imported_card_is_worth_the_member_price(api, factory, salon, customer):
    card = factory.create_service_card(salon, customer, uses_left=1)

    assert list_use_values(api, factory, salon, customer, card) == [6000]


def test_sql_condition_selects_the_cards_whose_status_is_active(factory, salon, customer):
    today = date(2027, 1, 11)
    cards = [
        factory.create_service_card(
            salon,
            customer,
            uses_total=1,
            uses_left=uses_left,
            expires_at=expires_at,
            closed_at=closed_at,
        )
        for uses_left in (0, 1)
        for expires_at in (None, today, date(2027, 1, 10))
        for closed_at in (None, factory.now)
    ]
    statement = select(ServiceCard.id).where(ServiceCard.is_active_on(today))

    selected_ids = factory.run_transaction(lambda work: set(work.session.scalars(statement)))

    assert selected_ids == {card.id for card in cards if card.get_status(today) == "active"}
    assert len(selected_ids) == 2
