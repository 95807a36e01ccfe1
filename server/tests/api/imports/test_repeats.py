"""A later import adds only new guests, cards and notes, and creates no duplicate."""

from tests.support.members import get_created_counts, list_issues

HEADER = "Name,Mobile,Note,Service,Visits Left,Expire On\n"


def build_card_file(*cards):
    return HEADER + "".join(f"Odile,0612345678,,Cut,{card}\n" for card in cards)


def test_corrected_card_is_added_beside_the_imported_one(members):
    members.import_file(build_card_file("3,", "10,31/02/2029"))

    members.import_file(build_card_file("3,", "10,28/02/2029"))

    assert members.list_card_uses("Odile") == [3, 10]


def test_two_identical_cards_are_both_imported_once(members):
    content = build_card_file("5,", "5,")

    assert get_created_counts(members.import_file(content)) == (1, 2)
    assert get_created_counts(members.import_file(content)) == (0, 0)


def test_newer_count_adds_no_card_and_is_listed_as_a_difference(members):
    members.import_file(build_card_file("3,", "10,"))

    preview = members.preview_import(build_card_file("8,", "3,"))

    [difference] = preview["cardDifferences"]
    assert (difference["card"]["usesLeft"], difference["currentUsesLeft"]) == (8, 10)
    assert list_issues(preview["skippedRows"]) == [
        (2, "card_differs"),
        (3, "card_already_imported"),
    ]


def test_owner_adds_a_differing_card_as_another_card(members):
    members.import_file(build_card_file("3,"))

    for _ in range(2):
        members.import_file(build_card_file("10,"), extraCardRowNumbers=[2])

    assert members.list_card_uses("Odile") == [3, 10]


def test_sold_card_does_not_replace_a_card_in_the_file(members, factory, salon):
    factory.create_service_card(salon, factory.create_guest(salon, phone="0612345678"), uses_left=5)

    assert get_created_counts(members.import_file(build_card_file("5,"))) == (0, 1)


def test_namesakes_with_different_client_ids_are_two_guests(members):
    content = "Client ID,Name\n101,Marie Martin\n202,Marie Martin"

    assert get_created_counts(members.import_file(content)) == (2, 0)
    assert get_created_counts(members.import_file(content)) == (0, 0)


def test_namesake_with_another_client_id_in_a_later_file_is_a_new_guest(members):
    members.import_file("Client ID,Name\n101,Marie Martin")

    assert get_created_counts(members.import_file("Client ID,Name\n202,Marie Martin")) == (1, 0)


def test_note_is_added_to_a_guest_added_by_hand(members, factory, salon):
    factory.create_guest(salon, phone="0612345678")

    result = members.import_file(HEADER + "Odile,0612345678,No ammonia")

    assert (result["addedCount"], members.find_member("Odile")["note"]) == (1, "No ammonia")


def test_corrected_phone_reaches_the_guest_imported_without_one(members):
    members.import_file(HEADER + "Odile,6.12E+08,,Cut,5,")

    assert get_created_counts(members.import_file(build_card_file("5,"))) == (0, 0)
    assert members.find_member("5678")["guestPhone"] == "+33 6 12 34 56 78"


def test_separating_namesakes_does_not_duplicate_their_cards(members):
    content = HEADER + "Marie,0199000001,,Cut,3,\nMarie,0199000002,,Cut,10,"
    members.import_file(content, fields=["name", None, None, "service", "uses_left"])

    assert get_created_counts(members.import_file(content)) == (1, 0)
    assert get_created_counts(members.import_file(content)) == (0, 0)
