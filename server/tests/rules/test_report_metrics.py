import pytest

from plait.rules.report_metrics import calculate_percent


@pytest.mark.parametrize(
    ("part", "whole", "expected"),
    [(1, 8, 13), (1, 3, 33), (-1, 4, -25), (0, 5, 0), (1, 0, None), (1, -5, None)],
)
def test_percent_rounds_half_up_and_requires_a_positive_whole(part, whole, expected):
    assert calculate_percent(part, whole) == expected
