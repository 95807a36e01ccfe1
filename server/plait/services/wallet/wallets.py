"""Lookups and checks shared by the wallet services."""

from plait.enums import TransactionType
from plait.errors.base import NotFoundError
from plait.errors.ledger import AccountDeletedError
from plait.models.wallets import Transaction, Wallet
from plait.services.common.unit_of_work import UnitOfWork


def lock_open_wallet(work: UnitOfWork, user_id: str) -> Wallet:
    """Lock the wallet, and raise if its account was deleted during this request."""
    wallet = work.lock_row(Wallet, user_id)
    if wallet.closed_at:
        raise AccountDeletedError
    return wallet


def require_own_transaction(
    transaction: Transaction, user_id: str, expected_type: TransactionType
) -> None:
    if transaction.user_id != user_id or transaction.type is not expected_type:
        raise NotFoundError
