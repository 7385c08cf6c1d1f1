from enum import StrEnum
from typing import Any

from sqlalchemy import ARRAY, Select, String, func, literal, select, true
from sqlalchemy.orm import Mapped


def select_per_value(
    statement: Select[*tuple[Any, ...]], column: Mapped[Any], values: type[StrEnum]
) -> Select[*tuple[Any, ...]]:
    """Run `statement` for each of the `values` of `column`. Each row starts with its value.

    Unlike GROUP BY, this reads each value's index range and hashes nothing, and an aggregate
    gives a row for a value without records too.
    """
    value_table = (
        func.unnest(literal([value.value for value in values], ARRAY(String)))
        .table_valued("column_value")
        .render_derived()
    )
    rows = statement.where(column == value_table.c.column_value).lateral()
    return select(value_table.c.column_value, rows).join_from(value_table, rows, true())
