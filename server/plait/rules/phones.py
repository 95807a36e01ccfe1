import re
from contextlib import suppress

import phonenumbers

PHONE_SUFFIX_LENGTH = 4
MIN_PHONE_DIGITS = 6
MAX_PHONE_DIGITS = 15


def extract_digits(text: str) -> str:
    return re.sub(r"[^0-9]", "", text)


def get_phone_suffix(phone: str | None) -> str | None:
    """Return the last digits of `phone`: the only part of it that staff may see or search."""
    return extract_digits(phone)[-PHONE_SUFFIX_LENGTH:] if phone else None


def has_only_phone_characters(text: str) -> bool:
    return re.fullmatch(r"[0-9+()./\s-]+", text) is not None


def is_phone_number(text: str) -> bool:
    digit_count = len(extract_digits(text))
    return has_only_phone_characters(text) and MIN_PHONE_DIGITS <= digit_count <= MAX_PHONE_DIGITS


def normalize_phone(phone: str, region: str) -> str:
    """Return the international format of `phone`, or its digits when no numbering plan has it."""
    if number := parse_possible_number(phone, region):
        return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.INTERNATIONAL)
    return extract_digits(phone)


def parse_possible_number(phone: str, region: str) -> phonenumbers.PhoneNumber | None:
    digits = extract_digits(phone)
    # A cell stored as a number loses its "+". Up to 10 digits are more likely a national number.
    spellings = (phone, f"+{digits}") if len(digits) > 10 else (phone,)
    for spelling in spellings:
        with suppress(phonenumbers.NumberParseException):
            number = phonenumbers.parse(spelling, region)
            if phonenumbers.is_possible_number(number):
                return number
    return None


def find_first_phone(text: str, region: str) -> str | None:
    matcher = phonenumbers.PhoneNumberMatcher(text, region, phonenumbers.Leniency.POSSIBLE)
    return matcher.next().raw_string if matcher.has_next() else None
