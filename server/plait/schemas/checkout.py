from pydantic import Field

from plait.enums import TicketStatus
from plait.schemas.base import ApiModel
from plait.schemas.fields import EntityId
from plait.schemas.payments import PaymentOption

MAX_ORDER_LINES = 20


class OrderLineRequest(ApiModel):
    """`staffId` defaults to the order's."""

    service_id: EntityId
    staff_id: EntityId | None = None


class QuoteOrderRequest(ApiModel):
    branch_id: EntityId
    user_id: EntityId
    staff_id: EntityId
    lines: list[OrderLineRequest] = Field(min_length=1, max_length=MAX_ORDER_LINES)


class CreateOrderRequest(QuoteOrderRequest):
    """`serviceCardId` and `userCouponId` preselect a source, which the customer still confirms."""

    ticket_id: EntityId | None = None
    service_card_id: EntityId | None = None
    user_coupon_id: EntityId | None = None


class OrderQuoteResponse(ApiModel):
    """`options` holds the member's cards and coupons, and reveals nothing about their balance."""

    total_cents: int
    standard_total_cents: int
    options: list[PaymentOption]


class UnbilledTicketResponse(ApiModel):
    id: str
    number: int
    status: TicketStatus
    user_id: str
    customer_name: str
    service_id: str
    service_name: str
    staff_id: str
    staff_name: str
