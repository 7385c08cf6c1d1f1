from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from crewlane.billing.schemas import MailRequest
from crewlane.http.dependencies import (
    CurrentMembership,
    CurrentRuntime,
    RequestedPage,
    WorkspaceSession,
)
from crewlane.http.pdf_responses import PDF_RESPONSES, create_pdf_response
from crewlane.http.search_query import SearchQuery
from crewlane.invoices import access, conversion, delivery, mailing, queries, rendering, service
from crewlane.invoices.models import InvoiceStatus
from crewlane.invoices.schemas import (
    InvoiceCreate,
    InvoicePage,
    InvoiceResponse,
    InvoiceUpdate,
    Receivables,
)

router = APIRouter(tags=["invoices"])

CustomerIdQuery = Annotated[UUID | None, Query(alias="customerId")]


@router.get("/invoices")
async def list_invoices(
    membership: CurrentMembership,
    session: WorkspaceSession,
    page: RequestedPage,
    statuses: Annotated[
        tuple[InvoiceStatus, ...], Query(alias="status", max_length=len(InvoiceStatus))
    ] = (),
    is_overdue: Annotated[bool, Query(alias="isOverdue")] = False,
    customer_id: CustomerIdQuery = None,
    quotation_id: Annotated[UUID | None, Query(alias="quotationId")] = None,
    query: SearchQuery = "",
) -> InvoicePage:
    invoice_filter = queries.InvoiceFilter(
        statuses=statuses,
        is_overdue=is_overdue,
        customer_id=customer_id,
        quotation_id=quotation_id,
        query=query,
    )
    return await queries.list_invoices(
        session, membership=membership, invoice_filter=invoice_filter, page=page
    )


@router.get("/receivables")
async def get_receivables(
    membership: CurrentMembership, session: WorkspaceSession, customer_id: CustomerIdQuery = None
) -> Receivables:
    return await queries.get_receivables(session, membership=membership, customer_id=customer_id)


@router.post("/invoices", status_code=201)
async def create_invoice(
    request: InvoiceCreate,
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
) -> InvoiceResponse:
    invoice = await service.create_invoice(session, membership=membership, request=request)
    return await queries.build_invoice_response(
        session, settings=runtime.settings, membership=membership, invoice=invoice
    )


@router.post("/quotations/{quotation_id}/convert")
async def convert_quotation(
    quotation_id: UUID,
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
) -> InvoiceResponse:
    invoice = await conversion.convert_quotation(
        session, membership=membership, quotation_id=quotation_id
    )
    return await queries.build_invoice_response(
        session, settings=runtime.settings, membership=membership, invoice=invoice
    )


@router.get("/invoices/{invoice_id}")
async def get_invoice(
    invoice_id: UUID,
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
) -> InvoiceResponse:
    invoice = await access.get_invoice(session, membership=membership, invoice_id=invoice_id)
    return await queries.build_invoice_response(
        session, settings=runtime.settings, membership=membership, invoice=invoice
    )


@router.patch("/invoices/{invoice_id}")
async def update_invoice(
    invoice_id: UUID,
    request: InvoiceUpdate,
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
) -> InvoiceResponse:
    invoice = await service.update_invoice(
        session, membership=membership, invoice_id=invoice_id, request=request
    )
    return await queries.build_invoice_response(
        session, settings=runtime.settings, membership=membership, invoice=invoice
    )


@router.delete("/invoices/{invoice_id}", status_code=204)
async def delete_invoice(
    invoice_id: UUID, membership: CurrentMembership, session: WorkspaceSession
) -> None:
    await service.delete_invoice(session, membership=membership, invoice_id=invoice_id)


@router.post("/invoices/{invoice_id}/issue")
async def issue_invoice(
    invoice_id: UUID,
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
) -> InvoiceResponse:
    invoice = await service.issue_invoice(session, membership=membership, invoice_id=invoice_id)
    return await queries.build_invoice_response(
        session, settings=runtime.settings, membership=membership, invoice=invoice
    )


@router.post("/invoices/{invoice_id}/void")
async def void_invoice(
    invoice_id: UUID,
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
) -> InvoiceResponse:
    invoice = await service.void_invoice(session, membership=membership, invoice_id=invoice_id)
    return await queries.build_invoice_response(
        session, settings=runtime.settings, membership=membership, invoice=invoice
    )


@router.post("/invoices/{invoice_id}/deliver")
async def deliver_invoice(
    invoice_id: UUID,
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
) -> InvoiceResponse:
    invoice = await delivery.deliver_invoice(session, membership=membership, invoice_id=invoice_id)
    return await queries.build_invoice_response(
        session, settings=runtime.settings, membership=membership, invoice=invoice
    )


@router.post("/invoices/{invoice_id}/undo-delivery")
async def undo_invoice_delivery(
    invoice_id: UUID,
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
) -> InvoiceResponse:
    invoice = await delivery.undo_delivery(session, membership=membership, invoice_id=invoice_id)
    return await queries.build_invoice_response(
        session, settings=runtime.settings, membership=membership, invoice=invoice
    )


@router.get("/invoices/{invoice_id}/pdf", response_class=Response, responses=PDF_RESPONSES)
async def download_invoice_pdf(
    invoice_id: UUID,
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
) -> Response:
    storage = runtime.services.file_storage
    invoice = await access.get_invoice(session, membership=membership, invoice_id=invoice_id)
    pdf = await rendering.render_invoice_pdf(
        session, storage=storage, workspace=membership.workspace, invoice=invoice
    )
    return await create_pdf_response(pdf, storage=storage)


@router.post("/invoices/{invoice_id}/mail", status_code=204)
async def mail_invoice(
    invoice_id: UUID,
    request: MailRequest,
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
) -> None:
    await mailing.mail_invoice(
        session, runtime=runtime, membership=membership, invoice_id=invoice_id, request=request
    )


@router.post("/invoices/{invoice_id}/remind", status_code=204)
async def mail_invoice_reminder(
    invoice_id: UUID,
    request: MailRequest,
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
) -> None:
    await mailing.mail_reminder(
        session, runtime=runtime, membership=membership, invoice_id=invoice_id, request=request
    )
