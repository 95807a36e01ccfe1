"""Writes the plan of an import in bulk. It creates no order, and so no revenue."""

from collections.abc import Iterator, Mapping
from itertools import islice

from sqlalchemy import insert, select, update

from plait.models.base import Base, generate_id
from plait.models.imports import ImportedRecord, MemberImport
from plait.models.members import Member
from plait.models.orders import ServiceCard
from plait.models.users import User
from plait.rules.imports.plans import ImportPlan, PlannedMember
from plait.rules.phones import get_phone_suffix
from plait.schemas.realtime import Resource
from plait.services.common.channels import get_resource_channel
from plait.services.common.unit_of_work import UnitOfWork
from plait.services.imports.existing_records import load_existing_records
from plait.services.imports.files import ParsedRows

INSERT_BATCH_SIZE = 250

_MembersById = Mapping[str, PlannedMember]


def save_rows(work: UnitOfWork, member_import: MemberImport, rows: ParsedRows) -> ImportPlan:
    plan = _build_locked_plan(work, member_import.salon_id, rows)
    new_guests = {generate_id(): guest for guest in plan.new_guests}
    members = new_guests | plan.members_by_id
    _insert_guests(work, member_import, new_guests)
    _update_members(work, member_import.salon_id, plan.members_by_id)
    _insert_cards(work, member_import, members)
    _insert_fingerprints(work, member_import.salon_id, members)
    return plan


def _build_locked_plan(work: UnitOfWork, salon_id: str, rows: ParsedRows) -> ImportPlan:
    """Return a plan that changes only members who were locked before they were read."""
    locked_ids: set[str] = set()
    while True:
        plan = rows.build_plan(load_existing_records(work, salon_id))
        changed_ids = {
            user_id
            for user_id, member in plan.members_by_id.items()
            if member.has_new_details or member.cards or member.fingerprints
        }
        if changed_ids <= locked_ids:
            return plan
        work.session.execute(
            select(Member.user_id)
            .where(Member.salon_id == salon_id, Member.user_id.in_(changed_ids))
            .with_for_update()
        )
        locked_ids |= changed_ids


def _build_details(salon_id: str, user_id: str, member: PlannedMember) -> dict[str, object]:
    details: dict[str, object] = {"salon_id": salon_id, "user_id": user_id, "note": member.note}
    if member.is_guest:
        details |= {"guest_phone": member.phone, "phone_suffix": get_phone_suffix(member.phone)}
    return details


def _insert_guests(work: UnitOfWork, member_import: MemberImport, guests: _MembersById) -> None:
    now, salon_id, import_id = work.now, member_import.salon_id, member_import.id
    users = (
        {"id": user_id, "display_name": guest.name, "is_guest": True, "created_at": now}
        for user_id, guest in guests.items()
    )
    members = (
        _build_details(salon_id, user_id, guest)
        | {"display_name": guest.name, "import_id": import_id, "joined_at": now}
        for user_id, guest in guests.items()
    )
    _insert_in_batches(work, User, users)
    _insert_in_batches(work, Member, members)


def _update_members(work: UnitOfWork, salon_id: str, members: _MembersById) -> None:
    changes = [
        _build_details(salon_id, user_id, member)
        for user_id, member in members.items()
        if member.has_new_details
    ]
    work.session.execute(update(Member), changes)


def _insert_cards(work: UnitOfWork, member_import: MemberImport, members: _MembersById) -> None:
    now, salon_id, import_id = work.now, member_import.salon_id, member_import.id
    cards = (
        {
            "salon_id": salon_id,
            "user_id": user_id,
            "service_id": card.service_id,
            "uses_total": card.uses_left,
            "uses_left": card.uses_left,
            "expires_at": card.expires_at,
            "import_id": import_id,
            "created_at": now,
        }
        for user_id, member in members.items()
        for card in member.cards
    )
    _insert_in_batches(work, ServiceCard, cards)
    for user_id, member in members.items():
        if member.cards and not member.is_guest:
            work.publish_after_commit(get_resource_channel(Resource.SERVICE_CARDS, user_id))


def _insert_fingerprints(work: UnitOfWork, salon_id: str, members: _MembersById) -> None:
    # Sorted by primary key, so that the inserts append to the index.
    fingerprints = sorted(
        (fingerprint, kind, user_id)
        for user_id, member in members.items()
        for fingerprint, kind in member.fingerprints.items()
    )
    records = (
        {"salon_id": salon_id, "fingerprint": fingerprint, "kind": kind, "user_id": user_id}
        for fingerprint, kind, user_id in fingerprints
    )
    _insert_in_batches(work, ImportedRecord, records)


def _insert_in_batches(
    work: UnitOfWork, model: type[Base], rows: Iterator[Mapping[str, object]]
) -> None:
    statement = insert(model)
    while batch := list(islice(rows, INSERT_BATCH_SIZE)):
        work.session.connection().execute(statement, batch)
