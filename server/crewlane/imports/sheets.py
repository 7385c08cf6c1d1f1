"""Reads the rows of a CSV or XLSX file, and finds its header."""

import csv
from collections.abc import Collection, Iterable, Iterator, Sequence
from dataclasses import dataclass
from io import BytesIO, StringIO
from itertools import islice
from statistics import median_high
from typing import Any
from zipfile import ZipFile

from crewlane.imports.cells import Cell, convert_workbook_value, normalize_label, unescape_cell
from crewlane.imports.encodings import decode_text
from crewlane.imports.errors import ImportLimitError, UnreadableFileError
from crewlane.imports.schemas import CodePage, CodePageQuestion
from crewlane.imports.workbooks import enumerate_calculated_rows, open_workbook

MAX_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 1000
MAX_CELL_COUNT = 5_000_000
MAX_UNPACKED_BYTES = 100 * 1024 * 1024
MAX_COLUMN_NAME_LENGTH = 200
HEADER_SEARCH_ROW_COUNT = 30
DELIMITERS = ",;\t|"
ZIP_SIGNATURE = b"PK\x03\x04"


@dataclass(frozen=True, slots=True)
class SheetRow:
    # As a spreadsheet numbers it.
    number: int
    cells: Sequence[Cell]

    @property
    def filled_count(self) -> int:
        return len(self.cells) - self.cells.count("")

    def get_cell(self, index: int) -> Cell:
        return self.cells[index] if index < len(self.cells) else ""


@dataclass(frozen=True)
class Sheet:
    header: SheetRow
    column_names: list[str]
    rows: list[SheetRow]
    code_page_question: CodePageQuestion | None
    selected_code_page: CodePage | None

    @property
    def needs_code_page(self) -> bool:
        return self.code_page_question is not None and all(
            option.value != self.selected_code_page for option in self.code_page_question.options
        )

    def get_column(self, name: str | None) -> list[Cell]:
        if name is None:
            return [""] * len(self.rows)
        index = self.column_names.index(name)
        return [row.get_cell(index) for row in self.rows]

    def find_example(self, name: str) -> str:
        index = self.column_names.index(name)
        return next((str(cell) for row in self.rows if (cell := row.get_cell(index)) != ""), "")


def read_sheet(
    content: bytes, known_headers: Collection[str], code_page: CodePage | None = None
) -> Sheet:
    """Of a workbook's worksheets or a text's delimiters, take the one with the best header."""
    if content.startswith(ZIP_SIGNATURE):
        rows, code_page_question = _read_workbook(content, known_headers), None
    else:
        text, code_page_question = decode_text(content, code_page)
        rows = _read_text(text, known_headers)
    _score, header_index = _find_header(rows, known_headers)
    if header_index + 1 >= len(rows):
        raise UnreadableFileError(
            "file has no data rows",
            message="This file needs a row of column names and at least one row below it.",
        )
    header, *data_rows = rows[header_index:]
    _check_limit(len(data_rows), MAX_ROW_COUNT, "rows")
    return Sheet(header, _name_columns(header), data_rows, code_page_question, code_page)


def _read_text(text: str, known_headers: Collection[str]) -> list[SheetRow]:
    if "\x00" in text:
        raise UnreadableFileError("text contains NUL")

    def iterate_rows(delimiter: str, *, is_strict: bool) -> Iterator[SheetRow]:
        reader = csv.reader(
            StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=is_strict
        )
        row_number = 0
        try:
            for row_number, cells in enumerate(reader, start=1):
                yield SheetRow(row_number, [unescape_cell(cell.strip()) for cell in cells])
        except csv.Error as error:
            if is_strict:
                raise UnreadableFileError(
                    f"row_number={row_number + 1}: {error}",
                    message=f"Row {row_number + 1} has a quotation mark that is out of place.",
                ) from error

    delimiter = max(
        DELIMITERS,
        key=lambda candidate: _find_header(iterate_rows(candidate, is_strict=False), known_headers)[
            0
        ],
    )
    return _collect_rows(iterate_rows(delimiter, is_strict=True))


def _read_workbook(content: bytes, known_headers: Collection[str]) -> list[SheetRow]:
    try:
        unpacked_bytes = sum(part.file_size for part in ZipFile(BytesIO(content)).infolist())
        if unpacked_bytes > MAX_UNPACKED_BYTES:
            raise ImportLimitError(
                f"unpacked_bytes={unpacked_bytes} exceeds {MAX_UNPACKED_BYTES}",
                message="This workbook is too large to open. Save the sheet you need as CSV.",
            )
        with open_workbook(content) as workbook:
            worksheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
            worksheet = max(
                worksheets,
                key=lambda sheet: _find_header(_iterate_worksheet(sheet, content), known_headers)[
                    0
                ],
            )
            return _collect_rows(_iterate_worksheet(worksheet, content))
    except (ImportLimitError, UnreadableFileError):
        raise
    # openpyxl has no exception type for a damaged workbook.
    except Exception as error:
        raise UnreadableFileError(f"openpyxl raised {type(error).__name__}") from error


def _iterate_worksheet(worksheet: Any, content: bytes) -> Iterator[SheetRow]:
    cell_count = 0
    for row_number, row in enumerate_calculated_rows(worksheet, content):
        # Empty rows and cells count too, since a few bytes can declare millions of them.
        cell_count += max(len(row), 1)
        _check_limit(cell_count, MAX_CELL_COUNT, "cells")
        cells = [convert_workbook_value(cell.value, cell.number_format) for cell in row]
        while cells and cells[-1] == "":
            cells.pop()
        yield SheetRow(row_number, cells)


def _collect_rows(rows: Iterable[SheetRow]) -> list[SheetRow]:
    filled_rows = []
    cell_count = 0
    for row in rows:
        cell_count += max(len(row.cells), 1)
        _check_limit(cell_count, MAX_CELL_COUNT, "cells")
        if row.filled_count:
            filled_rows.append(row)
            _check_limit(len(row.cells), MAX_COLUMN_COUNT, "columns")
            _check_limit(len(filled_rows) - HEADER_SEARCH_ROW_COUNT, MAX_ROW_COUNT, "rows")
    return filled_rows


def _check_limit(count: int, limit: int, noun: str) -> None:
    if count > limit:
        raise ImportLimitError(
            f"{noun} count={count} exceeds limit={limit}",
            message=f"This file has more than {limit:,} {noun}. Split it into smaller files.",
        )


def _find_header(
    rows: Iterable[SheetRow], known_headers: Collection[str]
) -> tuple[tuple[int, ...], int]:
    """Return the header's score, and its index among the filled rows."""
    first_rows = list(
        islice(
            (row for row in islice(rows, MAX_ROW_COUNT) if row.filled_count),
            HEADER_SEARCH_ROW_COUNT,
        )
    )
    usual_width = median_high([row.filled_count for row in first_rows] or [0])
    best_score: tuple[int, ...] = ()
    best_index = widest_above = 0
    for index, row in enumerate(first_rows):
        known_count = sum(normalize_label(str(cell)) in known_headers for cell in row.cells)
        width = min(row.filled_count, usual_width)
        score = (width > 1 or known_count > 1, known_count, 0 if known_count else width)
        # A title is narrower than its table. A data row that says "Email" once is no header.
        is_candidate = row.filled_count > widest_above or known_count == row.filled_count
        if is_candidate and score > best_score:
            best_score, best_index = score, index
        widest_above = max(widest_above, row.filled_count)
    return best_score, best_index


def _name_columns(header: SheetRow) -> list[str]:
    """Give each column a unique name."""
    names: list[str] = []
    for position, cell in enumerate(header.cells, start=1):
        name = " ".join(str(cell)[:MAX_COLUMN_NAME_LENGTH].split()) or f"Column {position}"
        names.append(f"{name} (column {position})" if name in names else name)
    return names
