import pytest

from plait.enums import CouponKind
from plait.models.orders import ServiceCard
from plait.models.salons import Service
from tests.support.api_client import select_fields
from tests.support.orders import (
    create_care_service,
    create_colour_service,
    issue_card,
    pay_order,
    redeem_guest_card,
    refund_order,
    send_order,
)
from tests.support.reports import (
    TODAY,
    get_salon_report,
    redeem_card,
    refund_lines,
    sell_at_counter,
    sell_card,
    sell_from_balance,
    sell_lines,
)

FIFTEEN_PERCENT = {"kind": CouponKind.PERCENT_OFF, "value": 15}


def get_report(api, salon, day=TODAY, **params):
    return get_salon_report(api, salon, "reports/revenue", fromDate=day, toDate=day, **params)


def get_cents_by_name(rows):
    return {row["name"]: row["revenueCents"] for row in rows}


def test_discount_is_spread_over_services_and_stylists(api, factory, salon):
    customer = factory.create_customer(balance_cents=30_000)
    factory.create_member(salon, customer)
    colour_line = {
        "serviceId": create_colour_service(factory, salon).id,
        "staffId": factory.create_staff(salon).staff_id,
    }
    order = send_order(api, salon, customer, lines=[{"serviceId": salon.service.id}, colour_line])
    pay_order(api, customer, order.json()["id"], coupon=factory.create_user_coupon(salon, customer))

    report = get_report(api, salon)

    assert get_cents_by_name(report["services"]) == {"Colour": 23_200, "Cut": 5800}
    assert get_cents_by_name(report["stylists"]) == {"Maya": 23_200, "Camille": 5800}


def test_counter_payment_counts_at_the_billed_standard_price(api, factory, salon):
    sell_at_counter(api, factory, salon)
    factory.update_row(Service, salon.service.id, price_cents=9900, active=False)

    assert get_cents_by_name(get_report(api, salon)["services"]) == {"Cut": 8000}


@pytest.mark.parametrize("grouping", ["services", "stylists"])
def test_grouped_metrics_sum_to_the_dashboard_revenue(api, factory, salon, grouping):
    services = [
        salon.service,
        create_care_service(factory, salon),
        create_colour_service(factory, salon),
    ]
    for line_count in (3, 2):
        order_id = sell_from_balance(
            api, factory, salon, services=services[:line_count], coupon_columns=FIFTEEN_PERCENT
        )
    refund_order(api, salon.owner, order_id).raise_for_status()
    sell_from_balance(api, factory, salon, coupon_columns={"value": 10_000})
    sell_at_counter(api, factory, salon, services=services)
    sell_card(api, factory, salon)
    redeem_card(api, factory, salon, services=services)

    report = get_report(api, salon)

    summed_cents = sum(get_cents_by_name(report[grouping]).values()) + report["cardSaleCents"]
    dashboard_cents = get_salon_report(api, salon, "dashboard")["revenueCents"]
    assert summed_cents == report["revenueCents"] == dashboard_cents == 126_091


def test_later_refund_reverses_each_discounted_line_on_its_own_day(api, factory, salon, clock):
    services = [salon.service, create_care_service(factory, salon)]
    order_id = sell_from_balance(
        api, factory, salon, services=services, coupon_columns=FIFTEEN_PERCENT
    )
    clock.advance_time(days=1)
    refund_order(api, salon.owner, order_id)

    reports = [get_report(api, salon, day) for day in (TODAY, "2027-01-12")]

    assert [get_cents_by_name(report["services"]) for report in reports] == [
        {"Cut": 5100, "Care": 5091},
        {"Cut": -5100, "Care": -5091},
    ]


def test_card_sales_are_separate_and_net_of_their_partial_refund(api, factory, salon):
    sale = sell_card(api, factory, salon)
    factory.update_row(ServiceCard, sale["serviceCardId"], uses_left=7)
    refund_order(api, salon.owner, sale["id"])

    report = get_report(api, salon)

    assert (report["cardSaleCents"], report["refundedCents"]) == (15_000, 35_000)
    assert report["services"] == []


def test_branch_filter_excludes_the_other_branches(api, factory, salon):
    sell_at_counter(api, factory, salon)
    sell_at_counter(api, factory, salon, branch_id=factory.create_branch(salon).id)

    assert get_report(api, salon, branchId=salon.branch.id)["revenueCents"] == 8000


def test_branch_of_another_salon_is_not_found(api, factory, salon):
    params = {"fromDate": TODAY, "toDate": TODAY, "branchId": factory.create_salon().branch.id}

    response = api.get(salon.owner, f"/salons/{salon.id}/reports/revenue", params=params)

    assert response.status_code == 404


@pytest.mark.parametrize("from_date", ["2027-01-12", "2026-01-10"])
def test_reversed_or_overlong_range_is_refused_with_invalid_report_range(api, salon, from_date):
    params = {"fromDate": from_date, "toDate": TODAY}

    response = api.get(salon.owner, f"/salons/{salon.id}/reports/revenue", params=params)

    assert response.json()["code"] == "invalid_report_range"


@pytest.fixture
def shared_order(api, factory, salon, stylist):
    """The stylist's cut, shampoo and tip, and the same product sold by the owner."""
    lines = [
        {"serviceId": salon.service.id, "staffId": stylist.staff_id},
        {"productName": "Shampoo", "priceCents": 2400, "staffId": stylist.staff_id},
        {"productName": "shampoo", "priceCents": 2000},
    ]
    return sell_lines(api, factory, salon, lines, tipCents=500)


@pytest.mark.usefixtures("shared_order")
def test_products_are_revenue_and_tips_are_not(api, salon):
    report = get_report(api, salon)

    [product] = report["products"]
    assert select_fields(report, "revenueCents", "tipCents") == (12_400, 500)
    assert select_fields(product, "soldCount", "revenueCents") == (2, 4400)
    assert get_cents_by_name(report["stylists"]) == {"Maya": 10_400, "Camille": 2000}


def test_line_refund_reduces_only_the_metrics_of_its_lines(api, salon, shared_order):
    refund_lines(api, salon, shared_order, 1, 3)

    report = get_report(api, salon)

    metrics = select_fields(report["stylists"][0], "serviceCents", "productCents", "tipCents")
    assert (metrics, report["refundedCents"]) == ((8000, 0, 0), 2400)


@pytest.mark.usefixtures("shared_order")
def test_own_metrics_equal_the_stylists_row_in_the_owners_report(api, salon, stylist):
    period = {"fromDate": TODAY, "toDate": TODAY}

    metrics = api.get(stylist, f"/salons/{salon.id}/reports/own-metrics", params=period).json()

    assert metrics == get_report(api, salon)["stylists"][0]


def test_prepaid_values_of_all_uses_add_up_to_the_cards_price(api, factory, salon):
    guest = factory.create_guest(salon)
    sale = issue_card(api, salon, guest, usesTotal=3, priceCents=10_000).json()
    card = factory.get_row(ServiceCard, sale["serviceCardId"])
    for _ in range(3):
        redeem_guest_card(api, salon.owner, factory.create_order(salon, guest), card)

    [metrics] = get_report(api, salon)["stylists"]

    fields = select_fields(metrics, "prepaidCount", "prepaidValueCents", "revenueCents")
    assert fields == (3, 10_000, 0)
