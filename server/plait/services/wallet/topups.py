"""The customer's side of a top-up: creation through the gateway, cancellation and expiry."""

import math
from dataclasses import replace
from datetime import timedelta

import structlog
from sqlalchemy import ColumnElement, and_, bindparam, select

from plait.context import AppContext
from plait.enums import TopupFailureReason, TransactionStatus, TransactionType
from plait.errors.codes import ErrorDetails
from plait.errors.wallet import (
    OpenTopupsAtLimitError,
    TopupAboveLimitError,
    TopupAlreadyConfirmedError,
)
from plait.models.base import generate_id
from plait.models.wallets import Transaction, Wallet
from plait.rules.short_codes import generate_short_code
from plait.rules.topups import TOPUP_LIFETIME, TOPUP_STEP_CENTS, get_topup_status
from plait.schemas.topups import TopupResponse
from plait.services.common.amounts import format_money
from plait.services.common.channels import get_summary_channel
from plait.services.common.idempotency import IdempotencyKey, idempotent
from plait.services.common.unit_of_work import UnitOfWork, read_only, transactional
from plait.services.ledger import ledger
from plait.services.wallet import wallets

logger = structlog.get_logger()

_IS_PENDING_TOPUP = and_(
    Transaction.type == TransactionType.TOPUP, Transaction.status == TransactionStatus.PENDING
)
# Matches a user's unexpired pending top-ups. `build_open_topup_parameters` supplies the values.
IS_OPEN_TOPUP = and_(
    _IS_PENDING_TOPUP,
    Transaction.user_id == bindparam("user_id"),
    Transaction.posted_at > bindparam("expiry_cutoff"),
)
_SELECT_OPEN_TOPUPS = select(Transaction.amount_cents, Transaction.posted_at).where(IS_OPEN_TOPUP)


def create_topup(
    context: AppContext, key: IdempotencyKey, *, user_id: str, amount_cents: int
) -> TopupResponse:
    """Commit a pending top-up, charge it outside any transaction, then record any outcome."""
    topup_id = generate_id()
    key = replace(key, expected_result_id=topup_id)
    topup = _insert_pending_topup(context, key, topup_id, user_id, amount_cents)
    is_replay = topup.id != topup_id
    if is_replay:
        return get_topup(context, user_id=user_id, topup_id=topup.id)

    try:
        charge_status = context.payment_gateway.start_charge(topup_id, amount_cents)
    except Exception:
        # The gateway may have taken the money, so the top-up is not failed.
        logger.exception("topup_outcome_unknown", transaction_id=topup_id)
        return topup
    if charge_status is TransactionStatus.PENDING:
        return topup
    return _record_charge_status(context, topup_id, charge_status)


def _load_topup(work: UnitOfWork, user_id: str, topup_id: str) -> TopupResponse:
    topup = work.get_row(Transaction, topup_id)
    wallets.require_own_transaction(topup, user_id, TransactionType.TOPUP)
    return build_topup_response(work, topup)


@idempotent(_load_topup)
def _insert_pending_topup(work: UnitOfWork, topup_id: str, user_id: str, amount_cents: int) -> str:
    wallet = wallets.lock_open_wallet(work, user_id)
    ledger.check_not_frozen(work, wallet)
    _check_balance_limit(work, wallet, amount_cents)

    now = work.now
    topup = Transaction(
        id=topup_id,
        user_id=user_id,
        type=TransactionType.TOPUP,
        status=TransactionStatus.PENDING,
        amount_cents=amount_cents,
        created_at=now,
        posted_at=now,
    )
    if work.context.payment_gateway.requires_counter:
        work.retry_on_key_violation()
        topup.topup_code = generate_short_code()
        work.publish_after_commit(get_summary_channel(user_id))
    work.retain_row(work.insert_row(topup))
    return topup_id


def _check_balance_limit(work: UnitOfWork, wallet: Wallet, amount_cents: int) -> None:
    """Count the open top-ups too, so that parallel charges cannot exceed the limit together."""
    parameters = build_open_topup_parameters(work, wallet.user_id)
    open_topups = work.session.execute(_SELECT_OPEN_TOPUPS, parameters).all()
    open_cents = sum(topup_cents for topup_cents, _ in open_topups)
    remaining_cents = max(0, ledger.get_remaining_capacity(work, wallet) - open_cents)
    if amount_cents <= remaining_cents:
        return

    max_balance_cents = work.context.settings.max_balance_cents
    remaining_cents -= remaining_cents % TOPUP_STEP_CENTS
    details: ErrorDetails = {
        "max_balance_cents": max_balance_cents,
        "max_balance": format_money(work, max_balance_cents),
        "remaining_cents": remaining_cents,
        "remaining": format_money(work, remaining_cents),
    }
    if not open_topups:
        raise TopupAboveLimitError(**details)
    time_left = max(posted_at for _, posted_at in open_topups) + TOPUP_LIFETIME - work.now
    details["minutes_left"] = math.ceil(time_left / timedelta(minutes=1))
    raise OpenTopupsAtLimitError(**details)


@transactional
def _record_charge_status(
    work: UnitOfWork, topup_id: str, charge_status: TransactionStatus
) -> TopupResponse:
    # No row lock: the top-up has no code, so no other request can credit it.
    topup = work.get_row(Transaction, topup_id)
    if charge_status is TransactionStatus.SUCCEEDED:
        topup.failure_reason = None
        ledger.record_gateway_topup(work, topup)
    else:
        _fail_topup(work, topup, TopupFailureReason.DECLINED)
    return build_topup_response(work, topup)


@read_only
def get_topup(work: UnitOfWork, *, user_id: str, topup_id: str) -> TopupResponse:
    return _load_topup(work, user_id, topup_id)


@transactional
def cancel_topup(work: UnitOfWork, *, user_id: str, topup_id: str) -> TopupResponse:
    topup = work.lock_row(Transaction, topup_id)
    wallets.require_own_transaction(topup, user_id, TransactionType.TOPUP)
    if topup.status is TransactionStatus.SUCCEEDED:
        raise TopupAlreadyConfirmedError
    if get_topup_status(topup.status, topup.posted_at, work.now) is TransactionStatus.PENDING:
        _fail_topup(work, topup, TopupFailureReason.CANCELLED)
    return build_topup_response(work, topup)


def fail_pending_topups(work: UnitOfWork, user_id: str) -> None:
    _fail_matching_topups(work, Transaction.user_id == user_id, TopupFailureReason.CANCELLED)


@transactional
def expire_pending_topups(work: UnitOfWork) -> None:
    _fail_matching_topups(
        work, Transaction.posted_at <= work.now - TOPUP_LIFETIME, TopupFailureReason.EXPIRED
    )


def build_open_topup_parameters(work: UnitOfWork, user_id: str) -> dict[str, object]:
    return {"user_id": user_id, "expiry_cutoff": work.now - TOPUP_LIFETIME}


def build_topup_response(work: UnitOfWork, topup: Transaction) -> TopupResponse:
    status = get_topup_status(topup.status, topup.posted_at, work.now)
    return TopupResponse(
        id=topup.id,
        user_id=topup.user_id,
        branch_id=topup.branch_id,
        order_id=topup.order_id,
        type=topup.type,
        status=status,
        failure_reason=topup.failure_reason
        if status is topup.status
        else TopupFailureReason.EXPIRED,
        amount_cents=topup.amount_cents,
        balance_after_cents=topup.balance_after_cents,
        created_at=topup.created_at,
        posted_at=topup.posted_at,
        code=topup.topup_code if status is TransactionStatus.PENDING else None,
        expires_at=topup.created_at + TOPUP_LIFETIME,
        salon_name=topup.branch.salon.name if topup.branch else None,
    )


def _fail_matching_topups(
    work: UnitOfWork, condition: ColumnElement[bool], reason: TopupFailureReason
) -> None:
    topup_ids = work.session.scalars(select(Transaction.id).where(_IS_PENDING_TOPUP, condition))
    for topup_id in topup_ids.all():
        topup = work.lock_row(Transaction, topup_id)
        if topup.status is TransactionStatus.PENDING:
            _fail_topup(work, topup, reason)


def _fail_topup(work: UnitOfWork, topup: Transaction, reason: TopupFailureReason) -> None:
    topup.status = TransactionStatus.FAILED
    topup.failure_reason = reason
    work.publish_after_commit(get_summary_channel(topup.user_id))
