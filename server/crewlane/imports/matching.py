"""Finds the records that a file's rows already have."""

import asyncio
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from hashlib import sha256
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, Text, Uuid, any_, literal
from sqlmodel import col, func, or_, select

from crewlane.customers.models import build_name_key
from crewlane.imports.definitions import ListContext, RecordDefinition, RecordValues
from crewlane.imports.models import ImportedKey


@dataclass(frozen=True, slots=True)
class ValidRow:
    number: int
    key_hash: str
    values: RecordValues


class RecordKey(NamedTuple):
    key_hash: str
    record_id: UUID


@dataclass(frozen=True)
class Matches:
    by_current_key: set[RecordKey]
    by_imported_key: set[RecordKey]


def hash_key(values: Iterable[object]) -> str:
    texts = (build_name_key(str(value or "")) for value in values)
    return sha256("\n".join(texts).encode()).hexdigest()


async def find_matches(
    context: ListContext, definition: RecordDefinition, rows: Sequence[ValidRow]
) -> Matches:
    key_hashes = {row.key_hash for row in rows}
    imported_keys = await _list_imported_keys(context, key_hashes)
    candidates = await _list_candidates(
        context,
        definition,
        lookup_values={row.values[definition.key_names[0]] for row in rows},
        record_ids=[key.record_id for key in imported_keys],
    )
    current_keys = await asyncio.to_thread(
        lambda: [RecordKey(hash_key(values), record_id) for record_id, *values in candidates]
    )
    existing_ids = {key.record_id for key in current_keys}
    return Matches(
        by_current_key={key for key in current_keys if key.key_hash in key_hashes},
        by_imported_key={key for key in imported_keys if key.record_id in existing_ids},
    )


async def save_imported_keys(context: ListContext, keys: Iterable[RecordKey]) -> None:
    await context.insert_rows(ImportedKey, (key._asdict() for key in keys))


async def _list_imported_keys(context: ListContext, key_hashes: set[str]) -> list[RecordKey]:
    statement = select(ImportedKey.key_hash, ImportedKey.record_id).where(
        ImportedKey.workspace_id == context.workspace_id,
        col(ImportedKey.key_hash) == any_(literal(list(key_hashes), ARRAY(Text))),
    )
    return [RecordKey(*row) for row in await context.session.exec(statement)]


async def _list_candidates(
    context: ListContext,
    definition: RecordDefinition,
    *,
    lookup_values: set[str],
    record_ids: list[UUID],
) -> Sequence[Any]:
    """Return the id and key fields of each record in `lookup_values` or `record_ids`."""
    table = definition.table
    spellings = literal([*lookup_values.union(map(build_name_key, lookup_values))], ARRAY(Text))
    statement = (
        definition.select_records(context)
        .with_only_columns(col(table.id), *(getattr(table, name) for name in definition.key_names))
        .where(
            or_(
                func.lower(definition.lookup_column).in_(
                    select(func.lower(func.unnest(spellings)))
                ),
                col(table.id).in_(select(func.unnest(literal(record_ids, ARRAY(Uuid))))),
            )
        )
        .order_by(None)
    )
    connection = await context.session.connection()
    # PostgreSQL hashes a subquery only if it fits in work_mem, and else scans it for each record.
    await connection.execute(select(func.set_config("work_mem", "64MB", True)))
    return (await connection.execute(statement)).all()
