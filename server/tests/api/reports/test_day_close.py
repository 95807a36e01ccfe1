import pytest

from plait.models.audit import AuditEntry
from plait.models.day_closes import DayClose
from tests.support.api_client import select_fields
from tests.support.orders import complete_visit, issue_card, refund_order
from tests.support.reports import (
    TODAY,
    close_day,
    get_salon_report,
    redeem_card,
    refund_lines,
    sell_at_counter,
    sell_card,
    sell_from_balance,
    sell_lines,
)
from tests.support.salons import remove_branch
from tests.support.wallet import complete_counter_topup, use_counter_gateway

AMOUNT_FIELDS = ("paymentCents", "cardSaleCents", "topupCents", "refundCents", "totalCents")


@pytest.fixture
def context(context):
    return use_counter_gateway(context)


def get_day_close(api, salon, **params):
    return api.get(salon.owner, f"/branches/{salon.branch.id}/day-close", params=params).json()


def list_amounts(totals):
    return [totals[field] for field in AMOUNT_FIELDS]


def test_counter_money_is_summed_by_cashier(api, factory, customer):
    salon = factory.create_salon(credit_limit_cents=50_000)
    cashier = factory.create_staff(salon, is_cashier=True)
    order_id = sell_at_counter(api, factory, salon, cashier=cashier)
    complete_counter_topup(api, salon, customer, 20_000, cashier=cashier)
    sell_card(api, factory, salon)
    refund_order(api, salon.owner, order_id)

    day_close = get_day_close(api, salon)

    assert list_amounts(day_close) == [8000, 50_000, 20_000, -8000, 70_000]
    assert {row["name"]: list_amounts(row) for row in day_close["cashiers"]} == {
        "Camille": [0, 50_000, 0, -8000, 42_000],
        "Maya": [8000, 0, 20_000, 0, 28_000],
    }


def test_wallet_money_redemptions_and_other_branches_are_excluded(api, factory, salon):
    refund_order(api, salon.owner, sell_from_balance(api, factory, salon))
    redeem_card(api, factory, salon)
    sell_at_counter(api, factory, salon, branch_id=factory.create_branch(salon).id)

    assert get_day_close(api, salon)["cashiers"] == []


def test_refund_belongs_to_the_day_on_which_it_is_made(api, factory, salon, clock):
    order_id = sell_at_counter(api, factory, salon)
    clock.advance_time(days=1)
    refund_order(api, salon.owner, order_id)

    assert get_day_close(api, salon, day=TODAY)["totalCents"] == 8000
    assert get_day_close(api, salon)["totalCents"] == -8000


def test_counter_refund_by_the_operator_has_no_cashier(api, factory, salon, operator):
    refund_order(api, operator, sell_at_counter(api, factory, salon))

    cashiers = get_day_close(api, salon)["cashiers"]

    assert {row["name"]: row["totalCents"] for row in cashiers} == {None: -8000, "Camille": 8000}


def sell_cut(api, factory, salon, **counter_payment):
    return sell_lines(api, factory, salon, [{"serviceId": salon.service.id}], **counter_payment)


def test_totals_are_grouped_by_method_and_cash_totals_exclude_other_methods(api, factory, salon):
    refund_lines(api, salon, sell_cut(api, factory, salon, method="cash", tipCents=500), 0)
    sell_cut(api, factory, salon, method="bank_card", tipCents=100)
    sell_at_counter(api, factory, salon)
    sell_from_balance(api, factory, salon)

    day_close = get_day_close(api, salon)

    assert list_amounts(day_close["cash"]) == [8500, 0, 0, -8000, 500]
    assert day_close["methods"] == {
        "cashCents": 500,
        "bankCardCents": 8100,
        "unrecordedCents": 8000,
        "walletCents": 6000,
    }


def test_cash_count_is_stored_with_its_cashier(api, factory, salon):
    sell_cut(api, factory, salon, method="cash")
    cashier = factory.create_staff(salon, is_cashier=True)

    close_day(api, salon, cashier=cashier, countedCents=17_800, expectedAmountCents=18_000)

    assert get_day_close(api, salon)["cashCount"] == {
        "expectedCents": 18_000,
        "countedCents": 17_800,
        "differenceCents": -200,
        "staffName": "Maya",
        "closedAt": f"{TODAY}T11:00:00Z",
        "isOutdated": False,
    }


def test_close_with_a_stale_expected_amount_is_refused_with_the_new_one(api, factory, salon):
    sell_cut(api, factory, salon, method="cash")

    error = close_day(api, salon, expectedAmountCents=10_000).json()

    assert (error["code"], error["details"]["amountCents"]) == ("amount_changed", 18_000)
    assert factory.list_rows(DayClose) == []


@pytest.mark.parametrize("method", ["cash", "bank_card", None])
def test_sale_after_closing_marks_the_unchanged_count_outdated(api, factory, salon, method):
    close_day(api, salon)

    sell_cut(api, factory, salon, method=method)

    cash_count = get_day_close(api, salon)["cashCount"]
    assert select_fields(cash_count, "expectedCents", "isOutdated") == (10_000, True)


def test_close_over_an_unseen_count_returns_day_already_closed(api, salon):
    close_day(api, salon)

    assert close_day(api, salon, countedCents=9000).json()["code"] == "day_already_closed"


def test_second_close_replaces_the_count_and_a_repeat_is_not_audited(api, factory, salon):
    closed_at = close_day(api, salon).json()["cashCount"]["closedAt"]
    sell_cut(api, factory, salon, method="cash")

    for _ in range(2):
        close_day(api, salon, countedCents=18_000, previousClosedAt=closed_at)

    cash_count = get_day_close(api, salon)["cashCount"]
    entries = factory.list_rows(AuditEntry, action="day_closed")
    assert select_fields(cash_count, "countedCents", "isOutdated") == (18_000, False)
    assert [entry.amount_cents for entry in entries] == [10_000, 18_000]


def test_open_day_starts_with_the_opening_cash_of_the_previous_close(api, salon, clock):
    close_day(api, salon, openingCents=15_000)
    clock.advance_time(days=2)

    assert select_fields(get_day_close(api, salon), "openingCents", "cashCount") == (15_000, None)


def test_closing_a_future_day_is_refused_with_day_not_started(api, salon):
    assert close_day(api, salon, day="2027-01-12").json()["code"] == "day_not_started"


@pytest.mark.parametrize(("day", "expected_status"), [("2027-01-10", 200), ("2027-01-09", 403)])
def test_cashier_closes_no_day_before_the_previous_one(api, factory, salon, day, expected_status):
    cashier = factory.create_staff(salon, is_cashier=True)

    assert close_day(api, salon, cashier=cashier, day=day).status_code == expected_status


def test_price_reductions_exclude_increases(api, factory, salon):
    lines = [
        {"serviceId": salon.service.id, "priceCents": cents, "priceReason": reason}
        for cents, reason in [(5500, "Regular"), (9000, "Long hair")]
    ]
    sell_lines(api, factory, salon, lines)

    [reduction] = get_day_close(api, salon)["priceReductions"]

    fields = select_fields(reduction, "listedPriceCents", "priceCents", "priceReason")
    assert fields == (8000, 5500, "Regular")


def test_price_reduction_of_a_card_sale_has_its_order_kind(api, salon, member):
    issue_card(api, salon, member, priceCents=100).raise_for_status()

    [reduction] = get_day_close(api, salon)["priceReductions"]

    assert reduction["orderKind"] == "card_sale"


def test_cancelled_order_is_listed_on_the_day_of_its_cancellation(api, salon, order, clock):
    clock.advance_time(days=1)
    api.post(salon.owner, f"/orders/{order.id}/cancel").raise_for_status()

    assert [row["id"] for row in get_day_close(api, salon)["cancelledOrders"]] == [order.id]
    assert get_day_close(api, salon, day=TODAY)["cancelledOrders"] == []


@pytest.mark.parametrize(("day", "count"), [("2027-01-10", 0), (TODAY, 1), ("2027-01-12", 1)])
def test_unbilled_ticket_is_listed_from_its_own_day(api, salon, customer, clock, day, count):
    complete_visit(api, salon, customer)
    clock.advance_time(days=1)

    assert len(get_day_close(api, salon, day=day)["unbilledTickets"]) == count


@pytest.mark.parametrize("other_branch_count", [0, 1])
def test_deactivated_branch_stays_in_the_dashboard_and_day_close(
    api, factory, salon, other_branch_count
):
    for _ in range(other_branch_count):
        factory.create_branch(salon)
    sell_at_counter(api, factory, salon)

    remove_branch(api, salon).raise_for_status()

    assert get_salon_report(api, salon, "dashboard")["revenueCents"] == 8000
    assert get_day_close(api, salon)["totalCents"] == 8000
