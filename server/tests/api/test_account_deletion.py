from datetime import date

import pytest

from plait.enums import TransactionStatus, TransactionType
from plait.models.salons import Salon
from plait.models.settlement import SalonAccount
from plait.models.wallets import RefundRequest, Transaction, Wallet
from tests.support.accounts import delete_account
from tests.support.factory import PIN, WRONG_PIN
from tests.support.orders import pay_order, refund_order


@pytest.fixture
def closed_salon(factory):
    return factory.create_salon(active=False)


def assert_blocked(api, account, expected_reason, pin=None):
    [blocker] = api.get(account, "/me/deletion").json()["blockers"]
    assert blocker["reason"] == expected_reason
    assert delete_account(api, account, pin).json()["details"] == {"reason": expected_reason}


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

    assert_blocked(api, customer, "active_ticket")


def test_open_bill_blocks_deletion(api, factory, salon, customer):
    factory.create_order(salon, customer)

    assert_blocked(api, customer, "open_bill")


def test_balance_without_a_pin_set_blocks_deletion(api, factory):
    assert_blocked(api, factory.create_customer(balance_cents=1000, has_pin=False), "pin_not_set")


def test_recent_pin_reset_blocks_deletion_with_a_balance(api, factory):
    customer = factory.create_customer(balance_cents=1000)
    factory.update_row(Wallet, customer.id, pin_reset_at=factory.now)

    assert_blocked(api, customer, "recent_pin_reset", PIN)


@pytest.mark.parametrize(
    ("pin", "expected_code"), [(None, "balance_remaining"), (WRONG_PIN, "wrong_pin")]
)
def test_deletion_with_a_balance_requires_the_pin(api, factory, pin, expected_code):
    customer = factory.create_customer(balance_cents=1)

    assert delete_account(api, customer, pin).json()["code"] == expected_code
    assert api.get(customer, "/me/summary").json()["balanceCents"] == 1


def test_deletion_moves_the_balance_to_a_refund_request(api, factory):
    customer = factory.create_customer(balance_cents=34_005)

    delete_account(api, customer, PIN)

    [request] = factory.list_rows(RefundRequest, contact_email=customer.email)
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


def test_active_branch_blocks_the_owner(api, salon):
    assert_blocked(api, salon.owner, "active_branches")


def test_unused_service_card_blocks_the_owner(api, factory, closed_salon, customer):
    factory.create_service_card(closed_salon, customer)

    assert_blocked(api, closed_salon.owner, "unused_salon_cards")


@pytest.mark.parametrize("owed_cents", [-1, 1])
def test_unsettled_position_blocks_the_owner(api, factory, closed_salon, owed_cents):
    factory.update_row(SalonAccount, closed_salon.id, owed_cents=owed_cents)

    assert_blocked(api, closed_salon.owner, "unsettled_salon")


def test_owner_deletion_withdraws_the_salon_and_releases_its_staff(api, factory, closed_salon):
    stylist = factory.create_staff(closed_salon)

    delete_account(api, closed_salon.owner)

    assert not factory.get_row(Salon, closed_salon.id).participating
    assert api.get(stylist, "/me").json()["role"] == "customer"
