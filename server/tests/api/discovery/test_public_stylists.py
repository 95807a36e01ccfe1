from dataclasses import replace

import pytest

from plait.models.salons import Branch
from tests.support.salons import upload_staff_photo


@pytest.fixture
def stylist(factory, salon):
    return factory.create_staff(salon, title="Colourist", is_public=True)


def list_stylists(api, salon):
    return api.get(None, f"/salons/{salon.id}").json()["stylists"]


def list_waits(api, salon):
    return [stylist["nextCallMin"] for stylist in list_stylists(api, salon)]


def test_stylist_is_listed_only_while_they_choose_to_be(api, factory, salon):
    stylist = factory.create_staff(salon)
    listed_counts = [len(list_stylists(api, salon))]

    for is_public in (True, False):
        api.patch(stylist, "/me/employment", {"isPublic": is_public}).raise_for_status()
        listed_counts.append(len(list_stylists(api, salon)))

    assert listed_counts == [0, 1, 0]


def test_stylist_has_a_name_a_title_and_a_photo(api, salon, stylist):
    profile = upload_staff_photo(api, stylist).json()

    assert list_stylists(api, salon) == [
        {
            "id": stylist.staff_id,
            "displayName": "Maya",
            "title": "Colourist",
            "photoUrl": profile["employment"]["photoUrl"],
            "nextCallMin": None,
        }
    ]


def test_front_desk_and_staff_of_another_branch_are_omitted(api, factory, salon):
    factory.create_staff(salon, is_public=True, categories=[])
    factory.create_staff(salon, is_public=True, branch=factory.create_branch(salon))

    assert list_stylists(api, salon) == []


def test_each_stylist_has_their_own_wait(api, factory, salon, queue, stylist):
    queue.set_shift(factory.create_staff(salon, is_public=True))
    factory.create_staff(salon, is_public=True)
    queue.create_serving_ticket(stylist=stylist)
    queue.create_ticket(preferredStaffId=stylist.staff_id)

    assert list_waits(api, salon) == [90, 0, None]


def test_wait_decreases_with_time(api, clock, salon, queue, stylist):
    queue.create_serving_ticket(stylist=stylist)
    initial_waits = list_waits(api, salon)

    clock.advance_time(minutes=20)

    assert (initial_waits, list_waits(api, salon)) == ([45], [25])


def test_stylist_of_a_closed_branch_has_no_wait(api, factory, salon, queue, stylist):
    queue.create_serving_ticket(stylist=stylist)
    factory.update_row(Branch, salon.branch.id, hours=[])

    assert list_waits(api, salon) == [None]


@pytest.mark.parametrize(
    ("is_signed_in", "expected_names"), [(False, ["Maya"]), (True, ["Camille", "Maya"])]
)
def test_join_preview_lists_a_private_stylist_only_after_sign_in(
    api, salon, customer, stylist, is_signed_in, expected_names
):
    path = f"/join/{salon.branch.queue_code}"

    preview = api.get(customer if is_signed_in else None, path).json()

    assert [row["displayName"] for row in preview["stylists"]] == expected_names
    assert preview["hasHiddenStylists"] is not is_signed_in


def test_join_preview_refuses_an_invalid_token(api, salon, customer):
    account = replace(customer, auth_session_id="unknown")

    assert api.get(account, f"/join/{salon.branch.queue_code}").status_code == 401
