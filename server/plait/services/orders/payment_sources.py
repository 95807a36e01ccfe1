"""When a coupon or a service card may pay an order. Payments and their previews share it."""

from datetime import date

from plait.enums import OrderKind, UserCouponStatus
from plait.errors import orders as errors
from plait.errors.base import NotFoundError
from plait.errors.records import RecordType
from plait.models.coupons import UserCoupon
from plait.models.orders import Order, OrderLine, ServiceCard
from plait.rules.pricing import calculate_discount
from plait.rules.service_cards import ServiceCardStatus
from plait.services.common.unit_of_work import UnitOfWork

_COUPON_STATUS_ERRORS = {
    UserCouponStatus.USED: errors.CouponUsedError,
    UserCouponStatus.EXPIRED: errors.CouponExpiredError,
}
_CARD_STATUS_ERRORS = {
    ServiceCardStatus.USED_UP: errors.CardUsedUpError,
    ServiceCardStatus.EXPIRED: errors.CardExpiredError,
    ServiceCardStatus.CLOSED: errors.CardClosedError,
}


def get_customer_coupon(work: UnitOfWork, order: Order, user_coupon_id: str) -> UserCoupon:
    """Return the coupon if it belongs to the customer and the salon of `order`."""
    user_coupon = work.get_row(UserCoupon, user_coupon_id)
    if (user_coupon.user_id, user_coupon.coupon.salon_id) != (order.user_id, order.salon_id):
        raise NotFoundError(record_type=RecordType.COUPON)
    return user_coupon


def require_customer_card(order: Order, card: ServiceCard) -> None:
    if (card.user_id, card.salon_id) != (order.user_id, order.salon_id):
        raise NotFoundError(record_type=RecordType.SERVICE_CARD)


def get_coupon_discount(order: Order, user_coupon: UserCoupon, local_date: date) -> int:
    """Return the discount on the open `order`, or raise the reason that there is none."""
    coupon = user_coupon.coupon
    if order.kind is OrderKind.CARD_SALE:
        raise errors.NotForCardSaleError
    if status_error := _COUPON_STATUS_ERRORS.get(user_coupon.get_status(local_date)):
        raise status_error
    if local_date < coupon.valid_from:
        raise errors.CouponNotStartedError
    if not order.service_lines:
        raise errors.CouponRequiresServiceError
    subtotal_cents = sum(line.member_price_cents for line in order.service_lines)
    if subtotal_cents < coupon.min_spend_cents:
        raise errors.CouponMinimumSpendError
    return calculate_discount(subtotal_cents, coupon.kind, coupon.value)


def get_covered_line(order: Order, card: ServiceCard, local_date: date) -> OrderLine:
    """Return the line of `order` that `card` pays, or raise the reason that there is none."""
    if order.kind is OrderKind.CARD_SALE:
        raise errors.NotForCardSaleError
    if status_error := _CARD_STATUS_ERRORS.get(card.get_status(local_date)):
        raise status_error
    for line in order.lines:
        if line.service_id == card.service_id:
            return line
    raise errors.CardServiceMismatchError
