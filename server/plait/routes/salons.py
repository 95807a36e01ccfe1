from fastapi import APIRouter

from plait.routes.dependencies import AppContextDep, CurrentUser
from plait.schemas.salons import SalonRequest, SalonResponse
from plait.services.salons import salons

router = APIRouter()


@router.post("/salons", status_code=201)
def create_salon(request: SalonRequest, user: CurrentUser, context: AppContextDep) -> SalonResponse:
    return salons.create_salon(context, user_id=user.id, name=request.name)


@router.patch("/salons/{salon_id}")
def rename_salon(
    salon_id: str, request: SalonRequest, user: CurrentUser, context: AppContextDep
) -> SalonResponse:
    return salons.rename_salon(context, actor_id=user.id, salon_id=salon_id, name=request.name)
