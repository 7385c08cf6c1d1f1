"""Decodes a text file. Its bytes do not identify a legacy code page, so the user chooses it."""

import re
from collections.abc import Iterator
from contextlib import suppress

import charset_normalizer

from crewlane.imports.errors import UnreadableFileError
from crewlane.imports.schemas import CodePage, CodePageOption, CodePageQuestion

UNICODE_ENCODINGS = ["utf_8", "utf_16"]
MAX_EXAMPLE_LENGTH = 60
CELL_PATTERN = re.compile(rb'[^,;\t\r\n"]+')


def decode_text(content: bytes, code_page: CodePage | None) -> tuple[str, CodePageQuestion | None]:
    """Return the text and, unless it is Unicode, the code pages in which it can be read."""
    match = charset_normalizer.from_bytes(
        content, cp_isolation=UNICODE_ENCODINGS, threshold=10
    ).best()
    if match is not None:
        return str(match), None
    options = {option.value: option for option in _iterate_options(content)}
    if not options:
        raise UnreadableFileError("content is no text in any supported encoding")
    question = CodePageQuestion(options=list(options.values()))
    encoding = code_page if code_page in options else question.options[0].value
    return content.decode(encoding), question


def _iterate_options(content: bytes) -> Iterator[CodePageOption]:
    cells = (match[0] for match in CELL_PATTERN.finditer(content))
    example = next((cell for cell in cells if not cell.isascii()), b"")
    for code_page in CodePage:
        with suppress(UnicodeDecodeError):
            content.decode(code_page)
            yield CodePageOption(
                value=code_page,
                label=code_page.name.replace("_", " ").title(),
                example=example.decode(code_page).strip()[:MAX_EXAMPLE_LENGTH],
            )
