"""The active staff of a branch, as the queue sees them."""

from collections.abc import Sequence

from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload

from plait.errors.queue import StylistNotAtBranchError
from plait.models.salons import Branch
from plait.models.staff import Staff, StaffAssignment
from plait.rules.branch_time import get_branch_day
from plait.services.common.unit_of_work import UnitOfWork


def list_stylists(work: UnitOfWork, branch_id: str) -> Sequence[Staff]:
    return work.session.scalars(_select_stylists(branch_id).order_by(Staff.id)).all()


def get_stylist(work: UnitOfWork, branch_id: str, staff_id: str) -> Staff:
    stylist = work.session.scalar(_select_stylists(branch_id).where(Staff.id == staff_id))
    if stylist is None:
        raise StylistNotAtBranchError
    return stylist


def get_stylist_name(stylist: Staff | None) -> str | None:
    return stylist.user.display_name if stylist else None


def update_shift(work: UnitOfWork, branch: Branch, stylist: Staff, *, is_on_shift: bool) -> None:
    assignment = work.get_row(StaffAssignment, (stylist.id, branch.id))
    assignment.shift_day = get_branch_day(work.now, branch.time_zone) if is_on_shift else None


def _select_stylists(branch_id: str) -> Select[Staff]:
    return (
        select(Staff)
        .join(StaffAssignment)
        .where(StaffAssignment.branch_id == branch_id, Staff.active)
        .options(joinedload(Staff.user))
    )
