"""Starts today's shifts and fills the demo's empty queues."""

import random
from contextlib import suppress
from datetime import datetime, timedelta

from dev.context import DevContext
from dev.demo import definitions, history
from dev.demo.visits import BranchDriver, create_idempotency_key, list_branch_drivers
from plait.errors.base import RefusalError
from plait.schemas.tickets import CompanionRequest, JoinQueueRequest
from plait.services.queue import joins, stylists

# Salons take these in turn.
WALK_IN_COUNTS = (3, 3, 0, 2)


def fill_empty_queues(context: DevContext, now: datetime) -> None:
    for salon_index, salon_name in enumerate(definitions.BRANCHES_BY_SALON_NAME):
        for branch_index, driver in enumerate(list_branch_drivers(context, salon_name)):
            context.clock.set_time(now)
            queue = driver.get_queue()
            if queue.entries or not queue.is_open:
                continue
            staff_ids = [stylist.id for stylist in queue.stylists]
            walk_in_count = WALK_IN_COUNTS[salon_index % len(WALK_IN_COUNTS)]
            _add_walk_ins(context, driver, walk_in_count, staff_ids[0], now)
            context.clock.set_time(now)
            for staff_id in staff_ids:
                start_shift(driver, staff_id)
            if salon_name == definitions.MAIN_SALON_NAME and branch_index == 0:
                _start_break(driver, staff_ids[-1])
                # A user may have paused the branch or left that member in a queue.
                with suppress(RefusalError):
                    _join_with_companion(driver, history.list_member_ids(context)[-1])


def start_shift(driver: BranchDriver, staff_id: str) -> None:
    stylists.set_shift(
        driver.context,
        actor_id=driver.owner_id,
        branch_id=driver.branch_id,
        staff_id=staff_id,
        is_on_shift=True,
    )


def _start_break(driver: BranchDriver, staff_id: str) -> None:
    stylists.start_break(
        driver.context,
        actor_id=driver.owner_id,
        branch_id=driver.branch_id,
        staff_id=staff_id,
        break_min=30,
    )


def _add_walk_ins(
    context: DevContext, driver: BranchDriver, ticket_count: int, staff_id: str, now: datetime
) -> None:
    """The stylist `staff_id` serves the first one."""
    for index, name in enumerate(random.sample(definitions.WALK_IN_NAMES, ticket_count)):
        context.clock.set_time(now - timedelta(minutes=4 * (ticket_count - index)))
        ticket_id = driver.add_walk_in(name, random.choice(driver.service_ids[:3]))
        if index == 0:
            driver.call_ticket(ticket_id, staff_id)
            driver.serve_ticket(ticket_id)


def _join_with_companion(driver: BranchDriver, user_id: str) -> None:
    request = JoinQueueRequest(
        queue_code=driver.queue_code,
        service_id=driver.service_ids[0],
        extra_service_ids=driver.service_ids[1:2],
        companions=[CompanionRequest(display_name="Tom", service_id=driver.service_ids[0])],
    )
    joins.join_queue(
        driver.context, create_idempotency_key(user_id), user_id=user_id, request=request
    )
