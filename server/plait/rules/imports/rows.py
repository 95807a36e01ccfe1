"""Turns each row of a table into a member, or into the reason why it is not one."""

import re
from collections.abc import Mapping, Sequence
from datetime import date
from typing import NamedTuple

from plait.rules.imports import columns, values
from plait.rules.imports.cells import Row, fold_text
from plait.rules.imports.dates import read_date_column
from plait.rules.imports.enums import DateOrder, ImportField, RowRefusalReason, RowSkipReason
from plait.rules.imports.tables import Table
from plait.rules.imports.values import InvalidRowError

NAME_FIELDS = (ImportField.FIRST_NAME, ImportField.NAME, ImportField.LAST_NAME)

_FOOTER_LABEL = re.compile(
    r"""(grand\s|sub-?)?totals? [\W\d]*+ (clients|customers|members|rows|records|général)? [\W\d]*
    | (report\s)? (generated|exported|printed) \b.*
    | page\s\d.*""",
    re.IGNORECASE | re.VERBOSE,
)
_NO_EXPIRY_LABELS = ("", "never", "none", "no expiry", "no expiration", "unlimited")


class CardRow(NamedTuple):
    service_id: str
    uses_left: int
    expires_at: date | None


class MemberRow(NamedTuple):
    number: int
    name: str
    phone: str | None
    note: str
    card: CardRow | None


class RowIssue(NamedTuple):
    number: int
    name: str
    reason: RowSkipReason | RowRefusalReason
    # The cell at fault or, for a repeated row, the number of the row that it repeats.
    value: str = ""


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
        self._header_row = table.header_row
        self._column_indexes = columns.group_column_indexes(table.headers, fields)
        self._service_ids_by_name = service_ids_by_name
        self._phone_region = phone_region
        self.expiry_column = read_date_column(
            (self._get_text(row, ImportField.EXPIRY) for row in table.rows), date_order
        )

    def parse_row(self, row: Row) -> MemberRow | RowIssue:
        name = values.join_name(*(self._get_text(row, field) for field in NAME_FIELDS))
        if self._header_row and row.cells == self._header_row.cells:
            return RowIssue(row.number, "", RowSkipReason.REPEATED_HEADER)
        label = name if values.has_letter(name) else next(filter(None, row.cells))
        if _FOOTER_LABEL.fullmatch(label):
            return RowIssue(row.number, "", RowSkipReason.FOOTER_ROW)
        try:
            return self._parse_member(row, name)
        except InvalidRowError as error:
            return RowIssue(row.number, name, error.reason, error.value)

    def _parse_member(self, row: Row, name: str) -> MemberRow:
        # An unquoted delimiter has moved the later cells into the wrong columns.
        if self._header_row and len(row.cells) > self._header_row.stored_cell_count:
            raise InvalidRowError(RowRefusalReason.EXTRA_CELLS)
        values.check_name(name)
        return MemberRow(
            number=row.number,
            name=name,
            phone=values.parse_phone(self._get_text(row, ImportField.PHONE), self._phone_region),
            note=values.parse_note(self._list_texts(row, ImportField.NOTE)),
            card=self._parse_card(row) if ImportField.USES_LEFT in self._column_indexes else None,
        )

    def _parse_card(self, row: Row) -> CardRow | None:
        service_name = self._get_text(row, ImportField.SERVICE)
        uses_text = self._get_text(row, ImportField.USES_LEFT)
        uses_left = values.parse_uses(uses_text) if service_name or uses_text else 0
        if uses_left == 0:
            return None
        return CardRow(self._find_service_id(service_name), uses_left, self._parse_expiry(row))

    def _find_service_id(self, service_name: str) -> str:
        if service_id := self._service_ids_by_name.get(fold_text(service_name)):
            return service_id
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
        return next(filter(None, self._list_texts(row, field)), "")

    def _list_texts(self, row: Row, field: ImportField) -> list[str]:
        return [row.get_cell(index) for index in self._column_indexes.get(field, ())]
