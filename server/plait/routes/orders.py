from typing import Annotated

from fastapi import APIRouter, Query

from plait.routes.dependencies import AppContextDep, CurrentUser
from plait.schemas.base import Page, PageQuery
from plait.schemas.orders import OrderResponse, SalonOrdersQuery
from plait.services import order_queries

router = APIRouter()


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
    return order_queries.list_salon_orders(context, user_id=user.id, salon_id=salon_id, query=query)


@router.get("/orders/{order_id}")
def get_order(order_id: str, user: CurrentUser, context: AppContextDep) -> OrderResponse:
    return order_queries.get_order(context, user_id=user.id, order_id=order_id)
