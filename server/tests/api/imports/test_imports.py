from plait.models.audit import AuditEntry
from plait.models.orders import Order, ServiceCard
from plait.models.users import User
from plait.services.deletion.account_erasure import erase_personal_data
from tests.support.members import MemberDriver, get_created_counts, list_issues

HEADER = "Name,Mobile,Note,Service,Visits Left,Expire On\n"
CONTENT = HEADER + "Odile Blanc,0612345678,Mornings,Cut,4,2027-09-30\nHugo Petit,,,,,\n"


def test_two_valid_rows_are_created_and_row_4_without_a_name_is_refused(members):
    content = CONTENT + ",0798765432,,,,\n"

    preview = members.preview_import(content)
    result = members.import_file(content)

    assert list_issues(preview["refusedRows"]) == [(4, "missing_name")]
    assert (result["guestCount"], result["refusedCount"]) == (2, 1)
    assert members.list_names() == ["Hugo Petit", "Odile Blanc"]


def test_row_becomes_a_guest_with_a_service_card(members):
    members.import_file(CONTENT)

    guest = members.find_member("5678")
    [card] = guest["serviceCards"]
    assert (guest["isGuest"], guest["note"]) == (True, "Mornings")
    assert (card["serviceName"], card["usesLeft"], card["expiresAt"]) == ("Cut", 4, "2027-09-30")


def test_service_added_after_the_preview_is_matched_by_the_import(members, factory, salon):
    content = HEADER + "Odile Blanc,,,Gloss,4,\n"
    members.preview_import(content)
    factory.create_service(salon, name="Gloss")

    assert members.import_file(content)["cardCount"] == 1


def test_import_adds_no_revenue(members, api, factory, salon):
    members.import_file(CONTENT)

    dashboard = api.get(salon.owner, f"/branches/{salon.branch.id}/dashboard").json()
    assert (dashboard["revenueCents"], factory.list_rows(Order)) == (0, [])


def test_import_is_audited(members, factory):
    members.import_file(CONTENT)

    [entry] = factory.list_rows(AuditEntry)
    assert (entry.action, entry.detail) == ("members_imported", "clients.csv")


def test_percent_encoded_file_name_is_decoded(members):
    files = {"file": ("Client%C3%A8le%202027.csv", CONTENT.encode())}

    started = members.send_request("POST", "/imports", files=files).json()

    assert started["fileName"] == "Clientèle 2027.csv"


def test_import_without_a_name_column_is_refused_with_name_column_required(members):
    assert members.start_import("Mobile\n0612345678").json()["code"] == "name_column_required"


def test_rows_of_one_person_give_one_guest_with_each_card_and_note(members):
    content = CONTENT + "ODILE BLANC,+33612345678,No ammonia,Cut,10,\nOdile Blanc,0612345678,,,,"
    preview = members.preview_import(content)

    assert get_created_counts(members.import_file(content)) == (2, 2)
    assert list_issues(preview["skippedRows"]) == [(5, "repeated_row")]
    assert members.find_member("Odile")["note"] == "Mornings\nNo ammonia"


def test_two_names_on_one_phone_become_possible_duplicates(members):
    members.import_file(CONTENT + "Léa Blanc,06 12 34 56 78")

    assert members.list_names(duplicatesOnly=True) == ["Léa Blanc", "Odile Blanc"]


def test_second_import_creates_nothing(members):
    members.import_file(CONTENT)

    assert list_issues(members.preview_import(CONTENT)["skippedRows"]) == [
        (2, "card_already_imported"),
        (3, "already_member"),
    ]
    assert get_created_counts(members.import_file(CONTENT)) == (0, 0)


def test_repeated_idempotency_key_returns_the_finished_import(members):
    options = {"files": {"file": ("clients.csv", CONTENT.encode())}, "idempotency_key": "key-1"}
    started = members.send_request("POST", "/imports", **options).json()

    repeated = members.send_request("POST", "/imports", **options).json()

    assert (repeated["id"], get_created_counts(repeated)) == (started["id"], (2, 1))


def test_retyped_apostrophe_does_not_create_a_second_guest(members):
    members.import_file("Name\nAnna O'Neil")

    assert get_created_counts(members.import_file("Name\nAnna O’Neil")) == (0, 0)


def test_second_import_after_a_merge_creates_nothing(members):
    members.import_file(CONTENT)
    members.merge_guests(*(member["userId"] for member in members.list_members()))

    assert get_created_counts(members.import_file(CONTENT)) == (0, 0)
    assert members.list_names() == ["Hugo Petit"]


def test_second_import_after_a_link_creates_nothing(members, customer):
    members.import_file(CONTENT)
    members.link_guest(members.find_member("Odile")["userId"], customer).raise_for_status()

    assert get_created_counts(members.import_file(CONTENT)) == (0, 0)


def test_new_card_of_a_linked_guest_reaches_their_account(members, factory, customer):
    members.import_file("Name,Mobile\nOdile Blanc,0612345678")
    members.link_guest(members.find_member("Odile")["userId"], customer)

    members.import_file(CONTENT)

    assert [card.user_id for card in factory.list_rows(ServiceCard)] == [customer.id]


def test_no_card_is_created_for_a_linked_account_that_was_deleted(members, factory, customer):
    members.import_file("Name,Mobile\nOdile Blanc,0612345678")
    members.link_guest(members.find_member("Odile")["userId"], customer)
    factory.run_transaction(lambda work: erase_personal_data(work, work.get_row(User, customer.id)))

    assert get_created_counts(members.import_file(CONTENT)) == (1, 0)


def test_guest_added_by_hand_receives_the_card_and_stays_imported(members, factory, salon):
    guest = factory.create_guest(salon, display_name="Odile Blanc", phone="06 12 34 56 78")

    assert get_created_counts(members.import_file(CONTENT)) == (1, 1)
    members.send_request("PUT", f"/guests/{guest.id}", {"displayName": "Odile Noir"})

    assert get_created_counts(members.import_file(CONTENT)) == (0, 0)


def test_another_salon_can_import_the_same_file(members, api, factory):
    result = members.import_file(CONTENT)
    other_members = MemberDriver(api, factory.create_salon())

    assert get_created_counts(other_members.import_file(CONTENT)) == (2, 1)
    assert other_members.get_import(result["id"])["code"] == "not_found"
