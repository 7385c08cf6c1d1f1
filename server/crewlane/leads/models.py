from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field

from crewlane.core.clock import get_current_time
from crewlane.core.models import (
    WorkspaceRecord,
    create_enum_type,
    create_member_foreign_key,
    create_record_foreign_key,
)


class LeadStage(StrEnum):
    NEW = "new"
    CONTACTED = "contacted"
    QUALIFIED = "qualified"
    LOST = "lost"


class Lead(WorkspaceRecord, table=True):
    __tablename__ = "leads"
    __table_args__ = (
        create_member_foreign_key("owner_id"),
        create_record_foreign_key("source_message_id", "messages", on_delete="SET NULL"),
        Index(None, "workspace_id", "source_message_id"),
        Index(
            "ix_leads_pipeline",
            "workspace_id",
            "stage",
            "stage_changed_at",
            "id",
            postgresql_where=text("converted_at IS NULL"),
        ),
    )

    name: str
    company: str = ""
    email: str | None = None
    phone: str = ""
    source: str
    notes: str = ""
    stage: LeadStage = Field(default=LeadStage.NEW, sa_type=create_enum_type(LeadStage))
    stage_changed_at: datetime = Field(default_factory=get_current_time)
    owner_id: UUID
    source_message_id: UUID | None = None
    source_channel_id: UUID | None = None
    # A converted lead leaves the pipeline, and its deal refers to it.
    converted_at: datetime | None = None
