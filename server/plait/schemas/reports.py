from datetime import date, datetime
from typing import Self

from pydantic import model_validator

from plait.enums import AuditAction, ServiceCategory
from plait.schemas.base import ApiModel
from plait.schemas.fields import CalendarDate, EntityId


class ReportQuery(ApiModel):
    """Inclusive branch days. Without `branchId`, the report covers every branch."""

    from_date: CalendarDate
    to_date: CalendarDate
    branch_id: EntityId | None = None


class RevenueMetrics(ApiModel):
    """The revenue of one service or stylist. `soldCount` is their paid less refunded lines."""

    id: str
    name: str
    sold_count: int
    revenue_cents: int


class RevenueReportResponse(ApiModel):
    """`cardSaleCents` plus either list adds up to `revenueCents`."""

    revenue_cents: int
    refunded_cents: int
    visit_count: int
    card_sale_cents: int
    services: list[RevenueMetrics]
    stylists: list[RevenueMetrics]


class CashTotals(ApiModel):
    """Money taken or returned at the counter. `refundCents` is zero or negative."""

    payment_cents: int
    card_sale_cents: int
    topup_cents: int
    refund_cents: int
    total_cents: int = 0

    @model_validator(mode="after")
    def calculate_total(self) -> Self:
        taken_cents = self.payment_cents + self.card_sale_cents + self.topup_cents
        self.total_cents = taken_cents + self.refund_cents
        return self


class CashierTotals(CashTotals):
    """`staffId` and `name` are null for counter refunds that the operator recorded."""

    staff_id: str | None
    name: str | None


class DayCloseResponse(CashTotals):
    day: date
    cashiers: list[CashierTotals]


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
