"""A customer's hair profile and visit notes, and which salons may read them."""

from collections.abc import Callable

from sqlalchemy import ColumnElement, delete, select

from plait.enums import OrderStatus, TicketStatus
from plait.errors.base import NotFoundError
from plait.models.members import Member
from plait.models.orders import Order
from plait.models.queue import QueueTicket
from plait.models.salons import Branch, Salon
from plait.models.users import HairProfile
from plait.models.visit_notes import VisitNote
from plait.rules.tickets import ACTIVE_STATUSES
from plait.schemas.base import ItemT, Page, PageQuery
from plait.schemas.hair_profiles import (
    HairProfileRequest,
    HairProfileResponse,
    HairProfileSalonResponse,
    OwnHairProfileResponse,
    OwnVisitNoteResponse,
    UpdateHairProfileRequest,
    VisitNoteResponse,
)
from plait.services.accounts import users
from plait.services.common import access
from plait.services.common.pagination import NEWEST_FIRST, fetch_page
from plait.services.common.unit_of_work import UnitOfWork, read_only, transactional
from plait.services.orders import visit_notes
from plait.services.salons import records as salon_records


@read_only
def get_own_profile(work: UnitOfWork, *, user_id: str) -> OwnHairProfileResponse:
    return OwnHairProfileResponse(
        profile=_find_profile(work, user_id), salons=_list_visited_salons(work, user_id)
    )


@read_only
def get_member_profile(
    work: UnitOfWork, *, actor_id: str, salon_id: str, member_id: str
) -> HairProfileResponse | None:
    """Return None for both a missing and a withheld profile, so staff cannot tell them apart."""
    access.require_salon_staff(work, actor_id, salon_id)
    return _find_profile(work, member_id) if _can_read_profile(work, salon_id, member_id) else None


@transactional
def save_profile(work: UnitOfWork, *, user_id: str, request: HairProfileRequest) -> None:
    users.lock_account(work, user_id)
    work.session.merge(HairProfile(user_id=user_id, **request.model_dump(by_alias=False)))


@transactional
def update_profile(work: UnitOfWork, *, user_id: str, request: UpdateHairProfileRequest) -> None:
    profile = work.lock_row(HairProfile, user_id)
    for name, value in request.get_changes().items():
        setattr(profile, name, value)


@transactional
def delete_profile(work: UnitOfWork, *, user_id: str) -> None:
    work.session.execute(delete(HairProfile).where(HairProfile.user_id == user_id))
    visit_notes.delete_notes(work, visit_notes.build_owner_condition(work, user_id))


@transactional
def set_sharing(work: UnitOfWork, *, user_id: str, salon_id: str, is_shared: bool) -> None:
    work.lock_row(Member, (salon_id, user_id)).shares_hair_profile = is_shared


@read_only
def list_own_notes(
    work: UnitOfWork, *, user_id: str, query: PageQuery
) -> Page[OwnVisitNoteResponse]:
    def build_item(note: VisitNote) -> OwnVisitNoteResponse:
        response = visit_notes.build_note_response(note)
        return OwnVisitNoteResponse(**dict(response), is_shared=note.is_shared)

    is_owned = visit_notes.build_owner_condition(work, user_id)
    return _fetch_note_page(work, is_owned, query, build_item)


@read_only
def list_member_notes(
    work: UnitOfWork, *, actor_id: str, salon_id: str, member_id: str, query: PageQuery
) -> Page[VisitNoteResponse]:
    """Return the salon's own notes and, if it may read the profile, other salons' shared ones."""

    def build_item(note: VisitNote) -> VisitNoteResponse:
        response = visit_notes.build_note_response(note)
        if note.staff.salon_id != salon_id:
            response.author = None
        return response

    access.require_salon_staff(work, actor_id, salon_id)
    is_readable = Order.salon_id == salon_id
    if _can_read_profile(work, salon_id, member_id):
        is_readable |= VisitNote.is_shared
    return _fetch_note_page(work, (VisitNote.user_id == member_id) & is_readable, query, build_item)


@transactional
def set_note_sharing(work: UnitOfWork, *, user_id: str, note_id: str, is_shared: bool) -> None:
    """A companion's note is refused: only one salon knows a companion."""
    note = work.lock_row(VisitNote, note_id)
    if note.user_id != user_id:
        raise NotFoundError
    note.is_shared = is_shared


@transactional
def delete_own_note(work: UnitOfWork, *, user_id: str, note_id: str) -> None:
    condition = (VisitNote.id == note_id) & visit_notes.build_owner_condition(work, user_id)
    if not work.session.scalar(select(VisitNote.id).where(condition).with_for_update()):
        raise NotFoundError
    visit_notes.delete_notes(work, condition)


def _fetch_note_page(
    work: UnitOfWork,
    condition: ColumnElement[bool],
    query: PageQuery,
    build_item: Callable[[VisitNote], ItemT],
) -> Page[ItemT]:
    statement = visit_notes.SELECT_NOTES.join(VisitNote.order)
    return fetch_page(
        work,
        statement.where(condition, Order.status != OrderStatus.CANCELLED),
        query,
        sort_column=VisitNote.created_at,
        sort_order=NEWEST_FIRST,
        id_column=VisitNote.id,
        build_item=build_item,
    )


def _can_read_profile(work: UnitOfWork, salon_id: str, member_id: str) -> bool:
    member = work.get_row(Member, (salon_id, member_id))
    has_visit = work.session.scalar(
        select(Member.user_id).where(
            Member.salon_id == salon_id, Member.user_id == member_id, _build_visit_condition(work)
        )
    )
    return bool(has_visit) and member.shares_hair_profile


def _find_profile(work: UnitOfWork, user_id: str) -> HairProfileResponse | None:
    profile = work.session.get(HairProfile, user_id)
    return HairProfileResponse.model_validate(profile) if profile else None


def _list_visited_salons(work: UnitOfWork, user_id: str) -> list[HairProfileSalonResponse]:
    rows = work.session.execute(
        select(Member, Salon)
        .join_from(Member, Salon)
        .where(Member.user_id == user_id, _build_visit_condition(work))
        .order_by(Salon.name, Salon.id)
    ).all()
    branches = salon_records.load_active_branches(work, [salon.id for _, salon in rows])
    return [
        HairProfileSalonResponse(
            salon_id=salon.id,
            salon_name=salon.name,
            cover_url=salon_records.build_salon_cover_url(branches[salon.id]),
            is_shared=member.shares_hair_profile,
            last_visit_at=member.last_visit_at,
        )
        for member, salon in rows
    ]


def _build_visit_condition(work: UnitOfWork) -> ColumnElement[bool]:
    """Match the `Member` rows that have an active ticket or a completed visit at their salon."""
    tickets = (
        select(QueueTicket.id)
        .join(Branch)
        .where(
            QueueTicket.user_id == Member.user_id,
            Branch.salon_id == Member.salon_id,
            QueueTicket.has_status_at(work.now, *ACTIVE_STATUSES, TicketStatus.DONE),
        )
    )
    return Member.last_visit_at.is_not(None) | tickets.exists()
