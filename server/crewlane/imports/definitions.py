"""What a record type declares, for both import and export."""

from collections.abc import Awaitable, Callable, Iterable, Mapping, Sequence
from dataclasses import dataclass, replace
from dataclasses import field as dataclass_field
from datetime import date, datetime
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, SQLColumnExpression, true
from sqlmodel import SQLModel, func
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from crewlane.core.clock import get_current_time, get_day_start
from crewlane.core.date_formats import format_date
from crewlane.core.models import WorkspaceRecord
from crewlane.core.permissions import Permission
from crewlane.core.schemas import Text
from crewlane.events.models import EventType
from crewlane.imports.bulk_insert import insert_rows
from crewlane.imports.cells import CellParser, normalize_label
from crewlane.imports.schemas import ColumnFormat
from crewlane.workspaces.models import Membership

REQUIRED: Any = object()

RecordValues = dict[str, Any]


@dataclass(frozen=True)
class ListContext:
    session: AsyncSession
    membership: Membership
    # Set for tickets.
    project_id: UUID | None

    @property
    def workspace_id(self) -> UUID:
        return self.membership.workspace_id

    @property
    def time_zone(self) -> str:
        return self.membership.workspace.time_zone

    async def insert_rows(self, table: type[SQLModel], rows: Iterable[RecordValues]) -> None:
        if values := [{**row, "workspace_id": self.workspace_id} for row in rows]:
            await insert_rows(self.session, table, values)

    def build_local_date(self, instant: Any) -> ColumnElement[date]:
        return func.date(func.timezone(self.time_zone, instant))

    def get_past_instant(self, day: date | None) -> datetime:
        """Return the start of `day`, or now if `day` is missing or lies ahead."""
        now = get_current_time()
        return min(get_day_start(day, self.time_zone), now) if day else now


@dataclass(frozen=True)
class Choice:
    value: object
    label: str
    # Other spellings, separated by commas.
    aliases: str = ""


@dataclass(frozen=True)
class ImportField:
    name: str
    # Also the exported header.
    label: str
    # Other headers, separated by commas, best first.
    aliases: str
    # The pydantic type that the record's own routes validate with.
    value_type: Any = Text
    default: Any = REQUIRED
    parsers: Mapping[ColumnFormat, CellParser] = dataclass_field(default_factory=dict)
    choices: Sequence[Choice] | None = None
    load_choices: Callable[[ListContext], Awaitable[list[Choice]]] | None = None
    # Names `default`, and lets a value that matches no choice take it.
    fallback_label: str | None = None
    # Columns such as a first name, which `join_parts` combines with this field's own.
    parts: Sequence["ImportField"] = ()
    join_parts: Callable[..., str] | None = None

    @property
    def api_name(self) -> str:
        return to_camel(self.name)

    def format_value(self, value: object) -> str:
        if self.choices is not None:
            return next((choice.label for choice in self.choices if choice.value == value), "")
        if isinstance(value, date):
            return format_date(value)
        return "" if value is None else str(value)


@dataclass(frozen=True)
class RecordDefinition:
    table: type[WorkspaceRecord]
    fields: Sequence[ImportField]
    # Words that other tools put before a header, as in "Deal - Title".
    header_prefixes: Sequence[str]
    # Records that agree in these fields are the same record.
    key_names: Sequence[str]
    is_key_unique: bool
    # Holds the first key field. The database narrows the search for existing records by it.
    lookup_column: SQLColumnExpression[str]
    event_types: Sequence[EventType]
    # Selects one column for each field, under the field's name.
    select_records: Callable[[ListContext], Select[*tuple[Any, ...]]]
    insert_records: Callable[[ListContext, Sequence[RecordValues]], Awaitable[None]]
    read_permission: Permission | None = None
    write_permission: Permission | None = None
    export_condition: ColumnElement[bool] = dataclass_field(default_factory=true)


def list_spellings(item: Choice | ImportField) -> list[str]:
    return [
        spelling
        for text in (item.label, *item.aliases.split(","))
        if (spelling := normalize_label(text))
    ]


def list_mappable_fields(fields: Sequence[ImportField]) -> list[ImportField]:
    return [item for field in fields for item in (field, *field.parts)]


async def load_fields(definition: RecordDefinition, context: ListContext) -> list[ImportField]:
    """Return the fields with the workspace's own choices filled in."""
    return [
        replace(field, choices=await field.load_choices(context)) if field.load_choices else field
        for field in definition.fields
    ]


def select_fields(
    table: type[WorkspaceRecord],
    fields: Sequence[ImportField],
    context: ListContext,
    **expressions: ColumnElement[Any],
) -> Select[*tuple[Any, ...]]:
    """`expressions` supply the fields that are no columns of `table`."""
    columns = [
        expressions[field.name].label(field.name)
        if field.name in expressions
        else getattr(table, field.name)
        for field in fields
    ]
    return Select(*columns).where(table.workspace_id == context.workspace_id)
