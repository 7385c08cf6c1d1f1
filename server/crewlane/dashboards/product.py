from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.permissions import DashboardRole
from crewlane.core.record_types import RecordType
from crewlane.dashboards.rows import RowSelect, fetch_rows, select_count, select_rows, select_values
from crewlane.dashboards.schemas import CycleOutput, ProductDashboard, ProjectOutput
from crewlane.dashboards.scope import (
    PERIOD,
    PREVIOUS_PERIOD,
    TODAY,
    WORKSPACE_ID,
    PeriodParameter,
    Scope,
    convert_to_local_date,
)
from crewlane.projects.models import Cycle, Project
from crewlane.tickets.models import CycleSnapshot, Ticket, TicketStatus

CHARTED_CYCLE_COUNT = 5


def _select_done_tickets(period: PeriodParameter) -> RowSelect:
    completed_at = col(Ticket.completed_at)
    project_key = select(Project.key).where(Project.id == Ticket.project_id).scalar_subquery()
    return select_rows(
        RecordType.TICKET,
        id=col(Ticket.id),
        title=col(Ticket.title),
        detail=func.concat(project_key, "-", Ticket.number),
        date=convert_to_local_date(completed_at),
    ).where(Ticket.workspace_id == WORKSPACE_ID, period.includes_instant(completed_at))


def _select_latest_cycles() -> RowSelect:
    """Select each project's latest cycles as of the period's end, latest first."""
    recency = func.row_number().over(
        partition_by=col(Cycle.project_id), order_by=col(Cycle.start_date).desc()
    )
    started_cycles = (
        select(Cycle.id, recency.label("recency"))
        .where(
            Cycle.workspace_id == WORKSPACE_ID,
            Cycle.start_date <= TODAY,
            Cycle.start_date <= bindparam("period_end_date"),
        )
        .subquery()
    )
    current_count = select(func.count()).where(
        Ticket.workspace_id == Cycle.workspace_id,
        Ticket.cycle_id == Cycle.id,
        Ticket.status == TicketStatus.DONE,
    )
    frozen_count = col(CycleSnapshot.figures)["completedTicketCount"].as_integer()
    return (
        RowSelect(
            col(Project.id),
            col(Project.name),
            col(Cycle.id),
            col(Cycle.name),
            func.coalesce(frozen_count, current_count.scalar_subquery()),
        )
        .join_from(Cycle, Project)
        .join(started_cycles, started_cycles.c.id == Cycle.id)
        .outerjoin_from(Cycle, CycleSnapshot)
        .where(
            Cycle.workspace_id == WORKSPACE_ID,
            started_cycles.c.recency <= CHARTED_CYCLE_COUNT,
            ~col(Project.is_archived),
        )
        .order_by(col(Cycle.start_date).desc(), col(Project.created_at))
    )


DONE_TICKETS = _select_done_tickets(PERIOD)

_FIGURES = select_values(
    done_count=select_count(DONE_TICKETS),
    previous_done_count=select_count(_select_done_tickets(PREVIOUS_PERIOD)),
)
_LATEST_CYCLES = _select_latest_cycles()


async def get_product_figures(session: AsyncSession, *, scope: Scope) -> ProductDashboard:
    [figures] = await fetch_rows(session, _FIGURES, scope=scope)
    return ProductDashboard(
        done_ticket_count=figures.done_count,
        previous_done_ticket_count=figures.previous_done_count,
        projects=await _list_project_outputs(session, scope=scope),
    )


async def get_product_dashboard(session: AsyncSession, *, scope: Scope) -> ProductDashboard:
    scope.require_any_role(DashboardRole.PRODUCT)
    return await get_product_figures(session, scope=scope)


async def _list_project_outputs(session: AsyncSession, *, scope: Scope) -> list[ProjectOutput]:
    projects: dict[UUID, ProjectOutput] = {}
    rows = await fetch_rows(session, _LATEST_CYCLES, scope=scope)
    for project_id, project_name, cycle_id, cycle_name, count in rows:
        project = projects.setdefault(
            project_id, ProjectOutput(id=project_id, name=project_name, cycles=[])
        )
        project.cycles.insert(0, CycleOutput(id=cycle_id, name=cycle_name, done_ticket_count=count))
    return list(projects.values())
