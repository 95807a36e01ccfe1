"""Matches column headers to the fields of an import."""

import re
from collections import defaultdict
from collections.abc import Sequence

from plait.rules.imports.cells import fold_text
from plait.rules.imports.enums import ImportField

# Each field's headers, best match first.
_HEADERS = {
    ImportField.NAME: (
        "Full Name, Client Name, Customer Name, Member Name, Name, Client, Customer, Member, Nom"
    ),
    ImportField.FIRST_NAME: "First Name, Given Name, Forename, Prénom",
    ImportField.LAST_NAME: "Last Name, Surname, Family Name, Nom de famille",
    ImportField.PHONE: (
        "Mobile Number, Mobile, Mobile Phone, Mobile No, Cell Phone, Cell, Portable, "
        "Phone Number, Phone, Phone No, Telephone, Telephone Number, Tel, Contact Number"
    ),
    ImportField.NOTE: "Note, Notes, Client Notes, Comment, Comments, Remarks, Commentaire",
    ImportField.SERVICE: "Service, Service Name, Prestation, Package, Package Name",
    ImportField.USES_LEFT: (
        "No of Visit(s) Remaining, Visits Remaining, Remaining Visits, Visits Left, Uses Left, "
        "Uses Remaining, Remaining Uses, Sessions Left, Sessions Remaining, Séances restantes"
    ),
    ImportField.EXPIRY: (
        "Expire On, Expires On, Expires At, Expires, Expiry, Expiry Date, Expiration, "
        "Expiration Date, Valid Until, Date d’expiration"
    ),
}
_FIELDS_BY_HEADER = {
    fold_text(header): field for field, headers in _HEADERS.items() for header in headers.split(",")
}
_RANKS_BY_HEADER = {header: rank for rank, header in enumerate(_FIELDS_BY_HEADER)}
# A row uses its first phone and all of its notes.
_MULTI_COLUMN_FIELDS = (ImportField.PHONE, ImportField.NOTE)


def count_known_headers(cells: Sequence[str]) -> int:
    return sum(fold_text(cell) in _FIELDS_BY_HEADER for cell in cells)


def is_cash_balance(header: str) -> bool:
    folded_header = fold_text(header)
    names_money = re.search("balance|credit|wallet|cash|storedvalue|solde", folded_header)
    return bool(names_money) and not re.search("visit|session|uses|seance", folded_header)


def match_fields(headers: Sequence[str]) -> list[ImportField | None]:
    """Return the field of each column, or None for a column that is ignored."""
    fields: list[ImportField | None] = [None] * len(headers)
    for index in _rank_columns(headers):
        field = _FIELDS_BY_HEADER.get(fold_text(headers[index]))
        if field in _MULTI_COLUMN_FIELDS or field not in fields:
            fields[index] = field
    return fields


def apply_chosen_fields(
    headers: Sequence[str], chosen_fields: Sequence[ImportField | None]
) -> list[ImportField | None]:
    """Return one of `chosen_fields` per column. A cash balance cannot be chosen."""
    fields_by_index = dict(enumerate(chosen_fields))
    return [
        None if is_cash_balance(header) else fields_by_index.get(index)
        for index, header in enumerate(headers)
    ]


def group_column_indexes(
    headers: Sequence[str], fields: Sequence[ImportField | None]
) -> dict[ImportField, list[int]]:
    """Return the matching columns by field, best match first."""
    indexes_by_field = defaultdict(list)
    for index in _rank_columns(headers):
        if field := fields[index]:
            indexes_by_field[field].append(index)
    return dict(indexes_by_field)


def _rank_columns(headers: Sequence[str]) -> list[int]:
    ranks = [_RANKS_BY_HEADER.get(fold_text(header), len(_RANKS_BY_HEADER)) for header in headers]
    return sorted(range(len(headers)), key=lambda index: ranks[index])
