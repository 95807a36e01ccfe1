"""The salons that a customer visited last, for Home."""

from collections import Counter
from typing import NamedTuple

from sqlalchemy import BindParameter, bindparam, func, select, union_all

from plait.enums import OrderKind, OrderLineKind, TicketStatus
from plait.models.members import Member
from plait.models.orders import Order, OrderLine, ServiceCard
from plait.models.queue import QueueTicket
from plait.models.salons import Branch, Salon
from plait.models.staff import Staff
from plait.models.users import User
from plait.rules.queue_snapshot import QueueSnapshot
from plait.rules.service_cards import ServiceCardStatus
from plait.schemas.discovery import LastStylistResponse, VisitedSalonResponse
from plait.schemas.photos import build_cover_url
from plait.services.common.salon_dates import load_salon_dates
from plait.services.common.unit_of_work import UnitOfWork, read_only
from plait.services.discovery.branch_search import IS_LISTED
from plait.services.discovery.branch_statuses import build_branch_status, get_public_queues
from plait.services.salons.records import load_active_branches

MAX_VISITED_SALON_COUNT = 3

_USER_ID: BindParameter[str] = bindparam("user_id")
_SALON_IDS: BindParameter[list[str]] = bindparam("salon_ids", expanding=True)

_SELECT_VISITED_SALONS = (
    select(Salon.id, Salon.name, Member.last_visit_at)
    .distinct()
    .join_from(Member, Salon)
    .join_from(Salon, Branch)
    .where(Member.user_id == _USER_ID, Member.last_visit_at.is_not(None), ~Member.is_salon_blocked)
    .where(IS_LISTED)
    .order_by(Member.last_visit_at.desc(), Salon.id.desc())
    .limit(MAX_VISITED_SALON_COUNT)
)

# One row for each completed ticket and each paid service line.
_VISITS = union_all(
    select(
        Branch.salon_id,
        QueueTicket.branch_id,
        QueueTicket.called_staff_id.label("staff_id"),
        QueueTicket.closed_at.label("visited_at"),
        QueueTicket.id,
    )
    .join_from(QueueTicket, Branch)
    .where(QueueTicket.user_id == _USER_ID, QueueTicket.status == TicketStatus.DONE)
    .where(Branch.salon_id.in_(_SALON_IDS)),
    select(Order.salon_id, Order.branch_id, OrderLine.staff_id, Order.paid_at, OrderLine.id)
    .join_from(Order, OrderLine)
    .where(Order.user_id == _USER_ID, Order.paid_at.is_not(None), Order.kind == OrderKind.SERVICES)
    .where(Order.salon_id.in_(_SALON_IDS), OrderLine.kind == OrderLineKind.SERVICE),
).subquery()
_RANKED_VISITS = select(
    _VISITS,
    func.row_number()
    .over(partition_by=_VISITS.c.salon_id, order_by=(_VISITS.c.visited_at.desc(), _VISITS.c.id))
    .label("recency_rank"),
).subquery()
_SELECT_LAST_VISITS = (
    select(_RANKED_VISITS.c.salon_id, _RANKED_VISITS.c.branch_id)
    .add_columns(Staff.id, User.display_name, Staff.active)
    .join(Staff, Staff.id == _RANKED_VISITS.c.staff_id)
    .join(Staff.user)
    .where(_RANKED_VISITS.c.recency_rank == 1)
)


class _Visit(NamedTuple):
    branch_id: str
    staff_id: str
    staff_name: str
    is_staff_active: bool


@read_only
def list_visited_salons(work: UnitOfWork, *, user_id: str) -> list[VisitedSalonResponse]:
    """Return the listed salons that the user has not blocked, most recent visit first."""
    salons = work.session.execute(_SELECT_VISITED_SALONS, {"user_id": user_id}).all()
    if not salons:
        return []
    salon_ids = [salon.id for salon in salons]
    visits = _load_last_visits(work, user_id, salon_ids)
    branches = _load_visited_branches(work, visits)
    queues = get_public_queues(work, [branch.id for branch in branches.values()])
    uses_left = _count_uses_left(work, user_id, salon_ids)
    return [
        VisitedSalonResponse(
            salon_id=salon.id,
            branch_id=branch.id,
            name=salon.name,
            branch_name=branch.name,
            cover_url=build_cover_url(branch.photo_keys),
            status=build_branch_status(queue),
            last_visit_at=salon.last_visit_at,
            last_stylist=_build_last_stylist(visits[salon.id], queue.snapshot),
            uses_left=uses_left[salon.id],
        )
        for salon in salons
        if (branch := branches.get(salon.id)) and (queue := queues.get(branch.id))
    ]


def _load_last_visits(work: UnitOfWork, user_id: str, salon_ids: list[str]) -> dict[str, _Visit]:
    rows = work.session.execute(_SELECT_LAST_VISITS, {"user_id": user_id, "salon_ids": salon_ids})
    return {salon_id: _Visit(*columns) for salon_id, *columns in rows}


def _load_visited_branches(work: UnitOfWork, visits: dict[str, _Visit]) -> dict[str, Branch]:
    """Return by salon id the branch of its visit, or its oldest if that one is deactivated."""
    return {
        salon_id: next((row for row in rows if row.id == visits[salon_id].branch_id), rows[0])
        for salon_id, rows in load_active_branches(work, list(visits)).items()
        if rows
    }


def _count_uses_left(work: UnitOfWork, user_id: str, salon_ids: list[str]) -> Counter[str]:
    """Return by salon id the sum of `uses_left` over the user's active service cards."""
    salon_dates = load_salon_dates(work, salon_ids)
    uses_left: Counter[str] = Counter()
    for card in work.session.scalars(
        select(ServiceCard).filter_by(user_id=user_id).where(ServiceCard.salon_id.in_(salon_ids))
    ):
        if card.get_status(salon_dates[card.salon_id]) is ServiceCardStatus.ACTIVE:
            uses_left[card.salon_id] += card.uses_left
    return uses_left


def _build_last_stylist(visit: _Visit, snapshot: QueueSnapshot) -> LastStylistResponse | None:
    if not visit.is_staff_active:
        return None
    return LastStylistResponse(
        display_name=visit.staff_name, is_available=snapshot.is_stylist_available(visit.staff_id)
    )
