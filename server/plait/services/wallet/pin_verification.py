"""Hashing and attempt-limited verification of the payment password (PIN)."""

import hmac
import logging
import math
import os
from datetime import datetime, timedelta
from threading import BoundedSemaphore

from passlib.context import CryptContext

from plait.context import AppContext
from plait.errors.base import RefusalError
from plait.errors.pins import PinLockedError, PinNotSetError, PinRequiredError, WrongPinError
from plait.models.wallets import Wallet
from plait.services.common.channels import get_summary_channel
from plait.services.common.unit_of_work import UnitOfWork, read_only, transactional

MAX_PIN_ATTEMPTS = 5
PIN_LOCK_DURATION = timedelta(minutes=30)
# Unlimited parallel hashing would occupy every core and stall all other requests.
MAX_PARALLEL_HASHES = max(1, (os.cpu_count() or 1) // 2)

# passlib 1.7 logs a harmless traceback when it looks up the version of bcrypt 4.
logging.getLogger("passlib").setLevel(logging.ERROR)

_hashing_slots = BoundedSemaphore(MAX_PARALLEL_HASHES)
_bcrypt = CryptContext(schemes=["bcrypt"], bcrypt__rounds=10)


def hash_pin(context: AppContext, pin: str) -> str:
    """Return the value for `Wallet.pin_hash`. Call it outside any transaction."""
    with _hashing_slots:
        return _bcrypt.hash(apply_pepper(context, pin))


def verify_pin(context: AppContext, *, user_id: str, pin: str) -> None:
    """Raise unless `pin` is correct and the wallet is unlocked. Call it outside any transaction."""
    pin_hash = _get_pin_hash(context, user_id)
    with _hashing_slots:
        is_correct = _bcrypt.verify(apply_pepper(context, pin), pin_hash)
    # Raised outside the transaction, so that the failure count is committed.
    if refusal := _record_attempt(context, user_id, is_correct=is_correct):
        raise refusal


def verify_pin_if_set(context: AppContext, *, user_id: str, pin: str | None) -> None:
    """Like `verify_pin`, but `pin` may be None when the wallet has no PIN."""
    if pin is not None:
        verify_pin(context, user_id=user_id, pin=pin)
    elif _has_pin(context, user_id):
        raise PinRequiredError


@read_only
def _has_pin(work: UnitOfWork, user_id: str) -> bool:
    return work.get_row(Wallet, user_id).pin_hash is not None


@read_only
def _get_pin_hash(work: UnitOfWork, user_id: str) -> str:
    wallet = work.get_row(Wallet, user_id)
    if wallet.pin_hash is None:
        raise PinNotSetError
    if lock_error := _get_lock_error(wallet, work.now):
        raise lock_error
    return wallet.pin_hash


@transactional
def _record_attempt(work: UnitOfWork, user_id: str, *, is_correct: bool) -> RefusalError | None:
    """Count the attempt under the wallet lock, so parallel guesses share MAX_PIN_ATTEMPTS."""
    wallet = work.lock_row(Wallet, user_id)
    if lock_error := _get_lock_error(wallet, work.now):
        return lock_error
    if is_correct:
        wallet.pin_fail_count = 0
        return None

    wallet.pin_fail_count += 1
    if wallet.pin_fail_count < MAX_PIN_ATTEMPTS:
        return WrongPinError(attempts_left=MAX_PIN_ATTEMPTS - wallet.pin_fail_count)
    wallet.pin_fail_count = 0
    wallet.pin_locked_until = work.now + PIN_LOCK_DURATION
    work.publish_after_commit(get_summary_channel(user_id))
    return _get_lock_error(wallet, work.now)


def _get_lock_error(wallet: Wallet, now: datetime) -> PinLockedError | None:
    if wallet.pin_locked_until is None or wallet.pin_locked_until <= now:
        return None
    return PinLockedError(
        locked_until=wallet.pin_locked_until.isoformat(),
        minutes_left=math.ceil((wallet.pin_locked_until - now) / timedelta(minutes=1)),
    )


def apply_pepper(context: AppContext, pin: str) -> str:
    """Key the PIN with a secret: a million values are easy to search in a leaked database."""
    pepper = context.settings.pin_pepper.get_secret_value().encode()
    return hmac.digest(pepper, pin.encode(), "sha256").hex()
