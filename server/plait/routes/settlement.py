"""The operator's routes for money that moves at the bank."""

from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from plait.routes.dependencies import AppContextDep, CurrentUser, IdempotencyKeyDep
from plait.routes.spreadsheets import SPREADSHEET_ROUTE, build_spreadsheet_response
from plait.routing import ThreadedRoute
from plait.schemas.base import Page, PageQuery
from plait.schemas.operator import (
    CompletedWithdrawalResponse,
    CompleteWithdrawalRequest,
    PendingWithdrawalResponse,
    ReasonRequest,
    TransferRequest,
)
from plait.schemas.settlement import (
    RunPaymentRequest,
    SettlementBalanceResponse,
    SettlementLineResponse,
    SettlementRunResponse,
    SettlementRunSummary,
)
from plait.services.settlement import run_queries, runs, statements, transfers, withdrawals

router = APIRouter(prefix="/operator", route_class=ThreadedRoute)


@router.get("/salons/{salon_id}/statement/lines")
def list_operator_settlement_lines(
    salon_id: str, query: Annotated[PageQuery, Query()], user: CurrentUser, context: AppContextDep
) -> Page[SettlementLineResponse]:
    return statements.list_lines(context, actor_id=user.id, salon_id=salon_id, query=query)


@router.post("/salons/{salon_id}/transfers")
def record_transfer(
    salon_id: str,
    request: TransferRequest,
    user: CurrentUser,
    key: IdempotencyKeyDep,
    context: AppContextDep,
) -> SettlementBalanceResponse:
    return transfers.record_transfer(
        context, key, actor_id=user.id, salon_id=salon_id, request=request
    )


@router.post("/transfers/{entry_id}/reversal")
def reverse_transfer(
    entry_id: str,
    request: ReasonRequest,
    user: CurrentUser,
    key: IdempotencyKeyDep,
    context: AppContextDep,
) -> SettlementBalanceResponse:
    return transfers.reverse_transfer(
        context, key, actor_id=user.id, entry_id=entry_id, reason=request.reason
    )


@router.get("/settlement-runs")
def list_settlement_runs(
    query: Annotated[PageQuery, Query()], user: CurrentUser, context: AppContextDep
) -> Page[SettlementRunSummary]:
    return run_queries.list_runs(context, actor_id=user.id, query=query)


@router.post("/settlement-runs", status_code=201)
def start_settlement_run(
    user: CurrentUser, key: IdempotencyKeyDep, context: AppContextDep
) -> SettlementRunResponse:
    return runs.start_run(context, key, actor_id=user.id)


@router.get("/settlement-runs/{run_id}")
def get_settlement_run(
    run_id: str, user: CurrentUser, context: AppContextDep
) -> SettlementRunResponse:
    return run_queries.get_run(context, actor_id=user.id, run_id=run_id)


@router.get("/settlement-runs/{run_id}/payment-list", **SPREADSHEET_ROUTE)
def export_payment_list(
    run_id: str, request: Request, user: CurrentUser, context: AppContextDep
) -> Response:
    spreadsheet = run_queries.export_payment_list(context, actor_id=user.id, run_id=run_id)
    return build_spreadsheet_response(request, spreadsheet)


@router.post("/settlement-runs/{run_id}/payments")
def mark_settlement_run_paid(
    run_id: str,
    request: RunPaymentRequest,
    user: CurrentUser,
    key: IdempotencyKeyDep,
    context: AppContextDep,
) -> SettlementRunResponse:
    return runs.mark_items_paid(context, key, actor_id=user.id, run_id=run_id, request=request)


@router.post("/settlement-runs/{run_id}/close")
def close_settlement_run(
    run_id: str, user: CurrentUser, context: AppContextDep
) -> SettlementRunResponse:
    return runs.close_run(context, actor_id=user.id, run_id=run_id)


@router.get("/refund-requests")
def list_pending_withdrawals(
    query: Annotated[PageQuery, Query()], user: CurrentUser, context: AppContextDep
) -> Page[PendingWithdrawalResponse]:
    return withdrawals.list_pending_withdrawals(context, actor_id=user.id, query=query)


@router.post("/refund-requests/{transaction_id}/payout")
def complete_withdrawal(
    transaction_id: str,
    request: CompleteWithdrawalRequest,
    user: CurrentUser,
    key: IdempotencyKeyDep,
    context: AppContextDep,
) -> CompletedWithdrawalResponse:
    return withdrawals.complete_withdrawal(
        context, key, actor_id=user.id, transaction_id=transaction_id, request=request
    )


@router.get("/payouts")
def list_completed_withdrawals(
    query: Annotated[PageQuery, Query()], user: CurrentUser, context: AppContextDep
) -> Page[CompletedWithdrawalResponse]:
    return withdrawals.list_completed_withdrawals(context, actor_id=user.id, query=query)


@router.post("/payouts/{completion_entry_id}/reversal", status_code=204)
def reverse_withdrawal_completion(
    completion_entry_id: str,
    request: ReasonRequest,
    user: CurrentUser,
    key: IdempotencyKeyDep,
    context: AppContextDep,
) -> None:
    withdrawals.reverse_completion(
        context, key, actor_id=user.id, entry_id=completion_entry_id, reason=request.reason
    )
