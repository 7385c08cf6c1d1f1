from uuid import UUID

from sqlalchemy import UniqueConstraint

from crewlane.core.models import (
    WorkspaceRecord,
    create_member_foreign_key,
    create_record_foreign_key,
)


class MessageReport(WorkspaceRecord, table=True):
    """An open report. Dismissing it deletes the row."""

    __tablename__ = "message_reports"
    __table_args__ = (
        create_record_foreign_key("message_id", "messages", on_delete="CASCADE"),
        create_member_foreign_key("reporter_id"),
        UniqueConstraint("workspace_id", "message_id", "reporter_id"),
    )

    message_id: UUID
    reporter_id: UUID
    reason: str
