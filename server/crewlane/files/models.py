from datetime import datetime
from uuid import UUID

from crewlane.core.models import Record, WorkspaceRecord, create_member_foreign_key


class FileAsset(WorkspaceRecord, table=True):
    __tablename__ = "file_assets"
    __table_args__ = (create_member_foreign_key("uploaded_by"),)

    name: str
    mime: str
    size_bytes: int
    # The upright size of an image that has a thumbnail.
    width: int | None = None
    height: int | None = None
    # None for a file that the server generated.
    uploaded_by: UUID | None

    @property
    def storage_key(self) -> str:
        return f"{self.workspace_id}/{self.id}"

    @property
    def thumbnail_storage_key(self) -> str:
        return f"{self.storage_key}-thumbnail"


class StorageDeletion(Record, table=True):
    """Stored content that has no record, until the worker has deleted it."""

    __tablename__ = "storage_deletions"

    storage_key: str
    # Set while an upload may still commit its record. None is due at once.
    not_before: datetime | None = None
