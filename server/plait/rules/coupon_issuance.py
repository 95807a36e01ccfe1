from datetime import date, timedelta
from enum import StrEnum, auto
from typing import Protocol

LAPSED_MEMBER_PERIOD = timedelta(days=60)
MAX_DISCOUNT_PERCENT = 90
# Per salon, of coupons that are active and unexpired. The public page lists them unpaged.
MAX_CURRENT_COUPONS = 20


class CouponStatus(StrEnum):
    ACTIVE = auto()
    SCHEDULED = auto()
    LIMIT_REACHED = auto()
    EXPIRED = auto()
    DEACTIVATED = auto()


# A customer may collect a coupon before its first valid day.
ISSUABLE_STATUSES = (CouponStatus.ACTIVE, CouponStatus.SCHEDULED)


class CouponState(Protocol):
    active: bool
    valid_from: date
    valid_to: date
    issue_limit: int | None
    issued_count: int


def get_coupon_status(coupon: CouponState, local_date: date) -> CouponStatus:
    """Return the status on `local_date`. Both validity dates are inclusive."""
    if not coupon.active:
        return CouponStatus.DEACTIVATED
    if local_date > coupon.valid_to:
        return CouponStatus.EXPIRED
    if coupon.issued_count == coupon.issue_limit:
        return CouponStatus.LIMIT_REACHED
    return CouponStatus.SCHEDULED if local_date < coupon.valid_from else CouponStatus.ACTIVE
