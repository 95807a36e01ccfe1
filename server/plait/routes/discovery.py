from typing import Annotated

from fastapi import APIRouter, Query

from plait.routes.dependencies import AppContextDep, CurrentUser
from plait.routing import ThreadedRoute
from plait.schemas.discovery import (
    CityResponse,
    NearbyPageResponse,
    NearbyQuery,
    SalonCountResponse,
    SalonDetailResponse,
    VisitedSalonResponse,
)
from plait.services.discovery import nearby, salon_details, visited_salons

router = APIRouter(route_class=ThreadedRoute)


@router.get("/cities")
def list_cities(context: AppContextDep) -> list[CityResponse]:
    return nearby.list_cities(context)


@router.get("/me/salons")
def list_visited_salons(user: CurrentUser, context: AppContextDep) -> list[VisitedSalonResponse]:
    """List the three salons that the caller visited last."""
    return visited_salons.list_visited_salons(context, user_id=user.id)


@router.get("/salons/count")
def count_salons(context: AppContextDep) -> SalonCountResponse:
    return nearby.count_salons(context)


@router.get("/salons/nearby")
def list_nearby_salons(
    query: Annotated[NearbyQuery, Query()], context: AppContextDep
) -> NearbyPageResponse:
    """List branches within 50 km of `lat` and `lng`, or those of `city` in alphabetical order."""
    return nearby.list_nearby_salons(context, query=query)


@router.get("/salons/{salon_id}")
async def get_salon_detail(
    salon_id: str,
    context: AppContextDep,
    branch_id: Annotated[str | None, Query(alias="branchId")] = None,
) -> SalonDetailResponse:
    return await salon_details.get_salon_detail(context, salon_id=salon_id, branch_id=branch_id)
