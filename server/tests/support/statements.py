"""Observes and interrupts the SQL statements of a request."""

from contextlib import contextmanager
from traceback import walk_stack

from sqlalchemy import event

ANY_STATEMENT = ""


@contextmanager
def listen_to_engine(engine, event_name, listener):
    event.listen(engine, event_name, listener)
    try:
        yield
    finally:
        event.remove(engine, event_name, listener)


@contextmanager
def run_before_statement(database, sql_fragment, action):
    """Call `action` once, when a transaction is about to run SQL that has `sql_fragment`."""
    pending_actions = [action]

    def run_pending_action(connection, cursor, statement, *_):
        if pending_actions and sql_fragment in " ".join(statement.split()):
            pending_actions.pop()()

    with listen_to_engine(database.write_engine, "before_cursor_execute", run_pending_action):
        yield
    assert not pending_actions, f"No statement contained {sql_fragment!r}"


def is_in_scheduled_job():
    return any("apscheduler" in frame.f_code.co_filename for frame, _ in walk_stack(None))


def count_statements(context, action):
    return len(list_statements(context, action))


def list_statements(context, action):
    """Return the SQL statements that run while `action` does, except those of jobs."""
    statements = []

    def record_statement(connection, cursor, statement, *_):
        if not is_in_scheduled_job():
            statements.append(statement)

    with (
        listen_to_engine(context.database.read_engine, "before_cursor_execute", record_statement),
        listen_to_engine(context.database.write_engine, "before_cursor_execute", record_statement),
    ):
        action()
    return statements
