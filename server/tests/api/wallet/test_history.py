import pytest

from plait.enums import OrderKind
from tests.support.orders import pay_order, refund_order
from tests.support.statements import count_statements
from tests.support.wallet import create_topup, list_wallet_entries


@pytest.fixture
def customer(factory):
    return factory.create_customer(balance_cents=100_000)


@pytest.fixture
def pay_cut(api, factory, salon, customer):
    def pay_new_order(**source):
        order = factory.create_order(salon, customer)
        assert pay_order(api, customer, order.id, **source).is_success
        return order

    return pay_new_order


def buy_card(api, factory, salon, customer):
    order = factory.create_order(salon, customer, kind=OrderKind.CARD_SALE, card_uses=6)
    assert pay_order(api, customer, order.id).is_success


def test_entries_are_newest_first_with_the_balance_after_each(api, salon, customer, pay_cut):
    refund_order(api, salon.owner, pay_cut().id)

    entries = list_wallet_entries(api, customer)

    assert [(row["type"], row["amountCents"], row["balanceAfterCents"]) for row in entries] == [
        ("refund", 6_000, 100_000),
        ("payment", -6_000, 94_000),
        ("topup", 100_000, 100_000),
    ]


def test_payment_names_its_order_salon_and_category(api, customer, pay_cut):
    order = pay_cut()

    [entry] = list_wallet_entries(api, customer, type="payment")

    assert (entry["orderId"], entry["salonName"]) == (order.id, "Atelier Lune")
    assert entry["category"] == "wash_cut_blowdry"


def test_card_purchase_gives_its_number_of_uses(api, factory, salon, customer):
    buy_card(api, factory, salon, customer)

    assert [
        entry["cardUses"] for entry in list_wallet_entries(api, customer, type="card_purchase")
    ] == [6]


def test_month_bounds_follow_the_clients_time_zone(api, clock, customer):
    for time, amount_cents in [
        ("2027-01-31T23:59", 1_000),
        ("2027-02-01T00:00", 2_000),
        ("2027-03-01T00:00", 3_000),
    ]:
        clock.set_time(f"{time}+09:00")
        create_topup(api, customer, amount_cents)

    entries = list_wallet_entries(
        api, customer, postedFrom="2027-02-01T00:00+09:00", postedBefore="2027-03-01T00:00+09:00"
    )

    assert [entry["amountCents"] for entry in entries] == [2_000]


def test_next_page_continues_after_the_cursor(api, customer):
    create_topup(api, customer)
    first_page = api.get(customer, "/wallet/transactions?limit=1").json()

    entries = list_wallet_entries(api, customer, cursor=first_page["nextCursor"])

    assert [entry["amountCents"] for entry in entries] == [100_000]


def test_history_excludes_other_customers(api, factory, customer):
    assert list_wallet_entries(api, factory.create_customer()) == []


def test_history_takes_one_statement_after_authentication(api, context, customer, pay_cut):
    for _ in range(3):
        pay_cut()

    assert count_statements(context, lambda: list_wallet_entries(api, customer)) == 2


def test_savings_cover_only_unrefunded_balance_and_coupon_payments(
    api, factory, salon, customer, pay_cut
):
    pay_cut()
    pay_cut(coupon=factory.create_user_coupon(salon, customer))
    pay_cut(card=factory.create_service_card(salon, customer))
    refund_order(api, salon.owner, pay_cut().id)
    buy_card(api, factory, salon, customer)
    factory.create_order(salon, customer)

    assert api.get(customer, "/wallet/overview").json()["savedCents"] == 2_000 + 3_000
