"""XLSX cells. Asked for results alone, openpyxl gives an uncalculated formula as an empty cell."""

from collections.abc import Iterator, Sequence
from contextlib import closing
from io import BytesIO
from typing import Any

from crewlane.imports.errors import UnreadableFileError

NumberedCells = tuple[int, Sequence[Any]]


def open_workbook(content: bytes, *, has_formulas: bool = True) -> closing[Any]:
    """Without `has_formulas`, a cell holds the saved result of its formula."""
    # Imported on use, to keep it out of the memory of a process that reads no workbook.
    from openpyxl import load_workbook

    return closing(load_workbook(BytesIO(content), read_only=True, data_only=not has_formulas))


def enumerate_calculated_rows(worksheet: Any, content: bytes) -> Iterator[NumberedCells]:
    """Yield the rows of a worksheet of `open_workbook(content)`, with results for formulas."""
    result_rows = _enumerate_result_rows(content, worksheet.title)
    for row_number, row in _enumerate_rows(worksheet):
        yield row_number, _replace_formulas(row_number, row, result_rows)


def _enumerate_rows(worksheet: Any) -> Iterator[NumberedCells]:
    # Some programs declare a wrong size, which would cut rows off.
    worksheet.reset_dimensions()
    return enumerate(worksheet.iter_rows(), start=1)


def _enumerate_result_rows(content: bytes, title: str) -> Iterator[NumberedCells]:
    """A generator, so that only a worksheet with formulas is parsed a second time."""
    with open_workbook(content, has_formulas=False) as workbook:
        yield from _enumerate_rows(workbook[title])


def _replace_formulas(
    row_number: int, row: Sequence[Any], result_rows: Iterator[NumberedCells]
) -> Sequence[Any]:
    if all(cell.data_type != "f" for cell in row):
        return row
    result_row = next(cells for number, cells in result_rows if number == row_number)
    for cell, result in zip(row, result_row, strict=True):
        # A result that is empty text has the type "str".
        if cell.data_type == "f" and result.value is None and result.data_type == "n":
            raise UnreadableFileError(
                f"formula in cell={cell.coordinate} has no saved result",
                message=f"The formula in cell {cell.coordinate} hasn’t been calculated. "
                "Open the file in a spreadsheet app and save it again.",
            )
    return result_row
