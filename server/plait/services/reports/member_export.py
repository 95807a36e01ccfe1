from sqlalchemy import select

from plait.models.members import Member
from plait.models.orders import ServiceCard
from plait.models.salons import Service
from plait.rules.branch_time import get_local_date
from plait.rules.spreadsheets import Cell, Spreadsheet, mask_phone_suffix
from plait.services.common import access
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
    "Card service",
    "Card expiry",
    "Member ID",
)
_NO_CARD: list[Cell] = [0, None, None]


@read_only
def export_members(work: UnitOfWork, *, actor_id: str, salon_id: str) -> Spreadsheet:
    """Return one row for each usable service card, and one for each member who has none."""
    owner = access.require_salon_owner(work, actor_id, salon_id)
    time_zone = get_salon_time_zone(work, salon_id)
    cards_by_user_id = _load_usable_cards(work, salon_id)
    members = work.session.execute(
        select(Member.__table__)
        .where(Member.salon_id == salon_id)
        .order_by(Member.display_name, Member.user_id)
    )
    rows = (
        (
            member.display_name,
            mask_phone_suffix(member.phone_suffix),
            member.guest_phone,
            "Account" if member.has_account else "Guest",
            member.note,
            get_local_date(member.joined_at, time_zone),
            member.last_visit_at and get_local_date(member.last_visit_at, time_zone),
            *card,
            member.user_id,
        )
        for member in members
        for card in cards_by_user_id.get(member.user_id, [_NO_CARD])
    )
    return Spreadsheet(
        (owner.salon.name, "members", get_local_date(work.now, time_zone)), _HEADER, list(rows)
    )


def _load_usable_cards(work: UnitOfWork, salon_id: str) -> dict[str, list[list[Cell]]]:
    rows = work.session.execute(
        select(ServiceCard.user_id, ServiceCard.uses_left, Service.name, ServiceCard.expires_at)
        .join(ServiceCard.service)
        .where(build_usable_card_filter(work, salon_id))
        .order_by(ServiceCard.id)
    )
    cards_by_user_id: dict[str, list[list[Cell]]] = {}
    for user_id, uses_left, service_name, expires_at in rows:
        cards_by_user_id.setdefault(user_id, []).append([uses_left, service_name, expires_at])
    return cards_by_user_id
