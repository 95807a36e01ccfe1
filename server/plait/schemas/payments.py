from datetime import date
from typing import Literal, Self

from pydantic import model_validator

from plait.enums import CouponKind, PaymentSource
from plait.schemas.base import ApiModel
from plait.schemas.errors import ErrorCode
from plait.schemas.fields import EntityId, ShortText, SixDigits

# Staff record a counter payment through a route of its own.
CustomerPaymentSource = Literal[
    PaymentSource.BALANCE, PaymentSource.COUPON_BALANCE, PaymentSource.SERVICE_CARD
]


class PayOrderRequest(ApiModel):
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
        return self


class RedeemCardRequest(ApiModel):
    service_card_id: EntityId


class RefundOrderRequest(ApiModel):
    reason: ShortText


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


class PaymentOptionsResponse(ApiModel):
    balance_cents: int
    options: list[PaymentOption]
