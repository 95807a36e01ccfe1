"""A customer's hair profile, and which salons may read it."""

from sqlalchemy import ColumnElement, delete, select

from plait.enums import TicketStatus
from plait.models.members import Member
from plait.models.queue import QueueTicket
from plait.models.salons import Branch, Salon
from plait.models.users import HairProfile
from plait.rules.tickets import ACTIVE_STATUSES
from plait.schemas.hair_profiles import (
    HairProfileRequest,
    HairProfileResponse,
    HairProfileSalonResponse,
    OwnHairProfileResponse,
    UpdateHairProfileRequest,
)
from plait.services.accounts import users
from plait.services.common import access
from plait.services.common.unit_of_work import UnitOfWork, read_only, transactional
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
    member = work.get_row(Member, (salon_id, member_id))
    has_visit = work.session.scalar(
        select(Member.user_id).where(
            Member.salon_id == salon_id, Member.user_id == member_id, _build_visit_condition(work)
        )
    )
    return _find_profile(work, member_id) if has_visit and member.shares_hair_profile else None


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


@transactional
def set_sharing(work: UnitOfWork, *, user_id: str, salon_id: str, is_shared: bool) -> None:
    work.lock_row(Member, (salon_id, user_id)).shares_hair_profile = is_shared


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
