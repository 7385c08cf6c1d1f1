from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, String
from sqlmodel import Field, Relationship

from crewlane.accounts.models import User
from crewlane.core.clock import get_current_time
from crewlane.core.models import Record, WorkspaceRow, create_enum_type
from crewlane.core.permissions import DashboardRole, Permission, get_permissions


class MembershipStatus(StrEnum):
    """Someone who is invited has an `Invite` row and no membership yet."""

    ACTIVE = "active"
    REMOVED = "removed"


class Workspace(Record, table=True):
    __tablename__ = "workspaces"

    name: str
    currency: str = Field(max_length=3)
    is_currency_locked: bool = False
    time_zone: str
    created_by: UUID = Field(foreign_key="users.id")
    deleted_at: datetime | None = None


class Membership(WorkspaceRow, table=True):
    __tablename__ = "memberships"

    user_id: UUID = Field(foreign_key="users.id", primary_key=True, index=True)
    is_admin: bool = False
    dashboard_roles: list[DashboardRole] = Field(default_factory=list, sa_type=ARRAY(String))
    status: MembershipStatus = Field(
        default=MembershipStatus.ACTIVE, sa_type=create_enum_type(MembershipStatus)
    )
    joined_at: datetime = Field(default_factory=get_current_time)

    user: User = Relationship(sa_relationship_kwargs={"lazy": "joined", "innerjoin": True})
    workspace: Workspace = Relationship(
        sa_relationship_kwargs={"lazy": "joined", "innerjoin": True}
    )

    @property
    def permissions(self) -> set[Permission]:
        return get_permissions(is_admin=self.is_admin, roles=self.dashboard_roles)
