import pytest

from plait.services.ledger.verification import find_ledger_mismatches
from tests.support.orders import refund_order
from tests.support.reports import redeem_card, sell_from_balance


@pytest.fixture(autouse=True)
def paid_orders(api, factory, salon):
    sell_from_balance(api, factory, salon, coupon_columns={"value": 1000})
    redeem_card(api, factory, salon)
    refund_order(api, salon.owner, sell_from_balance(api, factory, salon))


def test_unmodified_ledger_has_no_mismatch(database):
    assert find_ledger_mismatches(database) == []


@pytest.mark.parametrize(
    ("statement", "expected_text"),
    [
        ("UPDATE wallets SET balance_cents = 1", "Balance of wallet"),
        ("UPDATE wallets SET balance_cents = 1", "Invariant"),
        ("UPDATE salon_accounts SET owed_cents = 1", "Settlement balance of salon"),
        ("UPDATE orders SET paid_cents = 1", "Wallet payment of order"),
        ("UPDATE order_lines SET paid_cents = 1", "Paid amount of order"),
        ("UPDATE orders SET tip_cents = 1", "Tip of order"),
        ("UPDATE refund_lines SET amount_cents = 1", "Amount of refund"),
        ("UPDATE refunds SET tip_cents = 1", "Tip of refund"),
        ("UPDATE orders SET receipt_number = NULL", "Receipt count of salon"),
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
