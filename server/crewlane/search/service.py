import re
from dataclasses import dataclass, replace
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.chat.access import get_conversation
from crewlane.chat.models import Message
from crewlane.core.pagination import PageRequest, decode_cursor, encode_cursor
from crewlane.core.record_types import RecordType, get_readable_record_types
from crewlane.projects.models import Project
from crewlane.search.matching import (
    SearchTerms,
    find_indexed_matches,
    find_recent_matches,
    parse_query,
    select_results,
)
from crewlane.search.schemas import SearchPage, SearchResult
from crewlane.search.sources import Source, get_source
from crewlane.tickets.models import Ticket
from crewlane.workspaces.models import Membership

OVERVIEW_RESULTS_PER_TYPE = 4
# A word in more than about one message in this many is found without the index.
RECENT_MESSAGES_PER_RESULT = 120
TICKET_KEY_PATTERN = re.compile(r"([A-Z0-9]{1,5})-([0-9]{1,9})")


@dataclass(frozen=True)
class SearchRequest:
    query: str
    record_types: list[RecordType]
    channel_id: UUID | None
    page: PageRequest


async def search_records(
    session: AsyncSession, *, membership: Membership, request: SearchRequest
) -> SearchPage:
    """Without a filter, return the newest few of each type. With one, page through its matches."""
    page = request.page
    before = decode_cursor(page.cursor, (datetime, UUID)) if page.cursor else None
    sources = await _get_sources(session, membership=membership, request=request)
    terms = await parse_query(session, query=request.query, before=before)
    is_overview = not request.record_types and request.channel_id is None
    limit = OVERVIEW_RESULTS_PER_TYPE if is_overview else page.limit
    items: list[SearchResult] = []
    truncated_types = []
    for record_type, source in sources.items() if terms.words else ():
        results = await _find_results(
            session, record_type, source=source, terms=terms, limit=limit + 1
        )
        items += results[:limit]
        if len(results) > limit:
            truncated_types.append(record_type)
    if is_overview:
        return SearchPage(items=items, next_cursor=None, truncated_types=truncated_types)
    has_more = bool(truncated_types) or len(items) > limit
    items = sorted(items, key=_get_sort_key, reverse=True)[:limit]
    return SearchPage(
        items=items,
        next_cursor=encode_cursor(_get_sort_key(items[-1])) if has_more else None,
        truncated_types=[],
    )


def _get_sort_key(result: SearchResult) -> tuple[datetime, UUID]:
    return result.created_at, result.id


async def _get_sources(
    session: AsyncSession, *, membership: Membership, request: SearchRequest
) -> dict[RecordType, Source]:
    if request.channel_id is not None:
        await get_conversation(session, membership=membership, channel_id=request.channel_id)
        is_in_channel = col(Message.channel_id) == request.channel_id
        return {
            RecordType.MESSAGE: replace(
                get_source(RecordType.MESSAGE, membership), conditions=(is_in_channel,)
            )
        }
    return {
        record_type: get_source(record_type, membership)
        for record_type in get_readable_record_types(membership.permissions)
        if record_type in (request.record_types or list(RecordType))
    }


async def _find_results(
    session: AsyncSession,
    record_type: RecordType,
    *,
    source: Source,
    terms: SearchTerms,
    limit: int,
) -> list[SearchResult]:
    rows = []
    if record_type == RecordType.MESSAGE:
        rows = await find_recent_matches(
            session,
            source=source,
            terms=terms,
            limit=limit,
            row_count=limit * RECENT_MESSAGES_PER_RESULT,
        )
    if len(rows) < limit:
        rows = await find_indexed_matches(session, source=source, terms=terms, limit=limit)
    if record_type == RecordType.TICKET and terms.before is None:
        rows = await _find_ticket_by_key(session, source=source, terms=terms) + rows
    rows_by_id = {row["id"]: row for row in rows}
    return [SearchResult(record_type=record_type, **row) for row in rows_by_id.values()]


async def _find_ticket_by_key(
    session: AsyncSession, *, source: Source, terms: SearchTerms
) -> list[dict[str, Any]]:
    """A key spans two tables, so no index holds it."""
    key = TICKET_KEY_PATTERN.fullmatch(" ".join(terms.words).upper())
    if key is None:
        return []
    statement = select_results(source, excerpt=Ticket.title).where(
        col(Ticket.project_id).in_(select(Project.id).where(Project.key == key[1])),
        col(Ticket.number) == int(key[2]),
    )
    connection = await session.connection()
    return [dict(row) for row in (await connection.execute(statement)).mappings()]
