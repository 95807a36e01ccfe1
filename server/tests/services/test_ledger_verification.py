import pytest

from plait.services.ledger_verification import find_ledger_mismatches
from tests.support.factory import PIN


@pytest.fixture(autouse=True)
def paid_orders(api, factory, salon):
    customer = factory.create_customer(balance_cents=20000)
    for source in [
        {
            "paidBy": "coupon_balance",
            "userCouponId": factory.create_user_coupon(salon, customer).id,
        },
        {
            "paidBy": "service_card",
            "serviceCardId": factory.create_service_card(salon, customer).id,
        },
    ]:
        order = factory.create_order(salon, customer)
        api.post(customer, f"/orders/{order.id}/pay", {"pin": PIN, **source}).raise_for_status()


def test_untouched_ledger_has_no_mismatch(database):
    assert find_ledger_mismatches(database) == []


@pytest.mark.parametrize(
    ("statement", "expected_text"),
    [
        ("UPDATE wallets SET balance_cents = 1", "Balance of wallet"),
        ("UPDATE wallets SET balance_cents = 1", "Invariant"),
        ("UPDATE salon_accounts SET owed_cents = 1", "Position of salon"),
        ("UPDATE orders SET total_cents = 1", "Wallet payment of order"),
        ("UPDATE service_cards SET uses_left = uses_total", "Redeemed uses of service card"),
        ("UPDATE coupons SET issued_count = 2", "Issued count of coupon"),
        ("UPDATE coupons SET used_count = 0", "Used count of coupon"),
        ("DELETE FROM settlement_entries", "Posted amount of transaction"),
    ],
)
def test_change_made_by_sql_is_reported(database, statement, expected_text):
    with database.write_engine.begin() as connection:
        connection.exec_driver_sql(statement)

    assert expected_text in "\n".join(find_ledger_mismatches(database))
