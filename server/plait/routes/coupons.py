from typing import Annotated

from fastapi import APIRouter, Query

from plait.routes.dependencies import AppContextDep, CurrentUser, OptionalIdempotencyKeyDep
from plait.routing import ThreadedRoute
from plait.schemas.base import Page, PageQuery
from plait.schemas.coupons import (
    CampaignRequest,
    CampaignResponse,
    CouponRequest,
    CouponResponse,
    UpdateCouponRequest,
    UserCouponResponse,
)
from plait.schemas.salons import RemovalResponse
from plait.services.coupons import campaigns, coupons, user_coupons

router = APIRouter(route_class=ThreadedRoute)


@router.post("/salons/{salon_id}/coupons")
def create_coupon(
    salon_id: str,
    request: CouponRequest,
    user: CurrentUser,
    key: OptionalIdempotencyKeyDep,
    context: AppContextDep,
) -> CouponResponse:
    return coupons.create_coupon(context, key, actor_id=user.id, salon_id=salon_id, request=request)


@router.get("/salons/{salon_id}/coupons")
def list_coupons(
    salon_id: str, query: Annotated[PageQuery, Query()], user: CurrentUser, context: AppContextDep
) -> Page[CouponResponse]:
    return coupons.list_coupons(context, actor_id=user.id, salon_id=salon_id, query=query)


@router.put("/coupons/{coupon_id}")
def replace_coupon(
    coupon_id: str, request: CouponRequest, user: CurrentUser, context: AppContextDep
) -> CouponResponse:
    return coupons.update_coupon(
        context, actor_id=user.id, coupon_id=coupon_id, changes=dict(request)
    )


@router.patch("/coupons/{coupon_id}")
def update_coupon(
    coupon_id: str, request: UpdateCouponRequest, user: CurrentUser, context: AppContextDep
) -> CouponResponse:
    return coupons.update_coupon(
        context, actor_id=user.id, coupon_id=coupon_id, changes=request.get_changes()
    )


@router.delete("/coupons/{coupon_id}")
def remove_coupon(coupon_id: str, user: CurrentUser, context: AppContextDep) -> RemovalResponse:
    return coupons.remove_coupon(context, actor_id=user.id, coupon_id=coupon_id)


@router.post("/coupons/{coupon_id}/reactivate", status_code=204)
def reactivate_coupon(coupon_id: str, user: CurrentUser, context: AppContextDep) -> None:
    coupons.reactivate_coupon(context, actor_id=user.id, coupon_id=coupon_id)


@router.get("/coupons/{coupon_id}/audiences")
def preview_campaigns(
    coupon_id: str, user: CurrentUser, context: AppContextDep
) -> list[CampaignResponse]:
    return campaigns.preview_campaigns(context, actor_id=user.id, coupon_id=coupon_id)


@router.post("/coupons/{coupon_id}/campaigns")
def send_campaign(
    coupon_id: str, request: CampaignRequest, user: CurrentUser, context: AppContextDep
) -> CampaignResponse:
    return campaigns.send_campaign(
        context, actor_id=user.id, coupon_id=coupon_id, audience=request.audience
    )


@router.post("/coupons/{coupon_id}/claim")
def claim_coupon(coupon_id: str, user: CurrentUser, context: AppContextDep) -> UserCouponResponse:
    return user_coupons.claim_coupon(context, user_id=user.id, coupon_id=coupon_id)


@router.get("/me/coupons")
def list_own_coupons(user: CurrentUser, context: AppContextDep) -> list[UserCouponResponse]:
    return user_coupons.list_own_coupons(context, user_id=user.id)
