"""Entries for money that moved at the operator's bank: transfers and completed withdrawals."""

from sqlalchemy import func, select

from plait.enums import SettlementKind, TransactionStatus
from plait.errors.operator import DuplicateReferenceError, EntryAlreadyReversedError
from plait.models.settlement import BankReference, SalonAccount, SettlementEntry
from plait.models.wallets import Transaction
from plait.services.common.channels import get_summary_channel
from plait.services.common.unit_of_work import UnitOfWork
from plait.services.ledger import credit_warnings


def reserve_reference(work: UnitOfWork, reference: str, *, run_id: str | None = None) -> None:
    """Call before recording entries under `reference`. Only the run `run_id` may use it again."""
    work.retry_on_key_violation()
    reservation = work.lock_optional_row(BankReference, reference)
    if reservation is None:
        work.insert_row(BankReference(reference=reference, run_id=run_id))
    elif run_id is None or reservation.run_id != run_id:
        raise DuplicateReferenceError


def record_transfer(
    work: UnitOfWork, account: SalonAccount, amount_cents: int, reference: str
) -> SettlementEntry:
    """Post to the locked `account`. `amount_cents` is positive from the salon to the operator."""
    _apply_transfer(work, account, amount_cents)
    entry = SettlementEntry(
        kind=SettlementKind.TRANSFER,
        salon_id=account.salon_id,
        salon_cents=amount_cents,
        operator_cash_cents=amount_cents,
        reference=reference,
        created_at=work.now,
    )
    work.session.add(entry)
    return entry


def reverse_transfer(work: UnitOfWork, account: SalonAccount, entry: SettlementEntry) -> None:
    """Reverse the transfer `entry` of the locked `account`."""
    _append_reversal(work, entry)
    _apply_transfer(work, account, -entry.salon_cents)


def record_withdrawal_completion(
    work: UnitOfWork, transaction: Transaction, reference: str
) -> SettlementEntry:
    """Record that the operator paid out the locked, pending `transaction`."""
    kind = SettlementKind.WITHDRAWAL_COMPLETION
    earlier_entry_count = select(func.count()).where(
        SettlementEntry.transaction_id == transaction.id, SettlementEntry.kind == kind
    )
    _set_withdrawal_status(work, transaction, TransactionStatus.SUCCEEDED)
    return work.insert_row(
        SettlementEntry(
            kind=kind,
            transaction_id=transaction.id,
            sequence_number=work.session.scalars(earlier_entry_count).one(),
            pending_withdrawal_cents=transaction.amount_cents,
            operator_cash_cents=transaction.amount_cents,
            reference=reference,
            created_at=work.now,
        )
    )


def reverse_withdrawal_completion(
    work: UnitOfWork, transaction: Transaction, entry: SettlementEntry
) -> None:
    """Reverse `entry`, which completed the locked `transaction`."""
    _append_reversal(work, entry)
    _set_withdrawal_status(work, transaction, TransactionStatus.PENDING)


def _apply_transfer(work: UnitOfWork, account: SalonAccount, amount_cents: int) -> None:
    account.owed_cents += amount_cents
    account.transferred_cents += amount_cents
    credit_warnings.reset_warning(work, account)


def _set_withdrawal_status(
    work: UnitOfWork, transaction: Transaction, status: TransactionStatus
) -> None:
    transaction.status = status
    work.publish_after_commit(get_summary_channel(transaction.user_id))


def _append_reversal(work: UnitOfWork, entry: SettlementEntry) -> None:
    if not entry.is_in_effect:
        raise EntryAlreadyReversedError
    assert entry.reference is not None
    # Serializes the reversals of one run's transfers, so that the last one frees the reference.
    reservation = work.lock_row(BankReference, entry.reference)
    reversal = SettlementEntry(
        kind=entry.kind,
        salon_id=entry.salon_id,
        transaction_id=entry.transaction_id,
        sequence_number=entry.sequence_number + 1,
        salon_cents=-entry.salon_cents,
        pending_withdrawal_cents=-entry.pending_withdrawal_cents,
        operator_cash_cents=-entry.operator_cash_cents,
        reference=entry.reference,
        reversed_entry_id=entry.id,
        created_at=work.now,
    )
    work.insert_row(reversal)
    counts = select(func.count(), func.count(SettlementEntry.reversed_entry_id)).where(
        SettlementEntry.reference == entry.reference
    )
    entry_count, reversal_count = work.session.execute(counts).one()
    if entry_count == 2 * reversal_count:
        work.session.delete(reservation)
