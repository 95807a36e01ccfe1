"""The coupons that customers hold."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, insert, select
from sqlalchemy.orm import contains_eager

from plait.errors.coupons import (
    CampaignExceedsLimitError,
    CouponAlreadyClaimedError,
    CouponLimitReachedError,
    CouponNotOfferedError,
)
from plait.models.coupons import Coupon, UserCoupon
from plait.rules.coupon_issuance import ISSUABLE_STATUSES, CouponStatus, get_coupon_status
from plait.schemas.coupons import CouponOfferResponse, UserCouponResponse
from plait.schemas.realtime import Resource
from plait.services.accounts import users
from plait.services.common.channels import get_resource_channel
from plait.services.common.salon_dates import load_salon_date, load_salon_dates
from plait.services.common.unit_of_work import UnitOfWork, read_only, transactional


@transactional
def claim_coupon(work: UnitOfWork, *, user_id: str, coupon_id: str) -> UserCouponResponse:
    coupon = work.lock_row(Coupon, coupon_id)
    users.lock_account(work, user_id)
    is_own_claim = (UserCoupon.user_id == user_id) & (UserCoupon.coupon_id == coupon_id)
    if work.session.scalar(select(UserCoupon.id).where(is_own_claim)):
        raise CouponAlreadyClaimedError
    issue_coupon(work, coupon, [user_id])
    work.publish_after_commit(get_resource_channel(Resource.COUPONS, user_id))
    return _load_responses(work, is_own_claim)[0]


def issue_coupon(work: UnitOfWork, coupon: Coupon, user_ids: Sequence[str]) -> None:
    """Issue the locked `coupon` to all of `user_ids`, or raise and issue it to none."""
    status = get_coupon_status(coupon, load_salon_date(work, coupon.salon_id))
    if status == CouponStatus.LIMIT_REACHED:
        raise CouponLimitReachedError
    if status not in ISSUABLE_STATUSES or not coupon.salon.participating:
        raise CouponNotOfferedError
    if coupon.issue_limit and coupon.issued_count + len(user_ids) > coupon.issue_limit:
        raise CampaignExceedsLimitError(
            recipient_count=len(user_ids), remaining_count=coupon.issue_limit - coupon.issued_count
        )

    if user_ids:
        statement = insert(UserCoupon).values(coupon_id=coupon.id, issued_at=work.now)
        work.session.execute(statement, [{"user_id": user_id} for user_id in user_ids])
        coupon.issued_count += len(user_ids)


@read_only
def list_own_coupons(work: UnitOfWork, *, user_id: str) -> list[UserCouponResponse]:
    return list_coupon_responses(work, user_id)


def list_coupon_responses(
    work: UnitOfWork, user_id: str, salon_id: str | None = None
) -> list[UserCouponResponse]:
    """Return the user's coupons of every status, in order of expiry."""
    condition = UserCoupon.user_id == user_id
    if salon_id is not None:
        condition &= Coupon.salon_id == salon_id
    return _load_responses(work, condition)


def _load_responses(work: UnitOfWork, condition: ColumnElement[bool]) -> list[UserCouponResponse]:
    user_coupons = work.session.scalars(
        select(UserCoupon)
        .join(Coupon)
        .options(contains_eager(UserCoupon.coupon).joinedload(Coupon.salon))
        .where(condition)
        .order_by(Coupon.valid_to, UserCoupon.id)
    ).all()
    local_dates = load_salon_dates(work, {row.coupon.salon_id for row in user_coupons})
    return [
        UserCouponResponse(
            id=row.id,
            coupon_id=row.coupon_id,
            user_id=row.user_id,
            status=row.get_status(local_dates[row.coupon.salon_id]),
            used_order_id=row.used_order_id,
            salon_name=row.coupon.salon.name,
            coupon=CouponOfferResponse.model_validate(row.coupon),
        )
        for row in user_coupons
    ]
