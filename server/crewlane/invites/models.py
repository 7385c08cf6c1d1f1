from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, String
from sqlmodel import Field

from crewlane.core.models import WorkspaceRecord, create_member_foreign_key
from crewlane.core.permissions import DashboardRole


class Invite(WorkspaceRecord, table=True):
    __tablename__ = "invites"
    __table_args__ = (create_member_foreign_key("created_by"),)

    # Cleared on acceptance, so that no address outlives its account.
    email: str | None
    code: str = Field(max_length=8, unique=True)
    dashboard_roles: list[DashboardRole] = Field(sa_type=ARRAY(String))
    created_by: UUID
    expires_at: datetime
    accepted_at: datetime | None = None
