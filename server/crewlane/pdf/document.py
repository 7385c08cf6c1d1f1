"""The fonts, page frame and text styles of our PDFs.

This imports fpdf2, so modules that build on it are imported when a PDF is first needed.
"""

import unicodedata
from dataclasses import dataclass
from functools import cache
from pathlib import Path

import uharfbuzz
from fpdf import FPDF, Align, XPos, YPos

FONT_DIRECTORY = Path(__file__).parent / "fonts"
MAIN_FONT_FILES = {"": "NotoSans-Regular.ttf", "B": "NotoSans-Bold.ttf"}
FALLBACK_FONT_FILES = {
    "arabic": "NotoSansArabic-Regular.ttf",
    "hebrew": "NotoSansHebrew-Regular.ttf",
    "devanagari": "NotoSansDevanagari-Regular.ttf",
    "thai": "NotoSansThai-Regular.ttf",
    "cjk": "wqy-microhei.ttc",
}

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
        for style, file_name in MAIN_FONT_FILES.items():
            self.add_font("main", style, FONT_DIRECTORY / file_name)
        fallback_families = _select_fallback_families(text)
        for family in fallback_families:
            self.add_font(family, "", FONT_DIRECTORY / FALLBACK_FONT_FILES[family])
        self.set_fallback_fonts(fallback_families, exact_match=False)
        self.set_text_shaping(any(map(_needs_shaping, text)))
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
        if self._footer_text:
            self.set_y(-MARGIN_MM)
            self.write_text(f"{self._footer_text} · Page {self.page_no()}", CAPTION, align=Align.R)

    def apply_style(self, style: TextStyle) -> None:
        self.set_font("main", "B" if style.is_bold else "", style.size_pt)
        self.set_text_color(style.color)

    def write_text(
        self, text: str, style: TextStyle = BODY, *, width_mm: float = 0, align: Align = Align.L
    ) -> None:
        """Write a wrapped paragraph at the cursor, and move below it."""
        if text:
            self.apply_style(style)
            line_height = self.font_size * LINE_HEIGHT_FACTOR
            self.multi_cell(
                width_mm,
                line_height,
                text.expandtabs(1),
                align=align,
                new_x=XPos.LEFT,
                new_y=YPos.NEXT,
            )

    def draw_rule(self) -> None:
        """Draw a line from the cursor to the right margin."""
        self.line(self.x, self.y, self.w - self.r_margin, self.y)

    def reserve_height(self, height_mm: float) -> None:
        if self.will_page_break(height_mm):
            self.add_page()


def _needs_shaping(character: str) -> bool:
    """Shaping joins right-to-left letters and places marks. Other text is far faster without."""
    return unicodedata.bidirectional(character) in ("R", "AL") or unicodedata.category(
        character
    ).startswith("M")


def _select_fallback_families(text: str) -> list[str]:
    missing_code_points = {
        ord(character) for character in text if character.isprintable()
    } - _get_code_points(MAIN_FONT_FILES[""])
    return [
        family
        for family, file_name in FALLBACK_FONT_FILES.items()
        if missing_code_points and missing_code_points & _get_code_points(file_name)
    ]


@cache
def _get_code_points(file_name: str) -> frozenset[int]:
    return frozenset(
        uharfbuzz.Face(uharfbuzz.Blob.from_file_path(FONT_DIRECTORY / file_name)).unicodes
    )
