from datetime import datetime
from decimal import Decimal
from uuid import UUID

from pydantic import Field

from crewlane.core.pagination import Page
from crewlane.core.record_types import RecordType
from crewlane.core.schemas import ApiModel


class SearchResult(ApiModel):
    record_type: RecordType
    id: UUID
    created_at: datetime
    title: str
    excerpt: str = Field(description="The searched text around the query's first word.")
    detail: str | None
    status: str | None
    amount: Decimal | None
    user_id: UUID | None
    channel_id: UUID | None
    starts_at: datetime | None


class SearchPage(Page[SearchResult]):
    truncated_types: list[RecordType] = Field(
        description="Without `recordType`: the types with more matches than are listed."
    )
