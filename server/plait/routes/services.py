from fastapi import APIRouter

from plait.routes.dependencies import AppContextDep, CurrentUser, OptionalIdempotencyKeyDep
from plait.routing import ThreadedRoute
from plait.schemas.salons import RemovalResponse
from plait.schemas.services import (
    CreateServiceRequest,
    ServiceResponse,
    TaxSettingsRequest,
    TaxSettingsResponse,
    UpdateServiceRequest,
)
from plait.services.salons import catalog, tax_settings

router = APIRouter(route_class=ThreadedRoute)


@router.get("/salons/{salon_id}/services")
def list_services(
    salon_id: str, user: CurrentUser, context: AppContextDep
) -> list[ServiceResponse]:
    return catalog.list_services(context, actor_id=user.id, salon_id=salon_id)


@router.post("/salons/{salon_id}/services", status_code=201)
def create_service(
    salon_id: str,
    request: CreateServiceRequest,
    user: CurrentUser,
    key: OptionalIdempotencyKeyDep,
    context: AppContextDep,
) -> ServiceResponse:
    return catalog.create_service(
        context, key, actor_id=user.id, salon_id=salon_id, request=request
    )


@router.patch("/services/{service_id}")
def update_service(
    service_id: str, request: UpdateServiceRequest, user: CurrentUser, context: AppContextDep
) -> ServiceResponse:
    return catalog.update_service(context, actor_id=user.id, service_id=service_id, request=request)


@router.delete("/services/{service_id}")
def remove_service(service_id: str, user: CurrentUser, context: AppContextDep) -> RemovalResponse:
    return catalog.remove_service(context, actor_id=user.id, service_id=service_id)


@router.get("/salons/{salon_id}/tax")
def get_tax_settings(
    salon_id: str, user: CurrentUser, context: AppContextDep
) -> TaxSettingsResponse:
    return tax_settings.get_tax_settings(context, actor_id=user.id, salon_id=salon_id)


@router.patch("/salons/{salon_id}/tax")
def update_tax_settings(
    salon_id: str, request: TaxSettingsRequest, user: CurrentUser, context: AppContextDep
) -> TaxSettingsResponse:
    return tax_settings.update_tax_settings(
        context, actor_id=user.id, salon_id=salon_id, request=request
    )
