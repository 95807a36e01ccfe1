import pytest
from hypothesis import given, strategies

from plait.enums import CouponKind
from plait.rules.pricing import (
    PricePair,
    allocate_cents,
    calculate_card_refund,
    calculate_discount,
    calculate_included_tax,
    calculate_member_price,
)

PRICES = strategies.lists(strategies.integers(0, 10_000_000), min_size=1, max_size=20).filter(sum)


@pytest.mark.parametrize(
    ("subtotal_cents", "percent", "expected_cents"),
    [(5990, 15, 899), (9990, 15, 1499), (149, 1, 1), (250, 1, 3), (0, 90, 0)],
)
def test_percent_discount_rounds_half_up(subtotal_cents, percent, expected_cents):
    assert calculate_discount(subtotal_cents, CouponKind.PERCENT_OFF, percent) == expected_cents


def test_amount_discount_is_capped_at_the_subtotal():
    assert calculate_discount(6000, CouponKind.AMOUNT_OFF, 10000) == 6000


@pytest.mark.parametrize(("uses_left", "expected_cents"), [(3, 10000), (2, 6666), (0, 0)])
def test_card_refund_rounds_down(uses_left, expected_cents):
    assert calculate_card_refund(10000, uses_left, uses_total=3) == expected_cents


@pytest.mark.parametrize(
    ("listed_prices", "price_cents", "expected_cents"),
    [
        ((15000, 12000), 17000, 13600),
        ((8000, 6000), 2, 2),
        ((8000, 6000), 0, 0),
        ((0, 0), 500, 500),
    ],
)
def test_member_price_keeps_the_listed_ratio(listed_prices, price_cents, expected_cents):
    assert calculate_member_price(PricePair(*listed_prices), price_cents) == expected_cents


@pytest.mark.parametrize(
    ("gross_cents", "rate_basis_points", "expected_cents"),
    [(24000, 2000, 4000), (3, 2000, 1), (1000, 550, 52), (1000, 0, 0)],
)
def test_included_tax_rounds_half_up(gross_cents, rate_basis_points, expected_cents):
    assert calculate_included_tax(gross_cents, rate_basis_points) == expected_cents


def test_discount_is_allocated_by_largest_remainder():
    assert allocate_cents(100, [1000, 2000, 4000]) == [14, 29, 57]


@given(strategies.integers(0, 10_000_000), PRICES)
def test_allocated_discounts_sum_to_the_total(total_cents, prices):
    assert sum(allocate_cents(total_cents, prices)) == total_cents


@given(strategies.integers(0, 10_000_000), PRICES)
def test_each_allocated_discount_is_within_a_cent_of_its_exact_value(total_cents, prices):
    for cents, price in zip(allocate_cents(total_cents, prices), prices, strict=True):
        assert abs(cents * sum(prices) - total_cents * price) < sum(prices)
