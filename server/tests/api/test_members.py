import pytest

from tests.support.members import MemberDriver
from tests.support.statements import count_statements


@pytest.fixture
def members(api, salon):
    return MemberDriver(api, salon)


@pytest.fixture
def ines(factory, salon):
    customer = factory.create_customer(phone="+1 (202) 555-0142", balance_cents=12345)
    factory.create_member(salon, customer)
    return customer


@pytest.mark.parametrize("search", ["0142", "555 0142", "142", "ines", "MOREL inès", " mor "])
def test_search_finds_a_member_by_name_or_phone_suffix(members, factory, salon, ines, search):
    factory.create_guest(salon, phone="06 12 34 56 78")

    assert members.list_names(search=search) == ["Inès Morel"]


@pytest.mark.parametrize("search", ["%", "_", "\\", "-", "202 555", "202"])
def test_wildcards_and_hidden_digits_match_nobody(members, ines, search):
    assert members.list_names(search=search) == []


def test_phone_search_ignores_all_but_the_last_four_digits(members, ines):
    assert members.list_names(search="999 0142") == ["Inès Morel"]


def test_search_treats_apostrophes_and_hyphens_alike(members, factory, salon):
    factory.create_guest(salon, display_name="Anne Marie O'Neil")

    assert members.list_names(search="anne-marie o’neil") == ["Anne Marie O'Neil"]


def test_members_are_paged_alphabetically(members, factory, salon):
    for name in ["Zoé", "émile", "Adam"]:
        factory.create_guest(salon, display_name=name)

    page = members.send_request("GET", "/members", params={"limit": 2}).json()

    assert [member["displayName"] for member in page["items"]] == ["Adam", "émile"]
    assert members.list_names(cursor=page["nextCursor"]) == ["Zoé"]


def test_search_statement_count_does_not_grow_with_members(members, context, factory, salon, ines):
    initial_count = count_statements(context, members.list_members)
    for _ in range(5):
        factory.create_guest(salon, phone="06 12 34 56 78")

    assert count_statements(context, members.list_members) == initial_count


def test_merge_candidates_are_the_other_guests(members, factory, salon, ines):
    guest = factory.create_guest(salon)
    factory.create_guest(salon, display_name="Hugo")

    assert members.list_names(guestsOnly=True, excludedId=guest.id) == ["Hugo"]


def test_another_salon_does_not_see_the_member(api, factory, ines):
    other_members = MemberDriver(api, factory.create_salon())

    assert other_members.list_members() == []
    assert other_members.get_member(ines.id).status_code == 404


def test_member_page_hides_balance_email_and_full_phone(members, ines):
    member = members.get_member(ines.id).json()
    del member["userId"]

    assert member["phoneSuffix"] == "0142"
    assert not any(secret in str(member) for secret in ["12345", ines.email, "555"])


def test_member_page_lists_only_this_salons_cards_and_coupons(members, factory, salon, ines):
    for issuer in [salon, factory.create_salon()]:
        factory.create_service_card(issuer, ines)
        factory.create_user_coupon(issuer, ines)

    member = members.get_member(ines.id).json()

    assert (len(member["serviceCards"]), len(member["coupons"])) == (1, 1)


def test_guests_who_share_a_phone_are_possible_duplicates(members, factory, salon):
    factory.create_guest(salon, display_name="Hugo", phone="06 12 34 56 78")
    factory.create_guest(salon, display_name="Odile", phone="+33612345678")
    factory.create_guest(salon, display_name="Same suffix", phone="07 99 99 56 78")

    [duplicate] = members.find_member("Hugo")["possibleDuplicates"]

    assert duplicate["displayName"] == "Odile"
    assert members.list_names(duplicatesOnly=True) == ["Hugo", "Odile"]
    assert [member["isPossibleDuplicate"] for member in members.list_members()] == [
        True,
        True,
        False,
    ]


def test_guest_is_never_matched_to_an_account_by_phone(members, factory, salon, ines):
    factory.create_guest(salon, phone="+1 (202) 555-0142")

    assert members.list_names(duplicatesOnly=True) == []


def test_edited_guest_is_found_by_the_new_phone(members):
    guest = members.send_request("POST", "/guests", {"displayName": "Odil"}).json()
    details = {"displayName": "Odile", "phone": "0612345678", "note": "Prefers mornings"}

    members.send_request("PUT", f"/guests/{guest['userId']}", details)

    guest = members.find_member("5678")
    assert (guest["displayName"], guest["guestPhone"], guest["note"]) == (
        "Odile",
        "+33 6 12 34 56 78",
        "Prefers mornings",
    )


def test_staff_cannot_rename_an_account(members, ines):
    response = members.send_request("PUT", f"/guests/{ines.id}", {"displayName": "Odile"})

    assert response.json()["code"] == "guest_required"


def test_staff_keep_a_note_on_an_account(members, ines):
    members.send_request("PUT", f"/members/{ines.id}/note", {"note": "Allergic to PPD"})

    assert members.get_member(ines.id).json()["note"] == "Allergic to PPD"


def test_typed_member_code_makes_the_customer_a_member(members, customer):
    code = members.issue_code(customer).lower()
    assert members.list_names() == []

    members.scan_code(f"{code[:4]}-{code[4:]}")
    members.scan_code(code)

    assert members.list_names() == ["Inès Morel"]


def test_member_code_is_reused_until_its_renewal(members, customer, clock):
    code = members.issue_code(customer)
    clock.advance_time(seconds=119)

    assert members.issue_code(customer) == code


def test_member_code_still_works_just_after_its_renewal(members, customer, clock):
    code = members.issue_code(customer)
    clock.advance_time(minutes=2)

    assert members.issue_code(customer) != code
    assert members.scan_code(code).is_success


def test_member_code_expires_after_three_minutes(members, customer, clock):
    code = members.issue_code(customer)
    clock.advance_time(minutes=3)

    assert members.scan_code(code).json()["code"] == "invalid_member_code"
