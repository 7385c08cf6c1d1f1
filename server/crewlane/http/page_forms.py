"""Reading the form of a public page, so that a refusal shows the page again with its input."""

from dataclasses import dataclass, field
from typing import Annotated, TypeVar

from fastapi import Depends, Request
from pydantic import BaseModel, ValidationError

from crewlane.core.errors import ApplicationError
from crewlane.core.validation_messages import get_validation_message

SchemaT = TypeVar("SchemaT", bound=BaseModel)


@dataclass
class PageForm:
    values: dict[str, str] = field(default_factory=dict)
    # By field name. The error of the whole form is under "form".
    errors: dict[str, str] = field(default_factory=dict)
    status_code: int = 200

    def parse_values(self, schema: type[SchemaT]) -> SchemaT | None:
        try:
            return schema.model_validate(self.values)
        except ValidationError as error:
            self.errors = {
                str(detail["loc"][0]): get_validation_message(detail) for detail in error.errors()
            }
            self.status_code = 422
            return None

    def add_refusal(self, error: ApplicationError) -> None:
        self.errors[error.field or "form"] = error.message
        self.status_code = error.status_code


async def read_page_form(request: Request) -> PageForm:
    async with request.form() as fields:
        # A browser counts a line break as one character, and sends two.
        return PageForm(
            {
                name: value.replace("\r\n", "\n")
                for name, value in fields.items()
                if isinstance(value, str)
            }
        )


SubmittedForm = Annotated[PageForm, Depends(read_page_form)]
