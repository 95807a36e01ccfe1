from fastapi import APIRouter

from plait.routes.dependencies import AppContextDep, CurrentUser
from plait.schemas.service_cards import ServiceCardResponse
from plait.services import service_cards

router = APIRouter()


@router.get("/me/service-cards")
def list_my_service_cards(user: CurrentUser, context: AppContextDep) -> list[ServiceCardResponse]:
    return service_cards.list_customer_cards(context, user_id=user.id)
