"""The owner's metrics for the current branch day."""

from collections import Counter, defaultdict
from dataclasses import dataclass
from datetime import date, datetime, timedelta

from sqlalchemy import bindparam, func, select

from plait.enums import OrderStatus, TicketStatus
from plait.models.orders import Order, Refund
from plait.models.queue import QueueTicket
from plait.models.salons import Branch
from plait.rules.branch_time import convert_to_local_time, get_branch_day
from plait.rules.report_metrics import calculate_average_minutes, calculate_percent
from plait.schemas.dashboard import DailyRevenue, DashboardResponse
from plait.services.common import access
from plait.services.common.salon_dates import get_salon_time_zone
from plait.services.common.unit_of_work import UnitOfWork, read_only
from plait.services.reports.activity_queries import (
    IS_TICKET_IN_SCOPE,
    SELECT_DAILY_REVENUE,
    VISIT_COUNT,
    build_revenue_sum,
)
from plait.services.reports.scope import ReportScope

CHART_DAY_COUNT = 30
COMPARISON_OFFSET = timedelta(weeks=1)

_IS_BRANCH_ORDER = Order.branch_id.in_(bindparam("branch_ids"))
_IS_BRANCH_REFUND = Refund.branch_id.in_(bindparam("branch_ids"))
_IS_BRANCH_TICKET = QueueTicket.branch_id.in_(bindparam("branch_ids"))
_IS_UNPAID = _IS_BRANCH_ORDER & (Order.status == OrderStatus.OPEN)

_SELECT_TOTALS = select(
    VISIT_COUNT.label("visit_count"),
    select(func.count())
    .where(_IS_BRANCH_TICKET, QueueTicket.has_status_at(bindparam("now"), TicketStatus.WAITING))
    .label("waiting_count"),
    select(func.count()).where(_IS_UNPAID).label("unpaid_order_count"),
    select(func.min(Order.created_at)).where(_IS_UNPAID).label("oldest_unpaid_at"),
    build_revenue_sum(
        _IS_BRANCH_ORDER
        & (Order.paid_day == bindparam("comparison_day"))
        & (Order.paid_at <= bindparam("comparison_time")),
        _IS_BRANCH_REFUND
        & (Refund.branch_day == bindparam("comparison_day"))
        & (Refund.completed_at <= bindparam("comparison_time")),
    ).label("comparison_cents"),
)

_SELECT_CALL_TIMES = select(QueueTicket.joined_at, QueueTicket.called_at).where(IS_TICKET_IN_SCOPE)


@dataclass(frozen=True)
class _TimeZoneMetrics:
    """The metrics of the branches that share a time zone, and therefore a branch day."""

    today: date
    revenue_by_day: Counter[date]
    waits: list[timedelta]
    visit_count: int
    waiting_count: int
    unpaid_order_count: int
    oldest_unpaid_at: datetime | None
    comparison_cents: int


@read_only
def get_branch_dashboard(work: UnitOfWork, *, actor_id: str, branch_id: str) -> DashboardResponse:
    time_zone = access.get_time_zone_as_owner(work, actor_id, branch_id)
    return _build_response([_load_metrics(work, time_zone, [branch_id])])


@read_only
def get_salon_dashboard(work: UnitOfWork, *, actor_id: str, salon_id: str) -> DashboardResponse:
    access.require_salon_owner(work, actor_id, salon_id)
    # Deactivated branches are included, because their history still counts.
    branches = select(Branch.id, Branch.time_zone).where(Branch.salon_id == salon_id)
    branch_ids_by_time_zone = defaultdict(list)
    for branch_id, time_zone in work.session.execute(branches):
        branch_ids_by_time_zone[time_zone].append(branch_id)
    groups = [
        _load_metrics(work, time_zone, branch_ids)
        for time_zone, branch_ids in branch_ids_by_time_zone.items()
    ]
    return _build_response(groups or [_load_metrics(work, get_salon_time_zone(work, salon_id), [])])


def _load_metrics(work: UnitOfWork, time_zone: str, branch_ids: list[str]) -> _TimeZoneMetrics:
    now = work.now
    today = get_branch_day(now, time_zone)
    parameters = ReportScope(branch_ids, today, today).parameters | {
        "now": now,
        "comparison_day": today - COMPARISON_OFFSET,
        # Subtracting from the local time keeps the time of day across a daylight saving change.
        "comparison_time": convert_to_local_time(now, time_zone) - COMPARISON_OFFSET,
    }
    chart_parameters = parameters | {"from_date": today - timedelta(days=CHART_DAY_COUNT - 1)}

    connection = work.session.connection()
    totals = connection.execute(_SELECT_TOTALS, parameters).one()
    daily_revenue = connection.execute(SELECT_DAILY_REVENUE, chart_parameters).all()
    revenue_by_day: Counter[date] = Counter(dict(daily_revenue))
    call_times = connection.execute(_SELECT_CALL_TIMES, parameters)
    waits = [called_at - joined_at for joined_at, called_at in call_times if called_at]
    return _TimeZoneMetrics(today, revenue_by_day, waits, **totals._asdict())


def _build_response(groups: list[_TimeZoneMetrics]) -> DashboardResponse:
    today = max(group.today for group in groups)
    revenue_cents = sum(group.revenue_by_day[group.today] for group in groups)
    comparison_cents = sum(group.comparison_cents for group in groups)
    daily_revenue = [
        DailyRevenue(date=day, revenue_cents=sum(group.revenue_by_day[day] for group in groups))
        for day in _list_chart_days(today)
    ]
    waits = [wait for group in groups for wait in group.waits]
    unpaid_times = [group.oldest_unpaid_at for group in groups if group.oldest_unpaid_at]
    return DashboardResponse(
        day=today,
        revenue_cents=revenue_cents,
        revenue_change_percent=calculate_percent(
            revenue_cents - comparison_cents, comparison_cents
        ),
        visit_count=sum(group.visit_count for group in groups),
        waiting_count=sum(group.waiting_count for group in groups),
        average_wait_min=calculate_average_minutes(waits),
        unpaid_bill_count=sum(group.unpaid_order_count for group in groups),
        oldest_unpaid_at=min(unpaid_times, default=None),
        daily_revenue=daily_revenue,
        period_revenue_cents=sum(day.revenue_cents for day in daily_revenue),
    )


def _list_chart_days(today: date) -> list[date]:
    return [today - timedelta(days=offset) for offset in reversed(range(CHART_DAY_COUNT))]
