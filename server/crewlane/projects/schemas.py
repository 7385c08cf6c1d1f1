from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from crewlane.core.pagination import Page
from crewlane.core.schemas import OMITTED, ApiModel, CalendarDate, PatchRequest, RequiredText

Name = Annotated[RequiredText, Field(max_length=80)]
ProjectKey = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        to_upper=True,
        min_length=1,
        max_length=5,
        pattern=r"^[A-Za-z][A-Za-z0-9]*$",
    ),
]


class ProjectCreate(ApiModel):
    name: Name
    key: ProjectKey


class ProjectUpdate(PatchRequest):
    name: Name = OMITTED
    key: ProjectKey = OMITTED
    is_archived: bool = OMITTED


class ProjectResponse(ApiModel):
    id: UUID
    name: str
    key: str
    is_archived: bool


class ProjectPage(Page[ProjectResponse]):
    pass


class CycleCreate(ApiModel):
    name: Name
    start_date: CalendarDate
    end_date: CalendarDate


class CycleUpdate(PatchRequest):
    name: Name = OMITTED
    start_date: CalendarDate = OMITTED
    end_date: CalendarDate = OMITTED


class CycleResponse(ApiModel):
    id: UUID
    project_id: UUID
    name: str
    start_date: date
    end_date: date


class CyclePage(Page[CycleResponse]):
    pass


class ModuleRequest(ApiModel):
    name: Name


class ModuleResponse(ApiModel):
    id: UUID
    project_id: UUID
    name: str


class ModulePage(Page[ModuleResponse]):
    pass
