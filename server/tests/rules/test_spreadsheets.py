import csv
from codecs import BOM_UTF8
from datetime import date, datetime
from io import BytesIO, StringIO
from zoneinfo import ZoneInfo

import pytest
from python_calamine import CalamineWorkbook

from plait.rules.spreadsheets import Spreadsheet, convert_to_units, encode_csv, encode_xlsx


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


def round_trip_xlsx_cell(cell):
    workbook = CalamineWorkbook.from_filelike(BytesIO(encode_xlsx(["Column"], [[cell]])))
    return workbook.get_sheet_by_index(0).to_python()[1][0]


@pytest.mark.parametrize(
    "text", ["=1+1", "{=1+1}", "007", "https://example.com", "<r>Inès</r>", "_x000D_", "a\nb"]
)
def test_xlsx_text_is_unchanged(text):
    assert round_trip_xlsx_cell(text) == text


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        (convert_to_units(-6050), -60.5),
        (date(2027, 1, 11), date(2027, 1, 11)),
        (
            datetime(2027, 1, 11, 12, 30, tzinfo=ZoneInfo("Europe/Paris")),
            datetime.fromisoformat("2027-01-11T12:30"),
        ),
    ],
)
def test_xlsx_amounts_and_dates_keep_their_type(cell, expected):
    assert round_trip_xlsx_cell(cell) == expected


def test_file_stem_is_ascii_without_empty_or_repeated_parts():
    day = date(2027, 1, 11)
    name_parts = ('Cœur / "d’Or"\r\n', None, "day close", day, day)

    assert Spreadsheet(name_parts, [], []).file_stem == "Coeur-d-Or_day-close_2027-01-11"
