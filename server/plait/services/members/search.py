"""Finding a salon's members and their possible duplicates."""

from sqlalchemy import ColumnElement, Select, func, select

from plait.models.members import Member
from plait.rules import phones
from plait.rules.text import normalize_numeric_text
from plait.schemas.base import Page
from plait.schemas.members import MemberQuery, MemberSummaryResponse
from plait.services.common import access
from plait.services.common.pagination import ALPHABETICAL, fetch_page
from plait.services.common.text_search import build_search_condition
from plait.services.common.unit_of_work import UnitOfWork, read_only

MAX_LISTED_DUPLICATES = 10


@read_only
def search_members(
    work: UnitOfWork, *, actor_id: str, salon_id: str, query: MemberQuery
) -> Page[MemberSummaryResponse]:
    access.require_salon_staff(work, actor_id, salon_id)
    statement = _select_members(salon_id).where(_build_name_or_phone_condition(query.search))
    if query.guests_only:
        statement = statement.where(~Member.has_account)
    if query.excluded_id:
        statement = statement.where(Member.user_id != query.excluded_id)
    if query.duplicates_only:
        shared = _select_shared_phones(salon_id).subquery()
        statement = statement.join(shared, shared.c.guest_phone == Member.guest_phone)
    page = fetch_page(
        work,
        statement,
        query,
        sort_column=Member.display_name,
        sort_order=ALPHABETICAL,
        id_column=Member.user_id,
        build_item=lambda member: member,
    )
    return Page(items=_build_summaries(work, salon_id, page.items), next_cursor=page.next_cursor)


def list_possible_duplicates(work: UnitOfWork, member: Member) -> list[MemberSummaryResponse]:
    if member.guest_phone is None:
        return []
    duplicates = work.session.scalars(
        _select_members(member.salon_id)
        .where(Member.guest_phone == member.guest_phone, Member.user_id != member.user_id)
        .order_by(Member.user_id)
        .limit(MAX_LISTED_DUPLICATES)
    )
    return [build_summary(duplicate, is_possible_duplicate=True) for duplicate in duplicates]


def build_summary(member: Member, is_possible_duplicate: bool) -> MemberSummaryResponse:
    return MemberSummaryResponse(
        user_id=member.user_id,
        display_name=member.display_name,
        phone_suffix=member.phone_suffix,
        is_guest=not member.has_account,
        is_possible_duplicate=is_possible_duplicate,
        joined_at=member.joined_at,
        last_visit_at=member.last_visit_at,
    )


def _build_summaries(
    work: UnitOfWork, salon_id: str, members: list[Member]
) -> list[MemberSummaryResponse]:
    guest_phones = {member.guest_phone for member in members if member.guest_phone}
    statement = _select_shared_phones(salon_id).where(Member.guest_phone.in_(guest_phones))
    shared_phones = set(work.session.scalars(statement))
    return [build_summary(member, member.guest_phone in shared_phones) for member in members]


def _select_members(salon_id: str) -> Select[Member]:
    return select(Member).where(Member.salon_id == salon_id)


def _select_shared_phones(salon_id: str) -> Select[str | None]:
    # A correlated EXISTS can get a quadratic plan just after an import, when statistics are stale.
    return (
        select(Member.guest_phone)
        .where(Member.salon_id == salon_id, Member.guest_phone.is_not(None))
        .group_by(Member.guest_phone)
        .having(func.count() > 1)
    )


def _build_name_or_phone_condition(search: str) -> ColumnElement[bool]:
    phone = normalize_numeric_text(search)
    suffix = phones.get_phone_suffix(phone)
    if suffix and phones.has_only_phone_characters(phone):
        if len(suffix) == phones.PHONE_SUFFIX_LENGTH:
            return Member.phone_suffix == suffix
        return Member.phone_suffix.contains(suffix)
    return build_search_condition(search, Member.search_key)
