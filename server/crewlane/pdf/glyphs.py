"""Which font prints which character."""

import unicodedata
from functools import cache
from pathlib import Path

import uharfbuzz

FONT_DIRECTORY = Path(__file__).parent / "fonts"
MAIN_FONT_FILES = {"": "NotoSans-Regular.ttf", "B": "NotoSans-Bold.ttf"}
FALLBACK_FONT_FILES = {
    "arabic": "NotoSansArabic-Regular.ttf",
    "hebrew": "NotoSansHebrew-Regular.ttf",
    "devanagari": "NotoSansDevanagari-Regular.ttf",
    "thai": "NotoSansThai-Regular.ttf",
    "cjk": "wqy-microhei.ttc",
}
REPLACEMENT_CHARACTER = "\N{REPLACEMENT CHARACTER}"


def select_fallback_families(text: str) -> list[str]:
    return [
        family
        for family, file_name in FALLBACK_FONT_FILES.items()
        if any(code_point in _get_code_points(file_name) for code_point in _exclude_main_font(text))
    ]


def build_substitutions(text: str) -> dict[int, str]:
    """Return the `str.translate` table for the characters of `text` that no font has."""
    return {
        code_point: _get_substitute(chr(code_point))
        for code_point in _exclude_main_font(text)
        if not any(code_point in _get_code_points(name) for name in FALLBACK_FONT_FILES.values())
    }


def has_missing_glyphs(text: str) -> bool:
    return REPLACEMENT_CHARACTER in build_substitutions(text).values()


def _get_substitute(character: str) -> str:
    if character.isspace():
        return " "
    is_control = unicodedata.category(character) in ("Cc", "Cf")
    is_selector = unicodedata.name(character, "").startswith("VARIATION SELECTOR")
    return "" if is_control or is_selector else REPLACEMENT_CHARACTER


def _exclude_main_font(text: str) -> set[int]:
    return set(map(ord, set(text) - {"\n"})) - _get_code_points(MAIN_FONT_FILES[""])


@cache
def _get_code_points(file_name: str) -> frozenset[int]:
    return frozenset(
        uharfbuzz.Face(uharfbuzz.Blob.from_file_path(FONT_DIRECTORY / file_name)).unicodes
    )
