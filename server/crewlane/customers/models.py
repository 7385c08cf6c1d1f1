from typing import ClassVar

from sqlalchemy import Column, Computed, Text, UniqueConstraint

from crewlane.core.models import WorkspaceRecord

# Stored, since normalising each row takes most of the time of a search.
SEARCH_TEXT = Column(
    "search_text",
    Text,
    Computed(
        "normalize_search_text(name || ' ' || contact_name || ' ' || coalesce(email, ''))",
        persisted=True,
    ),
)


class Customer(WorkspaceRecord, table=True):
    __tablename__ = "customers"
    __table_args__ = (UniqueConstraint("workspace_id", "name_key"), SEARCH_TEXT)
    __mapper_args__: ClassVar = {"exclude_properties": [SEARCH_TEXT]}

    name: str
    # From `build_name_key`. Computed in Python, since lower() depends on the database's locale.
    name_key: str
    contact_name: str = ""
    email: str | None = None
    phone: str = ""
    address: str = ""
    tax_number: str = ""


def build_name_key(name: str) -> str:
    return " ".join(name.split()).casefold()
