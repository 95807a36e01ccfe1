from datetime import timedelta

from plait.models.queue import QueueTicket
from tests.support.reports import TODAY, get_salon_report


def get_report(api, salon):
    return get_salon_report(api, salon, "reports/queue", fromDate=TODAY, toDate=TODAY)


def test_metrics_are_null_without_tickets(api, salon):
    report = get_report(api, salon)

    assert (
        report["averageWaitMin"] is report["noShowPercent"] is report["withinWindowPercent"] is None
    )
    assert report["hours"] == []


def test_no_show_rate_ignores_tickets_that_are_still_waiting(api, salon, queue, clock):
    tickets = [queue.create_called_ticket() for _ in range(4)]
    queue.create_ticket()
    clock.advance_time(minutes=10)
    for ticket, action in zip(tickets, ["no-show", *["complete"] * 3], strict=True):
        queue.send_action(ticket, action).raise_for_status()

    assert get_report(api, salon)["noShowPercent"] == 25


def test_expired_serving_ticket_counts_as_served_without_the_job(api, salon, queue, clock):
    queue.create_serving_ticket()
    clock.advance_time(days=1)

    assert get_report(api, salon)["servedCount"] == 1


def test_within_window_percent_excludes_early_and_late_calls(api, factory, salon, queue, clock):
    for wait_min in (9, 10, 20, 21):
        ticket = queue.create_ticket()
        factory.update_row(
            QueueTicket,
            ticket["id"],
            quoted_window_start=factory.now + timedelta(minutes=10),
            quoted_window_end=factory.now + timedelta(minutes=20),
        )
        clock.advance_time(minutes=wait_min)
        queue.call_ticket(ticket)

    report = get_report(api, salon)

    assert (report["withinWindowPercent"], report["averageWaitMin"]) == (50, 15)


def test_hours_are_local_and_continue_past_midnight(api, salon, queue, clock):
    for time in ("11T23:10", "11T23:50", "12T01:30"):
        clock.set_time(f"2027-01-{time}+01:00")
        queue.create_ticket()

    hours = get_report(api, salon)["hours"]

    assert [(row["hour"], row["ticketCount"]) for row in hours] == [(23, 2), (0, 0), (1, 1)]
