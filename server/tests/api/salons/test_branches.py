import re

import pytest

from plait.enums import OrderStatus
from plait.models.salons import Branch
from plait.services.common.channels import get_branch_channel
from tests.support.salons import BRANCH_REQUEST, remove_branch


def create_branch(api, salon, **fields):
    return api.post(salon.owner, f"/salons/{salon.id}/branches", BRANCH_REQUEST | fields)


def test_new_branch_has_the_requested_fields(api, salon):
    assert BRANCH_REQUEST.items() <= create_branch(api, salon).json().items()


def test_new_branch_gets_a_queue_code_without_confusable_characters(api, salon):
    assert re.fullmatch(r"[2-9A-HJKMNP-Z]{8}", create_branch(api, salon).json()["queueCode"])


def test_owner_is_assigned_to_every_branch(api, salon):
    branch = create_branch(api, salon).json()

    [owner] = api.get(salon.owner, f"/salons/{salon.id}/staff").json()

    assert set(owner["branchIds"]) == {salon.branch.id, branch["id"]}


def test_staff_see_only_their_own_branches(api, factory, salon):
    factory.create_branch(salon, name="Bastille")

    branches = api.get(factory.create_staff(salon), f"/salons/{salon.id}/branches").json()

    assert [branch["name"] for branch in branches] == ["Marais"]


@pytest.mark.parametrize(
    ("fields", "expected_path"),
    [
        ({"lat": 90.1}, "lat"),
        ({"lng": -181}, "lng"),
        ({"timeZone": "Europe"}, "timeZone"),
        ({"timeZone": "Mars/Olympus"}, "timeZone"),
        ({"avgServiceMin": 0}, "avgServiceMin"),
        ({"phone": "call us"}, "phone"),
        ({"closedDates": ["2027-02-30"]}, "closedDates.0"),
        ({"hours": [{"weekday": 0, "opensAt": "09:00", "closesAt": "19:00"}]}, "hours.0.weekday"),
        ({"hours": [{"weekday": 1, "opensAt": "9:00", "closesAt": "19:00"}]}, "hours.0.opensAt"),
    ],
)
def test_invalid_field_is_named(api, salon, fields, expected_path):
    assert list(create_branch(api, salon, **fields).json()["fieldErrors"]) == [expected_path]


def test_legacy_time_zone_name_of_a_phone_is_accepted(api, salon):
    assert create_branch(api, salon, timeZone="Asia/Calcutta").status_code == 201


def test_time_zones_are_listed_with_their_country_and_local_time(api, salon):
    expected = {
        "name": "Asia/Kolkata",
        "country": "India",
        "localTime": "2027-01-11T16:30:00+05:30",
    }

    assert expected in api.get(salon.owner, "/time-zones").json()


def test_hours_and_closed_dates_are_sorted_and_deduplicated(api, salon):
    morning = {"weekday": 1, "opensAt": "09:00", "closesAt": "12:00"}
    afternoon = {"weekday": 1, "opensAt": "14:00", "closesAt": "19:00"}
    closed_dates = ["2027-12-25", "2027-05-01", "2027-12-25"]

    branch = create_branch(
        api, salon, hours=[afternoon, morning, afternoon], closedDates=closed_dates
    ).json()

    assert branch["hours"] == [morning, afternoon]
    assert branch["closedDates"] == ["2027-05-01", "2027-12-25"]


def test_update_keeps_the_queue_code(api, salon):
    branch = api.put(salon.owner, f"/branches/{salon.branch.id}", BRANCH_REQUEST).json()

    assert (branch["name"], branch["queueCode"]) == ("Bastille", salon.branch.queue_code)


def test_update_publishes_the_branch(api, salon, published_channels):
    api.put(salon.owner, f"/branches/{salon.branch.id}", BRANCH_REQUEST)

    assert published_channels == [get_branch_channel(salon.branch.id)]


def test_only_the_new_code_works_after_a_replacement(api, salon, customer, queue):
    branch = api.post(salon.owner, f"/branches/{salon.branch.id}/queue-code").json()

    assert queue.join_queue(customer).is_client_error
    assert queue.join_queue(customer, queueCode=branch["queueCode"]).is_success


def test_unused_branch_is_deleted_with_its_assignments(api, factory, salon):
    stylist = factory.create_staff(salon)

    assert remove_branch(api, salon).json() == {"isDeleted": True}
    assert api.get(stylist, f"/salons/{salon.id}/branches").json() == []


def test_branch_with_history_is_deactivated_and_takes_no_joins(
    api, factory, salon, customer, queue
):
    factory.create_order(salon, customer, status=OrderStatus.CANCELLED)

    assert remove_branch(api, salon).json() == {"isDeleted": False}
    assert queue.join_queue(customer).is_client_error


def test_reactivated_branch_takes_joins(api, factory, salon, customer, queue):
    factory.update_row(Branch, salon.branch.id, active=False)

    api.post(salon.owner, f"/branches/{salon.branch.id}/reactivate")

    assert queue.join_queue(customer).is_success


def test_branch_with_an_unpaid_order_cannot_be_removed(api, factory, salon, customer):
    factory.create_order(salon, customer)

    assert remove_branch(api, salon).json()["code"] == "branch_in_use"


def test_waiting_ticket_blocks_removal_until_it_expires(api, salon, customer, queue, clock):
    queue.join_queue(customer)
    assert remove_branch(api, salon).json()["code"] == "branch_in_use"

    clock.advance_time(days=1)

    assert remove_branch(api, salon).json() == {"isDeleted": False}


def test_retried_creation_returns_the_first_branch(api, salon):
    path = f"/salons/{salon.id}/branches"
    first = api.post(salon.owner, path, BRANCH_REQUEST, idempotency_key="key-1")

    retry = api.post(salon.owner, path, BRANCH_REQUEST, idempotency_key="key-1")

    assert retry.is_success
    assert retry.json() == first.json()


def test_patch_changes_only_the_given_fields(api, salon):
    branch = create_branch(api, salon, phone="01 23 45 67 89", closedDates=["2027-12-25"]).json()

    response = api.patch(salon.owner, f"/branches/{branch['id']}", {"name": "Nation"})

    assert response.json() == branch | {"name": "Nation"}


def test_null_in_a_patch_clears_only_the_phone(api, salon):
    branch = create_branch(api, salon, phone="01 23 45 67 89").json()

    response = api.patch(salon.owner, f"/branches/{branch['id']}", {"name": None, "phone": None})

    assert response.json() == branch | {"phone": None}


def build_hours(*intervals):
    return [dict(zip(("weekday", "opensAt", "closesAt"), item, strict=True)) for item in intervals]


@pytest.mark.parametrize(
    ("other_interval", "expected_code"),
    [
        ((1, "12:00", "19:00"), "overlapping_hours"),
        ((1, "09:00", "10:00"), "overlapping_hours"),
        ((1, "00:00", "00:00"), "overlapping_hours"),
        ((7, "20:00", "09:30"), "overlapping_hours"),
        ((1, "13:00", "19:00"), None),
        ((7, "20:00", "09:00"), None),
    ],
)
def test_hours_may_be_adjacent_but_not_overlap(api, salon, other_interval, expected_code):
    response = create_branch(api, salon, hours=build_hours((1, "09:00", "13:00"), other_interval))

    assert response.json().get("code") == expected_code


def test_overlap_error_names_both_intervals(api, salon):
    hours = build_hours((5, "18:00", "02:00"), (6, "01:00", "09:00"))

    response = api.patch(salon.owner, f"/branches/{salon.branch.id}", {"hours": hours})

    assert response.json()["message"] == (
        "Friday 18:00 to 02:00 overlaps Saturday 01:00 to 09:00. Change one of them."
    )
