from datetime import date
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.clock import get_today
from crewlane.core.errors import InvalidInputError
from crewlane.core.pagination import PageRequest, RowPage, fetch_page
from crewlane.core.permissions import Permission
from crewlane.events.models import EventType
from crewlane.events.service import record_event
from crewlane.projects.access import get_cycle, get_project, get_writable_project
from crewlane.projects.errors import CycleEndedError, CycleOverlapError
from crewlane.projects.models import Cycle
from crewlane.projects.schemas import CycleCreate, CycleUpdate
from crewlane.workspaces.access import require_permission
from crewlane.workspaces.models import Membership

MAX_CYCLE_DAY_COUNT = 366


async def list_cycles(
    session: AsyncSession, *, membership: Membership, project_id: UUID, page: PageRequest
) -> RowPage[Cycle]:
    await get_project(session, membership=membership, project_id=project_id)
    statement = select(Cycle).where(
        Cycle.workspace_id == membership.workspace_id, Cycle.project_id == project_id
    )
    return await fetch_page(
        session, statement, page=page, order_by=[col(Cycle.start_date)], is_descending=True
    )


async def create_cycle(
    session: AsyncSession, *, membership: Membership, project_id: UUID, request: CycleCreate
) -> Cycle:
    await get_writable_project(session, membership=membership, project_id=project_id)
    require_permission(membership, Permission.WRITE_PROJECTS)
    cycle = Cycle(workspace_id=membership.workspace_id, project_id=project_id, **dict(request))
    await _check_dates(session, cycle=cycle, start_date=cycle.start_date, end_date=cycle.end_date)
    session.add(cycle)
    _record_change(session, cycle)
    return cycle


async def update_cycle(
    session: AsyncSession, *, membership: Membership, cycle_id: UUID, request: CycleUpdate
) -> Cycle:
    cycle = await get_writable_cycle(session, membership=membership, cycle_id=cycle_id)
    start_date = request.start_date or cycle.start_date
    end_date = request.end_date or cycle.end_date
    if (start_date, end_date) != (cycle.start_date, cycle.end_date):
        if cycle.end_date < get_today(membership.workspace.time_zone):
            raise CycleEndedError(f"cycle_id={cycle_id} ended on {cycle.end_date}")
        await _check_dates(session, cycle=cycle, start_date=start_date, end_date=end_date)
    _record_change(session, cycle)
    return cycle.sqlmodel_update(request.get_changes())


async def delete_cycle(session: AsyncSession, *, membership: Membership, cycle_id: UUID) -> None:
    """The cycle's tickets stay, without a cycle."""
    cycle = await get_writable_cycle(session, membership=membership, cycle_id=cycle_id)
    await session.delete(cycle)
    _record_change(session, cycle)


async def get_writable_cycle(
    session: AsyncSession, *, membership: Membership, cycle_id: UUID
) -> Cycle:
    cycle = await get_cycle(session, membership=membership, cycle_id=cycle_id)
    require_permission(membership, Permission.WRITE_PROJECTS)
    await get_writable_project(session, membership=membership, project_id=cycle.project_id)
    return cycle


async def _check_dates(
    session: AsyncSession, *, cycle: Cycle, start_date: date, end_date: date
) -> None:
    detail = f"start_date={start_date} end_date={end_date}"
    if end_date < start_date:
        raise InvalidInputError(
            detail, message="The end can’t be before the start.", field="endDate"
        )
    if (end_date - start_date).days >= MAX_CYCLE_DAY_COUNT:
        raise InvalidInputError(detail, message="A cycle can last up to a year.", field="endDate")
    statement = select(Cycle).where(
        Cycle.workspace_id == cycle.workspace_id,
        Cycle.project_id == cycle.project_id,
        Cycle.id != cycle.id,
        Cycle.start_date <= end_date,
        Cycle.end_date >= start_date,
    )
    if other_cycle := (await session.exec(statement)).first():
        raise CycleOverlapError(
            f"{detail} overlap cycle_id={other_cycle.id}",
            message=f"These dates overlap {other_cycle.name}.",
        )


def _record_change(session: AsyncSession, cycle: Cycle) -> None:
    record_event(
        session,
        EventType.CYCLE_CHANGED,
        workspace_id=cycle.workspace_id,
        record_id=cycle.id,
        parent_id=cycle.project_id,
    )
