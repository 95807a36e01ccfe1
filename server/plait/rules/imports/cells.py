"""Gives each cell one spelling, whichever program saved it."""

import re
import unicodedata
from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple

_EMPTY_MARKER = re.compile(r"[-–\u2014_.?]+|#?n/a|null|\(blank\)", re.IGNORECASE)
# Control characters, byte order marks, and the direction marks around a copied phone number.
_INVISIBLE_CHARACTERS = re.compile(r"[\x00-\x08\x0e-\x1f\u200b\u200e\u200f\u202a-\u202e\ufeff]")
# Exports write ="0612" or '0612 to stop a spreadsheet from converting text.
_TEXT_ESCAPE = re.compile(r"""="(.*)"|'([-+=@\d].*)""")


class Row(NamedTuple):
    # The row number that a spreadsheet shows.
    number: int
    cells: list[str]
    # Includes the trailing empty cells, which `cells` omits.
    stored_cell_count: int

    def get_cell(self, column_index: int) -> str:
        return self.cells[column_index] if column_index < len(self.cells) else ""


def format_cells(values: Sequence[object]) -> list[str]:
    """Return `values` as text, without the trailing empty cells."""
    if not any(values):
        return []
    cells = ["" if value is None or value == "" else _format_cell(value) for value in values]
    while cells and not cells[-1]:
        cells.pop()
    return cells


def _format_cell(value: object) -> str:
    if isinstance(value, datetime):
        return value.date().isoformat()
    text = " ".join(_INVISIBLE_CHARACTERS.sub("", str(value)).split())
    if escape := _TEXT_ESCAPE.fullmatch(text):
        text = escape[1] or escape[2] or ""
    return "" if _EMPTY_MARKER.fullmatch(text) else unicodedata.normalize("NFC", text)


def fold_text(text: str) -> str:
    """Return `text` without letter case, accents, spaces or punctuation, for comparison."""
    return re.sub(r"[\W_]", "", unicodedata.normalize("NFKD", text).casefold())
