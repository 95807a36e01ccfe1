"""Finds the member table in a file: its sheet or delimiter, its header and its rows."""

from contextlib import suppress
from dataclasses import dataclass
from itertools import islice
from statistics import median_high

from plait.errors.imports import (
    EmptyFileError,
    HeaderRowNotFoundError,
    ImportFileTooLargeError,
    MalformedCsvError,
    TooManyRowsError,
)
from plait.rules.imports import limits
from plait.rules.imports.cells import Row
from plait.rules.imports.columns import count_known_fields
from plait.rules.imports.enums import CodePage
from plait.rules.imports.formats import RowSource, list_row_sources
from plait.rules.imports.values import is_complete_phone


@dataclass(frozen=True)
class TableChoices:
    """The owner's corrections. None leaves a choice to the detection."""

    sheet_name: str | None
    code_page: CodePage | None
    has_header: bool
    header_row_number: int | None


@dataclass(frozen=True)
class Table:
    """Each non-empty row of `source` is in `title_rows`, `header_row` or `rows`."""

    source: RowSource
    sheet_names: list[str]
    title_rows: list[Row]
    header_row: Row | None
    rows: list[Row]
    # The rows that the owner can choose as the header.
    header_candidates: list[Row]
    # One per column. Empty for a column that has values and no header.
    headers: list[str]


def read_table(content: bytes, choices: TableChoices, phone_region: str) -> Table:
    if len(content) > limits.MAX_FILE_BYTES:
        raise ImportFileTooLargeError(max_megabytes=limits.MAX_FILE_MEGABYTES)
    sources = list_row_sources(content, choices.code_page)
    candidates = (source for source in sources if choices.sheet_name in (None, source.sheet_name))
    source = max(candidates, key=_score_source, default=None)
    row_limit = limits.HEADER_SEARCH_ROW_COUNT + limits.MAX_ROW_COUNT + 1
    if source is None or not (all_rows := list(islice(source.read_rows(), row_limit))):
        raise EmptyFileError

    first_rows = all_rows[: limits.HEADER_SEARCH_ROW_COUNT]
    header_row = _choose_header_row(first_rows, choices, phone_region)
    header_row_number = header_row.number if header_row else 0
    rows = [row for row in all_rows if row.number > header_row_number]
    if len(rows) > limits.MAX_ROW_COUNT:
        raise TooManyRowsError(max_row_count=limits.MAX_ROW_COUNT)
    if not rows:
        raise EmptyFileError

    headers = [cell.replace("\n", " ") for cell in header_row.cells] if header_row else []
    headers += [""] * (max(len(row.cells) for row in rows) - len(headers))
    return Table(
        source=source,
        sheet_names=[source.sheet_name for source in sources if source.sheet_name],
        title_rows=[row for row in first_rows if row.number < header_row_number],
        header_row=header_row,
        rows=rows,
        header_candidates=[row for row in first_rows if row is not rows[-1]],
        headers=headers[: limits.MAX_COLUMN_COUNT],
    )


def _score_source(source: RowSource) -> tuple[int, int, int]:
    """Rank by known headers, then by the rows that have several cells, then by readable rows."""
    rows: list[Row] = []
    # Quoted cells are malformed under every delimiter but their own.
    with suppress(MalformedCsvError):
        rows.extend(islice(source.read_rows(), limits.HEADER_SEARCH_ROW_COUNT))
    known_field_count = max((count_known_fields(row.cells) for row in rows), default=0)
    return known_field_count, sum(len(row.cells) > 1 for row in rows), len(rows)


def _choose_header_row(rows: list[Row], choices: TableChoices, phone_region: str) -> Row | None:
    if not choices.has_header:
        return None
    if choices.header_row_number is None:
        return _detect_header_row(rows, phone_region)
    for row in rows:
        if row.number == choices.header_row_number:
            return row
    raise HeaderRowNotFoundError(row_number=choices.header_row_number)


def _detect_header_row(rows: list[Row], phone_region: str) -> Row | None:
    """Return the row with the most known headers, or else the first that is too wide for a title.

    One known header proves little: "Member" can be a status, and "Client" a title. A row with a
    phone number is never the header.
    """
    widths = {row.number: len(row.list_values()) for row in rows}
    table_width = median_high(widths.values())
    first_wide_row = next((row for row in rows if 2 * widths[row.number] > table_width), rows[0])
    candidates = [
        row for row in rows if not any(is_complete_phone(cell, phone_region) for cell in row.cells)
    ]
    best_row = max(
        candidates,
        key=lambda row: (count_known_fields(row.cells), widths[row.number] > 1),
        default=None,
    )
    if best_row and (known_field_count := count_known_fields(best_row.cells)):
        is_wider = widths[best_row.number] > widths[first_wide_row.number]
        if known_field_count > 1 or table_width == 1 or is_wider:
            return best_row
    return first_wide_row if first_wide_row in candidates else None
