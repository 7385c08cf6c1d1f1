"""Finds the newest records of one source that contain every word of a query."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Select,
    Subquery,
    Text,
    Uuid,
    cast,
    column,
    func,
    select,
    table,
    text,
    true,
    tuple_,
)
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.search.sources import Source

EXCERPT_LEAD_LENGTH = 60
EXCERPT_LENGTH = 200

# A bitmap that outgrows work_mem would have each candidate tokenised again. The settings last
# for the transaction.
_PARSE_QUERY = text(r"""
    SELECT normalize_search_text(:query), tsvector_to_array(build_search_vector(:query)),
        set_config('work_mem', '64MB', true), set_config('jit', 'off', true),
        set_config('max_parallel_workers_per_gather', '0', true)
""")


@dataclass(frozen=True)
class SearchTerms:
    words: list[str]
    # The index finds the records that have each token as a prefix. `words` then checks the order.
    prefix_query: str
    before: tuple[datetime, UUID] | None


async def parse_query(
    session: AsyncSession, *, query: str, before: tuple[datetime, UUID] | None
) -> SearchTerms:
    connection = await session.connection()
    normalized_query, tokens, *_ = (await connection.execute(_PARSE_QUERY, {"query": query})).one()
    prefixes = [_quote_token(token) + (":*" if token.isalnum() else "") for token in tokens]
    return SearchTerms(normalized_query.split(), " & ".join(prefixes), before)


async def find_indexed_matches(
    session: AsyncSession, *, source: Source, terms: SearchTerms, limit: int
) -> list[dict[str, Any]]:
    rows = _select_searchable_rows(source, terms)
    # OFFSET 0 keeps the planner from scanning by date, which takes seconds for a rare word.
    matches = rows.where(_has_prefixes(rows.selected_columns.content, terms)).offset(0).subquery()
    candidates = _order_newest_first(select(matches)).offset(0).subquery()
    return await _load_matches(session, candidates, source=source, terms=terms, limit=limit)


async def find_recent_matches(
    session: AsyncSession, *, source: Source, terms: SearchTerms, limit: int, row_count: int
) -> list[dict[str, Any]]:
    """Read only the newest `row_count` rows, which beats the index for a common word."""
    candidates = (
        _order_newest_first(_select_searchable_rows(source, terms)).limit(row_count).subquery()
    )
    return await _load_matches(
        session,
        candidates,
        _has_prefixes(candidates.c.content, terms),
        source=source,
        terms=terms,
        limit=limit,
    )


def select_results(source: Source, *, excerpt: Any) -> Select[*tuple[Any, ...]]:
    model = source.model
    columns = {"id": model.id, "created_at": model.created_at, "excerpt": excerpt, **source.columns}
    return select(*(value.label(name) for name, value in columns.items())).where(*source.conditions)


def _select_searchable_rows(source: Source, terms: SearchTerms) -> Select[*tuple[Any, ...]]:
    view = table(
        f"searchable_{source.model.__tablename__}",
        column("id", Uuid),
        column("created_at", DateTime(timezone=True)),
        column("content", Text),
    )
    if terms.before is None:
        return select(view)
    return select(view).where(tuple_(view.c.created_at, view.c.id) < terms.before)


def _order_newest_first(rows: Select[*tuple[Any, ...]]) -> Select[*tuple[Any, ...]]:
    return rows.order_by(rows.selected_columns.created_at.desc(), rows.selected_columns.id.desc())


def _has_prefixes(content: ColumnElement[str], terms: SearchTerms) -> ColumnElement[bool]:
    return func.build_search_vector(content).bool_op("@@")(cast(terms.prefix_query, TSQUERY))


async def _load_matches(
    session: AsyncSession,
    candidates: Subquery,
    *conditions: ColumnElement[bool],
    source: Source,
    terms: SearchTerms,
    limit: int,
) -> list[dict[str, Any]]:
    content = candidates.c.content
    positions = [func.strpos(func.normalize_search_text(content), word) for word in terms.words]
    excerpt = func.substr(
        content, func.greatest(positions[0] - EXCERPT_LEAD_LENGTH, 1), EXCERPT_LENGTH
    )
    # LATERAL looks each candidate up in order, so the work stops at `limit`.
    record = (
        select_results(source, excerpt=excerpt)
        .where(col(source.model.id) == candidates.c.id)
        .correlate(candidates)
        .offset(0)
        .lateral()
    )
    statement = (
        select(record)
        .select_from(candidates.join(record, true()))
        .where(*(position > 0 for position in positions), *conditions)
        .order_by(candidates.c.created_at.desc(), candidates.c.id.desc())
        .limit(limit)
    )
    connection = await session.connection()
    return [dict(row) for row in (await connection.execute(statement)).mappings()]


def _quote_token(token: str) -> str:
    escaped_token = token.replace("\\", "\\\\").replace("'", "''")
    return f"'{escaped_token}'"
