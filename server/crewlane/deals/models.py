from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlmodel import Field

from crewlane.core.clock import get_current_time
from crewlane.core.models import (
    WorkspaceRecord,
    create_enum_type,
    create_member_foreign_key,
    create_record_foreign_key,
)
from crewlane.core.money import MONEY_COLUMN_TYPE


class DealStage(StrEnum):
    PROSPECT = "prospect"
    PROPOSAL = "proposal"
    NEGOTIATION = "negotiation"
    WON = "won"
    LOST = "lost"


OPEN_DEAL_STAGES = (DealStage.PROSPECT, DealStage.PROPOSAL, DealStage.NEGOTIATION)


class Deal(WorkspaceRecord, table=True):
    __tablename__ = "deals"
    __table_args__ = (
        create_record_foreign_key("lead_id", "leads", on_delete="SET NULL"),
        create_record_foreign_key("customer_id", "customers"),
        create_record_foreign_key("channel_id", "channels", on_delete="SET NULL"),
        create_member_foreign_key("owner_id"),
        UniqueConstraint("workspace_id", "lead_id"),
        CheckConstraint("(stage IN ('won', 'lost')) = (closed_at IS NOT NULL)", name="closed_at"),
        Index(
            "ix_deals_pipeline",
            "workspace_id",
            "stage",
            "stage_changed_at",
            "id",
            postgresql_include=["value", "closed_at"],
        ),
        Index(None, "workspace_id", "customer_id"),
        Index(None, "workspace_id", "closed_at"),
        Index(
            "ix_deals_pending_follow_up",
            "follow_up_date",
            postgresql_where=text("closed_at IS NULL AND NOT is_follow_up_notified"),
        ),
    )

    lead_id: UUID | None = None
    customer_id: UUID
    customer_name: str
    title: str
    value: Decimal = Field(sa_type=MONEY_COLUMN_TYPE)
    stage: DealStage = Field(default=DealStage.PROSPECT, sa_type=create_enum_type(DealStage))
    stage_changed_at: datetime = Field(default_factory=get_current_time)
    closed_at: datetime | None = None
    loss_reason: str = ""
    owner_id: UUID
    expected_close_date: date | None = None
    follow_up_date: date | None = None
    is_follow_up_notified: bool = False
    # Where a signed quotation is announced.
    channel_id: UUID | None = None


class DealNote(WorkspaceRecord, table=True):
    __tablename__ = "deal_notes"
    __table_args__ = (
        create_record_foreign_key("deal_id", "deals", on_delete="CASCADE"),
        create_member_foreign_key("author_id"),
        UniqueConstraint("workspace_id", "deal_id", "client_id"),
    )

    deal_id: UUID
    client_id: UUID
    author_id: UUID
    body: str
