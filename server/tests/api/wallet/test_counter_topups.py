from datetime import date

import pytest

from plait.enums import AuditAction, TransactionStatus
from plait.models.audit import AuditEntry
from plait.models.settlement import SalonAccount
from plait.models.wallets import Transaction
from plait.services.wallet.topups import expire_pending_topups
from tests.support.wallet import (
    cancel_topup,
    confirm_topup,
    create_topup,
    get_summary,
    get_topup,
    list_wallet_entries,
    preview_topup,
    request_withdrawal,
    use_counter_gateway,
)


@pytest.fixture
def context(context):
    return use_counter_gateway(context)


@pytest.fixture
def salon(factory):
    return factory.create_salon(credit_limit_cents=20_000)


@pytest.fixture
def topup(api, customer):
    return create_topup(api, customer, 20_000, idempotency_key="topup-key").json()


def test_topup_stays_pending_in_the_summary_until_it_is_confirmed(api, customer, topup):
    summary = get_summary(api, customer)

    assert (topup["status"], topup["expiresAt"]) == ("pending", "2027-01-11T11:30:00Z")
    assert (summary["pendingTopup"], summary["balanceCents"]) == (topup, 0)


def test_preview_of_a_typed_code_shows_only_the_name_and_amount(api, salon, topup):
    typed_code = f"{topup['code'][:4]}-{topup['code'][4:]}".lower()

    preview = preview_topup(api, salon, {"code": typed_code}).json()

    assert preview == {"id": topup["id"], "customerName": "Inès Morel", "amountCents": 20_000}


def test_confirmation_credits_the_wallet_and_debits_the_salon(
    api, factory, salon, customer, topup, published_channels
):
    confirm_topup(api, salon, topup)

    assert factory.get_balance(customer) == 20_000
    assert factory.get_row(SalonAccount, salon.id).owed_cents == -20_000
    assert published_channels == [f"summary:{customer.id}"]


def test_confirmation_records_the_cashier_and_the_branch_day(api, clock, factory, salon, customer):
    cashier = factory.create_staff(salon, is_cashier=True)
    clock.set_time("2027-01-12T03:30+01:00")

    confirm_topup(api, salon, create_topup(api, customer).json(), cashier=cashier)

    [row] = factory.list_rows(Transaction, branch_id=salon.branch.id)
    assert (row.cashier_staff_id, row.branch_day) == (cashier.staff_id, date(2027, 1, 11))


def test_confirmation_is_audited(api, factory, salon, customer, topup):
    confirm_topup(api, salon, topup)

    [entry] = factory.list_rows(AuditEntry, actor_id=salon.owner.id, subject_user_id=customer.id)
    assert (entry.action, entry.amount_cents) == (AuditAction.TOPUP_CONFIRMED, 20_000)


def test_retry_of_a_confirmation_succeeds_and_credits_once(api, factory, salon, customer, topup):
    confirm_topup(api, salon, topup, idempotency_key="key")

    assert confirm_topup(api, salon, topup, idempotency_key="key").is_success
    assert factory.get_balance(customer) == 20_000


def test_retry_of_the_topup_returns_its_current_outcome(api, salon, customer, topup):
    confirm_topup(api, salon, topup)

    retry = create_topup(api, customer, idempotency_key="topup-key").json()

    assert (retry["status"], retry["salonName"]) == ("succeeded", "Atelier Lune")


def test_confirmed_topup_cannot_be_cancelled(api, salon, customer, topup):
    confirm_topup(api, salon, topup)

    assert cancel_topup(api, customer, topup).json()["code"] == "topup_already_confirmed"


def test_code_works_until_its_last_second(api, clock, salon, topup):
    clock.advance_time(minutes=29, seconds=59)

    assert confirm_topup(api, salon, topup).is_success


def test_topup_fails_after_30_minutes_without_the_job(api, clock, salon, customer, topup):
    clock.advance_time(minutes=30)

    assert confirm_topup(api, salon, topup).json()["code"] == "topup_expired"
    assert get_topup(api, customer, topup) == topup | {
        "status": "failed",
        "failureReason": "expired",
        "code": None,
    }
    assert get_summary(api, customer)["pendingTopup"] is None
    assert [entry["status"] for entry in list_wallet_entries(api, customer)] == ["failed"]


def test_job_fails_only_expired_topups(api, clock, context, factory, customer, topup):
    request_withdrawal(api, factory.create_customer(balance_cents=5_000))
    clock.advance_time(minutes=30)
    create_topup(api, customer)

    expire_pending_topups(context)

    failed_rows = factory.list_rows(Transaction, status=TransactionStatus.FAILED)
    assert [row.id for row in failed_rows] == [topup["id"]]


def confirm_with_fields(api, salon, topup, **fields):
    path = f"/branches/{salon.branch.id}/topups/confirm"
    return api.post(salon.owner, path, {"code": topup["code"], **fields})


def test_confirmation_records_the_counter_method(api, factory, salon, topup):
    confirm_with_fields(api, salon, topup, method="bank_card", expectedAmountCents=20_000)

    assert factory.get_row(Transaction, topup["id"]).counter_method == "bank_card"


def test_confirmation_of_another_amount_is_refused_with_the_actual_one(api, salon, topup):
    error = confirm_with_fields(api, salon, topup, expectedAmountCents=2000).json()

    assert (error["code"], error["details"]["amountCents"]) == ("amount_changed", 20_000)


def test_allowance_falls_by_each_confirmed_topup(api, factory, salon, customer):
    confirm_topup(api, salon, create_topup(api, customer, 5000).json())
    cashier = factory.create_staff(salon, is_cashier=True)

    allowance = api.get(cashier, f"/branches/{salon.branch.id}/topups/allowance").json()

    assert allowance == {"availableCents": 15_000}
