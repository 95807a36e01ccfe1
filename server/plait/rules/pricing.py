"""Price arithmetic, in integer cents."""

from typing import NamedTuple

from plait.enums import CouponKind


class PricePair(NamedTuple):
    price_cents: int
    member_price_cents: int


def calculate_discount(subtotal_cents: int, kind: CouponKind, value: int) -> int:
    """Return a coupon's discount: an amount up to the subtotal, or a percentage rounded half up."""
    if kind is CouponKind.AMOUNT_OFF:
        return min(value, subtotal_cents)
    return (subtotal_cents * value + 50) // 100


def calculate_default_card_price(member_price_cents: int, uses_total: int) -> int:
    return member_price_cents * uses_total


def calculate_card_refund(price_cents: int, uses_left: int, uses_total: int) -> int:
    """Return the unused share of `price_cents`, rounded down."""
    return price_cents * uses_left // uses_total
