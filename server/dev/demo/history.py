"""Brings the demo up to the present with past visits at the main salon."""

import random
from contextlib import suppress
from datetime import date, datetime, timedelta

from sqlalchemy import func, select

from dev.context import DevContext
from dev.demo import definitions, sales
from dev.demo.visits import BranchDriver, list_branch_drivers
from plait.errors.base import RefusalError
from plait.models.orders import Order
from plait.models.users import User
from plait.rules.branch_time import get_branch_day, get_branch_day_start
from plait.services.common.unit_of_work import UnitOfWork, read_only

HISTORY_DAY_COUNT = 30
TIME_ZONE = "Europe/Paris"
# The first branch's visits on each weekday, from Monday. The other branches have a quarter.
VISIT_COUNTS = (1, 2, 2, 3, 4, 5, 2)
VISIT_INTERVAL = timedelta(minutes=70)
# An older visit has an order and no ticket, which takes less than half the time to create.
TICKET_HISTORY_DURATION = timedelta(days=7)


def create_missing_history(context: DevContext, now: datetime) -> None:
    """Add visits for each of the last HISTORY_DAY_COUNT days after a branch's latest payment."""
    member_ids = list_member_ids(context)
    today = get_branch_day(now, TIME_ZONE)
    drivers = list_branch_drivers(context, definitions.MAIN_SALON_NAME)
    is_new_day = bool(drivers) and _get_last_paid_day(context, drivers[0].branch_id) != today
    visits = []
    for driver in drivers:
        last_paid_day = _get_last_paid_day(context, driver.branch_id)
        for day in (today - timedelta(days=age) for age in range(HISTORY_DAY_COUNT)):
            if last_paid_day is None or day > last_paid_day:
                visit_count = VISIT_COUNTS[day.weekday()] // (1 if driver is drivers[0] else 4)
                visits += [(time, driver) for time in _list_visit_times(day, visit_count, now)]

    for joined_at, driver in sorted(visits, key=lambda visit: visit[0]):
        user_id = random.choice(member_ids)
        # A user may have closed the branch or left a member in a queue since the last start.
        with suppress(RefusalError):
            if now - joined_at < TICKET_HISTORY_DURATION:
                _create_visit(context, driver, user_id, joined_at)
            else:
                context.clock.set_time(joined_at)
                sales.sell_random_service(driver, user_id)
    if is_new_day:
        context.clock.set_time(now)
        with suppress(RefusalError):
            sales.add_one_sale_of_each_kind(drivers[0], user_id=member_ids[0])


def create_members_and_cards(context: DevContext) -> None:
    driver = list_branch_drivers(context, definitions.MAIN_SALON_NAME)[0]
    member_ids = list_member_ids(context)
    for user_id in member_ids:
        _create_visit(context, driver, user_id, context.clock.get_current_time())
    for index, user_id in enumerate(member_ids[:3]):
        driver.sell_card(user_id, driver.service_ids[2 - index], uses_total=6 + 2 * index)


def _list_visit_times(day: date, visit_count: int, now: datetime) -> list[datetime]:
    closing_time = get_branch_day_start(day, TIME_ZONE) + timedelta(hours=15)
    last_end = min(closing_time, now) - timedelta(minutes=random.randint(0, 20))
    return [last_end - VISIT_INTERVAL * (index + 1) for index in range(visit_count)]


def _create_visit(
    context: DevContext, driver: BranchDriver, user_id: str, joined_at: datetime
) -> None:
    context.clock.set_time(joined_at)
    ticket_id = driver.join_queue(user_id, random.choice(driver.service_ids))

    context.clock.set_time(joined_at + timedelta(minutes=random.choice((0, 0.5, 1, 9))))
    driver.call_ticket(ticket_id, random.choice(driver.staff_ids))

    context.clock.set_time(joined_at + timedelta(hours=1))
    sales.sell_random_visit(driver, ticket_id)


@read_only
def list_member_ids(work: UnitOfWork) -> list[str]:
    names = (definitions.CUSTOMER.display_name, *definitions.MEMBER_NAMES)
    statement = (
        select(User.id).where(User.display_name.in_(names)).order_by(User.id).limit(len(names))
    )
    return list(work.session.scalars(statement))


@read_only
def _get_last_paid_day(work: UnitOfWork, branch_id: str) -> date | None:
    return work.session.scalar(select(func.max(Order.paid_day)).where(Order.branch_id == branch_id))
