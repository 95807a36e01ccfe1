import pytest

from tests.support.statements import count_statements


@pytest.fixture
def account(factory, salon):
    customer = factory.create_customer(phone="+1 (202) 555-0142", balance_cents=12345)
    factory.create_member(salon, customer)
    return customer


@pytest.mark.parametrize("search", ["0142", "555 0142", "142", "ines", "MOREL inès", " mor "])
def test_search_finds_a_member_by_name_or_phone_suffix(members, factory, salon, account, search):
    factory.create_guest(salon, phone="06 12 34 56 78")

    assert members.list_names(search=search) == ["Inès Morel"]


@pytest.mark.parametrize("search", ["%", "_", "\\", "-", "202 555", "202"])
def test_wildcards_and_hidden_digits_match_no_member(members, account, search):
    assert members.list_names(search=search) == []


def test_phone_search_ignores_all_but_the_last_four_digits(members, account):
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


def test_search_statement_count_does_not_grow_with_members(
    members, context, factory, salon, account
):
    initial_count = count_statements(context, members.list_members)
    for _ in range(5):
        factory.create_guest(salon, phone="06 12 34 56 78")

    assert count_statements(context, members.list_members) == initial_count


def test_merge_candidates_are_the_other_guests(members, factory, salon, account):
    guest = factory.create_guest(salon)
    factory.create_guest(salon, display_name="Hugo")

    assert members.list_names(guestsOnly=True, excludedId=guest.id) == ["Hugo"]
