"""A figure is defined once, as a select of `FigureRow` columns, and then summed or listed."""

from typing import Any

from sqlalchemy import Numeric, ScalarSelect, SQLColumnExpression, func, literal
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from crewlane.core.record_types import RecordType

RowSelect = Select[*tuple[Any, ...]]


def select_rows(record_type: RecordType, **columns: SQLColumnExpression[Any]) -> RowSelect:
    """`record_id`, which the row opens, defaults to its `id`."""
    all_columns = {"record_type": literal(record_type.value), "record_id": columns["id"], **columns}
    return Select(*(column.label(name) for name, column in all_columns.items()))


def select_count(rows: RowSelect) -> ScalarSelect[Any]:
    return RowSelect(func.count()).select_from(rows.subquery()).scalar_subquery()


def select_total(rows: RowSelect) -> ScalarSelect[Any]:
    total = func.coalesce(func.sum(rows.subquery().c.amount), 0)
    return RowSelect(func.round(total, 2, type_=Numeric)).scalar_subquery()


async def fetch_values(session: AsyncSession, **values: ScalarSelect[Any]) -> dict[str, Any]:
    """Calculate several figures in one statement."""
    statement = RowSelect(*(value.label(name) for name, value in values.items()))
    return dict(zip(values, (await session.exec(statement)).one(), strict=True))
