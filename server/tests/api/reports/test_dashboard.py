import pytest

from tests.support.orders import create_colour_service, pay_at_counter, refund_order
from tests.support.reports import (
    TODAY,
    get_salon_report,
    redeem_card,
    sell_at_counter,
    sell_card,
    sell_from_balance,
)
from tests.support.statements import count_statements
from tests.support.wallet import complete_counter_topup, use_counter_gateway


@pytest.fixture
def context(context):
    return use_counter_gateway(context)


def get_dashboard(api, salon):
    return api.get(salon.owner, f"/branches/{salon.branch.id}/dashboard").raise_for_status().json()


def list_daily_cents(dashboard):
    return [day["revenueCents"] for day in dashboard["dailyRevenue"]]


def test_salon_without_a_branch_has_zero_revenue(api, customer):
    salon_id = api.post(customer, "/salons", {"name": "Atelier Lune"}).json()["id"]

    dashboard = api.get(customer, f"/salons/{salon_id}/dashboard").json()

    assert (dashboard["revenueCents"], list_daily_cents(dashboard)) == (0, [0] * 30)


def test_revenue_counts_sales_less_refunds_but_not_topups_or_redemptions(api, factory, customer):
    salon = factory.create_salon(credit_limit_cents=50_000)
    balance_cut_id = sell_from_balance(api, factory, salon)
    sell_at_counter(api, factory, salon)
    sell_card(api, factory, salon)
    redeem_card(api, factory, salon)
    complete_counter_topup(api, salon, customer, 20_000).raise_for_status()
    refund_order(api, salon.owner, balance_cut_id)

    assert get_dashboard(api, salon)["revenueCents"] == 58_000


def test_refund_lowers_the_day_on_which_it_is_made(api, factory, salon, clock):
    order_id = sell_at_counter(api, factory, salon)
    clock.advance_time(days=1)
    refund_order(api, salon.owner, order_id)

    assert list_daily_cents(get_dashboard(api, salon))[-2:] == [8000, -8000]


@pytest.mark.parametrize(("time", "expected_cents"), [("03:59", 8000), ("04:00", 0)])
def test_revenue_restarts_at_four_in_the_morning(api, factory, salon, clock, time, expected_cents):
    sell_at_counter(api, factory, salon)
    clock.set_time(f"2027-01-12T{time}+01:00")

    assert get_dashboard(api, salon)["revenueCents"] == expected_cents


def test_chart_covers_the_last_thirty_days(api, factory, salon, clock):
    for day in ("2026-12-12", "2026-12-13", TODAY):
        clock.set_time(f"{day}T12:00+01:00")
        sell_at_counter(api, factory, salon)

    dashboard = get_dashboard(api, salon)

    assert dashboard["dailyRevenue"][0] == {"date": "2026-12-13", "revenueCents": 8000}
    assert dashboard["periodRevenueCents"] == 16_000


def test_billed_ticket_is_one_visit(api, factory, salon, customer, queue):
    ticket = queue.create_called_ticket(customer)
    queue.send_action(ticket, "complete")
    sell_at_counter(api, factory, salon, customer=customer, ticket_id=ticket["id"])

    assert get_dashboard(api, salon)["visitCount"] == 1


def test_split_order_without_a_ticket_is_one_visit(api, factory, salon):
    services = [salon.service, create_colour_service(factory, salon)]
    redemption = redeem_card(api, factory, salon, services=services)
    pay_at_counter(api, salon.owner, redemption["remainderOrderId"]).raise_for_status()

    assert get_dashboard(api, salon)["visitCount"] == 1


def test_card_sale_open_order_and_unfinished_ticket_are_not_visits(
    api, factory, salon, customer, queue
):
    sell_card(api, factory, salon)
    factory.create_order(salon, customer)
    queue.create_serving_ticket()

    assert get_dashboard(api, salon)["visitCount"] == 0


def test_average_wait_covers_called_tickets_only(api, salon, queue, clock):
    first, second, _ = (queue.create_ticket() for _ in range(3))
    for ticket in (first, second):
        clock.advance_time(minutes=10)
        queue.call_ticket(ticket)

    dashboard = get_dashboard(api, salon)

    assert (dashboard["averageWaitMin"], dashboard["waitingCount"]) == (15, 1)


def test_expired_ticket_is_not_waiting(api, salon, queue, clock):
    queue.create_ticket()
    clock.advance_time(days=1)

    assert get_dashboard(api, salon)["waitingCount"] == 0


def test_unpaid_orders_are_counted_with_the_oldest_time(api, factory, salon, customer, clock):
    for _ in range(2):
        factory.create_order(salon, customer)
        clock.advance_time(minutes=18)

    dashboard = get_dashboard(api, salon)

    assert (dashboard["unpaidBillCount"], dashboard["oldestUnpaidAt"]) == (2, f"{TODAY}T11:00:00Z")


def test_comparison_stops_at_the_same_local_time_across_a_clock_change(api, factory, salon, clock):
    for time in (
        "03-22T11:30+01:00",
        "03-22T12:01+01:00",
        "03-29T11:00+02:00",
        "03-29T12:00+02:00",
    ):
        clock.set_time(f"2027-{time}")
        sell_at_counter(api, factory, salon)

    assert get_dashboard(api, salon)["revenueChangePercent"] == 100


def test_comparison_is_hidden_without_revenue_last_week(api, factory, salon):
    sell_at_counter(api, factory, salon)

    assert get_dashboard(api, salon)["revenueChangePercent"] is None


def test_all_branches_sums_the_current_day_of_each_time_zone(api, factory, salon, clock):
    new_york = factory.create_branch(salon, time_zone="America/New_York")
    clock.set_time("2027-01-11T06:00+01:00")
    sell_at_counter(api, factory, salon)
    sell_at_counter(api, factory, salon, branch_id=new_york.id)
    sell_at_counter(api, factory, factory.create_salon())

    assert get_salon_report(api, salon, "dashboard")["revenueCents"] == 16_000
    assert get_dashboard(api, salon)["revenueCents"] == 8000


def test_cashier_cannot_read_the_dashboard(api, factory, salon):
    cashier = factory.create_staff(salon, is_cashier=True)

    assert api.get(cashier, f"/branches/{salon.branch.id}/dashboard").status_code == 403


def test_statement_count_does_not_grow_with_branches_or_orders(api, context, factory, salon):
    def count_dashboard_statements():
        return count_statements(context, lambda: get_salon_report(api, salon, "dashboard"))

    initial_count = count_dashboard_statements()
    for _ in range(3):
        sell_at_counter(api, factory, salon, branch_id=factory.create_branch(salon).id)

    assert count_dashboard_statements() == initial_count
