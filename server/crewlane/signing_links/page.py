"""What a signing link shows."""

import asyncio

from crewlane.billing.rendering import build_page_context, read_logo
from crewlane.core.clock import get_today
from crewlane.core.date_formats import format_date, format_instant
from crewlane.core.records import get_record
from crewlane.integrations.file_storage import FileStorage
from crewlane.signing.content import parse_quotation, read_unsigned_pdf
from crewlane.signing.models import SigningRequest, SigningStatus
from crewlane.signing.service import find_signature
from crewlane.signing.strokes import PAD_HEIGHT, PAD_WIDTH
from crewlane.workspaces.public_links import LinkNotFoundError, PublicLink

PAGE_IMAGE_EDGE_PIXELS = 1700


async def get_linked_request(link: PublicLink) -> SigningRequest:
    return await get_record(
        link.session, SigningRequest, workspace_id=link.workspace.id, record_id=link.record_id
    )


async def get_readable_request(link: PublicLink) -> SigningRequest:
    """A link that closed without a signature no longer gives the content."""
    signing_request = await get_linked_request(link)
    status = signing_request.get_status(get_today(link.workspace.time_zone))
    if status not in (SigningStatus.PENDING, SigningStatus.SIGNED):
        raise LinkNotFoundError(f"signing_request_id={signing_request.id} has status={status}")
    return signing_request


async def load_page_context(link: PublicLink, *, storage: FileStorage) -> dict[str, object]:
    signing_request = await get_linked_request(link)
    context: dict[str, object] = {
        "signing_request": signing_request,
        "status": signing_request.get_status(get_today(link.workspace.time_zone)),
        "signature": await find_signature(link.session, signing_request=signing_request),
        "page_path": f"/sign/{signing_request.token}",
        "valid_until": format_date(signing_request.valid_until),
        "pad_view_box": f"0 0 {PAD_WIDTH} {PAD_HEIGHT}",
        "format_instant": format_instant,
    }
    if quotation := parse_quotation(signing_request):
        logo = await read_logo(
            link.session,
            storage=storage,
            workspace_id=link.workspace.id,
            file_id=signing_request.logo_file_id,
        )
        context |= build_page_context(quotation, logo=logo)
    return context


async def render_document_page(
    link: PublicLink, *, storage: FileStorage, page_number: int
) -> bytes:
    signing_request = await get_readable_request(link)
    if not 1 <= page_number <= signing_request.page_count:
        raise LinkNotFoundError(
            f"page_number={page_number} page_count={signing_request.page_count}"
        )
    content = await read_unsigned_pdf(
        link.session, storage=storage, signing_request=signing_request
    )

    def render_image() -> bytes:
        # Imported on first use, since the PDF libraries take tens of megabytes.
        from crewlane.pdf.pages import render_page_image

        return render_page_image(
            content, page_index=page_number - 1, max_edge_pixels=PAGE_IMAGE_EDGE_PIXELS
        )

    return await asyncio.to_thread(render_image)
