"""A customer's request to have the whole balance paid out by the operator."""

from sqlalchemy import exists, select

from plait.context import AppContext
from plait.enums import TransactionStatus, TransactionType
from plait.errors.pins import PinResetWithdrawalBlockedError
from plait.errors.wallet import ZeroBalanceError
from plait.models.wallets import Transaction, Withdrawal
from plait.schemas.wallet import WalletTransactionResponse, WithdrawalRequest
from plait.services.accounts import users
from plait.services.common.aggregates import build_integer_sum
from plait.services.common.amounts import check_expected_amount
from plait.services.common.idempotency import IdempotencyKey, idempotent, is_key_committed
from plait.services.common.unit_of_work import UnitOfWork, read_only
from plait.services.ledger import ledger
from plait.services.wallet import pin_reset_limits, wallets
from plait.services.wallet.pin_verification import verify_pin


def request_withdrawal(
    context: AppContext, key: IdempotencyKey, *, user_id: str, request: WithdrawalRequest
) -> WalletTransactionResponse:
    if not is_key_committed(context, key):
        verify_pin(context, user_id=user_id, pin=request.pin)
    return _commit_withdrawal(context, key, user_id, request.expected_amount_cents)


@read_only
def get_withdrawal(
    work: UnitOfWork, *, user_id: str, transaction_id: str
) -> WalletTransactionResponse:
    return _load_withdrawal(work, user_id, transaction_id)


def create_withdrawal(work: UnitOfWork, user_id: str) -> Transaction:
    """Move the balance into a pending withdrawal. The caller has verified the PIN."""
    wallet = wallets.lock_open_wallet(work, user_id)
    if wallet.balance_cents == 0:
        raise ZeroBalanceError
    pin_reset_limits.check_no_recent_reset(wallet, work.now, PinResetWithdrawalBlockedError)

    transaction = ledger.record_withdrawal_request(work, user_id)
    contact_email = users.get_account_email(work, user_id)
    work.insert_row(
        Withdrawal(transaction_id=transaction.id, contact_email=contact_email, created_at=work.now)
    )
    return transaction


def sum_pending_cents(work: UnitOfWork, user_id: str) -> int:
    statement = select(build_integer_sum(-Transaction.amount_cents)).where(
        Transaction.user_id == user_id,
        Transaction.type == TransactionType.REFUND,
        Transaction.status == TransactionStatus.PENDING,
    )
    return work.session.scalars(statement).one()


def has_stored_contact_email(work: UnitOfWork, user_id: str) -> bool:
    has_contact_email = exists().where(
        Transaction.user_id == user_id,
        Withdrawal.transaction_id == Transaction.id,
        Withdrawal.contact_email.is_not(None),
    )
    return work.session.scalars(select(has_contact_email)).one()


def _load_withdrawal(
    work: UnitOfWork, user_id: str, transaction_id: str
) -> WalletTransactionResponse:
    transaction = work.get_row(Transaction, transaction_id)
    wallets.require_own_transaction(transaction, user_id, TransactionType.REFUND)
    return WalletTransactionResponse.model_validate(transaction)


@idempotent(_load_withdrawal)
def _commit_withdrawal(work: UnitOfWork, user_id: str, expected_cents: int | None) -> str:
    transaction = create_withdrawal(work, user_id)
    check_expected_amount(expected_cents, -transaction.amount_cents)
    return transaction.id
