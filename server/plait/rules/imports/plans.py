"""Decides what an import creates, given what the salon already has."""

import hashlib
from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field
from typing import NamedTuple

from plait.rules.imports.enums import RowRefusalReason, RowSkipReason
from plait.rules.imports.rows import CardRow, MemberRow, RowIssue
from plait.rules.member_details import MAX_NOTE_LENGTH, join_notes, split_name


class PlannedCard(NamedTuple):
    guest_fingerprint: str
    fingerprint: str
    card: CardRow


@dataclass
class ImportPlan:
    # The user behind each fingerprint that the salon already has. None for a deleted account.
    holder_ids: Mapping[str, str | None]
    guests_by_fingerprint: dict[str, MemberRow] = field(default_factory=dict)
    cards: list[PlannedCard] = field(default_factory=list)
    created_rows: list[MemberRow] = field(default_factory=list)
    skipped_rows: list[RowIssue] = field(default_factory=list)
    refused_rows: list[RowIssue] = field(default_factory=list)
    first_row_numbers: dict[tuple[str, CardRow | None], int] = field(default_factory=dict)


def build_guest_fingerprint(name: str, phone: str | None) -> str:
    return _build_fingerprint(phone or "", *split_name(name.casefold()))


def _build_fingerprint(*parts: str) -> str:
    return hashlib.sha256("\n".join(parts).encode()).hexdigest()


def build_plan(
    rows: Iterable[MemberRow | RowIssue], holder_ids: Mapping[str, str | None]
) -> ImportPlan:
    plan = ImportPlan(holder_ids)
    for row in rows:
        outcome = _add_member(plan, row) if isinstance(row, MemberRow) else row
        if isinstance(outcome, MemberRow):
            plan.created_rows.append(outcome)
        elif isinstance(outcome.reason, RowSkipReason):
            plan.skipped_rows.append(outcome)
        else:
            plan.refused_rows.append(outcome)
    return plan


def _add_member(plan: ImportPlan, row: MemberRow) -> MemberRow | RowIssue:
    """Add the guest and the card of `row` that are new. Return `row` if there was either."""
    fingerprint = build_guest_fingerprint(row.name, row.phone)
    if planned_guest := plan.guests_by_fingerprint.get(fingerprint):
        note = join_notes(planned_guest.note, row.note)
        if len(note) > MAX_NOTE_LENGTH:
            return RowIssue(row.number, row.name, RowRefusalReason.NOTE_TOO_LONG)
        plan.guests_by_fingerprint[fingerprint] = planned_guest._replace(note=note)

    plan.first_row_numbers.setdefault((fingerprint, None), row.number)
    first_row_number = plan.first_row_numbers.setdefault((fingerprint, row.card), row.number)
    if first_row_number != row.number:
        return RowIssue(row.number, row.name, RowSkipReason.REPEATED_ROW, str(first_row_number))

    if fingerprint not in plan.holder_ids:
        plan.guests_by_fingerprint.setdefault(fingerprint, row)
    elif row.card is None or plan.holder_ids[fingerprint] is None:
        return RowIssue(row.number, row.name, RowSkipReason.ALREADY_MEMBER)

    if row.card:
        # Excludes uses and expiry, so that a newer export of one card cannot create a second.
        card_fingerprint = _build_fingerprint(fingerprint, row.card.service_id)
        if card_fingerprint in plan.holder_ids:
            return RowIssue(row.number, row.name, RowSkipReason.CARD_ALREADY_IMPORTED)
        plan.cards.append(PlannedCard(fingerprint, card_fingerprint, row.card))
    return row
