from typing import Annotated

from fastapi import APIRouter, Query

from plait.routes.dependencies import AppContextDep, CurrentUser
from plait.schemas.base import Page, PageQuery
from plait.schemas.fields import CalendarDate
from plait.schemas.reports import (
    AuditEntryResponse,
    DayCloseResponse,
    QueueReportResponse,
    ReportQuery,
    RevenueReportResponse,
    UnusedVisitsResponse,
)
from plait.schemas.settlement import (
    SalonPositionResponse,
    StatementLineResponse,
    StatementLinesQuery,
    StatementPeriod,
    StatementResponse,
)
from plait.services import (
    audit_log,
    day_close,
    queue_report,
    revenue_report,
    salon_positions,
    statements,
    unused_visits,
)

router = APIRouter()


@router.get("/salons/{salon_id}/position")
def get_salon_position(
    salon_id: str, user: CurrentUser, context: AppContextDep
) -> SalonPositionResponse:
    return salon_positions.get_own_position(context, user_id=user.id, salon_id=salon_id)


@router.get("/salons/{salon_id}/statement")
def get_statement(
    salon_id: str,
    period: Annotated[StatementPeriod, Query()],
    user: CurrentUser,
    context: AppContextDep,
) -> StatementResponse:
    return statements.get_statement(context, user_id=user.id, salon_id=salon_id, period=period)


@router.get("/salons/{salon_id}/statement/lines")
def list_statement_lines(
    salon_id: str,
    query: Annotated[StatementLinesQuery, Query()],
    user: CurrentUser,
    context: AppContextDep,
) -> Page[StatementLineResponse]:
    return statements.list_own_lines(context, user_id=user.id, salon_id=salon_id, query=query)


@router.get("/branches/{branch_id}/day-close")
def get_day_close(
    branch_id: str, user: CurrentUser, context: AppContextDep, day: CalendarDate | None = None
) -> DayCloseResponse:
    return day_close.get_day_close(context, user_id=user.id, branch_id=branch_id, day=day)


@router.get("/salons/{salon_id}/reports/revenue")
def get_revenue_report(
    salon_id: str, query: Annotated[ReportQuery, Query()], user: CurrentUser, context: AppContextDep
) -> RevenueReportResponse:
    return revenue_report.get_revenue_report(
        context, user_id=user.id, salon_id=salon_id, query=query
    )


@router.get("/salons/{salon_id}/reports/queue")
def get_queue_report(
    salon_id: str, query: Annotated[ReportQuery, Query()], user: CurrentUser, context: AppContextDep
) -> QueueReportResponse:
    return queue_report.get_queue_report(context, user_id=user.id, salon_id=salon_id, query=query)


@router.get("/salons/{salon_id}/reports/unused-visits")
def get_unused_visits(
    salon_id: str, user: CurrentUser, context: AppContextDep
) -> UnusedVisitsResponse:
    return unused_visits.get_unused_visits(context, user_id=user.id, salon_id=salon_id)


@router.get("/salons/{salon_id}/audit-log")
def list_audit_entries(
    salon_id: str, query: Annotated[PageQuery, Query()], user: CurrentUser, context: AppContextDep
) -> Page[AuditEntryResponse]:
    return audit_log.list_audit_entries(context, user_id=user.id, salon_id=salon_id, query=query)
