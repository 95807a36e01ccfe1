from typing import Annotated

from fastapi import APIRouter, Query, Response

from plait.routes.dependencies import AppContextDep, CurrentUser
from plait.schemas.fields import CalendarDate
from plait.schemas.orders import OrderFilters
from plait.schemas.settlement import SettlementPeriod
from plait.services.reports import exports as report_exports
from plait.services.reports import member_export, transaction_export


class CsvResponse(Response):
    media_type = "text/csv"


# With `CsvResponse` as the default class, OpenAPI would also declare the JSON errors as CSV.
router = APIRouter(
    default_response_class=Response,
    responses={200: {"content": {CsvResponse.media_type: {"schema": {"type": "string"}}}}},
)


@router.get("/salons/{salon_id}/exports/members")
def export_members(salon_id: str, user: CurrentUser, context: AppContextDep) -> CsvResponse:
    return CsvResponse(member_export.export_members(context, actor_id=user.id, salon_id=salon_id))


@router.get("/salons/{salon_id}/exports/transactions")
def export_transactions(
    salon_id: str,
    filters: Annotated[OrderFilters, Query()],
    user: CurrentUser,
    context: AppContextDep,
) -> CsvResponse:
    return CsvResponse(
        transaction_export.export_transactions(
            context, actor_id=user.id, salon_id=salon_id, filters=filters
        )
    )


@router.get("/salons/{salon_id}/exports/statement")
def export_settlement_statement(
    salon_id: str,
    period: Annotated[SettlementPeriod, Query()],
    user: CurrentUser,
    context: AppContextDep,
) -> CsvResponse:
    return CsvResponse(
        report_exports.export_settlement_statement(
            context, actor_id=user.id, salon_id=salon_id, period=period
        )
    )


@router.get("/branches/{branch_id}/exports/day-close")
def export_day_close(
    branch_id: str, user: CurrentUser, context: AppContextDep, day: CalendarDate | None = None
) -> CsvResponse:
    return CsvResponse(
        report_exports.export_day_close(context, actor_id=user.id, branch_id=branch_id, day=day)
    )
