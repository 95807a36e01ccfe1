from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from plait.rules.imports import limits
from tests.support.members import build_workbook


def test_unclosed_quote_is_refused_with_its_row(members):
    error = members.preview_import('Name,Note\nInès,\nHugo,"Mornings\nOdile,\n')

    assert (error["code"], error["details"]) == ("malformed_csv", {"rowNumber": 3})


@pytest.mark.parametrize("content", ["", "\n\n", "Name,Mobile\n"])
def test_file_without_members_is_refused(members, content):
    assert members.preview_import(content)["code"] == "empty_file"


def build_archive(entry_size):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", bytes(entry_size))
    return output.getvalue()


@pytest.mark.parametrize(
    "content",
    [bytes(range(256)) * 4, build_archive(10), build_workbook(Clients=[["Name"], ["Inès"]])[:2000]],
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
