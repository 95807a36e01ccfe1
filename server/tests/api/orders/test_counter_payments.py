import pytest

from plait.models.orders import Order
from plait.models.salons import Branch, Salon
from tests.support.accounts import register_push_token
from tests.support.api_client import select_fields
from tests.support.orders import issue_card, pay_at_counter, pay_order, send_order

CASH = {"method": "cash"}


def get_permissions(api, staff, order_id):
    return api.get(staff, f"/orders/{order_id}/permissions").json()


def test_order_with_a_counter_payment_is_paid_without_a_notification(api, context, salon, member):
    register_push_token(api, member)

    order = send_order(api, salon, member, counterPayment=CASH, expectedAmountCents=8000).json()

    assert select_fields(order, "status", "counterMethod", "totalCents") == ("paid", "cash", 8000)
    assert context.push_sender.messages == []


@pytest.mark.parametrize(
    ("fields", "expected_method"), [({}, None), ({"method": "bank_card"}, "bank_card")]
)
def test_method_of_a_counter_payment_is_optional(api, salon, order, fields, expected_method):
    response = pay_at_counter(api, salon.owner, order.id, **fields)

    assert select_fields(response.json(), "status", "counterMethod") == ("paid", expected_method)


def test_counter_payment_of_another_amount_than_expected_is_refused_with_amount_changed(
    api, salon, order
):
    response = pay_at_counter(api, salon.owner, order.id, expectedAmountCents=6000)

    assert response.json()["code"] == "amount_changed"


def test_stylist_cannot_record_their_own_order_as_paid(api, factory, salon):
    stylist = factory.create_staff(salon)
    order = factory.create_order(salon, stylist)

    responses = [
        pay_at_counter(api, stylist, order.id),
        send_order(api, salon, stylist, staff=stylist, counterPayment=CASH),
    ]

    assert [response.status_code for response in responses] == [403, 403]
    assert [row.status for row in factory.list_rows(Order)] == ["open"]


@pytest.mark.parametrize("is_cashier", [False, True])
def test_only_a_cashier_can_take_the_payment_of_a_card_sale(
    api, factory, salon, member, is_cashier
):
    order_id = issue_card(api, salon, member, paidBy="balance").json()["id"]
    staff = factory.create_staff(salon, is_cashier=is_cashier)

    assert get_permissions(api, staff, order_id)["canTakePayment"] == is_cashier
    assert pay_at_counter(api, staff, order_id).is_success == is_cashier


def test_can_refund_ends_for_a_cashier_with_the_branch_day(api, factory, clock, salon, order):
    cashier = factory.create_staff(salon, is_cashier=True)
    pay_at_counter(api, cashier, order.id)
    assert get_permissions(api, cashier, order.id)["canRefund"]

    clock.advance_time(days=1)

    assert select_fields(get_permissions(api, cashier, order.id), "canRefund", "refundRefusal") == (
        False,
        "Only the owner can refund a bill that was paid on an earlier day.",
    )


def test_receipt_numbers_follow_payments_without_gaps(api, factory, salon, customer):
    first_order, second_order = (factory.create_order(salon, customer) for _ in range(2))
    assert not pay_order(api, customer, first_order.id).is_success
    assert not pay_at_counter(api, salon.owner, first_order.id, expectedAmountCents=1).is_success

    responses = [pay_at_counter(api, salon.owner, row.id) for row in (second_order, first_order)]

    assert [response.json()["receiptNumber"] for response in responses] == [1, 2]


def test_each_salon_numbers_its_own_receipts(api, factory, salon, order):
    pay_at_counter(api, salon.owner, order.id)
    other_salon = factory.create_salon()

    response = send_order(api, other_salon, factory.create_guest(other_salon), counterPayment=CASH)

    assert response.json()["receiptNumber"] == 1


def test_receipt_keeps_the_address_and_tax_of_its_payment(api, factory, salon, customer, order):
    factory.update_row(Salon, salon.id, tax_number="FR123", tax_rate_basis_points=2000)
    pay_at_counter(api, salon.owner, order.id, tipCents=1000)

    factory.update_row(Salon, salon.id, tax_number=None, tax_rate_basis_points=550)
    factory.update_row(Branch, salon.branch.id, address="1 Rue Neuve")

    receipt = api.get(customer, f"/orders/{order.id}").json()
    assert select_fields(receipt, "branchAddress", "taxNumber", "taxCents") == (
        "18 Rue des Tresses, Paris",
        "FR123",
        1333,
    )
