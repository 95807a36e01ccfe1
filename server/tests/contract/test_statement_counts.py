from functools import partial

from tests.contract.access_policies import POLICIES_BY_OPERATION_ID
from tests.contract.operations import OPERATIONS
from tests.support.orders import pay_order
from tests.support.queue import QueueDriver
from tests.support.salons import invite_staff
from tests.support.statements import count_statements
from tests.support.visit_notes import build_note
from tests.support.wallet import request_withdrawal


def add_rows(api, factory, scenario):
    """Add one more of each listed record, with related records that no other row shares."""
    for salon in (scenario.salon, factory.create_salon()):
        branch, service = factory.create_branch(salon), factory.create_service(salon)
        stylist, member = factory.create_staff(salon), factory.create_customer(balance_cents=10000)
        invite_staff(
            api, salon, member.email if salon is scenario.salon else scenario.customer.email
        )
        queue = QueueDriver(api, factory, salon)
        queue.create_ticket(serviceId=service.id, preferredStaffId=stylist.staff_id)
        queue.send_action(queue.create_serving_ticket(member, stylist=stylist), "complete")
        for customer in (scenario.customer, member):
            factory.create_order(salon, customer, services=[service])
            factory.create_user_coupon(salon, customer)
            factory.create_service_card(salon, customer, service_id=service.id)
            order = factory.create_order(salon, customer, services=[service], branch_id=branch.id)
            pay_order(api, customer, order.id).raise_for_status()
            note = build_note(salon, customer.id) | {"staffId": stylist.staff_id}
            api.post(salon.owner, f"/orders/{order.id}/visit-notes", note).raise_for_status()
        request_withdrawal(api, member).raise_for_status()


def count_read_statements(context, scenario):
    accounts = vars(scenario) | {"cashier": scenario.owner}
    statement_counts = {}
    for operation_id, policy in POLICIES_BY_OPERATION_ID.items():
        if OPERATIONS[operation_id].method == "GET":
            account = accounts.get(policy.permitted_actor)
            send_request = partial(scenario.send_operation, operation_id, account)
            statement_counts[operation_id] = count_statements(context, send_request)
    return statement_counts


def test_no_read_runs_more_statements_as_rows_grow(api, context, factory, scenario):
    add_rows(api, factory, scenario)
    initial_counts = count_read_statements(context, scenario)

    for _ in range(3):
        add_rows(api, factory, scenario)

    counts = count_read_statements(context, scenario)
    assert {name: count for name, count in counts.items() if count > initial_counts[name]} == {}
