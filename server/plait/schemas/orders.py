from datetime import date, datetime

from plait.enums import OrderKind, OrderStatus, PaymentSource, ServiceCategory
from plait.schemas.base import ApiModel, PageQuery
from plait.schemas.fields import CalendarDate, EntityId


class OrderLineResponse(ApiModel):
    id: str
    service_id: str
    service_name: str
    category: ServiceCategory
    staff_id: str
    staff_name: str
    price_cents: int
    member_price_cents: int


class OrderResponse(ApiModel):
    """An order as both its customer and the salon's staff see it.

    `totalCents` is the member subtotal until payment, and the money taken after it.
    `remainderOrderId` is the order that received the lines that a service card did not pay.
    """

    id: str
    kind: OrderKind
    status: OrderStatus
    salon_id: str
    salon_name: str
    branch_id: str
    branch_name: str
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
    paid_at: datetime | None
    refundable_cents: int
    refunded_cents: int
    refunded_at: datetime | None
    refund_reason: str | None
    refund_blocked_at: datetime | None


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
