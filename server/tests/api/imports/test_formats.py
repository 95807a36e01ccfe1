"""Each encoding, delimiter, layout and cell format parses to the same members as `CLEAN`."""

from datetime import date
from pathlib import Path
from unicodedata import normalize

import pytest

from tests.support.members import build_workbook, list_issues

FIXTURE_DIRECTORY = Path(__file__).parents[2] / "fixtures" / "imports"
HEADER = "Name,Mobile,Note,Service,No of Visit(s) Remaining,Expire On\n"
ROWS = "Inès Morel,0612345678,Préfère le matin,Cut,4,2027-09-30\nHugo Petit,0798765432,,,,\n"
CLEAN = HEADER + ROWS
SHEET = [
    HEADER.strip().split(","),
    ["Inès Morel", 612345678, "Préfère le matin", "Cut", 4.0, date(2027, 9, 30)],
    ["Hugo Petit", 33798765432],
]
EXPECTED_CARD = {"serviceName": "Cut", "usesLeft": 4, "expiresAt": "2027-09-30"}
EXPECTED_MEMBERS = [
    ("Inès Morel", "+33 6 12 34 56 78", "Préfère le matin", EXPECTED_CARD),
    ("Hugo Petit", "+33 7 98 76 54 32", "", None),
]
PHONE_SPELLINGS = [
    "06 12 34 56 78",
    "06.12.34.56.78",
    "+33 (0)6 12 34 56 78",
    "0033612345678",
    "612345678",
    "33612345678",
    "612345678.0",
    "6.12345678E+08",
    "'0612345678",
    "\\+33612345678",
    "+33612345678 ::: +33199000001",
    "0612345678 / 0199000001",
    "06 12 34 56 78 (evenings)",
    '="0612345678"',
    "\u202a06\u00a012345678\u202c",
]
DATE_SPELLINGS = [
    "30/09/2027",
    "9/30/2027",
    "30.09.27",
    "2027/9/30",
    "30-Sep-27",
    '"September 30, 2027"',
    "2027-09-30T00:00:00Z",
    "20270930",
    "46660",
    "30 septembre 2027",
    "jeudi 30 sept. 2027",
]
EQUIVALENT_FILES = {
    "clean": CLEAN,
    "semicolons": CLEAN.replace(",", ";"),
    "tabs": CLEAN.replace(",", "\t"),
    "quoted semicolons": '"' + CLEAN.strip().replace(",", '";"').replace("\n", '"\n"') + '"',
    "separator line": "sep=;\n" + CLEAN.replace(",", ";"),
    "padded cells": CLEAN.replace(",", " , "),
    "BOM": CLEAN.encode("utf-8-sig"),
    "UTF-16": CLEAN.encode("utf-16"),
    "UTF-16 without BOM": CLEAN.encode("utf-16-le"),
    "Windows-1252": CLEAN.encode("cp1252"),
    "decomposed accents": normalize("NFD", CLEAN),
    "CRLF": CLEAN.replace("\n", "\r\n"),
    "CR": CLEAN.replace("\n", "\r"),
    "header case and spaces": HEADER.upper().replace(" ", "  ") + ROWS,
    "title rows": "Client\nExported 9 January, 2027\n\n" + CLEAN.replace(",", ";"),
    "empty rows": CLEAN.replace("\n", "\n\n,,,,,\n"),
    "totals row": CLEAN + "Total:,,,,4,\n",
    "totals row labelled in another column": CLEAN + ",,,Grand Total,4,\n",
    "footer": CLEAN + "Generated on 9 January 2027\nPage 1 of 1\n",
    "repeated header": CLEAN + HEADER,
    "dashes for empty": CLEAN.replace(",,,,", ",---,---,---,---"),
    "short rows": CLEAN.replace(",,,,", ""),
    "visits in exponent notation": CLEAN.replace(",4,", ",4.0E+00,"),
    "visits in exponent notation without a fraction": CLEAN.replace(",4,", ",4E+00,"),
    "service letter case": CLEAN.replace("Cut", "CUT"),
    "workbook": build_workbook(Clients=SHEET),
    "1904 workbook": build_workbook(date_1904=True, Clients=SHEET),
    "1904 workbook with a serial date": build_workbook(
        date_1904=True, Clients=[SHEET[0], [*SHEET[1][:-1], 45198], SHEET[2]]
    ),
    **{path.name: path.read_bytes() for path in sorted(FIXTURE_DIRECTORY.iterdir())},
    "workbook with a cover sheet and title": build_workbook(
        Cover=[["Exported", "today"]],
        Clients=[["Client list"], [], *([None, *row] for row in SHEET)],
    ),
    **{f"phone {text!a}": CLEAN.replace("0612345678", text) for text in PHONE_SPELLINGS},
    **{f"date {text}": CLEAN.replace("2027-09-30", text) for text in DATE_SPELLINGS},
}


@pytest.mark.parametrize("variant", EQUIVALENT_FILES)
def test_variant_gives_the_same_members_as_the_clean_file(members, variant):
    preview = members.preview_import(EQUIVALENT_FILES[variant])

    rows = [(row["name"], row["phone"], row["note"], row["card"]) for row in preview["createdRows"]]
    assert (rows, preview["refusedRows"]) == (EXPECTED_MEMBERS, [])


@pytest.mark.parametrize(
    ("name", "encoding"),
    [
        ("Łukasz Nowak", "cp1250"),
        ("Ayşe Y\u0131lmaz", "cp1254"),
        ("Юлия Шишкина", "cp1251"),
        ("Hélène Lefèvre", "mac-roman"),
    ],
)
def test_code_page_is_detected(members, name, encoding):
    preview = members.preview_import(f"Name,Mobile\n{name},0612345678\n".encode(encoding))

    assert preview["createdRows"][0]["name"] == name


def test_owner_chooses_another_spelling(members):
    content = "Name\nAyşe\n".encode("cp1254")

    preview = members.preview_import(content, codePage="cp1254")

    assert preview["createdRows"][0]["name"] == "Ayşe"
    assert {"codePage": "cp1252", "text": "Ayþe"} in preview["spellings"]


@pytest.mark.parametrize(
    "content",
    [
        'Name,Memo\nInès,"Two\r\nlines"',
        build_workbook(Clients=[["Name", "Memo"], ["Inès", "Two\r\nlines"]]),
    ],
    ids=["csv", "xlsx with _x000D_"],
)
def test_note_keeps_its_line_break(members, content):
    members.import_file(content)

    assert members.find_member("Inès")["note"] == "Two\nlines"


@pytest.mark.parametrize(
    ("content", "expected_name"),
    [
        ("First Name,Surname\nMartin,Martin", "Martin Martin"),
        ("Nom;Prénom\nMartin;Martin", "Martin Martin"),
        ("Name,First Name\nMartin,Martin\nInès Morel,Inès", "Martin"),
    ],
)
def test_equal_name_cells_are_joined_unless_one_is_the_full_name(members, content, expected_name):
    assert members.preview_import(content)["createdRows"][0]["name"] == expected_name


def test_owner_chooses_another_sheet(members):
    content = build_workbook(Clients=SHEET, Former=[["Name"], ["Odile"]], Empty=[])

    preview = members.preview_import(content, sheetName="Former")

    assert (preview["sheetNames"], preview["guestCount"]) == (["Clients", "Former"], 1)


@pytest.mark.parametrize(
    "content",
    [
        "First Name,Last Name,Mobile Number\nInès,Morel,0612345678",
        "Surname,First Name,Phone Number\nMorel,Inès,0612345678",
        "Name,Surname,Telephone\nInès,Morel,0612345678",
        "Name,First Name,Mobile\nInès Morel,Inès,0612345678",
        "Nom;Prénom;Téléphone\nMorel;Inès;0612345678",
        "Name,Telephone,Mobile\nInès Morel,0142000000,0612345678",
        "Name,Telephone,Mobile\nInès Morel,0612345678,",
        "Given Name,Family Name,Phone 1 - Type,Phone 1 - Value\nInès,Morel,Mobile,0612345678",
        "Nom;Tél. mobile\nInès Morel;0612345678",
        "Nom;Téléphone portable\nInès Morel;0612345678",
        "Name;Vorname;Telefon\nMorel;Inès;0612345678",
        "Name,Birthday,Reach them on\nInès Morel,01.02.1990,0612345678",
    ],
)
def test_headers_of_common_exports_are_matched(members, content):
    [row] = members.preview_import(content)["createdRows"]

    assert (row["name"], row["phone"]) == ("Inès Morel", "+33 6 12 34 56 78")


@pytest.mark.parametrize(
    "content",
    [
        'Clients\n\nName,Note\nInès,"Two\nlines"\n,Mornings',
        build_workbook(Clients=[["Clients"], [], ["Name", "Note"], ["Inès"], [None, "Mornings"]]),
    ],
    ids=["csv", "xlsx"],
)
def test_row_numbers_are_those_of_the_spreadsheet(members, content):
    assert list_issues(members.preview_import(content)["refusedRows"]) == [(5, "missing_name")]
