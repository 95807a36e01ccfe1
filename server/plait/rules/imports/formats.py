"""Reads CSV files and workbooks as lazy sequences of rows."""

import csv
import re
from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager
from datetime import date
from functools import partial
from io import BytesIO, StringIO
from typing import NamedTuple
from zipfile import ZipFile

from python_calamine import CalamineSheet, CalamineWorkbook, SheetTypeEnum, SheetVisibleEnum

from plait.errors.imports import ContactCardFileError, MalformedCsvError, UnreadableFileError
from plait.rules.imports import limits
from plait.rules.imports.cells import Row, format_cells
from plait.rules.imports.dates import EPOCH_1900, EPOCH_1904
from plait.rules.imports.encodings import decode_text
from plait.rules.imports.enums import CodePage

_DELIMITERS = ",;\t|"
_ZIP_SIGNATURE = b"PK\x03\x04"
_XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"
_XLSX_WORKBOOK_PATH = "xl/workbook.xml"


class RowSource(NamedTuple):
    read_rows: Callable[[], Iterator[Row]]
    # The day 0 of a date that is stored as a plain number, or None when it is unknown.
    serial_epoch: date | None
    sheet_name: str | None = None
    code_page: CodePage | None = None


def list_row_sources(content: bytes, chosen_code_page: CodePage | None) -> list[RowSource]:
    """Return each way to read `content`: one per visible sheet, or one per CSV delimiter."""
    if content.startswith((_ZIP_SIGNATURE, _XLS_SIGNATURE)):
        with _convert_workbook_errors():
            return _list_sheets(content)
    text, code_page = decode_text(content, chosen_code_page)
    if re.match(r"\s*BEGIN:VCARD", text, re.IGNORECASE):
        raise ContactCardFileError
    # Some programs save HTML or XML under the extension of a workbook.
    if re.match(r"\s*<(\?xml|!doctype|html|table)", text, re.IGNORECASE):
        raise UnreadableFileError
    # `csv.Sniffer` needs the same delimiter count on every line, which title rows break.
    return [
        RowSource(partial(_read_csv_rows, text, delimiter), EPOCH_1900, code_page=code_page)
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
            if cells := format_cells(values):
                yield Row(row_number, cells, len(values))
    except csv.Error as error:
        raise MalformedCsvError(row_number=row_number + 1) from error


def _list_sheets(content: bytes) -> list[RowSource]:
    workbook = CalamineWorkbook.from_filelike(BytesIO(content))
    names = [
        sheet.name
        for sheet in workbook.sheets_metadata
        if sheet.typ == SheetTypeEnum.WorkSheet and sheet.visible == SheetVisibleEnum.Visible
    ]
    sheets = (
        workbook.get_sheet_by_name(name, load_merged_cells=False)
        for name in names[: limits.MAX_SHEET_COUNT]
    )
    serial_epoch = _read_serial_epoch(content)
    return [
        RowSource(partial(_read_sheet_rows, sheet), serial_epoch, sheet_name=sheet.name)
        for sheet in sheets
        if sheet.height
    ]


def _read_serial_epoch(content: bytes) -> date | None:
    """Return the epoch of an XLSX file. calamine applies it only to cells formatted as dates."""
    if not content.startswith(_ZIP_SIGNATURE):
        return None
    with ZipFile(BytesIO(content)) as archive:
        if _XLSX_WORKBOOK_PATH not in archive.namelist():
            return None
        is_1904 = re.search(rb"date1904=.(1|true)", archive.read(_XLSX_WORKBOOK_PATH))
    return EPOCH_1904 if is_1904 else EPOCH_1900


def _read_sheet_rows(sheet: CalamineSheet) -> Iterator[Row]:
    rows: Iterator[Sequence[object]] = sheet.iter_rows(preserve_errors=True)
    for row_number, values in enumerate(rows, start=1):
        if cells := format_cells(values):
            yield Row(row_number, cells, len(values))


@contextmanager
def _convert_workbook_errors() -> Iterator[None]:
    try:
        yield
    # A Rust panic in calamine derives from BaseException, and its class cannot be imported.
    except BaseException as error:
        raise UnreadableFileError from error
