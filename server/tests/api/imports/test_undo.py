import pytest

from plait.models.audit import AuditEntry
from plait.models.orders import ServiceCard
from plait.models.users import User
from tests.support.api_client import select_fields
from tests.support.members import MemberDriver, get_created_counts
from tests.support.orders import redeem_guest_card

CONTENT = "Name,Mobile,Service,Visits Left\nOdile,0612345678,Cut,4\nHugo,,Cut,2\nLéa,,,\n"


@pytest.fixture
def import_id(members):
    return members.import_file(CONTENT)["id"]


def get_removed_counts(result):
    return select_fields(result, "removedGuestCount", "removedCardCount")


def test_undo_removes_the_guests_and_cards(members, factory, import_id):
    result = members.undo_import(import_id)

    assert (get_removed_counts(result), result["canUndo"]) == ((3, 2), False)
    assert (members.list_names(), factory.list_rows(User, is_guest=True)) == ([], [])


def test_repeated_undo_gives_the_same_result_and_one_audit_entry(members, factory, import_id):
    assert members.undo_import(import_id) == members.undo_import(import_id)
    assert len(factory.list_rows(AuditEntry, action="import_undone")) == 1


def test_undone_file_can_be_imported_again(members, import_id):
    members.undo_import(import_id)

    assert get_created_counts(members.import_file(CONTENT)) == (3, 2)


def test_undo_keeps_a_redeemed_card_and_its_holder(members, api, factory, salon, import_id):
    [card] = factory.list_rows(ServiceCard, uses_left=4)
    order = factory.create_order(salon, factory.get_row(User, card.user_id))
    redeem_guest_card(api, salon.owner, order, card)

    assert get_removed_counts(members.undo_import(import_id)) == (2, 1)
    assert members.list_card_uses("Odile") == [3]


def test_undo_keeps_a_queued_guest(members, queue, import_id):
    queue.add_walk_in(userId=members.find_member("Léa")["userId"]).raise_for_status()

    members.undo_import(import_id)

    assert members.list_names() == ["Léa"]


def test_undo_keeps_an_edited_guest(members, import_id):
    guest_id = members.find_member("Léa")["userId"]
    members.send_request("PUT", f"/members/{guest_id}/note", {"note": "Allergic to PPD"})

    members.undo_import(import_id)

    assert members.list_names() == ["Léa"]


def test_undo_takes_only_the_card_from_a_guest_added_by_hand(members, factory, salon):
    factory.create_guest(salon, phone="0612345678")

    members.undo_import(members.import_file(CONTENT)["id"])

    assert members.list_card_uses("Odile") == []


def test_undo_of_another_salons_import_returns_not_found(api, factory, import_id):
    assert MemberDriver(api, factory.create_salon()).undo_import(import_id)["code"] == "not_found"


def test_imports_are_listed_newest_first(members, import_id):
    repeat_id = members.import_file(CONTENT)["id"]

    items = members.send_request("GET", "/imports").json()["items"]

    assert [(item["id"], item["canUndo"]) for item in items] == [
        (repeat_id, False),
        (import_id, True),
    ]
