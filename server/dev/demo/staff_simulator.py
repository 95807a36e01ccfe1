"""Acts as the staff of one demo salon, so that one person can try a whole visit."""

import random
import time
from contextlib import suppress
from threading import Thread

from dev.demo import definitions
from dev.demo.visits import BranchDriver, list_branch_drivers
from plait.context import AppContext
from plait.enums import TicketStatus
from plait.errors.base import AppError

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
    if all(entry.is_guest for entry in queue.entries):
        if len(queue.entries) < IDLE_TICKET_COUNT:
            driver.add_walk_in(random.choice(definitions.WALK_IN_NAMES), driver.service_ids[0])
        return

    entry = queue.entries[0]
    staff_id = queue.stylists[0].id
    if entry.status is TicketStatus.WAITING:
        driver.call_ticket(entry.id, staff_id)
    elif entry.is_guest:
        driver.pay_at_counter(driver.complete_and_bill_ticket(entry.id, staff_id))
    elif entry.status is TicketStatus.CALLED:
        driver.serve_ticket(entry.id)
    else:
        driver.complete_and_bill_ticket(entry.id, staff_id)
