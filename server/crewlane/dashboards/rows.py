"""A figure is defined once, as a select of `FigureRow` columns, and then summed or listed."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Numeric, ScalarSelect, SQLColumnExpression, func, literal
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from crewlane.core.record_types import RecordType
from crewlane.dashboards.scope import Scope

RowSelect = Select[*tuple[Any, ...]]


def select_values(**columns: SQLColumnExpression[Any]) -> RowSelect:
    return RowSelect(*(column.label(name) for name, column in columns.items()))


def select_rows(record_type: RecordType, **columns: SQLColumnExpression[Any]) -> RowSelect:
    """`record_id`, which the row opens, defaults to its `id`."""
    columns.setdefault("record_id", columns["id"])
    return select_values(record_type=literal(record_type.value), **columns)


def select_count(rows: RowSelect) -> ScalarSelect[Any]:
    return RowSelect(func.count()).select_from(rows.subquery()).scalar_subquery()


def select_total(rows: RowSelect) -> ScalarSelect[Any]:
    total = func.coalesce(func.sum(rows.subquery().c.amount), 0)
    return RowSelect(func.round(total, 2, type_=Numeric)).scalar_subquery()


async def fetch_rows(session: AsyncSession, statement: RowSelect, *, scope: Scope) -> Sequence[Any]:
    return (await (await session.connection()).execute(statement, scope.parameters)).all()
