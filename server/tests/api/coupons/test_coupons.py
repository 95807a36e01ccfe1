from datetime import date

import pytest

from plait.models.coupons import Coupon
from plait.rules.coupon_issuance import MAX_CURRENT_COUPONS

COUPON_FIELDS = {
    "title": "Welcome offer",
    "kind": "amount_off",
    "value": 1000,
    "minSpendCents": 0,
    "validFrom": "2027-01-01",
    "validTo": "2027-01-31",
}


def create_coupon(api, salon, **fields):
    return api.post(salon.owner, f"/salons/{salon.id}/coupons", COUPON_FIELDS | fields)


def update_coupon(api, salon, coupon, **fields):
    return api.put(salon.owner, f"/coupons/{coupon.id}", COUPON_FIELDS | fields)


def get_only_coupon(api, salon):
    [coupon] = api.get(salon.owner, f"/salons/{salon.id}/coupons").json()["items"]
    return coupon


def test_new_coupon_is_listed_with_zero_counts(api, salon):
    create_coupon(api, salon)

    coupon = get_only_coupon(api, salon)

    assert coupon.items() >= (COUPON_FIELDS | {"issuedCount": 0, "usedCount": 0}).items()


@pytest.mark.parametrize(("percent", "expected_status"), [(0, 422), (1, 200), (90, 200), (91, 422)])
def test_percentage_is_limited_to_1_through_90(api, salon, percent, expected_status):
    response = create_coupon(api, salon, kind="percent_off", value=percent)

    assert response.status_code == expected_status


def test_last_day_cannot_precede_first_day(api, salon):
    response = create_coupon(api, salon, validTo="2026-12-31")

    assert list(response.json()["fieldErrors"]) == ["validTo"]


def test_cashier_cannot_create_a_coupon(api, factory, salon):
    cashier = factory.create_staff(salon, is_cashier=True)

    assert api.post(cashier, f"/salons/{salon.id}/coupons", COUPON_FIELDS).status_code == 403


def test_terms_can_change_before_the_first_issue(api, factory, salon):
    coupon = factory.create_coupon(salon)

    assert update_coupon(api, salon, coupon, value=2000).json()["value"] == 2000


@pytest.mark.parametrize(
    "fields",
    [
        {"kind": "percent_off", "value": 10},
        {"value": 500},
        {"minSpendCents": 100},
        {"validFrom": "2027-01-02"},
        {"validTo": "2027-01-30"},
    ],
)
def test_terms_freeze_at_the_first_issue(api, factory, salon, fields):
    coupon = factory.create_coupon(salon, issued_count=1)

    assert update_coupon(api, salon, coupon, **fields).json()["code"] == "coupon_terms_frozen"


def test_title_and_limit_can_change_after_the_first_issue(api, factory, salon):
    coupon = factory.create_coupon(salon, issued_count=1, issue_limit=1)

    updated = update_coupon(api, salon, coupon, title="Winter", issueLimit=5).json()

    assert (updated["title"], updated["issueLimit"], updated["status"]) == ("Winter", 5, "active")


def test_limit_cannot_drop_below_the_issued_count(api, factory, salon):
    coupon = factory.create_coupon(salon, issued_count=3)

    assert update_coupon(api, salon, coupon, issueLimit=2).json()["code"] == "issue_limit_too_low"


def test_removal_deletes_a_coupon_that_was_never_issued(api, factory, salon):
    coupon = factory.create_coupon(salon)

    api.delete(salon.owner, f"/coupons/{coupon.id}")

    assert factory.list_rows(Coupon) == []


def test_removal_deactivates_an_issued_coupon(api, factory, salon):
    coupon = factory.create_coupon(salon, issued_count=1)

    api.delete(salon.owner, f"/coupons/{coupon.id}")

    assert get_only_coupon(api, salon)["status"] == "deactivated"


def test_deactivated_coupon_can_be_reactivated(api, factory, salon):
    coupon = factory.create_coupon(salon, active=False)

    api.post(salon.owner, f"/coupons/{coupon.id}/reactivate")

    assert get_only_coupon(api, salon)["status"] == "active"


@pytest.mark.parametrize(
    ("columns", "expected_status"),
    [
        ({"valid_from": date(2027, 1, 11), "valid_to": date(2027, 1, 11)}, "active"),
        ({"valid_from": date(2027, 1, 12)}, "scheduled"),
        ({"valid_to": date(2027, 1, 10)}, "expired"),
        ({"issue_limit": 2, "issued_count": 2}, "limit_reached"),
    ],
)
def test_status_follows_the_dates_and_the_limit(api, factory, salon, columns, expected_status):
    factory.create_coupon(salon, **columns)

    assert get_only_coupon(api, salon)["status"] == expected_status


def test_retried_creation_returns_the_first_coupon(api, salon):
    path = f"/salons/{salon.id}/coupons"
    first = api.post(salon.owner, path, COUPON_FIELDS, idempotency_key="key-1")

    retry = api.post(salon.owner, path, COUPON_FIELDS, idempotency_key="key-1")

    assert retry.is_success
    assert retry.json() == first.json()


def test_patch_changes_only_the_given_fields(api, salon):
    coupon = create_coupon(api, salon, issueLimit=5, minSpendCents=2000).json()

    response = api.patch(salon.owner, f"/coupons/{coupon['id']}", {"title": "Winter"})

    assert response.json() == coupon | {"title": "Winter"}


@pytest.mark.parametrize(
    ("changes", "expected_field"),
    [
        ({"kind": "percent_off"}, "value"),
        ({"validFrom": "2027-02-01"}, "validTo"),
        ({"validTo": "2027-01-10"}, "validTo"),
    ],
)
def test_patch_is_validated_with_the_stored_terms(api, factory, salon, changes, expected_field):
    response = api.patch(salon.owner, f"/coupons/{factory.create_coupon(salon).id}", changes)

    assert list(response.json()["fieldErrors"]) == [expected_field]


@pytest.mark.parametrize(
    ("valid_to", "expected_code"), [("2027-01-10", "coupon_end_in_past"), ("2027-01-11", None)]
)
def test_new_coupon_ends_today_or_later(api, salon, valid_to, expected_code):
    assert create_coupon(api, salon, validTo=valid_to).json().get("code") == expected_code


def test_expired_coupon_can_be_renamed(api, factory, salon):
    coupon = factory.create_coupon(salon, valid_to=date(2027, 1, 10))

    assert update_coupon(api, salon, coupon, title="Old", validTo="2027-01-10").is_success


@pytest.fixture
def salon_at_limit(factory, salon):
    for _ in range(MAX_CURRENT_COUPONS):
        factory.create_coupon(salon)
    return salon


def test_creation_at_the_limit_is_too_many_coupons(api, salon_at_limit):
    assert create_coupon(api, salon_at_limit).json()["code"] == "too_many_coupons"


def test_reactivation_at_the_limit_is_too_many_coupons(api, factory, salon_at_limit):
    coupon = factory.create_coupon(salon_at_limit, active=False)

    response = api.post(salon_at_limit.owner, f"/coupons/{coupon.id}/reactivate")

    assert response.json()["code"] == "too_many_coupons"


def test_extension_of_an_expired_coupon_at_the_limit_is_too_many_coupons(
    api, factory, salon_at_limit
):
    coupon = factory.create_coupon(salon_at_limit, valid_to=date(2027, 1, 10))

    assert update_coupon(api, salon_at_limit, coupon).json()["code"] == "too_many_coupons"


@pytest.mark.parametrize("columns", [{"active": False}, {"valid_to": date(2027, 1, 10)}])
def test_limit_ignores_deactivated_and_expired_coupons(api, factory, salon_at_limit, columns):
    factory.update_row(Coupon, factory.list_rows(Coupon)[0].id, **columns)

    assert create_coupon(api, salon_at_limit).is_success


def test_public_page_lists_at_most_the_limit(api, factory, salon_at_limit):
    factory.create_coupon(salon_at_limit)

    page = api.get(None, f"/salons/{salon_at_limit.id}").json()

    assert len(page["coupons"]) == MAX_CURRENT_COUPONS
