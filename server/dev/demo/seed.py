from datetime import timedelta

from dev import databases
from dev.context import DevContext
from dev.demo import accounting, history, queues, setup, visit_notes


def seed_demo(context: DevContext) -> None:
    """Create the demo on the first start, and extend it to the present on each later one."""
    now = context.clock.get_current_time()
    is_first_start = not databases.is_seeded(context.database)
    if is_first_start:
        print("Creating the demo data.", flush=True)
        context.clock.set_time(now - timedelta(days=history.HISTORY_DAY_COUNT + 1))
        setup.create_accounts_and_salons(context)
        accounting.set_price_list_and_tax(context)
        history.create_members_and_cards(context)
        context.mailer.emails.clear()
        databases.mark_seeded(context.database)
    history.create_missing_history(context, now)
    if is_first_start:
        visit_notes.add_visit_notes(context, history.list_member_ids(context))
    accounting.close_past_days(context, now)
    queues.fill_empty_queues(context, now)
    context.clock.reset_time()
