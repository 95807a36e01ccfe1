"""A file as people save or type it gives the same members as a clean one."""

from datetime import date
from io import BytesIO
from unicodedata import normalize
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from plait.rules.imports import limits
from tests.support.members import MemberDriver, build_workbook, list_issues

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
    "service letter case": CLEAN.replace("Cut", "CUT"),
    "workbook": build_workbook(Clients=SHEET),
    "workbook with a cover sheet and title": build_workbook(
        Cover=[["Exported", "today"]],
        Clients=[["Client list"], [], *([None, *row] for row in SHEET)],
    ),
    **{f"phone {text!a}": CLEAN.replace("0612345678", text) for text in PHONE_SPELLINGS},
    **{f"date {text}": CLEAN.replace("2027-09-30", text) for text in DATE_SPELLINGS},
}


@pytest.fixture
def members(api, salon):
    return MemberDriver(api, salon)


@pytest.mark.parametrize("variant", EQUIVALENT_FILES)
def test_variant_gives_the_same_members_as_the_clean_file(members, variant):
    preview = members.preview_import(EQUIVALENT_FILES[variant])

    rows = [(row["name"], row["phone"], row["note"], row["card"]) for row in preview["createdRows"]]
    assert (rows, preview["refusedRows"]) == (EXPECTED_MEMBERS, [])


def test_cyrillic_windows_encoding_is_decoded(members):
    preview = members.preview_import("Name\nЮлия Шишкина\nЮлия Лебедева\n".encode("cp1251"))

    assert preview["createdRows"][0]["name"] == "Юлия Шишкина"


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


def test_unclosed_quote_is_refused_with_its_row(members):
    error = members.preview_import('Name,Note\nInès,\nHugo,"Mornings\nOdile,\n')

    assert (error["code"], error["details"]) == ("malformed_csv", {"rowNumber": 3})


@pytest.mark.parametrize("content", ["", "\n\n", HEADER])
def test_file_without_members_is_refused(members, content):
    assert members.preview_import(content)["code"] == "empty_file"


def build_archive(entry_size):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", bytes(entry_size))
    return output.getvalue()


@pytest.mark.parametrize(
    "content",
    [bytes(range(256)) * 4, build_archive(10), build_workbook(Clients=SHEET)[:2000]],
    ids=["binary", "other archive", "truncated workbook"],
)
def test_file_of_another_kind_is_refused(members, content):
    assert members.preview_import(content)["code"] == "unreadable_file"


def test_file_above_the_size_limit_is_refused(members):
    content = b"a" * (limits.MAX_FILE_BYTES + 1)

    assert members.preview_import(content)["code"] == "import_file_too_large"


def test_file_above_the_row_limit_is_refused(members):
    content = "Name\n" + "Inès\n" * (limits.MAX_ROW_COUNT + 1)

    assert members.preview_import(content)["code"] == "too_many_rows"


def test_workbook_that_expands_past_the_limit_is_refused(members):
    content = build_archive(limits.MAX_EXPANDED_WORKBOOK_BYTES + 1)

    assert members.preview_import(content)["code"] == "workbook_too_large"
