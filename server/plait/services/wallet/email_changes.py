"""A user's own change of email address. It needs the PIN, because the address can reset it."""

from plait.context import AppContext
from plait.enums import EmailCodePurpose
from plait.errors.account import SameEmailError
from plait.errors.pins import PinResetEmailChangeBlockedError
from plait.models.users import User
from plait.models.wallets import Wallet
from plait.schemas.auth import ChangeEmailRequest
from plait.schemas.users import UserResponse
from plait.services.accounts import email_changes, email_codes, users
from plait.services.accounts.auth import AuthenticatedUser
from plait.services.common.unit_of_work import UnitOfWork, read_only, transactional
from plait.services.ledger import ledger
from plait.services.wallet import pin_reset_limits
from plait.services.wallet.pin_verification import verify_pin_if_set


def send_change_code(context: AppContext, *, user_id: str, email: str, ip_address: str) -> None:
    """Email a code to `email`. Only its holder learns whether another account uses it."""
    _check_change_allowed(context, user_id, email)
    email_codes.send_code(
        context, email=email, purpose=EmailCodePurpose.EMAIL_CHANGE, ip_address=ip_address
    )


def change_own_email(
    context: AppContext, *, user: AuthenticatedUser, request: ChangeEmailRequest, ip_address: str
) -> UserResponse:
    profile = users.get_profile(context, user_id=user.id)
    # A repeat after a lost response, whose code is already used.
    if profile.email == request.email:
        return profile

    _check_change_allowed(context, user.id, request.email)
    verify_pin_if_set(context, user_id=user.id, pin=request.pin)
    email_codes.consume_code(
        context,
        email=request.email,
        purpose=EmailCodePurpose.EMAIL_CHANGE,
        code=request.code,
        ip_address=ip_address,
    )
    return _commit_change(context, user, request.email)


@read_only
def _check_change_allowed(work: UnitOfWork, user_id: str, new_email: str) -> None:
    if new_email == users.get_account_email(work, user_id):
        raise SameEmailError
    wallet = work.get_row(Wallet, user_id)
    ledger.check_not_frozen(work, wallet)
    pin_reset_limits.check_no_recent_reset(wallet, work.now, PinResetEmailChangeBlockedError)


@transactional
def _commit_change(work: UnitOfWork, user: AuthenticatedUser, new_email: str) -> UserResponse:
    email_changes.change_email(work, user.id, new_email, kept_session_id=user.auth_session_id)
    return users.build_user_response(work, work.get_row(User, user.id))
