"""Waits, no-shows, busy hours and the accuracy of the quoted call windows."""

from collections import Counter

from sqlalchemy import case, func, select

from plait.enums import TicketStatus
from plait.models.queue import QueueTicket
from plait.models.salons import Branch
from plait.rules.branch_time import BRANCH_DAY_START, convert_to_local_time
from plait.rules.report_metrics import calculate_average_minutes, calculate_percent
from plait.schemas.reports import HourlyTicketCount, QueueReportResponse, ReportQuery
from plait.services.common.unit_of_work import UnitOfWork, read_only
from plait.services.reports.activity_queries import IS_TICKET_DONE, IS_TICKET_IN_SCOPE
from plait.services.reports.scope import require_report_scope

_BRANCH_DAY_HOURS = [*range(BRANCH_DAY_START.hour, 24), *range(BRANCH_DAY_START.hour)]

_IS_CALLED_WITHIN_WINDOW = QueueTicket.called_at.between(
    QueueTicket.quoted_window_start, QueueTicket.quoted_window_end
)
_IS_CALLED_WITH_QUOTE = QueueTicket.called_at.is_not(None) & QueueTicket.quoted_window_end.is_not(
    None
)

_SELECT_COUNTS = select(
    func.count(case((IS_TICKET_DONE, 1))).label("served_count"),
    func.count(case((QueueTicket.status == TicketStatus.NO_SHOW, 1))).label("no_show_count"),
    func.count(case((_IS_CALLED_WITH_QUOTE, 1))).label("quoted_count"),
    func.count(case((_IS_CALLED_WITHIN_WINDOW, 1))).label("within_window_count"),
).where(IS_TICKET_IN_SCOPE)

# SQL has no portable form of timestamp subtraction or time zone conversion.
_SELECT_TICKET_TIMES = select(
    # With a join, MySQL reads each branch's tickets of every day.
    select(Branch.time_zone).where(Branch.id == QueueTicket.branch_id).scalar_subquery(),
    QueueTicket.joined_at,
    QueueTicket.called_at,
).where(IS_TICKET_IN_SCOPE)


@read_only
def get_queue_report(
    work: UnitOfWork, *, actor_id: str, salon_id: str, query: ReportQuery
) -> QueueReportResponse:
    scope = require_report_scope(work, actor_id, salon_id, query)
    counts = work.session.execute(_SELECT_COUNTS, scope.parameters | {"now": work.now}).one()
    tickets = work.session.execute(_SELECT_TICKET_TIMES, scope.parameters).all()
    waits = [called_at - joined_at for _, joined_at, called_at in tickets if called_at]
    joins_by_hour = Counter(
        convert_to_local_time(joined_at, time_zone).hour for time_zone, joined_at, _ in tickets
    )
    return QueueReportResponse(
        ticket_count=len(tickets),
        served_count=counts.served_count,
        average_wait_min=calculate_average_minutes(waits),
        no_show_percent=calculate_percent(
            counts.no_show_count, counts.no_show_count + counts.served_count
        ),
        within_window_percent=calculate_percent(counts.within_window_count, counts.quoted_count),
        hours=_list_active_hours(joins_by_hour),
    )


def _list_active_hours(joins_by_hour: Counter[int]) -> list[HourlyTicketCount]:
    if not joins_by_hour:
        return []
    indexes = [_BRANCH_DAY_HOURS.index(hour) for hour in joins_by_hour]
    return [
        HourlyTicketCount(hour=hour, ticket_count=joins_by_hour[hour])
        for hour in _BRANCH_DAY_HOURS[min(indexes) : max(indexes) + 1]
    ]
