"""The table of lines on a printed quotation or invoice. Lengths are in millimetres."""

from dataclasses import replace

from fpdf import Align, XPos, YPos

from crewlane.billing.schemas import BillingDocument
from crewlane.core.money import format_money, format_number
from crewlane.pdf.document import BODY, CAPTION, FILL_COLOR, PdfDocument, TextStyle

NUMBER_HEADINGS = ["Quantity", "Unit price", "Tax", "Total"]
CELL_PADDING = 2.5
LINE_HEIGHT = 5
NUMBER_COLUMN_GAP = 3 * CELL_PADDING
MIN_DESCRIPTION_WIDTH = 60


def write_line_table(pdf: PdfDocument, document: BillingDocument) -> None:
    number_rows = [
        [
            format_number(line.quantity),
            format_money(line.unit_price, document.currency),
            f"{format_number(line.tax_pct)}%",
            format_money(line.total, document.currency),
        ]
        for line in document.lines
    ]
    style, number_widths = _fit_columns(pdf, [NUMBER_HEADINGS, *number_rows])
    description_width = pdf.epw - sum(number_widths) - 2 * CELL_PADDING
    _write_headings(pdf, number_widths, row_style=style)
    for line, numbers in zip(document.lines, number_rows, strict=True):
        text_lines = pdf.break_lines(line.description, width_mm=description_width)
        if pdf.will_page_break(len(text_lines) * LINE_HEIGHT + 2 * CELL_PADDING):
            pdf.add_page()
            _write_headings(pdf, number_widths, row_style=style)
        _write_row(pdf, text_lines, numbers, number_widths)


def _fit_columns(pdf: PdfDocument, number_rows: list[list[str]]) -> tuple[TextStyle, list[float]]:
    """Return the style of the rows, and the widths of the number columns.

    Numbers never wrap. If they leave too little for the description, the font shrinks.
    """
    pdf.apply_style(BODY)
    text_widths = [
        max(map(pdf.get_string_width, column)) for column in zip(*number_rows, strict=True)
    ]
    available_width = pdf.epw - MIN_DESCRIPTION_WIDTH - len(text_widths) * NUMBER_COLUMN_GAP
    scale = min(1, available_width / sum(text_widths))
    style = replace(BODY, size_pt=BODY.size_pt * scale)
    return style, [width * scale + NUMBER_COLUMN_GAP for width in text_widths]


def _write_headings(pdf: PdfDocument, number_widths: list[float], *, row_style: TextStyle) -> None:
    pdf.set_fill_color(FILL_COLOR)
    pdf.rect(pdf.l_margin, pdf.y, pdf.epw, LINE_HEIGHT + 2 * CELL_PADDING, style="F")
    pdf.apply_style(CAPTION)
    _write_row(pdf, ["Description"], NUMBER_HEADINGS, number_widths)
    pdf.apply_style(row_style)


def _write_row(
    pdf: PdfDocument, text_lines: list[str], numbers: list[str], number_widths: list[float]
) -> None:
    pdf.set_xy(pdf.w - pdf.r_margin - CELL_PADDING - sum(number_widths), pdf.y + CELL_PADDING)
    pdf.select_shaping(" ".join(numbers))
    for number, width in zip(numbers, number_widths, strict=True):
        pdf.cell(width, LINE_HEIGHT, number, align=Align.R)
    pdf.x = pdf.l_margin + CELL_PADDING
    pdf.select_shaping(" ".join(text_lines))
    for text_line in text_lines:
        pdf.cell(0, LINE_HEIGHT, text_line, new_x=XPos.LEFT, new_y=YPos.NEXT)
    pdf.ln(CELL_PADDING)
    pdf.draw_rule()
