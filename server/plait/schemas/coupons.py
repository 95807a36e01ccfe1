from datetime import date
from enum import StrEnum, auto

from pydantic import Field, ValidationInfo, field_validator

from plait.enums import CouponKind, UserCouponStatus
from plait.rules.coupon_issuance import CouponStatus
from plait.schemas.base import ApiModel
from plait.schemas.fields import MAX_PRICE_CENTS, CalendarDate, Name, PriceCents

MAX_DISCOUNT_PERCENT = 90
MAX_ISSUE_LIMIT = 1_000_000


class CouponRequest(ApiModel):
    """`value` is in cents for `amount_off` and a percentage for `percent_off`."""

    title: Name
    kind: CouponKind
    value: int = Field(strict=True, ge=1, le=MAX_PRICE_CENTS)
    min_spend_cents: PriceCents = 0
    valid_from: CalendarDate
    valid_to: CalendarDate
    issue_limit: int | None = Field(default=None, strict=True, ge=1, le=MAX_ISSUE_LIMIT)

    @field_validator("value")
    @classmethod
    def validate_percent(cls, value: int, info: ValidationInfo) -> int:
        if info.data.get("kind") == CouponKind.PERCENT_OFF and value > MAX_DISCOUNT_PERCENT:
            raise ValueError(f"Enter a percentage from 1 to {MAX_DISCOUNT_PERCENT}.")
        return value

    @field_validator("valid_to")
    @classmethod
    def validate_date_order(cls, valid_to: date, info: ValidationInfo) -> date:
        if valid_to < info.data.get("valid_from", valid_to):
            raise ValueError("The last day can’t be before the first day.")
        return valid_to


class CouponOfferResponse(ApiModel):
    """The public terms of a coupon."""

    id: str
    salon_id: str
    title: str
    kind: CouponKind
    value: int
    min_spend_cents: int
    valid_from: date
    valid_to: date


class CouponResponse(CouponOfferResponse):
    issue_limit: int | None
    issued_count: int
    used_count: int
    active: bool
    status: CouponStatus


class UserCouponResponse(ApiModel):
    id: str
    coupon_id: str
    user_id: str
    status: UserCouponStatus
    used_order_id: str | None
    salon_name: str
    coupon: CouponOfferResponse


class CampaignAudience(StrEnum):
    ALL_MEMBERS = auto()
    LAPSED_MEMBERS = auto()


class CampaignRequest(ApiModel):
    audience: CampaignAudience


class CampaignResponse(ApiModel):
    """`recipientCount` excludes guests and members who already hold the coupon."""

    audience: CampaignAudience
    recipient_count: int
