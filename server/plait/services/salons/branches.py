"""A salon's branches, as its staff read them and its owner manages them."""

from collections.abc import Mapping
from functools import partial
from typing import Any

from sqlalchemy import exists, select

from plait.context import AppContext
from plait.enums import OrderStatus
from plait.errors.salons import (
    BranchHasUnbilledTicketError,
    BranchInUseError,
    OverlappingHoursError,
)
from plait.models.orders import Order
from plait.models.queue import QueueTicket
from plait.models.salons import Branch
from plait.models.staff import Staff, StaffAssignment
from plait.rules.branch_time import convert_to_local_time
from plait.rules.opening_hours import OpeningInterval, find_overlap, format_interval
from plait.rules.short_codes import generate_short_code
from plait.rules.time_zones import load_countries_by_zone
from plait.schemas.branches import (
    BranchRequest,
    BranchResponse,
    OpeningHoursInterval,
    TimeZoneResponse,
)
from plait.schemas.salons import RemovalResponse
from plait.schemas.staff import MAX_BRANCHES_PER_SALON
from plait.services.common import access
from plait.services.common.channels import get_access_channel
from plait.services.common.idempotency import idempotent
from plait.services.common.queue_versions import publish_branch_change
from plait.services.common.unit_of_work import UnitOfWork, read_only, transactional
from plait.services.salons import records


@read_only
def list_branches(work: UnitOfWork, *, actor_id: str, salon_id: str) -> list[BranchResponse]:
    """Return the active and the deactivated branches to which the caller is assigned."""
    staff = access.require_salon_staff(work, actor_id, salon_id)
    branches = work.session.scalars(
        select(Branch)
        .join(StaffAssignment)
        .where(StaffAssignment.staff_id == staff.id)
        .order_by(Branch.id)
    )
    return [BranchResponse.model_validate(branch) for branch in branches]


def _load_branch(work: UnitOfWork, actor_id: str, branch_id: str) -> BranchResponse:
    access.require_branch_owner(work, actor_id, branch_id)
    return BranchResponse.model_validate(work.get_row(Branch, branch_id))


@idempotent(_load_branch)
def create_branch(work: UnitOfWork, *, actor_id: str, salon_id: str, request: BranchRequest) -> str:
    owner = access.require_salon_owner(work, actor_id, salon_id)
    records.check_record_limit(work, Branch, salon_id, MAX_BRANCHES_PER_SALON)

    branch = Branch(salon_id=salon_id, queue_code=generate_short_code(), created_at=work.now)
    _apply_changes(branch, dict(request))
    # The random `queue_code` can equal another branch's.
    work.retry_on_key_violation()
    work.insert_row(branch)
    work.insert_row(StaffAssignment(staff_id=owner.id, branch_id=branch.id))
    return branch.id


@transactional
def update_branch(
    work: UnitOfWork, *, actor_id: str, branch_id: str, changes: Mapping[str, Any]
) -> BranchResponse:
    branch = lock_branch_as_owner(work, actor_id, branch_id)
    _apply_changes(branch, changes)
    return BranchResponse.model_validate(branch)


@transactional
def replace_queue_code(work: UnitOfWork, *, actor_id: str, branch_id: str) -> BranchResponse:
    branch = lock_branch_as_owner(work, actor_id, branch_id)
    work.retry_on_key_violation()
    branch.queue_code = generate_short_code()
    return BranchResponse.model_validate(branch)


@transactional
def remove_branch(work: UnitOfWork, *, actor_id: str, branch_id: str) -> RemovalResponse:
    branch = lock_branch_as_owner(work, actor_id, branch_id)
    # The console lists active branches only, so these tickets and orders would be unreachable.
    if _has_open_tickets_or_orders(work, branch_id):
        raise BranchInUseError
    unbilled_tickets = select(QueueTicket).where(
        QueueTicket.branch_id == branch_id, QueueTicket.is_ready_to_bill()
    )
    if ticket := work.session.scalar(unbilled_tickets.limit(1)):
        raise BranchHasUnbilledTicketError(
            customer_name=ticket.user.display_name, number=ticket.number
        )

    for staff_user_id in work.session.scalars(
        select(Staff.user_id).join(StaffAssignment).where(StaffAssignment.branch_id == branch_id)
    ):
        work.publish_after_commit(get_access_channel(staff_user_id))
    removal = records.delete_or_deactivate(work, branch)
    if removal.is_deleted:
        for photo_key in branch.photo_keys:
            work.run_after_commit(partial(work.context.file_store.delete_file, photo_key))
    return removal


@transactional
def reactivate_branch(work: UnitOfWork, *, actor_id: str, branch_id: str) -> BranchResponse:
    branch = lock_branch_as_owner(work, actor_id, branch_id)
    branch.active = True
    return BranchResponse.model_validate(branch)


def list_time_zones(context: AppContext) -> list[TimeZoneResponse]:
    now = context.clock.get_current_time()
    return [
        TimeZoneResponse(name=name, country=country, local_time=convert_to_local_time(now, name))
        for name, country in sorted(load_countries_by_zone().items())
    ]


def lock_branch_as_owner(work: UnitOfWork, actor_id: str, branch_id: str) -> Branch:
    """Require the owner, lock the branch, and publish its channel after commit."""
    access.require_branch_owner(work, actor_id, branch_id)
    publish_branch_change(work, branch_id)
    return work.lock_row(Branch, branch_id)


def _apply_changes(branch: Branch, changes: Mapping[str, Any]) -> None:
    """Store `changes`, which holds fields of `BranchRequest`."""
    for name, value in changes.items():
        if name == "hours":
            branch.hours = _build_hours(value)
        elif name == "closed_dates":
            branch.closed_dates = sorted({closed_date.isoformat() for closed_date in value})
        else:
            setattr(branch, name, value)


def _build_hours(intervals: list[OpeningHoursInterval]) -> list[OpeningInterval]:
    """Return the distinct `intervals` in order, or raise when two of them overlap."""
    distinct_intervals = {(item.weekday, item.opens_at, item.closes_at) for item in intervals}
    hours = [
        OpeningInterval(weekday=weekday, opens_at=opens_at, closes_at=closes_at)
        for weekday, opens_at, closes_at in sorted(distinct_intervals)
    ]
    if overlap := find_overlap(hours):
        earlier, later = map(format_interval, overlap)
        raise OverlappingHoursError(earlier_interval=earlier, later_interval=later)
    return hours


def _has_open_tickets_or_orders(work: UnitOfWork, branch_id: str) -> bool:
    has_ticket = exists().where(
        QueueTicket.branch_id == branch_id, QueueTicket.is_active_at(work.now)
    )
    has_order = exists().where(Order.branch_id == branch_id, Order.status == OrderStatus.OPEN)
    return bool(work.session.scalar(select(has_ticket | has_order)))
