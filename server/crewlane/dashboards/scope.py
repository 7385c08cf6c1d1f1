"""The dashboard queries are built once, on these parameters, and a `Scope` gives the values."""

from dataclasses import dataclass
from datetime import date
from functools import cached_property
from typing import Any

from sqlalchemy import ColumnElement, Date, SQLColumnExpression, Text, and_, bindparam, func

from crewlane.core.clock import get_day_start, get_today
from crewlane.core.errors import PermissionDeniedError
from crewlane.core.permissions import DashboardRole
from crewlane.dashboards.periods import ONE_DAY, Period
from crewlane.workspaces.models import Membership

WORKSPACE_ID: Any = bindparam("workspace_id")
TODAY: Any = bindparam("today", type_=Date)


def convert_to_local_date(instant: SQLColumnExpression[Any]) -> ColumnElement[date]:
    return func.date(func.timezone(bindparam("time_zone", type_=Text), instant), type_=Date)


@dataclass(frozen=True)
class PeriodParameter:
    name: str

    def includes_date(self, day: SQLColumnExpression[Any]) -> ColumnElement[bool]:
        return day.between(bindparam(f"{self.name}_start_date"), bindparam(f"{self.name}_end_date"))

    def includes_instant(self, instant: SQLColumnExpression[Any]) -> ColumnElement[bool]:
        return and_(
            instant >= bindparam(f"{self.name}_starts_at"),
            instant < bindparam(f"{self.name}_ends_at"),
        )

    def get_values(self, period: Period, time_zone: str) -> dict[str, object]:
        return {
            f"{self.name}_start_date": period.start_date,
            f"{self.name}_end_date": period.end_date,
            f"{self.name}_starts_at": get_day_start(period.start_date, time_zone),
            f"{self.name}_ends_at": get_day_start(period.end_date + ONE_DAY, time_zone),
        }


PERIOD = PeriodParameter("period")
PREVIOUS_PERIOD = PeriodParameter("previous_period")


@dataclass(frozen=True)
class Scope:
    """The viewer and the period that a figure is calculated for."""

    membership: Membership
    period: Period

    @cached_property
    def today(self) -> date:
        return get_today(self.membership.workspace.time_zone)

    @property
    def parameters(self) -> dict[str, object]:
        time_zone = self.membership.workspace.time_zone
        return {
            "workspace_id": self.membership.workspace_id,
            "time_zone": time_zone,
            "today": self.today,
            **PERIOD.get_values(self.period, time_zone),
            **PREVIOUS_PERIOD.get_values(self.period.get_previous(), time_zone),
        }

    def require_any_role(self, *roles: DashboardRole) -> None:
        """Admin rights open no dashboard."""
        if not set(roles) & set(self.membership.dashboard_roles):
            raise PermissionDeniedError(
                f"user_id={self.membership.user_id} has none of roles={roles}"
            )
