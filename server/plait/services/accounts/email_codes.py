"""Emailed one-time codes for sign-in and for resetting the payment password."""

import hmac
import secrets
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import select

from plait.context import AppContext
from plait.enums import EmailCodeEventKind, EmailCodePurpose
from plait.errors.auth import InvalidEmailCodeError
from plait.errors.base import RateLimitedError
from plait.interfaces import Email
from plait.models.auth import EmailCode, EmailCodeEvent
from plait.services.common.unit_of_work import UnitOfWork, transactional

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPTS_PER_CODE = 5


@dataclass(frozen=True)
class _RateLimit:
    """The number of events allowed for one email address within `period`."""

    period: timedelta
    per_ip_address: int
    total: int


_RATE_LIMITS = {
    EmailCodeEventKind.ISSUED: _RateLimit(timedelta(hours=1), per_ip_address=5, total=20),
    EmailCodeEventKind.FAILED: _RateLimit(timedelta(days=1), per_ip_address=20, total=100),
}

_PURPOSE_PHRASES = {
    EmailCodePurpose.SIGN_IN: "sign in to Plait",
    EmailCodePurpose.PIN_RESET: "reset your Plait payment password",
}


@transactional
def send_code(work: UnitOfWork, *, email: str, purpose: EmailCodePurpose, ip_address: str) -> None:
    """Email a new code, which replaces the previous code of `email`."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    email_code = work.lock_optional_row(EmailCode, email) or EmailCode(email=email)
    _check_rate_limit(work, EmailCodeEventKind.ISSUED, email, ip_address)

    email_code.code_hash = _hash_code(work, email, purpose, code)
    email_code.attempts_left = MAX_ATTEMPTS_PER_CODE
    email_code.expires_at = work.now + timedelta(minutes=CODE_LIFETIME_MINUTES)
    work.retry_on_key_violation()
    work.session.add(email_code)
    _record_event(work, EmailCodeEventKind.ISSUED, email, ip_address)
    message = _build_email(email, purpose, code)
    work.run_after_commit(lambda: work.context.mailer.send_email(message))


def consume_code(
    context: AppContext, *, email: str, purpose: EmailCodePurpose, code: str, ip_address: str
) -> None:
    """Invalidate `code` if it is correct; otherwise raise `InvalidEmailCodeError`."""
    # Raised outside the transaction, so that the failed attempt is committed.
    if not _record_attempt(context, email, purpose, code, ip_address):
        raise InvalidEmailCodeError


@transactional
def _record_attempt(
    work: UnitOfWork, email: str, purpose: EmailCodePurpose, code: str, ip_address: str
) -> bool:
    email_code = work.lock_optional_row(EmailCode, email)
    _check_rate_limit(work, EmailCodeEventKind.FAILED, email, ip_address)

    if email_code and email_code.attempts_left > 0 and work.now < email_code.expires_at:
        if hmac.compare_digest(email_code.code_hash, _hash_code(work, email, purpose, code)):
            email_code.attempts_left = 0
            return True
        email_code.attempts_left -= 1
    _record_event(work, EmailCodeEventKind.FAILED, email, ip_address)
    return False


def _check_rate_limit(
    work: UnitOfWork, kind: EmailCodeEventKind, email: str, ip_address: str
) -> None:
    limit = _RATE_LIMITS[kind]
    ip_addresses = work.session.scalars(
        select(EmailCodeEvent.ip_address).where(
            EmailCodeEvent.email == email,
            EmailCodeEvent.kind == kind,
            EmailCodeEvent.created_at > work.now - limit.period,
        )
    ).all()
    if len(ip_addresses) >= limit.total or ip_addresses.count(ip_address) >= limit.per_ip_address:
        raise RateLimitedError


def _record_event(work: UnitOfWork, kind: EmailCodeEventKind, email: str, ip_address: str) -> None:
    work.session.add(
        EmailCodeEvent(email=email, kind=kind, ip_address=ip_address, created_at=work.now)
    )


def _hash_code(work: UnitOfWork, email: str, purpose: EmailCodePurpose, code: str) -> str:
    key = work.context.settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"{purpose}:{email}:{code}".encode(), "sha256").hex()


def _build_email(email: str, purpose: EmailCodePurpose, code: str) -> Email:
    return Email(
        recipient=email,
        subject=f"{code} is your Plait code",
        body=(
            f"Enter {code} to {_PURPOSE_PHRASES[purpose]}.\n\n"
            f"The code works once and expires in {CODE_LIFETIME_MINUTES} minutes. "
            "Never share it, even with salon staff.\n"
            "If you did not ask for it, you can ignore this email.\n"
        ),
    )
