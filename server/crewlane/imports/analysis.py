"""Sorts a sheet's rows into new records, existing ones and errors."""

import re
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass

from crewlane.imports.columns import CellError, ColumnReader
from crewlane.imports.definitions import REQUIRED, ImportField, RecordDefinition
from crewlane.imports.matching import Matches, ValidRow, hash_key
from crewlane.imports.schemas import (
    ImportColumn,
    ImportFieldResponse,
    ImportPreview,
    ImportSettings,
    LabelledValue,
    RowError,
    SampleRow,
)
from crewlane.imports.sheets import Sheet, SheetRow

MAX_LISTED_ERROR_COUNT = 1000
SAMPLE_ROW_COUNT = 3
MAX_EXAMPLE_LENGTH = 120
# A ruled line, or a Markdown code fence.
DIVIDER_PATTERN = re.compile(r"[-=_*~`]{3,}")


@dataclass(frozen=True)
class ParsedSheet:
    sheet: Sheet
    readers: list[ColumnReader]
    valid_rows: list[ValidRow]
    errors: list[RowError]


@dataclass(frozen=True)
class Analysis:
    preview: ImportPreview
    new_rows: list[ValidRow]
    matches: Matches


def parse_sheet(
    sheet: Sheet,
    *,
    definition: RecordDefinition,
    fields: Sequence[ImportField],
    settings: ImportSettings,
) -> ParsedSheet:
    readers = [ColumnReader(field, sheet=sheet, settings=settings) for field in fields]
    key_reader = next(reader for reader in readers if reader.field.name == definition.key_names[0])
    field_names = [field.name for field in fields]
    errors: list[RowError] = []
    valid_rows: list[ValidRow] = []
    first_row_numbers: dict[str, int] = {}
    for row, *values in zip(sheet.rows, *(reader.read_values() for reader in readers), strict=True):
        if error := _find_row_error(sheet, row, readers, values):
            errors.append(error)
            continue
        record = dict(zip(field_names, values, strict=True))
        key_hash = hash_key(record[name] for name in definition.key_names)
        first_row_number = first_row_numbers.setdefault(key_hash, row.number)
        if definition.is_key_unique and first_row_number != row.number:
            message = f"“{record[key_reader.field.name]}” is already in row {first_row_number}."
            errors.append(
                RowError(row_number=row.number, column=key_reader.column_name, message=message)
            )
        else:
            valid_rows.append(ValidRow(row.number, key_hash, record))
    return ParsedSheet(sheet, readers, valid_rows, errors)


def analyze_sheet(parsed_sheet: ParsedSheet, matches: Matches) -> Analysis:
    """Of several rows with one key, as many exist as there are records with it."""
    record_counts = Counter(
        key.key_hash for key in matches.by_current_key | matches.by_imported_key
    )
    new_rows = []
    for row in parsed_sheet.valid_rows:
        if record_counts[row.key_hash]:
            record_counts[row.key_hash] -= 1
        else:
            new_rows.append(row)
    return Analysis(_build_preview(parsed_sheet, new_rows), new_rows, matches)


def _build_preview(parsed_sheet: ParsedSheet, new_rows: Sequence[ValidRow]) -> ImportPreview:
    sheet, readers = parsed_sheet.sheet, parsed_sheet.readers
    fields = [reader.field for reader in readers]
    return ImportPreview(
        code_page_question=sheet.code_page_question,
        columns=[
            ImportColumn(name=name, example=sheet.find_example(name)[:MAX_EXAMPLE_LENGTH])
            for name in sheet.column_names
        ],
        fields=[response for reader in readers for response in _describe_fields(reader)],
        row_count=len(sheet.rows),
        new_count=len(new_rows),
        existing_count=len(parsed_sheet.valid_rows) - len(new_rows),
        error_count=len(parsed_sheet.errors),
        row_errors=parsed_sheet.errors[:MAX_LISTED_ERROR_COUNT],
        sample_rows=[_build_sample_row(fields, row) for row in new_rows[:SAMPLE_ROW_COUNT]],
        blocking_message=_find_blocking_message(sheet, readers),
    )


def _find_row_error(
    sheet: Sheet, row: SheetRow, readers: Sequence[ColumnReader], values: Sequence[object]
) -> RowError | None:
    column_count = len(sheet.column_names)
    if len(row.cells) > column_count:
        return RowError(
            row_number=row.number,
            column=None,
            message=f"This row has {len(row.cells)} cells, but the header has {column_count}.",
        )
    if row.cells == sheet.header.cells:
        return RowError(row_number=row.number, column=None, message="This row repeats the header.")
    if all(DIVIDER_PATTERN.fullmatch(str(cell)) for cell in row.cells if cell != ""):
        return RowError(row_number=row.number, column=None, message="This row is only a divider.")
    for reader, value in zip(readers, values, strict=True):
        if isinstance(value, CellError):
            return RowError(row_number=row.number, column=reader.column_name, message=value.message)
    return None


def _is_missing(reader: ColumnReader) -> bool:
    return reader.column_name is None and reader.field.default is REQUIRED


def _find_blocking_message(sheet: Sheet, readers: Sequence[ColumnReader]) -> str | None:
    if sheet.needs_code_page:
        return "Choose the alphabet that this file is written in."
    for reader in readers:
        if _is_missing(reader):
            return f"Choose the column for {reader.field.label}."
        if reader.is_ambiguous:
            return f"Choose how to read the column “{reader.column_name}”."
    return None


def _describe_fields(reader: ColumnReader) -> list[ImportFieldResponse]:
    field = reader.field
    response = ImportFieldResponse(
        name=field.api_name,
        label=field.label,
        is_missing=_is_missing(reader),
        format_question=reader.build_format_question(),
        unknown_values=reader.list_unknown_values(),
        options=[
            LabelledValue(value=str(choice.value), label=choice.label)
            for choice in field.choices or []
        ],
        fallback_label=field.fallback_label,
    )
    return [
        response,
        *(ImportFieldResponse(name=part.api_name, label=part.label) for part in field.parts),
    ]


def _build_sample_row(fields: Sequence[ImportField], row: ValidRow) -> SampleRow:
    texts = {field.label: field.format_value(row.values[field.name]) for field in fields}
    return SampleRow(
        row_number=row.number,
        cells=[
            LabelledValue(label=label, value=text[:MAX_EXAMPLE_LENGTH])
            for label, text in texts.items()
            if text
        ],
    )
