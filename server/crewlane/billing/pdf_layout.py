"""The printed layout of quotations and invoices. Lengths are in millimetres."""

from decimal import Decimal
from io import BytesIO

from fpdf import Align
from PIL import Image

from crewlane.billing.models import BillingDocumentKind
from crewlane.billing.pdf_line_table import CELL_PADDING, write_line_table
from crewlane.billing.schemas import BillingDocument, Party
from crewlane.core.date_formats import format_date
from crewlane.core.money import format_money
from crewlane.pdf.document import (
    BODY_MUTED,
    BODY_STRONG,
    CAPTION,
    HEADING,
    TITLE,
    PdfDocument,
    TextStyle,
)

LOGO_WIDTH, LOGO_HEIGHT = 50, 18
PARTY_COLUMN_WIDTH = 64
SECTION_GAP = 8
TOTALS_WIDTH = 84
DEADLINE_LABELS = {BillingDocumentKind.QUOTATION: "Valid until", BillingDocumentKind.INVOICE: "Due"}


def lay_out_document(
    document: BillingDocument, *, logo: bytes | None, status_label: str, paid_amount: Decimal
) -> bytes:
    text = document.model_dump_json() + format_money(document.total, document.currency)
    pdf = PdfDocument(title=document.title, text=text, footer_text=document.title)
    pdf.add_page()
    _write_header(pdf, document, logo=logo, status_label=status_label)
    _write_parties(pdf, document)
    write_line_table(pdf, document)
    _write_totals(pdf, document, paid_amount=paid_amount)
    _write_section(pdf, "Terms", document.terms)
    if document.kind == BillingDocumentKind.INVOICE:
        _write_section(pdf, "How to pay", document.seller.payment_instructions)
    return bytes(pdf.output())


def _write_header(
    pdf: PdfDocument, document: BillingDocument, *, logo: bytes | None, status_label: str
) -> None:
    if logo:
        with Image.open(BytesIO(logo)) as image:
            logo_width = min(LOGO_WIDTH, LOGO_HEIGHT * image.width / image.height)
        pdf.image(logo, x=pdf.w - pdf.r_margin - logo_width, y=pdf.t_margin, w=logo_width)
    pdf.write_text(document.kind.capitalize(), TITLE)
    pdf.write_text(" · ".join(filter(None, [document.number, status_label])), HEADING)
    pdf.ln(SECTION_GAP)


def _write_parties(pdf: PdfDocument, document: BillingDocument) -> None:
    top = pdf.y
    column_bottoms = []
    for label, party in [("From", document.seller), ("To", document.buyer)]:
        _write_party(pdf, label, party)
        column_bottoms.append(pdf.y)
        pdf.set_xy(pdf.x + PARTY_COLUMN_WIDTH + SECTION_GAP, top)
    for label, day in [
        ("Issued", document.issue_date),
        (DEADLINE_LABELS[document.kind], document.deadline),
    ]:
        pdf.write_text(label, CAPTION, align=Align.R)
        pdf.write_text(format_date(day), BODY_STRONG, align=Align.R)
        pdf.y += 2
    pdf.set_y(max(pdf.y, *column_bottoms) + SECTION_GAP)


def _write_party(pdf: PdfDocument, label: str, party: Party) -> None:
    pdf.write_text(label, CAPTION)
    pdf.write_text(party.name, BODY_STRONG, width_mm=PARTY_COLUMN_WIDTH)
    pdf.write_text(party.address, width_mm=PARTY_COLUMN_WIDTH)
    if party.tax_number:
        pdf.write_text(f"Tax number {party.tax_number}", BODY_MUTED, width_mm=PARTY_COLUMN_WIDTH)


def _write_totals(pdf: PdfDocument, document: BillingDocument, *, paid_amount: Decimal) -> None:
    rows: list[tuple[str, Decimal, TextStyle]] = [
        ("Subtotal", document.subtotal, BODY_MUTED),
        ("Tax", document.tax, BODY_MUTED),
        (f"Total ({document.currency})", document.total, BODY_STRONG if paid_amount else HEADING),
    ]
    if paid_amount:
        rows += [
            ("Paid", paid_amount, BODY_MUTED),
            ("Balance due", document.total - paid_amount, HEADING),
        ]
    pdf.reserve_height(len(rows) * SECTION_GAP + CELL_PADDING)
    pdf.set_xy(pdf.w - pdf.r_margin - CELL_PADDING - TOTALS_WIDTH, pdf.y + CELL_PADDING)
    for label, amount, style in rows:
        pdf.y = top = pdf.y + 1.5
        pdf.write_text(label, style)
        pdf.y = top
        pdf.write_text(
            format_money(amount, document.currency), style, width_mm=TOTALS_WIDTH, align=Align.R
        )


def _write_section(pdf: PdfDocument, heading: str, text: str) -> None:
    if text:
        pdf.ln(SECTION_GAP)
        pdf.reserve_height(2 * SECTION_GAP)
        pdf.write_text(heading, CAPTION)
        pdf.write_text(text)
