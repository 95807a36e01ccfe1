"""Parses the name, phone and uses of one row."""

import re
from decimal import Decimal

from plait.rules import phones
from plait.rules.imports.enums import RowRefusalReason
from plait.rules.service_cards import MAX_CARD_USES
from plait.rules.text import normalize_numeric_text

MAX_NAME_LENGTH = 80
MAX_PHONE_CELL_LENGTH = 200

# #REF!, #NAME? and #DIV/0!, and their translations.
_FORMULA_ERROR = re.compile(r"#[A-Z][A-Z/0]+ ?[!?]")
_NUMERIC_DATE = re.compile(r"\d{4}([./-])\d\d?\1\d\d?(?!\d)|\d\d?([./-])\d\d?\2\d{4}(?!\d)")
_SCIENTIFIC_NUMBER = re.compile(r"\d([.,]\d+)?[eE]\+?\d{1,2}")
_WHOLE_NUMBER = re.compile(r"(\d+|\d{1,3}(?:,\d{3})+)(?:[.,]00?)?")
# Three zeros after the separator could mean thousands.
_USES = re.compile(r"\+?(\d{1,3})([.,]00?)?( (visit|use|session|séance)s?)?", re.IGNORECASE)


class InvalidRowError(Exception):
    def __init__(self, reason: RowRefusalReason, value: str = "") -> None:
        super().__init__(reason, value)
        self.reason = reason
        self.value = value


def contains_words(text: str, words: str) -> bool:
    return f" {words} ".casefold() in f" {text.replace(',', '')} ".casefold()


def has_letter(text: str) -> bool:
    return any(map(str.isalpha, text))


def check_name(name: str) -> None:
    if formula_error := _FORMULA_ERROR.search(name):
        raise InvalidRowError(RowRefusalReason.FORMULA_ERROR, formula_error[0])
    if not has_letter(name):
        raise InvalidRowError(RowRefusalReason.MISSING_NAME)
    if len(name) > MAX_NAME_LENGTH:
        raise InvalidRowError(RowRefusalReason.NAME_TOO_LONG)


def parse_phone(text: str, region: str) -> str | None:
    """Return the first phone number in `text`, or None when it has none."""
    phone = _extract_phone(text, region)
    return phone and phones.normalize_phone(phone, region)


def is_complete_phone(text: str, region: str) -> bool:
    """Stricter than `parse_phone`, to tell a phone number from a date, an amount or a note."""
    phone = None if _NUMERIC_DATE.match(text) or has_letter(text) else _extract_phone(text, region)
    return phone is not None and phones.parse_possible_number(phone, region) is not None


def _extract_phone(text: str, region: str) -> str | None:
    if len(text) > MAX_PHONE_CELL_LENGTH:
        return None
    phone = _expand_number(normalize_numeric_text(text))
    return phone if phones.is_phone_number(phone) else phones.find_first_phone(text, region)


def _expand_number(text: str) -> str:
    """Undo the formats that a spreadsheet applies to a phone stored as a number."""
    if _SCIENTIFIC_NUMBER.fullmatch(text):
        number = Decimal(text.replace(",", "."))
        has_every_digit = len(number.as_tuple().digits) > number.adjusted()
        return f"{number:.0f}" if has_every_digit else text
    whole_number = _WHOLE_NUMBER.fullmatch(text)
    return whole_number[1].replace(",", "") if whole_number else text


def parse_uses(text: str) -> int:
    if not text:
        raise InvalidRowError(RowRefusalReason.MISSING_USES)
    whole_number = _USES.fullmatch(_expand_number(text))
    if whole_number is None or int(whole_number[1]) > MAX_CARD_USES:
        raise InvalidRowError(RowRefusalReason.INVALID_USES, text)
    return int(whole_number[1])
