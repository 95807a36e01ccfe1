"""Removes a deleted user's personal data. Financial rows stay, under an anonymous user row."""

from sqlalchemy import ColumnElement, delete, or_, select, update

from plait.models.auth import AuthSession, EmailCode, EmailCodeEvent
from plait.models.idempotency import IdempotencyRecord
from plait.models.members import Member, MemberCode
from plait.models.queue import QueueTicket
from plait.models.salons import Salon
from plait.models.staff import Staff, StaffInvitation
from plait.models.users import HairProfile, User
from plait.models.voice import VoiceClip
from plait.services import notifications, voice_clips
from plait.services.channels import get_access_channel
from plait.services.staff import publish_staff_change
from plait.services.unit_of_work import UnitOfWork

ANONYMOUS_DISPLAY_NAME = "Deleted account"


def close_salon(work: UnitOfWork, salon_id: str) -> None:
    """Withdraw a salon that no longer has an owner, so that its staff can join another."""
    work.get_row(Salon, salon_id).participating = False
    work.session.execute(delete(StaffInvitation).where(StaffInvitation.salon_id == salon_id))
    _deactivate_staff(work, Staff.salon_id == salon_id)


def erase_personal_data(work: UnitOfWork, user: User) -> None:
    staff_ids = work.session.scalars(select(Staff.id).where(Staff.user_id == user.id)).all()
    _deactivate_staff(work, Staff.user_id == user.id)
    voice_clips.delete_clips(work, VoiceClip.staff_id.in_(staff_ids))
    _delete_stored_responses(work, [user.id, *staff_ids])
    work.session.execute(update(QueueTicket).filter_by(user_id=user.id).values(removal_reason=None))
    notifications.delete_pending_receipts(work, user.id)
    # Deleting an `AuthSession` cascades to its push token.
    for user_model in (AuthSession, HairProfile, IdempotencyRecord, Member, MemberCode):
        work.session.execute(delete(user_model).filter_by(user_id=user.id))
    for email_model in (EmailCode, EmailCodeEvent, StaffInvitation):
        work.session.execute(delete(email_model).filter_by(email=user.email))

    user.display_name = ANONYMOUS_DISPLAY_NAME
    user.email = None
    user.phone = None
    user.is_operator = False
    user.deleted_at = work.now
    work.publish_after_commit(get_access_channel(user.id))


def _deactivate_staff(work: UnitOfWork, condition: ColumnElement[bool]) -> None:
    for staff in work.session.scalars(select(Staff).where(condition, Staff.active)).all():
        staff.active = False
        for assignment in staff.assignments:
            assignment.shift_day = None
        publish_staff_change(work, staff.user_id, staff.branch_ids)


def _delete_stored_responses(work: UnitOfWork, entity_ids: list[str]) -> None:
    """Delete any user's idempotency records that mention `entity_ids`, as they hold the name."""
    mentions = [IdempotencyRecord.response_json.contains(entity_id) for entity_id in entity_ids]
    # A DELETE with this condition would wait for the lock of every record being written.
    for record in work.session.scalars(select(IdempotencyRecord).where(or_(*mentions))).all():
        work.session.delete(record)
