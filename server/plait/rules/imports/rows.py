"""Turns each row of a table into a member, or into the reason why it is not one."""

import re
from collections.abc import Mapping, Sequence
from datetime import date
from functools import cache
from typing import NamedTuple

from plait.rules.imports import columns, values
from plait.rules.imports.cells import Row, fold_text
from plait.rules.imports.dates import read_date_column
from plait.rules.imports.enums import (
    DateOrder,
    ImportField,
    RowLayoutReason,
    RowRefusalReason,
    RowSkipReason,
)
from plait.rules.imports.tables import Table
from plait.rules.imports.values import InvalidRowError
from plait.rules.member_details import MAX_NOTE_LENGTH, join_notes

NAME_FIELDS = (ImportField.FIRST_NAME, ImportField.NAME, ImportField.LAST_NAME)

_FOOTER_LABEL = re.compile(
    r"""(grand\s|sub-?)?totals? [\W\d]*+ (clients|customers|members|rows|records|général)? [\W\d]*
    | (report\s)? (generated|exported|printed) \b.*
    | page\s\d.*""",
    re.IGNORECASE | re.VERBOSE,
)
_NO_EXPIRY_LABELS = ("", "never", "none", "no expiry", "no expiration", "unlimited", "jamais")


class CardRow(NamedTuple):
    service_id: str
    uses_left: int
    expires_at: date | None


class MemberRow(NamedTuple):
    number: int
    name: str
    # The value of the Name column alone, without those of the First name and Last name columns.
    name_cell: str
    client_id: str
    phone: str | None
    has_unreadable_phone: bool
    note: str
    card: CardRow | None


class RowIssue(NamedTuple):
    number: int
    name: str
    reason: RowSkipReason | RowRefusalReason | RowLayoutReason
    # The cell at fault, the number of the row that this one repeats, or a layout row's text.
    value: str = ""


def build_phone_note(phone_text: str) -> str:
    return f"Phone: {phone_text}"


class RowParser:
    def __init__(
        self,
        table: Table,
        *,
        fields: Sequence[ImportField | None],
        date_order: DateOrder | None,
        service_ids_by_name: Mapping[str, str],
        phone_region: str,
    ) -> None:
        """The keys of `service_ids_by_name` come from `fold_text`."""
        self._table = table
        self._column_indexes = columns.group_column_indexes(table.headers, fields)
        self._find_service_id = cache(lambda name: service_ids_by_name.get(fold_text(name)))
        self._phone_region = phone_region
        self._note_labels = {
            index: _build_note_label(table.headers[index])
            for index in self._column_indexes.get(ImportField.NOTE, ())
        }
        self._has_full_name_column = self._detect_full_name_column()
        self.expiry_column = read_date_column(
            (self._get_text(row, ImportField.EXPIRY) for row in table.rows),
            date_order,
            table.source.serial_epoch,
        )

    def parse_rows(self) -> list[MemberRow | RowIssue]:
        """Return one item for each non-empty row of the table's source, in order."""
        table = self._table
        issues = [_build_layout_issue(row, RowLayoutReason.TITLE_ROW) for row in table.title_rows]
        if table.header_row:
            issues.append(_build_layout_issue(table.header_row, RowLayoutReason.HEADER_ROW))
        return [*issues, *map(self._parse_row, table.rows)]

    def _parse_row(self, row: Row) -> MemberRow | RowIssue:
        name_cell = self._get_text(row, ImportField.NAME)
        name = self._join_name(row, name_cell)
        if layout_reason := self._find_layout_reason(row, name):
            return _build_layout_issue(row, layout_reason)
        try:
            return self._parse_member(row, name, name_cell)
        except InvalidRowError as error:
            return RowIssue(row.number, name, error.reason, error.value)

    def _find_layout_reason(self, row: Row, name: str) -> RowLayoutReason | None:
        if self._table.header_row and row.cells == self._table.header_row.cells:
            return RowLayoutReason.REPEATED_HEADER
        label = name if values.has_letter(name) else next(iter(row.list_values()), None)
        if label is None:
            return RowLayoutReason.DIVIDER_ROW
        return RowLayoutReason.FOOTER_ROW if _FOOTER_LABEL.fullmatch(label) else None

    def _parse_member(self, row: Row, name: str, name_cell: str) -> MemberRow:
        # An unquoted delimiter has moved the later cells into the wrong columns.
        if self._table.header_row and len(row.cells) > self._table.header_row.stored_cell_count:
            raise InvalidRowError(RowRefusalReason.EXTRA_CELLS)
        values.check_name(name)
        phone, unreadable_phones = self._parse_phones(row)
        return MemberRow(
            number=row.number,
            name=name,
            name_cell=name_cell,
            client_id=self._get_text(row, ImportField.CLIENT_ID),
            phone=phone,
            has_unreadable_phone=bool(unreadable_phones),
            note=self._parse_note(row, unreadable_phones),
            card=self._parse_card(row) if ImportField.USES_LEFT in self._column_indexes else None,
        )

    def _detect_full_name_column(self) -> bool:
        """A Name column holds either the full name, or the part that has no column of its own."""
        if all(field in self._column_indexes for field in NAME_FIELDS):
            return True
        score = 0
        for row in self._table.rows[: columns.SAMPLE_ROW_COUNT]:
            first_name, name, last_name = (self._get_text(row, field) for field in NAME_FIELDS)
            if name and (part := first_name or last_name) and part != name:
                score += 1 if values.contains_words(name, part) else -1
        return score > 0

    def _join_name(self, row: Row, name: str) -> str:
        first_name = self._get_text(row, ImportField.FIRST_NAME)
        last_name = self._get_text(row, ImportField.LAST_NAME)
        if first_name and last_name:
            return f"{first_name} {last_name}"
        part = first_name or last_name
        is_other_part = part.casefold() == name.casefold() and not self._has_full_name_column
        if not part or (values.contains_words(name, part) and not is_other_part):
            return name
        return f"{first_name} {name} {last_name}".strip()

    def _parse_phones(self, row: Row) -> tuple[str | None, list[str]]:
        """Return the first readable phone, and the unreadable cells that precede it."""
        unreadable_texts: list[str] = []
        for index in self._column_indexes.get(ImportField.PHONE, ()):
            if text := row.get_value(index):
                if phone := values.parse_phone(text, self._phone_region):
                    return phone, unreadable_texts
                unreadable_texts.append(text)
        return None, unreadable_texts

    def _parse_note(self, row: Row, unreadable_phones: list[str]) -> str:
        texts = [
            label + text
            for index, label in self._note_labels.items()
            if (text := row.get_value(index))
        ]
        note = join_notes(*texts, *map(build_phone_note, unreadable_phones))
        if len(note) > MAX_NOTE_LENGTH:
            raise InvalidRowError(RowRefusalReason.NOTE_TOO_LONG)
        return note

    def _parse_card(self, row: Row) -> CardRow | None:
        service_name = self._get_text(row, ImportField.SERVICE)
        uses_text = self._get_text(row, ImportField.USES_LEFT)
        uses_left = values.parse_uses(uses_text) if service_name or uses_text else 0
        if uses_left == 0:
            return None
        if service_id := self._find_service_id(service_name):
            return CardRow(service_id, uses_left, self._parse_expiry(row))
        if service_name:
            raise InvalidRowError(RowRefusalReason.UNKNOWN_SERVICE, service_name)
        raise InvalidRowError(RowRefusalReason.MISSING_SERVICE)

    def _parse_expiry(self, row: Row) -> date | None:
        text = self._get_text(row, ImportField.EXPIRY)
        match self.expiry_column.dates_by_text[text]:
            case [expiry]:
                return expiry
            case [] if text.lower() in _NO_EXPIRY_LABELS:
                return None
            case []:
                raise InvalidRowError(RowRefusalReason.INVALID_DATE, text)
            case _:
                raise InvalidRowError(RowRefusalReason.AMBIGUOUS_DATE, text)

    def _get_text(self, row: Row, field: ImportField) -> str:
        """Return the first value among the columns of `field`, as one line."""
        for index in self._column_indexes.get(field, ()):
            if text := row.get_value(index):
                return " ".join(text.split())
        return ""


def _build_note_label(header: str) -> str:
    """A value such as a birthday or a balance needs its header to be understood in a note."""
    is_note = not header or columns.find_known_field(header) is ImportField.NOTE
    return "" if is_note else f"{header}: "


def _build_layout_issue(row: Row, reason: RowLayoutReason) -> RowIssue:
    return RowIssue(row.number, "", reason, row.text)
