"""The database refuses what the services must never write."""

import pytest
from sqlalchemy.exc import DBAPIError

from tests.support.orders import refund_order
from tests.support.reports import redeem_card, sell_from_balance


@pytest.mark.parametrize(
    ("statement", "expected_constraint"),
    [
        ("UPDATE wallets SET balance_cents = -1", "ck_wallets_balance_range"),
        ("UPDATE service_cards SET uses_left = -1", "ck_service_cards_uses_range"),
        ("UPDATE services SET price_cents = 0", "ck_services_member_price_range"),
        ("UPDATE order_lines SET paid_cents = price_cents + 1", "ck_order_lines_paid_range"),
        ("UPDATE orders SET receipt_number = 1", "uq_orders_salon_id_receipt_number"),
        ("INSERT INTO refund_lines SELECT * FROM refund_lines", "PRIMARY"),
        ("UPDATE settlement_entries SET wallet_cents = 1", "ck_settlement_entries_invariant"),
        ("UPDATE transactions SET type = 'payment'", "uq_transactions_paid_order_id"),
        ("UPDATE queue_tickets SET status = 'waiting'", "uq_queue_tickets_queued_user_id"),
        ("UPDATE queue_tickets SET number = 1", "uq_queue_tickets_branch_id_branch_day_number"),
    ],
)
def test_constraint_refuses_an_invalid_row(
    api, database, factory, queue, salon, customer, statement, expected_constraint
):
    refund_order(api, salon.owner, sell_from_balance(api, factory, salon))
    redeem_card(api, factory, salon)
    for _ in range(2):
        queue.create_serving_ticket(customer)

    with (
        pytest.raises(DBAPIError, match=expected_constraint),
        database.write_engine.begin() as connection,
    ):
        connection.exec_driver_sql(statement)
