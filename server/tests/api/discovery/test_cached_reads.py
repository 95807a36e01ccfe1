import re
from datetime import date

import pytest
from sqlalchemy import event, select, update

from plait.enums import SalonStatus, TicketStatus
from plait.interfaces import ALL_CHANNELS
from plait.models.coupons import Coupon
from plait.models.queue import QueueTicket, TicketService
from plait.models.salons import Branch, Salon, Service, StaffPrice
from plait.models.settlement import SalonAccount
from plait.models.staff import Staff, StaffAssignment
from plait.models.users import User
from plait.services.common.change_tracking import PUBLIC_TABLE_NAMES
from plait.services.common.unit_of_work import read_only
from plait.services.discovery.branch_statuses import get_public_queues
from tests.support.api_client import select_fields
from tests.support.discovery import ORIGIN
from tests.support.orders import pay_order, send_order
from tests.support.queue import QueueDriver
from tests.support.statements import list_statements


@pytest.fixture
def salon(api, factory):
    """A salon that has a row in every public table."""
    salon = factory.create_salon()
    staff_price = {"price_cents": 9000, "member_price_cents": 7000}
    factory.insert_row(
        StaffPrice(service_id=salon.service.id, staff_id=salon.owner.staff_id, **staff_price)
    )
    factory.update_row(Staff, salon.owner.staff_id, is_public=True)
    factory.create_coupon(salon, valid_to=date(2027, 1, 11))
    queue = QueueDriver(api, factory, salon)
    queue.set_shift(salon.owner)
    queue.create_ticket()
    return salon


def get_page(api, salon):
    return api.get(None, f"/salons/{salon.id}").json()


def get_status(api, salon):
    return get_page(api, salon)["branch"]["status"]


def read_public_data(api, salon):
    nearby = api.get(None, "/salons/nearby", params=ORIGIN)
    return get_page(api, salon), nearby.json(), api.get(None, "/cities").json()


def update_without_event(context, model, **columns):
    with context.database.write_engine.begin() as connection:
        connection.execute(update(model).values(**columns))


def test_repeated_page_runs_no_statement(api, context, salon):
    get_page(api, salon)

    assert list_statements(context, lambda: get_page(api, salon)) == []


def test_page_stays_cached_after_writes_to_another_salon(api, context, factory, salon):
    get_page(api, salon)

    QueueDriver(api, factory, factory.create_salon()).create_serving_ticket()

    assert list_statements(context, lambda: get_page(api, salon)) == []


def test_loaders_read_exactly_the_tracked_tables(api, context, salon):
    sql = " ".join(list_statements(context, lambda: read_public_data(api, salon)))

    assert set(re.findall(r"(?:FROM|JOIN) \(?([a-z_]+)", sql)) == PUBLIC_TABLE_NAMES


@pytest.mark.parametrize(
    ("model", "attribute", "value"),
    [
        (Branch, "city", "Lyon"),
        (Branch, "paused", True),
        (Coupon, "active", False),
        (QueueTicket, "status", TicketStatus.CANCELLED),
        (Salon, "status", SalonStatus.SUSPENDED),
        (SalonAccount, "credit_limit_cents", 100_000),
        (Service, "active", False),
        (Service, "duration_min", 10),
        (Staff, "categories", []),
        (StaffAssignment, "shift_day", None),
        (StaffPrice, "price_cents", 9500),
        (User, "display_name", "Odile"),
    ],
)
def test_read_after_a_write_equals_an_uncached_read(
    api, context, factory, salon, model, attribute, value
):
    previous_data = read_public_data(api, salon)

    def update_rows(work):
        for row in work.session.scalars(select(model)):
            setattr(row, attribute, value)

    factory.run_transaction(update_rows)

    data = read_public_data(api, salon)
    context.public_cache.evict_channel(ALL_CHANNELS)
    assert previous_data != data == read_public_data(api, salon)


def test_service_added_to_a_ticket_lengthens_the_cached_wait(api, factory, salon):
    [ticket], service = factory.list_rows(QueueTicket), factory.create_service(salon)
    prices = {"price_cents": 0, "member_price_cents": 0, "staff_prices": {}}
    assert get_status(api, salon)["nextCallMin"] == 45

    factory.insert_row(
        TicketService(ticket_id=ticket.id, service_id=service.id, sort_index=1, **prices)
    )

    assert get_status(api, salon)["nextCallMin"] == 90


def test_bulk_statement_evicts_the_page(api, factory, salon):
    get_page(api, salon)

    factory.run_transaction(lambda work: work.session.execute(update(Salon).values(name="Lune")))

    assert get_page(api, salon)["salon"]["name"] == "Lune"


def test_commit_whose_reply_is_lost_evicts_the_page(api, context, factory, salon):
    get_page(api, salon)

    def commit_and_raise(connection):
        connection.connection.commit()
        raise ConnectionResetError

    def rename_salon(work):
        work.get_row(Salon, salon.id).name = "Lune"
        event.listen(work.session.connection(), "commit", commit_and_raise)

    with pytest.raises(ConnectionResetError):
        factory.run_transaction(rename_salon)

    assert get_page(api, salon)["salon"]["name"] == "Lune"


def test_row_that_a_request_read_before_an_eviction_is_not_cached(api, context, factory, salon):
    def pause_branch(work):
        work.get_row(Branch, salon.branch.id).paused = True

    @read_only
    def load_queue_after_pause(work):
        branch = work.get_row(Branch, salon.branch.id)
        factory.run_transaction(pause_branch)
        get_public_queues(work, [branch.id])

    load_queue_after_pause(context)

    assert get_status(api, salon)["paused"]


def test_each_branch_has_its_own_queue(api, factory, salon):
    factory.create_branch(salon)

    items = api.get(None, "/salons/nearby", params=ORIGIN).json()["items"]

    assert [item["status"]["nextCallMin"] for item in items] == [45, None]


def test_cached_tickets_and_shifts_end_at_0400(api, clock, salon):
    statuses = []
    for local_time in ("03:59", "04:00"):
        clock.set_time(f"2027-01-12T{local_time}+01:00")
        statuses.append(select_fields(get_status(api, salon), "waitingCount", "nextCallMin"))

    assert statuses == [(1, 45), (0, None)]


def test_cached_coupon_expires_at_midnight(api, clock, salon):
    assert len(get_page(api, salon)["coupons"]) == 1

    clock.set_time("2027-01-12T00:00+01:00")

    assert get_page(api, salon)["coupons"] == []


def test_cached_branch_closes_on_time(api, clock, factory):
    salon = factory.create_salon(hours=[{"weekday": 1, "opens_at": "09:00", "closes_at": "12:01"}])
    assert get_status(api, salon)["isOpen"]

    clock.advance_time(minutes=1)

    assert not get_status(api, salon)["isOpen"]


def test_join_ignores_the_cached_pause_switch(api, context, queue, salon, customer):
    get_page(api, salon)
    update_without_event(context, Branch, paused=True)

    assert not get_status(api, salon)["paused"]
    assert queue.join_queue(customer).json()["code"] == "queue_paused"


def test_payment_ignores_the_cached_price(api, context, factory, salon):
    customer = factory.create_customer(balance_cents=10_000)
    factory.create_member(salon, customer)
    get_page(api, salon)
    update_without_event(context, StaffPrice, member_price_cents=1000)

    pay_order(api, customer, send_order(api, salon, customer).json()["id"])

    assert factory.get_balance(customer) == 9000


def test_permission_ignores_the_cached_staff(api, context, salon):
    get_page(api, salon)
    update_without_event(context, Staff, active=False)

    assert len(get_page(api, salon)["stylists"]) == 1
    assert api.get(salon.owner, f"/branches/{salon.branch.id}/queue").status_code == 404
