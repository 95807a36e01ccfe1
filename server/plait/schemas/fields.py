"""Validated field types for requests. Their lengths match the column types in `models.base`."""

from datetime import date
from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from plait.rules.phones import is_phone_number
from plait.rules.short_codes import normalize_short_code

MAX_PRICE_CENTS = 10_000_000


def _validate_phone(phone: str) -> str:
    if not is_phone_number(phone):
        raise ValueError("Enter a phone number of 6 to 15 digits.")
    return phone


EntityId = Annotated[str, StringConstraints(min_length=1, max_length=36)]
Name = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=80)]
ShortText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=200)]
LongText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=500)]
EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
PhoneNumber = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=32), AfterValidator(_validate_phone)
]
SixDigits = Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$")]
ShortCode = Annotated[str, StringConstraints(max_length=32), AfterValidator(normalize_short_code)]
PriceCents = Annotated[int, Field(strict=True, ge=0, le=MAX_PRICE_CENTS)]
# Bounded so that date arithmetic and time zone conversion cannot overflow.
CalendarDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2199, 12, 31))]
