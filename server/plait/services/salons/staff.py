"""A salon's team. People join it through `invitations`."""

from collections.abc import Collection
from functools import partial

from sqlalchemy import delete, select
from sqlalchemy.orm import joinedload, selectinload

from plait.enums import AuditAction, ServiceCategory
from plait.errors.salons import (
    AlreadyEmployedError,
    OwnerAccessImmutableError,
    StaffNotReactivatableError,
    UnknownBranchError,
)
from plait.models.salons import Branch
from plait.models.staff import Staff, StaffAssignment, StaffInvitation
from plait.models.users import User
from plait.schemas.photos import build_optional_photo_url
from plait.schemas.salons import RemovalResponse
from plait.schemas.staff import StaffResponse, UpdateStaffRequest
from plait.services.accounts import users
from plait.services.common import access, audit
from plait.services.common.channels import get_access_channel
from plait.services.common.queue_versions import publish_branch_change
from plait.services.common.unit_of_work import UnitOfWork, read_only, transactional
from plait.services.salons import records


@read_only
def list_staff(work: UnitOfWork, *, actor_id: str, salon_id: str) -> list[StaffResponse]:
    """Return the active and the deactivated staff, in the order in which they joined."""
    actor = access.require_salon_staff(work, actor_id, salon_id)
    team = work.session.scalars(
        select(Staff)
        .where(Staff.salon_id == salon_id)
        .options(joinedload(Staff.user), selectinload(Staff.assignments))
        .order_by(Staff.id)
    )
    return [build_staff_response(staff, includes_email=actor.is_owner) for staff in team]


@transactional
def update_staff(
    work: UnitOfWork, *, actor_id: str, staff_id: str, request: UpdateStaffRequest
) -> StaffResponse:
    staff = _lock_managed_staff(work, actor_id, staff_id)
    title = request.title or staff.title
    is_cashier = staff.is_cashier if request.is_cashier is None else request.is_cashier
    previous_branch_ids = set(staff.branch_ids)
    branch_ids = set(request.branch_ids or previous_branch_ids)
    if staff.is_owner and (not is_cashier or branch_ids != previous_branch_ids):
        raise OwnerAccessImmutableError
    check_branch_ids(work, staff.salon_id, branch_ids)

    previous_categories = set(staff.categories)
    categories = previous_categories if request.categories is None else request.categories
    if (title, branch_ids, categories) != (staff.title, previous_branch_ids, previous_categories):
        staff.title = title
        staff.categories = [category for category in ServiceCategory if category in categories]
        assign_branches(staff, branch_ids)
        record_staff_action(work, AuditAction.STAFF_UPDATED, actor_id, staff)
    if is_cashier != staff.is_cashier:
        staff.is_cashier = is_cashier
        action = AuditAction.CASHIER_GRANTED if is_cashier else AuditAction.CASHIER_REVOKED
        record_staff_action(work, action, actor_id, staff)
    publish_staff_change(work, staff.user_id, previous_branch_ids | branch_ids)
    return build_staff_response(staff)


@transactional
def remove_staff(work: UnitOfWork, *, actor_id: str, staff_id: str) -> RemovalResponse:
    staff = _lock_managed_staff(work, actor_id, staff_id)
    if staff.is_owner:
        raise OwnerAccessImmutableError

    if staff.active:
        record_staff_action(work, AuditAction.STAFF_REMOVED, actor_id, staff)
    deactivate_staff(work, staff)
    return records.delete_or_deactivate(work, staff)


@transactional
def reactivate_staff(work: UnitOfWork, *, actor_id: str, staff_id: str) -> StaffResponse:
    staff = _lock_managed_staff(work, actor_id, staff_id)
    if not staff.active:
        user = work.lock_row(User, staff.user_id)
        if user.deleted_at or access.find_active_staff(work, user.id):
            raise StaffNotReactivatableError
        staff.active = True
        record_staff_action(work, AuditAction.STAFF_REACTIVATED, actor_id, staff)
        publish_staff_change(work, staff.user_id, staff.branch_ids)
    return build_staff_response(staff)


def deactivate_staff(work: UnitOfWork, staff: Staff) -> None:
    """Deactivate the locked `staff`. A reactivation restores neither the photo nor `is_public`."""
    staff.active = staff.is_public = False
    set_photo_key(work, staff, None)
    for assignment in staff.assignments:
        assignment.shift_day = None
    # An unused invitation would let the person restore their own access.
    work.session.execute(
        delete(StaffInvitation).filter_by(salon_id=staff.salon_id, email=staff.user.email)
    )
    publish_staff_change(work, staff.user_id, staff.branch_ids)


def set_photo_key(work: UnitOfWork, staff: Staff, photo_key: str | None) -> None:
    """Set the photo of the locked `staff`, and delete the previous file after commit."""
    if staff.photo_key:
        work.run_after_commit(partial(work.context.file_store.delete_file, staff.photo_key))
    staff.photo_key = photo_key


def _lock_managed_staff(work: UnitOfWork, actor_id: str, staff_id: str) -> Staff:
    access.require_salon_owner(work, actor_id, work.get_row(Staff, staff_id).salon_id)
    return work.lock_row(Staff, staff_id)


def lock_unemployed_user(work: UnitOfWork, user_id: str) -> None:
    """Lock the user, and raise `AlreadyEmployedError` if they are active staff of any salon."""
    users.lock_account(work, user_id)
    if access.find_active_staff(work, user_id):
        raise AlreadyEmployedError


def filter_branch_ids(work: UnitOfWork, salon_id: str, branch_ids: Collection[str]) -> set[str]:
    """Return those of `branch_ids` that are branches of `salon_id`."""
    statement = select(Branch.id).where(Branch.salon_id == salon_id, Branch.id.in_(branch_ids))
    return set(work.session.scalars(statement))


def check_branch_ids(work: UnitOfWork, salon_id: str, branch_ids: Collection[str]) -> None:
    if filter_branch_ids(work, salon_id, branch_ids) != set(branch_ids):
        raise UnknownBranchError


def assign_branches(staff: Staff, branch_ids: Collection[str]) -> None:
    """Replace the assignments of `staff`. One that remains keeps its `shift_day`."""
    assignments = {assignment.branch_id: assignment for assignment in staff.assignments}
    staff.assignments = [
        assignments.get(branch_id) or StaffAssignment(branch_id=branch_id)
        for branch_id in sorted(branch_ids)
    ]


def publish_staff_change(work: UnitOfWork, user_id: str, branch_ids: Collection[str]) -> None:
    work.publish_after_commit(get_access_channel(user_id))
    for branch_id in branch_ids:
        publish_branch_change(work, branch_id)


def record_staff_action(work: UnitOfWork, action: AuditAction, actor_id: str, staff: Staff) -> None:
    audit.record_action(
        work,
        action,
        salon_id=staff.salon_id,
        actor_id=actor_id,
        subject_user_id=staff.user_id,
        detail=staff.title,
    )


def build_staff_response(staff: Staff, *, includes_email: bool = True) -> StaffResponse:
    return StaffResponse(
        id=staff.id,
        user_id=staff.user_id,
        salon_id=staff.salon_id,
        display_name=staff.user.display_name,
        photo_url=build_optional_photo_url(staff.photo_key),
        email=staff.user.email if includes_email else None,
        title=staff.title,
        is_owner=staff.is_owner,
        is_cashier=staff.is_cashier,
        branch_ids=staff.branch_ids,
        categories=staff.categories,
        active=staff.active,
    )
