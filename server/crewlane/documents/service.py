from pathlib import PurePosixPath
from typing import BinaryIO
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.records import get_record
from crewlane.documents.access import check_destination, get_own_entry, lock_tree
from crewlane.documents.events import record_entry_change
from crewlane.documents.models import Document
from crewlane.documents.schemas import DocumentUpdate, DocumentUpload
from crewlane.files.models import FileAsset
from crewlane.files.service import UNKNOWN_MEDIA_TYPE, store_file
from crewlane.integrations.file_storage import FileStorage
from crewlane.workspaces.models import Membership


async def create_document(
    session: AsyncSession,
    *,
    storage: FileStorage,
    membership: Membership,
    upload: DocumentUpload,
    content: BinaryIO,
) -> Document:
    """A retry with the same `client_id` returns the first document."""
    await check_destination(session, membership=membership, folder_id=upload.folder_id)
    file = await store_file(
        session,
        storage=storage,
        workspace_id=membership.workspace_id,
        uploaded_by=membership.user_id,
        name=upload.name,
        content=content,
    )
    # The tree is locked only after the slow transfer, so the destination is checked again.
    await lock_tree(session, membership=membership)
    await check_destination(session, membership=membership, folder_id=upload.folder_id)
    statement = select(Document).where(
        Document.workspace_id == membership.workspace_id, Document.client_id == upload.client_id
    )
    if existing_document := (await session.exec(statement)).first():
        return existing_document
    document = Document(
        workspace_id=membership.workspace_id,
        client_id=upload.client_id,
        file_id=file.id,
        folder_id=upload.folder_id,
        created_by=membership.user_id,
    )
    session.add(document)
    record_entry_change(session, entry=document)
    return document


async def update_document(
    session: AsyncSession, *, membership: Membership, document_id: UUID, request: DocumentUpdate
) -> Document:
    document = await get_own_entry(session, Document, membership=membership, entry_id=document_id)
    if "folder_id" in request.model_fields_set:
        await check_destination(session, membership=membership, folder_id=request.folder_id)
        document.folder_id = request.folder_id
    if request.name:
        _rename_file(await get_document_file(session, document=document), request.name)
    record_entry_change(session, entry=document)
    return document


async def get_document_file(session: AsyncSession, *, document: Document) -> FileAsset:
    return await get_record(
        session, FileAsset, workspace_id=document.workspace_id, record_id=document.file_id
    )


def _rename_file(file: FileAsset, name: str) -> None:
    """Keep a known extension, since phones choose the app that opens a file by it."""
    extension = "" if file.mime == UNKNOWN_MEDIA_TYPE else PurePosixPath(file.name).suffix
    file.name = name if name.lower().endswith(extension.lower()) else name + extension
