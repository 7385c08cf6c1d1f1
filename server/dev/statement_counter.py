from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

from sqlalchemy import Engine, event


@contextmanager
def record_statements() -> Iterator[list[str]]:
    """Collect the SQL statements that this process runs inside the block."""
    statements: list[str] = []

    def record_statement(statement: str, **_arguments: Any) -> None:
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)
