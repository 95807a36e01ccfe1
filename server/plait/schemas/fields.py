"""Validated field types for requests. Their lengths match the column types in `models.base`."""

from collections.abc import Callable
from datetime import date
from typing import Annotated

from pydantic import (
    AfterValidator,
    BeforeValidator,
    EmailStr,
    Field,
    StringConstraints,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)

from plait.rules.phones import is_phone_number
from plait.rules.short_codes import normalize_short_code
from plait.rules.text import normalize_multiline_text, normalize_numeric_text, normalize_text

MAX_PRICE_CENTS = 10_000_000
SHORT_EMAIL_CODE_LENGTH = 6
LONG_EMAIL_CODE_LENGTH = 12
# Validation runs on the event loop. Longer input skips normalization and fails its length limit.
MAX_NORMALIZED_LENGTH = 2_000


def replace_error_message(message: str) -> WrapValidator:
    """Report any failure of the preceding constraints as `message`."""

    def validate_value(value: object, handler: ValidatorFunctionWrapHandler) -> object:
        try:
            return handler(value)
        except ValidationError as error:
            raise ValueError(message) from error

    return WrapValidator(validate_value)


def _create_normalizer(normalize: Callable[[str], str]) -> BeforeValidator:
    """Apply `normalize` before the constraints, which also reject a value that is not a string."""

    def normalize_value(value: object) -> object:
        if isinstance(value, str) and len(value) <= MAX_NORMALIZED_LENGTH:
            return normalize(value)
        return value

    return BeforeValidator(normalize_value)


def _validate_phone(phone: str) -> str:
    if not is_phone_number(phone):
        raise ValueError("Enter a phone number of 6 to 15 digits.")
    return phone


_SINGLE_LINE = _create_normalizer(normalize_text)
_MULTILINE = _create_normalizer(normalize_multiline_text)
_NUMERIC = _create_normalizer(normalize_numeric_text)

EntityId = Annotated[str, StringConstraints(min_length=1, max_length=36)]
Name = Annotated[str, StringConstraints(min_length=1, max_length=80), _SINGLE_LINE]
ShortText = Annotated[str, StringConstraints(min_length=1, max_length=200), _SINGLE_LINE]
LongText = Annotated[str, StringConstraints(max_length=500), _MULTILINE]
RequiredLongText = Annotated[str, StringConstraints(min_length=1, max_length=500), _MULTILINE]
SearchText = Annotated[str, StringConstraints(max_length=80), _SINGLE_LINE]
EmailAddress = Annotated[
    EmailStr,
    AfterValidator(str.lower),
    _SINGLE_LINE,
    replace_error_message("Enter an email address like name@example.com."),
]
PhoneNumber = Annotated[
    str, StringConstraints(max_length=32), AfterValidator(_validate_phone), _NUMERIC
]
SixDigits = Annotated[
    str,
    StringConstraints(pattern=r"^[0-9]{6}$"),
    _NUMERIC,
    replace_error_message("Enter 6 digits."),
]
EmailedCode = Annotated[
    str,
    StringConstraints(
        pattern=f"^([0-9]{{{SHORT_EMAIL_CODE_LENGTH}}}|[0-9]{{{LONG_EMAIL_CODE_LENGTH}}})$"
    ),
    _NUMERIC,
    replace_error_message("Enter the code from the email."),
]
ShortCode = Annotated[
    str, StringConstraints(max_length=32), AfterValidator(normalize_short_code), _NUMERIC
]
PriceCents = Annotated[int, Field(strict=True, ge=0, le=MAX_PRICE_CENTS)]
# Bounded so that date arithmetic and time zone conversion cannot overflow.
CalendarDate = Annotated[
    date,
    Field(ge=date(2000, 1, 1), le=date(2199, 12, 31)),
    replace_error_message("Choose a date from 2000 to 2199."),
]
