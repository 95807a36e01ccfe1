import pytest

from tests.support.api_client import select_fields
from tests.support.orders import pay_at_counter, pay_order, send_order


@pytest.fixture
def customer(factory):
    return factory.create_customer(balance_cents=20000)


def test_tip_is_taken_from_the_balance_and_leaves_the_savings(api, factory, customer, order):
    paid_order = pay_order(api, customer, order.id, tipCents=500).json()

    assert select_fields(paid_order, "totalCents", "tipCents", "savingsCents") == (6500, 500, 2000)
    assert factory.get_balance(customer) == 13500


def test_tip_is_a_line_of_the_chosen_stylist(api, factory, salon, member):
    staff_id = factory.create_staff(salon).staff_id
    lines = [{"serviceId": salon.service.id}, {"serviceId": salon.service.id, "staffId": staff_id}]
    order_id = send_order(api, salon, member, lines=lines).json()["id"]

    response = pay_at_counter(api, salon.owner, order_id, tipCents=500, tipStaffId=staff_id)

    tip_line = response.json()["lines"][-1]
    assert select_fields(tip_line, "kind", "staffName", "paidCents") == ("tip", "Maya", 500)


@pytest.mark.parametrize(("tip_cents", "expected_code"), [(6000, None), (6001, "tip_too_large")])
def test_tip_is_at_most_the_total(api, customer, order, tip_cents, expected_code):
    assert (
        pay_order(api, customer, order.id, tipCents=tip_cents).json().get("code") == expected_code
    )


def test_tip_for_a_stylist_without_a_line_is_invalid(api, factory, salon, customer, order):
    staff_id = factory.create_staff(salon).staff_id

    response = pay_order(api, customer, order.id, tipCents=500, tipStaffId=staff_id)

    assert response.json()["code"] == "tip_stylist_not_on_order"


def test_tip_with_a_service_card_is_invalid(api, factory, salon, customer, order):
    card = factory.create_service_card(salon, customer)

    assert pay_order(api, customer, order.id, card=card, tipCents=500).status_code == 422


def test_expected_amount_includes_the_tip(api, factory, customer, order):
    error = pay_order(api, customer, order.id, tipCents=500, expectedAmountCents=6000).json()

    assert select_fields(error, "code", "details") == ("amount_changed", {"amountCents": 6500})
    assert factory.get_balance(customer) == 20000
