from datetime import datetime
from enum import StrEnum, auto

from pydantic import Field

from plait.schemas.base import ApiModel
from plait.schemas.coupons import UserCouponResponse
from plait.schemas.fields import SixDigits
from plait.schemas.service_cards import ServiceCardResponse


class DeletionBlockerReason(StrEnum):
    ACTIVE_TICKET = auto()
    OPEN_BILL = auto()
    PIN_NOT_SET = auto()
    RECENT_PIN_RESET = auto()
    UNUSED_SALON_CARDS = auto()
    PENDING_SALON_REFUND = auto()
    RUNNING_IMPORT = auto()
    ACTIVE_BRANCHES = auto()
    UNSETTLED_SALON = auto()


class DeletionBlocker(ApiModel):
    """`reason` applies to the record `recordId`. `endsAt` is set if it ends at a known time."""

    reason: DeletionBlockerReason
    record_id: str
    ends_at: datetime | None = None


class DeletionPreviewResponse(ApiModel):
    """`serviceCards` and `coupons` are the usable ones, which a deletion forfeits.

    The deletion withdraws `withdrawalCents`: the balance and the pending order refunds. While a
    withdrawal needs the email address, it is kept until `emailRetentionDays` after the payment.
    """

    blockers: list[DeletionBlocker]
    has_pin: bool
    balance_cents: int
    pending_order_refund_cents: int
    withdrawal_cents: int
    pending_withdrawal_cents: int
    email_retention_days: int | None
    service_cards: list[ServiceCardResponse]
    coupons: list[UserCouponResponse]


class DeleteAccountRequest(ApiModel):
    """`pin` is required once the wallet has a PIN. `expectedAmountCents` is `withdrawalCents`."""

    pin: SixDigits | None = None
    expected_amount_cents: int | None = Field(default=None, strict=True)
