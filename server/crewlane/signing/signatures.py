import asyncio
from io import BytesIO
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.clock import get_current_time
from crewlane.files.service import store_file
from crewlane.integrations.file_storage import FileStorage
from crewlane.signing.audit import AuditRecord, SigningDevice
from crewlane.signing.content import read_unsigned_pdf
from crewlane.signing.errors import StaleDocumentError
from crewlane.signing.models import Signature, SigningRequest, SigningStatus
from crewlane.signing.schemas import SignatureCreate


async def create_signature(
    session: AsyncSession,
    *,
    storage: FileStorage,
    signing_request: SigningRequest,
    submission: SignatureCreate,
    device: SigningDevice,
) -> Signature:
    """Sign a pending request. The signed PDF is stored now, so that it never changes."""
    if submission.doc_hash != signing_request.doc_hash:
        raise StaleDocumentError(
            f"doc_hash={submission.doc_hash!r} is not {signing_request.doc_hash}"
        )
    audit_record = AuditRecord(signing_request, submission, device, signed_at=get_current_time())
    unsigned_pdf = await read_unsigned_pdf(
        session, storage=storage, signing_request=signing_request
    )
    image, signed_pdf = await asyncio.to_thread(_render_files, audit_record, unsigned_pdf)

    async def store_content(name: str, content: bytes) -> UUID:
        file = await store_file(
            session,
            storage=storage,
            workspace_id=signing_request.workspace_id,
            uploaded_by=None,
            name=name,
            content=BytesIO(content),
        )
        return file.id

    signature = Signature(
        workspace_id=signing_request.workspace_id,
        signing_request_id=signing_request.id,
        signer_name=submission.signer_name,
        method=submission.method,
        signed_at=audit_record.signed_at,
        doc_hash=signing_request.doc_hash,
        hosted_by=device.hosted_by,
        image_file_id=await store_content("Signature.png", image),
        signed_file_id=await store_content(f"{signing_request.title} (signed).pdf", signed_pdf),
    )
    session.add(signature)
    signing_request.status, signing_request.responded_at = SigningStatus.SIGNED, signature.signed_at
    return signature


def _render_files(audit_record: AuditRecord, unsigned_pdf: bytes) -> tuple[bytes, bytes]:
    # Imported on first use, since the PDF libraries take tens of megabytes.
    from crewlane.pdf.pages import append_pages
    from crewlane.signing.audit_page import render_audit_page
    from crewlane.signing.signature_image import render_signature_image

    image = render_signature_image(audit_record.submission)
    return image, append_pages(unsigned_pdf, render_audit_page(audit_record, signature_image=image))
