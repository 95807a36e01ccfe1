"""Operations common to a salon's branches, services and staff."""

from collections.abc import Collection

from sqlalchemy import delete, exists, func, or_, select

from plait.errors.salons import SalonLimitReachedError
from plait.models import metadata
from plait.models.salons import Branch, Service
from plait.models.staff import Staff, StaffAssignment
from plait.schemas.photos import build_cover_url
from plait.schemas.salons import RemovalResponse
from plait.services.common.queue_versions import publish_branch_change
from plait.services.common.unit_of_work import UnitOfWork

SalonRecord = Branch | Service | Staff


def check_record_limit(
    work: UnitOfWork, model: type[SalonRecord], salon_id: str, max_count: int
) -> None:
    """Refuse one more `model` row at `max_count`, because these lists are returned unpaged."""
    statement = select(func.count()).where(model.salon_id == salon_id)
    if work.session.execute(statement).scalar_one() >= max_count:
        raise SalonLimitReachedError(max_count=max_count)


def delete_or_deactivate(work: UnitOfWork, record: SalonRecord) -> RemovalResponse:
    """Delete the locked `record`, or deactivate it when history refers to it."""
    if _has_history(work, record):
        record.active = False
        return RemovalResponse(is_deleted=False)
    if isinstance(record, Branch):
        work.session.execute(delete(StaffAssignment).filter_by(branch_id=record.id))
    work.session.delete(record)
    return RemovalResponse(is_deleted=True)


def _has_history(work: UnitOfWork, record: SalonRecord) -> bool:
    # Derived from the foreign keys, so that a new referencing table needs no change here.
    references = [
        exists().where(foreign_key.parent == record.id)
        for table in metadata.tables.values()
        if table is not StaffAssignment.__table__
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is record.__table__ and foreign_key.ondelete != "CASCADE"
    ]
    return bool(work.session.scalar(select(or_(*references))))


def publish_branch_changes(work: UnitOfWork, salon_id: str) -> None:
    """Publish the channel of every branch of `salon_id`."""
    for branch_id in work.session.scalars(select(Branch.id).where(Branch.salon_id == salon_id)):
        publish_branch_change(work, branch_id)


def load_active_branches(work: UnitOfWork, salon_ids: Collection[str]) -> dict[str, list[Branch]]:
    """Return the active branches of each salon, oldest first."""
    branches: dict[str, list[Branch]] = {salon_id: [] for salon_id in salon_ids}
    statement = select(Branch).where(Branch.salon_id.in_(salon_ids), Branch.active)
    for branch in work.session.scalars(statement.order_by(Branch.id)):
        branches[branch.salon_id].append(branch)
    return branches


def build_salon_cover_url(branches: list[Branch]) -> str | None:
    return build_cover_url([key for branch in branches for key in branch.photo_keys])
