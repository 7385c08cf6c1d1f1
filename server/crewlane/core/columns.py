from typing import Any

from pydantic import BaseModel
from sqlmodel import SQLModel


def get_response_columns(table: type[SQLModel], response: type[BaseModel]) -> list[Any]:
    """Return the columns of `table` that `response` has a field for, to select without entities."""
    return [getattr(table, name) for name in response.model_fields if name in table.model_fields]
