from sqlalchemy import event


def count_statements(context, action):
    """Return the number of SQL statements that run while `action` does."""
    statements = []
    engines = (context.database.read_engine, context.database.write_engine)

    def record_statement(connection, cursor, statement, *_):
        statements.append(statement)

    for engine in engines:
        event.listen(engine, "before_cursor_execute", record_statement)
    try:
        action()
    finally:
        for engine in engines:
            event.remove(engine, "before_cursor_execute", record_statement)
    return len(statements)
