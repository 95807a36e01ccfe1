from datetime import date
from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from plait.enums import CounterMethod, CouponKind, PaymentSource
from plait.errors.codes import ErrorCode
from plait.schemas.base import ApiModel
from plait.schemas.fields import EntityId, PriceCents, ShortText, SixDigits

MAX_ORDER_LINES = 20

# The total that the user confirmed. A write with another total is refused with `amount_changed`.
ExpectedAmountCents = Annotated[int, Field(strict=True, ge=0)]
# Staff record a counter payment through a route of its own.
CustomerPaymentSource = Literal[
    PaymentSource.BALANCE, PaymentSource.COUPON_BALANCE, PaymentSource.SERVICE_CARD
]


class TipRequest(ApiModel):
    """`tipStaffId` defaults to the stylist of the order's first line."""

    tip_cents: PriceCents = 0
    tip_staff_id: EntityId | None = None


class CounterPayment(TipRequest):
    method: CounterMethod | None = None


class CounterPaymentRequest(CounterPayment):
    expected_amount_cents: ExpectedAmountCents | None = None


class PayOrderRequest(TipRequest):
    expected_amount_cents: ExpectedAmountCents | None = None
    paid_by: CustomerPaymentSource
    pin: SixDigits
    user_coupon_id: EntityId | None = None
    service_card_id: EntityId | None = None

    @model_validator(mode="after")
    def validate_source_ids(self) -> Self:
        if (self.paid_by is PaymentSource.COUPON_BALANCE) != bool(self.user_coupon_id):
            raise ValueError("userCouponId must be set if and only if paidBy is coupon_balance.")
        if (self.paid_by is PaymentSource.SERVICE_CARD) != bool(self.service_card_id):
            raise ValueError("serviceCardId must be set if and only if paidBy is service_card.")
        if self.service_card_id and self.tip_cents:
            raise ValueError("tipCents must be 0 if paidBy is service_card.")
        return self


class RedeemCardRequest(ApiModel):
    service_card_id: EntityId


class RefundOrderRequest(ApiModel):
    """`lineIds` defaults to every refundable line, and `method` to that of a counter payment."""

    reason: ShortText
    # The tip is one more line.
    line_ids: list[EntityId] | None = Field(None, min_length=1, max_length=MAX_ORDER_LINES + 1)
    method: CounterMethod | None = None
    expected_amount_cents: ExpectedAmountCents | None = None


class PaymentRefusal(ApiModel):
    code: ErrorCode
    message: str


class PaymentOptionCoupon(ApiModel):
    title: str
    kind: CouponKind
    value: int
    min_spend_cents: int
    valid_from: date


class PaymentOptionCard(ApiModel):
    service_name: str
    uses_left: int


class PaymentOption(ApiModel):
    """One way to pay an order. `id` is that of the user coupon or service card, or "balance".

    `deductionCents` is what the coupon or card takes off the member subtotal, and `totalCents` is
    the rest. With a service card, the rest moves to a new order instead of being charged.
    `topupCents` is the smallest top-up that covers `shortfallCents`, if one can be made there.
    """

    id: str
    paid_by: CustomerPaymentSource
    deduction_cents: int
    total_cents: int
    savings_cents: int
    coupon: PaymentOptionCoupon | None = None
    card: PaymentOptionCard | None = None
    is_preselected: bool = False
    refusal: PaymentRefusal | None = None
    shortfall_cents: int = 0
    topup_cents: int | None = None


class PaymentOptionsResponse(ApiModel):
    balance_cents: int
    default_option_id: str | None
    options: list[PaymentOption]
