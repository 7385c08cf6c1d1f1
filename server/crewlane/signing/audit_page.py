"""The last page of a signed PDF. Lengths are in millimetres."""

from crewlane.core.date_formats import format_instant
from crewlane.pdf.document import BODY_MUTED, CAPTION, HEADING, TITLE, PdfDocument
from crewlane.pdf.glyphs import has_missing_glyphs
from crewlane.signing.audit import AuditRecord
from crewlane.signing.strokes import PAD_HEIGHT, PAD_WIDTH

IMAGE_WIDTH = 77
IMAGE_HEIGHT = IMAGE_WIDTH * PAD_HEIGHT / PAD_WIDTH
ROW_PADDING = 3
SECTION_GAP = 8


def render_audit_page(record: AuditRecord, *, signature_image: bytes) -> bytes:
    signing_request = record.signing_request
    channel = (
        "in person on the sender’s phone" if record.device.hosted_by else "on the signing page"
    )
    rows = {
        "Signed by": _format_signer_name(record.submission.signer_name),
        "Signed on": format_instant(record.signed_at),
        "Method": f"{record.submission.method.capitalize()} {channel}",
        "Network address": record.device.client_address,
        "Sent by": signing_request.sender_name,
        "Sent on": format_instant(signing_request.created_at),
        "Document hash (SHA-256)": signing_request.doc_hash,
        "Reference": str(signing_request.id),
    }
    pdf = PdfDocument(title="Signature record", text=signing_request.title + "".join(rows.values()))
    pdf.add_page()
    pdf.write_text("Signature record", TITLE)
    pdf.write_text(signing_request.title, HEADING)
    pdf.ln(SECTION_GAP)
    pdf.image(signature_image, x=pdf.x, y=pdf.y, w=IMAGE_WIDTH, h=IMAGE_HEIGHT)
    pdf.rect(pdf.x, pdf.y, IMAGE_WIDTH, IMAGE_HEIGHT)
    pdf.ln(IMAGE_HEIGHT + SECTION_GAP)
    for label, value in rows.items():
        pdf.write_text(label, CAPTION)
        pdf.write_text(value)
        pdf.ln(ROW_PADDING)
        pdf.draw_rule()
        pdf.ln(ROW_PADDING)
    pdf.write_text(
        "This page records an electronic signature on the pages before it."
        " The hash identifies the content that was sent and shown to the signer.",
        BODY_MUTED,
    )
    return bytes(pdf.output())


def _format_signer_name(name: str) -> str:
    """Add the code points of a name that the fonts cannot print, so that the record is complete."""
    if not has_missing_glyphs(name):
        return name
    code_points = " ".join(f"U+{ord(character):04X}" for character in name)
    return f"{name}\nThis PDF can’t show every character. In Unicode the name is {code_points}."
