from datetime import datetime

from pydantic import Field

from plait.enums import CounterMethod, TopupFailureReason
from plait.rules.topups import MAX_TOPUP_CENTS, MIN_TOPUP_CENTS, TOPUP_STEP_CENTS
from plait.schemas.base import ApiModel
from plait.schemas.fields import PriceCents, ShortCode
from plait.schemas.wallet import WalletTransactionResponse


class CreateTopupRequest(ApiModel):
    amount_cents: int = Field(
        strict=True, ge=MIN_TOPUP_CENTS, le=MAX_TOPUP_CENTS, multiple_of=TOPUP_STEP_CENTS
    )


class TopupResponse(WalletTransactionResponse):
    """`code` is set while a cashier can confirm the top-up, and `salonName` once one has."""

    failure_reason: TopupFailureReason | None
    code: str | None
    expires_at: datetime
    salon_name: str | None


class CounterTopupRequest(ApiModel):
    code: ShortCode


class ConfirmCounterTopupRequest(CounterTopupRequest):
    method: CounterMethod | None = None
    expected_amount_cents: PriceCents | None = None


class CounterTopupResponse(ApiModel):
    """A top-up as the cashier sees it, without the customer's balance."""

    id: str
    customer_name: str
    amount_cents: int


class TopupAllowanceResponse(ApiModel):
    """The sum of the top-ups that the salon can still take."""

    available_cents: int
