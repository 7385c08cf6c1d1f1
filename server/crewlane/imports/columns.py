"""Reads one column as a whole, since its number or date format shows only across its cells."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any

from pydantic import TypeAdapter, ValidationError

from crewlane.core.validation_messages import get_validation_message
from crewlane.imports.cells import DATE_PARSERS, Cell, normalize_label
from crewlane.imports.definitions import REQUIRED, Choice, ImportField, list_spellings
from crewlane.imports.schemas import (
    MAX_MAPPED_VALUE_COUNT,
    ColumnFormat,
    FormatOption,
    FormatQuestion,
    ImportSettings,
)
from crewlane.imports.sheets import Sheet

MAX_QUOTED_LENGTH = 60


@dataclass(frozen=True)
class CellError:
    message: str


class ColumnReader:
    def __init__(self, field: ImportField, *, sheet: Sheet, settings: ImportSettings) -> None:
        self.field = field
        column_names = [
            settings.column_mapping.get(item.api_name) for item in (field, *field.parts)
        ]
        self.column_name = next(filter(None, column_names), None)
        self.cells = sheet.get_column(column_names[0])
        if field.join_parts and any(column_names[1:]):
            self.cells = [
                field.join_parts(*map(str, cells))
                for cells in zip(*map(sheet.get_column, column_names), strict=True)
            ]
        self._distinct_cells = [cell for cell in dict.fromkeys(self.cells) if cell != ""]
        self._adapter: TypeAdapter[object] = TypeAdapter(field.value_type)
        self._choices_by_spelling = _index_choices(field.choices or [])
        self._value_mapping = settings.value_mapping.get(field.api_name, {})
        self._formats = self._list_plausible_formats()
        chosen_format = settings.column_formats.get(field.api_name)
        self.is_ambiguous = len(self._formats) > 1 and chosen_format not in self._formats
        self._format = (
            chosen_format if chosen_format in self._formats else next(iter(self._formats), None)
        )

    def read_values(self) -> list[Any]:
        """Return each row's value or `CellError`."""
        values = {cell: self._read_cell(cell) for cell in self._distinct_cells}
        values[""] = (
            CellError(f"{self.field.label} is required.")
            if self.field.default is REQUIRED
            else self.field.default
        )
        return [values[cell] for cell in self.cells]

    def list_unknown_values(self) -> list[str]:
        if self.field.choices is None:
            return []
        texts = (
            _shorten_text(cell)
            for cell in self._distinct_cells
            if normalize_label(str(cell)) not in self._choices_by_spelling
        )
        return list(dict.fromkeys(texts))[:MAX_MAPPED_VALUE_COUNT]

    def build_format_question(self) -> FormatQuestion | None:
        if len(self._formats) < 2:
            return None
        results_by_cell = {
            cell: [self.field.parsers[item](cell) for item in self._formats]
            for cell in self._distinct_cells
        }
        example, results = max(
            results_by_cell.items(), key=lambda item: (len(set(item[1])), None not in item[1])
        )
        return FormatQuestion(
            example=_shorten_text(example),
            options=[
                FormatOption(value=column_format, label=_describe_reading(column_format, result))
                for column_format, result in zip(self._formats, results, strict=True)
            ],
        )

    def _list_plausible_formats(self) -> list[ColumnFormat]:
        """Drop a format if another reads its cells and more, or gives the same values."""
        readings = {
            column_format: {
                cell: value
                for cell in self._distinct_cells
                if (value := parse_cell(cell)) is not None
            }
            for column_format, parse_cell in self.field.parsers.items()
        }
        formats = [
            column_format
            for column_format, reading in readings.items()
            if not any(reading.keys() < other.keys() for other in readings.values())
        ]
        return (
            formats[:1]
            if all(readings[item] == readings[formats[0]] for item in formats)
            else formats
        )

    def _read_cell(self, cell: Cell) -> object:
        if self.field.choices is not None:
            return self._read_choice(cell, self.field.choices)
        value = self.field.parsers[self._format](cell) if self._format else str(cell)
        if self.is_ambiguous:
            return cell
        if value is None:
            noun = "date" if self._format in DATE_PARSERS else "number"
            return CellError(f"“{_shorten_text(cell)}” can’t be read as a {noun}.")
        try:
            return self._adapter.validate_python(value)
        except ValidationError as error:
            return CellError(
                f"“{_shorten_text(cell)}”: {get_validation_message(error.errors()[0])}"
            )

    def _read_choice(self, cell: Cell, choices: Sequence[Choice]) -> object:
        mapped_value = self._value_mapping.get(_shorten_text(cell))
        mapped_choice = next(
            (choice for choice in choices if str(choice.value) == mapped_value), None
        )
        if choice := mapped_choice or self._choices_by_spelling.get(normalize_label(str(cell))):
            return choice.value
        if self.field.fallback_label is not None:
            return self.field.default
        return CellError(f"“{_shorten_text(cell)}” isn’t a known {self.field.label.lower()}.")


def _index_choices(choices: Sequence[Choice]) -> dict[str, Choice]:
    """Leave out a spelling that two choices share, such as a name that two members have."""
    pairs = [(spelling, choice) for choice in choices for spelling in set(list_spellings(choice))]
    counts = Counter(spelling for spelling, _choice in pairs)
    return {spelling: choice for spelling, choice in pairs if counts[spelling] == 1}


def _shorten_text(cell: Cell) -> str:
    text = str(cell)
    return text if len(text) <= MAX_QUOTED_LENGTH else f"{text[:MAX_QUOTED_LENGTH]}…"


def _describe_reading(column_format: ColumnFormat, value: Decimal | date | None) -> str:
    name = column_format.replace("_", " ")
    if value is None:
        return name.capitalize()
    if isinstance(value, date):
        return f"{value.day} {value:%B %Y} ({name})"
    return f"{value:.0f} (a whole number)" if value == int(value) else f"About {value:.1f} ({name})"
