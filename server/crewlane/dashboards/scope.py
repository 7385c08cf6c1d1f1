from dataclasses import dataclass, replace
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Date, SQLColumnExpression, and_, func

from crewlane.core.clock import get_day_start, get_today
from crewlane.core.errors import PermissionDeniedError
from crewlane.core.permissions import DashboardRole
from crewlane.dashboards.periods import ONE_DAY, Period
from crewlane.workspaces.models import Membership


@dataclass(frozen=True)
class Scope:
    """The viewer and the period that a figure is calculated for."""

    membership: Membership
    period: Period

    @property
    def workspace_id(self) -> UUID:
        return self.membership.workspace_id

    @property
    def time_zone(self) -> str:
        return self.membership.workspace.time_zone

    @property
    def today(self) -> date:
        return get_today(self.time_zone)

    def get_previous(self) -> "Scope":
        return replace(self, period=self.period.get_previous())

    def build_period_condition(self, instant: SQLColumnExpression[Any]) -> ColumnElement[bool]:
        return and_(
            instant >= get_day_start(self.period.start_date, self.time_zone),
            instant < get_day_start(self.period.end_date + ONE_DAY, self.time_zone),
        )

    def convert_to_local_date(self, instant: SQLColumnExpression[Any]) -> ColumnElement[date]:
        return func.date(func.timezone(self.time_zone, instant), type_=Date)

    def require_any_role(self, *roles: DashboardRole) -> None:
        """Admin rights open no dashboard."""
        if not set(roles) & set(self.membership.dashboard_roles):
            raise PermissionDeniedError(
                f"user_id={self.membership.user_id} has none of roles={roles}"
            )
