"""The search queries. They are built once, since building one takes longer than running it."""

from typing import Any

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    Integer,
    Numeric,
    Select,
    Subquery,
    Text,
    Uuid,
    all_,
    any_,
    bindparam,
    cast,
    column,
    func,
    literal,
    literal_column,
    select,
    table,
    true,
    tuple_,
    union_all,
)
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.types import TypeEngine
from sqlmodel import col

from crewlane.core.record_types import RecordType
from crewlane.projects.models import Project
from crewlane.search.sources import SOURCES
from crewlane.tickets.models import Ticket

EXCERPT_LEAD_LENGTH = 60
EXCERPT_LENGTH = 200

INSTANT = DateTime(timezone=True)
RESULT_COLUMN_TYPES: dict[str, TypeEngine[Any]] = {
    "record_type": Text(),
    "id": Uuid(),
    "created_at": INSTANT,
    "title": Text(),
    "excerpt": Text(),
    "detail": Text(),
    "status": Text(),
    "amount": Numeric(),
    "user_id": Uuid(),
    "channel_id": Uuid(),
    "starts_at": INSTANT,
}
# OFFSET 0 makes PostgreSQL run a subquery as it is written.
PLANNER_FENCE = literal_column("0", Integer)

RowSelect = Select[*tuple[Any, ...]]


def _select_results(record_type: RecordType, *, excerpt: Any) -> RowSelect:
    source = SOURCES[record_type]
    values = {
        "record_type": literal(record_type.value),
        "id": source.model.id,
        "created_at": source.model.created_at,
        "excerpt": excerpt,
        **source.columns,
    }
    columns = [
        cast(values.get(name), column_type).label(name)
        for name, column_type in RESULT_COLUMN_TYPES.items()
    ]
    return select(*columns).where(*source.conditions)


def _select_searchable_rows(record_type: RecordType) -> RowSelect:
    view = table(
        f"searchable_{SOURCES[record_type].model.__tablename__}",
        column("id", Uuid),
        column("created_at", INSTANT),
        column("content", Text),
    )
    cursor = tuple_(
        bindparam("before_created_at", type_=INSTANT), bindparam("before_id", type_=Uuid)
    )
    return select(view).where(
        literal(record_type.value) == any_(bindparam("record_types", type_=ARRAY(Text))),
        tuple_(view.c.created_at, view.c.id) < cursor,
    )


def _order_newest_first(rows: RowSelect) -> RowSelect:
    return rows.order_by(rows.selected_columns.created_at.desc(), rows.selected_columns.id.desc())


def _has_prefixes(content: ColumnElement[str]) -> ColumnElement[bool]:
    prefix_query = cast(bindparam("prefix_query", type_=Text), TSQUERY)
    return func.build_search_vector(content).bool_op("@@")(prefix_query)


def _select_matches(
    record_type: RecordType, candidates: Subquery, *conditions: ColumnElement[bool]
) -> RowSelect:
    """Keep the `candidates` that contain each word as typed, and that the member may read."""
    content = candidates.c.content
    normalized_content = func.normalize_search_text(content)
    match_position = func.strpos(normalized_content, bindparam("first_word", type_=Text))
    excerpt = func.substr(
        content, func.greatest(match_position - EXCERPT_LEAD_LENGTH, 1), EXCERPT_LENGTH
    )
    # LATERAL looks the candidates up in order, so the work stops at the limit.
    record = (
        _select_results(record_type, excerpt=excerpt)
        .where(col(SOURCES[record_type].model.id) == candidates.c.id)
        .correlate(candidates)
        .offset(PLANNER_FENCE)
        .lateral()
    )
    return (
        select(record)
        .select_from(candidates.join(record, true()))
        .where(normalized_content.like(all_(bindparam("patterns", type_=ARRAY(Text)))), *conditions)
        .order_by(candidates.c.created_at.desc(), candidates.c.id.desc())
        .limit(bindparam("limit", type_=Integer))
    )


def _select_indexed_matches(record_type: RecordType) -> RowSelect:
    rows = _select_searchable_rows(record_type)
    # Without the fence the planner scans by date, which takes seconds for a rare word.
    matches = rows.where(_has_prefixes(rows.selected_columns.content)).offset(PLANNER_FENCE)
    candidates = _order_newest_first(select(matches.subquery())).offset(PLANNER_FENCE)
    return _select_matches(record_type, candidates.subquery())


def _select_recent_matches(record_type: RecordType) -> RowSelect:
    rows = _order_newest_first(_select_searchable_rows(record_type))
    candidates = rows.limit(bindparam("recent_row_count", type_=Integer)).subquery()
    return _select_matches(record_type, candidates, _has_prefixes(candidates.c.content))


INDEXED_MATCHES = union_all(*map(_select_indexed_matches, RecordType))
RECENT_MESSAGE_MATCHES = _select_recent_matches(RecordType.MESSAGE)
# A key spans two tables, so no search index holds it.
TICKET_BY_KEY = _select_results(RecordType.TICKET, excerpt=Ticket.title).where(
    col(Ticket.project_id).in_(select(col(Project.id)).where(col(Project.key) == bindparam("key"))),
    col(Ticket.number) == bindparam("number"),
)
