"""Decides what an import saves, given what the salon already has."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass, field
from typing import NamedTuple

from plait.rules.imports.cards import CardMatch, match_cards
from plait.rules.imports.clients import (
    Client,
    ExistingCard,
    ExistingMember,
    ExistingRecords,
    build_fingerprint,
    match_clients,
)
from plait.rules.imports.enums import (
    CodePage,
    FingerprintKind,
    RowLayoutReason,
    RowRefusalReason,
    RowSkipReason,
)
from plait.rules.imports.rows import CardRow, MemberRow, RowIssue, build_phone_note
from plait.rules.member_details import MAX_NOTE_LENGTH


@dataclass(slots=True)
class PlannedMember:
    """A member's details after the import, with the cards and fingerprints to insert."""

    name: str
    phone: str | None = None
    note: str = ""
    # None for a guest whom the import creates.
    existing: ExistingMember | None = None
    first_row_number: int | None = None
    cards: list[CardRow] = field(default_factory=list)
    fingerprints: dict[str, FingerprintKind] = field(default_factory=dict)

    @property
    def is_guest(self) -> bool:
        return self.existing is None or self.existing.is_guest

    @property
    def has_new_details(self) -> bool:
        existing = self.existing
        return existing is None or (self.phone, self.note) != (existing.phone, existing.note)


class SavedRow(NamedTuple):
    """`note` and `card` are what the row adds to `member`."""

    number: int
    member: PlannedMember
    note: str
    card: CardRow | None
    has_unreadable_phone: bool


class CardDifference(NamedTuple):
    row_number: int
    name: str
    card: CardRow
    existing_card: ExistingCard


class OutcomeCounts(NamedTuple):
    guest_count: int
    card_count: int
    created_count: int
    added_count: int
    skipped_count: int
    refused_count: int
    layout_count: int


@dataclass
class ImportPlan:
    """Each row is in exactly one of `saved_rows` and `issues`."""

    new_guests: list[PlannedMember] = field(default_factory=list)
    members_by_id: dict[str, PlannedMember] = field(default_factory=dict)
    saved_rows: list[SavedRow] = field(default_factory=list)
    issues: list[RowIssue] = field(default_factory=list)
    card_differences: list[CardDifference] = field(default_factory=list)

    def list_issues(
        self, reason_type: type[RowSkipReason | RowRefusalReason | RowLayoutReason]
    ) -> list[RowIssue]:
        return [issue for issue in self.issues if isinstance(issue.reason, reason_type)]

    def count_outcomes(self) -> OutcomeCounts:
        return OutcomeCounts(
            guest_count=len(self.new_guests),
            card_count=sum(row.card is not None for row in self.saved_rows),
            created_count=len(self.saved_rows),
            added_count=sum(row.member.existing is not None for row in self.saved_rows),
            skipped_count=len(self.list_issues(RowSkipReason)),
            refused_count=len(self.list_issues(RowRefusalReason)),
            layout_count=len(self.list_issues(RowLayoutReason)),
        )


def build_plan(
    rows: Sequence[MemberRow | RowIssue],
    existing: ExistingRecords,
    *,
    code_page: CodePage | None,
    extra_card_row_numbers: Collection[int],
) -> ImportPlan:
    """A row in `extra_card_row_numbers` adds its card even if it matches a different one."""
    member_rows = (row for row in rows if isinstance(row, MemberRow))
    clients = match_clients(member_rows, existing, code_page)
    planner = _Planner(existing, clients, set(extra_card_row_numbers))
    for row in rows:
        outcome = planner.add_row(row) if isinstance(row, MemberRow) else row
        if isinstance(outcome, SavedRow):
            planner.plan.saved_rows.append(outcome)
        else:
            planner.plan.issues.append(outcome)
    return planner.plan


class _Planner:
    def __init__(
        self, existing: ExistingRecords, clients: list[Client], extra_card_row_numbers: set[int]
    ) -> None:
        self.plan = ImportPlan()
        self._existing = existing
        self._extra_card_row_numbers = extra_card_row_numbers
        self._card_matches = match_cards(clients, existing)
        self._members_by_row_number: dict[int, PlannedMember] = {}
        for client in clients:
            self._add_client(client)

    def _add_client(self, client: Client) -> None:
        if client.user_id is None:
            member = PlannedMember(client.rows[0].name, client.rows[0].phone)
            self.plan.new_guests.append(member)
        elif existing := self._existing.members_by_id.get(client.user_id):
            member = PlannedMember(existing.name, existing.phone, existing.note, existing)
            member = self.plan.members_by_id.setdefault(client.user_id, member)
        else:
            return
        for fingerprint, kind in client.fingerprints.items():
            if fingerprint not in self._existing.fingerprints:
                member.fingerprints[fingerprint] = kind
        for row in client.rows:
            self._members_by_row_number[row.number] = member

    def add_row(self, row: MemberRow) -> SavedRow | RowIssue:
        member = self._members_by_row_number.get(row.number)
        if member is None:
            return RowIssue(row.number, row.name, RowSkipReason.ACCOUNT_DELETED)
        phone, phone_note = self._merge_phone(member, row)
        added_note = _subtract_note(f"{row.note}\n{phone_note}", member.note)
        note = f"{member.note}\n{added_note}".strip("\n")
        if len(note) > MAX_NOTE_LENGTH:
            return RowIssue(row.number, row.name, RowRefusalReason.NOTE_TOO_LONG)

        card_match = self._card_matches.get(row.number)
        card = self._choose_new_card(row, card_match)
        member.first_row_number = member.first_row_number or row.number
        creates_guest = member.existing is None and member.first_row_number == row.number
        if not (creates_guest or card or added_note or phone != member.phone):
            return _build_skipped_row(row, member, card_match)
        member.phone, member.note = phone, note
        if card:
            member.cards.append(card)
        return SavedRow(row.number, member, added_note, card, row.has_unreadable_phone)

    def _merge_phone(self, member: PlannedMember, row: MemberRow) -> tuple[str | None, str]:
        """Return the phone of `member` after `row`, and a note that holds a second number."""
        if (
            row.phone is None
            or row.phone == member.phone
            # Staff have changed or removed a number that was imported before.
            or build_fingerprint(row.name, row.phone) in self._existing.fingerprints
        ):
            return member.phone, ""
        if member.phone is None and member.is_guest:
            return row.phone, ""
        return member.phone, build_phone_note(row.phone)

    def _choose_new_card(self, row: MemberRow, card_match: CardMatch | None) -> CardRow | None:
        if row.card is None or card_match is None:
            return row.card
        if card_match.is_identical:
            return None
        difference = CardDifference(row.number, row.name, row.card, card_match.existing_card)
        self.plan.card_differences.append(difference)
        return row.card if row.number in self._extra_card_row_numbers else None


def _subtract_note(note: str, existing_note: str) -> str:
    """Return the distinct, non-empty lines of `note` that `existing_note` lacks."""
    lines = list(dict.fromkeys(filter(None, note.splitlines())))
    existing_lines = existing_note.splitlines()
    # Some exports put a note's lines on one.
    if " ".join(lines) in existing_lines:
        return ""
    return "\n".join(line for line in lines if line not in existing_lines)


def _build_skipped_row(
    row: MemberRow, member: PlannedMember, card_match: CardMatch | None
) -> RowIssue:
    if card_match and card_match.is_identical:
        return RowIssue(row.number, row.name, RowSkipReason.CARD_ALREADY_IMPORTED)
    if card_match:
        return RowIssue(row.number, row.name, RowSkipReason.CARD_DIFFERS)
    if member.first_row_number == row.number:
        return RowIssue(row.number, row.name, RowSkipReason.ALREADY_MEMBER)
    return RowIssue(row.number, row.name, RowSkipReason.REPEATED_ROW, str(member.first_row_number))
