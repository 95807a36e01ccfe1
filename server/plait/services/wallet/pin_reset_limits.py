"""Limits that follow a PIN reset, because access to a phone usually includes its mailbox."""

from datetime import datetime, timedelta

from sqlalchemy import select

from plait.enums import TransactionType
from plait.errors.pins import PinResetPaymentLimitError, PinResetWithdrawalBlockedError
from plait.models.wallets import Transaction, Wallet
from plait.services.common.aggregates import build_integer_sum
from plait.services.common.unit_of_work import UnitOfWork

LIMIT_DURATION = timedelta(hours=24)
PAYMENT_LIMIT_CENTS = 30_000


def start_limits(wallet: Wallet, now: datetime) -> None:
    """Limit the locked `wallet`. A repeated reset extends the period but grants no new amount."""
    wallet.first_pin_reset_at = _get_limit_start(wallet) if get_limit_end(wallet, now) else None
    wallet.pin_reset_at = now


def get_limit_end(wallet: Wallet, now: datetime) -> datetime | None:
    """Return the end of the limited period, or None when no limit applies at `now`."""
    if wallet.pin_reset_at is None or now >= wallet.pin_reset_at + LIMIT_DURATION:
        return None
    return wallet.pin_reset_at + LIMIT_DURATION


def check_payment_limit(work: UnitOfWork, wallet: Wallet, amount_cents: int) -> None:
    """Raise if paying `amount_cents` would exceed the limit. A payment must lock `wallet` first."""
    limit_end = get_limit_end(wallet, work.now)
    if limit_end is None:
        return
    remaining_cents = max(0, PAYMENT_LIMIT_CENTS - _sum_limited_payments(work, wallet))
    if amount_cents > remaining_cents:
        raise PinResetPaymentLimitError(
            limit=f"{PAYMENT_LIMIT_CENTS // 100} {work.context.settings.currency_code}",
            remaining_cents=remaining_cents,
            limited_until=limit_end.isoformat(),
        )


def check_withdrawal_allowed(wallet: Wallet, now: datetime) -> None:
    if limit_end := get_limit_end(wallet, now):
        raise PinResetWithdrawalBlockedError(limited_until=limit_end.isoformat())


def _get_limit_start(wallet: Wallet) -> datetime | None:
    return wallet.first_pin_reset_at or wallet.pin_reset_at


def _sum_limited_payments(work: UnitOfWork, wallet: Wallet) -> int:
    statement = select(build_integer_sum(-Transaction.amount_cents)).where(
        Transaction.user_id == wallet.user_id,
        Transaction.type.in_([TransactionType.PAYMENT, TransactionType.CARD_PURCHASE]),
        Transaction.posted_at >= _get_limit_start(wallet),
    )
    return work.session.scalars(statement).one()
