from datetime import date

import pytest

from plait.enums import TransactionStatus, TransactionType
from plait.models.wallets import Transaction, Wallet, Withdrawal
from tests.support.accounts import assert_deletion_blocked, delete_account
from tests.support.factory import PIN, WRONG_PIN
from tests.support.orders import pay_order, refund_order


def test_preview_lists_only_usable_cards_and_coupons(api, factory, salon, customer):
    card = factory.create_service_card(salon, customer)
    factory.create_service_card(salon, customer, uses_left=0, uses_total=5)
    user_coupon = factory.create_user_coupon(salon, customer)
    factory.create_user_coupon(salon, customer, valid_to=date(2027, 1, 2))

    preview = api.get(customer, "/me/deletion").json()

    assert [item["id"] for item in preview["serviceCards"]] == [card.id]
    assert [item["id"] for item in preview["coupons"]] == [user_coupon.id]


def test_active_ticket_blocks_deletion(api, queue, customer):
    queue.create_ticket(customer)

    assert_deletion_blocked(api, customer, "active_ticket")


def test_open_order_blocks_deletion(api, factory, salon, customer):
    factory.create_order(salon, customer)

    assert_deletion_blocked(api, customer, "open_bill")


def test_balance_without_a_pin_set_blocks_deletion(api, factory):
    assert_deletion_blocked(
        api, factory.create_customer(balance_cents=1000, has_pin=False), "pin_not_set"
    )


def test_recent_pin_reset_blocks_deletion_with_a_balance(api, factory):
    customer = factory.create_customer(balance_cents=1000)
    factory.update_row(Wallet, customer.id, pin_reset_at=factory.now)

    assert_deletion_blocked(api, customer, "recent_pin_reset", PIN)


@pytest.mark.parametrize(
    ("pin", "expected_code"), [(None, "balance_remaining"), (WRONG_PIN, "wrong_pin")]
)
def test_deletion_with_a_balance_requires_the_pin(api, factory, pin, expected_code):
    customer = factory.create_customer(balance_cents=1)

    assert delete_account(api, customer, pin).json()["code"] == expected_code
    assert api.get(customer, "/me/summary").json()["balanceCents"] == 1


def test_deletion_moves_the_balance_to_a_withdrawal(api, factory):
    customer = factory.create_customer(balance_cents=34_005)

    delete_account(api, customer, PIN)

    [request] = factory.list_rows(Withdrawal, contact_email=customer.email)
    refund = factory.get_row(Transaction, request.transaction_id)
    assert (refund.amount_cents, refund.status) == (-34_005, "pending")
    assert factory.get_balance(customer) == 0


def test_confirmation_email_states_the_refund(api, context, factory):
    customer = factory.create_customer(balance_cents=34_005)

    delete_account(api, customer, PIN)

    [email] = context.mailer.emails
    assert email.recipient == customer.email
    assert "340.05 EUR" in email.body


def test_deletion_fails_pending_topups(api, factory, customer):
    topup = Transaction(
        user_id=customer.id,
        type=TransactionType.TOPUP,
        status=TransactionStatus.PENDING,
        amount_cents=1000,
        created_at=factory.now,
        posted_at=factory.now,
    )
    factory.insert_row(topup)

    delete_account(api, customer)

    assert factory.get_row(Transaction, topup.id).status == "failed"


def test_nothing_is_refunded_to_a_deleted_wallet(api, factory, salon):
    customer = factory.create_customer(balance_cents=6000)
    order = factory.create_order(salon, customer)
    pay_order(api, customer, order.id)
    delete_account(api, customer)

    response = refund_order(api, salon.owner, order.id)

    assert response.json()["code"] == "account_deleted"
