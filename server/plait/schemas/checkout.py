from datetime import date
from typing import Self

from pydantic import Field, model_validator

from plait.enums import ServiceCategory, TicketStatus
from plait.schemas.base import ApiModel
from plait.schemas.fields import EntityId, Name, PriceCents, ShortText
from plait.schemas.hair_profiles import VisitNoteRequest, VisitNoteResponse
from plait.schemas.payments import (
    MAX_ORDER_LINES,
    CounterPayment,
    ExpectedAmountCents,
    PaymentOption,
)


class OrderLineRequest(ApiModel):
    """A service, or a product with its `priceCents`.

    On a service, `priceCents` replaces the standard price and needs a `priceReason`. `staffId`
    defaults to the order's, and `ticketId` to the payer's own ticket.
    """

    service_id: EntityId | None = None
    product_name: Name | None = None
    staff_id: EntityId | None = None
    ticket_id: EntityId | None = None
    price_cents: PriceCents | None = None
    price_reason: ShortText | None = None

    @model_validator(mode="after")
    def validate_kind(self) -> Self:
        if bool(self.service_id) == bool(self.product_name):
            raise ValueError("Expected exactly one of serviceId and productName.")
        if self.product_name and self.price_cents is None:
            raise ValueError("priceCents is required with productName.")
        return self


class QuoteOrderRequest(ApiModel):
    """`ticketId` must be held by `userId`. `ticketIds` may be anyone's at the branch.

    Without either, an order with a service gets the customer's unbilled ticket of the branch day.
    """

    branch_id: EntityId
    user_id: EntityId
    staff_id: EntityId
    ticket_id: EntityId | None = None
    ticket_ids: list[EntityId] = Field(default=[], max_length=MAX_ORDER_LINES)
    lines: list[OrderLineRequest] = Field(min_length=1, max_length=MAX_ORDER_LINES)


class CreateOrderRequest(QuoteOrderRequest):
    """`serviceCardId` and `userCouponId` preselect a source, which the customer still confirms.

    With `counterPayment` the order is paid at once, and the customer is not notified.
    `expectedAmountCents` is compared with the response's `totalCents`.
    """

    service_card_id: EntityId | None = None
    user_coupon_id: EntityId | None = None
    visit_notes: list[VisitNoteRequest] = Field(default=[], max_length=MAX_ORDER_LINES)
    counter_payment: CounterPayment | None = None
    expected_amount_cents: ExpectedAmountCents | None = None


class QuotedLine(ApiModel):
    listed_price_cents: int
    price_cents: int
    member_price_cents: int


class OrderQuoteResponse(ApiModel):
    """`options` holds the member's cards and coupons, and reveals nothing about their balance."""

    lines: list[QuotedLine]
    total_cents: int
    standard_total_cents: int
    options: list[PaymentOption]


class DraftLine(ApiModel):
    """A suggested line. `priceCents` is null for a service at its listed price."""

    name: str
    service_id: str | None
    category: ServiceCategory | None
    staff_id: str
    staff_name: str
    staff_photo_url: str | None
    ticket_id: str | None
    price_cents: int | None = None
    price_reason: str | None = None


class DraftTicket(ApiModel):
    id: str
    number: int
    user_id: str
    customer_name: str


class UnbilledTicketResponse(DraftTicket):
    """`earlierDay` is the ticket's branch day, unless that is the current one."""

    status: TicketStatus
    earlier_day: date | None
    service_id: str
    service_name: str
    staff_id: str
    staff_name: str
    lines: list[DraftLine]


class OrderDraftQuery(ApiModel):
    """`orderId` names a cancelled or refunded order of `userId` whose lines are copied."""

    user_id: EntityId
    ticket_id: EntityId | None = None
    order_id: EntityId | None = None


class OrderDraftResponse(ApiModel):
    """The initial content of a new order. `userId` is its payer: for a companion, the holder.

    `existingOrderId` is the requested ticket's order or, without a ticket, an open order of the
    customer at the branch.
    """

    existing_order_id: str | None
    user_id: str
    customer_name: str
    is_guest: bool
    can_change_prices: bool
    can_take_payment: bool
    tickets: list[DraftTicket]
    lines: list[DraftLine]
    visit_notes: list[VisitNoteResponse]


class SoldProductResponse(ApiModel):
    name: str
    price_cents: int


class NoChargeRequest(ApiModel):
    reason: ShortText
