from typing import Annotated

from fastapi import APIRouter, Query

from plait.routes.dependencies import HASHING_THREAD, AppContextDep, CurrentUser, IdempotencyKeyDep
from plait.routing import ThreadedRoute
from plait.schemas.base import Page
from plait.schemas.wallet import (
    WalletEntryResponse,
    WalletHistoryQuery,
    WalletOverviewResponse,
    WalletTransactionResponse,
    WithdrawalRequest,
)
from plait.services.wallet import history as wallet_history
from plait.services.wallet import withdrawals

router = APIRouter(route_class=ThreadedRoute)


@router.get("/wallet/overview")
def get_wallet_overview(user: CurrentUser, context: AppContextDep) -> WalletOverviewResponse:
    return wallet_history.get_overview(context, user_id=user.id)


@router.get("/wallet/transactions")
def list_wallet_entries(
    query: Annotated[WalletHistoryQuery, Query()], user: CurrentUser, context: AppContextDep
) -> Page[WalletEntryResponse]:
    return wallet_history.list_entries(context, user_id=user.id, query=query)


@router.post("/wallet/refund-requests", dependencies=[HASHING_THREAD])
def request_withdrawal(
    request: WithdrawalRequest,
    key: IdempotencyKeyDep,
    user: CurrentUser,
    context: AppContextDep,
) -> WalletTransactionResponse:
    return withdrawals.request_withdrawal(context, key, user_id=user.id, request=request)


@router.get("/wallet/refund-requests/{transaction_id}")
def get_withdrawal(
    transaction_id: str, user: CurrentUser, context: AppContextDep
) -> WalletTransactionResponse:
    return withdrawals.get_withdrawal(context, user_id=user.id, transaction_id=transaction_id)
