from typing import Annotated

from fastapi import APIRouter, Query

from plait.routes.dependencies import AppContextDep, CurrentUser
from plait.routing import ThreadedRoute
from plait.schemas.base import Page, PageQuery
from plait.schemas.day_close import CloseDayRequest, DayCloseResponse
from plait.schemas.fields import CalendarDate, EntityId
from plait.schemas.reports import (
    AuditEntryResponse,
    CalendarResponse,
    QueueReportResponse,
    ReportPeriod,
    ReportQuery,
    RevenueReportResponse,
    SalonTransactionResponse,
    StylistMetrics,
    TransactionFilters,
    TransactionsQuery,
    TransactionTotalsResponse,
    UnusedVisitsResponse,
)
from plait.schemas.settlement import (
    SettlementBalanceResponse,
    SettlementLineResponse,
    SettlementLinesQuery,
    SettlementPeriod,
    SettlementStatementResponse,
)
from plait.services.reports import audit_log, day_close, scope, transactions, unused_visits
from plait.services.reports import queue as queue_report
from plait.services.reports import revenue as revenue_report
from plait.services.settlement import balances as settlement_balances
from plait.services.settlement import statements as settlement_statements

router = APIRouter(route_class=ThreadedRoute)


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


@router.put("/branches/{branch_id}/day-close")
def close_day(
    branch_id: str, request: CloseDayRequest, user: CurrentUser, context: AppContextDep
) -> DayCloseResponse:
    return day_close.close_day(context, actor_id=user.id, branch_id=branch_id, request=request)


@router.get("/salons/{salon_id}/calendar")
def get_calendar(
    salon_id: str,
    user: CurrentUser,
    context: AppContextDep,
    branch_id: Annotated[EntityId | None, Query(alias="branchId")] = None,
) -> CalendarResponse:
    return scope.get_calendar(context, actor_id=user.id, salon_id=salon_id, branch_id=branch_id)


@router.get("/salons/{salon_id}/transactions")
def list_salon_transactions(
    salon_id: str,
    query: Annotated[TransactionsQuery, Query()],
    user: CurrentUser,
    context: AppContextDep,
) -> Page[SalonTransactionResponse]:
    return transactions.list_transactions(context, actor_id=user.id, salon_id=salon_id, query=query)


@router.get("/salons/{salon_id}/transactions/totals")
def get_transaction_totals(
    salon_id: str,
    filters: Annotated[TransactionFilters, Query()],
    user: CurrentUser,
    context: AppContextDep,
) -> TransactionTotalsResponse:
    return transactions.get_totals(context, actor_id=user.id, salon_id=salon_id, filters=filters)


@router.get("/salons/{salon_id}/reports/own-metrics")
def get_own_metrics(
    salon_id: str,
    period: Annotated[ReportPeriod, Query()],
    user: CurrentUser,
    context: AppContextDep,
) -> StylistMetrics:
    return revenue_report.get_own_metrics(
        context, actor_id=user.id, salon_id=salon_id, period=period
    )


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
