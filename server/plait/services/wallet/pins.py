"""Setting, changing and resetting the payment password (PIN)."""

from plait.context import AppContext
from plait.enums import EmailCodePurpose
from plait.errors.pins import CurrentPinRequiredError
from plait.schemas.pins import ResetPinRequest, SetPinRequest
from plait.services.accounts import email_codes
from plait.services.common.channels import get_summary_channel
from plait.services.common.unit_of_work import UnitOfWork, read_only, transactional
from plait.services.wallet import pin_reset_limits, wallets
from plait.services.wallet.pin_verification import hash_pin, verify_pin

_get_holder_email = read_only(wallets.get_holder_email)


def set_pin(context: AppContext, *, user_id: str, request: SetPinRequest) -> None:
    if request.current_pin:
        verify_pin(context, user_id=user_id, pin=request.current_pin)
    pin_hash = hash_pin(context, request.pin)
    _store_pin(context, user_id, pin_hash, can_replace=request.current_pin is not None)


def send_reset_code(context: AppContext, *, user_id: str, ip_address: str) -> None:
    email_codes.send_code(
        context,
        email=_get_holder_email(context, user_id),
        purpose=EmailCodePurpose.PIN_RESET,
        ip_address=ip_address,
    )


def reset_pin(
    context: AppContext, *, user_id: str, request: ResetPinRequest, ip_address: str
) -> None:
    """Replace the PIN without the current one. A lock and the failure count stay as they are."""
    email_codes.consume_code(
        context,
        email=_get_holder_email(context, user_id),
        purpose=EmailCodePurpose.PIN_RESET,
        code=request.code,
        ip_address=ip_address,
    )
    _store_reset_pin(context, user_id, hash_pin(context, request.pin))


@transactional
def _store_pin(work: UnitOfWork, user_id: str, pin_hash: str, *, can_replace: bool) -> None:
    wallet = wallets.lock_open_wallet(work, user_id)
    if wallet.pin_hash and not can_replace:
        raise CurrentPinRequiredError
    wallet.pin_hash = pin_hash
    work.publish_after_commit(get_summary_channel(user_id))


@transactional
def _store_reset_pin(work: UnitOfWork, user_id: str, pin_hash: str) -> None:
    wallet = wallets.lock_open_wallet(work, user_id)
    wallet.pin_hash = pin_hash
    pin_reset_limits.start_limits(wallet, work.now)
    work.publish_after_commit(get_summary_channel(user_id))
