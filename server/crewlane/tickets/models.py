from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, Relationship, text

from crewlane.chat.models import Message
from crewlane.core.models import (
    WorkspaceRecord,
    WorkspaceRow,
    create_enum_type,
    create_member_foreign_key,
    create_record_foreign_key,
)
from crewlane.projects.models import Cycle


class TicketStatus(StrEnum):
    BACKLOG = "backlog"
    TODO = "todo"
    IN_PROGRESS = "in_progress"
    REVIEW = "review"
    DONE = "done"


class TicketPriority(StrEnum):
    NONE = "none"
    LOW = "low"
    MEDIUM = "medium"
    HIGH = "high"
    URGENT = "urgent"


def _create_column_index(name: str, *filter_columns: str) -> Index:
    """Serve the cards and the totals of a board that is filtered by `filter_columns`."""
    return Index(
        f"ix_tickets_{name}",
        "workspace_id",
        *filter_columns,
        "project_id",
        "status",
        "sort_key",
        "id",
        postgresql_include=["points"],
    )


class Ticket(WorkspaceRecord, table=True):
    """Its id is the `clientId` that created it, so a phone can refer to it while offline."""

    __tablename__ = "tickets"
    __table_args__ = (
        create_record_foreign_key("project_id", "projects", on_delete="CASCADE"),
        create_record_foreign_key("cycle_id", "cycles", on_delete="SET NULL"),
        create_record_foreign_key("module_id", "modules", on_delete="SET NULL"),
        create_record_foreign_key(
            "source_message_id", str(Message.__tablename__), on_delete="SET NULL"
        ),
        create_member_foreign_key("assignee_id"),
        create_member_foreign_key("created_by"),
        UniqueConstraint("workspace_id", "project_id", "number"),
        CheckConstraint("points BETWEEN 0 AND 21", name="points"),
        CheckConstraint("(status = 'done') = (completed_at IS NOT NULL)", name="completed_at"),
        Index("ix_tickets_completed_at", "workspace_id", "completed_at"),
        # The unfiltered totals read every row. Without a unique column this index is deduplicated.
        Index("ix_tickets_totals", "workspace_id", "project_id", "status", "points"),
        _create_column_index("board"),
        _create_column_index("cycle", "cycle_id"),
        _create_column_index("module", "module_id"),
        _create_column_index("assignee", "assignee_id"),
        Index(
            "ix_tickets_source_message",
            "workspace_id",
            "source_message_id",
            postgresql_where=text("source_message_id IS NOT NULL"),
        ),
    )

    project_id: UUID
    number: int
    title: str
    description: str = ""
    status: TicketStatus = Field(sa_type=create_enum_type(TicketStatus))
    priority: TicketPriority = Field(sa_type=create_enum_type(TicketPriority))
    points: int
    assignee_id: UUID | None = None
    cycle_id: UUID | None = None
    module_id: UUID | None = None
    due_date: date | None = None
    completed_at: datetime | None = None
    sort_key: float
    source_message_id: UUID | None = None
    created_by: UUID

    cycle: Cycle | None = Relationship(sa_relationship_kwargs={"viewonly": True, "lazy": "raise"})


class TicketTombstone(WorkspaceRow, table=True):
    """Keeps a resent creation from bringing a deleted ticket back."""

    __tablename__ = "ticket_tombstones"

    ticket_id: UUID = Field(primary_key=True)


class TicketEdit(WorkspaceRecord, table=True):
    """One applied edit: the proof against applying it twice, and an entry of the history."""

    __tablename__ = "ticket_edits"
    __table_args__ = (
        create_record_foreign_key("ticket_id", "tickets", on_delete="CASCADE"),
        create_member_foreign_key("author_id"),
        UniqueConstraint("workspace_id", "ticket_id", "client_id"),
        Index("ix_ticket_edits_history", "workspace_id", "ticket_id", "created_at", "id"),
    )

    ticket_id: UUID
    client_id: UUID | None = None
    author_id: UUID
    # `TicketFieldChange` objects. Reordering within a column has none.
    changes: list[dict[str, Any]] = Field(sa_type=JSONB)


class Comment(WorkspaceRecord, table=True):
    """Its id is the `clientId` that created it."""

    __tablename__ = "comments"
    __table_args__ = (
        create_record_foreign_key("ticket_id", "tickets", on_delete="CASCADE"),
        create_member_foreign_key("author_id"),
        Index("ix_comments_ticket", "workspace_id", "ticket_id", "created_at", "id"),
    )

    ticket_id: UUID
    author_id: UUID
    body: str
    edited_at: datetime | None = None


class TicketAttachment(WorkspaceRow, table=True):
    __tablename__ = "ticket_attachments"
    __table_args__ = (
        create_record_foreign_key("ticket_id", "tickets", on_delete="CASCADE"),
        create_record_foreign_key("file_id", "file_assets", on_delete="CASCADE"),
        Index("ix_ticket_attachments_file", "workspace_id", "file_id"),
    )

    ticket_id: UUID = Field(primary_key=True)
    file_id: UUID = Field(primary_key=True)


class CycleSnapshot(WorkspaceRow, table=True):
    __tablename__ = "cycle_snapshots"
    __table_args__ = (create_record_foreign_key("cycle_id", "cycles", on_delete="CASCADE"),)

    cycle_id: UUID = Field(primary_key=True)
    # The `CycleFigures` at the end of the cycle.
    figures: dict[str, Any] = Field(sa_type=JSONB)
