import asyncio
import mimetypes
from io import SEEK_END, BytesIO
from pathlib import PurePosixPath
from typing import BinaryIO
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.errors import PayloadTooLargeError
from crewlane.core.images import create_thumbnail
from crewlane.files.cleanup import delete_content_unless_committed
from crewlane.files.errors import UploadNotFoundError
from crewlane.files.models import FileAsset
from crewlane.integrations.file_storage import FileStorage
from crewlane.workspaces.models import Membership

MAX_FILE_BYTES = 25 * 1024 * 1024
# The file plus its multipart framing and text fields.
MAX_UPLOAD_BODY_BYTES = MAX_FILE_BYTES + 64 * 1024
THUMBNAIL_EDGE_PIXELS = 720
UNKNOWN_MEDIA_TYPE = "application/octet-stream"


async def store_file(
    session: AsyncSession,
    *,
    storage: FileStorage,
    workspace_id: UUID,
    uploaded_by: UUID | None,
    name: str,
    content: BinaryIO,
) -> FileAsset:
    """Store `content`. The worker deletes it after a day unless a foreign key refers to it."""
    size_bytes = content.seek(0, SEEK_END)
    if size_bytes > MAX_FILE_BYTES:
        raise PayloadTooLargeError(
            f"size_bytes={size_bytes} exceeds MAX_FILE_BYTES={MAX_FILE_BYTES}",
            message="This file is over the 25 MB limit.",
        )
    mime, _encoding = mimetypes.guess_type(f"file{PurePosixPath(name).suffix}", strict=False)
    file = FileAsset(
        workspace_id=workspace_id,
        name=name,
        mime=mime or UNKNOWN_MEDIA_TYPE,
        size_bytes=size_bytes,
        uploaded_by=uploaded_by,
    )
    await delete_content_unless_committed(
        session, storage_keys=[file.storage_key, file.thumbnail_storage_key]
    )
    await asyncio.to_thread(_save_content, storage, file, content)
    session.add(file)
    await session.flush()
    return file


async def read_file_content(storage: FileStorage, *, file: FileAsset) -> bytes:
    def read_content() -> bytes:
        with storage.open_file(file.storage_key) as stream:
            return stream.read()

    return await asyncio.to_thread(read_content)


async def get_own_uploads(
    session: AsyncSession, *, membership: Membership, file_ids: list[UUID]
) -> list[FileAsset]:
    """Resolve, in order, the `file_ids` that the caller uploaded and now attaches to a record."""
    statement = select(FileAsset).where(
        FileAsset.workspace_id == membership.workspace_id,
        FileAsset.uploaded_by == membership.user_id,
        col(FileAsset.id).in_(file_ids),
    )
    files = {file.id: file for file in await session.exec(statement)}
    if missing_ids := set(file_ids) - files.keys():
        raise UploadNotFoundError(f"file_ids={missing_ids} are no uploads of the caller")
    return [files[file_id] for file_id in dict.fromkeys(file_ids)]


def _save_content(storage: FileStorage, file: FileAsset, content: BinaryIO) -> None:
    content.seek(0)
    thumbnail = create_thumbnail(content, max_edge_pixels=THUMBNAIL_EDGE_PIXELS)
    content.seek(0)
    storage.save_file(file.storage_key, content)
    if thumbnail is not None:
        storage.save_file(file.thumbnail_storage_key, BytesIO(thumbnail.jpeg_content))
        file.width, file.height = thumbnail.source_width, thumbnail.source_height
