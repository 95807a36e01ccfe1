import pytest

from plait.models.orders import ServiceCard
from tests.support.api_client import select_fields
from tests.support.orders import issue_card, refund_order
from tests.support.reports import (
    TODAY,
    get_salon_report,
    refund_lines,
    sell_at_counter,
    sell_from_balance,
    sell_lines,
)
from tests.support.wallet import complete_counter_topup, create_topup, use_counter_gateway

TOMORROW = "2027-01-12"
SHAMPOO = {"productName": "Shampoo", "priceCents": 2400}


@pytest.fixture
def context(context):
    return use_counter_gateway(context)


@pytest.fixture
def salon(factory):
    return factory.create_salon(credit_limit_cents=100_000)


@pytest.fixture
def mixed_day(api, factory, salon, customer, clock):
    """A cash sale with a tip, a balance payment, a topup and the product's refund, in order."""
    lines = [{"serviceId": salon.service.id}, SHAMPOO]
    order = sell_lines(api, factory, salon, lines, method="cash", tipCents=500)
    clock.advance_time(minutes=1)
    sell_from_balance(api, factory, salon)
    clock.advance_time(minutes=1)
    complete_counter_topup(api, salon, customer, 20_000)
    create_topup(api, customer, 5000)
    clock.advance_time(minutes=1)
    refund_lines(api, salon, order, 1)


def list_rows(api, salon, *field_names, **params):
    items = get_salon_report(api, salon, "transactions", **params)["items"]
    return [select_fields(item, *field_names) for item in items]


@pytest.mark.usefixtures("mixed_day")
def test_each_payment_refund_and_confirmed_topup_is_one_row(api, salon):
    assert list_rows(api, salon, "kind", "amountCents", "counterMethod", "lineNames") == [
        ("refund", -2400, "cash", ["Shampoo"]),
        ("topup", 20_000, None, []),
        ("payment", 6000, None, ["Cut"]),
        ("payment", 10_900, "cash", ["Cut", "Shampoo", "Tip"]),
    ]


@pytest.mark.usefixtures("mixed_day")
def test_total_is_revenue_plus_tips_plus_topups(api, salon):
    assert get_salon_report(api, salon, "transactions/totals") == {
        "totalCents": 34_500,
        "revenueCents": 14_000,
        "tipCents": 500,
        "topupCents": 20_000,
        "refundCents": -2400,
    }


@pytest.mark.usefixtures("mixed_day")
@pytest.mark.parametrize(
    ("params", "expected"),
    [
        ({"method": "cash"}, [-2400, 10_900]),
        ({"paidBy": "counter"}, [-2400, 20_000, 10_900]),
        ({"paidBy": "balance"}, [6000]),
    ],
)
def test_filter_applies_to_rows_and_totals(api, salon, params, expected):
    totals = get_salon_report(api, salon, "transactions/totals", **params)

    assert [cents for (cents,) in list_rows(api, salon, "amountCents", **params)] == expected
    assert totals["totalCents"] == sum(expected)


def test_pages_hold_each_row_of_one_instant_once(api, factory, salon, customer):
    for _ in range(3):
        refund_order(api, salon.owner, sell_at_counter(api, factory, salon))
        complete_counter_topup(api, salon, customer, 1000)

    pages = [get_salon_report(api, salon, "transactions", limit=2)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(get_salon_report(api, salon, "transactions", limit=2, cursor=cursor))

    row_ids = [(item["id"],) for page in pages for item in page["items"]]
    assert (len(row_ids), row_ids) == (9, list_rows(api, salon, "id"))


def test_refund_is_listed_on_its_own_day(api, factory, salon, clock):
    order = sell_lines(api, factory, salon, [SHAMPOO | {"priceCents": 15_000}])
    clock.advance_time(days=1)
    refund_order(api, salon.owner, order["id"])

    assert list_rows(api, salon, "amountCents", fromDate=TOMORROW) == [(-15_000,)]
    assert list_rows(api, salon, "amountCents", toDate=TODAY) == [(15_000,)]


def test_partial_card_refund_has_both_amounts_in_the_list_and_audit_log(api, factory, salon, clock):
    guest = factory.create_guest(salon)
    sale = issue_card(api, salon, guest, usesTotal=3, priceCents=10_000).json()
    factory.update_row(ServiceCard, sale["serviceCardId"], uses_left=2)
    clock.advance_time(minutes=1)

    refund_order(api, salon.owner, sale["id"])

    entry = get_salon_report(api, salon, "audit-log")["items"][0]
    assert list_rows(api, salon, "amountCents", "orderPaidCents")[0] == (-6666, 10_000)
    assert select_fields(entry, "amountCents", "previousAmountCents") == (6666, 10_000)


def test_cashier_reads_only_the_current_day_at_their_branches(api, factory, salon, clock):
    sell_at_counter(api, factory, salon)
    clock.advance_time(days=1)
    sell_at_counter(api, factory, salon, branch_id=factory.create_branch(salon).id)
    expected_id = sell_at_counter(api, factory, salon)
    cashier = factory.create_staff(salon, is_cashier=True)

    page = api.get(cashier, f"/salons/{salon.id}/transactions").json()

    assert [item["orderId"] for item in page["items"]] == [expected_id]


@pytest.mark.parametrize("path", ["transactions", "transactions/totals"])
def test_cashier_gets_day_requires_owner_for_an_earlier_day(api, factory, salon, path):
    cashier = factory.create_staff(salon, is_cashier=True)

    response = api.get(cashier, f"/salons/{salon.id}/{path}", params={"fromDate": "2027-01-10"})

    assert (response.status_code, response.json()["code"]) == (403, "day_requires_owner")


@pytest.mark.parametrize(
    ("local_time", "expected"),
    [("03:59", (TODAY, "2027-01-12T03:00:00Z")), ("04:00", (TOMORROW, "2027-01-13T03:00:00Z"))],
)
def test_calendar_day_changes_at_four(api, salon, clock, local_time, expected):
    clock.set_time(f"{TOMORROW}T{local_time}+01:00")

    calendar = get_salon_report(api, salon, "calendar", branchId=salon.branch.id)

    assert select_fields(calendar, "branchDay", "branchDayEndsAt") == expected


def test_salon_time_zone_is_the_branch_zone_with_the_earliest_local_time(api, factory, salon):
    factory.create_branch(salon, time_zone="Europe/London")

    assert get_salon_report(api, salon, "calendar")["timeZone"] == "Europe/London"
