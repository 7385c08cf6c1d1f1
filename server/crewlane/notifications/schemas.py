from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from crewlane.core.pagination import Page
from crewlane.core.record_types import RecordType
from crewlane.core.schemas import ApiModel
from crewlane.notifications.models import NotificationKind


class NotificationResponse(ApiModel):
    id: UUID
    workspace_id: UUID
    kind: NotificationKind
    actor_id: UUID | None
    title: str
    body: str
    record_type: RecordType
    record_id: UUID
    parent_id: UUID | None
    created_at: datetime
    read_at: datetime | None


class NotificationPage(Page[NotificationResponse]):
    pass


class NotificationPreferencesBody(ApiModel):
    muted_kinds: Annotated[list[NotificationKind], Field(max_length=len(NotificationKind))]
    is_mail_enabled: bool


class UnreadCounts(ApiModel):
    counts_by_workspace_id: dict[str, int]


class PushTokenRegistration(ApiModel):
    token: Annotated[str, Field(pattern=r"^[!-~]+$", max_length=1000, repr=False)]
