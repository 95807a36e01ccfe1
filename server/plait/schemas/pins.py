from typing import Annotated

from pydantic import AfterValidator

from plait.schemas.base import ApiModel
from plait.schemas.fields import EmailedCode, SixDigits


def _validate_new_pin(pin: str) -> str:
    if len(set(pin)) == 1:
        raise ValueError("Don’t use the same digit six times.")
    return pin


NewPin = Annotated[SixDigits, AfterValidator(_validate_new_pin)]


class PinConfirmationRequest(ApiModel):
    pin: SixDigits


class SetPinRequest(ApiModel):
    """`currentPin` is required once the wallet has a PIN."""

    pin: NewPin
    current_pin: SixDigits | None = None


class ResetPinRequest(ApiModel):
    pin: NewPin
    code: EmailedCode
