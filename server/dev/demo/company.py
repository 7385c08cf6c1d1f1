"""The demo company's people and workspaces. Everything here is invented."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

import time_machine
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.accounts.models import User
from crewlane.accounts.passwords import sign_up
from crewlane.accounts.schemas import SignUpRequest
from crewlane.core.clock import get_current_time
from crewlane.core.permissions import DashboardRole
from crewlane.invites.acceptance import accept_invite
from crewlane.invites.service import create_invites
from crewlane.runtime import Runtime
from crewlane.workspaces.access import get_active_membership
from crewlane.workspaces.models import Membership
from crewlane.workspaces.schemas import WorkspaceCreate
from crewlane.workspaces.service import create_workspace

DEMO_PASSWORD = "halden-demo"
DEMO_TIME_ZONE = "Europe/London"
COMPANY_AGE = timedelta(days=800)

# Keyed by login, the part of the email address before the @.
PEOPLE: dict[str, tuple[str, list[DashboardRole]]] = {
    "maya": ("Maya Okafor", list(DashboardRole)),
    "priya": ("Priya Nair", [DashboardRole.PRODUCT]),
    "jonas": ("Jonas Berg", [DashboardRole.PRODUCT]),
    "sam": ("Sam Whitlock", [DashboardRole.PRODUCT, DashboardRole.RETENTION]),
    "elena": ("Elena Sato", [DashboardRole.SALES, DashboardRole.FINANCE]),
    "tomas": ("Tomás Rivera", [DashboardRole.SALES, DashboardRole.OPERATIONS]),
    "noor": ("Noor Haddad", []),
}


@dataclass(frozen=True)
class DemoCompany:
    runtime: Runtime
    workspace_id: UUID
    user_ids: dict[str, UUID]

    @asynccontextmanager
    async def act_as(
        self, login: str, *, at: datetime | None = None
    ) -> AsyncIterator[tuple[AsyncSession, Membership]]:
        """Open the transaction that a request by `login` at the time `at` would have."""
        with time_machine.travel(at or get_current_time()):
            async with self.runtime.begin_workspace_transaction(self.workspace_id) as session:
                membership = await get_active_membership(
                    session, workspace_id=self.workspace_id, user_id=self.user_ids[login]
                )
                yield session, membership


async def create_demo_company(runtime: Runtime) -> DemoCompany:
    with time_machine.travel(get_current_time() - COMPANY_AGE):
        user_ids = {login: await _create_account(runtime, login) for login in PEOPLE}
        company = await _create_workspace(runtime, user_ids, "Halden Lighting", admin="maya")
        for login, (_name, roles) in list(PEOPLE.items())[1:]:
            await _add_member(company, admin="maya", login=login, roles=roles)
        retail = await _create_workspace(runtime, user_ids, "Halden Retail", admin="elena")
        await _add_member(retail, admin="elena", login="maya", roles=[DashboardRole.SALES])
        await _add_member(retail, admin="elena", login="tomas", roles=[DashboardRole.OPERATIONS])
        studio = await _create_workspace(runtime, user_ids, "Fieldnote Studio", admin="sam")
        await _add_member(studio, admin="sam", login="maya", roles=[])
    await _invite_person(company, admin="maya", login="ines", roles=[DashboardRole.FINANCE])
    await _invite_person(company, admin="maya", login="kofi", roles=[])
    return company


async def _create_account(runtime: Runtime, login: str) -> UUID:
    request = SignUpRequest(
        email=f"{login}@halden.example", password=DEMO_PASSWORD, display_name=PEOPLE[login][0]
    )
    async with runtime.begin_unscoped_transaction() as session:
        user = await sign_up(session, runtime=runtime, request=request, client_address="127.0.0.1")
        user.email_verified_at = get_current_time()
        return user.id


async def _create_workspace(
    runtime: Runtime, user_ids: dict[str, UUID], name: str, *, admin: str
) -> DemoCompany:
    request = WorkspaceCreate(name=name, currency="USD", time_zone=DEMO_TIME_ZONE)
    async with runtime.begin_unscoped_transaction() as session:
        user = await session.get_one(User, user_ids[admin])
        membership = await create_workspace(session, user=user, request=request)
        return DemoCompany(runtime, membership.workspace_id, user_ids)


async def _invite_person(
    company: DemoCompany, *, admin: str, login: str, roles: list[DashboardRole]
) -> str:
    async with company.act_as(admin) as (session, membership):
        invites = await create_invites(
            session,
            runtime=company.runtime,
            membership=membership,
            emails=[f"{login}@halden.example"],
            dashboard_roles=roles,
            field="email",
        )
        return invites[0].code


async def _add_member(
    company: DemoCompany, *, admin: str, login: str, roles: list[DashboardRole]
) -> None:
    code = await _invite_person(company, admin=admin, login=login, roles=roles)
    async with company.runtime.begin_unscoped_transaction() as session:
        user = await session.get_one(User, company.user_ids[login])
        await accept_invite(
            session, runtime=company.runtime, user=user, typed_code=code, client_address="127.0.0.1"
        )
