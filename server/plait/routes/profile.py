from fastapi import APIRouter

from plait.routes.dependencies import AppContextDep, CurrentUser
from plait.schemas.users import UpdateProfileRequest, UserResponse
from plait.services.accounts import users

router = APIRouter()


@router.get("/me")
def get_profile(user: CurrentUser, context: AppContextDep) -> UserResponse:
    return users.get_profile(context, user_id=user.id)


@router.patch("/me")
def update_profile(
    request: UpdateProfileRequest, user: CurrentUser, context: AppContextDep
) -> UserResponse:
    return users.update_profile(context, user_id=user.id, request=request)
