"""Sorts a sheet's rows into new records, existing ones and errors."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from crewlane.customers.models import build_name_key
from crewlane.imports.columns import CellError, ColumnReader
from crewlane.imports.definitions import REQUIRED, ImportField, RecordDefinition, RecordValues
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

RecordKey = tuple[str, ...]


@dataclass(frozen=True)
class Analysis:
    preview: ImportPreview
    new_records: list[RecordValues]


def build_record_key(values: Iterable[object]) -> RecordKey:
    return tuple(build_name_key(str(value or "")) for value in values)


def analyze_sheet(
    sheet: Sheet,
    *,
    definition: RecordDefinition,
    fields: Sequence[ImportField],
    settings: ImportSettings,
    existing_keys: Counter[RecordKey],
) -> Analysis:
    readers = [ColumnReader(field, sheet=sheet, settings=settings) for field in fields]
    key_reader = next(reader for reader in readers if reader.field.name == definition.key_names[0])
    field_names = [field.name for field in fields]
    errors: list[RowError] = []
    new_records: dict[int, RecordValues] = {}
    row_numbers_by_key: defaultdict[RecordKey, list[int]] = defaultdict(list)
    for row, *values in zip(sheet.rows, *(reader.read_values() for reader in readers), strict=True):
        if error := _find_row_error(sheet, row, readers, values):
            errors.append(error)
            continue
        record = dict(zip(field_names, values, strict=True))
        key = build_record_key(record[name] for name in definition.key_names)
        row_numbers = row_numbers_by_key[key]
        row_numbers.append(row.number)
        if definition.is_key_unique and len(row_numbers) > 1:
            message = f"“{record[key_reader.field.name]}” is already in row {row_numbers[0]}."
            errors.append(
                RowError(row_number=row.number, column=key_reader.column_name, message=message)
            )
        elif len(row_numbers) > existing_keys[key]:
            new_records[row.number] = record
    preview = ImportPreview(
        columns=[
            ImportColumn(name=name, example=sheet.find_example(name)[:MAX_EXAMPLE_LENGTH])
            for name in sheet.column_names
        ],
        fields=[response for reader in readers for response in _describe_fields(reader)],
        row_count=len(sheet.rows),
        new_count=len(new_records),
        existing_count=len(sheet.rows) - len(new_records) - len(errors),
        error_count=len(errors),
        row_errors=errors[:MAX_LISTED_ERROR_COUNT],
        sample_rows=[
            _build_sample_row(fields, *item)
            for item in list(new_records.items())[:SAMPLE_ROW_COUNT]
        ],
        blocking_message=_find_blocking_message(readers),
    )
    return Analysis(preview, list(new_records.values()))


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
    for reader, value in zip(readers, values, strict=True):
        if isinstance(value, CellError):
            return RowError(row_number=row.number, column=reader.column_name, message=value.message)
    return None


def _is_missing(reader: ColumnReader) -> bool:
    return reader.column_name is None and reader.field.default is REQUIRED


def _find_blocking_message(readers: Sequence[ColumnReader]) -> str | None:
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


def _build_sample_row(
    fields: Sequence[ImportField], row_number: int, record: RecordValues
) -> SampleRow:
    texts = {field.label: field.format_value(record[field.name]) for field in fields}
    return SampleRow(
        row_number=row_number,
        cells=[
            LabelledValue(label=label, value=text[:MAX_EXAMPLE_LENGTH])
            for label, text in texts.items()
            if text
        ],
    )
