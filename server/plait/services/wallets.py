"""Lookups that refuse a wallet whose account was deleted during the request."""

from plait.errors.ledger import AccountDeletedError
from plait.models.users import User
from plait.models.wallets import Wallet
from plait.services.unit_of_work import UnitOfWork


def lock_open_wallet(work: UnitOfWork, user_id: str) -> Wallet:
    wallet = work.lock_row(Wallet, user_id)
    if wallet.closed_at:
        raise AccountDeletedError
    return wallet


def get_holder_email(work: UnitOfWork, user_id: str) -> str:
    email = work.get_row(User, user_id).email
    if email is None:
        raise AccountDeletedError
    return email
