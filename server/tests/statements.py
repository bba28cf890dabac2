from collections.abc import Callable

from sqlalchemy import Engine, event


def count_statements(action: Callable[[], object]) -> int:
    """Return the number of SQL statements that `action` executes; a bulk insert is one."""
    statements = []

    def record_statement(statement: str, **_: object) -> None:
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement, named=True)
    try:
        action()
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)
    return len(statements)
