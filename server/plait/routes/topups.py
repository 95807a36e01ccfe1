from fastapi import APIRouter

from plait.routes.dependencies import AppContextDep, CurrentUser, IdempotencyKeyDep
from plait.routing import ThreadedRoute
from plait.schemas.topups import (
    ConfirmCounterTopupRequest,
    CounterTopupRequest,
    CounterTopupResponse,
    CreateTopupRequest,
    TopupAllowanceResponse,
    TopupResponse,
)
from plait.services.wallet import counter_topups, topups

router = APIRouter(route_class=ThreadedRoute)


@router.post("/wallet/topup")
def create_topup(
    request: CreateTopupRequest, key: IdempotencyKeyDep, user: CurrentUser, context: AppContextDep
) -> TopupResponse:
    return topups.create_topup(context, key, user_id=user.id, amount_cents=request.amount_cents)


@router.get("/wallet/topups/{topup_id}")
def get_topup(topup_id: str, user: CurrentUser, context: AppContextDep) -> TopupResponse:
    return topups.get_topup(context, user_id=user.id, topup_id=topup_id)


@router.post("/wallet/topups/{topup_id}/cancel")
def cancel_topup(topup_id: str, user: CurrentUser, context: AppContextDep) -> TopupResponse:
    return topups.cancel_topup(context, user_id=user.id, topup_id=topup_id)


@router.get("/branches/{branch_id}/topups/allowance")
def get_topup_allowance(
    branch_id: str, user: CurrentUser, context: AppContextDep
) -> TopupAllowanceResponse:
    return counter_topups.get_allowance(context, actor_id=user.id, branch_id=branch_id)


@router.post("/branches/{branch_id}/topups/preview")
def preview_counter_topup(
    branch_id: str, request: CounterTopupRequest, user: CurrentUser, context: AppContextDep
) -> CounterTopupResponse:
    return counter_topups.preview_topup(
        context, actor_id=user.id, branch_id=branch_id, code=request.code
    )


@router.post("/branches/{branch_id}/topups/confirm")
def confirm_counter_topup(
    branch_id: str,
    request: ConfirmCounterTopupRequest,
    key: IdempotencyKeyDep,
    user: CurrentUser,
    context: AppContextDep,
) -> CounterTopupResponse:
    return counter_topups.confirm_topup(
        context, key, actor_id=user.id, branch_id=branch_id, request=request
    )
