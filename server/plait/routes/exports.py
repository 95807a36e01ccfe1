from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from plait.routes.dependencies import AppContextDep, CurrentUser
from plait.routes.spreadsheets import SPREADSHEET_ROUTE, build_spreadsheet_response
from plait.routing import ThreadedRoute
from plait.schemas.fields import CalendarDate
from plait.schemas.reports import TransactionFilters
from plait.schemas.settlement import SettlementPeriod
from plait.services.reports import (
    day_close_export,
    member_export,
    settlement_statement_export,
    transaction_export,
)

router = APIRouter(route_class=ThreadedRoute)


@router.get("/salons/{salon_id}/exports/members", **SPREADSHEET_ROUTE)
def export_members(
    salon_id: str, request: Request, user: CurrentUser, context: AppContextDep
) -> Response:
    spreadsheet = member_export.export_members(context, actor_id=user.id, salon_id=salon_id)
    return build_spreadsheet_response(request, spreadsheet)


@router.get("/salons/{salon_id}/exports/transactions", **SPREADSHEET_ROUTE)
def export_transactions(
    salon_id: str,
    filters: Annotated[TransactionFilters, Query()],
    request: Request,
    user: CurrentUser,
    context: AppContextDep,
) -> Response:
    spreadsheet = transaction_export.export_transactions(
        context, actor_id=user.id, salon_id=salon_id, filters=filters
    )
    return build_spreadsheet_response(request, spreadsheet)


@router.get("/salons/{salon_id}/exports/order-lines", **SPREADSHEET_ROUTE)
def export_order_lines(
    salon_id: str,
    filters: Annotated[TransactionFilters, Query()],
    request: Request,
    user: CurrentUser,
    context: AppContextDep,
) -> Response:
    spreadsheet = transaction_export.export_order_lines(
        context, actor_id=user.id, salon_id=salon_id, filters=filters
    )
    return build_spreadsheet_response(request, spreadsheet)


@router.get("/salons/{salon_id}/exports/statement", **SPREADSHEET_ROUTE)
def export_settlement_statement(
    salon_id: str,
    period: Annotated[SettlementPeriod, Query()],
    request: Request,
    user: CurrentUser,
    context: AppContextDep,
) -> Response:
    spreadsheet = settlement_statement_export.export_settlement_statement(
        context, actor_id=user.id, salon_id=salon_id, period=period
    )
    return build_spreadsheet_response(request, spreadsheet)


@router.get("/branches/{branch_id}/exports/day-close", **SPREADSHEET_ROUTE)
def export_day_close(
    branch_id: str,
    request: Request,
    user: CurrentUser,
    context: AppContextDep,
    day: CalendarDate | None = None,
) -> Response:
    spreadsheet = day_close_export.export_day_close(
        context, actor_id=user.id, branch_id=branch_id, day=day
    )
    return build_spreadsheet_response(request, spreadsheet)
