from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import APIRouter, Depends, Response
from sqlmodel import col

from crewlane.core.errors import ConflictError
from crewlane.http.dependencies import CurrentRuntime
from crewlane.http.page_forms import PageForm, SubmittedForm
from crewlane.http.pages import PageRoute, create_page_response, create_redirect_response
from crewlane.http.pdf_responses import create_pdf_response
from crewlane.invoices.models import Invoice
from crewlane.invoices.rendering import render_invoice_pdf
from crewlane.payments.page import get_linked_invoice, load_page_context
from crewlane.payments.reports import report_payment
from crewlane.payments.schemas import PaymentReportCreate
from crewlane.rate_limits.service import count_attempt
from crewlane.runtime import Runtime
from crewlane.workspaces.public_links import RENDERINGS_PER_LINK, PublicLink, open_public_link

router = APIRouter(prefix="/pay/{token}", include_in_schema=False, route_class=PageRoute)


async def open_payment_link(token: str, runtime: CurrentRuntime) -> AsyncIterator[PublicLink]:
    async with open_public_link(
        runtime, Invoice, col(Invoice.payment_link_token), token=token
    ) as link:
        yield link


PaymentLink = Annotated[PublicLink, Depends(open_payment_link, scope="function")]


@router.api_route("", methods=["GET", "HEAD"])
async def show_payment_page(link: PaymentLink, runtime: CurrentRuntime) -> Response:
    return await _render_page(link, runtime, PageForm())


@router.post("")
async def submit_payment_report(
    token: str, form: SubmittedForm, link: PaymentLink, runtime: CurrentRuntime
) -> Response:
    if request := form.parse_values(PaymentReportCreate):
        try:
            await report_payment(
                link.session, workspace=link.workspace, invoice_id=link.record_id, request=request
            )
        except ConflictError as error:
            form.add_refusal(error)
    return (
        await _render_page(link, runtime, form)
        if form.errors
        else create_redirect_response(f"/pay/{token}")
    )


@router.get("/pdf")
async def download_linked_invoice(link: PaymentLink, runtime: CurrentRuntime) -> Response:
    await count_attempt(runtime, RENDERINGS_PER_LINK, subject=link.record_id)
    storage = runtime.services.file_storage
    pdf = await render_invoice_pdf(
        link.session,
        storage=storage,
        workspace=link.workspace,
        invoice=await get_linked_invoice(link),
    )
    return await create_pdf_response(pdf, storage=storage)


async def _render_page(link: PublicLink, runtime: Runtime, form: PageForm) -> Response:
    context = await load_page_context(link, storage=runtime.services.file_storage)
    return create_page_response(
        "pages/payment.html", status_code=form.status_code, form=form, **context
    )
