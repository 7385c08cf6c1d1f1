"""The page frame and text styles of our PDFs.

This imports fpdf2, so modules that build on it are imported when a PDF is first needed.
"""

import unicodedata
from dataclasses import dataclass

from fpdf import FPDF, Align, XPos, YPos

from crewlane.pdf.glyphs import (
    FALLBACK_FONT_FILES,
    FONT_DIRECTORY,
    MAIN_FONT_FILES,
    REPLACEMENT_CHARACTER,
    build_substitutions,
    has_missing_glyphs,
    select_fallback_families,
)
from crewlane.pdf.wrapping import wrap_text

MISSING_GLYPH_NOTE = f"{REPLACEMENT_CHARACTER} stands for a character that this PDF can’t show."
MARGIN_MM = 18
LINE_HEIGHT_FACTOR = 1.5

PRIMARY_COLOR = (5, 34, 47)
MUTED_COLOR = (76, 103, 114)
ACCENT_COLOR = (13, 90, 115)
BORDER_COLOR = (220, 229, 232)
FILL_COLOR = (241, 245, 246)


@dataclass(frozen=True)
class TextStyle:
    size_pt: float
    color: tuple[int, int, int] = PRIMARY_COLOR
    is_bold: bool = False


TITLE = TextStyle(22, ACCENT_COLOR, is_bold=True)
HEADING = TextStyle(12, is_bold=True)
BODY = TextStyle(9.5)
BODY_STRONG = TextStyle(9.5, is_bold=True)
BODY_MUTED = TextStyle(9.5, MUTED_COLOR)
CAPTION = TextStyle(8, MUTED_COLOR)


class PdfDocument(FPDF):
    def __init__(self, *, title: str, text: str, footer_text: str = "") -> None:
        """`text` holds every character that will be printed. It selects the fonts to load."""
        super().__init__(format="A4")
        self._footer_text = footer_text
        self._has_missing_glyphs = has_missing_glyphs(text)
        for style, file_name in MAIN_FONT_FILES.items():
            self.add_font("main", style, FONT_DIRECTORY / file_name)
        fallback_families = select_fallback_families(text)
        for family in fallback_families:
            self.add_font(family, "", FONT_DIRECTORY / FALLBACK_FONT_FILES[family])
        self.set_fallback_fonts(fallback_families, exact_match=False)
        # Otherwise fpdf2 replaces "{nb}" in users' text with the page count.
        self.alias_nb_pages("")
        self.set_title(title)
        self.set_creator("Crewlane")
        self.set_margin(MARGIN_MM)
        self.set_auto_page_break(True, MARGIN_MM + 4)
        self.set_draw_color(BORDER_COLOR)
        self.c_margin = 0
        self.apply_style(BODY)

    def footer(self) -> None:
        if not self._footer_text:
            return
        if self._has_missing_glyphs:
            self.set_y(-MARGIN_MM)
            self.write_text(MISSING_GLYPH_NOTE, CAPTION)
        self.set_y(-MARGIN_MM)
        self.write_text(f"{self._footer_text} · Page {self.page_no()}", CAPTION, align=Align.R)

    def normalize_text(self, text: str) -> str:
        """fpdf2 passes all text through this method, and omits a character that no font has."""
        return text.translate(build_substitutions(text))

    def select_shaping(self, text: str) -> None:
        """Shaping joins right-to-left letters and places marks. Other text is faster without."""
        directions = [unicodedata.bidirectional(character) for character in text]
        has_marks = any(unicodedata.category(character).startswith("M") for character in text)
        base_direction = next((item for item in directions if item in ("L", "R", "AL")), "L")
        self.set_text_shaping(
            has_marks or "R" in directions or "AL" in directions,
            direction="ltr" if base_direction == "L" else "rtl",
        )

    def apply_style(self, style: TextStyle) -> None:
        self.set_font("main", "B" if style.is_bold else "", style.size_pt)
        self.set_text_color(style.color)

    def write_text(
        self, text: str, style: TextStyle = BODY, *, width_mm: float = 0, align: Align = Align.L
    ) -> None:
        """Write a wrapped paragraph at the cursor, and move below it."""
        if text:
            self.apply_style(style)
            self.select_shaping(text)
            line_height = self.font_size * LINE_HEIGHT_FACTOR
            self.multi_cell(
                width_mm,
                line_height,
                text,
                align=align,
                new_x=XPos.LEFT,
                new_y=YPos.NEXT,
            )

    def break_lines(self, text: str, *, width_mm: float) -> list[str]:
        self.select_shaping(text)
        return wrap_text(text, max_width=width_mm, measure_width=self.get_string_width)

    def draw_rule(self) -> None:
        """Draw a line from the cursor to the right margin."""
        self.line(self.x, self.y, self.w - self.r_margin, self.y)

    def reserve_height(self, height_mm: float) -> None:
        if self.will_page_break(height_mm):
            self.add_page()
