from datetime import datetime
from uuid import UUID

from crewlane.core.pagination import Page
from crewlane.core.schemas import ApiModel


class AccountDeletion(ApiModel):
    should_erase_messages: bool = False


class AccountDeletionBlockers(ApiModel):
    last_admin_workspace_ids: list[UUID]


class DeletedWorkspace(ApiModel):
    id: UUID
    name: str
    purge_at: datetime


class DeletedWorkspacePage(Page[DeletedWorkspace]):
    pass


class OpenWork(ApiModel):
    ticket_count: int
    lead_count: int
    deal_count: int
    meeting_count: int
