from fastapi import APIRouter

from plait.routes.dependencies import (
    HASHING_THREAD,
    AppContextDep,
    CurrentUser,
    IpAddress,
    OptionalIdempotencyKeyDep,
)
from plait.routing import ThreadedRoute
from plait.schemas.pins import PinConfirmationRequest, ResetPinRequest, SetPinRequest
from plait.services.wallet import pin_verification, pins

router = APIRouter(route_class=ThreadedRoute)


@router.put("/wallet/pin", status_code=204, dependencies=[HASHING_THREAD])
def set_pin(
    request: SetPinRequest,
    key: OptionalIdempotencyKeyDep,
    user: CurrentUser,
    context: AppContextDep,
) -> None:
    pins.set_pin(context, key, user_id=user.id, request=request)


@router.post("/wallet/pin/verify", status_code=204, dependencies=[HASHING_THREAD])
def verify_pin(request: PinConfirmationRequest, user: CurrentUser, context: AppContextDep) -> None:
    pin_verification.verify_pin(context, user_id=user.id, pin=request.pin)


@router.post("/wallet/pin/reset-code", status_code=204)
def send_pin_reset_code(user: CurrentUser, ip_address: IpAddress, context: AppContextDep) -> None:
    pins.send_reset_code(context, user_id=user.id, ip_address=ip_address)


@router.post("/wallet/pin/reset", status_code=204, dependencies=[HASHING_THREAD])
def reset_pin(
    request: ResetPinRequest,
    key: OptionalIdempotencyKeyDep,
    user: CurrentUser,
    ip_address: IpAddress,
    context: AppContextDep,
) -> None:
    pins.reset_pin(context, key, user_id=user.id, request=request, ip_address=ip_address)
