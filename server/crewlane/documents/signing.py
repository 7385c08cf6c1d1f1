"""Sending a PDF for signature, and what follows when its request closes."""

import asyncio
import re
from datetime import date
from hashlib import sha256
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.clock import get_today
from crewlane.core.errors import NotFoundError
from crewlane.core.records import get_record
from crewlane.documents.access import can_manage_signing, get_entry
from crewlane.documents.errors import (
    DocumentSignedError,
    NotCreatorError,
    OversizedPdfError,
    ProtectedPdfError,
    UnsignablePdfError,
)
from crewlane.documents.events import record_entry_change
from crewlane.documents.models import Document
from crewlane.documents.service import get_document_file
from crewlane.files.models import FileAsset
from crewlane.files.service import read_file_content
from crewlane.integrations.file_storage import FileStorage
from crewlane.signing.models import Signature, SigningRequest, SigningStatus, SigningSubjectType
from crewlane.signing.service import open_signing_request
from crewlane.workspaces.models import Membership
from crewlane.workspaces.public_links import generate_link_token

MAX_PAGE_COUNT = 100
# The signed copy is larger, and must stay within the limit for files.
MAX_PDF_BYTES = 20 * 1024 * 1024


class DocumentSubject:
    def __init__(self, document: Document) -> None:
        self._document = document
        self.owner_id = document.created_by

    def require_sender(self, membership: Membership, signing_request: SigningRequest) -> None:
        if not can_manage_signing(
            membership, created_by=self.owner_id, requested_by=signing_request.requested_by
        ):
            raise NotCreatorError(
                f"user_id={membership.user_id} did not send signing_request_id={signing_request.id}"
            )

    async def apply_outcome(self, session: AsyncSession, signing_request: SigningRequest) -> None:
        record_entry_change(session, entry=self._document)


async def lock_document_subject(
    session: AsyncSession, *, workspace_id: UUID, subject_id: UUID
) -> DocumentSubject:
    return DocumentSubject(
        await get_record(
            session, Document, workspace_id=workspace_id, record_id=subject_id, for_update=True
        )
    )


async def request_signature(
    session: AsyncSession,
    *,
    storage: FileStorage,
    membership: Membership,
    document_id: UUID,
    valid_until: date,
) -> Document:
    """While a request is pending, a repeated call keeps it."""
    workspace = membership.workspace
    document = await get_entry(
        session, Document, membership=membership, entry_id=document_id, for_update=True
    )
    if document.signing_request_id:
        last_request = await get_record(
            session,
            SigningRequest,
            workspace_id=workspace.id,
            record_id=document.signing_request_id,
        )
        status = last_request.get_status(get_today(workspace.time_zone))
        if status == SigningStatus.SIGNED:
            raise DocumentSignedError(f"document_id={document_id} is signed")
        if status == SigningStatus.PENDING:
            return document
    file = await get_document_file(session, document=document)
    if file.size_bytes > MAX_PDF_BYTES:
        raise OversizedPdfError(f"size_bytes={file.size_bytes} exceeds {MAX_PDF_BYTES}")
    page_count, doc_hash = await asyncio.to_thread(
        _inspect_pdf, await read_file_content(storage, file=file)
    )
    signing_request = SigningRequest(
        workspace_id=workspace.id,
        subject_type=SigningSubjectType.DOCUMENT,
        subject_id=document.id,
        token=generate_link_token(),
        title=re.sub(r"(?i)(?<=.)\.pdf$", "", file.name),
        sender_name=workspace.name,
        requested_by=membership.user_id,
        valid_until=valid_until,
        doc_hash=doc_hash,
        file_id=file.id,
        page_count=page_count,
    )
    await open_signing_request(session, workspace=workspace, signing_request=signing_request)
    document.signing_request_id = signing_request.id
    record_entry_change(session, entry=document)
    return document


async def get_signed_copy(
    session: AsyncSession, *, membership: Membership, document_id: UUID
) -> FileAsset:
    document = await get_entry(session, Document, membership=membership, entry_id=document_id)
    statement = select(Signature.signed_file_id).where(
        Signature.workspace_id == document.workspace_id,
        Signature.signing_request_id == document.signing_request_id,
    )
    file_id = (await session.exec(statement)).first()
    if file_id is None:
        raise NotFoundError(f"document_id={document_id} has no signature")
    return await get_record(
        session, FileAsset, workspace_id=document.workspace_id, record_id=file_id
    )


def _inspect_pdf(content: bytes) -> tuple[int, str]:
    """Return the page count and the hash."""
    # Imported on first use, since the PDF libraries take tens of megabytes.
    from crewlane.pdf.pages import EncryptedPdfError, UnreadablePdfError, count_pages

    try:
        page_count = count_pages(content)
    except EncryptedPdfError as error:
        raise ProtectedPdfError(str(error)) from error
    except UnreadablePdfError as error:
        raise UnsignablePdfError(str(error)) from error
    if page_count > MAX_PAGE_COUNT:
        raise OversizedPdfError(f"page_count={page_count} exceeds {MAX_PAGE_COUNT}")
    return page_count, sha256(content).hexdigest()
