"""XLSX and CSV files that a spreadsheet program opens with the intended cell types."""

import csv
import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from io import BytesIO, StringIO

from anyascii import anyascii
from xlsxwriter import Workbook

Cell = str | int | Decimal | date | None

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "\n")
MAX_NAME_PART_LENGTH = 40
MAX_COLUMN_WIDTH_PIXELS = 400
# Built-in formats, which a spreadsheet program displays in its user's locale.
NUMBER_FORMAT_IDS = {Decimal: 4, date: 14, datetime: 22}


@dataclass(frozen=True)
class Spreadsheet:
    """`name_parts` form the file name: the salon, branch, subject and period, where they apply."""

    name_parts: Sequence[str | date | None]
    header: Sequence[str]
    rows: Sequence[Sequence[Cell]]

    @property
    def file_stem(self) -> str:
        """The file name without an extension, in characters that need no quoting in a header."""
        slugs = (_slugify_text(str(part)) for part in self.name_parts if part)
        return "_".join(dict.fromkeys(slug for slug in slugs if slug))


def encode_xlsx(header: Sequence[str], rows: Sequence[Sequence[Cell]]) -> bytes:
    """Return one worksheet. An aware datetime is written as its local time."""
    output = BytesIO()
    with Workbook(output, {"in_memory": True, "remove_timezone": True}) as workbook:
        formats = {
            cell_type: workbook.add_format({"num_format": format_id})
            for cell_type, format_id in NUMBER_FORMAT_IDS.items()
        }
        worksheet = workbook.add_worksheet()
        worksheet.write_row(0, 0, header, workbook.add_format({"bold": True, "bottom": 1}))
        for row_index, row in enumerate(rows, start=1):
            for column_index, cell in enumerate(row):
                # `write` would convert some strings into formulas or links.
                write_cell = worksheet.write_string if isinstance(cell, str) else worksheet.write
                write_cell(row_index, column_index, cell, formats.get(type(cell)))
        worksheet.freeze_panes(1, 0)
        worksheet.autofilter(0, 0, len(rows), len(header) - 1)
        worksheet.autofit(MAX_COLUMN_WIDTH_PIXELS)
    return output.getvalue()


def encode_csv(header: Sequence[str], rows: Iterable[Sequence[Cell]]) -> bytes:
    """Return UTF-8 with a byte order mark, without which Excel assumes a legacy code page."""
    output = StringIO()
    writer = csv.writer(output)
    writer.writerow(header)
    writer.writerows(map(_format_csv_cell, row) for row in rows)
    return output.getvalue().encode("utf-8-sig")


def convert_to_units(cents: int) -> Decimal:
    return Decimal(cents).scaleb(-2)


def mask_phone_suffix(suffix: str | None) -> str | None:
    """Prefix `suffix` with a mask, so that a spreadsheet reads text and keeps leading zeros."""
    return f"•••• {suffix}" if suffix else None


def _slugify_text(text: str) -> str:
    return "-".join(re.findall(r"[A-Za-z0-9]+", anyascii(text)[:MAX_NAME_PART_LENGTH]))


def _format_csv_cell(cell: Cell) -> Cell:
    if isinstance(cell, datetime):
        return cell.strftime("%Y-%m-%d %H:%M")
    # Without the apostrophe, a spreadsheet would evaluate a formula or drop leading zeros.
    if isinstance(cell, str) and (cell.startswith(FORMULA_PREFIXES) or cell.isdigit()):
        return f"'{cell}"
    return cell
