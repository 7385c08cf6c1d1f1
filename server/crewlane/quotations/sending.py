"""What the customer receives: the frozen content of a quotation, and its PDF."""

from hashlib import sha256
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.billing.lines import price_lines
from crewlane.billing.models import BillingDocumentKind, BillingProfile
from crewlane.billing.rendering import read_logo, render_billing_pdf
from crewlane.billing.schemas import BillingDocument, Party
from crewlane.billing.service import build_seller, get_billing_profile
from crewlane.core.clock import get_today
from crewlane.core.records import get_record
from crewlane.customers.access import get_customer
from crewlane.files.models import FileAsset
from crewlane.integrations.file_storage import FileStorage
from crewlane.pdf.files import PdfFile
from crewlane.quotations.access import get_editable_quotation, get_quotation
from crewlane.quotations.models import Quotation, QuotationStatus
from crewlane.quotations.service import record_quotation_change
from crewlane.signing.content import get_current_pdf
from crewlane.signing.models import SigningRequest, SigningSubjectType
from crewlane.signing.service import open_signing_request
from crewlane.workspaces.models import Membership
from crewlane.workspaces.public_links import generate_link_token
from crewlane.workspaces.service import lock_currency


async def send_quotation(
    session: AsyncSession, *, membership: Membership, quotation_id: UUID
) -> Quotation:
    """Freeze the content and create its link. Sending again keeps a link that still works."""
    workspace = membership.workspace
    quotation = await get_editable_quotation(
        session, membership=membership, quotation_id=quotation_id
    )
    if quotation.status == QuotationStatus.SENT and quotation.valid_until >= get_today(
        workspace.time_zone
    ):
        return quotation
    await lock_currency(session, workspace=workspace)
    profile = await get_billing_profile(session, workspace=workspace)
    document = await _build_document(
        session, membership=membership, quotation=quotation, profile=profile
    )
    content = document.model_dump_json()
    signing_request = SigningRequest(
        workspace_id=workspace.id,
        subject_type=SigningSubjectType.QUOTATION,
        subject_id=quotation.id,
        token=generate_link_token(),
        title=document.title,
        sender_name=document.seller.name,
        requested_by=membership.user_id,
        valid_until=quotation.valid_until,
        doc_hash=sha256(content.encode()).hexdigest(),
        quotation_json=content,
        logo_file_id=profile.logo_file_id,
    )
    await open_signing_request(session, workspace=workspace, signing_request=signing_request)
    quotation.status, quotation.signing_request_id = QuotationStatus.SENT, signing_request.id
    quotation.customer_name = document.buyer.name
    record_quotation_change(session, quotation=quotation)
    return quotation


async def get_quotation_pdf(
    session: AsyncSession, *, storage: FileStorage, membership: Membership, quotation_id: UUID
) -> FileAsset | PdfFile:
    quotation = await get_quotation(session, membership=membership, quotation_id=quotation_id)
    if quotation.signing_request_id:
        signing_request = await get_record(
            session,
            SigningRequest,
            workspace_id=quotation.workspace_id,
            record_id=quotation.signing_request_id,
        )
        return await get_current_pdf(session, storage=storage, signing_request=signing_request)
    profile = await get_billing_profile(session, workspace=membership.workspace)
    return await render_billing_pdf(
        await _build_document(session, membership=membership, quotation=quotation, profile=profile),
        logo=await read_logo(
            session,
            storage=storage,
            workspace_id=profile.workspace_id,
            file_id=profile.logo_file_id,
        ),
        status_label="Draft" if quotation.status == QuotationStatus.DRAFT else "",
    )


async def _build_document(
    session: AsyncSession, *, membership: Membership, quotation: Quotation, profile: BillingProfile
) -> BillingDocument:
    customer = await get_customer(session, membership=membership, customer_id=quotation.customer_id)
    return BillingDocument(
        **dict(price_lines(quotation.lines)),
        kind=BillingDocumentKind.QUOTATION,
        number=quotation.number,
        currency=membership.workspace.currency,
        seller=build_seller(profile),
        buyer=Party.model_validate(customer),
        issue_date=get_today(membership.workspace.time_zone),
        deadline=quotation.valid_until,
        terms=quotation.terms,
    )
