"""Deletes rows that no request can use any more."""

from datetime import timedelta

from sqlalchemy import ColumnElement, select, update

from plait.context import AppContext
from plait.models.auth import AuthSession, EmailCode, EmailRecipient
from plait.models.base import Base
from plait.models.idempotency import IdempotencyRecord
from plait.models.members import MemberCode
from plait.models.staff import StaffInvitation
from plait.models.wallets import Withdrawal
from plait.services.accounts.email_codes import SHORT_CODE_PERIOD
from plait.services.common.unit_of_work import UnitOfWork, transactional
from plait.services.salons.invitations import EXPIRED_LISTING_PERIOD

IDEMPOTENCY_RECORD_RETENTION = timedelta(days=7)
# Long enough to notice and reverse a completion on the wrong row.
WITHDRAWAL_CONTACT_RETENTION = timedelta(days=30)
# Bounds the time for which one transaction holds its locks.
BATCH_SIZE = 500


def prune_expired_rows(context: AppContext) -> None:
    """Scheduled job."""
    now = context.clock.get_current_time()
    expiry_conditions: dict[type[Base], ColumnElement[bool]] = {
        AuthSession: (AuthSession.expires_at <= now) | AuthSession.revoked_at.is_not(None),
        EmailCode: EmailCode.created_at <= now - SHORT_CODE_PERIOD,
        EmailRecipient: EmailRecipient.last_code_at <= now - SHORT_CODE_PERIOD,
        IdempotencyRecord: IdempotencyRecord.created_at <= now - IDEMPOTENCY_RECORD_RETENTION,
        MemberCode: MemberCode.expires_at <= now,
        StaffInvitation: StaffInvitation.expires_at <= now - EXPIRED_LISTING_PERIOD,
    }
    for model, condition in expiry_conditions.items():
        deleted_count = BATCH_SIZE
        while deleted_count == BATCH_SIZE:
            deleted_count = _delete_batch(context, model, condition)
    _erase_withdrawal_contacts(context)


@transactional
def _erase_withdrawal_contacts(work: UnitOfWork) -> None:
    work.session.execute(
        update(Withdrawal)
        .where(Withdrawal.completed_at <= work.now - WITHDRAWAL_CONTACT_RETENTION)
        .where(Withdrawal.contact_email.is_not(None))
        .values(contact_email=None)
    )


@transactional
def _delete_batch(work: UnitOfWork, model: type[Base], condition: ColumnElement[bool]) -> int:
    # A locked row is in use: a request may be renewing it.
    statement = select(model).where(condition).limit(BATCH_SIZE).with_for_update(skip_locked=True)
    rows = work.session.scalars(statement).all()
    for row in rows:
        work.session.delete(row)
    return len(rows)
