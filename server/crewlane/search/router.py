from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from crewlane.core.record_types import RecordType
from crewlane.core.schemas import Text
from crewlane.http.dependencies import CurrentMembership, RequestedPage, WorkspaceSession
from crewlane.search import service
from crewlane.search.schemas import SearchPage

router = APIRouter(tags=["search"])


@router.get("/search")
async def search_records(
    membership: CurrentMembership,
    session: WorkspaceSession,
    page: RequestedPage,
    query: Annotated[Text, Query(max_length=100)],
    record_types: Annotated[
        list[RecordType] | None, Query(alias="recordType", max_length=len(RecordType))
    ] = None,
    channel_id: Annotated[UUID | None, Query(alias="channelId")] = None,
) -> SearchPage:
    request = service.SearchRequest(query, record_types or [], channel_id, page)
    return await service.search_records(session, membership=membership, request=request)
