"""Permission checks.

A caller with no right to know that a record exists gets `NotFoundError`. A caller who may see it
but lacks the role gets a `ForbiddenError`.
"""

from sqlalchemy import ColumnElement, Select, bindparam, select

from plait.errors.auth import CashierRequiredError, OwnAccountError, OwnerRequiredError
from plait.errors.base import ForbiddenError, NotFoundError
from plait.errors.operator import OwnSalonError
from plait.models.salons import Branch
from plait.models.staff import Staff, StaffAssignment
from plait.models.users import User
from plait.services.common.unit_of_work import UnitOfWork

# Built once, because every staff request executes one of them.
_SELECT_ACTIVE_STAFF = select(Staff).where(Staff.active_user_id == bindparam("user_id"))


def select_branch_staff(branch_id: ColumnElement[str]) -> Select[Staff]:
    """Select the active staff member with the bound `user_id`, if they work at `branch_id`."""
    return _SELECT_ACTIVE_STAFF.join(StaffAssignment).where(StaffAssignment.branch_id == branch_id)


_SELECT_BRANCH_STAFF = select_branch_staff(bindparam("branch_id"))
_SELECT_OWNER_TIME_ZONE = _SELECT_BRANCH_STAFF.join(
    Branch, Branch.id == StaffAssignment.branch_id
).with_only_columns(Staff.is_owner, Branch.time_zone)


def find_active_staff(work: UnitOfWork, user_id: str) -> Staff | None:
    return work.session.scalar(_SELECT_ACTIVE_STAFF, {"user_id": user_id})


def require_active_staff(work: UnitOfWork, user_id: str) -> Staff:
    staff = find_active_staff(work, user_id)
    if staff is None:
        raise ForbiddenError
    return staff


def require_salon_staff(work: UnitOfWork, actor_id: str, salon_id: str) -> Staff:
    staff = find_active_staff(work, actor_id)
    if staff is None or staff.salon_id != salon_id:
        raise NotFoundError
    return staff


def require_branch_staff(work: UnitOfWork, actor_id: str, branch_id: str) -> Staff:
    staff = work.session.scalar(_SELECT_BRANCH_STAFF, {"user_id": actor_id, "branch_id": branch_id})
    if staff is None:
        raise NotFoundError
    return staff


def require_salon_owner(work: UnitOfWork, actor_id: str, salon_id: str) -> Staff:
    return _require_owner(require_salon_staff(work, actor_id, salon_id))


def require_branch_owner(work: UnitOfWork, actor_id: str, branch_id: str) -> Staff:
    return _require_owner(require_branch_staff(work, actor_id, branch_id))


def get_time_zone_as_owner(work: UnitOfWork, actor_id: str, branch_id: str) -> str:
    """Check like `require_branch_owner`, and read the branch's time zone in the same statement."""
    parameters = {"user_id": actor_id, "branch_id": branch_id}
    row = work.session.connection().execute(_SELECT_OWNER_TIME_ZONE, parameters).first()
    if row is None:
        raise NotFoundError
    is_owner, time_zone = row
    if not is_owner:
        raise OwnerRequiredError
    return time_zone


def require_salon_cashier(work: UnitOfWork, actor_id: str, salon_id: str) -> Staff:
    return _require_cashier_role(require_salon_staff(work, actor_id, salon_id))


def require_branch_cashier(work: UnitOfWork, actor_id: str, branch_id: str) -> Staff:
    return _require_cashier_role(require_branch_staff(work, actor_id, branch_id))


def _require_cashier_role(staff: Staff) -> Staff:
    if not staff.is_cashier:
        raise CashierRequiredError
    return staff


def _require_owner(staff: Staff) -> Staff:
    if not staff.is_owner:
        raise OwnerRequiredError
    return staff


def require_cashier(staff: Staff, customer_id: str) -> None:
    """Require the owner, or a cashier who is not the customer `customer_id`."""
    _require_cashier_role(staff)
    require_other_customer(staff, customer_id)


def require_other_customer(staff: Staff, customer_id: str) -> None:
    """Require the owner, or a staff member who is not the customer `customer_id`."""
    if staff.user_id == customer_id and not staff.is_owner:
        raise OwnAccountError


def require_operator(work: UnitOfWork, actor_id: str) -> None:
    if not work.get_row(User, actor_id).is_operator:
        raise ForbiddenError


def require_independent_operator(work: UnitOfWork, actor_id: str, salon_id: str) -> None:
    """Require an operator who is not on the active staff of `salon_id`."""
    require_operator(work, actor_id)
    if find_employer_id(work, actor_id) == salon_id:
        raise OwnSalonError


def find_employer_id(work: UnitOfWork, user_id: str) -> str | None:
    """Return the id of the salon on whose active staff `user_id` is."""
    staff = find_active_staff(work, user_id)
    return staff.salon_id if staff else None
