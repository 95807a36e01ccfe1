import pytest

from tests.support.api_client import select_fields
from tests.support.orders import SHAMPOO_LINE, pay_order, send_order


def test_product_has_no_member_price(api, salon, member):
    [line] = send_order(api, salon, member, lines=[SHAMPOO_LINE]).json()["lines"]

    assert select_fields(line, "kind", "serviceName", "memberPriceCents") == (
        "product",
        "Repair shampoo",
        2400,
    )


@pytest.mark.parametrize(
    "line",
    [
        {},
        {"productName": "Comb"},
        SHAMPOO_LINE | {"serviceId": "1"},
        SHAMPOO_LINE | {"priceCents": -1},
    ],
)
def test_incomplete_or_ambiguous_line_is_invalid(api, salon, member, line):
    assert send_order(api, salon, member, lines=[line]).status_code == 422


def test_coupon_is_refused_for_products_alone(api, factory, salon, member):
    order_id = send_order(api, salon, member, lines=[SHAMPOO_LINE]).json()["id"]

    response = pay_order(api, member, order_id, coupon=factory.create_user_coupon(salon, member))

    assert response.json()["code"] == "coupon_requires_service"


def test_product_does_not_count_towards_a_minimum_spend(api, factory, salon, member):
    lines = [{"serviceId": salon.service.id}, SHAMPOO_LINE]
    order_id = send_order(api, salon, member, lines=lines).json()["id"]
    coupon = factory.create_user_coupon(salon, member, min_spend_cents=6001)

    assert pay_order(api, member, order_id, coupon=coupon).json()["code"] == "coupon_minimum_spend"


def test_suggestions_hold_each_sold_product_once_at_its_latest_price(api, factory, salon, member):
    cash = {"method": "cash"}
    for price_cents in (2400, 2600):
        send_order(
            api,
            salon,
            member,
            lines=[SHAMPOO_LINE | {"priceCents": price_cents}],
            counterPayment=cash,
        )
    other_salon, comb_lines = factory.create_salon(), [{"productName": "Comb", "priceCents": 500}]
    send_order(
        api, other_salon, factory.create_guest(other_salon), lines=comb_lines, counterPayment=cash
    )

    response = api.get(salon.owner, f"/salons/{salon.id}/products")

    assert response.json() == [{"name": "Repair shampoo", "priceCents": 2600}]
