"""Keyset pagination."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from functools import cache
from types import GenericAlias
from typing import Any, Generic, TypeVar

from pydantic import TypeAdapter, field_validator
from pydantic_core import to_json
from sqlalchemy import Row, SQLColumnExpression, TypeDecorator, literal, tuple_
from sqlalchemy.types import TypeEngine
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select, SelectOfScalar

from crewlane.core.errors import ProtocolError
from crewlane.core.rows import convert_rows_to_dicts
from crewlane.core.schemas import ApiModel

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 100

ItemT = TypeVar("ItemT")


class Page(ApiModel, Generic[ItemT]):
    """Subclass it per item type, so that the generated client has a readable type name."""

    items: list[ItemT]
    next_cursor: str | None

    @field_validator("items", mode="before")
    @classmethod
    def convert_rows(cls, items: Sequence[Any]) -> Sequence[Any]:
        return convert_rows_to_dicts(items) if items and isinstance(items[0], Row) else items


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


@dataclass(frozen=True)
class RowPage(Generic[ItemT]):
    items: Sequence[ItemT]
    next_cursor: str | None


def encode_cursor(sort_values: Sequence[object]) -> str:
    return urlsafe_b64encode(to_json(sort_values)).decode()


def decode_cursor(cursor: str, value_types: tuple[type, ...]) -> tuple[Any, ...]:
    try:
        return _get_cursor_adapter(value_types).validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise ProtocolError(f"cursor={cursor!r} is not a cursor of this list") from error


async def fetch_page(
    session: AsyncSession,
    statement: SelectOfScalar[ItemT] | Select[*tuple[Any, ...]],
    *,
    page: PageRequest,
    order_by: Sequence[SQLColumnExpression[Any]],
    is_descending: bool = False,
    get_sort_values: Callable[[Any], Sequence[object]] | None = None,
    parameters: Mapping[str, object] | None = None,
) -> RowPage[ItemT]:
    """Return the rows of `statement` that follow `page.cursor`.

    `order_by` must be unique and not null. Pass `get_sort_values` unless each of its columns is
    an attribute of the row.
    """
    sort_key = tuple_(*order_by)
    columns = list(sort_key.clauses)
    if page.cursor is not None:
        values = decode_cursor(page.cursor, tuple(_get_value_type(c.type) for c in columns))
        position = tuple_(*(literal(v, c.type) for v, c in zip(values, columns, strict=True)))
        statement = statement.where(sort_key < position if is_descending else sort_key > position)
    ordering = [column.desc() if is_descending else column.asc() for column in columns]
    result = await session.exec(
        statement.order_by(*ordering).limit(page.limit + 1), params=parameters
    )
    rows: Sequence[Any] = result.all()
    if len(rows) <= page.limit:
        return RowPage(items=rows, next_cursor=None)
    last_row = rows[page.limit - 1]
    sort_values = (
        get_sort_values(last_row)
        if get_sort_values
        else [getattr(last_row, str(column.key)) for column in columns]
    )
    return RowPage(items=rows[: page.limit], next_cursor=encode_cursor(sort_values))


@cache
def _get_cursor_adapter(value_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    tuple_type: Any = GenericAlias(tuple, value_types)
    return TypeAdapter(tuple_type)


def _get_value_type(column_type: TypeEngine[Any]) -> type:
    if isinstance(column_type, TypeDecorator):
        return column_type.impl_instance.python_type
    return column_type.python_type
