"""Emailed one-time codes.

A request from another network cannot cancel or block a user's code: no limit that refuses a request
is shared between networks, and a new code leaves the earlier ones valid. The codes themselves bound
a brute-force attack. Each is compared with at most 8 attempts, and an address gets at most 10 short
codes a day, which gives a success probability of 80 in a million.
"""

import hmac
import secrets
from datetime import timedelta
from functools import partial

from sqlalchemy import case, delete, func, select

from plait.context import AppContext
from plait.enums import EmailCodePurpose
from plait.errors.auth import InvalidEmailCodeError
from plait.errors.base import RateLimitedError
from plait.interfaces import Email
from plait.models.auth import EmailCode, EmailRecipient
from plait.rules.networks import get_network
from plait.schemas.fields import LONG_EMAIL_CODE_LENGTH, SHORT_EMAIL_CODE_LENGTH
from plait.services.common.unit_of_work import UnitOfWork, transactional

CODE_LIFETIME_MINUTES = 10
MAX_LOCAL_ATTEMPTS = 5
# Lets a phone move from Wi-Fi to mobile data between requesting a code and entering it.
MAX_REMOTE_ATTEMPTS = 3

RATE_LIMIT_PERIOD = timedelta(hours=1)
MAX_CODES_PER_NETWORK_AND_EMAIL = 5
MAX_CODES_PER_NETWORK = 300

SHORT_CODE_PERIOD = timedelta(days=1)
MAX_SHORT_CODES_PER_EMAIL = 10

_LONG_CODE_NOTE = (
    " Enter every digit: it is longer than usual, because many codes were requested for you today."
)
_PURPOSE_PHRASES = {
    EmailCodePurpose.BANK_ACCOUNT_CHANGE: "change the bank account of your salon",
    EmailCodePurpose.SIGN_IN: "sign in to Plait",
    EmailCodePurpose.PIN_RESET: "reset your Plait payment password",
    EmailCodePurpose.EMAIL_CHANGE: "use this address for your Plait account",
}


@transactional
def send_code(work: UnitOfWork, *, email: str, purpose: EmailCodePurpose, ip_address: str) -> None:
    network = get_network(ip_address)
    _lock_recipient(work, email)
    _check_rate_limits(work, email, network)

    length = _choose_code_length(work, email)
    code = f"{secrets.randbelow(10**length):0{length}d}"
    code_hash = _hash_code(work, email, purpose, code)
    email_code = work.insert_row(
        EmailCode(email=email, code_hash=code_hash, network=network, created_at=work.now)
    )
    message = _build_email(email, purpose, code)
    on_failure = partial(_mark_undelivered, work.context, email_code.id)
    work.run_after_commit(lambda: work.context.mailer.send_email(message, on_failure))


def consume_code(
    context: AppContext, *, email: str, purpose: EmailCodePurpose, code: str, ip_address: str
) -> None:
    """Invalidate `code` if it is correct; otherwise raise `InvalidEmailCodeError`."""
    # Raised outside the transaction, so that the failed attempt is committed.
    if not _record_attempt(context, email, purpose, code, get_network(ip_address)):
        raise InvalidEmailCodeError


def delete_codes(work: UnitOfWork, email: str) -> None:
    for model in (EmailRecipient, EmailCode):
        work.session.execute(delete(model).filter_by(email=email))


@transactional
def _record_attempt(
    work: UnitOfWork, email: str, purpose: EmailCodePurpose, code: str, network: str
) -> bool:
    if work.lock_optional_row(EmailRecipient, email) is None:
        return False
    email_codes = _list_valid_codes(work, email, network)
    code_hash = _hash_code(work, email, purpose, code)
    for email_code in email_codes:
        if hmac.compare_digest(email_code.code_hash, code_hash):
            email_code.is_used = True
            return True
    for email_code in email_codes:
        if email_code.network == network:
            email_code.local_failure_count += 1
        else:
            email_code.remote_failure_count += 1
    return False


def _list_valid_codes(work: UnitOfWork, email: str, network: str) -> list[EmailCode]:
    has_attempts_left = case(
        (EmailCode.network == network, EmailCode.local_failure_count < MAX_LOCAL_ATTEMPTS),
        else_=EmailCode.remote_failure_count < MAX_REMOTE_ATTEMPTS,
    )
    statement = select(EmailCode).where(
        EmailCode.email == email,
        EmailCode.created_at > work.now - timedelta(minutes=CODE_LIFETIME_MINUTES),
        ~EmailCode.is_used,
        ~EmailCode.is_undelivered,
        has_attempts_left,
    )
    return list(work.session.scalars(statement))


def _lock_recipient(work: UnitOfWork, email: str) -> None:
    if recipient := work.lock_optional_row(EmailRecipient, email):
        recipient.last_code_at = work.now
    else:
        work.retry_on_key_violation()
        work.insert_row(EmailRecipient(email=email, last_code_at=work.now))


def _check_rate_limits(work: UnitOfWork, email: str, network: str) -> None:
    emails = work.session.scalars(
        select(EmailCode.email).where(
            EmailCode.network == network,
            EmailCode.created_at > work.now - RATE_LIMIT_PERIOD,
            ~EmailCode.is_undelivered,
        )
    ).all()
    if len(emails) >= MAX_CODES_PER_NETWORK:
        raise RateLimitedError
    if emails.count(email) >= MAX_CODES_PER_NETWORK_AND_EMAIL:
        raise RateLimitedError


def _choose_code_length(work: UnitOfWork, email: str) -> int:
    # An undelivered code counts if it was attempted before its delivery failed.
    is_attempted = EmailCode.local_failure_count + EmailCode.remote_failure_count > 0
    statement = select(func.count()).where(
        EmailCode.email == email,
        EmailCode.created_at > work.now - SHORT_CODE_PERIOD,
        ~EmailCode.is_undelivered | is_attempted,
    )
    code_count = work.session.scalars(statement).one()
    return (
        SHORT_EMAIL_CODE_LENGTH
        if code_count < MAX_SHORT_CODES_PER_EMAIL
        else LONG_EMAIL_CODE_LENGTH
    )


@transactional
def _mark_undelivered(work: UnitOfWork, email_code_id: str) -> None:
    if email_code := work.lock_optional_row(EmailCode, email_code_id):
        email_code.is_undelivered = True


def _hash_code(work: UnitOfWork, email: str, purpose: EmailCodePurpose, code: str) -> str:
    key = work.context.settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"{purpose}:{email}:{code}".encode(), "sha256").hex()


def _build_email(email: str, purpose: EmailCodePurpose, code: str) -> Email:
    length_note = "" if len(code) == SHORT_EMAIL_CODE_LENGTH else _LONG_CODE_NOTE
    return Email(
        recipient=email,
        subject=f"{code} is your Plait code",
        body=(
            f"Enter {code} to {_PURPOSE_PHRASES[purpose]}.{length_note}\n\n"
            f"The code works once and expires in {CODE_LIFETIME_MINUTES} minutes. "
            "Never share it, even with salon staff.\n"
            "If you did not ask for it, you can ignore this email.\n"
        ),
    )
