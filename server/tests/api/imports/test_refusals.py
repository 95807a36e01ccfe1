from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from plait.models.base import generate_id
from plait.models.orders import ServiceCard
from plait.rules.imports import limits
from plait.services.imports.bulk_inserts import build_inserts
from tests.support.members import build_shared_string_workbook, build_workbook


def test_unclosed_quote_is_refused_with_its_row(members):
    error = members.preview_import('Name,Note\nInès,\nHugo,"Mornings\nOdile,\n')

    assert (error["code"], error["details"]) == ("malformed_csv", {"rowNumber": 3})


@pytest.mark.parametrize("content", ["", "\n\n", "Name,Mobile\n"])
def test_file_without_members_is_refused_with_empty_file(members, content):
    assert members.preview_import(content)["code"] == "empty_file"


def build_archive():
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", bytes(10))
    return output.getvalue()


@pytest.mark.parametrize(
    "content",
    [
        bytes(range(256)) * 4,
        build_archive(),
        "<html><table>",
        build_workbook(Clients=[["Name"], ["Inès"]])[:2000],
    ],
    ids=["binary", "other archive", "HTML", "truncated workbook"],
)
def test_file_of_another_kind_is_refused_with_unreadable_file(members, content):
    assert members.preview_import(content)["code"] == "unreadable_file"


def test_file_above_the_size_limit_is_refused_with_import_file_too_large(members):
    content = b"a" * (limits.MAX_FILE_BYTES + 1)

    assert members.preview_import(content)["code"] == "import_file_too_large"


def test_file_above_the_row_limit_is_refused_with_too_many_rows(members):
    content = "Name\n" + "Inès\n" * (limits.MAX_ROW_COUNT + 1)

    assert members.preview_import(content)["code"] == "too_many_rows"


def test_workbook_that_expands_past_the_memory_limit_returns_422(members):
    response = members.start_import(build_shared_string_workbook())

    assert (response.status_code, response.json()["code"]) == (422, "file_too_complex")
    assert members.preview_import("Name\nInès")["guestCount"] == 1


def test_vcard_is_refused_with_contact_card_file(members):
    content = "BEGIN:VCARD\nVERSION:3.0\nN:Morel;Inès;;;\nEND:VCARD\n"

    assert members.preview_import(content)["code"] == "contact_card_file"


def test_header_row_outside_the_file_is_refused_with_header_row_not_found(members):
    assert members.preview_import("Name\nInès", headerRowNumber=9)["code"] == "header_row_not_found"


def insert_cards(context, salon, customer, card_count):
    statements = build_inserts(
        ServiceCard,
        ({"id": generate_id()} for _ in range(card_count)),
        salon_id=salon.id,
        user_id=customer.id,
        service_id=salon.service.id,
        uses_total=1,
        uses_left=1,
        created_at=context.clock.get_current_time(),
    )
    with context.database.write_engine.begin() as connection:
        for statement in statements:
            connection.execute(statement)


def test_salon_at_the_record_limit_gets_import_limit_reached(members, context, salon, customer):
    insert_cards(context, salon, customer, limits.MAX_EXISTING_RECORD_COUNT)

    assert members.preview_import("Name\nOdile")["code"] == "import_limit_reached"
    assert members.start_import("Name\nOdile").json()["code"] == "import_limit_reached"


def test_retry_replays_the_import_that_reached_the_record_limit(api, context, salon, customer):
    insert_cards(context, salon, customer, limits.MAX_EXISTING_RECORD_COUNT - 1)
    files = {"file": ("clients.csv", b"Name,Service,Visits left\nOdile,Cut,4")}
    path = f"/salons/{salon.id}/imports"
    api.post(salon.owner, path, files=files, idempotency_key="key").raise_for_status()

    retry = api.post(salon.owner, path, files=files, idempotency_key="key")

    assert retry.raise_for_status().json()["cardCount"] == 1
