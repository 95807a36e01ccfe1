from datetime import date

import pytest

from plait.enums import SalonStatus
from plait.models.salons import Salon
from tests.support.orders import build_order_request, create_colour_service, issue_card, send_order
from tests.support.wallet import use_counter_gateway


@pytest.fixture
def context(context):
    return use_counter_gateway(context)


@pytest.fixture
def customer(factory, salon):
    customer = factory.create_customer(balance_cents=5500)
    factory.create_member(salon, customer)
    return customer


def list_options(api, customer, order_id):
    return api.get(customer, f"/orders/{order_id}/payment-options").json()["options"]


def get_refusal_codes(options):
    return [option["refusal"] and option["refusal"]["code"] for option in options]


def test_options_are_priced_with_the_best_coupon_first(api, factory, salon, customer):
    factory.create_user_coupon(salon, customer, value=1000)
    factory.create_user_coupon(salon, customer, value=2500)
    factory.create_service_card(salon, customer)
    services = [salon.service, create_colour_service(factory, salon)]
    order = factory.create_order(salon, customer, services=services)

    options = list_options(api, customer, order.id)

    assert [(option["paidBy"], option["totalCents"]) for option in options] == [
        ("coupon_balance", 27500),
        ("coupon_balance", 29000),
        ("balance", 30000),
        ("service_card", 24000),
    ]
    assert options[0]["savingsCents"] == 10500


def test_each_unusable_option_has_its_reason(api, factory, salon, customer):
    factory.create_user_coupon(salon, customer, value=1000)
    factory.create_user_coupon(salon, customer, valid_to=date(2027, 1, 10))
    factory.create_user_coupon(salon, customer, valid_from=date(2027, 1, 12))
    factory.create_user_coupon(salon, customer, min_spend_cents=7000)
    factory.create_service_card(salon, customer, uses_left=0, uses_total=5)
    factory.create_service_card(salon, customer, service_id=factory.create_service(salon).id)

    options = list_options(api, customer, factory.create_order(salon, customer).id)

    assert get_refusal_codes(options) == [
        None,
        "insufficient_balance",
        "coupon_expired",
        "coupon_not_started",
        "coupon_minimum_spend",
        "service_card_used_up",
        "service_card_mismatch",
    ]
    assert options[1]["shortfallCents"] == 500


def test_old_and_unrelated_sources_are_not_listed(api, factory, salon, customer):
    factory.create_user_coupon(factory.create_salon(), customer)
    factory.create_user_coupon(salon, customer, valid_to=date(2027, 1, 3))
    factory.create_service_card(salon, customer, uses_left=0, uses_total=5)
    new_card = factory.create_service_card(salon, customer)

    options = list_options(api, customer, factory.create_order(salon, customer).id)

    assert [option["id"] for option in options] == ["balance", new_card.id]


def test_suspension_refuses_the_balance_but_not_a_card(api, factory, salon, customer):
    factory.create_service_card(salon, customer)
    factory.update_row(Salon, salon.id, status=SalonStatus.SUSPENDED)

    options = list_options(api, customer, factory.create_order(salon, customer).id)

    assert get_refusal_codes(options) == ["salon_suspended", None]


def test_card_sale_offers_only_the_balance(api, factory, salon, customer):
    factory.create_user_coupon(salon, customer)
    order_id = issue_card(api, salon, customer, paidBy="balance").json()["id"]

    assert [option["id"] for option in list_options(api, customer, order_id)] == ["balance"]


@pytest.mark.parametrize("field_name", ["userCouponId", "serviceCardId"])
def test_source_that_staff_selected_is_marked(api, factory, salon, customer, field_name):
    source_id = {
        "userCouponId": factory.create_user_coupon(salon, customer).id,
        "serviceCardId": factory.create_service_card(salon, customer).id,
    }[field_name]
    order_id = send_order(api, salon, customer, **{field_name: source_id}).json()["id"]

    options = list_options(api, customer, order_id)

    assert [option["id"] for option in options if option["isPreselected"]] == [source_id]


def test_staff_quote_gives_both_totals_and_reveals_no_shortfall(api, factory, salon, customer):
    factory.create_user_coupon(salon, customer, value=100)

    quote = api.post(salon.owner, "/order-quotes", build_order_request(salon, customer)).json()

    [option] = quote["options"]
    assert (quote["totalCents"], quote["standardTotalCents"]) == (6000, 8000)
    assert (option["totalCents"], option["refusal"], option["shortfallCents"]) == (5900, None, 0)


def get_default_option_id(api, customer, order_id):
    return api.get(customer, f"/orders/{order_id}/payment-options").json()["defaultOptionId"]


def test_default_option_is_a_card_that_covers_a_line(api, factory, salon, customer, order):
    factory.create_user_coupon(salon, customer)
    card = factory.create_service_card(salon, customer)

    assert get_default_option_id(api, customer, order.id) == card.id


def test_default_option_is_the_one_that_staff_preselected(api, factory, salon, customer):
    coupon = factory.create_user_coupon(salon, customer)
    factory.create_service_card(salon, customer)

    order_id = send_order(api, salon, customer, userCouponId=coupon.id).json()["id"]

    assert get_default_option_id(api, customer, order_id) == coupon.id


@pytest.mark.parametrize(
    ("credit_limit_cents", "expected_cents"), [(1000, 1000), (900, None), (0, None)]
)
def test_topup_is_offered_only_if_the_salon_can_take_it(
    api, factory, customer, credit_limit_cents, expected_cents
):
    order = factory.create_order(
        factory.create_salon(credit_limit_cents=credit_limit_cents), customer
    )

    [option] = list_options(api, customer, order.id)

    assert (option["shortfallCents"], option["topupCents"]) == (500, expected_cents)
