from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from crewlane.billing.lines import price_lines
from crewlane.core.columns import get_response_columns
from crewlane.core.pagination import PageRequest, fetch_page
from crewlane.core.permissions import Permission
from crewlane.core.settings import Settings
from crewlane.core.text_search import build_contains_condition
from crewlane.customers.access import get_customer
from crewlane.customers.models import Customer
from crewlane.deals.access import get_deal
from crewlane.deals.models import Deal
from crewlane.quotations.models import Quotation, QuotationStatus
from crewlane.quotations.schemas import QuotationPage, QuotationResponse, QuotationSummary
from crewlane.signing.service import load_signing_responses
from crewlane.workspaces.access import require_permission
from crewlane.workspaces.models import Membership

_SUMMARIES = Select[Any](*get_response_columns(Quotation, QuotationSummary))


@dataclass(frozen=True)
class QuotationFilter:
    status: QuotationStatus | None
    deal_id: UUID | None
    customer_id: UUID | None
    query: str


async def list_quotations(
    session: AsyncSession,
    *,
    membership: Membership,
    quotation_filter: QuotationFilter,
    page: PageRequest,
) -> QuotationPage:
    require_permission(membership, Permission.READ_SALES)
    statement = _SUMMARIES.where(
        Quotation.workspace_id == membership.workspace_id,
        build_contains_condition(
            quotation_filter.query, col(Quotation.number), col(Quotation.customer_name)
        ),
    )
    if quotation_filter.status:
        statement = statement.where(Quotation.status == quotation_filter.status)
    if quotation_filter.deal_id:
        deal = await get_deal(session, membership=membership, deal_id=quotation_filter.deal_id)
        statement = statement.where(Quotation.deal_id == deal.id)
    if quotation_filter.customer_id:
        customer = await get_customer(
            session, membership=membership, customer_id=quotation_filter.customer_id
        )
        statement = statement.where(Quotation.customer_id == customer.id)
    return QuotationPage.model_validate(
        await fetch_page(
            session,
            statement,
            page=page,
            order_by=[col(Quotation.created_at), col(Quotation.id)],
            is_descending=True,
        )
    )


async def build_quotation_response(
    session: AsyncSession, *, settings: Settings, membership: Membership, quotation: Quotation
) -> QuotationResponse:
    statement = select(Deal.title, Customer.email).where(
        Deal.workspace_id == quotation.workspace_id,
        Deal.id == quotation.deal_id,
        Customer.workspace_id == Deal.workspace_id,
        Customer.id == quotation.customer_id,
    )
    deal_title, customer_email = (await session.exec(statement)).one()
    signing_responses = await load_signing_responses(
        session,
        settings=settings,
        workspace=membership.workspace,
        signing_request_ids=[quotation.signing_request_id],
    )
    signing_response = signing_responses.get(quotation.signing_request_id)
    if signing_response and Permission.WRITE_SALES not in membership.permissions:
        signing_response.signing_url = None
    return QuotationResponse(
        **quotation.model_dump(exclude={"lines", "total"}),
        **dict(price_lines(quotation.lines)),
        deal_title=deal_title,
        customer_email=customer_email,
        signing_url=signing_response.signing_url if signing_response else None,
        signing_request=signing_response,
    )
