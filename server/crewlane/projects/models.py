from datetime import date
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, column
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlmodel import func, text

from crewlane.core.models import WorkspaceRecord, create_record_foreign_key


class Project(WorkspaceRecord, table=True):
    __tablename__ = "projects"
    __table_args__ = (UniqueConstraint("workspace_id", "key"),)

    name: str
    key: str
    last_ticket_number: int = 0
    is_archived: bool = False


class Cycle(WorkspaceRecord, table=True):
    __tablename__ = "cycles"
    __table_args__ = (
        create_record_foreign_key("project_id", "projects", on_delete="CASCADE"),
        CheckConstraint("start_date <= end_date", name="dates"),
        ExcludeConstraint(
            ("workspace_id", "="),
            ("project_id", "="),
            (func.daterange(column("start_date"), column("end_date"), text("'[]'")), "&&"),
            name="ex_cycles_dates",
        ),
        Index("ix_cycles_project", "workspace_id", "project_id", "start_date"),
    )

    project_id: UUID
    name: str
    start_date: date
    end_date: date


class Module(WorkspaceRecord, table=True):
    __tablename__ = "modules"
    __table_args__ = (
        create_record_foreign_key("project_id", "projects", on_delete="CASCADE"),
        Index("uq_modules_name", "workspace_id", "project_id", text("lower(name)"), unique=True),
    )

    project_id: UUID
    name: str
