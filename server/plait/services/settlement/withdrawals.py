"""The operator's side of a withdrawal: its completion, and the reversal of a wrong one."""

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from plait.enums import AuditAction, SettlementKind
from plait.errors.base import NotFoundError
from plait.errors.operator import WithdrawalCompletedError, WithdrawalContactErasedError
from plait.models.settlement import SettlementEntry
from plait.models.users import User
from plait.models.wallets import Transaction, Wallet, Withdrawal
from plait.schemas.base import Page, PageQuery
from plait.schemas.operator import (
    CompletedWithdrawalResponse,
    CompleteWithdrawalRequest,
    PendingWithdrawalResponse,
)
from plait.services.common import access, audit
from plait.services.common.amounts import check_expected_amount
from plait.services.common.idempotency import idempotent
from plait.services.common.pagination import NEWEST_FIRST, fetch_page
from plait.services.common.unit_of_work import UnitOfWork, read_only
from plait.services.ledger import bank_entries

_SELECT_WITHDRAWALS = select(Withdrawal).options(joinedload(Withdrawal.transaction))


@read_only
def list_pending_withdrawals(
    work: UnitOfWork, *, actor_id: str, query: PageQuery
) -> Page[PendingWithdrawalResponse]:
    access.require_operator(work, actor_id)
    frozen_user_ids = set(
        work.session.scalars(
            select(Wallet.user_id)
            .join(Transaction, Transaction.user_id == Wallet.user_id)
            .join(Withdrawal, Withdrawal.transaction_id == Transaction.id)
            .where(Withdrawal.completed_at.is_(None), Wallet.frozen_at.is_not(None))
        )
    )

    def build_item(withdrawal: Withdrawal) -> PendingWithdrawalResponse:
        assert withdrawal.contact_email is not None
        user_id = withdrawal.transaction.user_id
        return PendingWithdrawalResponse(
            transaction_id=withdrawal.transaction_id,
            user_id=user_id,
            contact_email=withdrawal.contact_email,
            amount_cents=withdrawal.amount_cents,
            is_wallet_frozen=user_id in frozen_user_ids,
            created_at=withdrawal.created_at,
        )

    return fetch_page(
        work,
        _SELECT_WITHDRAWALS.where(Withdrawal.completed_at.is_(None)),
        query,
        sort_column=Withdrawal.created_at,
        sort_order=NEWEST_FIRST,
        id_column=Withdrawal.transaction_id,
        build_item=build_item,
    )


@read_only
def list_completed_withdrawals(
    work: UnitOfWork, *, actor_id: str, query: PageQuery
) -> Page[CompletedWithdrawalResponse]:
    access.require_operator(work, actor_id)

    def build_item(withdrawal: Withdrawal) -> CompletedWithdrawalResponse:
        assert withdrawal.completion_entry is not None
        return _build_completed_withdrawal(withdrawal, withdrawal.completion_entry)

    return fetch_page(
        work,
        _SELECT_WITHDRAWALS.where(Withdrawal.completed_at.is_not(None)).options(
            joinedload(Withdrawal.completion_entry)
        ),
        query,
        sort_column=Withdrawal.completed_at,
        sort_order=NEWEST_FIRST,
        id_column=Withdrawal.transaction_id,
        build_item=build_item,
    )


def _load_completed_withdrawal(
    work: UnitOfWork, actor_id: str, transaction_id: str
) -> CompletedWithdrawalResponse:
    """Return the latest completion, which a repeated request may find reversed."""
    access.require_operator(work, actor_id)
    statement = (
        select(SettlementEntry)
        .filter_by(
            transaction_id=transaction_id,
            kind=SettlementKind.WITHDRAWAL_COMPLETION,
            reversed_entry_id=None,
        )
        .order_by(SettlementEntry.sequence_number.desc())
        .limit(1)
    )
    entry = work.session.scalars(statement).one()
    return _build_completed_withdrawal(work.get_row(Withdrawal, transaction_id), entry)


@idempotent(_load_completed_withdrawal)
def complete_withdrawal(
    work: UnitOfWork, *, actor_id: str, transaction_id: str, request: CompleteWithdrawalRequest
) -> str:
    access.require_operator(work, actor_id)
    withdrawal = _lock_withdrawal(work, transaction_id)
    if withdrawal.completed_at:
        raise WithdrawalCompletedError
    check_expected_amount(request.expected_amount_cents, withdrawal.amount_cents)
    bank_entries.reserve_reference(work, request.reference)

    withdrawal.completion_entry = bank_entries.record_withdrawal_completion(
        work, withdrawal.transaction, request.reference
    )
    withdrawal.completed_at = work.now
    _record_action(work, AuditAction.WITHDRAWAL_COMPLETED, actor_id, withdrawal, request.reference)
    return transaction_id


def _load_empty_response(work: UnitOfWork, actor_id: str, entry_id: str) -> None:
    access.require_operator(work, actor_id)


@idempotent(_load_empty_response)
def reverse_completion(work: UnitOfWork, *, actor_id: str, entry_id: str, reason: str) -> str:
    """Make the withdrawal that `entry_id` completed pending again."""
    access.require_operator(work, actor_id)
    entry = work.get_row(SettlementEntry, entry_id)
    if entry.kind is not SettlementKind.WITHDRAWAL_COMPLETION or entry.transaction_id is None:
        raise NotFoundError
    withdrawal = _lock_withdrawal(work, entry.transaction_id)
    holder = work.get_row(User, withdrawal.transaction.user_id)
    withdrawal.contact_email = withdrawal.contact_email or holder.email
    if withdrawal.contact_email is None:
        raise WithdrawalContactErasedError

    bank_entries.reverse_withdrawal_completion(work, withdrawal.transaction, entry)
    withdrawal.completion_entry = None
    withdrawal.completed_at = None
    _record_action(work, AuditAction.WITHDRAWAL_REVERSED, actor_id, withdrawal, reason)
    return entry_id


def _lock_withdrawal(work: UnitOfWork, transaction_id: str) -> Withdrawal:
    work.lock_row(Transaction, transaction_id)
    return work.lock_row(Withdrawal, transaction_id)


def _record_action(
    work: UnitOfWork, action: AuditAction, actor_id: str, withdrawal: Withdrawal, detail: str
) -> None:
    audit.record_action(
        work,
        action,
        salon_id=None,
        actor_id=actor_id,
        subject_user_id=withdrawal.transaction.user_id,
        detail=detail,
        amount_cents=withdrawal.amount_cents,
    )


def _build_completed_withdrawal(
    withdrawal: Withdrawal, entry: SettlementEntry
) -> CompletedWithdrawalResponse:
    assert entry.reference is not None
    return CompletedWithdrawalResponse(
        transaction_id=withdrawal.transaction_id,
        entry_id=entry.id,
        contact_email=withdrawal.contact_email,
        amount_cents=withdrawal.amount_cents,
        reference=entry.reference,
        completed_at=entry.created_at,
    )
