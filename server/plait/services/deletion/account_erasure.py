"""Removes a deleted user's personal data. Financial rows stay, under an anonymous user row."""

from sqlalchemy import ColumnElement, delete, select, update

from plait.enums import SalonStatus
from plait.models.auth import AuthSession
from plait.models.idempotency import IdempotencyRecord
from plait.models.members import Member, MemberCode
from plait.models.queue import QueueTicket
from plait.models.salons import Salon
from plait.models.settlement import SalonAccount, SalonApplication
from plait.models.staff import Staff, StaffInvitation
from plait.models.users import HairProfile, User
from plait.models.voice import VoiceClip
from plait.services.accounts import email_codes, users
from plait.services.common import notifications
from plait.services.common.channels import get_access_channel
from plait.services.common.unit_of_work import UnitOfWork
from plait.services.members import guest_transfers
from plait.services.orders import visit_notes
from plait.services.queue import voice_clips
from plait.services.salons.staff import deactivate_staff

ANONYMOUS_DISPLAY_NAME = "Deleted account"


def close_salon(work: UnitOfWork, salon_id: str) -> None:
    """Withdraw a salon that no longer has an owner, so that its staff can join another."""
    work.get_row(Salon, salon_id).status = SalonStatus.CLOSED
    work.session.execute(delete(SalonApplication).filter_by(salon_id=salon_id))
    # Otherwise a refund that is waiting for this lock could leave the closed salon in debt.
    work.lock_row(SalonAccount, salon_id).credit_limit_cents = 0
    work.session.execute(delete(StaffInvitation).where(StaffInvitation.salon_id == salon_id))
    _deactivate_matching_staff(work, Staff.salon_id == salon_id)


def erase_personal_data(work: UnitOfWork, user: User) -> None:
    staff_ids = work.session.scalars(select(Staff.id).where(Staff.user_id == user.id)).all()
    _deactivate_matching_staff(work, Staff.user_id == user.id)
    voice_clips.delete_clips(work, VoiceClip.staff_id.in_(staff_ids))
    guest_transfers.erase_former_names(work, user.id, ANONYMOUS_DISPLAY_NAME)
    work.session.execute(update(QueueTicket).filter_by(user_id=user.id).values(removal_reason=None))
    visit_notes.delete_notes(work, visit_notes.build_owner_condition(work, user.id))
    work.session.execute(
        update(Member).filter_by(holder_user_id=user.id).values(holder_user_id=None)
    )
    notifications.delete_pending_receipts(work, user.id)
    # Deleting an `AuthSession` cascades to its push token.
    for user_model in (AuthSession, HairProfile, IdempotencyRecord, Member, MemberCode):
        work.session.execute(delete(user_model).filter_by(user_id=user.id))
    email_codes.delete_codes(work, users.get_account_email(work, user.id))
    work.session.execute(delete(StaffInvitation).filter_by(email=user.email))

    user.display_name = ANONYMOUS_DISPLAY_NAME
    user.email = None
    user.phone = None
    user.is_operator = False
    user.deleted_at = work.now
    work.publish_after_commit(get_access_channel(user.id))


def _deactivate_matching_staff(work: UnitOfWork, condition: ColumnElement[bool]) -> None:
    for staff_id in work.session.scalars(select(Staff.id).where(condition, Staff.active)).all():
        if staff := work.lock_optional_row(Staff, staff_id):
            deactivate_staff(work, staff)
