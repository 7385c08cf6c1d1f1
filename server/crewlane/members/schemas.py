from uuid import UUID

from crewlane.core.pagination import Page
from crewlane.core.permissions import DashboardRole, Permission
from crewlane.core.schemas import OMITTED, ApiModel, PatchRequest
from crewlane.workspaces.models import MembershipStatus
from crewlane.workspaces.schemas import DashboardRoleSet


class MemberUpdate(PatchRequest):
    is_admin: bool = OMITTED
    dashboard_roles: DashboardRoleSet = OMITTED


class MemberResponse(ApiModel):
    user_id: UUID
    display_name: str
    email: str | None
    avatar_url: str | None
    is_admin: bool
    dashboard_roles: list[DashboardRole]
    permissions: list[Permission]
    status: MembershipStatus


class MemberPage(Page[MemberResponse]):
    pass
