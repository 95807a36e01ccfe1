"""Finds the member table in a file: its sheet or delimiter, its header and its rows."""

from contextlib import suppress
from dataclasses import dataclass
from itertools import islice

from plait.errors.imports import (
    EmptyFileError,
    ImportFileTooLargeError,
    MalformedCsvError,
    TooManyRowsError,
)
from plait.rules.imports import limits
from plait.rules.imports.cells import Row
from plait.rules.imports.columns import count_known_headers
from plait.rules.imports.formats import RowSource, list_row_sources


@dataclass(frozen=True)
class Table:
    sheet_name: str | None
    header_row: Row | None
    # One per column. Empty for a column that has values and no header.
    headers: list[str]
    rows: list[Row]


def read_table(content: bytes, *, has_header: bool) -> Table:
    if len(content) > limits.MAX_FILE_BYTES:
        raise ImportFileTooLargeError(max_megabytes=limits.MAX_FILE_MEGABYTES)
    source = max(list_row_sources(content), key=_score_source, default=None)
    row_limit = limits.HEADER_SEARCH_ROW_COUNT + limits.MAX_ROW_COUNT + 1
    if source is None or not (rows := list(islice(source.read_rows(), row_limit))):
        raise EmptyFileError

    header_row = _find_header_row(rows) if has_header else None
    if header_row:
        rows = rows[rows.index(header_row) + 1 :]
    if len(rows) > limits.MAX_ROW_COUNT:
        raise TooManyRowsError(max_row_count=limits.MAX_ROW_COUNT)
    if not rows:
        raise EmptyFileError

    headers = header_row.cells if header_row else []
    unnamed_count = max(len(row.cells) for row in rows) - len(headers)
    return Table(source.sheet_name, header_row, headers + [""] * unnamed_count, rows)


def _score_source(source: RowSource) -> tuple[int, int, int]:
    """Rank by known headers, then by the rows that have several cells, then by readable rows."""
    rows: list[Row] = []
    # Quoted cells are malformed under every delimiter but their own.
    with suppress(MalformedCsvError):
        rows.extend(islice(source.read_rows(), limits.HEADER_SEARCH_ROW_COUNT))
    known_header_count = max((count_known_headers(row.cells) for row in rows), default=0)
    return known_header_count, sum(len(row.cells) > 1 for row in rows), len(rows)


def _find_header_row(rows: list[Row]) -> Row:
    """Return the first row with the most known headers. A single cell is more likely a title."""
    return max(
        rows[: limits.HEADER_SEARCH_ROW_COUNT],
        key=lambda row: (count_known_headers(row.cells), sum(map(bool, row.cells)) > 1),
    )
