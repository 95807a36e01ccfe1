import csv
from codecs import BOM_UTF8
from io import StringIO

import pytest

from plait.rules.csv_encoding import convert_to_units, encode_csv


def round_trip_cell(cell):
    text = encode_csv(["Column"], [[cell]]).decode("utf-8-sig")
    return list(csv.reader(StringIO(text, newline="")))[1][0]


def test_file_starts_with_a_byte_order_mark():
    assert encode_csv(["Inès"], []) == BOM_UTF8 + "Inès\r\n".encode()


@pytest.mark.parametrize("prefix", ["=", "+", "-", "@", "\t", "\r"])
def test_text_with_a_formula_prefix_stays_text(prefix):
    assert round_trip_cell(f"{prefix}1+1") == f"'{prefix}1+1"


@pytest.mark.parametrize(
    ("cents", "expected"), [(-6000, "-60.00"), (0, "0.00"), (5, "0.05"), (100_000, "1000.00")]
)
def test_amount_stays_a_number(cents, expected):
    assert round_trip_cell(convert_to_units(cents)) == expected


def test_separators_and_quotes_stay_inside_their_cell():
    assert round_trip_cell('Morel, "Inès"\nVIP') == 'Morel, "Inès"\nVIP'


def test_text_of_digits_keeps_its_leading_zeros():
    assert round_trip_cell("007") == "'007"
