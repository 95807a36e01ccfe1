import pytest

from plait.models.wallets import Withdrawal
from tests.support.factory import PIN, WRONG_PIN
from tests.support.operator import complete_withdrawal
from tests.support.wallet import list_wallet_entries, lock_pin, request_withdrawal


@pytest.fixture
def customer(factory):
    return factory.create_customer(balance_cents=12_345)


def test_withdrawal_moves_the_whole_balance_to_a_pending_transaction(api, factory, customer):
    request_withdrawal(api, customer)

    [entry] = list_wallet_entries(api, customer, type="refund")
    assert (entry["status"], entry["amountCents"]) == ("pending", -12_345)
    assert factory.get_balance(customer) == 0
    assert api.get(customer, "/wallet/overview").json()["pendingRefundCents"] == 12_345


def test_withdrawal_stores_the_contact_email(api, factory, customer):
    withdrawal = request_withdrawal(api, customer).json()

    assert factory.get_row(Withdrawal, withdrawal["id"]).contact_email == customer.email


def test_withdrawal_requires_the_pin(api, factory, customer):
    assert request_withdrawal(api, customer, WRONG_PIN).json()["code"] == "wrong_pin"
    assert factory.get_balance(customer) == 12_345


def test_zero_balance_is_refused(api, factory):
    assert request_withdrawal(api, factory.create_customer()).json()["code"] == "zero_balance"


def test_retry_replays_the_withdrawal_even_after_a_pin_lock(api, customer):
    withdrawal = request_withdrawal(api, customer, idempotency_key="key").json()
    lock_pin(api, customer)

    assert request_withdrawal(api, customer, idempotency_key="key").json() == withdrawal


def test_pending_withdrawal_does_not_expire(api, clock, customer):
    request_withdrawal(api, customer)

    clock.advance_time(days=30)

    assert list_wallet_entries(api, customer)[0]["status"] == "pending"


def test_completed_withdrawal_has_status_succeeded(api, customer, operator):
    withdrawal_id = request_withdrawal(api, customer).json()["id"]

    complete_withdrawal(api, operator, withdrawal_id)

    assert (
        api.get(customer, f"/wallet/refund-requests/{withdrawal_id}").json()["status"]
        == "succeeded"
    )


def test_withdrawal_of_another_customer_is_not_found(api, factory, customer):
    withdrawal_id = request_withdrawal(api, customer).json()["id"]

    response = api.get(factory.create_customer(), f"/wallet/refund-requests/{withdrawal_id}")

    assert response.status_code == 404


def test_changed_balance_is_refused_with_the_new_amount(api, factory):
    customer = factory.create_customer(balance_cents=7000)

    body = {"pin": PIN, "expectedAmountCents": 5000}
    refusal = api.post(customer, "/wallet/refund-requests", body).json()

    assert (refusal["code"], refusal["details"]) == ("amount_changed", {"amountCents": 7000})
    assert factory.get_balance(customer) == 7000
