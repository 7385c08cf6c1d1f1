from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from babel.numbers import is_currency
from pydantic import AfterValidator, Field

from crewlane.core.pagination import Page
from crewlane.core.permissions import DashboardRole, Permission
from crewlane.core.schemas import OMITTED, ApiModel, PatchRequest, RequiredText


def check_currency(code: str) -> str:
    if not is_currency(code.upper()):
        raise ValueError("Choose a currency from the list.")
    return code.upper()


@cache
def get_time_zone_names() -> set[str]:
    return available_timezones() - {"Factory", "localtime"}


def check_time_zone(name: str) -> str:
    if name not in get_time_zone_names():
        raise ValueError("Choose a time zone from the list.")
    return name


def sort_unique_roles(roles: list[DashboardRole]) -> list[DashboardRole]:
    return [role for role in DashboardRole if role in roles]


DashboardRoleSet = Annotated[
    list[DashboardRole], Field(max_length=len(DashboardRole)), AfterValidator(sort_unique_roles)
]
WorkspaceName = Annotated[RequiredText, Field(max_length=60)]
CurrencyCode = Annotated[RequiredText, Field(max_length=3), AfterValidator(check_currency)]
TimeZoneName = Annotated[RequiredText, Field(max_length=64), AfterValidator(check_time_zone)]


class WorkspaceCreate(ApiModel):
    name: WorkspaceName
    currency: CurrencyCode
    time_zone: TimeZoneName


class WorkspaceUpdate(PatchRequest):
    name: WorkspaceName = OMITTED
    currency: CurrencyCode = OMITTED
    time_zone: TimeZoneName = OMITTED


class WorkspaceResponse(ApiModel):
    """A workspace with the caller's rights in it."""

    id: UUID
    name: str
    currency: str
    is_currency_locked: bool
    time_zone: str
    member_count: int
    is_admin: bool
    dashboard_roles: list[DashboardRole]
    permissions: list[Permission]


class WorkspacePage(Page[WorkspaceResponse]):
    pass


class CurrencyOption(ApiModel):
    code: str
    name: str


class RegionOptions(ApiModel):
    currencies: list[CurrencyOption]
    time_zones: list[str]
