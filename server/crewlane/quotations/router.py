from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from crewlane.http.dependencies import (
    CurrentMembership,
    CurrentRuntime,
    RequestedPage,
    WorkspaceSession,
)
from crewlane.http.pdf_responses import PDF_RESPONSES, create_pdf_response
from crewlane.http.search_query import SearchQuery
from crewlane.quotations import access, queries, sending, service
from crewlane.quotations.models import QuotationStatus
from crewlane.quotations.schemas import (
    QuotationCreate,
    QuotationPage,
    QuotationResponse,
    QuotationUpdate,
)

router = APIRouter(tags=["quotations"])


@router.get("/quotations")
async def list_quotations(
    membership: CurrentMembership,
    session: WorkspaceSession,
    page: RequestedPage,
    status: QuotationStatus | None = None,
    deal_id: Annotated[UUID | None, Query(alias="dealId")] = None,
    customer_id: Annotated[UUID | None, Query(alias="customerId")] = None,
    query: SearchQuery = "",
) -> QuotationPage:
    quotation_filter = queries.QuotationFilter(
        status=status, deal_id=deal_id, customer_id=customer_id, query=query
    )
    return await queries.list_quotations(
        session, membership=membership, quotation_filter=quotation_filter, page=page
    )


@router.post("/quotations", status_code=201)
async def create_quotation(
    request: QuotationCreate,
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
) -> QuotationResponse:
    quotation = await service.create_quotation(session, membership=membership, request=request)
    return await queries.build_quotation_response(
        session, settings=runtime.settings, membership=membership, quotation=quotation
    )


@router.get("/quotations/{quotation_id}")
async def get_quotation(
    quotation_id: UUID,
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
) -> QuotationResponse:
    quotation = await access.get_quotation(
        session, membership=membership, quotation_id=quotation_id
    )
    return await queries.build_quotation_response(
        session, settings=runtime.settings, membership=membership, quotation=quotation
    )


@router.patch("/quotations/{quotation_id}")
async def update_quotation(
    quotation_id: UUID,
    request: QuotationUpdate,
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
) -> QuotationResponse:
    quotation = await service.update_quotation(
        session, membership=membership, quotation_id=quotation_id, request=request
    )
    return await queries.build_quotation_response(
        session, settings=runtime.settings, membership=membership, quotation=quotation
    )


@router.delete("/quotations/{quotation_id}", status_code=204)
async def delete_quotation(
    quotation_id: UUID, membership: CurrentMembership, session: WorkspaceSession
) -> None:
    await service.delete_quotation(session, membership=membership, quotation_id=quotation_id)


@router.post("/quotations/{quotation_id}/send")
async def send_quotation(
    quotation_id: UUID,
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
) -> QuotationResponse:
    quotation = await sending.send_quotation(
        session, membership=membership, quotation_id=quotation_id
    )
    return await queries.build_quotation_response(
        session, settings=runtime.settings, membership=membership, quotation=quotation
    )


@router.get("/quotations/{quotation_id}/pdf", response_class=Response, responses=PDF_RESPONSES)
async def download_quotation_pdf(
    quotation_id: UUID,
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
) -> Response:
    storage = runtime.services.file_storage
    pdf = await sending.get_quotation_pdf(
        session, storage=storage, membership=membership, quotation_id=quotation_id
    )
    return await create_pdf_response(pdf, storage=storage)
