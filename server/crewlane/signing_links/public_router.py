"""The signer's pages. Only a POST changes anything, so a mail scanner's visit does not."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import APIRouter, Depends, Response
from sqlmodel import col

from crewlane.http.dependencies import ClientAddress, CurrentRuntime
from crewlane.http.page_forms import PageForm, SubmittedForm
from crewlane.http.pages import (
    PAGE_HEADERS,
    PageRoute,
    create_page_response,
    create_redirect_response,
)
from crewlane.http.pdf_responses import create_pdf_response
from crewlane.rate_limits.service import count_attempt
from crewlane.runtime import Runtime
from crewlane.signing.audit import SigningDevice
from crewlane.signing.content import get_current_pdf
from crewlane.signing.errors import SigningClosedError, StaleDocumentError
from crewlane.signing.models import SigningRequest, SigningStatus
from crewlane.signing.schemas import DeclineCreate, SignatureCreate
from crewlane.signing_links import page, responses
from crewlane.workspaces.public_links import RENDERINGS_PER_LINK, PublicLink, open_public_link

router = APIRouter(prefix="/sign/{token}", include_in_schema=False, route_class=PageRoute)


async def open_signing_link(token: str, runtime: CurrentRuntime) -> AsyncIterator[PublicLink]:
    async with open_public_link(
        runtime, SigningRequest, col(SigningRequest.token), token=token
    ) as link:
        yield link


SigningLink = Annotated[PublicLink, Depends(open_signing_link, scope="function")]


@router.api_route("", methods=["GET", "HEAD"])
async def show_signing_page(link: SigningLink, runtime: CurrentRuntime) -> Response:
    return await _render_page("pages/signing.html", link, runtime, PageForm())


@router.post("")
async def submit_signature(
    token: str,
    form: SubmittedForm,
    link: SigningLink,
    runtime: CurrentRuntime,
    client_address: ClientAddress,
) -> Response:
    if submission := form.parse_values(SignatureCreate):
        try:
            await responses.sign_request(
                link.session,
                storage=runtime.services.file_storage,
                workspace=link.workspace,
                signing_request=await page.get_linked_request(link),
                submission=submission,
                device=SigningDevice(client_address),
            )
        except (SigningClosedError, StaleDocumentError) as error:
            form.add_refusal(error)
    if form.errors:
        return await _render_page("pages/signing.html", link, runtime, form)
    return create_redirect_response(f"/sign/{token}")


@router.get("/decline")
async def show_decline_page(link: SigningLink, runtime: CurrentRuntime) -> Response:
    return await _render_page("pages/decline.html", link, runtime, PageForm())


@router.post("/decline")
async def submit_decline(
    token: str, form: SubmittedForm, link: SigningLink, runtime: CurrentRuntime
) -> Response:
    if decline := form.parse_values(DeclineCreate):
        try:
            await responses.decline_request(
                link.session,
                workspace=link.workspace,
                signing_request=await page.get_linked_request(link),
                reason=decline.reason,
            )
        except SigningClosedError as error:
            form.add_refusal(error)
    if form.errors:
        return await _render_page("pages/decline.html", link, runtime, form)
    return create_redirect_response(f"/sign/{token}")


@router.get("/pdf")
async def download_linked_pdf(link: SigningLink, runtime: CurrentRuntime) -> Response:
    await count_attempt(runtime, RENDERINGS_PER_LINK, subject=link.record_id)
    storage = runtime.services.file_storage
    pdf = await get_current_pdf(
        link.session, storage=storage, signing_request=await page.get_readable_request(link)
    )
    return await create_pdf_response(pdf, storage=storage)


@router.get("/pages/{page_number:int}")
async def get_document_page_image(
    page_number: int, link: SigningLink, runtime: CurrentRuntime
) -> Response:
    await count_attempt(runtime, RENDERINGS_PER_LINK, subject=link.record_id)
    image = await page.render_document_page(
        link, storage=runtime.services.file_storage, page_number=page_number
    )
    return Response(image, media_type="image/png", headers=PAGE_HEADERS)


async def _render_page(
    form_template: str, link: PublicLink, runtime: Runtime, form: PageForm
) -> Response:
    context = await page.load_page_context(link, storage=runtime.services.file_storage)
    template_name = (
        form_template if context["status"] == SigningStatus.PENDING else "pages/signing_closed.html"
    )
    return create_page_response(template_name, status_code=form.status_code, form=form, **context)
