"""What the sending side does with a pending request."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.billing.customer_mail import queue_customer_mail
from crewlane.billing.schemas import MailRequest
from crewlane.core.date_formats import format_date
from crewlane.core.records import get_record
from crewlane.core.settings import Settings
from crewlane.integrations.file_storage import FileStorage
from crewlane.mail.schemas import MailAction, MailContent
from crewlane.runtime import Runtime
from crewlane.signing.audit import SigningDevice
from crewlane.signing.content import parse_quotation
from crewlane.signing.models import SigningRequest, SigningStatus
from crewlane.signing.schemas import SignatureCreate
from crewlane.signing.service import build_signing_url
from crewlane.signing_links.responses import sign_request
from crewlane.signing_links.schemas import PdfPreview, SigningPreview
from crewlane.signing_links.subjects import SigningSubject, lock_pending_subject
from crewlane.workspaces.models import Membership


async def get_preview(
    session: AsyncSession, *, settings: Settings, membership: Membership, signing_request_id: UUID
) -> SigningPreview:
    signing_request, _subject = await _get_pending_request(session, membership, signing_request_id)
    signing_url = build_signing_url(signing_request, settings=settings)
    page_urls = [f"{signing_url}/pages/{index + 1}" for index in range(signing_request.page_count)]
    return SigningPreview(
        title=signing_request.title,
        sender_name=signing_request.sender_name,
        quotation=parse_quotation(signing_request),
        pdf=PdfPreview(page_urls=page_urls, doc_hash=signing_request.doc_hash)
        if page_urls
        else None,
    )


async def sign_in_person(
    session: AsyncSession,
    *,
    storage: FileStorage,
    membership: Membership,
    signing_request_id: UUID,
    submission: SignatureCreate,
    client_address: str,
) -> None:
    signing_request, _subject = await _get_pending_request(session, membership, signing_request_id)
    device = SigningDevice(client_address, hosted_by=membership.user_id)
    await sign_request(
        session,
        storage=storage,
        workspace=membership.workspace,
        signing_request=signing_request,
        submission=submission,
        device=device,
    )


async def mail_link(
    session: AsyncSession,
    *,
    runtime: Runtime,
    membership: Membership,
    signing_request_id: UUID,
    request: MailRequest,
) -> None:
    signing_request, _subject = await _get_pending_request(session, membership, signing_request_id)
    sender_name, deadline = signing_request.sender_name, format_date(signing_request.valid_until)
    content = MailContent(
        subject=f"{signing_request.title} from {sender_name}",
        heading=signing_request.title,
        paragraphs=[f"{sender_name} asks you to review and sign this by {deadline}."],
        action=MailAction(
            label="Review and sign",
            url=build_signing_url(signing_request, settings=runtime.settings),
        ),
    )
    await queue_customer_mail(
        session, runtime=runtime, membership=membership, request=request, content=content
    )


async def revoke_request(
    session: AsyncSession, *, membership: Membership, signing_request_id: UUID
) -> None:
    signing_request, subject = await _get_pending_request(session, membership, signing_request_id)
    signing_request.status = SigningStatus.REVOKED
    await subject.apply_outcome(session, signing_request)


async def _get_pending_request(
    session: AsyncSession, membership: Membership, signing_request_id: UUID
) -> tuple[SigningRequest, SigningSubject]:
    signing_request = await get_record(
        session, SigningRequest, workspace_id=membership.workspace_id, record_id=signing_request_id
    )
    subject = await lock_pending_subject(
        session, workspace=membership.workspace, signing_request=signing_request
    )
    subject.require_sender(membership, signing_request)
    return signing_request, subject
