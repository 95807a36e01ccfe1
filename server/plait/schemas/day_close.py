from datetime import date, datetime

from pydantic import Field

from plait.enums import OrderKind
from plait.schemas.base import ApiModel
from plait.schemas.checkout import UnbilledTicketResponse
from plait.schemas.fields import CalendarDate, PriceCents
from plait.schemas.reports import MethodTotals


class CounterTotals(ApiModel):
    """Money taken or returned at the counter.

    `paymentCents` includes tips, and `refundCents` is zero or negative.
    """

    payment_cents: int
    card_sale_cents: int
    topup_cents: int
    refund_cents: int
    total_cents: int


class CashierTotals(CounterTotals):
    """`staffId` and `name` are null for counter refunds that the operator recorded."""

    staff_id: str | None
    name: str | None
    methods: MethodTotals


class CashCountResponse(ApiModel):
    """`isOutdated` is true when the total of a payment method has changed since `closedAt`."""

    expected_cents: int
    counted_cents: int
    difference_cents: int
    staff_name: str
    closed_at: datetime
    is_outdated: bool


class PriceReduction(ApiModel):
    line_id: str
    order_id: str
    order_kind: OrderKind
    customer_name: str
    name: str
    listed_price_cents: int
    price_cents: int
    price_reason: str | None


class CancelledOrder(ApiModel):
    id: str
    customer_name: str
    standard_total_cents: int
    is_declined: bool


class DayCloseResponse(CounterTotals):
    """The inherited totals cover every counter method, and `cash` the drawer alone.

    Until the day is closed, `cashCount` is null and `openingCents` is that of the previous close.
    The caller may read the days from `earliestDay`, or any day when it is null.
    """

    day: date
    earliest_day: date | None
    revenue_cents: int
    methods: MethodTotals
    cash: CounterTotals
    opening_cents: int
    cash_count: CashCountResponse | None
    cashiers: list[CashierTotals]
    price_reductions: list[PriceReduction]
    cancelled_orders: list[CancelledOrder]
    unbilled_tickets: list[UnbilledTicketResponse]


class CloseDayRequest(ApiModel):
    """`expectedAmountCents` is compared with `openingCents` plus the day's cash total.

    To replace a stored count, send its `closedAt` as `previousClosedAt`.
    """

    day: CalendarDate | None = None
    previous_closed_at: datetime | None = None
    opening_cents: PriceCents
    counted_cents: PriceCents
    expected_amount_cents: int | None = Field(default=None, strict=True)
