"""A `BillingDocument` as a PDF, and as the context of `pages/billing_document.html`."""

import asyncio
from base64 import b64encode
from decimal import Decimal
from functools import partial
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.billing.schemas import BillingDocument
from crewlane.core.money import ZERO_AMOUNT, format_money, format_number
from crewlane.core.records import get_record
from crewlane.files.models import FileAsset
from crewlane.integrations.file_storage import FileStorage
from crewlane.pdf.files import PdfFile
from crewlane.pdf.subprocesses import render_in_subprocess

# More text takes seconds to lay out, and in a thread it would slow every other request.
MAX_IN_PROCESS_CHARACTER_COUNT = 10_000


async def read_logo(
    session: AsyncSession, *, storage: FileStorage, workspace_id: UUID, file_id: UUID | None
) -> bytes | None:
    """Return the logo's thumbnail, which is an upright JPEG of bounded size."""
    if file_id is None:
        return None
    file = await get_record(session, FileAsset, workspace_id=workspace_id, record_id=file_id)

    def read_thumbnail() -> bytes:
        with storage.open_file(file.thumbnail_storage_key) as stream:
            return stream.read()

    return await asyncio.to_thread(read_thumbnail)


async def render_billing_pdf(
    document: BillingDocument,
    *,
    logo: bytes | None,
    status_label: str = "",
    paid_amount: Decimal = ZERO_AMOUNT,
) -> PdfFile:
    render_content = partial(_render_content, document, logo, status_label, paid_amount)
    character_count = sum(len(line.description) for line in document.lines)
    if character_count > MAX_IN_PROCESS_CHARACTER_COUNT:
        content = await render_in_subprocess(render_content)
    else:
        content = await asyncio.to_thread(render_content)
    return PdfFile(f"{document.title}.pdf", content)


def _render_content(
    document: BillingDocument, logo: bytes | None, status_label: str, paid_amount: Decimal
) -> bytes:
    # Imported on first use, since fpdf2 and its font tools take tens of megabytes.
    from crewlane.billing.pdf_layout import lay_out_document

    return lay_out_document(document, logo=logo, status_label=status_label, paid_amount=paid_amount)


def build_page_context(document: BillingDocument, *, logo: bytes | None) -> dict[str, object]:
    initials = [word[0] for word in document.seller.name.split() if word[0].isalnum()]
    return {
        "document": document,
        "logo_url": logo and f"data:image/jpeg;base64,{b64encode(logo).decode()}",
        "seller_initials": "".join(initials[:2]).upper(),
        "format_money": partial(format_money, currency=document.currency),
        "format_number": format_number,
    }
