"""Decodes a text file. Its bytes do not identify a legacy code page, so the user can choose it."""

import re
from collections.abc import Iterator
from contextlib import suppress

import charset_normalizer

from crewlane.imports.errors import UnreadableFileError
from crewlane.imports.schemas import CodePage, CodePageOption, CodePageQuestion

UNICODE_ENCODINGS = ["utf_8", "utf_16"]
MAX_EXAMPLE_LENGTH = 60
# The non-ASCII letters of French and Dutch, German and Swedish, Spanish, Portuguese, Italian and
# Catalan, and Danish and Norwegian.
WESTERN_ALPHABETS = [
    "àâæçéèêëîïôöœùûüÿ",
    "äåéöüßšž",
    "áéíñóúü",
    "áàâãçéêíóôõúü",
    "àçèéìíïòóùúü",
    "åæéø",
]

_CELL = re.compile(rb'[^,;\t\r\n"]+')
_ACCENTED_LETTER = "[À-ÖØ-öø-ÿŠšŽžŒœŸ]"
_WORD = re.compile(rf"(?:[A-Za-z]|{_ACCENTED_LETTER})+")
# A symbol or an accented capital inside a word, or a long run without ASCII.
_MOJIBAKE = re.compile(
    r"[£¥¯¹³][a-zà-ÿ]{2}|[a-zà-ÿ][¹³¾¿ºˆ‡][a-zà-ÿ]|[a-zà-ÿ]{3}[¹³]"
    r"|[a-z][ÀÂ-ÈÊ-ÖØ-ÞŠŽŒŸ]|[^\x00-\x7f\xa0]{4}"
)


def decode_text(content: bytes, code_page: CodePage | None) -> tuple[str, CodePageQuestion | None]:
    """Return the text and, unless it is Unicode, the code pages in which it can be read."""
    match = charset_normalizer.from_bytes(
        content, cp_isolation=UNICODE_ENCODINGS, threshold=10
    ).best()
    if match is not None:
        return str(match), None
    question = _build_question(content, code_page)
    return content.decode(question.answer or question.options[0].value), question


def _build_question(content: bytes, code_page: CodePage | None) -> CodePageQuestion:
    """Windows-1252 is assumed only if it turns every cell into Western European text."""
    cells = dict.fromkeys(match[0] for match in _CELL.finditer(content) if not match[0].isascii())
    garbled_cell = next((cell for cell in cells if not _is_western_text(cell)), None)
    options = list(_iterate_options(content, example=garbled_cell or next(iter(cells), b"")))
    if not options:
        raise UnreadableFileError("content is no text in any supported encoding")
    answer = code_page or (None if garbled_cell else CodePage.WESTERN)
    is_valid = any(option.value == answer for option in options)
    return CodePageQuestion(answer=answer if is_valid else None, options=options)


def _is_western_text(cell: bytes) -> bool:
    text = cell.decode(CodePage.WESTERN, errors="replace")
    return not _MOJIBAKE.search(text) and all(map(_is_western_word, _WORD.findall(text.lower())))


def _is_western_word(word: str) -> bool:
    letters = {letter for letter in word if not letter.isascii()}
    return any(letters.issubset(alphabet) for alphabet in WESTERN_ALPHABETS)


def _iterate_options(content: bytes, *, example: bytes) -> Iterator[CodePageOption]:
    for code_page in CodePage:
        with suppress(UnicodeDecodeError):
            content.decode(code_page)
            yield CodePageOption(
                value=code_page,
                label=code_page.name.replace("_", " ").title(),
                example=example.decode(code_page).strip()[:MAX_EXAMPLE_LENGTH],
            )
