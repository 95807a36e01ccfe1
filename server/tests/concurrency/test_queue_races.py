from functools import partial

from plait.models.queue import QueueTicket
from plait.models.salons import Branch
from plait.models.voice import VoiceReminder
from tests.support.concurrency import count_outcomes, retry_after_503, run_concurrently
from tests.support.queue import QueueDriver
from tests.support.statements import run_before_statement


def test_30_simultaneous_joins_get_numbers_1_to_30(queue, factory):
    customers = [factory.create_customer() for _ in range(30)]

    responses = run_concurrently(
        lambda customer: retry_after_503(lambda: queue.join_queue(customer)), customers
    )

    assert count_outcomes(responses) == {"success": 30}
    assert sorted(response.json()["number"] for response in responses) == list(range(1, 31))


def test_one_of_several_simultaneous_calls_succeeds(queue, factory, salon):
    ticket = queue.create_ticket()
    actors = [factory.create_staff(salon) for _ in range(6)]

    responses = run_concurrently(lambda actor: queue.call_ticket(ticket, actor=actor), actors)

    assert count_outcomes(responses) == {"success": 1, "ticket_already_called": 5}
    assert len(factory.list_rows(VoiceReminder)) == 1


def test_user_joining_several_branches_at_once_gets_one_ticket(api, factory, customer):
    queues = [QueueDriver(api, factory, factory.create_salon()) for _ in range(6)]

    responses = run_concurrently(lambda queue: queue.join_queue(customer), queues)

    assert count_outcomes(responses) == {"success": 1, "already_queued": 5}
    assert len(factory.list_rows(QueueTicket)) == 1


def test_requeue_is_refused_when_a_join_elsewhere_commits_during_it(
    api, queue, factory, database, customer
):
    ticket = queue.create_ticket(customer)
    queue.send_action(ticket, "remove", reason="Mistake")
    api.post(customer, f"/tickets/{ticket['id']}/dismiss")
    other_queue = QueueDriver(api, factory, factory.create_salon())

    with run_before_statement(database, "FROM users", lambda: other_queue.create_ticket(customer)):
        response = queue.send_action(ticket, "requeue")

    assert response.json()["code"] == "member_queued_elsewhere"
    assert len(factory.list_rows(QueueTicket, status="waiting")) == 1


def test_one_of_a_requeue_and_simultaneous_joins_elsewhere_succeeds(api, queue, factory, customer):
    ticket = queue.create_ticket(customer)
    queue.send_action(ticket, "remove", reason="Mistake")
    other_queues = [QueueDriver(api, factory, factory.create_salon()) for _ in range(2)]
    requests = [partial(other_queue.join_queue, customer) for other_queue in other_queues]
    requests.append(partial(queue.send_action, ticket, "requeue"))

    responses = run_concurrently(lambda send_request: send_request(), requests)

    assert count_outcomes(responses) in (
        {"success": 1, "already_queued": 2},
        {"success": 1, "already_queued": 1, "member_queued_elsewhere": 1},
    )
    assert len(factory.list_rows(QueueTicket, status="waiting")) == 1


def test_simultaneous_joins_stop_at_the_branchs_maximum(queue, factory, salon):
    factory.update_row(Branch, salon.branch.id, max_waiting_count=3)

    responses = run_concurrently(queue.join_queue, [factory.create_customer() for _ in range(8)])

    assert count_outcomes(responses) == {"success": 3, "queue_full": 5}
