from datetime import date, datetime

from plait.enums import (
    CounterMethod,
    OrderKind,
    OrderLineKind,
    OrderStatus,
    PaymentSource,
    RefundStatus,
    ServiceCategory,
)
from plait.schemas.base import ApiModel, PageQuery
from plait.schemas.fields import CalendarDate, EntityId


class OrderLineResponse(ApiModel):
    """`serviceName` also names a product or tip. `visitorName` is set for another person's ticket.

    `refundableCents` is null when the line cannot be refunded now, and `refundedCents` until it is.
    """

    id: str
    kind: OrderLineKind
    service_id: str | None
    service_name: str
    category: ServiceCategory | None
    staff_id: str
    staff_name: str
    staff_photo_url: str | None
    visitor_name: str | None
    listed_price_cents: int
    price_cents: int
    member_price_cents: int
    price_reason: str | None
    paid_cents: int
    refundable_cents: int | None
    refunded_cents: int | None


class OrderRefundResponse(ApiModel):
    id: str
    status: RefundStatus
    amount_cents: int
    counter_method: CounterMethod | None
    reason: str
    decline_reason: str | None
    requested_at: datetime
    completed_at: datetime | None


class OrderResponse(ApiModel):
    """An order as both its customer and the salon's staff see it.

    `totalCents` is the member subtotal until payment, and then the money taken, with the tip.
    `remainderOrderId` is the order that received the lines that a service card did not pay.
    """

    id: str
    kind: OrderKind
    status: OrderStatus
    salon_id: str
    salon_name: str
    branch_id: str
    branch_name: str
    time_zone: str
    cover_url: str | None
    user_id: str
    customer_name: str
    is_guest: bool
    staff_id: str
    ticket_id: str | None
    parent_order_id: str | None
    remainder_order_id: str | None
    lines: list[OrderLineResponse]
    total_cents: int
    standard_total_cents: int
    discount_cents: int
    savings_cents: int
    coupon_title: str | None
    service_card_id: str | None
    card_uses: int | None
    card_uses_left: int | None
    card_expires_at: date | None
    created_at: datetime
    is_declined: bool
    paid_by: PaymentSource | None
    counter_method: CounterMethod | None
    paid_at: datetime | None
    tip_cents: int
    receipt_number: int | None
    branch_address: str | None
    tax_number: str | None
    tax_rate_basis_points: int | None
    tax_cents: int
    refunds: list[OrderRefundResponse]
    refundable_cents: int
    refunded_cents: int
    refunded_at: datetime | None
    refund_reason: str | None
    refund_blocked_at: datetime | None


class OrderPermissionsResponse(ApiModel):
    """What the calling staff member may do with an order in its current status."""

    can_take_payment: bool
    can_refund: bool
    # Why `canRefund` is false for a paid order.
    refund_refusal: str | None


class DeclineOrderRequest(ApiModel):
    """`wasAbsent` cancels every open order of that salon, and blocks new ones."""

    was_absent: bool = False


class OrderFilters(ApiModel):
    """`fromDate` and `toDate` are inclusive branch days of the payment."""

    branch_id: EntityId | None = None
    paid_by: PaymentSource | None = None
    from_date: CalendarDate | None = None
    to_date: CalendarDate | None = None


class SalonOrdersQuery(OrderFilters, PageQuery):
    """Without `userId` or `status`, the list holds the paid and refunded orders."""

    user_id: EntityId | None = None
    status: OrderStatus | None = None
