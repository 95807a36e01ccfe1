import pytest

from plait.models.audit import AuditEntry
from plait.models.orders import Order
from plait.models.salons import Service, StaffPrice
from tests.support.api_client import select_fields
from tests.support.orders import build_changed_line, build_order_request, complete_visit, send_order


def get_prices(response):
    [line] = response.json()["lines"]
    return select_fields(line, "listedPriceCents", "priceCents", "memberPriceCents")


def test_member_price_follows_a_changed_standard_price(api, salon, member, colour):
    response = send_order(api, salon, member, lines=[build_changed_line(colour, 17000)])

    assert get_prices(response) == (15000, 17000, 13600)


def test_quote_prices_a_change_without_a_reason(api, salon, member, colour):
    request = build_order_request(salon, member, lines=[{"serviceId": colour.id, "priceCents": 0}])

    assert get_prices(api.post(salon.owner, "/order-quotes", request)) == (15000, 0, 0)


def test_changed_price_is_audited(api, factory, salon, member, colour):
    send_order(api, salon, member, lines=[build_changed_line(colour, 17000)])

    [entry] = factory.list_rows(AuditEntry, action="line_price_changed")
    assert (entry.detail, entry.previous_amount_cents, entry.amount_cents) == (
        "Colour · Long hair",
        15000,
        17000,
    )


@pytest.mark.parametrize(
    ("price_cents", "expected_code"), [(7000, "price_reason_required"), (8000, None)]
)
def test_only_a_different_price_requires_a_reason(api, salon, member, price_cents, expected_code):
    lines = [{"serviceId": salon.service.id, "priceCents": price_cents}]

    assert send_order(api, salon, member, lines=lines).json().get("code") == expected_code


def test_owner_cannot_change_a_price_on_their_own_order(api, factory, salon):
    factory.create_member(salon, salon.owner)

    response = send_order(api, salon, salon.owner, lines=[build_changed_line(salon.service, 0)])

    assert (response.status_code, response.json()["code"]) == (403, "own_price_change")


def test_stylist_cannot_change_the_price_of_their_visit_on_another_order(
    api, factory, salon, member
):
    stylist = factory.create_staff(salon)
    ticket_ids = [complete_visit(api, salon, stylist)]
    lines = [build_changed_line(salon.service, 0)]

    response = send_order(api, salon, member, staff=stylist, ticketIds=ticket_ids, lines=lines)

    assert response.json()["code"] == "own_price_change"


def test_line_has_the_prices_of_its_stylist(api, factory, salon, member):
    staff_id = salon.owner.staff_id
    factory.insert_row(
        StaffPrice(
            service_id=salon.service.id,
            staff_id=staff_id,
            price_cents=9500,
            member_price_cents=7000,
        )
    )

    assert get_prices(send_order(api, salon, member)) == (9500, 9500, 7000)


def test_price_rise_does_not_reach_an_earlier_ticket(api, factory, salon, customer):
    complete_visit(api, salon, customer)

    factory.update_row(Service, salon.service.id, price_cents=9000, member_price_cents=7000)

    assert get_prices(send_order(api, salon, customer)) == (8000, 8000, 6000)


def test_order_with_another_total_than_expected_is_refused_with_amount_changed(
    api, factory, salon, member
):
    error = send_order(api, salon, member, expectedAmountCents=5000).json()

    assert select_fields(error, "code", "details") == ("amount_changed", {"amountCents": 6000})
    assert factory.list_rows(Order) == []
