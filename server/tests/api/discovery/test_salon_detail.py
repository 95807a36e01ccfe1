from datetime import date

import pytest

from plait.enums import SalonStatus
from plait.models.salons import Branch, Salon
from tests.support.statements import count_statements


def get_detail(api, salon, **params):
    return api.get(None, f"/salons/{salon.id}", params=params).json()


def test_active_services_show_both_prices(api, factory, salon):
    factory.create_service(salon, active=False)

    [service] = get_detail(api, salon)["services"]

    assert (service["priceCents"], service["memberPriceCents"]) == (8000, 6000)


def test_branch_defaults_to_the_oldest_active_one(api, factory, salon):
    factory.update_row(Branch, salon.branch.id, active=False)
    second_branch, third_branch = factory.create_branch(salon), factory.create_branch(salon)

    detail = get_detail(api, salon)

    assert detail["branch"]["id"] == second_branch.id
    assert [branch["id"] for branch in detail["otherBranches"]] == [third_branch.id]


def test_branch_id_selects_the_branch(api, factory, salon):
    branch = factory.create_branch(salon, photo_keys=["a.jpg", "b.jpg"])

    detail = get_detail(api, salon, branchId=branch.id)

    assert detail["branch"]["photoUrls"] == ["/photos/a.jpg", "/photos/b.jpg"]


def test_branch_of_another_salon_is_not_found(api, factory, salon):
    assert get_detail(api, salon, branchId=factory.create_salon().branch.id)["code"] == "not_found"


def test_unknown_salon_is_not_found(api):
    assert api.get(None, "/salons/unknown").status_code == 404


def test_salon_without_an_active_branch_still_lists_its_services(api, factory):
    detail = get_detail(api, factory.create_salon(active=False))

    assert (detail["branch"], len(detail["services"])) == (None, 1)


def test_past_closed_dates_are_omitted(api, factory):
    salon = factory.create_salon(closed_dates=["2027-05-01", "2027-01-10", "2027-01-11"])

    assert get_detail(api, salon)["branch"]["upcomingClosedDates"] == ["2027-01-11", "2027-05-01"]


def test_queue_has_a_count_but_no_wait_without_a_stylist_on_shift(api, salon, queue):
    queue.create_ticket()

    status = get_detail(api, salon)["branch"]["status"]

    assert (status["waitingCount"], status["nextCallMin"]) == (1, None)


def test_queue_count_and_wait_follow_the_tickets(api, salon, queue):
    queue.set_shift(salon.owner)
    for _ in range(2):
        queue.create_ticket()

    status = get_detail(api, salon)["branch"]["status"]

    assert (status["waitingCount"], status["nextCallMin"]) == (2, 90)


def test_only_claimable_coupons_are_offered(api, factory, salon):
    claimable_coupon = factory.create_coupon(salon, valid_to=date(2027, 1, 11))
    factory.create_coupon(salon, valid_to=date(2027, 1, 10))
    factory.create_coupon(salon, active=False)
    factory.create_coupon(salon, issue_limit=1, issued_count=1)

    assert [coupon["id"] for coupon in get_detail(api, salon)["coupons"]] == [claimable_coupon.id]


def test_suspended_salon_is_marked_and_offers_no_coupons(api, factory, salon):
    factory.create_coupon(salon)
    factory.update_row(Salon, salon.id, status=SalonStatus.SUSPENDED)

    detail = get_detail(api, salon)

    assert (detail["salon"]["participating"], detail["coupons"]) == (False, [])


def test_detail_omits_queue_codes_and_coupon_counts(api, factory, salon):
    other_branch = factory.create_branch(salon)
    factory.create_coupon(salon)

    body = str(get_detail(api, salon))

    for private_text in (salon.branch.queue_code, other_branch.queue_code, "issuedCount"):
        assert private_text not in body


def test_statement_count_does_not_grow_with_the_salon(api, context, factory, salon, queue):
    factory.create_coupon(salon)
    queue.create_ticket()
    initial_count = count_statements(context, lambda: get_detail(api, salon))
    for _ in range(3):
        factory.create_branch(salon)
        factory.create_service(salon)
        factory.create_coupon(salon)
        queue.create_ticket()

    assert count_statements(context, lambda: get_detail(api, salon)) == initial_count


@pytest.mark.parametrize(
    ("credit_limit_cents", "expected"), [(0, False), (999, False), (1000, True)]
)
def test_takes_topups_requires_credit_for_the_smallest_topup(
    api, factory, credit_limit_cents, expected
):
    salon = factory.create_salon(credit_limit_cents=credit_limit_cents)

    assert get_detail(api, salon)["salon"]["takesTopups"] is expected
