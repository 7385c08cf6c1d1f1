from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from crewlane.core.pagination import Page
from crewlane.core.schemas import OMITTED, ApiModel, CalendarDate, PatchRequest, RequiredText
from crewlane.files.schemas import FileAssetResponse, FileName
from crewlane.signing.schemas import SigningRequestResponse

FolderName = Annotated[RequiredText, Field(max_length=100)]


class FolderCreate(ApiModel):
    name: FolderName
    parent_id: UUID | None = None


class FolderUpdate(PatchRequest):
    name: FolderName = OMITTED
    parent_id: UUID | None = OMITTED


class FolderResponse(ApiModel):
    id: UUID
    name: str
    parent_id: UUID | None
    created_by: UUID
    # Both count what lies directly in the folder.
    file_count: int
    folder_count: int


class FolderPage(Page[FolderResponse]):
    pass


class DocumentUpload(ApiModel):
    client_id: UUID
    name: FileName
    folder_id: UUID | None = None


class DocumentUpdate(PatchRequest):
    name: FileName = OMITTED
    folder_id: UUID | None = OMITTED


class DocumentResponse(ApiModel):
    id: UUID
    folder_id: UUID | None
    folder_name: str | None
    created_by: UUID
    created_at: datetime
    file: FileAssetResponse
    signing_request: SigningRequestResponse | None


class DocumentPage(Page[DocumentResponse]):
    pass


class DocumentCount(ApiModel):
    file_count: int


class DocumentShare(ApiModel):
    client_id: UUID
    channel_id: UUID


class SignatureRequestCreate(ApiModel):
    valid_until: CalendarDate


class TrashEntry(ApiModel):
    id: UUID
    name: str
    is_folder: bool
    created_by: UUID
    trashed_at: datetime
    # None for a signed document, which is never purged.
    purge_at: datetime | None


class TrashPage(Page[TrashEntry]):
    pass
