"""Matches columns to the fields of an import."""

import re
from collections import defaultdict
from collections.abc import Sequence
from itertools import islice

from plait.rules.imports.cells import Row, fold_text
from plait.rules.imports.enums import ImportField
from plait.rules.imports.limits import MAX_COLUMN_COUNT
from plait.rules.imports.values import is_complete_phone

SAMPLE_ROW_COUNT = 500
SAMPLE_VALUE_COUNT = 20

# Each field's headers, best match first.
_HEADERS = {
    ImportField.NAME: (
        "Full Name, Client Name, Customer Name, Member Name, Guest Name, Contact Name, "
        "Display Name, Nom complet, Nom du client, Name, Nom, Client, Customer, Member, Guest"
    ),
    ImportField.FIRST_NAME: "First Name, Given Name, Forename, Prénom, Vorname",
    ImportField.LAST_NAME: "Last Name, Surname, Family Name, Nom de famille, Nachname",
    ImportField.CLIENT_ID: (
        "Member ID, Client ID, Customer ID, Guest ID, Client Number, Client No, Customer Number, "
        "Customer No, ID client, Numéro client, Kundennummer, ID"
    ),
    ImportField.PHONE: (
        "Mobile Number, Mobile, Mobile Phone, Mobile No, Cell Phone, Cell, Portable, Tél. mobile, "
        "Tél. portable, Téléphone mobile, Téléphone portable, Guest Phone, Phone Number, Phone, "
        "Phone No, Phone 1 - Value, Phone 2 - Value, Telephone, Telephone Number, Telefon, Tel, "
        "Contact Number, Contact No"
    ),
    ImportField.NOTE: (
        "Note, Notes, Client Notes, Comment, Comments, Remarks, Memo, Commentaire, Commentaires, "
        "Notiz, Notizen, Bemerkung"
    ),
    ImportField.SERVICE: "Card Service, Service, Service Name, Prestation, Package, Package Name",
    ImportField.USES_LEFT: (
        "No of Visit(s) Remaining, Visits Remaining, Remaining Visits, Visits Left, Uses Left, "
        "Card Visits Left, Uses Remaining, Remaining Uses, Sessions Left, Sessions Remaining, "
        "Séances restantes"
    ),
    ImportField.EXPIRY: (
        "Card Expiry, Expire On, Expires On, Expires At, Expires, Expiry, Expiry Date, Expiration, "
        "Expiration Date, Valid Until, Date d’expiration"
    ),
}
_FIELDS_BY_HEADER = {
    fold_text(header): field for field, headers in _HEADERS.items() for header in headers.split(",")
}
_RANKS_BY_HEADER = {header: rank for rank, header in enumerate(_FIELDS_BY_HEADER)}
# A row uses its first phone and all of its notes.
_MULTI_COLUMN_FIELDS = (ImportField.PHONE, ImportField.NOTE)


def find_known_field(header: str) -> ImportField | None:
    return _FIELDS_BY_HEADER.get(fold_text(header))


def count_known_fields(cells: Sequence[str]) -> int:
    return len(set(filter(None, map(find_known_field, cells[:MAX_COLUMN_COUNT]))))


def is_cash_balance(header: str) -> bool:
    """Return whether `header` suggests money. It only selects a notice for the owner."""
    folded_header = fold_text(header)
    names_money = re.search("balance|credit|wallet|cash|storedvalue|solde", folded_header)
    names_visits = re.search("visit|session|uses|seance|pack|credits", folded_header)
    return bool(names_money) and not names_visits


def list_sample_values(rows: Sequence[Row], column_index: int) -> list[str]:
    values = (row.get_value(column_index) for row in rows[:SAMPLE_ROW_COUNT])
    return list(islice(filter(None, values), SAMPLE_VALUE_COUNT))


def match_fields(
    headers: Sequence[str], rows: Sequence[Row], phone_region: str
) -> list[ImportField | None]:
    """Return the field of each column, or None for a column that is ignored."""
    fields: list[ImportField | None] = [None] * len(headers)
    for index in _rank_columns(headers):
        field = find_known_field(headers[index])
        if field in _MULTI_COLUMN_FIELDS or field not in fields:
            fields[index] = field
        # Only as the sole phone column: beside another, it may be an emergency contact.
        if field is None and ImportField.PHONE not in fields:
            values = list_sample_values(rows, index)
            if 2 * sum(is_complete_phone(value, phone_region) for value in values) > len(values):
                fields[index] = ImportField.PHONE
    return fields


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
