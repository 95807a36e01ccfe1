"""Acts as the staff of one demo salon, so that one person can try a whole visit."""

import random
import time
from contextlib import suppress
from threading import Thread

from dev.demo import definitions
from dev.demo.queues import start_shift
from dev.demo.visits import BranchDriver, list_branch_drivers
from plait.context import AppContext
from plait.enums import TicketStatus
from plait.errors.base import AppError
from plait.schemas.checkout import CreateOrderRequest, OrderDraftQuery, OrderLineRequest
from plait.schemas.queue import QueueEntryResponse
from plait.services.orders import checkout

STEP_INTERVAL_SECONDS = 5
IDLE_TICKET_COUNT = 3


def start_staff_simulator(context: AppContext) -> None:
    Thread(target=_run_steps, args=(context,), daemon=True).start()


def _run_steps(context: AppContext) -> None:
    while True:
        time.sleep(STEP_INTERVAL_SECONDS)
        for driver in list_branch_drivers(context, definitions.SIMULATED_SALON_NAME):
            # The customer may cancel between this step's read and its write.
            with suppress(AppError):
                perform_next_step(driver)


def perform_next_step(driver: BranchDriver) -> None:
    """Advance the first ticket while an account holder is queued; otherwise refill the queue."""
    queue = driver.get_queue()
    staff_id = queue.stylists[0].id
    if not queue.stylists[0].is_on_shift:
        start_shift(driver, staff_id)
    if all(_is_walk_in(entry) for entry in queue.entries):
        if len(queue.entries) < IDLE_TICKET_COUNT:
            driver.add_walk_in(random.choice(definitions.WALK_IN_NAMES), driver.service_ids[0])
        return

    entry = queue.entries[0]
    if entry.status is TicketStatus.WAITING:
        driver.call_ticket(entry.id, staff_id)
    elif _is_walk_in(entry):
        driver.pay_at_counter(driver.complete_ticket_and_create_order(entry.id, staff_id))
    elif entry.status is TicketStatus.CALLED:
        driver.serve_ticket(entry.id)
    else:
        driver.complete_ticket(entry.id)
        if all(other.holder_user_id != entry.holder_user_id for other in queue.entries[1:]):
            _create_party_order(driver, entry, staff_id)


def _create_party_order(driver: BranchDriver, entry: QueueEntryResponse, staff_id: str) -> None:
    """Create an order from the draft: every service of the holder and their companions."""
    query = OrderDraftQuery(user_id=entry.holder_user_id, ticket_id=entry.id)
    draft = checkout.get_order_draft(
        driver.context, actor_id=driver.owner_id, branch_id=driver.branch_id, query=query
    )
    request = CreateOrderRequest(
        branch_id=driver.branch_id,
        user_id=draft.user_id,
        staff_id=staff_id,
        ticket_ids=[ticket.id for ticket in draft.tickets],
        lines=[OrderLineRequest.model_validate(line) for line in draft.lines],
    )
    driver.create_order(request)


def _is_walk_in(entry: QueueEntryResponse) -> bool:
    return entry.is_guest and entry.holder_number is None
