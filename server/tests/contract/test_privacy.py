"""Nothing that a salon receives holds a customer's balance, email address or full phone number."""

import pytest

from plait.models.staff import StaffInvitation
from plait.models.wallets import Wallet
from tests.contract.access_policies import POLICIES_BY_OPERATION_ID
from tests.contract.operations import OPERATIONS
from tests.support.orders import pay_order
from tests.support.sockets import open_socket

SALON_ACTORS = ("stylist", "cashier", "owner")
BALANCE_CENTS = 987_654_321
PHONE_PREFIX = "+33 7 91 82"


@pytest.fixture
def private_values(api, factory, scenario):
    customer = scenario.customer
    api.patch(customer, "/me", {"phone": f"{PHONE_PREFIX} 01 42"}).raise_for_status()
    order = factory.create_order(scenario.salon, customer)
    factory.update_row(Wallet, customer.id, balance_cents=BALANCE_CENTS + order.total_cents)
    pay_order(api, customer, order.id).raise_for_status()
    # An owner sees the addresses that they typed into invitations.
    scenario.values["email"] = "maya@example.com"
    factory.update_row(StaffInvitation, scenario.values["invitation_id"], email="maya@example.com")
    return [str(BALANCE_CENTS), f"{BALANCE_CENTS / 100:.2f}", PHONE_PREFIX, customer.email]


def list_salon_operations():
    """Return the operations that staff may call, with those that remove a record last."""
    operations = [
        OPERATIONS[operation_id]
        for operation_id, policy in POLICIES_BY_OPERATION_ID.items()
        if policy.permitted_actor in SALON_ACTORS or policy.also_permitted == ("stylist",)
    ]
    return sorted(operations, key=lambda operation: operation.method == "DELETE")


def test_no_response_to_a_salon_holds_a_private_value(api, scenario, private_values):
    for operation in list_salon_operations():
        text = operation.send_request(api, scenario, scenario.owner).text

        assert [value for value in private_values if value in text] == [], operation.id


@pytest.mark.parametrize("id_field", ["ticketId", "branchId", "orderId"])
def test_no_socket_message_to_a_salon_holds_a_private_value(
    api, scenario, private_values, id_field
):
    with open_socket(api, scenario.owner, **{id_field: scenario.values[id_field]}) as socket:
        text = socket.receive_text()

    assert [value for value in private_values if value in text] == []
