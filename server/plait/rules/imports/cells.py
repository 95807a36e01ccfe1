"""Gives each cell one spelling, whichever program saved it."""

import re
from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple

from python_calamine import CellError

from plait.rules.text import build_search_key, normalize_multiline_text

_EMPTY_MARKER = re.compile(r"[-–\u2014_.?=*]+|#?n/a|null|\(blank\)", re.IGNORECASE)
# Exports write ="0612", '0612 or \+336 to stop a spreadsheet from converting text.
_TEXT_ESCAPE = re.compile(r"""="(.*)"|['\\]([-+=@].*|\d[\d ./-]*)""", re.DOTALL)


class Row(NamedTuple):
    # The row number that a spreadsheet shows.
    number: int
    cells: list[str]
    # Includes the trailing empty cells, which `cells` omits.
    stored_cell_count: int

    @property
    def text(self) -> str:
        return ", ".join(filter(None, self.cells))

    def get_value(self, column_index: int) -> str:
        """Return the cell at `column_index`, or "" for a marker such as `---` or `N/A`."""
        cell = self.cells[column_index] if column_index < len(self.cells) else ""
        return "" if _EMPTY_MARKER.fullmatch(cell) else cell

    def list_values(self) -> list[str]:
        return list(filter(None, map(self.get_value, range(len(self.cells)))))


def format_cells(values: Sequence[object]) -> list[str]:
    """Return `values` as text, without the trailing empty cells."""
    cells = ["" if value == "" else _format_cell(value) for value in values]
    while cells and not cells[-1]:
        cells.pop()
    return cells


def _format_cell(value: object) -> str:
    if isinstance(value, str):
        text = normalize_multiline_text(value)
        escape = _TEXT_ESCAPE.fullmatch(text)
        return (escape[1] or escape[2] or "") if escape else text
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    if isinstance(value, datetime):
        return value.date().isoformat()
    return value.value if isinstance(value, CellError) else str(value)


def fold_text(text: str) -> str:
    """Return `text` without letter case, accents, spaces or punctuation, for comparison."""
    return build_search_key(text).replace(" ", "")
