from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from crewlane.core.schemas import ApiModel, PatchRequest, Text

MAX_FIELD_COUNT = 30
MAX_MAPPED_VALUE_COUNT = 50

FieldName = Annotated[str, Field(max_length=40)]
CellText = Annotated[Text, Field(max_length=250)]


class ImportRecordType(StrEnum):
    CUSTOMER = "customer"
    LEAD = "lead"
    DEAL = "deal"
    INVENTORY_ITEM = "inventory_item"
    TICKET = "ticket"


class ImportStatus(StrEnum):
    DRAFT = "draft"
    RUNNING = "running"
    COMPLETED = "completed"
    FAILED = "failed"


STARTED_STATUSES = (ImportStatus.RUNNING, ImportStatus.COMPLETED)


class ColumnFormat(StrEnum):
    DECIMAL_POINT = "decimal_point"
    DECIMAL_COMMA = "decimal_comma"
    DAY_FIRST = "day_first"
    MONTH_FIRST = "month_first"


class CodePage(StrEnum):
    """The values are Python codec names."""

    WESTERN = "cp1252"
    CENTRAL_EUROPEAN = "cp1250"
    CYRILLIC = "cp1251"
    GREEK = "cp1253"
    TURKISH = "cp1254"
    HEBREW = "cp1255"
    ARABIC = "cp1256"
    BALTIC = "cp1257"
    VIETNAMESE = "cp1258"
    THAI = "cp874"
    JAPANESE = "cp932"
    SIMPLIFIED_CHINESE = "cp936"
    TRADITIONAL_CHINESE = "cp950"
    KOREAN = "cp949"
    MAC_WESTERN = "mac_roman"


class ImportSettings(PatchRequest):
    """The user's choices. A request changes those that it sends. Keys are field names."""

    code_page: CodePage | None = None
    column_mapping: Annotated[
        dict[FieldName, CellText | None], Field(max_length=MAX_FIELD_COUNT)
    ] = Field(default_factory=dict)
    column_formats: Annotated[dict[FieldName, ColumnFormat], Field(max_length=MAX_FIELD_COUNT)] = (
        Field(default_factory=dict)
    )
    value_mapping: Annotated[
        dict[
            FieldName,
            Annotated[dict[CellText, FieldName], Field(max_length=MAX_MAPPED_VALUE_COUNT)],
        ],
        Field(max_length=MAX_FIELD_COUNT),
    ] = Field(default_factory=dict)


class LabelledValue(ApiModel):
    value: str
    label: str


class FormatOption(ApiModel):
    value: ColumnFormat
    label: str


class FormatQuestion(ApiModel):
    example: str
    options: list[FormatOption]


class CodePageOption(ApiModel):
    value: CodePage
    label: str
    example: str


class CodePageQuestion(ApiModel):
    options: list[CodePageOption]


class ImportColumn(ApiModel):
    name: str
    example: str


class ImportFieldResponse(ApiModel):
    name: str
    label: str
    is_missing: bool = False
    format_question: FormatQuestion | None = None
    unknown_values: list[str] = Field(default_factory=list)
    options: list[LabelledValue] = Field(default_factory=list)
    fallback_label: str | None = None


class RowError(ApiModel):
    row_number: int
    column: str | None
    message: str


class SampleRow(ApiModel):
    row_number: int
    cells: list[LabelledValue]


class ImportPreview(ApiModel):
    code_page_question: CodePageQuestion | None = None
    columns: list[ImportColumn]
    fields: list[ImportFieldResponse]
    row_count: int
    new_count: int
    existing_count: int
    error_count: int
    row_errors: list[RowError]
    sample_rows: list[SampleRow]
    blocking_message: Annotated[str | None, Field(description="What a commit still needs.")]


class ImportResponse(ImportPreview):
    id: UUID
    record_type: ImportRecordType
    project_id: UUID | None
    file_name: str
    status: ImportStatus
    imported_count: int
    failure_message: str | None
    code_page: CodePage | None
    column_mapping: dict[str, str | None]
    column_formats: dict[str, ColumnFormat]
    value_mapping: dict[str, dict[str, str]]
