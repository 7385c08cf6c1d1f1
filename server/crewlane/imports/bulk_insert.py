from collections.abc import Mapping, Sequence
from typing import Any

from pydantic_core import to_json
from sqlmodel import SQLModel, text
from sqlmodel.ext.asyncio.session import AsyncSession


async def insert_rows(
    session: AsyncSession, table: type[SQLModel], rows: Sequence[Mapping[str, Any]]
) -> None:
    """Insert `rows` with one statement. Both executemany and a long VALUES list are slower."""
    fields: Mapping[str, Any] = table.model_fields
    defaults = {name: field for name, field in fields.items() if not field.is_required()}
    complete_rows = [
        {
            name: field.default_factory() if field.default_factory else field.default
            for name, field in defaults.items()
            if name not in row
        }
        | dict(row)
        for row in rows
    ]
    table_name, columns = table.__tablename__, ", ".join(f'"{name}"' for name in fields)
    statement = text(
        f"INSERT INTO {table_name} ({columns}) SELECT {columns}"
        f" FROM json_populate_recordset(NULL::{table_name}, CAST(:rows AS json))"
    )
    await (await session.connection()).execute(statement, {"rows": to_json(complete_rows).decode()})
