from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from crewlane.core.pagination import Page
from crewlane.core.permissions import DashboardRole
from crewlane.core.schemas import ApiModel, Email, RequiredText
from crewlane.workspaces.schemas import DashboardRoleSet


class InviteCreate(ApiModel):
    email: Email
    dashboard_roles: DashboardRoleSet = Field(default_factory=list)


class InviteBatchCreate(ApiModel):
    emails: Annotated[list[Email], Field(min_length=1, max_length=50)]
    dashboard_roles: DashboardRoleSet


class InviteAcceptance(ApiModel):
    code: Annotated[RequiredText, Field(max_length=32, repr=False)]


class InviteResponse(ApiModel):
    id: UUID
    email: str
    code: str
    url: str
    dashboard_roles: list[DashboardRole]
    expires_at: datetime


class InvitePage(Page[InviteResponse]):
    pass
