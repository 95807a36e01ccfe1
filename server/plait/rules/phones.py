import re

PHONE_SUFFIX_LENGTH = 4


def extract_digits(text: str) -> str:
    return re.sub(r"[^0-9]", "", text)


def get_phone_suffix(phone: str | None) -> str | None:
    """Return the last digits of `phone`: the only part of it that staff may see or search."""
    return extract_digits(phone)[-PHONE_SUFFIX_LENGTH:] if phone else None
