from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.pagination import PageRequest, RowPage, fetch_page
from crewlane.core.settings import Settings
from crewlane.core.text_search import build_contains_condition
from crewlane.documents.access import can_manage_signing, check_destination
from crewlane.documents.models import Document, Folder
from crewlane.documents.schemas import DocumentCount, DocumentPage, DocumentResponse
from crewlane.files.links import build_file_response
from crewlane.files.models import FileAsset
from crewlane.signing.service import load_signing_responses
from crewlane.workspaces.models import Membership

DocumentRow = tuple[Document, FileAsset, str]

_DOCUMENTS = (
    select(Document, FileAsset, Folder.name)
    .join_from(Document, FileAsset)
    .outerjoin_from(Document, Folder)
)


async def list_documents(
    session: AsyncSession,
    *,
    settings: Settings,
    membership: Membership,
    folder_id: UUID | None,
    query: str,
    page: PageRequest,
) -> DocumentPage:
    """List one folder, newest first. A `query` without a folder searches every folder."""
    await check_destination(session, membership=membership, folder_id=folder_id)
    statement = _DOCUMENTS.where(
        Document.workspace_id == membership.workspace_id,
        col(Document.trashed_at).is_(None),
        build_contains_condition(query, col(FileAsset.name)),
    )
    if folder_id or not query:
        statement = statement.where(Document.folder_id == folder_id)
    rows: RowPage[DocumentRow] = await fetch_page(
        session,
        statement,
        page=page,
        order_by=[col(Document.created_at), col(Document.id)],
        is_descending=True,
        get_sort_values=lambda row: [row.Document.created_at, row.Document.id],
    )
    return DocumentPage(
        items=await _build_responses(
            session, settings=settings, membership=membership, rows=rows.items
        ),
        next_cursor=rows.next_cursor,
    )


async def count_documents(session: AsyncSession, *, membership: Membership) -> DocumentCount:
    statement = select(func.count()).where(
        Document.workspace_id == membership.workspace_id, col(Document.trashed_at).is_(None)
    )
    return DocumentCount(file_count=(await session.exec(statement)).one())


async def build_document_response(
    session: AsyncSession, *, settings: Settings, membership: Membership, document: Document
) -> DocumentResponse:
    statement = _DOCUMENTS.where(
        Document.workspace_id == document.workspace_id, Document.id == document.id
    )
    rows = (await session.exec(statement)).all()
    return (await _build_responses(session, settings=settings, membership=membership, rows=rows))[0]


async def _build_responses(
    session: AsyncSession,
    *,
    settings: Settings,
    membership: Membership,
    rows: Sequence[DocumentRow],
) -> list[DocumentResponse]:
    signing_responses = await load_signing_responses(
        session,
        settings=settings,
        workspace=membership.workspace,
        signing_request_ids={document.signing_request_id for document, _file, _name in rows},
    )
    responses = []
    for document, file, folder_name in rows:
        signing_response = signing_responses.get(document.signing_request_id)
        if signing_response and not can_manage_signing(
            membership, created_by=document.created_by, requested_by=signing_response.requested_by
        ):
            signing_response.signing_url = None
        responses.append(
            DocumentResponse(
                **document.model_dump(),
                folder_name=folder_name,
                file=build_file_response(file, user_id=membership.user_id, settings=settings),
                signing_request=signing_response,
            )
        )
    return responses
