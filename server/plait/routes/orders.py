from typing import Annotated

from fastapi import APIRouter, Query

from plait.routes.dependencies import HASHING_THREAD, AppContextDep, CurrentUser, IdempotencyKeyDep
from plait.routing import ThreadedRoute
from plait.schemas.base import Page, PageQuery
from plait.schemas.checkout import (
    CreateOrderRequest,
    NoChargeRequest,
    OrderDraftQuery,
    OrderDraftResponse,
    OrderQuoteResponse,
    QuoteOrderRequest,
    SoldProductResponse,
    UnbilledTicketResponse,
)
from plait.schemas.orders import (
    DeclineOrderRequest,
    OrderPermissionsResponse,
    OrderResponse,
    SalonOrdersQuery,
)
from plait.schemas.payments import (
    CounterPaymentRequest,
    PaymentOptionsResponse,
    PayOrderRequest,
    RedeemCardRequest,
    RefundOrderRequest,
)
from plait.services.orders import (
    checkout,
    orders,
    payment_options,
    payments,
    permissions,
    refunds,
    tickets,
)
from plait.services.orders import queries as order_queries

router = APIRouter(route_class=ThreadedRoute)


@router.get("/me/orders")
def list_my_orders(
    query: Annotated[PageQuery, Query()], user: CurrentUser, context: AppContextDep
) -> Page[OrderResponse]:
    return order_queries.list_customer_orders(context, user_id=user.id, query=query)


@router.get("/salons/{salon_id}/orders")
def list_salon_orders(
    salon_id: str,
    query: Annotated[SalonOrdersQuery, Query()],
    user: CurrentUser,
    context: AppContextDep,
) -> Page[OrderResponse]:
    return order_queries.list_salon_orders(
        context, actor_id=user.id, salon_id=salon_id, query=query
    )


@router.get("/branches/{branch_id}/unbilled-tickets")
def list_unbilled_tickets(
    branch_id: str, user: CurrentUser, context: AppContextDep
) -> list[UnbilledTicketResponse]:
    return tickets.list_unbilled_tickets(context, actor_id=user.id, branch_id=branch_id)


@router.post("/queue/{ticket_id}/no-charge", status_code=204)
def waive_ticket_charge(
    ticket_id: str, request: NoChargeRequest, user: CurrentUser, context: AppContextDep
) -> None:
    tickets.waive_charge(context, actor_id=user.id, ticket_id=ticket_id, reason=request.reason)


@router.get("/branches/{branch_id}/order-draft")
def get_order_draft(
    branch_id: str,
    query: Annotated[OrderDraftQuery, Query()],
    user: CurrentUser,
    context: AppContextDep,
) -> OrderDraftResponse:
    return checkout.get_order_draft(context, actor_id=user.id, branch_id=branch_id, query=query)


@router.get("/salons/{salon_id}/products")
def list_sold_products(
    salon_id: str, user: CurrentUser, context: AppContextDep
) -> list[SoldProductResponse]:
    return checkout.list_sold_products(context, actor_id=user.id, salon_id=salon_id)


@router.post("/order-quotes")
def quote_order(
    request: QuoteOrderRequest, user: CurrentUser, context: AppContextDep
) -> OrderQuoteResponse:
    return checkout.quote_order(context, actor_id=user.id, request=request)


@router.post("/orders", status_code=201)
def create_order(
    request: CreateOrderRequest, key: IdempotencyKeyDep, user: CurrentUser, context: AppContextDep
) -> OrderResponse:
    return orders.create_order(context, key, actor_id=user.id, request=request)


@router.get("/orders/{order_id}")
def get_order(order_id: str, user: CurrentUser, context: AppContextDep) -> OrderResponse:
    return order_queries.get_order(context, actor_id=user.id, order_id=order_id)


@router.post("/orders/{order_id}/cancel")
def cancel_order(order_id: str, user: CurrentUser, context: AppContextDep) -> OrderResponse:
    return orders.cancel_order(context, actor_id=user.id, order_id=order_id)


@router.post("/orders/{order_id}/decline")
def decline_order(
    order_id: str,
    user: CurrentUser,
    context: AppContextDep,
    request: DeclineOrderRequest | None = None,
) -> OrderResponse:
    return orders.decline_order(
        context, user_id=user.id, order_id=order_id, request=request or DeclineOrderRequest()
    )


@router.get("/orders/{order_id}/permissions")
def get_order_permissions(
    order_id: str, user: CurrentUser, context: AppContextDep
) -> OrderPermissionsResponse:
    return permissions.get_order_permissions(context, actor_id=user.id, order_id=order_id)


@router.get("/orders/{order_id}/payment-options")
def list_payment_options(
    order_id: str, user: CurrentUser, context: AppContextDep
) -> PaymentOptionsResponse:
    return payment_options.list_payment_options(context, user_id=user.id, order_id=order_id)


@router.post("/orders/{order_id}/pay", dependencies=[HASHING_THREAD])
def pay_order(
    order_id: str,
    request: PayOrderRequest,
    key: IdempotencyKeyDep,
    user: CurrentUser,
    context: AppContextDep,
) -> OrderResponse:
    return payments.pay_order(context, key, user_id=user.id, order_id=order_id, request=request)


@router.post("/orders/{order_id}/counter-payment")
def record_counter_payment(
    order_id: str,
    key: IdempotencyKeyDep,
    user: CurrentUser,
    context: AppContextDep,
    request: CounterPaymentRequest | None = None,
) -> OrderResponse:
    return payments.record_counter_payment(
        context,
        key,
        actor_id=user.id,
        order_id=order_id,
        request=request or CounterPaymentRequest(),
    )


@router.post("/orders/{order_id}/redeem")
def redeem_guest_card(
    order_id: str,
    request: RedeemCardRequest,
    key: IdempotencyKeyDep,
    user: CurrentUser,
    context: AppContextDep,
) -> OrderResponse:
    return payments.redeem_guest_card(
        context, key, actor_id=user.id, order_id=order_id, service_card_id=request.service_card_id
    )


@router.post("/orders/{order_id}/refund")
def refund_order(
    order_id: str,
    request: RefundOrderRequest,
    key: IdempotencyKeyDep,
    user: CurrentUser,
    context: AppContextDep,
) -> OrderResponse:
    return refunds.refund_order(context, key, actor_id=user.id, order_id=order_id, request=request)
