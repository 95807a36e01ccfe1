import re
from contextlib import suppress
from copy import copy
from functools import lru_cache

import phonenumbers

PHONE_SUFFIX_LENGTH = 4
MIN_PHONE_DIGITS = 6
MAX_PHONE_DIGITS = 15
SUBSCRIBER_DIGITS = 5
MIN_RANGE_PHONE_DIGITS = 9

_NON_DIGIT = re.compile(r"[^0-9]")


def extract_digits(text: str) -> str:
    return _NON_DIGIT.sub("", text)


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
    """`phone` must satisfy `is_phone_number`.

    Parsing removes prefixes, and is half of an import's CPU time. A long number is therefore parsed
    with zeros as its subscriber digits, so that the numbers of one range share a cached result.
    """
    digits = extract_digits(phone)
    if len(digits) >= MIN_RANGE_PHONE_DIGITS and "+" not in phone[1:]:
        range_digits = digits[:-SUBSCRIBER_DIGITS].ljust(len(digits), "0")
        range_start = _parse_number(f"+{range_digits}" if phone[0] == "+" else range_digits, region)
        if range_start and range_start.national_number:
            number = copy(range_start)
            number.national_number = range_start.national_number + int(digits[-SUBSCRIBER_DIGITS:])
            return number
    return _parse_number(phone, region)


@lru_cache(maxsize=4096)
def _parse_number(phone: str, region: str) -> phonenumbers.PhoneNumber | None:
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
