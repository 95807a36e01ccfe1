"""CSV that a spreadsheet opens with the intended characters and cell types."""

import csv
from collections.abc import Iterable, Sequence
from datetime import date, datetime
from decimal import Decimal
from io import StringIO

Cell = str | int | Decimal | date | None

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "\n")


def encode_csv(header: Sequence[str], rows: Iterable[Sequence[Cell]]) -> bytes:
    """Return UTF-8 with a byte order mark, without which Excel assumes a legacy code page."""
    output = StringIO()
    writer = csv.writer(output)
    writer.writerow(header)
    writer.writerows(map(_format_cell, row) for row in rows)
    return output.getvalue().encode("utf-8-sig")


def convert_to_units(cents: int) -> Decimal:
    return Decimal(cents).scaleb(-2)


def mask_phone_suffix(suffix: str | None) -> str | None:
    """Prefix `suffix` with a mask, so that a spreadsheet reads text and keeps leading zeros."""
    return f"•••• {suffix}" if suffix else None


def _format_cell(cell: Cell) -> Cell:
    if isinstance(cell, datetime):
        return cell.strftime("%Y-%m-%d %H:%M")
    # Without the apostrophe, a spreadsheet would evaluate a formula or drop leading zeros.
    if isinstance(cell, str) and (cell.startswith(FORMULA_PREFIXES) or cell.isdigit()):
        return f"'{cell}"
    return cell
