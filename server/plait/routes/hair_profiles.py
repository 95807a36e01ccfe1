from fastapi import APIRouter

from plait.routes.dependencies import AppContextDep, CurrentUser
from plait.routing import ThreadedRoute
from plait.schemas.hair_profiles import (
    HairProfileRequest,
    HairProfileResponse,
    HairProfileSharingRequest,
    OwnHairProfileResponse,
    UpdateHairProfileRequest,
)
from plait.services.members import hair_profiles

router = APIRouter(route_class=ThreadedRoute)


@router.get("/me/hair-profile")
def get_hair_profile(user: CurrentUser, context: AppContextDep) -> OwnHairProfileResponse:
    return hair_profiles.get_own_profile(context, user_id=user.id)


@router.put("/me/hair-profile", status_code=204)
def save_hair_profile(
    request: HairProfileRequest, user: CurrentUser, context: AppContextDep
) -> None:
    hair_profiles.save_profile(context, user_id=user.id, request=request)


@router.patch("/me/hair-profile", status_code=204)
def update_hair_profile(
    request: UpdateHairProfileRequest, user: CurrentUser, context: AppContextDep
) -> None:
    hair_profiles.update_profile(context, user_id=user.id, request=request)


@router.delete("/me/hair-profile", status_code=204)
def delete_hair_profile(user: CurrentUser, context: AppContextDep) -> None:
    hair_profiles.delete_profile(context, user_id=user.id)


@router.put("/me/hair-profile/salons/{salon_id}", status_code=204)
def set_hair_profile_sharing(
    salon_id: str, request: HairProfileSharingRequest, user: CurrentUser, context: AppContextDep
) -> None:
    hair_profiles.set_sharing(
        context, user_id=user.id, salon_id=salon_id, is_shared=request.is_shared
    )


@router.get("/salons/{salon_id}/members/{member_id}/hair-profile")
def get_member_hair_profile(
    salon_id: str, member_id: str, user: CurrentUser, context: AppContextDep
) -> HairProfileResponse | None:
    return hair_profiles.get_member_profile(
        context, actor_id=user.id, salon_id=salon_id, member_id=member_id
    )
