"""Inserts the guests and cards of an import in bulk. It creates no order, and so no revenue."""

from collections.abc import Iterator, Mapping
from itertools import islice

from sqlalchemy import insert, select

from plait.errors.base import ServiceUnavailableError
from plait.models.base import Base, generate_id
from plait.models.members import ImportedRecord, Member
from plait.models.orders import ServiceCard
from plait.models.users import User
from plait.rules.imports.plans import ImportPlan, build_plan
from plait.rules.imports.rows import MemberRow, RowIssue
from plait.rules.phones import get_phone_suffix
from plait.services.common.unit_of_work import UnitOfWork
from plait.services.imports import files

INSERT_BATCH_SIZE = 250

_UserIdsByFingerprint = Mapping[str, str | None]


def save_rows(work: UnitOfWork, salon_id: str, rows: list[MemberRow | RowIssue]) -> ImportPlan:
    existing = files.load_existing_records(work, salon_id)
    plan = build_plan(rows, existing.holder_ids)
    user_ids = existing.holder_ids | {
        fingerprint: generate_id() for fingerprint in plan.guests_by_fingerprint
    }
    # Includes the guests whom staff had added by hand, since they too can be renamed or merged.
    holder_ids = {fingerprint: user_ids[fingerprint] for fingerprint, _ in plan.first_row_numbers}
    holder_ids |= {card.fingerprint: user_ids[card.guest_fingerprint] for card in plan.cards}
    new_records = {
        fingerprint: user_id
        for fingerprint, user_id in holder_ids.items()
        if fingerprint not in existing.imported_holder_ids
    }

    _lock_holders(work, set(new_records.values()) & set(plan.holder_ids.values()))
    _insert_guests(work, salon_id, plan, user_ids)
    _insert_cards(work, salon_id, plan, user_ids)
    _insert_records(work, salon_id, new_records)
    return plan


def _lock_holders(work: UnitOfWork, user_ids: set[str | None]) -> None:
    """Block merges and deletions of `user_ids` until commit, and fail for a deleted account."""
    statement = select(User.deleted_at).where(User.id.in_(user_ids)).with_for_update(read=True)
    if any(work.session.scalars(statement)):
        raise ServiceUnavailableError


def _insert_guests(
    work: UnitOfWork, salon_id: str, plan: ImportPlan, user_ids: _UserIdsByFingerprint
) -> None:
    now = work.now
    guests = {user_ids[fingerprint]: row for fingerprint, row in plan.guests_by_fingerprint.items()}
    users = (
        {"id": user_id, "display_name": guest.name, "is_guest": True, "created_at": now}
        for user_id, guest in guests.items()
    )
    members = (
        {
            "salon_id": salon_id,
            "user_id": user_id,
            "display_name": guest.name,
            "guest_phone": guest.phone,
            "phone_suffix": get_phone_suffix(guest.phone),
            "note": guest.note,
            "joined_at": now,
        }
        for user_id, guest in guests.items()
    )
    _insert_in_batches(work, User, users)
    _insert_in_batches(work, Member, members)


def _insert_cards(
    work: UnitOfWork, salon_id: str, plan: ImportPlan, user_ids: _UserIdsByFingerprint
) -> None:
    now = work.now
    cards = (
        {
            "salon_id": salon_id,
            "user_id": user_ids[guest_fingerprint],
            "service_id": card.service_id,
            "uses_total": card.uses_left,
            "uses_left": card.uses_left,
            "expires_at": card.expires_at,
            "created_at": now,
        }
        for guest_fingerprint, _, card in plan.cards
    )
    _insert_in_batches(work, ServiceCard, cards)


def _insert_records(work: UnitOfWork, salon_id: str, user_ids: _UserIdsByFingerprint) -> None:
    records = (
        {"salon_id": salon_id, "fingerprint": fingerprint, "user_id": user_ids[fingerprint]}
        for fingerprint in sorted(user_ids)
    )
    _insert_in_batches(work, ImportedRecord, records)


def _insert_in_batches(
    work: UnitOfWork, model: type[Base], rows: Iterator[Mapping[str, object]]
) -> None:
    # Without `render_nulls`, rows that differ in their null columns go in separate statements.
    statement = insert(model).execution_options(render_nulls=True)
    while batch := list(islice(rows, INSERT_BATCH_SIZE)):
        work.session.execute(statement, batch)
