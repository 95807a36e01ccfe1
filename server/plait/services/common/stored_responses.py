"""Finds a person in other users' idempotency records, whose responses hold that person's name."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, or_, select

from plait.models.idempotency import IdempotencyRecord
from plait.models.staff import Staff
from plait.services.common.unit_of_work import UnitOfWork


def delete_mentions(work: UnitOfWork, entity_ids: Sequence[str]) -> None:
    for record in _list_mentions(work, entity_ids):
        work.session.delete(record)


def replace_guest_id(work: UnitOfWork, salon_id: str, guest_id: str, user_id: str) -> None:
    """Make the responses about a transferred guest refer to `user_id`."""
    staff_user_ids = select(Staff.user_id).where(Staff.salon_id == salon_id)
    for record in _list_mentions(work, [guest_id], IdempotencyRecord.user_id.in_(staff_user_ids)):
        record.response_json = record.response_json.replace(guest_id, user_id)


def _list_mentions(
    work: UnitOfWork, entity_ids: Sequence[str], *conditions: ColumnElement[bool]
) -> Sequence[IdempotencyRecord]:
    # An UPDATE or DELETE with this condition would wait for every record that is being written.
    mentions = [IdempotencyRecord.response_json.contains(entity_id) for entity_id in entity_ids]
    return work.session.scalars(select(IdempotencyRecord).where(or_(*mentions), *conditions)).all()
