"""A customer's request to have the whole balance paid out by the operator."""

from plait.context import AppContext
from plait.enums import TransactionType
from plait.errors.wallet import ZeroBalanceError
from plait.models.wallets import RefundRequest, Transaction
from plait.schemas.wallet import WalletTransactionResponse
from plait.services import ledger, pin_reset_limits, wallets
from plait.services.idempotency import IdempotencyKey, has_stored_response, idempotent
from plait.services.pin_verification import verify_pin
from plait.services.unit_of_work import UnitOfWork, read_only


def request_refund(
    context: AppContext, key: IdempotencyKey, *, user_id: str, pin: str
) -> WalletTransactionResponse:
    if not has_stored_response(context, key):
        verify_pin(context, user_id=user_id, pin=pin)
    return _commit_refund_request(context, key, user_id)


@read_only
def get_refund(work: UnitOfWork, *, user_id: str, transaction_id: str) -> WalletTransactionResponse:
    refund = work.get_row(Transaction, transaction_id)
    wallets.require_own_transaction(refund, user_id, TransactionType.REFUND)
    return WalletTransactionResponse.model_validate(refund)


def create_refund_request(work: UnitOfWork, user_id: str) -> Transaction:
    """Move the balance into a pending refund. The caller has verified the PIN."""
    wallet = wallets.lock_open_wallet(work, user_id)
    if wallet.balance_cents == 0:
        raise ZeroBalanceError
    pin_reset_limits.check_refund_request_allowed(wallet, work.now)

    refund = ledger.record_refund_request(work, user_id)
    contact_email = wallets.get_holder_email(work, user_id)
    work.insert_row(
        RefundRequest(transaction_id=refund.id, contact_email=contact_email, created_at=work.now)
    )
    return refund


@idempotent
def _commit_refund_request(work: UnitOfWork, user_id: str) -> WalletTransactionResponse:
    return WalletTransactionResponse.model_validate(create_refund_request(work, user_id))
