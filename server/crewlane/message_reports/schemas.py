from datetime import datetime
from uuid import UUID

from pydantic import Field

from crewlane.chat.schemas import MessageResponse
from crewlane.core.pagination import Page
from crewlane.core.schemas import ApiModel, RequiredText


class MessageReportCreate(ApiModel):
    reason: RequiredText = Field(max_length=1000)


class MessageReportResponse(ApiModel):
    id: UUID
    reporter_id: UUID
    author_id: UUID | None
    reason: str
    created_at: datetime
    message: MessageResponse | None = Field(
        description="Null unless the caller can read its channel."
    )


class MessageReportPage(Page[MessageReportResponse]):
    pass
