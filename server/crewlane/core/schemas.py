"""Base classes and field types of the request and response bodies."""

from datetime import UTC, date
from typing import Annotated, Any, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    EmailStr,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

MIN_YEAR = 1970
MAX_YEAR = 2199

DateT = TypeVar("DateT", bound=date)


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


# The default of a `PatchRequest` field. The field's type alone decides whether it accepts null.
OMITTED: Any = None


class PatchRequest(ApiModel):
    def get_changes(self) -> dict[str, Any]:
        """Return the fields that the client sent, by attribute name."""
        return {name: getattr(self, name) for name in self.model_fields_set}


class ErrorResponse(ApiModel):
    code: str
    message: str
    field_errors: dict[str, str]


def check_year(value: DateT) -> DateT:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"Choose a date between {MIN_YEAR} and {MAX_YEAR}.")
    return value


# PostgreSQL cannot store NUL. Matching a pattern also rejects lone surrogates.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
RequiredText = Annotated[Text, StringConstraints(min_length=1)]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
CalendarDate = Annotated[date, AfterValidator(check_year)]
Instant = Annotated[
    AwareDatetime, AfterValidator(check_year), AfterValidator(lambda value: value.astimezone(UTC))
]
