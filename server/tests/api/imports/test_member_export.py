from datetime import date

import pytest

from plait.routes.spreadsheets import CSV_MEDIA_TYPE, XLSX_MEDIA_TYPE
from tests.support.api_client import select_fields
from tests.support.members import MemberDriver


@pytest.fixture(params=[CSV_MEDIA_TYPE, XLSX_MEDIA_TYPE], ids=["csv", "xlsx"])
def export(request, members, factory, salon, customer):
    factory.create_member(salon, customer)
    factory.create_service_card(salon, customer, uses_total=5, uses_left=2)
    guest = factory.create_guest(salon, display_name="=Odile", phone="0612345678")
    members.send_request("PUT", f"/members/{guest.id}/note", {"note": "- Mornings\n'90s fringe"})
    for expires_at in (None, None, date(2029, 3, 4)):
        factory.create_service_card(salon, guest, expires_at=expires_at)
    for _ in range(2):
        factory.create_guest(salon, display_name="Hugo")
    return members.send_request(
        "GET", "/exports/members", headers={"Accept": request.param}
    ).content


def list_member_details(members):
    details = (members.get_member(member["userId"]).json() for member in members.list_members())
    return [
        (
            *select_fields(member, "displayName", "guestPhone", "note"),
            [
                select_fields(card, "serviceName", "usesLeft", "expiresAt")
                for card in member["serviceCards"]
            ],
        )
        for member in details
    ]


def test_export_imports_whole_into_another_salon(export, members, api, factory):
    other_members = MemberDriver(api, factory.create_salon())

    other_members.import_file(export)

    assert list_member_details(other_members) == list_member_details(members)


def test_export_adds_nothing_to_its_own_salon(export, members):
    result = members.import_file(export)

    assert select_fields(result, "createdCount", "skippedCount", "refusedCount") == (0, 6, 0)
