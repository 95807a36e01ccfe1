from datetime import date

import pytest

from plait.enums import SalonStatus
from plait.models.coupons import Coupon
from plait.models.salons import Salon


def claim_coupon(api, customer, coupon):
    return api.post(customer, f"/coupons/{coupon.id}/claim").json()


def list_statuses(api, customer):
    return [user_coupon["status"] for user_coupon in api.get(customer, "/me/coupons").json()]


def test_claimed_coupon_is_listed_for_its_holder_only(api, factory, salon, customer):
    user_coupon = claim_coupon(api, customer, factory.create_coupon(salon))

    assert api.get(customer, "/me/coupons").json() == [user_coupon]
    assert api.get(salon.owner, "/me/coupons").json() == []


def test_second_claim_is_refused_and_not_counted(api, factory, salon, customer):
    coupon = factory.create_coupon(salon)
    claim_coupon(api, customer, coupon)

    assert claim_coupon(api, customer, coupon)["code"] == "coupon_already_claimed"
    assert factory.get_row(Coupon, coupon.id).issued_count == 1


@pytest.mark.parametrize(
    ("columns", "expected_code"),
    [
        ({"issue_limit": 1, "issued_count": 1}, "coupon_limit_reached"),
        ({"valid_to": date(2027, 1, 10)}, "coupon_not_offered"),
        ({"active": False}, "coupon_not_offered"),
    ],
)
def test_unavailable_coupon_cannot_be_claimed(
    api, factory, salon, customer, columns, expected_code
):
    coupon = factory.create_coupon(salon, **columns)

    assert claim_coupon(api, customer, coupon)["code"] == expected_code


def test_coupon_of_a_suspended_salon_cannot_be_claimed(api, factory, salon, customer):
    factory.update_row(Salon, salon.id, status=SalonStatus.SUSPENDED)

    assert claim_coupon(api, customer, factory.create_coupon(salon))["code"] == "coupon_not_offered"


def test_coupon_can_be_claimed_before_its_first_day(api, factory, salon, customer):
    coupon = factory.create_coupon(salon, valid_from=date(2027, 1, 20))

    assert claim_coupon(api, customer, coupon)["status"] == "unused"


def test_holder_keeps_a_deactivated_coupon(api, factory, salon, customer):
    factory.create_user_coupon(salon, customer, active=False)

    assert list_statuses(api, customer) == ["unused"]


@pytest.mark.parametrize(
    ("now", "expected_status"),
    [("2027-01-31T23:59+01:00", "unused"), ("2027-02-01T00:00+01:00", "expired")],
)
def test_coupon_expires_at_the_salons_midnight(
    api, factory, clock, salon, customer, now, expected_status
):
    factory.create_user_coupon(salon, customer, valid_to=date(2027, 1, 31))

    clock.set_time(now)

    assert list_statuses(api, customer) == [expected_status]


def test_coupon_is_unused_while_any_branch_still_accepts_it(api, factory, clock, salon, customer):
    factory.create_branch(salon, time_zone="Europe/London")
    factory.create_user_coupon(salon, customer, valid_to=date(2027, 1, 31))

    clock.set_time("2027-02-01T00:30+01:00")

    assert list_statuses(api, customer) == ["unused"]
