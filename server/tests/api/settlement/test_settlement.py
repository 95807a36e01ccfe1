import pytest

from plait.enums import CouponKind
from tests.support.api_client import select_fields
from tests.support.operator import (
    get_owed_cents,
    get_totals,
    list_blocked_refunds,
    record_transfer,
    update_terms,
)
from tests.support.orders import create_care_service, issue_card, pay_order, refund_order
from tests.support.reports import get_salon_report, sell_from_balance
from tests.support.wallet import complete_counter_topup, use_counter_gateway


@pytest.fixture
def context(context):
    return use_counter_gateway(context)


@pytest.fixture
def blocked_refund(api, factory, salon, operator):
    """The refused refund of a 2,000.00 payment after a 2,000.00 topup, at a limit of 500.00."""
    update_terms(api, operator, salon, creditLimitCents=50_000)
    customer = factory.create_customer(balance_cents=200_000)
    service = factory.create_service(salon, price_cents=200_000, member_price_cents=200_000)
    order = factory.create_order(salon, customer, services=[service])
    pay_order(api, customer, order.id).raise_for_status()
    complete_counter_topup(api, salon, customer, 200_000).raise_for_status()
    return refund_order(api, salon.owner, order.id)


def test_ledger_follows_money_between_a_wallet_two_salons_and_the_operator(
    api, factory, customer, operator
):
    salon_a, salon_b = factory.create_salon(), factory.create_salon()
    update_terms(api, operator, salon_a, creditLimitCents=100_000)

    def read_balances():
        totals = get_totals(api, operator)
        assert totals["isBalanced"]
        owed_cents = [get_owed_cents(api, salon) for salon in (salon_a, salon_b)]
        return (totals["walletCents"], *owed_cents, totals["operatorCashCents"])

    complete_counter_topup(api, salon_a, customer, 100_000)
    assert read_balances() == (100_000, -100_000, 0, 0)

    cut = factory.create_order(salon_a, customer)
    pay_order(api, customer, cut.id)
    assert read_balances() == (94_000, -94_000, 0, 0)

    care = factory.create_order(salon_b, customer, services=[create_care_service(factory, salon_b)])
    coupon = factory.create_user_coupon(salon_b, customer, kind=CouponKind.PERCENT_OFF, value=15)
    pay_order(api, customer, care.id, coupon=coupon)
    assert read_balances() == (88_909, -94_000, 5091, 0)

    card_sale = issue_card(api, salon_b, customer, priceCents=50_000, paidBy="balance")
    pay_order(api, customer, card_sale.json()["id"])
    assert read_balances() == (38_909, -94_000, 55_091, 0)

    refund_order(api, salon_a.owner, cut.id)
    assert read_balances() == (44_909, -100_000, 55_091, 0)

    record_transfer(api, operator, salon_a, "from_salon", 100_000, "TR-A")
    record_transfer(api, operator, salon_b, "to_salon", 55_091, "TR-B")
    assert read_balances() == (44_909, 0, 0, 44_909)


def test_refund_after_a_topup_used_the_credit_requires_the_operator(api, operator, blocked_refund):
    [item] = list_blocked_refunds(api, operator)

    assert blocked_refund.json()["code"] == "refund_requires_operator"
    assert (item["amountCents"], item["reason"]) == (200_000, "Uneven fringe")
    assert api.get(operator, "/operator/overview").json()["blockedRefundCount"] == 1


@pytest.mark.usefixtures("blocked_refund")
def test_operator_refunds_a_blocked_order_past_the_credit_limit(api, salon, operator):
    [item] = list_blocked_refunds(api, operator)

    refund_order(api, operator, item["orderId"])

    balance = get_salon_report(api, salon, "position")
    assert (balance["owedCents"], balance["availableCreditCents"]) == (-200_000, 0)
    assert list_blocked_refunds(api, operator) == []


def test_settlement_lines_sum_to_the_settlement_balance(api, factory, customer, operator):
    salon = factory.create_salon(credit_limit_cents=50_000)
    refund_order(api, salon.owner, sell_from_balance(api, factory, salon))
    sell_from_balance(api, factory, salon)
    complete_counter_topup(api, salon, customer, 2000)
    record_transfer(api, operator, salon, "to_salon", 1500)

    first_page = get_salon_report(api, salon, "statement/lines", limit=3)
    second_page = get_salon_report(api, salon, "statement/lines", cursor=first_page["nextCursor"])

    amounts = [line["amountCents"] for line in first_page["items"] + second_page["items"]]
    assert amounts == [-1500, -2000, 6000, -6000, 6000]
    assert get_owed_cents(api, salon) == sum(amounts)
    assert get_salon_report(api, salon, "statement") == {
        "openingCents": 0,
        "paymentCents": 12_000,
        "refundCents": -6000,
        "topupCents": -2000,
        "transferCents": -1500,
        "closingCents": 2500,
    }


def test_settlement_statement_opens_with_the_balance_before_its_period(api, factory, salon, clock):
    for time in ("12T03:59", "12T04:00", "13T03:59", "13T04:00"):
        clock.set_time(f"2027-01-{time}+01:00")
        sell_from_balance(api, factory, salon)
    period = {"fromDate": "2027-01-12", "toDate": "2027-01-12"}

    settlement_statement = get_salon_report(api, salon, "statement", **period)

    assert select_fields(settlement_statement, "openingCents", "closingCents") == (6000, 18_000)
    assert len(get_salon_report(api, salon, "statement/lines", **period)["items"]) == 2


def test_operator_and_owner_read_the_same_lines(api, factory, salon, operator):
    sell_from_balance(api, factory, salon)
    sell_from_balance(api, factory, factory.create_salon())

    [line] = api.get(operator, f"/operator/salons/{salon.id}/statement/lines").json()["items"]

    assert get_salon_report(api, salon, "statement/lines")["items"] == [line]


def test_salon_with_a_credit_limit_of_zero_has_no_available_credit(api, factory, salon):
    sell_from_balance(api, factory, salon)

    assert get_salon_report(api, salon, "position")["availableCreditCents"] == 0
