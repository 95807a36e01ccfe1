from plait.models.queue import QueueTicket
from plait.models.voice import VoiceReminder
from tests.support.concurrency import count_outcomes, run_concurrently
from tests.support.queue import QueueDriver


def test_30_simultaneous_joins_get_numbers_1_to_30(queue, factory):
    customers = [factory.create_customer() for _ in range(30)]

    responses = run_concurrently(queue.join_queue, customers)

    assert count_outcomes(responses) == {"success": 30}
    assert sorted(response.json()["number"] for response in responses) == list(range(1, 31))


def test_one_of_several_simultaneous_calls_succeeds(queue, factory, salon):
    ticket = queue.create_ticket()
    callers = [factory.create_staff(salon) for _ in range(6)]

    responses = run_concurrently(lambda caller: queue.call_ticket(ticket, actor=caller), callers)

    assert count_outcomes(responses) == {"success": 1, "ticket_already_called": 5}
    assert len(factory.list_rows(VoiceReminder)) == 1


def test_user_joining_several_branches_at_once_gets_one_ticket(api, factory, customer):
    queues = [QueueDriver(api, factory, factory.create_salon()) for _ in range(6)]

    responses = run_concurrently(lambda queue: queue.join_queue(customer), queues)

    assert count_outcomes(responses) == {"success": 1, "already_queued": 5}
    assert len(factory.list_rows(QueueTicket)) == 1
