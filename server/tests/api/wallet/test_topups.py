from dataclasses import replace

import pytest

from plait.enums import TransactionStatus
from plait.models.settlement import SettlementEntry
from tests.support.statements import listen_to_engine
from tests.support.wallet import cancel_topup, create_topup, get_topup, list_wallet_entries


class ScriptedGateway:
    """Records every call, and returns the result of `run_charge`."""

    requires_counter = False

    def __init__(self):
        self.charged_ids = []
        self.run_charge = lambda: TransactionStatus.SUCCEEDED

    def start_charge(self, transaction_id, amount_cents):
        self.charged_ids.append(transaction_id)
        return self.run_charge()


def raise_timeout():
    raise TimeoutError


@pytest.fixture
def gateway():
    return ScriptedGateway()


@pytest.fixture
def context(context, gateway):
    return replace(context, payment_gateway=gateway)


def test_successful_charge_credits_the_wallet_and_the_operators_cash(api, factory, customer):
    topup = create_topup(api, customer, 20_000).json()

    assert (topup["type"], topup["status"], topup["amountCents"]) == ("topup", "succeeded", 20_000)
    assert factory.get_balance(customer) == 20_000
    assert [entry.operator_cash_cents for entry in factory.list_rows(SettlementEntry)] == [20_000]


@pytest.mark.parametrize("amount_cents", [1_000, 200_000])
def test_amount_limits_are_inclusive(api, customer, amount_cents):
    assert create_topup(api, customer, amount_cents).is_success


@pytest.mark.parametrize("amount_cents", [900, 200_100, 1_050, 0, -1_000, "2000", None])
def test_amount_must_be_whole_units_from_10_to_2000(api, customer, amount_cents):
    assert list(create_topup(api, customer, amount_cents).json()["fieldErrors"]) == ["amountCents"]


def test_retry_after_a_lost_reply_makes_one_transaction_and_one_charge(api, gateway, customer):
    topup = create_topup(api, customer, idempotency_key="key").json()

    retry = create_topup(api, customer, idempotency_key="key").json()

    assert retry == topup
    assert gateway.charged_ids == [topup["id"]]
    assert [entry["balanceAfterCents"] for entry in list_wallet_entries(api, customer)] == [20_000]


def test_declined_charge_leaves_a_failed_row_that_a_retry_returns(api, factory, gateway, customer):
    gateway.run_charge = lambda: TransactionStatus.FAILED
    create_topup(api, customer, idempotency_key="key")

    assert create_topup(api, customer, idempotency_key="key").json()["status"] == "failed"
    assert factory.get_balance(customer) == 0


def test_gateway_timeout_leaves_a_pending_row_without_a_code(api, factory, gateway, customer):
    gateway.run_charge = raise_timeout

    topup = create_topup(api, customer).json()

    assert (topup["status"], topup["code"]) == ("pending", None)
    assert factory.get_balance(customer) == 0


def test_pending_online_charge_has_no_code(api, gateway, customer):
    gateway.run_charge = lambda: TransactionStatus.PENDING

    topup = create_topup(api, customer).json()

    assert (topup["status"], topup["code"]) == ("pending", None)


def test_counter_topup_stores_its_code_in_one_transaction(api, database, gateway, customer):
    gateway.requires_counter = True
    gateway.run_charge = lambda: TransactionStatus.PENDING
    commits = []

    with listen_to_engine(database.write_engine, "commit", commits.append):
        topup = create_topup(api, customer, idempotency_key="key").json()

    assert len(commits) == 1
    assert topup["code"]
    assert create_topup(api, customer, idempotency_key="key").json() == topup


def test_retry_after_a_gateway_timeout_does_not_charge_again(api, gateway, customer):
    gateway.run_charge = raise_timeout

    for _ in range(2):
        create_topup(api, customer, idempotency_key="key")

    assert len(gateway.charged_ids) == 1


def test_gateway_is_called_without_a_database_connection(api, database, gateway, customer):
    connection_counts = []

    def count_connections():
        for engine in (database.write_engine, database.read_engine):
            connection_counts.append(engine.pool.checkedout())
        return TransactionStatus.SUCCEEDED

    gateway.run_charge = count_connections
    create_topup(api, customer)

    assert connection_counts == [0, 0]


def test_charge_that_succeeds_after_a_cancellation_is_credited(api, factory, gateway, customer):
    def cancel_then_succeed():
        cancel_topup(api, customer, {"id": gateway.charged_ids[0]})
        return TransactionStatus.SUCCEEDED

    gateway.run_charge = cancel_then_succeed
    topup = create_topup(api, customer).json()

    assert get_topup(api, customer, topup)["status"] == "succeeded"
    assert factory.get_balance(customer) == 20_000


def test_balance_limit_is_checked_before_the_charge(api, factory, gateway):
    customer = factory.create_customer(balance_cents=990_000)

    assert create_topup(api, customer, 10_100).json()["code"] == "balance_limit_exceeded"
    assert gateway.charged_ids == []
    assert create_topup(api, customer, 10_000).is_success


def test_pending_topups_count_towards_the_balance_limit_until_they_expire(
    api, clock, factory, gateway
):
    gateway.run_charge = lambda: TransactionStatus.PENDING
    customer = factory.create_customer(balance_cents=980_000)
    create_topup(api, customer)

    assert create_topup(api, customer).json()["code"] == "balance_limit_exceeded"
    clock.advance_time(minutes=30)
    assert create_topup(api, customer).is_success


def test_balance_limit_refusal_states_the_whole_amount_left(api, factory):
    refusal = create_topup(api, factory.create_customer(balance_cents=990_050)).json()

    assert refusal["details"]["remainingCents"] == 9_900
    assert "99.00 EUR" in refusal["message"]


def test_balance_limit_refusal_states_when_open_topups_expire(api, clock, factory, gateway):
    gateway.run_charge = lambda: TransactionStatus.PENDING
    customer = factory.create_customer(balance_cents=970_000)
    create_topup(api, customer)
    clock.advance_time(minutes=12)

    details = create_topup(api, customer).json()["details"]

    assert (details["remainingCents"], details["minutesLeft"]) == (10_000, 18)


def test_declined_charge_has_the_failure_reason_declined(api, gateway, customer):
    gateway.run_charge = lambda: TransactionStatus.FAILED

    assert create_topup(api, customer).json()["failureReason"] == "declined"


@pytest.mark.parametrize(("elapsed_minutes", "expected"), [(29, "cancelled"), (30, "expired")])
def test_failure_reason_is_cancelled_only_before_the_expiry(
    api, clock, gateway, customer, elapsed_minutes, expected
):
    gateway.run_charge = lambda: TransactionStatus.PENDING
    topup = create_topup(api, customer).json()
    clock.advance_time(minutes=elapsed_minutes)

    assert cancel_topup(api, customer, topup).json()["failureReason"] == expected
    assert list_wallet_entries(api, customer)[0]["failureReason"] == expected


def test_topup_of_another_customer_is_not_found(api, factory, customer):
    topup = create_topup(api, factory.create_customer()).json()

    assert get_topup(api, customer, topup)["code"] == "not_found"
    assert cancel_topup(api, customer, topup).status_code == 404
