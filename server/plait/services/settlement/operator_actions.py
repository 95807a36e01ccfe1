"""The operator's writes. Each one appends to the audit log."""

from sqlalchemy import select

from plait.enums import AuditAction, SettlementKind, TransactionType
from plait.errors.base import NotFoundError
from plait.errors.operator import DuplicateReferenceError, WithdrawalCompletedError
from plait.models.settlement import SalonAccount, SettlementEntry
from plait.models.wallets import Transaction, Withdrawal
from plait.schemas.operator import (
    CompletedWithdrawalResponse,
    TransferDirection,
    TransferRequest,
    UpdateSalonTermsRequest,
)
from plait.schemas.settlement import SettlementBalanceResponse
from plait.services.common import access, audit
from plait.services.common.idempotency import idempotent
from plait.services.common.unit_of_work import UnitOfWork, transactional
from plait.services.ledger import ledger
from plait.services.settlement.balances import build_settlement_balance_response


@transactional
def update_salon_terms(
    work: UnitOfWork, *, actor_id: str, salon_id: str, request: UpdateSalonTermsRequest
) -> SettlementBalanceResponse:
    access.require_operator(work, actor_id)
    # Payments read `participating` under this lock, so none can commit after a suspension.
    account = work.lock_row(SalonAccount, salon_id)
    if request.participating is not None:
        _set_participating(work, actor_id, account, request.participating)
    if request.credit_limit_cents is not None:
        _set_credit_limit(work, actor_id, account, request.credit_limit_cents)
    return build_settlement_balance_response(account)


def _load_settlement_balance(
    work: UnitOfWork, actor_id: str, salon_id: str
) -> SettlementBalanceResponse:
    access.require_operator(work, actor_id)
    return build_settlement_balance_response(work.get_row(SalonAccount, salon_id))


@idempotent(_load_settlement_balance)
def record_transfer(
    work: UnitOfWork, *, actor_id: str, salon_id: str, request: TransferRequest
) -> str:
    access.require_operator(work, actor_id)
    work.lock_row(SalonAccount, salon_id)
    _check_reference_unused(work, request.reference)

    is_from_salon = request.direction is TransferDirection.FROM_SALON
    amount_cents = request.amount_cents if is_from_salon else -request.amount_cents
    ledger.record_transfer(work, salon_id, amount_cents, request.reference)
    audit.record_action(
        work,
        AuditAction.TRANSFER_RECORDED,
        salon_id=salon_id,
        actor_id=actor_id,
        detail=request.reference,
        amount_cents=amount_cents,
    )
    return salon_id


def _load_completed_withdrawal(
    work: UnitOfWork, actor_id: str, transaction_id: str
) -> CompletedWithdrawalResponse:
    access.require_operator(work, actor_id)
    statement = select(
        SettlementEntry.transaction_id,
        (-SettlementEntry.operator_cash_cents).label("amount_cents"),
        SettlementEntry.reference,
    ).filter_by(transaction_id=transaction_id, kind=SettlementKind.WITHDRAWAL_COMPLETION)
    return CompletedWithdrawalResponse.model_validate(work.session.execute(statement).one())


@idempotent(_load_completed_withdrawal)
def complete_withdrawal(
    work: UnitOfWork, *, actor_id: str, transaction_id: str, reference: str
) -> str:
    """Complete a withdrawal and erase its contact address."""
    access.require_operator(work, actor_id)
    transaction = work.lock_row(Transaction, transaction_id)
    if transaction.type is not TransactionType.REFUND or transaction.order_id is not None:
        raise NotFoundError
    withdrawal = work.session.get(Withdrawal, transaction_id)
    if withdrawal is None:
        raise WithdrawalCompletedError
    _check_reference_unused(work, reference)

    ledger.record_withdrawal_completion(work, transaction, reference)
    work.session.delete(withdrawal)
    amount_cents = -transaction.amount_cents
    audit.record_action(
        work,
        AuditAction.WITHDRAWAL_COMPLETED,
        salon_id=None,
        actor_id=actor_id,
        subject_user_id=transaction.user_id,
        detail=reference,
        amount_cents=amount_cents,
    )
    return transaction_id


def _set_participating(
    work: UnitOfWork, actor_id: str, account: SalonAccount, participating: bool
) -> None:
    if participating == account.salon.participating:
        return
    account.salon.participating = participating
    action = AuditAction.SALON_RESTORED if participating else AuditAction.SALON_SUSPENDED
    audit.record_action(work, action, salon_id=account.salon_id, actor_id=actor_id)


def _set_credit_limit(
    work: UnitOfWork, actor_id: str, account: SalonAccount, limit_cents: int
) -> None:
    if limit_cents == account.credit_limit_cents:
        return
    audit.record_action(
        work,
        AuditAction.CREDIT_LIMIT_CHANGED,
        salon_id=account.salon_id,
        actor_id=actor_id,
        amount_cents=limit_cents,
        previous_amount_cents=account.credit_limit_cents,
    )
    account.credit_limit_cents = limit_cents


def _check_reference_unused(work: UnitOfWork, reference: str) -> None:
    if work.session.scalar(select(SettlementEntry.id).filter_by(reference=reference)):
        raise DuplicateReferenceError
