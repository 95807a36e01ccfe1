from typing import Annotated

from fastapi import APIRouter, Query

from plait.routes.dependencies import AppContextDep, CurrentUser, IdempotencyKeyDep
from plait.schemas.base import Page, PageQuery
from plait.schemas.operator import (
    BlockedRefundResponse,
    OperatorOverviewResponse,
    PayoutRequest,
    PayoutResponse,
    PendingPayoutResponse,
    SalonSearchQuery,
    TransferRequest,
    UpdateSalonTermsRequest,
)
from plait.schemas.settlement import SalonPositionResponse, StatementLineResponse
from plait.services import operator_actions, operator_overview, salon_positions, statements

router = APIRouter(prefix="/operator")


@router.get("/overview")
def get_operator_overview(user: CurrentUser, context: AppContextDep) -> OperatorOverviewResponse:
    return operator_overview.get_overview(context, user_id=user.id)


@router.get("/salons")
def list_operator_salons(
    query: Annotated[SalonSearchQuery, Query()], user: CurrentUser, context: AppContextDep
) -> Page[SalonPositionResponse]:
    return salon_positions.list_positions(context, user_id=user.id, query=query)


@router.get("/salons/{salon_id}")
def get_operator_salon(
    salon_id: str, user: CurrentUser, context: AppContextDep
) -> SalonPositionResponse:
    return salon_positions.get_position(context, user_id=user.id, salon_id=salon_id)


@router.get("/salons/{salon_id}/statement/lines")
def list_operator_statement_lines(
    salon_id: str, query: Annotated[PageQuery, Query()], user: CurrentUser, context: AppContextDep
) -> Page[StatementLineResponse]:
    return statements.list_lines(context, user_id=user.id, salon_id=salon_id, query=query)


@router.patch("/salons/{salon_id}")
def update_salon_terms(
    salon_id: str, request: UpdateSalonTermsRequest, user: CurrentUser, context: AppContextDep
) -> SalonPositionResponse:
    return operator_actions.update_salon_terms(
        context, user_id=user.id, salon_id=salon_id, request=request
    )


@router.post("/salons/{salon_id}/transfers")
def record_transfer(
    salon_id: str,
    request: TransferRequest,
    user: CurrentUser,
    key: IdempotencyKeyDep,
    context: AppContextDep,
) -> SalonPositionResponse:
    return operator_actions.record_transfer(
        context, key, user_id=user.id, salon_id=salon_id, request=request
    )


@router.get("/blocked-refunds")
def list_blocked_refunds(
    query: Annotated[PageQuery, Query()], user: CurrentUser, context: AppContextDep
) -> Page[BlockedRefundResponse]:
    return operator_overview.list_blocked_refunds(context, user_id=user.id, query=query)


@router.get("/refund-requests")
def list_pending_payouts(
    query: Annotated[PageQuery, Query()], user: CurrentUser, context: AppContextDep
) -> Page[PendingPayoutResponse]:
    return operator_overview.list_pending_payouts(context, user_id=user.id, query=query)


@router.post("/refund-requests/{transaction_id}/payout")
def record_payout(
    transaction_id: str,
    request: PayoutRequest,
    user: CurrentUser,
    key: IdempotencyKeyDep,
    context: AppContextDep,
) -> PayoutResponse:
    return operator_actions.record_payout(
        context, key, user_id=user.id, transaction_id=transaction_id, reference=request.reference
    )
