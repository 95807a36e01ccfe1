"""A member's page, and the details that staff keep about a guest."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import select

from plait.enums import OrderKind, OrderStatus
from plait.errors.base import NotFoundError
from plait.models.members import Member
from plait.models.orders import Order, ServiceCard
from plait.models.queue import QueueTicket
from plait.models.staff import Staff
from plait.rules.service_cards import ServiceCardStatus
from plait.schemas.members import GuestRequest, MemberResponse
from plait.services.common import access, channels, memberships
from plait.services.common.idempotency import idempotent
from plait.services.common.queue_versions import publish_branch_change
from plait.services.common.salon_dates import load_salon_date
from plait.services.common.unit_of_work import UnitOfWork, read_only, transactional
from plait.services.coupons import user_coupons
from plait.services.members import search
from plait.services.orders import permissions, service_cards


@read_only
def get_member(work: UnitOfWork, *, actor_id: str, salon_id: str, member_id: str) -> MemberResponse:
    staff = access.require_salon_staff(work, actor_id, salon_id)
    return build_member_response(work, staff, work.get_row(Member, (salon_id, member_id)))


def load_member(work: UnitOfWork, actor_id: str, user_id: str) -> MemberResponse:
    """Return the member `user_id` of the salon where `actor_id` works."""
    staff = access.find_active_staff(work, actor_id)
    if staff is None:
        raise NotFoundError
    return build_member_response(work, staff, work.get_row(Member, (staff.salon_id, user_id)))


@idempotent(load_member)
def create_guest(work: UnitOfWork, *, actor_id: str, salon_id: str, request: GuestRequest) -> str:
    access.require_salon_staff(work, actor_id, salon_id)
    guest = memberships.create_guest(work, salon_id, request.display_name, request.phone)
    guest.note = request.note
    return guest.user_id


@transactional
def update_guest(
    work: UnitOfWork, *, actor_id: str, salon_id: str, guest_id: str, changes: Mapping[str, Any]
) -> MemberResponse:
    """Store `changes`, which holds fields of `GuestRequest`."""
    staff = access.require_salon_staff(work, actor_id, salon_id)
    guest = memberships.lock_guest(work, salon_id, guest_id)
    display_name = changes.get("display_name", guest.display_name)
    phone = changes.get("phone", guest.guest_phone)
    memberships.set_guest_details(work, guest, display_name, phone)
    guest.note = changes.get("note", guest.note)
    publish_guest_change(work, guest_id)
    return build_member_response(work, staff, guest)


@transactional
def update_note(
    work: UnitOfWork, *, actor_id: str, salon_id: str, member_id: str, note: str
) -> MemberResponse:
    staff = access.require_salon_staff(work, actor_id, salon_id)
    member = work.lock_row(Member, (salon_id, member_id))
    member.note = note
    return build_member_response(work, staff, member)


def publish_guest_change(work: UnitOfWork, guest_id: str) -> None:
    """Publish the queues and open orders that show the guest."""
    branch_ids = select(QueueTicket.branch_id).where(
        QueueTicket.user_id == guest_id, QueueTicket.is_active_at(work.now)
    )
    order_ids = select(Order.id).where(Order.user_id == guest_id, Order.status == OrderStatus.OPEN)
    for branch_id in work.session.scalars(branch_ids):
        publish_branch_change(work, branch_id)
    for order_id in work.session.scalars(order_ids):
        work.publish_after_commit(channels.get_order_channel(order_id))


def can_transfer_cards(work: UnitOfWork, staff: Staff, cards: list[ServiceCard]) -> bool:
    """Only a cashier or the owner may move a usable card to another guest or an account."""
    if staff.is_cashier:
        return True
    local_date = load_salon_date(work, staff.salon_id)
    return all(card.get_status(local_date) is not ServiceCardStatus.ACTIVE for card in cards)


def build_member_response(work: UnitOfWork, staff: Staff, member: Member) -> MemberResponse:
    duplicates = search.list_possible_duplicates(work, member)
    cards = service_cards.list_cards(work, member.user_id, member.salon_id)
    return MemberResponse(
        **dict(search.build_summary(member, is_possible_duplicate=bool(duplicates))),
        guest_phone=member.guest_phone,
        note=member.note,
        service_cards=service_cards.list_card_responses(work, member.user_id, member.salon_id),
        coupons=user_coupons.list_coupon_responses(work, member.user_id, member.salon_id),
        possible_duplicates=duplicates,
        can_transfer=not member.has_account and can_transfer_cards(work, staff, cards),
        can_issue_card=permissions.can_take_payment(staff, OrderKind.CARD_SALE, member.user_id),
        can_delete=not member.has_account and staff.is_owner,
        correctable_card_ids=[card.id for card in cards if staff.is_owner and card.is_correctable],
    )
