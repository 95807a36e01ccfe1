import pytest

from plait.models.orders import Order
from plait.models.salons import Branch, Service
from plait.models.wallets import Wallet
from tests.support.accounts import register_push_token
from tests.support.api_client import select_fields
from tests.support.orders import (
    build_order_request,
    complete_visit,
    create_colour_service,
    pay_order,
    send_order,
)


def test_order_has_both_totals_and_a_stylist_for_each_line(api, factory, salon, member):
    colour, stylist = create_colour_service(factory, salon), factory.create_staff(salon)
    lines = [{"serviceId": salon.service.id}, {"serviceId": colour.id, "staffId": stylist.staff_id}]

    response = send_order(api, salon, member, lines=lines)

    assert select_fields(response.json(), "totalCents", "standardTotalCents") == (30000, 38000)
    assert [line["staffName"] for line in response.json()["lines"]] == ["Camille", "Maya"]


def test_line_keeps_its_name_and_prices_after_the_service_changes(api, factory, salon, member):
    order = send_order(api, salon, member).json()

    factory.update_row(Service, salon.service.id, name="Trim", member_price_cents=100)

    assert api.get(member, f"/orders/{order['id']}").json() == order


def test_new_order_is_published(api, salon, member, published_channels):
    send_order(api, salon, member)

    assert f"summary:{member.id}" in published_channels


def test_new_order_is_pushed(api, context, salon, member):
    register_push_token(api, member)

    order_id = send_order(api, salon, member).json()["id"]

    assert [message.data for message in context.push_sender.messages] == [{"orderId": order_id}]


def test_retry_with_the_same_key_creates_one_order(api, factory, salon, member):
    for _ in range(2):
        api.post(
            salon.owner, "/orders", build_order_request(salon, member), idempotency_key="key-1"
        )

    assert len(factory.list_rows(Order)) == 1


def test_customer_who_is_not_a_member_cannot_be_billed(api, salon, customer):
    assert send_order(api, salon, customer).status_code == 404


def test_records_of_another_salon_or_customer_are_not_found(api, factory, salon, member):
    other_salon, other_customer = factory.create_salon(), factory.create_customer()
    invalid_fields = [
        {"staffId": other_salon.owner.staff_id},
        {"lines": [{"serviceId": other_salon.service.id}]},
        {"lines": [{"serviceId": salon.service.id, "staffId": other_salon.owner.staff_id}]},
        {"ticketId": complete_visit(api, salon, other_customer)},
        {"serviceCardId": factory.create_service_card(salon, other_customer).id},
        {"userCouponId": factory.create_user_coupon(other_salon, member).id},
    ]

    responses = [send_order(api, salon, member, **fields) for fields in invalid_fields]

    assert {response.status_code for response in responses} == {404}


@pytest.mark.parametrize("line_count", [0, 21])
def test_order_has_1_to_20_lines(api, salon, member, line_count):
    lines = [{"serviceId": salon.service.id}] * line_count

    assert send_order(api, salon, member, lines=lines).status_code == 422


def test_deactivated_service_is_billable_only_to_a_card_holder(api, factory, salon, member):
    factory.update_row(Service, salon.service.id, active=False)
    assert send_order(api, salon, member).json()["code"] == "service_not_billable"

    card = factory.create_service_card(salon, member)
    order_id = send_order(api, salon, member).json()["id"]

    assert pay_order(api, member, order_id, card=card).is_success


def test_deactivated_branch_creates_no_order(api, factory, salon, member):
    factory.update_row(Branch, salon.branch.id, active=False)

    assert send_order(api, salon, member).json()["code"] == "branch_deactivated"


def test_deleted_account_cannot_be_billed(api, factory, salon, member):
    factory.update_row(Wallet, member.id, closed_at=factory.now)

    assert send_order(api, salon, member).json()["code"] == "account_deleted"


def test_staff_see_that_the_customer_declined(api, factory, salon, customer):
    order = factory.create_order(salon, customer)

    api.post(customer, f"/orders/{order.id}/decline")

    response = api.get(salon.owner, f"/orders/{order.id}")
    assert select_fields(response.json(), "status", "isDeclined") == ("cancelled", True)
