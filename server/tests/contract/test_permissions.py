import json

import pytest

from tests.contract.access_policies import ACTORS, POLICIES_BY_OPERATION_ID
from tests.contract.operations import OPERATIONS
from tests.support.sockets import open_socket

# Passing the permission check ends in a success or in a business refusal.
PERMITTED_STATUSES = (200, 201, 202, 204, 409)


@pytest.fixture
def accounts(factory, scenario):
    salon = scenario.salon
    return {
        "signed_out": None,
        "customer": scenario.customer,
        "stylist": scenario.stylist,
        "owner": scenario.owner,
        "operator": scenario.operator,
        "cashier": factory.create_staff(salon, is_cashier=True),
        "other_customer": factory.create_customer(),
        "other_branch_staff": factory.create_staff(
            salon, branch=factory.create_branch(salon), is_cashier=True
        ),
        "other_salon_owner": factory.create_salon().owner,
        "deactivated_staff": factory.create_staff(salon, is_cashier=True, active=False),
    }


def test_every_operation_has_a_policy():
    assert POLICIES_BY_OPERATION_ID.keys() == OPERATIONS.keys()


@pytest.mark.parametrize("operation_id", POLICIES_BY_OPERATION_ID)
def test_operation_admits_only_the_actors_of_its_policy(api, scenario, accounts, operation_id):
    policy = POLICIES_BY_OPERATION_ID[operation_id]

    def get_status(actor):
        return OPERATIONS[operation_id].send_request(api, scenario, accounts[actor]).status_code

    for actor in {"signed_out", *ACTORS} - {policy.permitted_actor, *policy.also_permitted}:
        assert get_status(actor) in ((401,) if actor == "signed_out" else (403, 404)), actor
    # Proves that the refusals above were not caused by an invalid request.
    assert get_status(policy.permitted_actor) in PERMITTED_STATUSES


def test_every_private_operation_returns_401_for_a_revoked_token(api, factory, scenario):
    revoked_account = factory.create_auth_session(scenario.owner)
    api.post(revoked_account, "/auth/logout").raise_for_status()

    statuses = {
        name: OPERATIONS[name].send_request(api, scenario, revoked_account).status_code
        for name, policy in POLICIES_BY_OPERATION_ID.items()
        if policy.permitted_actor != "signed_out"
    }

    assert statuses == dict.fromkeys(statuses, 401)


@pytest.mark.parametrize(
    ("id_field", "expected_actors"),
    [
        ("ticketId", {"customer", "stylist"}),
        ("branchId", {"stylist"}),
        ("orderId", {"customer", "stylist"}),
        ("userId", {"customer"}),
    ],
)
def test_subscription_admits_only_the_entitled_actors(
    api, scenario, accounts, id_field, expected_actors
):
    def receives_state(actor):
        with open_socket(api, accounts[actor], **{id_field: scenario.values[id_field]}) as socket:
            event = socket.receive()
        return "text" in event and json.loads(event["text"])["type"] != "error"

    assert set(filter(receives_state, ["signed_out", *ACTORS])) == expected_actors
