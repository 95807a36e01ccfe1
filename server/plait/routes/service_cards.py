from typing import Annotated

from fastapi import APIRouter, Query

from plait.routes.dependencies import AppContextDep, CurrentUser, IdempotencyKeyDep
from plait.routing import ThreadedRoute
from plait.schemas.orders import OrderResponse
from plait.schemas.service_cards import (
    CardPriceQuery,
    CardPriceResponse,
    IssueCardRequest,
    ServiceCardResponse,
)
from plait.services.orders import card_sales, service_cards

router = APIRouter(route_class=ThreadedRoute)


@router.get("/me/service-cards")
def list_my_service_cards(user: CurrentUser, context: AppContextDep) -> list[ServiceCardResponse]:
    return service_cards.list_customer_cards(context, user_id=user.id)


@router.get("/services/{service_id}/card-price")
def get_default_card_price(
    service_id: str,
    query: Annotated[CardPriceQuery, Query()],
    user: CurrentUser,
    context: AppContextDep,
) -> CardPriceResponse:
    return card_sales.get_default_card_price(
        context, actor_id=user.id, service_id=service_id, uses_total=query.uses_total
    )


@router.post("/service-cards", status_code=201)
def issue_service_card(
    request: IssueCardRequest, key: IdempotencyKeyDep, user: CurrentUser, context: AppContextDep
) -> OrderResponse:
    return card_sales.issue_card(context, key, actor_id=user.id, request=request)
