from fastapi import APIRouter

from plait.enums import EmailCodePurpose
from plait.routes.dependencies import AppContextDep, CurrentUser, IpAddress
from plait.routing import ThreadedRoute
from plait.schemas.auth import (
    RefreshRequest,
    SignInCodeRequest,
    SignInRequest,
    SignInResponse,
    TokenPairResponse,
)
from plait.services.accounts import auth, email_codes

router = APIRouter(route_class=ThreadedRoute)


@router.post("/auth/code", status_code=204)
def send_sign_in_code(
    request: SignInCodeRequest, ip_address: IpAddress, context: AppContextDep
) -> None:
    email_codes.send_code(
        context, email=request.email, purpose=EmailCodePurpose.SIGN_IN, ip_address=ip_address
    )


@router.post("/auth/login")
def sign_in(
    request: SignInRequest, ip_address: IpAddress, context: AppContextDep
) -> SignInResponse:
    return auth.sign_in(context, request=request, ip_address=ip_address)


@router.post("/auth/refresh")
def refresh_tokens(request: RefreshRequest, context: AppContextDep) -> TokenPairResponse:
    return auth.refresh_tokens(context, refresh_token=request.refresh_token)


@router.post("/auth/logout", status_code=204)
def sign_out(user: CurrentUser, context: AppContextDep) -> None:
    auth.sign_out(context, auth_session_id=user.auth_session_id)


@router.post("/auth/logout-others", status_code=204)
def sign_out_other_devices(user: CurrentUser, context: AppContextDep) -> None:
    auth.sign_out_other_devices(context, user=user)
