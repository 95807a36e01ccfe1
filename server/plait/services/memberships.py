"""Creation and upkeep of the `Member` rows that link a user to a salon."""

from sqlalchemy import update

from plait.models.members import Member
from plait.models.users import User
from plait.rules.phones import get_phone_suffix
from plait.services.unit_of_work import UnitOfWork


def get_or_create_member(work: UnitOfWork, salon_id: str, user: User) -> Member:
    """Call only for the user's own act: joining the salon's queue or showing a member code."""
    return work.session.get(Member, (salon_id, user.id)) or work.insert_row(
        Member(
            salon_id=salon_id,
            user_id=user.id,
            display_name=user.display_name,
            phone_suffix=get_phone_suffix(user.phone),
            joined_at=work.now,
        )
    )


def create_guest(work: UnitOfWork, salon_id: str, display_name: str, phone: str | None) -> Member:
    guest = work.insert_row(
        User(display_name=display_name, phone=phone, is_guest=True, created_at=work.now)
    )
    return get_or_create_member(work, salon_id, guest)


def record_visit(work: UnitOfWork, salon_id: str, user_id: str) -> None:
    """Record a completed ticket or a paid service bill."""
    work.session.execute(
        update(Member)
        .where(Member.salon_id == salon_id, Member.user_id == user_id)
        .values(last_visit_at=work.now)
    )


def update_search_columns(work: UnitOfWork, user: User) -> None:
    """Copy the name and phone suffix of `user` to each of their `Member` rows."""
    work.session.execute(
        update(Member)
        .where(Member.user_id == user.id)
        .values(display_name=user.display_name, phone_suffix=get_phone_suffix(user.phone))
    )
