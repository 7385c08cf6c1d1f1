from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from crewlane.core.schemas import ApiModel, RequiredText

FileName = Annotated[RequiredText, Field(max_length=255)]


class FileAssetResponse(ApiModel):
    id: UUID
    name: str
    mime: str
    size_bytes: int
    width: int | None
    height: int | None
    uploaded_by: UUID | None
    created_at: datetime
    storage_url: str
    thumbnail_url: str | None
