"""Writes the plan of an import in bulk. It creates no order, and so no revenue."""

from collections.abc import Iterator, Mapping
from datetime import datetime
from itertools import chain

from sqlalchemy import Insert, select, update

from plait.models.base import generate_id
from plait.models.imports import ImportedRecord, MemberImport
from plait.models.members import Member
from plait.models.orders import ServiceCard
from plait.models.users import User
from plait.rules.imports.plans import ImportPlan, PlannedMember
from plait.rules.phones import get_phone_suffix
from plait.rules.text import build_search_key
from plait.schemas.realtime import Resource
from plait.services.common.channels import get_resource_channel
from plait.services.common.unit_of_work import UnitOfWork
from plait.services.imports.bulk_inserts import RowValues, build_inserts, execute_inserts
from plait.services.imports.existing_records import load_existing_records
from plait.services.imports.files import ParsedRows

_MembersById = Mapping[str, PlannedMember]


def save_rows(work: UnitOfWork, member_import: MemberImport, rows: ParsedRows) -> ImportPlan:
    plan = _build_locked_plan(work, member_import.salon_id, rows)
    new_guests = {generate_id(): guest for guest in plan.new_guests}
    members = new_guests | plan.members_by_id
    _update_members(work, member_import.salon_id, plan.members_by_id)
    statements = chain(
        _build_guest_inserts(member_import, new_guests, work.now),
        _build_card_inserts(member_import, members, work.now),
        _build_fingerprint_inserts(member_import.salon_id, members),
    )
    execute_inserts(work, statements)
    for user_id, member in plan.members_by_id.items():
        if member.cards and not member.is_guest:
            work.publish_after_commit(get_resource_channel(Resource.SERVICE_CARDS, user_id))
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


def _build_details(user_id: str, member: PlannedMember) -> dict[str, str | None]:
    details: dict[str, str | None] = {"user_id": user_id, "note": member.note}
    if member.is_guest:
        details |= {"guest_phone": member.phone, "phone_suffix": get_phone_suffix(member.phone)}
    return details


def _update_members(work: UnitOfWork, salon_id: str, members: _MembersById) -> None:
    changes = [
        {"salon_id": salon_id, **_build_details(user_id, member)}
        for user_id, member in members.items()
        if member.has_new_details
    ]
    work.session.execute(update(Member), changes)


def _build_guest_inserts(
    member_import: MemberImport, guests: _MembersById, now: datetime
) -> Iterator[Insert]:
    users = ({"id": user_id, "display_name": guest.name} for user_id, guest in guests.items())
    yield from build_inserts(User, users, is_guest=True, created_at=now)
    members = (
        _build_details(user_id, guest)
        | {"display_name": guest.name, "search_key": build_search_key(guest.name)}
        for user_id, guest in guests.items()
    )
    yield from build_inserts(
        Member, members, salon_id=member_import.salon_id, import_id=member_import.id, joined_at=now
    )


def _build_card_inserts(
    member_import: MemberImport, members: _MembersById, now: datetime
) -> Iterator[Insert]:
    cards: Iterator[RowValues] = (
        {
            "id": generate_id(),
            "user_id": user_id,
            "service_id": card.service_id,
            "uses_total": card.uses_left,
            "uses_left": card.uses_left,
            "expires_at": card.expires_at,
        }
        for user_id, member in members.items()
        for card in member.cards
    )
    salon_id, import_id = member_import.salon_id, member_import.id
    return build_inserts(ServiceCard, cards, salon_id=salon_id, import_id=import_id, created_at=now)


def _build_fingerprint_inserts(salon_id: str, members: _MembersById) -> Iterator[Insert]:
    # Sorted by primary key, so that the inserts append to the index.
    fingerprints = sorted(
        (fingerprint, kind, user_id)
        for user_id, member in members.items()
        for fingerprint, kind in member.fingerprints.items()
    )
    records = (
        {"fingerprint": fingerprint, "kind": kind, "user_id": user_id}
        for fingerprint, kind, user_id in fingerprints
    )
    yield from build_inserts(ImportedRecord, records, salon_id=salon_id)
