import pytest

from plait.enums import CouponKind
from plait.rules.pricing import calculate_card_refund, calculate_discount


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
