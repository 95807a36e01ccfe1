"""Nothing that a salon receives holds a customer's balance, email address or full phone number.

Nothing that a signed-out caller receives holds the name or photo of a stylist who is not public.
"""

from dataclasses import replace

import pytest

from plait.models.staff import StaffInvitation
from plait.models.wallets import Wallet
from tests.contract.access_policies import POLICIES_BY_OPERATION_ID
from tests.contract.operations import OPERATIONS
from tests.contract.preconditions import PRECONDITIONS
from tests.support.orders import pay_order
from tests.support.sockets import open_socket

SALON_ACTORS = ("stylist", "cashier", "owner")
SALON_OPERATION_IDS = [
    operation_id
    for operation_id, policy in POLICIES_BY_OPERATION_ID.items()
    if policy.permitted_actor in SALON_ACTORS or policy.also_permitted == ("stylist",)
]
READ_IDS = [name for name in SALON_OPERATION_IDS if OPERATIONS[name].method == "GET"]
WRITE_IDS = [name for name in SALON_OPERATION_IDS if name not in READ_IDS]
PUBLIC_READ_IDS = [
    operation_id
    for operation_id, policy in POLICIES_BY_OPERATION_ID.items()
    if policy.permitted_actor == "signed_out" and OPERATIONS[operation_id].method == "GET"
]
BALANCE_CENTS = 987_654_321
PHONE_PREFIX = "+33 7 91 82"


@pytest.fixture
def context(context):
    """Raise `max_balance_cents`, so that a topup on top of `BALANCE_CENTS` is accepted."""
    settings = context.settings.model_copy(update={"max_balance_cents": 2 * BALANCE_CENTS})
    return replace(context, settings=settings)


@pytest.fixture
def private_values(api, factory, scenario):
    customer = scenario.customer
    api.patch(customer, "/me", {"phone": f"{PHONE_PREFIX} 01 42"}).raise_for_status()
    order = factory.create_order(scenario.salon, customer)
    balance_cents = BALANCE_CENTS + order.member_total_cents
    factory.update_row(Wallet, customer.id, balance_cents=balance_cents)
    pay_order(api, customer, order.id).raise_for_status()
    # An owner sees the addresses that they typed into invitations.
    scenario.values["email"] = "maya@example.com"
    factory.update_row(StaffInvitation, scenario.values["invitation_id"], email="maya@example.com")
    return [str(BALANCE_CENTS), f"{BALANCE_CENTS / 100:.2f}", PHONE_PREFIX, customer.email]


def assert_success_without_private_values(api, scenario, private_values, operation_id):
    response = OPERATIONS[operation_id].send_request(api, scenario, scenario.owner)

    assert response.is_success, (operation_id, response.text)
    assert [value for value in private_values if value in response.text] == [], operation_id


def test_salon_read_succeeds_without_a_private_value(api, scenario, private_values):
    for operation_id in READ_IDS:
        assert_success_without_private_values(api, scenario, private_values, operation_id)


@pytest.mark.parametrize("operation_id", WRITE_IDS)
def test_salon_write_succeeds_without_a_private_value(
    api, factory, scenario, private_values, operation_id
):
    for prepare_scenario in PRECONDITIONS.get(operation_id, []):
        prepare_scenario(factory, scenario)

    assert_success_without_private_values(api, scenario, private_values, operation_id)


@pytest.mark.parametrize("id_field", ["ticketId", "branchId", "orderId"])
def test_no_socket_message_to_a_salon_holds_a_private_value(
    api, scenario, private_values, id_field
):
    with open_socket(api, scenario.owner, **{id_field: scenario.values[id_field]}) as socket:
        text = socket.receive_text()

    assert [value for value in private_values if value in text] == []


def test_no_public_read_holds_the_name_or_photo_of_a_private_stylist(api, scenario):
    stylist, salon = scenario.stylist, scenario.salon
    api.patch(stylist, "/me", {"displayName": "Maya Private"}).raise_for_status()
    profile = scenario.send_operation("save_staff_photo", stylist).json()
    staff_prices = {stylist.staff_id: {"priceCents": 9000, "memberPriceCents": 7000}}
    path = f"/services/{salon.service.id}"
    api.patch(salon.owner, path, {"staffPrices": staff_prices}).raise_for_status()

    responses = [scenario.send_operation(operation_id, None) for operation_id in PUBLIC_READ_IDS]
    responses.append(api.get(None, f"/q/{salon.branch.queue_code}").raise_for_status())

    for value in (profile["displayName"], profile["employment"]["photoUrl"]):
        assert [response.url.path for response in responses if value in response.text] == []
