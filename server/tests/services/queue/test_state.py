import json

from plait.services.queue import state as queue_state
from tests.support.queue import QueueDriver
from tests.support.statements import count_statements


def test_live_queue_has_the_requested_tickets_of_its_own_branch_only(
    context, queue, factory, salon
):
    closed_ticket = queue.send_action(queue.create_called_ticket(), "complete").json()
    queue.create_ticket()

    def load_tickets(branch):
        topic_ids = {branch.id: [closed_ticket["id"]]}
        [states] = queue_state.load_live_states(context, topic_ids).values()
        return [json.loads(message) for message in states.messages.values()]

    assert load_tickets(salon.branch) == [
        closed_ticket | {"type": "ticket", "topicId": closed_ticket["id"]}
    ]
    assert load_tickets(factory.create_branch(salon)) == []


def test_live_queue_statement_count_does_not_grow_with_tickets(context, queue, factory, salon):
    topic_ids = {salon.branch.id}

    def load_queue():
        queue_state.load_live_states(context, {salon.branch.id: topic_ids})

    statement_counts = set()
    for _ in range(3):
        stylist = factory.create_staff(salon)
        topic_ids.add(queue.create_called_ticket(stylist=stylist)["id"])
        topic_ids.add(queue.create_ticket(preferredStaffId=stylist.staff_id)["id"])
        load_queue()
        statement_counts.add(count_statements(context, load_queue))

    assert len(statement_counts) == 1


def test_batch_of_branches_has_the_states_of_separate_loads(api, context, queue, factory, salon):
    other_salon = factory.create_salon()
    topic_ids = {
        salon.branch.id: {salon.branch.id, queue.create_called_ticket()["id"]},
        other_salon.branch.id: {QueueDriver(api, factory, other_salon).create_ticket()["id"]},
    }
    expected = {}
    for branch_id, branch_topic_ids in topic_ids.items():
        expected |= queue_state.load_live_states(context, {branch_id: branch_topic_ids})

    assert queue_state.load_live_states(context, topic_ids) == expected


def test_active_ticket_leaves_the_summary_when_it_expires(api, queue, customer, clock):
    ticket = queue.create_ticket(customer)
    assert api.get(customer, "/me/summary").json()["activeTicket"] == ticket

    clock.advance_time(days=1)

    assert api.get(customer, "/me/summary").json()["activeTicket"] is None


def test_completed_visit_changes_the_next_expected_duration(queue, clock):
    serving_ticket = queue.create_serving_ticket()
    queue.create_ticket()
    assert queue.get_console()["entries"][-1]["durationMin"] == 45

    clock.advance_time(minutes=60)
    queue.send_action(serving_ticket, "complete")

    assert queue.get_console()["entries"][-1]["durationMin"] == 50


def test_requeue_removes_the_visit_from_the_expected_duration(queue, clock):
    ticket = queue.create_serving_ticket()
    clock.advance_time(minutes=60)
    queue.send_action(ticket, "complete")

    queue.send_action(ticket, "requeue")

    assert queue.get_console()["entries"][0]["durationMin"] == 45
