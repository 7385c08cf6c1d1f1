from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from crewlane.core.json_columns import PydanticJson
from crewlane.core.models import (
    WorkspaceRecord,
    WorkspaceRow,
    create_enum_type,
    create_member_foreign_key,
    create_record_foreign_key,
)
from crewlane.imports.schemas import ImportPreview, ImportRecordType, ImportSettings, ImportStatus


class ImportJob(WorkspaceRecord, table=True):
    __tablename__ = "import_jobs"
    __table_args__ = (
        create_record_foreign_key("file_id", "file_assets", on_delete="CASCADE"),
        create_record_foreign_key("project_id", "projects", on_delete="CASCADE"),
        create_member_foreign_key("created_by"),
        Index("ix_import_jobs_file", "workspace_id", "file_id"),
    )

    record_type: ImportRecordType = Field(sa_type=create_enum_type(ImportRecordType))
    project_id: UUID | None
    file_id: UUID
    file_name: str
    created_by: UUID
    status: ImportStatus = Field(default=ImportStatus.DRAFT, sa_type=create_enum_type(ImportStatus))
    settings: ImportSettings = Field(sa_type=PydanticJson(ImportSettings))
    preview: ImportPreview = Field(sa_type=PydanticJson(ImportPreview))
    imported_count: int = 0
    attempt_count: int = 0
    failure_message: str | None = None


class ImportedKey(WorkspaceRow, table=True):
    """The key that a record had in an imported file, which still matches it after an edit."""

    __tablename__ = "imported_keys"

    key_hash: str = Field(primary_key=True)
    # It has no foreign key, since each record type has its own table.
    record_id: UUID = Field(primary_key=True)
