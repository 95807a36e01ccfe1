from contextlib import contextmanager

from plait.schemas.realtime import Resource
from plait.services.common.channels import get_resource_channel
from tests.support.operator import complete_withdrawal
from tests.support.orders import issue_card, pay_at_counter, pay_order, refund_order
from tests.support.salons import invite_staff
from tests.support.sockets import open_socket, receive_until
from tests.support.wallet import create_topup, request_withdrawal


@contextmanager
def watch_resources(api, account):
    with open_socket(api, account) as socket:
        socket.send_json({"type": "watch"})
        collect_changes(socket)
        yield socket


def collect_changes(socket):
    """Return the resources reported so far. The refusal of an unknown id follows them in order."""
    socket.send_json({"type": "subscribe", "userId": "00000000-0000-7000-8000-000000000000"})
    resources = set()
    while (message := socket.receive_json())["type"] == "change":
        resources.add(message["resource"])
    return resources


def test_card_sold_at_the_counter_reaches_its_holder(api, factory, salon, customer):
    factory.create_member(salon, customer)
    with watch_resources(api, customer) as socket:
        issue_card(api, salon, customer)

        assert collect_changes(socket) == {"orders", "service_cards"}


def test_topup_reports_only_the_wallet(api, customer):
    with watch_resources(api, customer) as socket:
        create_topup(api, customer)

        assert collect_changes(socket) == {"wallet"}


def test_claim_reports_the_coupons(api, factory, salon, customer):
    coupon = factory.create_coupon(salon)
    with watch_resources(api, customer) as socket:
        api.post(customer, f"/coupons/{coupon.id}/claim")

        assert collect_changes(socket) == {"coupons"}


def test_refund_reports_the_restored_coupon(api, factory, salon):
    customer = factory.create_customer(balance_cents=10_000)
    order = factory.create_order(salon, customer)
    pay_order(api, customer, order.id, coupon=factory.create_user_coupon(salon, customer))
    with watch_resources(api, customer) as socket:
        refund_order(api, salon.owner, order.id)

        assert collect_changes(socket) == {"coupons", "orders", "wallet"}


def test_completed_withdrawal_reports_the_wallet(api, factory, operator):
    customer = factory.create_customer(balance_cents=10_000)
    transaction_id = request_withdrawal(api, customer).json()["id"]
    with watch_resources(api, customer) as socket:
        complete_withdrawal(api, operator, transaction_id)

        assert collect_changes(socket) == {"wallet"}


def test_accepted_invitation_reaches_the_owner(api, salon, customer):
    invitation_id = invite_staff(api, salon, customer.email).json()["id"]
    with watch_resources(api, salon.owner) as socket:
        api.post(customer, f"/invitations/{invitation_id}/accept")

        assert collect_changes(socket) == {"staff"}


def test_open_socket_watches_the_salon_that_its_user_creates(api, context, customer):
    with watch_resources(api, customer) as socket:
        salon_id = api.post(customer, "/salons", {"name": "Maison Ocre"}).json()["id"]
        receive_until(socket, resource="profile")
        collect_changes(socket)

        context.event_broker.publish_event(get_resource_channel(Resource.STAFF, salon_id))

        assert collect_changes(socket) == {"staff"}


def test_payment_reaches_a_colleague(api, factory, salon, order):
    with watch_resources(api, factory.create_staff(salon)) as socket:
        pay_at_counter(api, salon.owner, order.id)

        assert collect_changes(socket) == {"salon_orders"}


def test_replaced_queue_code_reaches_a_colleague(api, factory, salon):
    with watch_resources(api, factory.create_staff(salon)) as socket:
        api.post(salon.owner, f"/branches/{salon.branch.id}/queue-code")

        assert collect_changes(socket) == {"branches"}


def test_granted_cashier_right_reaches_the_stylist(api, factory, salon):
    stylist = factory.create_staff(salon)
    with watch_resources(api, stylist) as socket:
        api.patch(salon.owner, f"/staff/{stylist.staff_id}", {"isCashier": True})

        assert collect_changes(socket) == {"profile", "staff"}


def test_change_does_not_reach_another_salon(api, factory, salon, order):
    with watch_resources(api, factory.create_salon(name="Studio Sol").owner) as socket:
        assert pay_at_counter(api, salon.owner, order.id).status_code == 200

        assert collect_changes(socket) == set()


def test_removed_staff_receive_no_further_salon_changes(api, context, factory, salon):
    stylist = factory.create_staff(salon)
    with watch_resources(api, stylist) as socket:
        api.delete(salon.owner, f"/staff/{stylist.staff_id}")
        receive_until(socket, resource="profile")
        collect_changes(socket)

        context.event_broker.publish_event(get_resource_channel(Resource.BRANCHES, salon.id))

        assert collect_changes(socket) == set()
