"""Removes the guests and service cards of an import that nothing has used since."""

from collections.abc import Iterator, Sequence

from sqlalchemy import ColumnElement, Select, delete, exists, select

from plait.enums import AuditAction
from plait.errors.base import NotFoundError
from plait.errors.imports import ImportRunningError
from plait.models import metadata
from plait.models.base import Base
from plait.models.imports import ImportedRecord, MemberImport
from plait.models.members import Member
from plait.models.orders import ServiceCard
from plait.models.users import User
from plait.schemas.imports import ImportResponse
from plait.schemas.realtime import Resource
from plait.services.common import access, audit
from plait.services.common.channels import get_resource_channel
from plait.services.common.unit_of_work import UnitOfWork, transactional
from plait.services.imports import imports

BATCH_SIZE = 1000


@transactional
def undo_import(
    work: UnitOfWork, *, actor_id: str, salon_id: str, import_id: str
) -> ImportResponse:
    """A repeat returns the result of the first undo."""
    access.require_salon_owner(work, actor_id, salon_id)
    if work.get_row(MemberImport, import_id).salon_id != salon_id:
        raise NotFoundError
    if imports.find_running_import(work, salon_id):
        raise ImportRunningError
    member_import = work.lock_row(MemberImport, import_id)
    if member_import.can_undo:
        # A ticket or order created after the selects below fails the deletes by its foreign key.
        work.retry_on_key_violation()
        member_import.removed_card_count = _delete_unused_cards(work, import_id)
        member_import.removed_guest_count = _delete_unused_guests(work, import_id)
        member_import.undone_at = work.now
        audit.record_action(
            work,
            AuditAction.IMPORT_UNDONE,
            salon_id=salon_id,
            actor_id=actor_id,
            detail=member_import.file_name,
        )
    return ImportResponse.model_validate(member_import)


def _delete_unused_cards(work: UnitOfWork, import_id: str) -> int:
    account_ids = (
        select(User.id).join(ServiceCard).filter_by(import_id=import_id).where(~User.is_guest)
    )
    for user_id in work.session.scalars(account_ids):
        work.publish_after_commit(get_resource_channel(Resource.SERVICE_CARDS, user_id))

    deleted_count = 0
    for batch in _list_id_batches(work, select(ServiceCard.id).filter_by(import_id=import_id)):
        statement = select(ServiceCard.id).where(
            ServiceCard.id.in_(batch), *_exclude_referenced_rows(ServiceCard)
        )
        card_ids = work.session.scalars(statement).all()
        work.session.execute(delete(ServiceCard).where(ServiceCard.id.in_(card_ids)))
        deleted_count += len(card_ids)
    return deleted_count


def _delete_unused_guests(work: UnitOfWork, import_id: str) -> int:
    deleted_count = 0
    for batch in _list_id_batches(work, select(Member.user_id).filter_by(import_id=import_id)):
        statement = select(User.id).where(
            User.id.in_(batch),
            *_exclude_referenced_rows(User, ignored_models=(ImportedRecord, Member)),
        )
        guest_ids = work.session.scalars(statement).all()
        for id_column in (ImportedRecord.user_id, Member.user_id, User.id):
            work.session.execute(delete(id_column.class_).where(id_column.in_(guest_ids)))
        deleted_count += len(guest_ids)
    return deleted_count


def _list_id_batches(work: UnitOfWork, statement: Select[str]) -> list[Sequence[str]]:
    """Lock the selected rows. Batches keep each later statement within the database timeout."""
    ids = work.session.scalars(statement.with_for_update()).all()
    return [ids[index : index + BATCH_SIZE] for index in range(0, len(ids), BATCH_SIZE)]


def _exclude_referenced_rows(
    model: type[ServiceCard | User], ignored_models: Sequence[type[Base]] = ()
) -> Iterator[ColumnElement[bool]]:
    """Yield one condition for each foreign key to `model`, except those of `ignored_models`."""
    ignored_tables = {ignored_model.__table__ for ignored_model in ignored_models}
    for table in metadata.tables.values():
        for foreign_key in table.foreign_keys:
            if foreign_key.column.table is model.__table__ and table not in ignored_tables:
                # Without IS NOT NULL, MySQL reads the whole index of a column that is mostly null.
                column = foreign_key.parent
                yield ~exists().where(column == model.id, column.is_not(None))
