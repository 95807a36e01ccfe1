import pytest
from hypothesis import given, strategies

from plait.rules.report_metrics import allocate_cents, calculate_percent

WEIGHTS = strategies.lists(strategies.integers(0, 10_000_000), min_size=1, max_size=20).filter(sum)


def test_discount_is_allocated_in_proportion_to_the_prices():
    assert allocate_cents(1000, [6000, 24000]) == [200, 800]


@given(strategies.integers(0, 10_000_000), WEIGHTS)
def test_allocated_parts_sum_to_the_total(total_cents, weights):
    assert sum(allocate_cents(total_cents, weights)) == total_cents


@given(strategies.integers(0, 10_000_000), WEIGHTS)
def test_each_allocated_part_is_within_a_cent_of_its_exact_share(total_cents, weights):
    for part, weight in zip(allocate_cents(total_cents, weights), weights, strict=True):
        assert abs(part * sum(weights) - total_cents * weight) < sum(weights)


@pytest.mark.parametrize(
    ("part", "whole", "expected"),
    [(1, 8, 13), (1, 3, 33), (-1, 4, -25), (0, 5, 0), (1, 0, None), (1, -5, None)],
)
def test_percent_rounds_half_up_and_requires_a_positive_whole(part, whole, expected):
    assert calculate_percent(part, whole) == expected
