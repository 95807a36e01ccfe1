"""Loads what a salon already has, to compare a file with it."""

from sqlalchemy import select

from plait.models.imports import ImportedRecord
from plait.models.members import Member
from plait.models.orders import ServiceCard
from plait.rules.imports.clients import (
    ExistingCard,
    ExistingMember,
    ExistingRecords,
    StoredFingerprint,
)
from plait.services.common.unit_of_work import UnitOfWork


def load_existing_records(work: UnitOfWork, salon_id: str) -> ExistingRecords:
    return ExistingRecords(
        members_by_id=_load_members(work, salon_id),
        fingerprints=_load_fingerprints(work, salon_id),
        cards=_load_cards(work, salon_id),
    )


def _load_members(work: UnitOfWork, salon_id: str) -> dict[str, ExistingMember]:
    rows = work.session.execute(
        select(
            Member.user_id, Member.display_name, Member.guest_phone, Member.note, Member.has_account
        ).where(Member.salon_id == salon_id)
    )
    return {
        user_id: ExistingMember(name, phone, note, is_guest=not has_account)
        for user_id, name, phone, note, has_account in rows
    }


def _load_fingerprints(work: UnitOfWork, salon_id: str) -> dict[str, StoredFingerprint]:
    statement = select(ImportedRecord.fingerprint, ImportedRecord.user_id, ImportedRecord.kind)
    rows = work.session.execute(statement.where(ImportedRecord.salon_id == salon_id))
    return {fingerprint: StoredFingerprint(user_id, kind) for fingerprint, user_id, kind in rows}


def _load_cards(work: UnitOfWork, salon_id: str) -> dict[tuple[str, str], list[ExistingCard]]:
    rows = work.session.execute(
        select(
            ServiceCard.user_id,
            ServiceCard.service_id,
            ServiceCard.uses_total,
            ServiceCard.uses_left,
            ServiceCard.expires_at,
            ServiceCard.import_id,
        )
        .where(ServiceCard.salon_id == salon_id)
        .order_by(ServiceCard.id)
    )
    cards: dict[tuple[str, str], list[ExistingCard]] = {}
    for user_id, service_id, uses_total, uses_left, expires_at, import_id in rows:
        card = ExistingCard(uses_total, uses_left, expires_at, is_imported=import_id is not None)
        cards.setdefault((user_id, service_id), []).append(card)
    return cards
