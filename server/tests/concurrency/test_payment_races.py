from contextlib import contextmanager
from itertools import count
from operator import call
from threading import Barrier, Lock

import pytest

from plait.models.coupons import Coupon
from plait.models.orders import Order, ServiceCard
from plait.models.settlement import SalonAccount
from tests.support.concurrency import count_outcomes, retry_after_503, run_concurrently
from tests.support.factory import WRONG_PIN
from tests.support.orders import complete_visit, pay_at_counter, pay_order, refund_order, send_order
from tests.support.reports import TODAY, get_salon_report, sell_at_counter
from tests.support.statements import ANY_STATEMENT, listen_to_engine

# The first statement of every idempotent write.
CLAIM_KEY_SQL = "INSERT INTO idempotency_records"


@pytest.fixture
def customer(factory):
    return factory.create_customer(balance_cents=30000)


@contextmanager
def align_transactions(database, transaction_count, sql_fragment=CLAIM_KEY_SQL):
    """Hold the first `transaction_count` statements with `sql_fragment` until all have arrived.

    Hashing the PIN staggers parallel requests enough to hide a missing lock.
    """
    barrier, indexes = Barrier(transaction_count, timeout=30), count()

    def wait_at_barrier(connection, cursor, statement, *_):
        if sql_fragment in statement and next(indexes) < transaction_count:
            barrier.wait()

    with listen_to_engine(database.write_engine, "before_cursor_execute", wait_at_barrier):
        yield
    assert next(indexes) >= transaction_count, f"Too few statements contained {sql_fragment!r}"


def pay_concurrently(api, customer, orders, **options):
    responses = run_concurrently(
        lambda order: retry_after_503(lambda: pay_order(api, customer, order.id, **options)), orders
    )
    return count_outcomes(responses)


def test_50_payments_of_10_from_300_give_exactly_30_successes(api, factory, salon, customer):
    service = factory.create_service(salon, member_price_cents=1000)
    orders = [factory.create_order(salon, customer, services=[service]) for _ in range(50)]

    outcomes = pay_concurrently(api, customer, orders)

    assert outcomes == {"success": 30, "insufficient_balance": 20}
    assert factory.get_balance(customer) == 0
    assert factory.get_row(SalonAccount, salon.id).owed_cents == 30000


def test_20_parallel_wrong_pins_share_five_attempts(api, database, customer, order):
    with align_transactions(database, 10, ANY_STATEMENT):
        outcomes = pay_concurrently(api, customer, [order] * 20, pin=WRONG_PIN)

    # The fifth wrong PIN sets the lock and returns `pin_locked`.
    assert outcomes == {"wrong_pin": 4, "pin_locked": 16}


def test_order_paid_from_two_devices_is_charged_once(api, database, factory, customer, order):
    devices = [customer, factory.create_auth_session(customer)]

    with align_transactions(database, 2):
        responses = run_concurrently(lambda device: pay_order(api, device, order.id), devices)

    assert count_outcomes(responses) == {"success": 1, "order_already_paid": 1}
    assert factory.get_balance(customer) == 24000


def test_parallel_requests_with_one_key_all_replay_one_payment(
    api, database, factory, customer, order
):
    with align_transactions(database, 4):
        outcomes = pay_concurrently(api, customer, [order] * 4, idempotency_key="key-1")

    assert outcomes == {"success": 4}
    assert factory.get_balance(customer) == 24000


def test_only_one_of_counter_payment_cancel_and_decline_succeeds(
    api, database, salon, customer, order
):
    actions = [
        lambda: pay_at_counter(api, salon.owner, order.id),
        lambda: api.post(salon.owner, f"/orders/{order.id}/cancel"),
        lambda: api.post(customer, f"/orders/{order.id}/decline"),
    ]

    with align_transactions(database, 3, "FROM orders"):
        responses = run_concurrently(call, actions)

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


def test_coupon_sent_for_two_orders_pays_one(api, database, factory, salon, customer, order):
    coupon = factory.create_user_coupon(salon, customer)
    orders = [order, factory.create_order(salon, customer)]

    with align_transactions(database, 2):
        outcomes = pay_concurrently(api, customer, orders, coupon=coupon)

    assert outcomes == {"success": 1, "coupon_used": 1}
    assert factory.get_row(Coupon, coupon.coupon_id).used_count == 1


def test_last_card_use_sent_for_two_orders_pays_one(api, database, factory, salon, customer, order):
    card = factory.create_service_card(salon, customer, uses_left=1)
    orders = [order, factory.create_order(salon, customer)]

    with align_transactions(database, 2):
        outcomes = pay_concurrently(api, customer, orders, card=card)

    assert outcomes == {"success": 1, "service_card_used_up": 1}
    assert factory.get_row(ServiceCard, card.id).uses_left == 0


@pytest.mark.parametrize(
    ("line_count", "expected_code"), [(1, "order_already_refunded"), (2, "line_already_refunded")]
)
def test_two_refunds_of_one_line_credit_it_once(
    api, database, factory, salon, customer, line_count, expected_code
):
    order = factory.create_order(salon, customer, services=[salon.service] * line_count)
    pay_order(api, customer, order.id)
    cashiers = [salon.owner, factory.create_staff(salon, is_cashier=True)]
    initial_balance_cents = factory.get_balance(customer)

    with align_transactions(database, 2):
        responses = run_concurrently(
            lambda cashier: refund_order(api, cashier, order.id, lineIds=[order.lines[0].id]),
            cashiers,
        )

    assert count_outcomes(responses) == {"success": 1, expected_code: 1}
    assert factory.get_balance(customer) == initial_balance_cents + 6000


def test_parallel_counter_payments_get_consecutive_receipt_numbers(api, database, factory, salon):
    orders = [factory.create_order(salon, factory.create_guest(salon)) for _ in range(4)]

    with align_transactions(database, 4):
        responses = run_concurrently(
            lambda order: pay_at_counter(api, salon.owner, order.id), orders
        )

    assert sorted(response.json()["receiptNumber"] for response in responses) == [1, 2, 3, 4]


def test_ticket_billed_in_parallel_gets_one_order(api, factory, salon, customer):
    ticket_id = complete_visit(api, salon, customer)

    responses = run_concurrently(
        lambda _: send_order(api, salon, customer, ticketId=ticket_id), range(4)
    )

    assert count_outcomes(responses) == {"success": 1, "ticket_already_billed": 3}
    assert len(factory.list_rows(Order)) == 1


def test_service_metrics_sum_to_the_revenue_during_concurrent_payments(
    api, database, factory, salon
):
    payment_lock = Lock()

    def pay_before_read(*_):
        # The payment's own reads call this listener too.
        if not payment_lock.locked():
            with payment_lock:
                sell_at_counter(api, factory, salon)

    with listen_to_engine(database.read_engine, "before_cursor_execute", pay_before_read):
        report = get_salon_report(api, salon, "reports/revenue", fromDate=TODAY, toDate=TODAY)

    assert sum(row["revenueCents"] for row in report["services"]) == report["revenueCents"] > 0
