from datetime import date, datetime

from plait.schemas.base import ApiModel


class DailyRevenue(ApiModel):
    date: date
    revenue_cents: int


class DashboardResponse(ApiModel):
    """The current branch day. `dailyRevenue` holds 30 days, oldest first, and ends with it.

    `revenueChangePercent` compares with the same weekday last week up to the same local time. It
    is null unless that revenue is positive.
    """

    day: date
    revenue_cents: int
    revenue_change_percent: int | None
    visit_count: int
    waiting_count: int
    average_wait_min: int | None
    unpaid_bill_count: int
    oldest_unpaid_at: datetime | None
    daily_revenue: list[DailyRevenue]
    period_revenue_cents: int


class SetupProgressResponse(ApiModel):
    has_branch: bool
    has_service: bool
    has_invited_staff: bool
    has_ticket: bool
