"""Setting, changing and resetting the payment password (PIN)."""

from plait.context import AppContext
from plait.enums import EmailCodePurpose
from plait.errors.pins import CurrentPinRequiredError, PinAlreadySavedError, WrongPinError
from plait.interfaces import Email
from plait.schemas.pins import ResetPinRequest, SetPinRequest
from plait.services.accounts import email_codes, users
from plait.services.common.channels import get_summary_channel
from plait.services.common.idempotency import IdempotencyKey, idempotent, is_key_committed
from plait.services.common.operator_emails import send_signed_email
from plait.services.common.unit_of_work import UnitOfWork, read_only
from plait.services.wallet import pin_reset_limits, wallets
from plait.services.wallet.pin_verification import hash_pin, verify_pin


def set_pin(
    context: AppContext, key: IdempotencyKey, *, user_id: str, request: SetPinRequest
) -> None:
    if is_key_committed(context, key):
        _check_repeated_pin(context, user_id, request.pin)
        return
    if request.current_pin:
        verify_pin(context, user_id=user_id, pin=request.current_pin)
    pin_hash = hash_pin(context, request.pin)
    _store_pin(context, key, user_id, pin_hash, can_replace=request.current_pin is not None)


def send_reset_code(context: AppContext, *, user_id: str, ip_address: str) -> None:
    email_codes.send_code(
        context,
        email=_get_account_email(context, user_id),
        purpose=EmailCodePurpose.PIN_RESET,
        ip_address=ip_address,
    )


def reset_pin(
    context: AppContext,
    key: IdempotencyKey,
    *,
    user_id: str,
    request: ResetPinRequest,
    ip_address: str,
) -> None:
    """Replace the PIN without the current one. It clears the failure count, but never a lock."""
    if is_key_committed(context, key):
        _check_repeated_pin(context, user_id, request.pin)
        return
    email_codes.consume_code(
        context,
        email=_get_account_email(context, user_id),
        purpose=EmailCodePurpose.PIN_RESET,
        code=request.code,
        ip_address=ip_address,
    )
    _store_reset_pin(context, key, user_id, hash_pin(context, request.pin))


def _check_repeated_pin(context: AppContext, user_id: str, pin: str) -> None:
    """Raise unless `pin` is the stored PIN, because a key's fingerprint excludes it."""
    try:
        verify_pin(context, user_id=user_id, pin=pin)
    except WrongPinError as error:
        raise PinAlreadySavedError from error


@read_only
def _get_account_email(work: UnitOfWork, user_id: str) -> str:
    return users.get_account_email(work, user_id)


def _load_empty_response(work: UnitOfWork, actor_id: str, result_id: str) -> None:
    """A PIN change answers 204."""


@idempotent(_load_empty_response)
def _store_pin(work: UnitOfWork, user_id: str, pin_hash: str, *, can_replace: bool) -> str:
    wallet = wallets.lock_open_wallet(work, user_id)
    if wallet.pin_hash and not can_replace:
        raise CurrentPinRequiredError
    action = "changed" if wallet.pin_hash else "set"
    _notify_holder(work, user_id, f"Your Plait payment password was {action}")
    wallet.pin_hash = pin_hash
    work.publish_after_commit(get_summary_channel(user_id))
    return user_id


@idempotent(_load_empty_response)
def _store_reset_pin(work: UnitOfWork, user_id: str, pin_hash: str) -> str:
    wallet = wallets.lock_open_wallet(work, user_id)
    wallet.pin_hash = pin_hash
    wallet.pin_fail_count = 0
    pin_reset_limits.start_limits(wallet, work.now)
    _notify_holder(work, user_id, "Your Plait payment password was reset")
    work.publish_after_commit(get_summary_channel(user_id))
    return user_id


def _notify_holder(work: UnitOfWork, user_id: str, subject: str) -> None:
    body = (
        f"{subject}.\n\n"
        "If this wasn’t you, change the password of this mailbox first. Then sign in to Plait, "
        "choose “Sign out other devices” under Me, and reset your payment password."
    )
    send_signed_email(work, Email(users.get_account_email(work, user_id), subject, body))
