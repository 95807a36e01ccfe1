"""Moves a guest's cards and history to another guest or to a customer's account."""

from sqlalchemy import select, update

from plait.enums import AuditAction
from plait.errors.auth import CashierRequiredError, OwnAccountError
from plait.errors.members import BothQueuedError, NotesTooLongError, SameGuestError
from plait.models.audit import AuditEntry
from plait.models.idempotency import IdempotencyRecord
from plait.models.imports import ImportedRecord
from plait.models.members import Member
from plait.models.orders import Order, ServiceCard
from plait.models.queue import QueueTicket
from plait.models.staff import Staff
from plait.models.visit_notes import VisitNote
from plait.rules.member_details import MAX_NOTE_LENGTH, join_notes
from plait.rules.tickets import QUEUED_STATUSES
from plait.schemas.realtime import Resource
from plait.services.common import access, audit, channels, memberships
from plait.services.common.idempotency import idempotent
from plait.services.common.unit_of_work import UnitOfWork
from plait.services.members import codes, members
from plait.services.orders import service_cards
from plait.services.queue import ticket_expiry

_USER_ID_COLUMNS = (
    QueueTicket.user_id,
    Order.user_id,
    ServiceCard.user_id,
    VisitNote.user_id,
    ImportedRecord.user_id,
    AuditEntry.subject_user_id,
    IdempotencyRecord.result_id,
)


@idempotent(members.load_member)
def merge_guests(
    work: UnitOfWork, *, actor_id: str, salon_id: str, guest_id: str, duplicate_id: str
) -> str:
    staff = access.require_salon_staff(work, actor_id, salon_id)
    guests = {
        locked_id: memberships.lock_guest(work, salon_id, locked_id)
        for locked_id in sorted({guest_id, duplicate_id})
    }
    if guest_id == duplicate_id:
        raise SameGuestError
    return _transfer_guest(
        work, guests[duplicate_id], guests[guest_id], AuditAction.GUESTS_MERGED, staff
    )


@idempotent(members.load_member)
def link_guest(
    work: UnitOfWork, *, actor_id: str, salon_id: str, guest_id: str, short_code: str
) -> str:
    staff = access.require_salon_staff(work, actor_id, salon_id)
    guest = memberships.lock_guest(work, salon_id, guest_id)
    account = codes.enroll_code_holder(work, salon_id, short_code)
    # Otherwise staff could take any guest's prepaid cards for themselves.
    if account.user_id == actor_id and not staff.is_owner:
        raise OwnAccountError
    return _transfer_guest(work, guest, account, AuditAction.GUEST_LINKED, staff)


def erase_former_names(work: UnitOfWork, user_id: str, anonymous_name: str) -> None:
    """Erase from the audit log the names of the guests that were transferred to `user_id`."""
    is_transfer = AuditEntry.action.in_([AuditAction.GUESTS_MERGED, AuditAction.GUEST_LINKED])
    work.session.execute(
        update(AuditEntry)
        .where(AuditEntry.subject_user_id == user_id, is_transfer)
        .values(detail=anonymous_name)
    )


def _transfer_guest(
    work: UnitOfWork, source: Member, target: Member, action: AuditAction, staff: Staff
) -> str:
    for guest in (member for member in (source, target) if member.user.is_guest):
        cards = service_cards.list_cards(work, guest.user_id, guest.salon_id)
        if not members.can_transfer_cards(work, staff, cards):
            raise CashierRequiredError
    _check_queued_tickets(work, [source.user_id, target.user_id])
    _merge_details(source, target)
    members.publish_guest_change(work, source.user_id)
    work.publish_after_commit(channels.get_summary_channel(target.user_id))
    for resource in (Resource.ORDERS, Resource.SERVICE_CARDS):
        work.publish_after_commit(channels.get_resource_channel(resource, target.user_id))
    _move_records(work, source, target.user_id)
    audit.record_action(
        work,
        action,
        salon_id=source.salon_id,
        actor_id=staff.user_id,
        subject_user_id=target.user_id,
        detail=source.display_name,
    )
    # The foreign keys refuse this if any record still refers to the guest.
    work.retry_on_key_violation()
    work.session.delete(source.user)
    work.session.delete(source)
    return target.user_id


def _move_records(work: UnitOfWork, source: Member, target_id: str) -> None:
    for column in _USER_ID_COLUMNS:
        statement = update(column.class_).where(column == source.user_id)
        work.session.execute(
            statement.values({column: target_id}).execution_options(changes_public_data=False)
        )


def _check_queued_tickets(work: UnitOfWork, user_ids: list[str]) -> None:
    """Refuse a transfer that would give one person two waiting or called tickets."""
    ticket_ids = select(QueueTicket.id).where(
        QueueTicket.user_id.in_(user_ids), QueueTicket.status.in_(QUEUED_STATUSES)
    )
    for ticket_id in work.session.scalars(ticket_ids).all():
        ticket_expiry.close_ticket_if_expired(work, ticket_id)
    if len(work.session.scalars(ticket_ids).all()) > 1:
        raise BothQueuedError


def _merge_details(source: Member, target: Member) -> None:
    # An account shows its holder's own name, and only the last digits of their phone.
    former_details = "" if target.user.is_guest else _format_former_details(source, target)
    note = join_notes(target.note, source.note, former_details)
    if len(note) > MAX_NOTE_LENGTH:
        raise NotesTooLongError(max_length=MAX_NOTE_LENGTH)
    target.note = note
    target.joined_at = min(source.joined_at, target.joined_at)
    visit_times = filter(None, (source.last_visit_at, target.last_visit_at))
    target.last_visit_at = max(visit_times, default=None)
    if target.user.is_guest:
        target.holder_user_id = target.holder_user_id or source.holder_user_id
    if target.user.is_guest and target.guest_phone is None:
        target.guest_phone = source.guest_phone
        target.phone_suffix = source.phone_suffix


def _format_former_details(guest: Member, account: Member) -> str:
    if guest.guest_phone:
        return f"Listed before as {guest.display_name}, {guest.guest_phone}"
    is_same_name = guest.display_name == account.display_name
    return "" if is_same_name else f"Listed before as {guest.display_name}"
