"""Deleting the trash for good."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists
from sqlmodel import col, delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.documents.models import Document, Folder
from crewlane.events.models import EventType
from crewlane.events.service import record_event
from crewlane.files.cleanup import delete_files_if_unreferenced
from crewlane.signing.models import Signature, SigningRequest

TRASH_LIFETIME = timedelta(days=30)

IS_SIGNED_DOCUMENT = exists().where(
    col(Signature.workspace_id) == Document.workspace_id,
    col(Signature.signing_request_id) == Document.signing_request_id,
)


async def purge_entries(
    session: AsyncSession, *, workspace_id: UUID, trash_root_ids: Collection[UUID]
) -> None:
    """Delete what was trashed with `trash_root_ids`. A signed document stays, listed by itself."""
    is_affected = (col(Document.workspace_id) == workspace_id) & col(Document.trash_root_id).in_(
        trash_root_ids
    )
    statement = (
        delete(Document).where(is_affected, ~IS_SIGNED_DOCUMENT).returning(col(Document.file_id))
    )
    file_ids = (await session.exec(statement)).scalars().all()
    await session.exec(update(Document).where(is_affected).values(trash_root_id=Document.id))
    await session.exec(
        delete(Folder).where(
            col(Folder.workspace_id) == workspace_id, col(Folder.trash_root_id).in_(trash_root_ids)
        )
    )
    await session.exec(
        delete(SigningRequest).where(
            col(SigningRequest.workspace_id) == workspace_id,
            col(SigningRequest.file_id).in_(file_ids),
        )
    )
    await delete_files_if_unreferenced(session, file_ids=file_ids)
    record_event(
        session, EventType.DOCUMENT_CHANGED, workspace_id=workspace_id, record_id=workspace_id
    )
