from typing import Annotated

from fastapi import APIRouter

from plait.routes.dependencies import IDEMPOTENCY_HEADER, AppContextDep, CurrentUser
from plait.routing import ThreadedRoute
from plait.schemas.users import IdempotencyKeyResponse, UpdateProfileRequest, UserResponse
from plait.services.accounts import users
from plait.services.common import idempotency

router = APIRouter(route_class=ThreadedRoute)


@router.get("/me")
def get_profile(user: CurrentUser, context: AppContextDep) -> UserResponse:
    return users.get_profile(context, user_id=user.id)


@router.get("/me/idempotency-key")
def get_idempotency_key_status(
    key_value: Annotated[str, IDEMPOTENCY_HEADER], user: CurrentUser, context: AppContextDep
) -> IdempotencyKeyResponse:
    return idempotency.get_key_status(context, user_id=user.id, key_value=key_value)


@router.patch("/me")
def update_profile(
    request: UpdateProfileRequest, user: CurrentUser, context: AppContextDep
) -> UserResponse:
    return users.update_profile(context, user_id=user.id, request=request)
