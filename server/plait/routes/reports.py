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
    SettlementBalanceResponse,
    SettlementLineResponse,
    SettlementLinesQuery,
    SettlementPeriod,
    SettlementStatementResponse,
)
from plait.services.reports import audit_log, day_close, unused_visits
from plait.services.reports import queue as queue_report
from plait.services.reports import revenue as revenue_report
from plait.services.settlement import balances as settlement_balances
from plait.services.settlement import statements as settlement_statements

router = APIRouter()


@router.get("/salons/{salon_id}/position")
def get_settlement_balance(
    salon_id: str, user: CurrentUser, context: AppContextDep
) -> SettlementBalanceResponse:
    return settlement_balances.get_own_settlement_balance(
        context, actor_id=user.id, salon_id=salon_id
    )


@router.get("/salons/{salon_id}/statement")
def get_settlement_statement(
    salon_id: str,
    period: Annotated[SettlementPeriod, Query()],
    user: CurrentUser,
    context: AppContextDep,
) -> SettlementStatementResponse:
    return settlement_statements.get_settlement_statement(
        context, actor_id=user.id, salon_id=salon_id, period=period
    )


@router.get("/salons/{salon_id}/statement/lines")
def list_settlement_lines(
    salon_id: str,
    query: Annotated[SettlementLinesQuery, Query()],
    user: CurrentUser,
    context: AppContextDep,
) -> Page[SettlementLineResponse]:
    return settlement_statements.list_own_lines(
        context, actor_id=user.id, salon_id=salon_id, query=query
    )


@router.get("/branches/{branch_id}/day-close")
def get_day_close(
    branch_id: str, user: CurrentUser, context: AppContextDep, day: CalendarDate | None = None
) -> DayCloseResponse:
    return day_close.get_day_close(context, actor_id=user.id, branch_id=branch_id, day=day)


@router.get("/salons/{salon_id}/reports/revenue")
def get_revenue_report(
    salon_id: str, query: Annotated[ReportQuery, Query()], user: CurrentUser, context: AppContextDep
) -> RevenueReportResponse:
    return revenue_report.get_revenue_report(
        context, actor_id=user.id, salon_id=salon_id, query=query
    )


@router.get("/salons/{salon_id}/reports/queue")
def get_queue_report(
    salon_id: str, query: Annotated[ReportQuery, Query()], user: CurrentUser, context: AppContextDep
) -> QueueReportResponse:
    return queue_report.get_queue_report(context, actor_id=user.id, salon_id=salon_id, query=query)


@router.get("/salons/{salon_id}/reports/unused-visits")
def get_unused_visits(
    salon_id: str, user: CurrentUser, context: AppContextDep
) -> UnusedVisitsResponse:
    return unused_visits.get_unused_visits(context, actor_id=user.id, salon_id=salon_id)


@router.get("/salons/{salon_id}/audit-log")
def list_audit_entries(
    salon_id: str, query: Annotated[PageQuery, Query()], user: CurrentUser, context: AppContextDep
) -> Page[AuditEntryResponse]:
    return audit_log.list_audit_entries(context, actor_id=user.id, salon_id=salon_id, query=query)
