import pytest

from tests.support.members import MemberDriver


@pytest.fixture
def account(factory, salon):
    customer = factory.create_customer(phone="+1 (202) 555-0142", balance_cents=12345)
    factory.create_member(salon, customer)
    return customer


def test_another_salon_does_not_see_the_member(api, factory, account):
    other_members = MemberDriver(api, factory.create_salon())

    assert other_members.list_members() == []
    assert other_members.get_member(account.id).status_code == 404


def test_member_page_hides_balance_email_and_full_phone(members, account):
    member = members.get_member(account.id).json()
    del member["userId"]

    assert member["phoneSuffix"] == "0142"
    assert not any(secret in str(member) for secret in ["12345", account.email, "555"])


def test_member_page_lists_only_this_salons_cards_and_coupons(members, factory, salon, account):
    for issuer in [salon, factory.create_salon()]:
        factory.create_service_card(issuer, account)
        factory.create_user_coupon(issuer, account)

    member = members.get_member(account.id).json()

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


def test_guest_is_never_matched_to_an_account_by_phone(members, factory, salon, account):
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


def test_staff_cannot_rename_an_account(members, account):
    response = members.send_request("PUT", f"/guests/{account.id}", {"displayName": "Odile"})

    assert response.json()["code"] == "guest_required"


def test_staff_keep_a_note_on_an_account(members, account):
    members.send_request("PUT", f"/members/{account.id}/note", {"note": "Allergic to PPD"})

    assert members.get_member(account.id).json()["note"] == "Allergic to PPD"


@pytest.mark.parametrize(
    ("changes", "expected_changes"),
    [
        ({"displayName": "Odile Blanc"}, {"displayName": "Odile Blanc"}),
        ({"note": ""}, {"note": ""}),
        ({"phone": None}, {"guestPhone": None, "phoneSuffix": None}),
    ],
)
def test_guest_patch_changes_only_the_given_fields(members, changes, expected_changes):
    fields = {"displayName": "Odile", "phone": "06 12 34 56 78", "note": "PPD allergy"}
    guest = members.send_request("POST", "/guests", fields).json()

    response = members.send_request("PATCH", f"/guests/{guest['userId']}", changes)

    assert response.json() == guest | expected_changes
