"""The operator's writes. Each one appends to the audit log."""

from sqlalchemy import select

from plait.enums import AuditAction, TransactionType
from plait.errors.base import NotFoundError
from plait.errors.operator import DuplicateReferenceError, RefundRequestPaidError
from plait.models.settlement import SalonAccount, SettlementEntry
from plait.models.wallets import RefundRequest, Transaction
from plait.schemas.operator import (
    PayoutResponse,
    TransferDirection,
    TransferRequest,
    UpdateSalonTermsRequest,
)
from plait.schemas.settlement import SalonPositionResponse
from plait.services import access, audit, ledger
from plait.services.idempotency import idempotent
from plait.services.salon_positions import build_position_response
from plait.services.unit_of_work import UnitOfWork, transactional


@transactional
def update_salon_terms(
    work: UnitOfWork, *, user_id: str, salon_id: str, request: UpdateSalonTermsRequest
) -> SalonPositionResponse:
    access.require_operator(work, user_id)
    # Payments read `participating` under this lock, so none can commit after a suspension.
    account = work.lock_row(SalonAccount, salon_id)
    if request.participating is not None:
        _set_participating(work, user_id, account, request.participating)
    if request.credit_limit_cents is not None:
        _set_credit_limit(work, user_id, account, request.credit_limit_cents)
    return build_position_response(account)


@idempotent
def record_transfer(
    work: UnitOfWork, *, user_id: str, salon_id: str, request: TransferRequest
) -> SalonPositionResponse:
    access.require_operator(work, user_id)
    account = work.lock_row(SalonAccount, salon_id)
    _check_reference_unused(work, request.reference)

    is_from_salon = request.direction is TransferDirection.FROM_SALON
    amount_cents = request.amount_cents if is_from_salon else -request.amount_cents
    ledger.record_transfer(work, salon_id, amount_cents, request.reference)
    audit.record_action(
        work,
        AuditAction.TRANSFER_RECORDED,
        salon_id=salon_id,
        actor_id=user_id,
        detail=request.reference,
        amount_cents=amount_cents,
    )
    return build_position_response(account)


@idempotent
def record_payout(
    work: UnitOfWork, *, user_id: str, transaction_id: str, reference: str
) -> PayoutResponse:
    """Complete a refund request and erase its contact address."""
    access.require_operator(work, user_id)
    refund = work.lock_row(Transaction, transaction_id)
    if refund.type is not TransactionType.REFUND or refund.order_id is not None:
        raise NotFoundError
    refund_request = work.session.get(RefundRequest, transaction_id)
    if refund_request is None:
        raise RefundRequestPaidError
    _check_reference_unused(work, reference)

    ledger.record_refund_payout(work, refund, reference)
    work.session.delete(refund_request)
    amount_cents = -refund.amount_cents
    audit.record_action(
        work,
        AuditAction.REFUND_REQUEST_PAID,
        salon_id=None,
        actor_id=user_id,
        subject_user_id=refund.user_id,
        detail=reference,
        amount_cents=amount_cents,
    )
    return PayoutResponse(transaction_id=refund.id, amount_cents=amount_cents, reference=reference)


def _set_participating(
    work: UnitOfWork, user_id: str, account: SalonAccount, participating: bool
) -> None:
    if participating == account.salon.participating:
        return
    account.salon.participating = participating
    action = AuditAction.SALON_RESTORED if participating else AuditAction.SALON_SUSPENDED
    audit.record_action(work, action, salon_id=account.salon_id, actor_id=user_id)


def _set_credit_limit(
    work: UnitOfWork, user_id: str, account: SalonAccount, limit_cents: int
) -> None:
    if limit_cents == account.credit_limit_cents:
        return
    audit.record_action(
        work,
        AuditAction.CREDIT_LIMIT_CHANGED,
        salon_id=account.salon_id,
        actor_id=user_id,
        amount_cents=limit_cents,
        previous_amount_cents=account.credit_limit_cents,
    )
    account.credit_limit_cents = limit_cents


def _check_reference_unused(work: UnitOfWork, reference: str) -> None:
    if work.session.scalar(select(SettlementEntry.id).filter_by(reference=reference)):
        raise DuplicateReferenceError
