"""Moves an account to another email address. The caller has authorized the change."""

from sqlalchemy import select, update

from plait.errors.account import EmailInUseError, SameEmailError
from plait.interfaces import Email
from plait.models.users import User
from plait.models.wallets import Transaction, Withdrawal
from plait.services.accounts import auth, email_codes, users
from plait.services.common.operator_emails import send_signed_email
from plait.services.common.unit_of_work import UnitOfWork

_SUBJECT = "Your Plait email address was changed"


def change_email(
    work: UnitOfWork, user_id: str, new_email: str, kept_session_id: str | None = None
) -> None:
    """Set the address, end every sign-in except `kept_session_id`, and email both addresses."""
    user = users.lock_account(work, user_id)
    old_email = users.get_account_email(work, user_id)
    if new_email == old_email:
        raise SameEmailError
    if work.session.scalar(select(User.id).where(User.email == new_email)):
        raise EmailInUseError

    work.retry_on_key_violation()
    user.email = new_email
    transaction_ids = select(Transaction.id).where(Transaction.user_id == user_id)
    work.session.execute(
        update(Withdrawal)
        .where(Withdrawal.transaction_id.in_(transaction_ids))
        .where(Withdrawal.contact_email == old_email)
        .values(contact_email=new_email)
    )
    email_codes.delete_codes(work, old_email)
    auth.revoke_sessions(work, user_id, kept_session_id)

    body = (
        f"Your Plait account now uses {new_email} instead of {old_email}. "
        "Use the new address the next time you sign in.\n\n"
        "If you did not ask for this change, contact us straight away."
    )
    for recipient in (old_email, new_email):
        send_signed_email(work, Email(recipient, _SUBJECT, body))
