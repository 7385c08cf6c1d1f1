from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text

from crewlane.core.models import (
    WorkspaceRecord,
    create_member_foreign_key,
    create_record_foreign_key,
)


class TrashableRecord(WorkspaceRecord):
    created_by: UUID
    trashed_at: datetime | None = None
    # The file or folder whose deletion put this one in the trash. They are restored together.
    trash_root_id: UUID | None = None


class Folder(TrashableRecord, table=True):
    __tablename__ = "folders"
    __table_args__ = (
        create_record_foreign_key("parent_id", "folders", on_delete="SET NULL"),
        create_member_foreign_key("created_by"),
        Index(None, "workspace_id", "parent_id"),
        Index("ix_folders_trash", "trashed_at", postgresql_where=text("trashed_at IS NOT NULL")),
    )

    name: str
    parent_id: UUID | None = None


class Document(TrashableRecord, table=True):
    """A file in Documents. Its name is the file's."""

    __tablename__ = "documents"
    __table_args__ = (
        create_record_foreign_key("file_id", "file_assets"),
        create_record_foreign_key("folder_id", "folders", on_delete="SET NULL"),
        create_record_foreign_key("signing_request_id", "signing_requests"),
        create_member_foreign_key("created_by"),
        UniqueConstraint("workspace_id", "file_id"),
        UniqueConstraint("workspace_id", "client_id"),
        Index(None, "workspace_id", "created_at", "id"),
        Index(None, "workspace_id", "folder_id", "created_at", "id"),
        Index("ix_documents_trash", "trashed_at", postgresql_where=text("trashed_at IS NOT NULL")),
    )

    file_id: UUID
    client_id: UUID
    folder_id: UUID | None = None
    signing_request_id: UUID | None = None
