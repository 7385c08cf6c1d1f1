from io import BytesIO

from fpdf import Align
from PIL import Image, ImageDraw

from crewlane.pdf.document import PRIMARY_COLOR, PdfDocument, TextStyle
from crewlane.pdf.pages import render_page_image
from crewlane.signing.models import SignatureMethod
from crewlane.signing.schemas import SignatureCreate
from crewlane.signing.strokes import PAD_HEIGHT, PAD_WIDTH, Stroke, parse_strokes

STROKE_RADIUS_PIXELS = 3
PIXELS_PER_MM = 10
MAX_NAME_SIZE_PT = 34
NAME_SLANT_DEGREES = 12


def render_signature_image(submission: SignatureCreate) -> bytes:
    """Return a PNG of the size of the pad."""
    if submission.method == SignatureMethod.TYPED:
        return _render_name(submission.signer_name)
    return _render_strokes(parse_strokes(submission.path))


def _render_strokes(strokes: list[Stroke]) -> bytes:
    image = Image.new("RGB", (PAD_WIDTH, PAD_HEIGHT), "white")
    drawing = ImageDraw.Draw(image)
    for stroke in strokes:
        drawing.line(stroke, fill=PRIMARY_COLOR, width=2 * STROKE_RADIUS_PIXELS + 1)
        for point in stroke:
            drawing.circle(point, STROKE_RADIUS_PIXELS, fill=PRIMARY_COLOR)
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()


def _render_name(name: str) -> bytes:
    """Set the name as a PDF, because Pillow has no fallback fonts for other scripts."""
    pdf = PdfDocument(title="Signature", text=name)
    pdf.set_margin(0)
    pdf.add_page(format=(PAD_WIDTH / PIXELS_PER_MM, PAD_HEIGHT / PIXELS_PER_MM))
    pdf.apply_style(TextStyle(MAX_NAME_SIZE_PT))
    pdf.select_shaping(name)
    scale = min(1, 0.85 * pdf.w / max(pdf.get_string_width(name), 1))
    pdf.apply_style(TextStyle(MAX_NAME_SIZE_PT * scale))
    with pdf.skew(ax=NAME_SLANT_DEGREES, x=pdf.w / 2, y=pdf.h / 2):
        pdf.cell(pdf.w, pdf.h - 1, name, align=Align.C)
    return render_page_image(bytes(pdf.output()), page_index=0, max_edge_pixels=PAD_WIDTH)
