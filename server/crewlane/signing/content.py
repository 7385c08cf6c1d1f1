"""The frozen content of a signing request, and its signed copy."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.billing.rendering import read_logo, render_billing_pdf
from crewlane.billing.schemas import BillingDocument
from crewlane.core.records import get_record
from crewlane.files.models import FileAsset
from crewlane.files.service import read_file_content
from crewlane.integrations.file_storage import FileStorage
from crewlane.pdf.files import PdfFile
from crewlane.signing.models import SigningRequest
from crewlane.signing.service import find_signature


def parse_quotation(signing_request: SigningRequest) -> BillingDocument | None:
    """Return None if the subject is a PDF document."""
    content = signing_request.quotation_json
    return BillingDocument.model_validate_json(content) if content else None


async def get_unsigned_pdf(
    session: AsyncSession, *, storage: FileStorage, signing_request: SigningRequest
) -> FileAsset | PdfFile:
    if signing_request.file_id:
        return await _get_file(session, signing_request, signing_request.file_id)
    logo = await read_logo(
        session,
        storage=storage,
        workspace_id=signing_request.workspace_id,
        file_id=signing_request.logo_file_id,
    )
    return await render_billing_pdf(
        BillingDocument.model_validate_json(str(signing_request.quotation_json)), logo=logo
    )


async def get_current_pdf(
    session: AsyncSession, *, storage: FileStorage, signing_request: SigningRequest
) -> FileAsset | PdfFile:
    """Return the signed copy once there is one."""
    if signature := await find_signature(session, signing_request=signing_request):
        return await _get_file(session, signing_request, signature.signed_file_id)
    return await get_unsigned_pdf(session, storage=storage, signing_request=signing_request)


async def read_unsigned_pdf(
    session: AsyncSession, *, storage: FileStorage, signing_request: SigningRequest
) -> bytes:
    pdf = await get_unsigned_pdf(session, storage=storage, signing_request=signing_request)
    return pdf.content if isinstance(pdf, PdfFile) else await read_file_content(storage, file=pdf)


async def _get_file(
    session: AsyncSession, signing_request: SigningRequest, file_id: UUID
) -> FileAsset:
    return await get_record(
        session, FileAsset, workspace_id=signing_request.workspace_id, record_id=file_id
    )
