import pytest

from plait.rules.tickets import calculate_eta_min


@pytest.mark.parametrize(
    ("ahead_count", "avg_service_min", "on_shift_count", "expected_min"),
    [(6, 30, 3, 60), (1, 25, 2, 13), (2, 30, 0, 60), (0, 30, 1, 0)],
)
def test_eta_divides_by_at_least_one_stylist_and_rounds_up(
    ahead_count, avg_service_min, on_shift_count, expected_min
):
    assert calculate_eta_min(ahead_count, avg_service_min, on_shift_count) == expected_min
