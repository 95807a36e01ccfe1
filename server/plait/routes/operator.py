from typing import Annotated

from fastapi import APIRouter, Query

from plait.routes.dependencies import AppContextDep, CurrentUser
from plait.routing import ThreadedRoute
from plait.schemas.base import Page, PageQuery
from plait.schemas.operator import (
    ApproveApplicationRequest,
    BlockedRefundResponse,
    CustomerEmailRequest,
    CustomerResponse,
    CustomerSearchRequest,
    OperatorOrderResponse,
    OperatorOverviewResponse,
    OperatorSalonResponse,
    PendingApplicationResponse,
    ReasonRequest,
    ReceiptMatchResponse,
    ReceiptSearchRequest,
    SalonSearchQuery,
    UpdateSalonTermsRequest,
    WalletFreezeRequest,
)
from plait.schemas.orders import OrderResponse
from plait.schemas.reports import AuditEntryResponse
from plait.schemas.settlement import SettlementBalanceResponse
from plait.schemas.wallet import WalletEntryResponse, WalletHistoryQuery
from plait.services.operator import approvals, customers, orders, overview, salons
from plait.services.settlement import balances as settlement_balances

router = APIRouter(prefix="/operator", route_class=ThreadedRoute)


@router.get("/overview")
def get_operator_overview(user: CurrentUser, context: AppContextDep) -> OperatorOverviewResponse:
    return overview.get_overview(context, actor_id=user.id)


@router.get("/salons")
def list_operator_salons(
    query: Annotated[SalonSearchQuery, Query()], user: CurrentUser, context: AppContextDep
) -> Page[SettlementBalanceResponse]:
    return settlement_balances.list_settlement_balances(context, actor_id=user.id, query=query)


@router.get("/salons/{salon_id}")
def get_operator_salon(
    salon_id: str, user: CurrentUser, context: AppContextDep
) -> OperatorSalonResponse:
    return salons.get_salon(context, actor_id=user.id, salon_id=salon_id)


@router.patch("/salons/{salon_id}")
def update_salon_terms(
    salon_id: str, request: UpdateSalonTermsRequest, user: CurrentUser, context: AppContextDep
) -> OperatorSalonResponse:
    return approvals.update_salon_terms(
        context, actor_id=user.id, salon_id=salon_id, request=request
    )


@router.get("/applications")
def list_pending_applications(
    query: Annotated[PageQuery, Query()], user: CurrentUser, context: AppContextDep
) -> Page[PendingApplicationResponse]:
    return salons.list_pending_applications(context, actor_id=user.id, query=query)


@router.post("/applications/{application_id}/approve")
def approve_application(
    application_id: str,
    request: ApproveApplicationRequest,
    user: CurrentUser,
    context: AppContextDep,
) -> OperatorSalonResponse:
    return approvals.approve_application(
        context,
        actor_id=user.id,
        application_id=application_id,
        credit_limit_cents=request.credit_limit_cents,
    )


@router.post("/applications/{application_id}/decline")
def decline_application(
    application_id: str, request: ReasonRequest, user: CurrentUser, context: AppContextDep
) -> OperatorSalonResponse:
    return approvals.decline_application(
        context, actor_id=user.id, application_id=application_id, reason=request.reason
    )


@router.get("/blocked-refunds")
def list_blocked_refunds(
    query: Annotated[PageQuery, Query()], user: CurrentUser, context: AppContextDep
) -> Page[BlockedRefundResponse]:
    return overview.list_blocked_refunds(context, actor_id=user.id, query=query)


@router.post("/refunds/{refund_id}/decline")
def decline_refund(
    refund_id: str, request: ReasonRequest, user: CurrentUser, context: AppContextDep
) -> OperatorOrderResponse:
    return orders.decline_refund(
        context, actor_id=user.id, refund_id=refund_id, reason=request.reason
    )


@router.post("/receipt-searches")
def find_receipts(
    request: ReceiptSearchRequest, user: CurrentUser, context: AppContextDep
) -> list[ReceiptMatchResponse]:
    return orders.find_orders(context, actor_id=user.id, request=request)


@router.get("/orders/{order_id}")
def get_operator_order(
    order_id: str, user: CurrentUser, context: AppContextDep
) -> OperatorOrderResponse:
    return orders.get_order(context, actor_id=user.id, order_id=order_id)


# A POST, so that the address stays out of URLs and access logs.
@router.post("/customer-searches")
def find_customer(
    request: CustomerSearchRequest, user: CurrentUser, context: AppContextDep
) -> CustomerResponse:
    return customers.find_customer(context, actor_id=user.id, email=request.email)


@router.get("/customers/{user_id}")
def get_customer(user_id: str, user: CurrentUser, context: AppContextDep) -> CustomerResponse:
    return customers.get_customer(context, actor_id=user.id, user_id=user_id)


@router.get("/customers/{user_id}/transactions")
def list_customer_wallet_entries(
    user_id: str,
    query: Annotated[WalletHistoryQuery, Query()],
    user: CurrentUser,
    context: AppContextDep,
) -> Page[WalletEntryResponse]:
    return customers.list_wallet_entries(context, actor_id=user.id, user_id=user_id, query=query)


@router.get("/customers/{user_id}/orders")
def list_customer_orders(
    user_id: str, query: Annotated[PageQuery, Query()], user: CurrentUser, context: AppContextDep
) -> Page[OrderResponse]:
    return customers.list_orders(context, actor_id=user.id, user_id=user_id, query=query)


@router.get("/customers/{user_id}/audit-log")
def list_customer_audit_entries(
    user_id: str, query: Annotated[PageQuery, Query()], user: CurrentUser, context: AppContextDep
) -> Page[AuditEntryResponse]:
    return customers.list_audit_entries(context, actor_id=user.id, user_id=user_id, query=query)


@router.post("/customers/{user_id}/sign-out")
def sign_out_customer(user_id: str, user: CurrentUser, context: AppContextDep) -> CustomerResponse:
    return customers.revoke_sessions(context, actor_id=user.id, user_id=user_id)


@router.put("/customers/{user_id}/freeze")
def set_wallet_freeze(
    user_id: str, request: WalletFreezeRequest, user: CurrentUser, context: AppContextDep
) -> CustomerResponse:
    return customers.set_wallet_freeze(context, actor_id=user.id, user_id=user_id, request=request)


@router.put("/customers/{user_id}/email")
def change_customer_email(
    user_id: str, request: CustomerEmailRequest, user: CurrentUser, context: AppContextDep
) -> CustomerResponse:
    return customers.change_email(context, actor_id=user.id, user_id=user_id, request=request)
