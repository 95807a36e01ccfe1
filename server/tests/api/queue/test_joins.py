from plait.models.members import Member
from plait.models.queue import QueueTicket
from plait.models.salons import Branch
from plait.models.staff import Staff
from tests.support.api_client import select_fields
from tests.support.queue import QueueDriver

FRIDAY_NIGHT = [{"weekday": 5, "opens_at": "18:00", "closes_at": "02:00"}]


def test_third_customer_gets_number_3_with_2_ahead(queue):
    queue.create_ticket()
    queue.create_ticket()

    assert select_fields(queue.create_ticket(), "number", "ahead", "status") == (3, 2, "waiting")


def test_called_tickets_count_as_ahead_and_serving_ones_do_not(queue):
    queue.create_serving_ticket()
    queue.create_called_ticket()

    assert select_fields(queue.create_ticket(), "ahead", "servingNumbers") == (1, [1])


def test_eta_divides_by_the_active_stylists_on_shift(queue, factory, salon):
    former_stylist = factory.create_staff(salon)
    for stylist in (salon.owner, factory.create_staff(salon), former_stylist):
        queue.set_shift(stylist)
    factory.update_row(Staff, former_stylist.staff_id, active=False)
    queue.create_ticket()

    assert queue.create_ticket()["etaMin"] == 15


def test_joining_makes_the_customer_a_member(queue, factory, salon, customer):
    queue.create_ticket(customer)

    assert factory.get_row(Member, (salon.id, customer.id))


def test_joining_publishes_the_branch_and_summary_channels(
    queue, salon, customer, published_channels
):
    queue.create_ticket(customer)

    assert published_channels == [f"branch:{salon.branch.id}", f"summary:{customer.id}"]


def test_typed_code_ignores_case_spaces_and_hyphens(queue, factory, salon, customer):
    factory.update_row(Branch, salon.branch.id, queue_code="ABCD2345")

    assert queue.join_queue(customer, queueCode=" abcd-23 45").status_code == 201


def test_unknown_code_is_refused_with_unknown_queue_code(queue, customer):
    assert queue.join_queue(customer, queueCode="00000000").json()["code"] == "unknown_queue_code"


def test_code_of_a_deactivated_branch_is_refused_with_unknown_queue_code(
    queue, factory, salon, customer
):
    factory.update_row(Branch, salon.branch.id, active=False)

    assert queue.join_queue(customer).json()["code"] == "unknown_queue_code"


def test_numbers_continue_past_midnight_until_closing(queue, factory, salon, customer, clock):
    factory.update_row(Branch, salon.branch.id, hours=FRIDAY_NIGHT)

    clock.set_time("2027-01-15T23:55+01:00")
    assert queue.create_ticket()["number"] == 1
    clock.set_time("2027-01-16T00:30+01:00")
    assert queue.create_ticket()["number"] == 2
    clock.set_time("2027-01-16T02:00+01:00")
    assert queue.join_queue(customer).json()["code"] == "branch_closed"


def test_pause_refuses_joins_until_the_queue_resumes(queue, customer):
    queue.set_pause(paused=True)
    assert queue.join_queue(customer).json()["code"] == "queue_paused"

    queue.set_pause(paused=False)
    assert queue.join_queue(customer).status_code == 201


def test_called_ticket_at_another_salon_blocks_a_join_and_is_named(api, queue, factory, customer):
    other_queue = QueueDriver(api, factory, factory.create_salon(name="Maison Ocre"))
    ticket = other_queue.create_called_ticket(customer)

    refusal = queue.join_queue(customer).json()

    assert refusal["code"] == "already_queued"
    assert refusal["details"] == {"ticketId": ticket["id"], "salonName": "Maison Ocre"}


def test_cancelling_allows_another_join_with_a_new_number(api, queue, customer):
    ticket = queue.create_called_ticket(customer)

    assert api.post(customer, f"/tickets/{ticket['id']}/cancel").json()["status"] == "cancelled"
    assert select_fields(queue.create_ticket(customer), "number", "ahead") == (2, 0)


def test_serving_ticket_cannot_be_cancelled(api, queue, customer):
    ticket = queue.create_serving_ticket(customer)

    response = api.post(customer, f"/tickets/{ticket['id']}/cancel")

    assert response.json()["code"] == "ticket_in_service"


def test_retry_with_the_same_key_returns_the_same_ticket(queue, factory, customer):
    tickets = [queue.create_ticket(customer, idempotency_key="join-1") for _ in range(2)]

    assert tickets[0] == tickets[1]
    assert len(factory.list_rows(QueueTicket)) == 1


def test_service_must_be_active_and_the_salons_own(queue, factory, salon, customer):
    for service in (factory.create_service(salon, active=False), factory.create_salon().service):
        response = queue.join_queue(customer, serviceId=service.id)

        assert response.json()["code"] == "service_not_offered"


def test_preferred_stylist_must_work_at_the_branch(queue, factory, salon, customer):
    stylist = factory.create_staff(salon, branch=factory.create_branch(salon))

    response = queue.join_queue(customer, preferredStaffId=stylist.staff_id)

    assert response.json()["code"] == "stylist_not_at_branch"


def test_preview_lists_only_active_services_and_stylists(queue, factory, salon):
    factory.create_service(salon, active=False)
    factory.create_staff(salon, active=False)
    queue.create_ticket()

    preview = queue.get_preview()

    assert select_fields(preview, "isOpen", "waitingCount", "etaMin") == (True, 1, 30)
    assert [service["name"] for service in preview["services"]] == ["Cut"]
    assert [stylist["displayName"] for stylist in preview["stylists"]] == ["Camille"]


def test_preview_and_ticket_omit_the_queue_code(queue, salon):
    assert salon.branch.queue_code not in str([queue.get_preview(), queue.create_ticket()])


def test_closed_date_refuses_joins(queue, factory, salon, customer):
    factory.update_row(Branch, salon.branch.id, closed_dates=["2027-01-11"])

    assert queue.join_queue(customer).json()["code"] == "branch_closed"


def test_full_queue_refuses_a_join_but_not_a_walk_in(api, queue, salon, customer):
    api.patch(salon.owner, f"/branches/{salon.branch.id}", {"maxWaitingCount": 1})
    queue.create_called_ticket()
    queue.create_ticket()

    assert queue.get_preview()["isFull"]
    assert queue.join_queue(customer).json()["code"] == "queue_full"
    assert queue.add_walk_in(displayName="Odile").status_code == 201


def test_refused_customer_cannot_join_until_the_next_branch_day(queue, customer, clock):
    queue.send_action(queue.create_ticket(customer), "remove", reason="Abuse", isRejoinRefused=True)

    clock.set_time("2027-01-12T03:59+01:00")
    assert queue.join_queue(customer).json()["code"] == "join_refused"
    clock.set_time("2027-01-12T04:00+01:00")
    assert queue.join_queue(customer).status_code == 201
