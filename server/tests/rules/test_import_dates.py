from datetime import date

import pytest
from hypothesis import given, settings, strategies

from plait.rules.imports.dates import parse_date

MARCH_4 = date(2027, 3, 4)


@pytest.mark.parametrize("text", ["03/04/2027", "3.4.27", "Thu 03-04-2027", "10:30 03/04/2027"])
def test_numeric_date_with_the_year_last_has_two_readings(text):
    assert parse_date(text) == {"day_first": date(2027, 4, 3), "month_first": MARCH_4}


@pytest.mark.parametrize(
    "text",
    ["2027-03-04 10:30", "2027 03 04", "4 Mar 2027", "March 4, 27", "4 mars 2027", "4. März 2027"],
)
def test_year_first_or_named_month_has_one_reading(text):
    assert set(parse_date(text).values()) == {MARCH_4}


@settings(deadline=None, derandomize=True, database=None)
@given(strategies.text("0123456789/.-: TZ+eMar", max_size=24))
def test_any_text_gives_dates_in_the_supported_range_or_none(text):
    assert all(2000 <= value.year <= 2199 for value in parse_date(text).values())
