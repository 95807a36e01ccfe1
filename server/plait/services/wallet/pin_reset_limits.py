"""Limits that follow a PIN reset, because access to a phone usually includes its mailbox."""

import math
from datetime import datetime, timedelta

from sqlalchemy import select

from plait.enums import PaymentSource, TransactionType
from plait.errors.base import RefusalError
from plait.errors.codes import ErrorDetails
from plait.errors.pins import PinResetPaymentLimitError
from plait.models.orders import Order
from plait.models.wallets import Transaction, Wallet
from plait.services.common.aggregates import build_integer_sum
from plait.services.common.amounts import format_money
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


def calculate_remaining_cents(work: UnitOfWork, wallet: Wallet) -> int:
    """Return what `wallet` can still pay during its limited period."""
    return max(0, PAYMENT_LIMIT_CENTS - _sum_limited_payments(work, wallet))


def check_payment_limit(work: UnitOfWork, wallet: Wallet, amount_cents: int) -> None:
    """Raise if paying `amount_cents` would exceed the limit. A payment must lock `wallet` first."""
    limit_end = get_limit_end(wallet, work.now)
    if limit_end is None:
        return
    remaining_cents = calculate_remaining_cents(work, wallet)
    if amount_cents > remaining_cents:
        details: ErrorDetails = {
            "limit": format_money(work, PAYMENT_LIMIT_CENTS),
            "remaining": format_money(work, remaining_cents),
            "remaining_cents": remaining_cents,
        }
        raise PinResetPaymentLimitError(**details | _describe_limit_end(limit_end, work.now))


def check_no_recent_reset(wallet: Wallet, now: datetime, error_type: type[RefusalError]) -> None:
    if limit_end := get_limit_end(wallet, now):
        raise error_type(**_describe_limit_end(limit_end, now))


def _describe_limit_end(limit_end: datetime, now: datetime) -> ErrorDetails:
    hours_left = math.ceil((limit_end - now) / timedelta(hours=1))
    return {"limited_until": limit_end.isoformat(), "hours_left": hours_left}


def _get_limit_start(wallet: Wallet) -> datetime | None:
    return wallet.first_pin_reset_at or wallet.pin_reset_at


def _sum_limited_payments(work: UnitOfWork, wallet: Wallet) -> int:
    """Sum the balance payments, and the service card uses at their member price."""
    balance_cents = select(build_integer_sum(-Transaction.amount_cents)).where(
        Transaction.user_id == wallet.user_id,
        Transaction.type.in_([TransactionType.PAYMENT, TransactionType.CARD_PURCHASE]),
        Transaction.posted_at >= _get_limit_start(wallet),
    )
    card_use_cents = select(build_integer_sum(Order.member_total_cents)).where(
        Order.user_id == wallet.user_id,
        Order.paid_by == PaymentSource.SERVICE_CARD,
        Order.paid_at >= _get_limit_start(wallet),
    )
    return sum(work.session.scalars(total).one() for total in (balance_cents, card_use_cents))
