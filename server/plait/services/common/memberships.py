"""Creation and upkeep of the `Member` rows that link a user to a salon."""

from datetime import datetime

from sqlalchemy import update

from plait.errors.ledger import AccountDeletedError
from plait.errors.members import GuestRequiredError
from plait.models.members import Member
from plait.models.users import User
from plait.rules.phones import get_phone_suffix, normalize_phone
from plait.rules.text import build_search_key
from plait.services.common.unit_of_work import UnitOfWork


def get_or_create_member(work: UnitOfWork, salon_id: str, user: User) -> Member:
    """Call only for the user's own act: joining the salon's queue or showing a member code."""
    if user.deleted_at:
        raise AccountDeletedError
    work.retry_on_key_violation()
    return work.session.get(Member, (salon_id, user.id)) or work.insert_row(
        Member(
            salon_id=salon_id,
            user_id=user.id,
            has_account=not user.is_guest,
            display_name=user.display_name,
            phone_suffix=get_phone_suffix(user.phone),
            joined_at=work.now,
        )
    )


def create_guest(work: UnitOfWork, salon_id: str, display_name: str, phone: str | None) -> Member:
    member = Member(
        salon_id=salon_id, user=User(is_guest=True, created_at=work.now), joined_at=work.now
    )
    set_guest_details(work, member, display_name, phone)
    return work.insert_row(member)


def set_guest_details(
    work: UnitOfWork, member: Member, display_name: str, phone: str | None
) -> None:
    region = work.context.settings.phone_region
    member.display_name = member.user.display_name = display_name
    member.guest_phone = normalize_phone(phone, region) if phone else None
    member.phone_suffix = get_phone_suffix(phone)


def lock_guest(work: UnitOfWork, salon_id: str, guest_id: str) -> Member:
    # A new order or ticket takes the same two locks in this order, the second by its foreign key.
    member = work.lock_row(Member, (salon_id, guest_id))
    if not work.lock_row(User, guest_id).is_guest:
        raise GuestRequiredError
    return member


def record_visit(work: UnitOfWork, salon_id: str, user_id: str, visited_at: datetime) -> None:
    """Record a completed ticket or a paid service order, unless a later one is recorded."""
    work.session.execute(
        update(Member)
        .where(Member.salon_id == salon_id, Member.user_id == user_id)
        .where(Member.last_visit_at.is_(None) | (Member.last_visit_at < visited_at))
        .values(last_visit_at=visited_at)
    )


def update_search_columns(work: UnitOfWork, user: User) -> None:
    """Copy the name, its key and the phone suffix of `user` to each of their `Member` rows."""
    work.session.execute(
        update(Member)
        .where(Member.user_id == user.id)
        .values(
            display_name=user.display_name,
            search_key=build_search_key(user.display_name),
            phone_suffix=get_phone_suffix(user.phone),
        )
    )
