from datetime import date

import pytest

from plait.enums import TransactionStatus, TransactionType
from plait.models.wallets import Transaction, Wallet, Withdrawal
from plait.services.accounts import auth
from plait.services.ledger.verification import find_ledger_mismatches
from tests.support.accounts import assert_deletion_blocked, delete_account, refund_past_credit_limit
from tests.support.factory import PIN, WRONG_PIN
from tests.support.orders import pay_order, refund_order
from tests.support.wallet import request_withdrawal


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


def test_companions_active_ticket_blocks_deletion(api, queue, salon, customer):
    companion = {"displayName": "Tom", "serviceId": salon.service.id}
    queue.send_action(queue.create_called_ticket(customer, companions=[companion]), "complete")

    assert_deletion_blocked(api, customer, "active_ticket")


def test_open_order_blocks_deletion(api, factory, salon, customer):
    factory.create_order(salon, customer)

    assert_deletion_blocked(api, customer, "open_bill")


def test_balance_without_a_pin_set_blocks_deletion(api, factory):
    assert_deletion_blocked(
        api, factory.create_customer(balance_cents=1000, has_pin=False), "pin_not_set", pin=None
    )


def test_pin_reset_blocks_deletion_for_24_hours(api, clock, factory, customer):
    factory.update_row(Wallet, customer.id, pin_reset_at=factory.now)

    assert_deletion_blocked(api, customer, "recent_pin_reset")
    clock.advance_time(hours=24)
    assert delete_account(api, customer).status_code == 204


def test_deletion_at_a_zero_balance_requires_the_pin(api, customer):
    assert delete_account(api, customer, pin=None).json()["code"] == "pin_required"


def test_account_without_a_pin_or_a_balance_is_deleted(api, factory):
    assert delete_account(api, factory.create_customer(has_pin=False), pin=None).status_code == 204


def test_changed_balance_is_refused_with_the_new_amount(api, factory):
    customer = factory.create_customer(balance_cents=7000)

    refusal = delete_account(api, customer, expectedAmountCents=5000).json()

    assert (refusal["code"], refusal["details"]) == ("amount_changed", {"amountCents": 7000})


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

    [withdrawal] = factory.list_rows(Withdrawal, contact_email=customer.email)
    transaction = factory.get_row(Transaction, withdrawal.transaction_id)
    assert (transaction.amount_cents, transaction.status) == (-34_005, "pending")
    assert factory.get_balance(customer) == 0


def test_confirmation_email_states_the_withdrawal_amount(api, context, factory):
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


def test_refund_to_a_deleted_wallet_is_refused_with_account_deleted(api, factory, salon):
    customer = factory.create_customer(balance_cents=6000)
    order = factory.create_order(salon, customer)
    pay_order(api, customer, order.id)
    delete_account(api, customer)

    response = refund_order(api, salon.owner, order.id)

    assert response.json()["code"] == "account_deleted"


def test_pending_order_refund_is_withdrawn_with_the_balance(api, database, factory, salon):
    customer = factory.create_customer(balance_cents=7000)
    refund_past_credit_limit(api, factory, salon, customer)
    preview = api.get(customer, "/me/deletion").json()

    delete_account(api, customer, expectedAmountCents=preview["withdrawalCents"])

    [withdrawal] = factory.list_rows(Transaction, status="pending")
    assert (preview["pendingOrderRefundCents"], withdrawal.amount_cents) == (6000, -7000)
    assert find_ledger_mismatches(database) == []


def test_preview_states_an_earlier_withdrawal_and_the_kept_address(api, factory):
    customer = factory.create_customer(balance_cents=7000)
    request_withdrawal(api, customer)

    preview = api.get(customer, "/me/deletion").json()

    assert (preview["pendingWithdrawalCents"], preview["emailRetentionDays"]) == (7000, 30)


def test_confirmation_states_an_earlier_withdrawal_and_the_kept_address(api, context, factory):
    customer = factory.create_customer(balance_cents=7000)
    request_withdrawal(api, customer)

    delete_account(api, customer)

    body = context.mailer.emails[-1].body
    assert "70.00 EUR is pending" in body
    assert "We keep this email address" in body


def test_address_is_not_kept_without_a_withdrawal(api, customer):
    assert api.get(customer, "/me/deletion").json()["emailRetentionDays"] is None


def test_refresh_after_a_deletion_returns_401_with_the_reason(api, context, customer):
    refresh_token = auth.create_auth_session(context, email=customer.email).refresh_token
    delete_account(api, customer)

    response = api.post(None, "/auth/refresh", {"refreshToken": refresh_token})

    assert response.status_code == 401
    assert response.json()["details"] == {"reason": "account_deleted"}
