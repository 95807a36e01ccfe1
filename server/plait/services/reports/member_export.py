from sqlalchemy import select

from plait.models.members import Member
from plait.models.orders import ServiceCard
from plait.models.users import User
from plait.rules.branch_time import get_local_date
from plait.rules.spreadsheets import Spreadsheet, mask_phone_suffix
from plait.services.common import access
from plait.services.common.aggregates import build_integer_sum
from plait.services.common.salon_dates import get_salon_time_zone
from plait.services.common.unit_of_work import UnitOfWork, read_only
from plait.services.reports.unused_visits import build_usable_card_filter

_HEADER = (
    "Name",
    "Phone ending",
    "Guest phone",
    "Type",
    "Note",
    "Member since",
    "Last visit",
    "Card visits left",
)


@read_only
def export_members(work: UnitOfWork, *, actor_id: str, salon_id: str) -> Spreadsheet:
    owner = access.require_salon_owner(work, actor_id, salon_id)
    time_zone = get_salon_time_zone(work, salon_id)
    visit_counts = _load_card_visit_counts(work, salon_id)
    members = work.session.execute(
        select(Member.__table__, User.is_guest)
        .join(User)
        .where(Member.salon_id == salon_id)
        .order_by(Member.display_name, Member.user_id)
    )
    rows = (
        (
            member.display_name,
            mask_phone_suffix(member.phone_suffix),
            member.guest_phone,
            "Guest" if member.is_guest else "Account",
            member.note,
            get_local_date(member.joined_at, time_zone),
            member.last_visit_at and get_local_date(member.last_visit_at, time_zone),
            visit_counts.get(member.user_id, 0),
        )
        for member in members
    )
    return Spreadsheet(
        (owner.salon.name, "members", get_local_date(work.now, time_zone)), _HEADER, list(rows)
    )


def _load_card_visit_counts(work: UnitOfWork, salon_id: str) -> dict[str, int]:
    statement = (
        select(ServiceCard.user_id, build_integer_sum(ServiceCard.uses_left))
        .where(build_usable_card_filter(work, salon_id))
        .group_by(ServiceCard.user_id)
    )
    return dict(work.session.execute(statement).all())
