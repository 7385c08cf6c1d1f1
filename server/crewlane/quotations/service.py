from uuid import UUID, uuid4

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.billing.models import BillingDocumentKind
from crewlane.billing.numbering import allocate_number, release_last_number
from crewlane.billing.stock import check_line_items
from crewlane.core.money import calculate_totals
from crewlane.core.permissions import Permission
from crewlane.core.records import insert_record_once
from crewlane.customers.service import resolve_customer
from crewlane.deals.access import get_deal_for_update
from crewlane.events.models import EventType
from crewlane.events.service import record_event
from crewlane.notifications.models import Notification
from crewlane.notifications.service import delete_notifications
from crewlane.quotations.access import get_editable_quotation
from crewlane.quotations.models import Quotation, QuotationStatus
from crewlane.quotations.schemas import QuotationCreate, QuotationUpdate
from crewlane.signing.models import SigningStatus
from crewlane.signing.service import close_signing_requests
from crewlane.workspaces.models import Membership


async def create_quotation(
    session: AsyncSession, *, membership: Membership, request: QuotationCreate
) -> Quotation:
    deal = await get_deal_for_update(session, membership=membership, deal_id=request.deal_id)
    await check_line_items(session, workspace_id=deal.workspace_id, lines=request.lines)
    customer_id, customer_name = deal.customer_id, deal.customer_name
    if request.has_customer:
        customer = await resolve_customer(session, membership=membership, choice=request)
        customer_id, customer_name = customer.id, customer.name
    quotation = Quotation(
        id=request.client_id or uuid4(),
        workspace_id=deal.workspace_id,
        deal_id=deal.id,
        customer_id=customer_id,
        customer_name=customer_name,
        number=await allocate_number(
            session, BillingDocumentKind.QUOTATION, workspace_id=deal.workspace_id
        ),
        lines=request.lines,
        total=calculate_totals(request.lines).total,
        valid_until=request.valid_until,
        terms=request.terms,
    )
    quotation = await _insert_numbered_quotation(session, quotation=quotation)
    record_quotation_change(session, quotation=quotation)
    return quotation


async def update_quotation(
    session: AsyncSession, *, membership: Membership, quotation_id: UUID, request: QuotationUpdate
) -> Quotation:
    """An edit returns the quotation to draft. Saving the same values is no edit."""
    quotation = await get_editable_quotation(
        session, membership=membership, quotation_id=quotation_id
    )
    changes = request.get_changes()
    if request.has_customer:
        customer = await resolve_customer(session, membership=membership, choice=request)
        changes |= {"customer_id": customer.id, "customer_name": customer.name}
    if all(getattr(quotation, name) == value for name, value in changes.items()):
        return quotation
    await return_to_draft(session, quotation=quotation, link_status=SigningStatus.REPLACED)
    quotation.sqlmodel_update(changes)
    await check_line_items(session, workspace_id=quotation.workspace_id, lines=quotation.lines)
    quotation.total = calculate_totals(quotation.lines).total
    record_quotation_change(session, quotation=quotation)
    return quotation


async def delete_quotation(
    session: AsyncSession, *, membership: Membership, quotation_id: UUID
) -> None:
    quotation = await get_editable_quotation(
        session, membership=membership, quotation_id=quotation_id
    )
    await return_to_draft(session, quotation=quotation, link_status=SigningStatus.REVOKED)
    await delete_notifications(
        session, col(Notification.record_id) == quotation_id, workspace_id=membership.workspace_id
    )
    await session.delete(quotation)
    record_quotation_change(session, quotation=quotation)


async def return_to_draft(
    session: AsyncSession, *, quotation: Quotation, link_status: SigningStatus
) -> None:
    if quotation.status == QuotationStatus.SENT:
        await close_signing_requests(
            session, link_status, workspace_id=quotation.workspace_id, subject_ids=[quotation.id]
        )
    quotation.status, quotation.signing_request_id = QuotationStatus.DRAFT, None


def record_quotation_change(session: AsyncSession, *, quotation: Quotation) -> None:
    record_event(
        session,
        EventType.QUOTATION_CHANGED,
        workspace_id=quotation.workspace_id,
        record_id=quotation.id,
        parent_id=quotation.deal_id,
        permission=Permission.READ_SALES,
    )


async def _insert_numbered_quotation(session: AsyncSession, *, quotation: Quotation) -> Quotation:
    stored_quotation = await insert_record_once(session, quotation)
    if stored_quotation.number != quotation.number:
        await release_last_number(
            session, BillingDocumentKind.QUOTATION, workspace_id=quotation.workspace_id
        )
    return stored_quotation
