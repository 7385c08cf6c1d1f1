"""Base classes and constraint builders of the tables."""

from datetime import datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID, uuid4

from pydantic.alias_generators import to_snake
from sqlalchemy import Enum, ForeignKeyConstraint
from sqlmodel import Field, SQLModel

from crewlane.core.clock import get_current_time

SQLModel.metadata.naming_convention = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


class Record(SQLModel):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    created_at: datetime = Field(default_factory=get_current_time)


class WorkspaceRow(SQLModel):
    """A row under row-level security. Subclasses add the remaining primary key columns."""

    workspace_id: UUID = Field(foreign_key="workspaces.id", ondelete="CASCADE", primary_key=True)


class WorkspaceRecord(Record, WorkspaceRow):
    """A row with the primary key `(workspace_id, id)`."""


def create_record_foreign_key(
    column_name: str, table_name: str, *, on_delete: Literal["CASCADE", "SET NULL"] | None = None
) -> ForeignKeyConstraint:
    """Reference a `WorkspaceRecord` of the same workspace."""
    return ForeignKeyConstraint(
        ["workspace_id", column_name],
        [f"{table_name}.workspace_id", f"{table_name}.id"],
        # A plain SET NULL would clear workspace_id as well.
        ondelete=f"SET NULL ({column_name})" if on_delete == "SET NULL" else on_delete,
    )


def create_member_foreign_key(column_name: str) -> ForeignKeyConstraint:
    """Reference a member of the same workspace. Membership rows outlive removal."""
    return ForeignKeyConstraint(
        ["workspace_id", column_name], ["memberships.workspace_id", "memberships.user_id"]
    )


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store `enum_class` as text with a CHECK, which indexes serve under row-level security."""
    return Enum(
        enum_class,
        name=to_snake(enum_class.__name__),
        native_enum=False,
        create_constraint=True,
        length=40,
        values_callable=lambda members: [member.value for member in members],
    )
