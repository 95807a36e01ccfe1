"""The active staff of a branch, and their shifts and breaks."""

from datetime import datetime, timedelta

from sqlalchemy import bindparam, select
from sqlalchemy.orm import contains_eager

from plait.errors.queue import StylistNotAtBranchError, StylistOffShiftError
from plait.models.queue import QueueTicket
from plait.models.salons import Branch
from plait.models.staff import Staff, StaffAssignment
from plait.rules.branch_time import get_branch_day
from plait.schemas.photos import build_optional_photo_url
from plait.services.common.unit_of_work import UnitOfWork, transactional
from plait.services.queue.changes import lock_branch_as_staff, publish_queue_change

SELECT_ACTIVE_ASSIGNMENTS = select(StaffAssignment).join(StaffAssignment.staff).where(Staff.active)
# Built once, because a call executes it under the branch's lock.
_SELECT_ASSIGNMENT = SELECT_ACTIVE_ASSIGNMENTS.where(
    StaffAssignment.branch_id == bindparam("branch_id"), Staff.id == bindparam("staff_id")
).options(contains_eager(StaffAssignment.staff).load_only(Staff.user_id, Staff.categories))


@transactional
def set_shift(
    work: UnitOfWork, *, actor_id: str, branch_id: str, staff_id: str, is_on_shift: bool
) -> None:
    branch = lock_branch_as_staff(work, actor_id, branch_id)
    if is_on_shift:
        start_shift(work, branch, staff_id)
    else:
        get_assignment(work, branch_id, staff_id).shift_day = None
    publish_queue_change(work, branch_id)


@transactional
def start_break(
    work: UnitOfWork, *, actor_id: str, branch_id: str, staff_id: str, break_min: int
) -> None:
    branch = lock_branch_as_staff(work, actor_id, branch_id)
    assignment = get_assignment(work, branch_id, staff_id)
    if not is_on_shift(assignment, branch.time_zone, work.now):
        raise StylistOffShiftError(stylist_name=assignment.staff.user.display_name)
    assignment.pending_break_min = break_min
    start_pending_breaks(work, branch_id)
    publish_queue_change(work, branch_id)


@transactional
def end_break(work: UnitOfWork, *, actor_id: str, branch_id: str, staff_id: str) -> None:
    lock_branch_as_staff(work, actor_id, branch_id)
    assignment = get_assignment(work, branch_id, staff_id)
    assignment.pending_break_min = assignment.break_ends_at = None
    publish_queue_change(work, branch_id)


def start_shift(work: UnitOfWork, branch: Branch, staff_id: str) -> Staff:
    """Put the stylist on shift, end their break if it has started, and return them."""
    assignment = get_assignment(work, branch.id, staff_id)
    if not is_on_shift(assignment, branch.time_zone, work.now):
        assignment.shift_day = get_branch_day(work.now, branch.time_zone)
        assignment.pending_break_min = None
    assignment.break_ends_at = None
    return assignment.staff


def start_pending_breaks(work: UnitOfWork, branch_id: str) -> None:
    """Call after each change that can leave a stylist without a called or serving ticket."""
    assignments = work.session.scalars(
        select(StaffAssignment).where(
            StaffAssignment.branch_id == branch_id, StaffAssignment.pending_break_min.is_not(None)
        )
    ).all()
    if not assignments:
        return
    # As a NOT EXISTS of the first statement, MySQL can scan the tickets of every branch.
    busy_staff_ids = work.session.scalars(
        select(QueueTicket.called_staff_id).where(
            QueueTicket.branch_id == branch_id, QueueTicket.is_active_at(work.now)
        )
    ).all()
    for assignment in assignments:
        if assignment.pending_break_min and assignment.staff_id not in busy_staff_ids:
            assignment.break_ends_at = work.now + timedelta(minutes=assignment.pending_break_min)
            assignment.pending_break_min = None


def is_on_shift(assignment: StaffAssignment, time_zone: str, now: datetime) -> bool:
    return assignment.shift_day == get_branch_day(now, time_zone)


def get_assignment(work: UnitOfWork, branch_id: str, staff_id: str) -> StaffAssignment:
    parameters = {"branch_id": branch_id, "staff_id": staff_id}
    assignment = work.session.scalar(_SELECT_ASSIGNMENT, parameters)
    if assignment is None:
        raise StylistNotAtBranchError
    return assignment


def get_stylist_name(stylist: Staff | None) -> str | None:
    return stylist.user.display_name if stylist else None


def get_stylist_photo_url(stylist: Staff | None) -> str | None:
    return build_optional_photo_url(stylist.photo_key) if stylist else None
