import pytest

from tests.support.orders import pay_at_counter, pay_order
from tests.support.statements import count_statements


@pytest.fixture
def other_branch(factory, salon):
    return factory.create_branch(salon, name="Bastille")


@pytest.fixture
def create_paid_order(api, factory, salon, customer):
    def create_counter_order(**columns):
        order = factory.create_order(salon, customer, **columns)
        return pay_at_counter(api, salon.owner, order.id).json()["id"]

    return create_counter_order


def list_order_ids(api, salon, *, staff=None, **filters):
    response = api.get(staff or salon.owner, f"/salons/{salon.id}/orders", params=filters)
    return [order["id"] for order in response.json()["items"]]


def test_customer_pages_through_their_own_orders_newest_first(api, factory, salon, customer):
    order_ids = [factory.create_order(salon, customer).id for _ in range(3)]
    factory.create_order(salon, factory.create_customer())

    first_page = api.get(customer, "/me/orders?limit=2").json()
    last_page = api.get(customer, "/me/orders", params={"cursor": first_page["nextCursor"]}).json()

    assert [order["id"] for order in first_page["items"] + last_page["items"]] == order_ids[::-1]


def test_unpaid_orders_are_listed_apart_from_transactions(
    api, factory, salon, customer, create_paid_order
):
    paid_id, open_id = create_paid_order(), factory.create_order(salon, customer).id

    assert list_order_ids(api, salon) == [paid_id]
    assert list_order_ids(api, salon, status="open") == [open_id]


def test_transactions_filter_by_source(api, factory, salon, customer, create_paid_order):
    create_paid_order()
    order = factory.create_order(salon, customer)
    pay_order(api, customer, order.id, card=factory.create_service_card(salon, customer))

    assert list_order_ids(api, salon, paidBy="service_card") == [order.id]


def test_transactions_filter_by_branch(api, salon, other_branch, create_paid_order):
    create_paid_order()
    order_id = create_paid_order(branch_id=other_branch.id)

    assert list_order_ids(api, salon, branchId=other_branch.id) == [order_id]


def test_date_range_is_in_inclusive_branch_days(api, clock, salon, create_paid_order):
    order_ids = []
    for local_time in ["12T03:59", "12T04:00", "13T03:59", "13T04:00"]:
        clock.set_time(f"2027-01-{local_time}+01:00")
        order_ids.append(create_paid_order())

    listed_ids = list_order_ids(api, salon, fromDate="2027-01-12", toDate="2027-01-12")

    assert listed_ids == [order_ids[2], order_ids[1]]


def test_staff_see_only_the_transactions_of_their_branches(
    api, factory, salon, other_branch, create_paid_order
):
    stylist = factory.create_staff(salon)
    own_branch_order_id = create_paid_order()
    create_paid_order(branch_id=other_branch.id)

    response = api.get(stylist, f"/salons/{salon.id}/orders?branchId={other_branch.id}")

    assert response.status_code == 404
    assert list_order_ids(api, salon, staff=stylist) == [own_branch_order_id]


def test_member_history_covers_every_branch_of_one_salon(
    api, factory, salon, customer, other_branch, create_paid_order
):
    stylist = factory.create_staff(salon)
    order_id = create_paid_order(branch_id=other_branch.id)
    factory.create_order(factory.create_salon(), customer)

    assert list_order_ids(api, salon, staff=stylist, userId=customer.id) == [order_id]


@pytest.mark.parametrize("path", ["/me/orders", "/me/service-cards"])
def test_statement_count_does_not_grow_with_rows(api, factory, context, customer, path):
    def count_statements_after_another_visit():
        salon = factory.create_salon()
        order = factory.create_order(salon, customer, services=[salon.service] * 2)
        pay_order(api, customer, order.id, card=factory.create_service_card(salon, customer))
        return count_statements(context, lambda: api.get(customer, path))

    statement_counts = {count_statements_after_another_visit() for _ in range(3)}

    assert len(statement_counts) == 1
