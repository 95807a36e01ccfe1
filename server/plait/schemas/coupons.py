from datetime import date
from enum import StrEnum, auto
from typing import Annotated

from pydantic import Field

from plait.enums import CouponKind, UserCouponStatus
from plait.rules.coupon_issuance import CouponStatus
from plait.schemas.base import ApiModel, PatchRequest
from plait.schemas.fields import MAX_PRICE_CENTS, CalendarDate, Name, PriceCents

MAX_ISSUE_LIMIT = 1_000_000


CouponValue = Annotated[int, Field(strict=True, ge=1, le=MAX_PRICE_CENTS)]
IssueLimit = Annotated[int, Field(strict=True, ge=1, le=MAX_ISSUE_LIMIT)]


class CouponRequest(ApiModel):
    """`value` is in cents for `amount_off` and a percentage for `percent_off`."""

    title: Name
    kind: CouponKind
    value: CouponValue
    min_spend_cents: PriceCents = 0
    valid_from: CalendarDate
    valid_to: CalendarDate
    issue_limit: IssueLimit | None = None


class UpdateCouponRequest(PatchRequest):
    """Omitted fields keep their value. A null `issueLimit` removes the limit."""

    clearable_fields = ("issue_limit",)

    title: Name | None = None
    kind: CouponKind | None = None
    value: CouponValue | None = None
    min_spend_cents: PriceCents | None = None
    valid_from: CalendarDate | None = None
    valid_to: CalendarDate | None = None
    issue_limit: IssueLimit | None = None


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
    """`recipientCount` excludes guests, the coupon's holders and members who blocked the salon."""

    audience: CampaignAudience
    recipient_count: int
