from collections.abc import Sequence
from typing import Any


def convert_rows_to_dicts(rows: Sequence[Any]) -> list[dict[str, Any]]:
    """Pydantic reads a dict ten times faster than it reads the attributes of a `Row`."""
    column_names = rows[0]._fields if rows else ()
    return [dict(zip(column_names, row, strict=True)) for row in rows]
