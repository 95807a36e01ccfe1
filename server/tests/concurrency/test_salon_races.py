from functools import partial

import pytest

from plait.models.orders import Order
from tests.support.concurrency import count_outcomes, run_concurrently
from tests.support.orders import issue_card, send_order
from tests.support.reports import sell_at_counter
from tests.support.salons import invite_staff, remove_branch, upload_photo, upload_staff_photo
from tests.support.statements import run_before_statement


def test_parallel_requests_create_one_salon(api, customer):
    responses = run_concurrently(
        lambda name: api.post(customer, "/salons", {"name": name}), ["A", "B", "C", "D"]
    )

    assert count_outcomes(responses) == {"success": 1, "already_employed": 3}


def test_parallel_acceptances_join_one_salon(api, factory, customer):
    invitations = [
        invite_staff(api, factory.create_salon(), customer.email).json() for _ in range(3)
    ]

    responses = run_concurrently(
        lambda invitation: api.post(customer, f"/invitations/{invitation['id']}/accept"),
        invitations,
    )

    assert count_outcomes(responses) == {"success": 1, "already_employed": 2}


def test_parallel_price_changes_keep_the_member_price_below_the_price(api, salon):
    responses = run_concurrently(
        lambda fields: api.patch(salon.owner, f"/services/{salon.service.id}", fields),
        [{"priceCents": 6500}, {"memberPriceCents": 7500}],
    )

    assert count_outcomes(responses) == {"success": 1, "member_price_above_price": 1}


def test_parallel_uploads_stop_at_6_photos(api, salon):
    for _ in range(2):
        upload_photo(api, salon)

    responses = run_concurrently(lambda _: upload_photo(api, salon), range(6))

    assert count_outcomes(responses) == {"success": 4, "photo_limit_reached": 2}


def test_staff_member_removed_during_an_upload_leaves_no_file(
    api, database, factory, salon, tmp_path
):
    stylist = factory.create_staff(salon)
    remove_staff = partial(api.delete, salon.owner, f"/staff/{stylist.staff_id}")

    with run_before_statement(database, "FOR UPDATE", remove_staff):
        response = upload_staff_photo(api, stylist)

    assert (response.status_code, list(tmp_path.rglob("*.jpg"))) == (403, [])


@pytest.mark.parametrize(
    "create_order",
    [send_order, partial(issue_card, paidBy="balance")],
    ids=["service order", "card sale"],
)
def test_branch_deactivated_during_checkout_gets_no_open_order(
    api, database, factory, salon, customer, create_order
):
    sell_at_counter(api, factory, salon, customer=customer)

    with run_before_statement(database, "FOR UPDATE", partial(remove_branch, api, salon)):
        response = create_order(api, salon, customer)

    assert (response.status_code, response.json().get("code")) == (409, "branch_deactivated")
    assert factory.list_rows(Order, status="open") == []
