"""Price arithmetic, in integer cents."""

from collections.abc import Sequence
from typing import NamedTuple

from plait.enums import CouponKind


class PricePair(NamedTuple):
    price_cents: int
    member_price_cents: int


def _divide_half_up(dividend: int, divisor: int) -> int:
    return (2 * dividend + divisor) // (2 * divisor)


def calculate_member_price(listed: PricePair, price_cents: int) -> int:
    """Return the member price for a standard price of `price_cents`, in the ratio of `listed`."""
    if listed.price_cents == 0:
        return price_cents
    return _divide_half_up(price_cents * listed.member_price_cents, listed.price_cents)


def calculate_included_tax(gross_cents: int, rate_basis_points: int) -> int:
    """Return the tax that `gross_cents` includes, rounded half up."""
    return _divide_half_up(gross_cents * rate_basis_points, 10_000 + rate_basis_points)


def allocate_cents(total_cents: int, weights: Sequence[int]) -> list[int]:
    """Divide `total_cents` in proportion to `weights`, by largest remainder, earliest first."""
    if total_cents == 0:
        return [0] * len(weights)
    divisions = [divmod(total_cents * weight, sum(weights)) for weight in weights]
    allocations = [quotient for quotient, _ in divisions]
    indexes = sorted(range(len(weights)), key=lambda index: -divisions[index][1])
    for index in indexes[: total_cents - sum(allocations)]:
        allocations[index] += 1
    return allocations


def calculate_discount(subtotal_cents: int, kind: CouponKind, value: int) -> int:
    """Return a coupon's discount: an amount up to the subtotal, or a percentage rounded half up."""
    if kind is CouponKind.AMOUNT_OFF:
        return min(value, subtotal_cents)
    return _divide_half_up(subtotal_cents * value, 100)


def calculate_default_card_price(member_price_cents: int, uses_total: int) -> int:
    return member_price_cents * uses_total


def calculate_card_refund(price_cents: int, uses_left: int, uses_total: int) -> int:
    """Return the unused fraction of `price_cents`, rounded down."""
    return price_cents * uses_left // uses_total
