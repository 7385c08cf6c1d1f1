from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Query, Response, UploadFile

from crewlane.documents import folders, queries, service, sharing, signing, trash
from crewlane.documents.access import get_entry
from crewlane.documents.models import Document, Folder
from crewlane.documents.schemas import (
    DocumentCount,
    DocumentPage,
    DocumentResponse,
    DocumentShare,
    DocumentUpdate,
    DocumentUpload,
    FolderCreate,
    FolderPage,
    FolderResponse,
    FolderUpdate,
    SignatureRequestCreate,
    TrashPage,
)
from crewlane.files.schemas import FileName
from crewlane.files.service import MAX_UPLOAD_BODY_BYTES
from crewlane.http.dependencies import (
    CurrentMembership,
    CurrentRuntime,
    RequestedPage,
    WorkspaceSession,
)
from crewlane.http.pdf_responses import PDF_RESPONSES, create_pdf_response
from crewlane.http.search_query import SearchQuery

router = APIRouter(tags=["documents"])


@router.get("/folders")
async def list_folders(
    membership: CurrentMembership,
    session: WorkspaceSession,
    page: RequestedPage,
    parent_id: Annotated[UUID | None, Query(alias="parentId")] = None,
) -> FolderPage:
    return await folders.list_folders(
        session, membership=membership, parent_id=parent_id, page=page
    )


@router.post("/folders", status_code=201)
async def create_folder(
    request: FolderCreate, membership: CurrentMembership, session: WorkspaceSession
) -> FolderResponse:
    folder = await folders.create_folder(session, membership=membership, request=request)
    return await folders.build_folder_response(session, folder=folder)


@router.get("/folders/{folder_id}")
async def get_folder(
    folder_id: UUID, membership: CurrentMembership, session: WorkspaceSession
) -> FolderResponse:
    folder = await get_entry(session, Folder, membership=membership, entry_id=folder_id)
    return await folders.build_folder_response(session, folder=folder)


@router.patch("/folders/{folder_id}")
async def update_folder(
    folder_id: UUID, request: FolderUpdate, membership: CurrentMembership, session: WorkspaceSession
) -> FolderResponse:
    folder = await folders.update_folder(
        session, membership=membership, folder_id=folder_id, request=request
    )
    return await folders.build_folder_response(session, folder=folder)


@router.delete("/folders/{folder_id}", status_code=204)
async def trash_folder(
    folder_id: UUID, membership: CurrentMembership, session: WorkspaceSession
) -> None:
    await trash.trash_folder(session, membership=membership, folder_id=folder_id)


@router.get("/documents")
async def list_documents(
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
    page: RequestedPage,
    folder_id: Annotated[UUID | None, Query(alias="folderId")] = None,
    query: SearchQuery = "",
) -> DocumentPage:
    return await queries.list_documents(
        session,
        settings=runtime.settings,
        membership=membership,
        folder_id=folder_id,
        query=query,
        page=page,
    )


@router.get("/document-count")
async def count_documents(
    membership: CurrentMembership, session: WorkspaceSession
) -> DocumentCount:
    return await queries.count_documents(session, membership=membership)


@router.post("/documents", status_code=201, max_body_size=MAX_UPLOAD_BODY_BYTES)
async def upload_document(
    file: UploadFile,
    name: Annotated[FileName, Form()],
    client_id: Annotated[UUID, Form(alias="clientId")],
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
    folder_id: Annotated[UUID | None, Form(alias="folderId")] = None,
) -> DocumentResponse:
    upload = DocumentUpload(client_id=client_id, name=name, folder_id=folder_id)
    document = await service.create_document(
        session,
        storage=runtime.services.file_storage,
        membership=membership,
        upload=upload,
        content=file.file,
    )
    return await queries.build_document_response(
        session, settings=runtime.settings, membership=membership, document=document
    )


@router.get("/documents/{document_id}")
async def get_document(
    document_id: UUID,
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
) -> DocumentResponse:
    document = await get_entry(session, Document, membership=membership, entry_id=document_id)
    return await queries.build_document_response(
        session, settings=runtime.settings, membership=membership, document=document
    )


@router.patch("/documents/{document_id}")
async def update_document(
    document_id: UUID,
    request: DocumentUpdate,
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
) -> DocumentResponse:
    document = await service.update_document(
        session, membership=membership, document_id=document_id, request=request
    )
    return await queries.build_document_response(
        session, settings=runtime.settings, membership=membership, document=document
    )


@router.delete("/documents/{document_id}", status_code=204)
async def trash_document(
    document_id: UUID, membership: CurrentMembership, session: WorkspaceSession
) -> None:
    await trash.trash_document(session, membership=membership, document_id=document_id)


@router.post("/documents/{document_id}/share", status_code=204)
async def share_document(
    document_id: UUID,
    request: DocumentShare,
    membership: CurrentMembership,
    session: WorkspaceSession,
) -> None:
    await sharing.share_document(
        session, membership=membership, document_id=document_id, request=request
    )


@router.post("/documents/{document_id}/request-signature")
async def request_document_signature(
    document_id: UUID,
    request: SignatureRequestCreate,
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
) -> DocumentResponse:
    document = await signing.request_signature(
        session,
        storage=runtime.services.file_storage,
        membership=membership,
        document_id=document_id,
        valid_until=request.valid_until,
    )
    return await queries.build_document_response(
        session, settings=runtime.settings, membership=membership, document=document
    )


@router.get(
    "/documents/{document_id}/signed-copy", response_class=Response, responses=PDF_RESPONSES
)
async def download_signed_copy(
    document_id: UUID,
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
) -> Response:
    file = await signing.get_signed_copy(session, membership=membership, document_id=document_id)
    return await create_pdf_response(file, storage=runtime.services.file_storage)


@router.get("/trash")
async def list_trash(
    membership: CurrentMembership, session: WorkspaceSession, page: RequestedPage
) -> TrashPage:
    return await trash.list_trash(session, membership=membership, page=page)


@router.post("/trash/{entry_id}/restore", status_code=204)
async def restore_trash_entry(
    entry_id: UUID, membership: CurrentMembership, session: WorkspaceSession
) -> None:
    await trash.restore_entry(session, membership=membership, entry_id=entry_id)


@router.delete("/trash/{entry_id}", status_code=204)
async def purge_trash_entry(
    entry_id: UUID, membership: CurrentMembership, session: WorkspaceSession
) -> None:
    await trash.purge_entry(session, membership=membership, entry_id=entry_id)
