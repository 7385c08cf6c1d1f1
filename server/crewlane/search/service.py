import re
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Executable
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.chat.access import get_conversation
from crewlane.core.clock import get_today
from crewlane.core.pagination import PageRequest, decode_cursor, encode_cursor
from crewlane.core.record_types import RecordType, get_readable_record_types
from crewlane.search.schemas import SearchPage, SearchResult
from crewlane.search.statements import INDEXED_MATCHES, RECENT_MESSAGE_MATCHES, TICKET_BY_KEY
from crewlane.search.terms import parse_query
from crewlane.workspaces.models import Membership

OVERVIEW_RESULTS_PER_TYPE = 3
# A word in more than about one message in this many is found without the index.
RECENT_MESSAGES_PER_RESULT = 400
MAX_RECENT_MESSAGES = 2500
TICKET_KEY_PATTERN = re.compile(r"([A-Z0-9]{1,5})-([0-9]{1,9})")
FIRST_PAGE_POSITION = (datetime.max.replace(tzinfo=UTC), UUID(int=0))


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
    record_types = request.record_types
    if request.channel_id is not None:
        await get_conversation(session, membership=membership, channel_id=request.channel_id)
        record_types = [RecordType.MESSAGE]
    terms = await parse_query(session, query=request.query)
    if terms is None:
        return _build_overview([])
    cursor = request.page.cursor
    before_created_at, before_id = (
        decode_cursor(cursor, (datetime, UUID)) if cursor else FIRST_PAGE_POSITION
    )
    # One more than is returned shows whether there are more.
    limit = 1 + (request.page.limit if record_types else OVERVIEW_RESULTS_PER_TYPE)
    parameters = {
        **terms,
        "record_types": [
            record_type.value
            for record_type in get_readable_record_types(membership.permissions)
            if record_type in record_types or not record_types
        ],
        "channel_id": request.channel_id,
        "user_id": membership.user_id,
        "is_admin": membership.is_admin,
        "today": get_today(membership.workspace.time_zone),
        "before_created_at": before_created_at,
        "before_id": before_id,
        "limit": limit,
        "recent_row_count": min(limit * RECENT_MESSAGES_PER_RESULT, MAX_RECENT_MESSAGES),
    }
    results = await _find_results(session, parameters)
    key = TICKET_KEY_PATTERN.fullmatch(request.query.upper())
    if key and not cursor and (RecordType.TICKET in record_types or not record_types):
        tickets = await _fetch_results(
            session, TICKET_BY_KEY, {"key": key[1], "number": int(key[2])}
        )
        results = list({result.id: result for result in tickets + results}.values())
    return _build_page(results, request.page.limit) if record_types else _build_overview(results)


async def _find_results(session: AsyncSession, parameters: dict[str, Any]) -> list[SearchResult]:
    recent_messages = await _fetch_results(session, RECENT_MESSAGE_MATCHES, parameters)
    if len(recent_messages) < parameters["limit"]:
        return await _fetch_results(session, INDEXED_MATCHES, parameters)
    other_types = [name for name in parameters["record_types"] if name != RecordType.MESSAGE]
    return recent_messages + await _fetch_results(
        session, INDEXED_MATCHES, {**parameters, "record_types": other_types}
    )


async def _fetch_results(
    session: AsyncSession, statement: Executable, parameters: dict[str, Any]
) -> list[SearchResult]:
    rows = await (await session.connection()).execute(statement, parameters)
    return [SearchResult.model_validate(row) for row in rows]


def _build_overview(results: list[SearchResult]) -> SearchPage:
    page = SearchPage(items=[], next_cursor=None, truncated_types=[])
    for record_type in RecordType:
        matches = [result for result in results if result.record_type == record_type]
        page.items += matches[:OVERVIEW_RESULTS_PER_TYPE]
        if len(matches) > OVERVIEW_RESULTS_PER_TYPE:
            page.truncated_types.append(record_type)
    return page


def _build_page(results: list[SearchResult], limit: int) -> SearchPage:
    items = sorted(results, key=_get_sort_key, reverse=True)[:limit]
    next_cursor = encode_cursor(_get_sort_key(items[-1])) if len(results) > limit else None
    return SearchPage(items=items, next_cursor=next_cursor, truncated_types=[])


def _get_sort_key(result: SearchResult) -> tuple[datetime, UUID]:
    return result.created_at, result.id
