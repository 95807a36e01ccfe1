from fastapi import APIRouter

from plait.routes.dependencies import AppContextDep, CurrentUser
from plait.routing import ThreadedRoute
from plait.schemas.push_tokens import PushTokenRequest
from plait.services.common import notifications

router = APIRouter(route_class=ThreadedRoute)


@router.put("/me/push-token", status_code=204)
def register_push_token(
    request: PushTokenRequest, user: CurrentUser, context: AppContextDep
) -> None:
    notifications.register_token(context, auth_session_id=user.auth_session_id, token=request.token)
