from fastapi import APIRouter

from plait.routes.dependencies import AppContextDep, CurrentUser, IpAddress
from plait.routing import ThreadedRoute
from plait.schemas.salons import (
    ApplicationRequest,
    SalonApprovalResponse,
    SalonRequest,
    SalonResponse,
)
from plait.services.salons import applications, salons

router = APIRouter(route_class=ThreadedRoute)


@router.post("/salons", status_code=201)
def create_salon(request: SalonRequest, user: CurrentUser, context: AppContextDep) -> SalonResponse:
    return salons.create_salon(context, user_id=user.id, name=request.name)


@router.patch("/salons/{salon_id}")
def rename_salon(
    salon_id: str, request: SalonRequest, user: CurrentUser, context: AppContextDep
) -> SalonResponse:
    return salons.rename_salon(context, actor_id=user.id, salon_id=salon_id, name=request.name)


@router.get("/salons/{salon_id}/approval")
def get_salon_approval(
    salon_id: str, user: CurrentUser, context: AppContextDep
) -> SalonApprovalResponse:
    return applications.get_approval(context, actor_id=user.id, salon_id=salon_id)


@router.patch("/salons/{salon_id}/application")
def submit_salon_application(
    salon_id: str,
    request: ApplicationRequest,
    user: CurrentUser,
    ip_address: IpAddress,
    context: AppContextDep,
) -> SalonApprovalResponse:
    return applications.submit_application(
        context, actor_id=user.id, salon_id=salon_id, request=request, ip_address=ip_address
    )


@router.post("/salons/{salon_id}/application/code", status_code=204)
def send_bank_account_code(
    salon_id: str, user: CurrentUser, ip_address: IpAddress, context: AppContextDep
) -> None:
    applications.send_bank_account_code(
        context, actor_id=user.id, salon_id=salon_id, ip_address=ip_address
    )
