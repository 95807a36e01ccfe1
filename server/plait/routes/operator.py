from typing import Annotated

from fastapi import APIRouter, Query

from plait.routes.dependencies import AppContextDep, CurrentUser, IdempotencyKeyDep
from plait.schemas.base import Page, PageQuery
from plait.schemas.operator import (
    BlockedRefundResponse,
    CompletedWithdrawalResponse,
    CompleteWithdrawalRequest,
    OperatorOverviewResponse,
    PendingWithdrawalResponse,
    SalonSearchQuery,
    TransferRequest,
    UpdateSalonTermsRequest,
)
from plait.schemas.settlement import SettlementBalanceResponse, SettlementLineResponse
from plait.services.settlement import balances as settlement_balances
from plait.services.settlement import operator_actions, operator_overview
from plait.services.settlement import statements as settlement_statements

router = APIRouter(prefix="/operator")


@router.get("/overview")
def get_operator_overview(user: CurrentUser, context: AppContextDep) -> OperatorOverviewResponse:
    return operator_overview.get_overview(context, actor_id=user.id)


@router.get("/salons")
def list_operator_salons(
    query: Annotated[SalonSearchQuery, Query()], user: CurrentUser, context: AppContextDep
) -> Page[SettlementBalanceResponse]:
    return settlement_balances.list_settlement_balances(context, actor_id=user.id, query=query)


@router.get("/salons/{salon_id}")
def get_operator_salon(
    salon_id: str, user: CurrentUser, context: AppContextDep
) -> SettlementBalanceResponse:
    return settlement_balances.get_settlement_balance(context, actor_id=user.id, salon_id=salon_id)


@router.get("/salons/{salon_id}/statement/lines")
def list_operator_settlement_lines(
    salon_id: str, query: Annotated[PageQuery, Query()], user: CurrentUser, context: AppContextDep
) -> Page[SettlementLineResponse]:
    return settlement_statements.list_lines(
        context, actor_id=user.id, salon_id=salon_id, query=query
    )


@router.patch("/salons/{salon_id}")
def update_salon_terms(
    salon_id: str, request: UpdateSalonTermsRequest, user: CurrentUser, context: AppContextDep
) -> SettlementBalanceResponse:
    return operator_actions.update_salon_terms(
        context, actor_id=user.id, salon_id=salon_id, request=request
    )


@router.post("/salons/{salon_id}/transfers")
def record_transfer(
    salon_id: str,
    request: TransferRequest,
    user: CurrentUser,
    key: IdempotencyKeyDep,
    context: AppContextDep,
) -> SettlementBalanceResponse:
    return operator_actions.record_transfer(
        context, key, actor_id=user.id, salon_id=salon_id, request=request
    )


@router.get("/blocked-refunds")
def list_blocked_refunds(
    query: Annotated[PageQuery, Query()], user: CurrentUser, context: AppContextDep
) -> Page[BlockedRefundResponse]:
    return operator_overview.list_blocked_refunds(context, actor_id=user.id, query=query)


@router.get("/refund-requests")
def list_pending_withdrawals(
    query: Annotated[PageQuery, Query()], user: CurrentUser, context: AppContextDep
) -> Page[PendingWithdrawalResponse]:
    return operator_overview.list_pending_withdrawals(context, actor_id=user.id, query=query)


@router.post("/refund-requests/{transaction_id}/payout")
def complete_withdrawal(
    transaction_id: str,
    request: CompleteWithdrawalRequest,
    user: CurrentUser,
    key: IdempotencyKeyDep,
    context: AppContextDep,
) -> CompletedWithdrawalResponse:
    return operator_actions.complete_withdrawal(
        context, key, actor_id=user.id, transaction_id=transaction_id, reference=request.reference
    )
