"""Suggests which column holds which field."""

from collections.abc import Mapping

from crewlane.core.errors import ProtocolError
from crewlane.imports.cells import normalize_label
from crewlane.imports.definitions import RecordDefinition, list_mappable_fields, list_spellings
from crewlane.imports.sheets import Sheet


def list_known_headers(definition: RecordDefinition) -> set[str]:
    return {
        prefix + spelling
        for field in list_mappable_fields(definition.fields)
        for spelling in list_spellings(field)
        for prefix in ("", *definition.header_prefixes)
    }


def suggest_column_mapping(definition: RecordDefinition, sheet: Sheet) -> dict[str, str | None]:
    """Prefer a column with content, then an earlier spelling, then a column further left."""
    fields = list_mappable_fields(definition.fields)
    headers = [normalize_label(name) for name in sheet.column_names]
    matches = sorted(
        (sheet.find_example(sheet.column_names[index]) == "", rank, index, field.api_name)
        for field in fields
        for rank, spelling in enumerate(list_spellings(field))
        for index, header in enumerate(headers)
        if header.endswith(spelling)
        and header.removesuffix(spelling) in ("", *definition.header_prefixes)
    )
    mapping: dict[str, str | None] = {field.api_name: None for field in fields}
    for _is_empty, _rank, index, field_name in matches:
        if mapping[field_name] is None and sheet.column_names[index] not in mapping.values():
            mapping[field_name] = sheet.column_names[index]
    return mapping


def check_column_mapping(
    definition: RecordDefinition, sheet: Sheet, mapping: Mapping[str, str | None]
) -> None:
    field_names = [field.api_name for field in list_mappable_fields(definition.fields)]
    for field_name, column_name in mapping.items():
        if field_name not in field_names:
            raise ProtocolError(f"columnMapping key={field_name!r} is not in {field_names}")
        if column_name is not None and column_name not in sheet.column_names:
            raise ProtocolError(f"columnMapping value={column_name!r} is no column of the file")
