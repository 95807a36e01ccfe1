"""The bulk inserts pass through JSON, on the production database and on `dev:memory`."""

import pytest

from dev.databases import create_memory_database
from plait.models.members import Member
from plait.models.orders import ServiceCard


@pytest.fixture(params=["mysql", "memory"])
def database(request, database):
    return database if request.param == "mysql" else create_memory_database()


@pytest.mark.parametrize("note", ["007", "C:\\new 100% :name %s l'été", "💇" * 500], ids=len)
def test_note_is_stored_unchanged(members, factory, note):
    members.import_file(f"Name,Note\nŁucja,{note}")

    [member] = factory.list_rows(Member)
    assert (member.display_name, member.note) == ("Łucja", note)


def test_missing_phone_and_expiry_are_stored_as_null(members, factory):
    members.import_file("Name,Mobile,Service,Visits Left,Expire On\nOdile,,Cut,4,")

    [member], [card] = factory.list_rows(Member), factory.list_rows(ServiceCard)
    assert (member.guest_phone, card.uses_left, card.expires_at) == (None, 4, None)
