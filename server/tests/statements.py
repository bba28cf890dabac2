from collections.abc import Callable

from sqlalchemy import event

from myna.database import get_engine


def count_statements(action: Callable[[], object]) -> int:
    """Return the number of SQL statements that `action` executes; a bulk insert is one."""
    statements = []

    def record_statement(statement: str, **_: object) -> None:
        statements.append(statement)

    event.listen(get_engine(), "before_cursor_execute", record_statement, named=True)
    try:
        action()
    finally:
        event.remove(get_engine(), "before_cursor_execute", record_statement)
    return len(statements)
