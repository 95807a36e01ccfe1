from datetime import date, datetime
from enum import StrEnum, auto

from plait.enums import AuditAction, CounterMethod, OrderKind, PaymentSource, ServiceCategory
from plait.schemas.base import ApiModel, PageQuery
from plait.schemas.fields import CalendarDate, EntityId
from plait.schemas.orders import OrderFilters


class CalendarResponse(ApiModel):
    time_zone: str
    branch_day: date
    branch_day_ends_at: datetime


class ReportPeriod(ApiModel):
    """Inclusive branch days."""

    from_date: CalendarDate
    to_date: CalendarDate


class ReportQuery(ReportPeriod):
    """Without `branchId`, the report covers every branch."""

    branch_id: EntityId | None = None


class RevenueMetrics(ApiModel):
    """The revenue of one service, product or stylist. `soldCount` is paid less refunded lines."""

    id: str
    name: str
    sold_count: int
    revenue_cents: int


class StylistMetrics(RevenueMetrics):
    """`revenueCents` is `serviceCents` plus `productCents`, and `soldCount` counts the services.

    Tips and prepaid visits, which a service card paid, are not revenue.
    """

    service_cents: int
    product_count: int
    product_cents: int
    tip_cents: int
    prepaid_count: int
    prepaid_value_cents: int


class RevenueReportResponse(ApiModel):
    """`revenueCents` is `cardSaleCents` plus either `stylists`, or `services` and `products`."""

    revenue_cents: int
    refunded_cents: int
    visit_count: int
    card_sale_cents: int
    tip_cents: int
    services: list[RevenueMetrics]
    products: list[RevenueMetrics]
    stylists: list[StylistMetrics]


class SalonTransactionKind(StrEnum):
    PAYMENT = auto()
    REFUND = auto()
    TOPUP = auto()


class TransactionFilters(OrderFilters):
    """The dates are those on which the money moved. A top-up is paid by `counter`."""

    method: CounterMethod | None = None


class TransactionsQuery(TransactionFilters, PageQuery):
    """A cashier reads only the current branch day, and can omit the dates."""


class SalonTransactionResponse(ApiModel):
    """`amountCents` is negative for a refund. The `order…` fields are null for a top-up."""

    id: str
    kind: SalonTransactionKind
    order_id: str | None
    order_kind: OrderKind | None
    order_paid_cents: int | None
    line_names: list[str]
    customer_name: str
    branch_name: str
    branch_day: date
    time_zone: str
    occurred_at: datetime
    paid_by: PaymentSource
    counter_method: CounterMethod | None
    amount_cents: int


class TransactionTotalsResponse(ApiModel):
    """`totalCents` is revenue plus tips plus top-ups, all net of the negative `refundCents`."""

    total_cents: int
    revenue_cents: int
    tip_cents: int
    topup_cents: int
    refund_cents: int


class MethodTotals(ApiModel):
    """Net amounts. `unrecordedCents` was taken at the counter without a recorded method."""

    cash_cents: int
    bank_card_cents: int
    unrecorded_cents: int
    wallet_cents: int


class UnusedVisits(ApiModel):
    """The usable cards for one service. `valueCents` is at its current member price."""

    service_id: str
    service_name: str
    category: ServiceCategory
    card_count: int
    visit_count: int
    value_cents: int


class UnusedVisitsResponse(ApiModel):
    card_count: int
    visit_count: int
    value_cents: int
    services: list[UnusedVisits]


class HourlyTicketCount(ApiModel):
    hour: int
    ticket_count: int


class QueueReportResponse(ApiModel):
    """A metric is null when no ticket contributes to it.

    `hours` counts joins by local hour, from the first to the last hour of the branch day with any.
    """

    ticket_count: int
    served_count: int
    average_wait_min: int | None
    no_show_percent: int | None
    within_window_percent: int | None
    hours: list[HourlyTicketCount]


class AuditEntryResponse(ApiModel):
    """`actorName` is null for the operator."""

    id: str
    action: AuditAction
    actor_name: str | None
    subject_name: str | None
    detail: str | None
    amount_cents: int | None
    previous_amount_cents: int | None
    created_at: datetime
