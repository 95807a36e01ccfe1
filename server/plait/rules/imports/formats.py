"""Reads CSV and XLSX files as lazy sequences of rows."""

import csv
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from functools import partial
from io import BytesIO, StringIO
from typing import NamedTuple
from zipfile import ZipFile, is_zipfile

import charset_normalizer
import openpyxl
from openpyxl.worksheet.worksheet import Worksheet
from openpyxl.xml.constants import MAX_ROW

from plait.errors.imports import MalformedCsvError, UnreadableFileError, WorkbookTooLargeError
from plait.rules.imports import limits
from plait.rules.imports.cells import Row, format_cells

# One Windows code page per script: given all of them, the library reads "Inès" as "Inčs".
_ENCODINGS = ["utf_8", "utf_16", "utf_16_le", "utf_16_be", "cp1252", "cp1251", "cp1253"]
_DELIMITERS = ",;\t|"


class RowSource(NamedTuple):
    sheet_name: str | None
    read_rows: Callable[[], Iterator[Row]]


def list_row_sources(content: bytes) -> list[RowSource]:
    """Return each way to read `content`: one per visible sheet, or one per CSV delimiter."""
    if is_zipfile(BytesIO(content)):
        return _list_sheets(content)
    decoded = charset_normalizer.from_bytes(content, cp_isolation=_ENCODINGS).best()
    if decoded is None:
        raise UnreadableFileError
    # `csv.Sniffer` needs the same delimiter count on every line, which title rows break.
    return [
        RowSource(None, partial(_read_csv_rows, str(decoded), delimiter))
        for delimiter in _DELIMITERS
    ]


def _read_csv_rows(text: str, delimiter: str) -> Iterator[Row]:
    # Without `strict`, an unclosed quote would silently absorb the remaining rows.
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    row_number = 0
    try:
        for row_number, values in enumerate(reader, start=1):
            if cells := format_cells(values[: limits.MAX_COLUMN_COUNT]):
                yield Row(row_number, cells, len(values))
    except csv.Error as error:
        raise MalformedCsvError(row_number=row_number + 1) from error


def _list_sheets(content: bytes) -> list[RowSource]:
    with _convert_workbook_errors(), ZipFile(BytesIO(content)) as archive:
        # `zipfile` never expands an entry past its declared size.
        expanded_size = sum(entry.file_size for entry in archive.infolist())
    if expanded_size > limits.MAX_EXPANDED_WORKBOOK_BYTES:
        raise WorkbookTooLargeError
    with _convert_workbook_errors():
        workbook = openpyxl.load_workbook(
            BytesIO(content), read_only=True, data_only=True, keep_links=False
        )
    sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
    return [
        RowSource(sheet.title, partial(_read_sheet_rows, sheet))
        for sheet in sheets[: limits.MAX_SHEET_COUNT]
    ]


def _read_sheet_rows(sheet: Worksheet) -> Iterator[Row]:
    # Explicit bounds override the sheet's declared dimensions, which some programs write wrongly.
    rows = sheet.iter_rows(max_row=MAX_ROW, max_col=limits.MAX_COLUMN_COUNT, values_only=True)
    with _convert_workbook_errors():
        for row_number, values in enumerate(rows, start=1):
            if cells := format_cells(values):
                yield Row(row_number, cells, len(values))


@contextmanager
def _convert_workbook_errors() -> Iterator[None]:
    try:
        yield
    # For a damaged file, openpyxl passes on whatever its ZIP, XML and number parsers raise.
    except Exception as error:
        raise UnreadableFileError from error
