"""Parses the name, phone, note and uses of one row."""

import re
from decimal import Decimal

from plait.rules import phones
from plait.rules.imports.enums import RowRefusalReason
from plait.rules.member_details import MAX_NOTE_LENGTH, join_notes
from plait.rules.service_cards import MAX_CARD_USES

MAX_NAME_LENGTH = 80


class InvalidRowError(Exception):
    def __init__(self, reason: RowRefusalReason, value: str = "") -> None:
        super().__init__(reason, value)
        self.reason = reason
        self.value = value


def join_name(first_name: str, name: str, last_name: str) -> str:
    """A "Name" column holds the full name, or the part that has no column of its own."""
    if first_name and last_name:
        return f"{first_name} {last_name}"
    if f" {first_name or last_name} ".casefold() in f" {name} ".casefold():
        return name
    return f"{first_name} {name} {last_name}".strip()


def has_letter(text: str) -> bool:
    return any(character.isalpha() for character in text)


def check_name(name: str) -> None:
    if not has_letter(name):
        raise InvalidRowError(RowRefusalReason.MISSING_NAME)
    if len(name) > MAX_NAME_LENGTH:
        raise InvalidRowError(RowRefusalReason.NAME_TOO_LONG)


def parse_phone(text: str, region: str) -> str | None:
    if not text:
        return None
    phone = re.sub(r"[\u2010-\u2015]", "-", _expand_number(text))
    if not phones.is_phone_number(phone):
        raise InvalidRowError(RowRefusalReason.INVALID_PHONE, text)
    return phones.normalize_phone(phone, region)


def _expand_number(text: str) -> str:
    """Undo the formats that a spreadsheet applies to a phone stored as a number."""
    if re.fullmatch(r"\d[.,]\d+[eE]\+?\d{1,2}", text):
        number = Decimal(text.replace(",", "."))
        if len(number.as_tuple().digits) <= number.adjusted():
            raise InvalidRowError(RowRefusalReason.ROUNDED_PHONE, text)
        return f"{number:.0f}"
    if whole_number := re.fullmatch(r"(\d+|\d{1,3}(?:,\d{3})+)(?:[.,]00?)?", text):
        return whole_number[1].replace(",", "")
    return text


def parse_note(texts: list[str]) -> str:
    note = join_notes(*texts)
    if len(note) > MAX_NOTE_LENGTH:
        raise InvalidRowError(RowRefusalReason.NOTE_TOO_LONG)
    return note


def parse_uses(text: str) -> int:
    if not text:
        raise InvalidRowError(RowRefusalReason.MISSING_USES)
    # Three zeros after the separator could mean thousands.
    whole_number = re.fullmatch(r"\+?(\d{1,3})([.,]00?)?( (visit|use|session)s?)?", text.lower())
    if whole_number is None or int(whole_number[1]) > MAX_CARD_USES:
        raise InvalidRowError(RowRefusalReason.INVALID_USES, text)
    return int(whole_number[1])
