from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.permissions import DashboardRole
from crewlane.core.record_types import RecordType
from crewlane.dashboards.rows import RowSelect, fetch_values, select_count, select_rows
from crewlane.dashboards.schemas import CycleOutput, ProductDashboard, ProjectOutput
from crewlane.dashboards.scope import Scope
from crewlane.projects.models import Cycle, Project
from crewlane.tickets.models import CycleSnapshot, Ticket, TicketStatus

CHARTED_CYCLE_COUNT = 5


def select_done_tickets(scope: Scope) -> RowSelect:
    completed_at = col(Ticket.completed_at)
    return (
        select_rows(
            RecordType.TICKET,
            id=col(Ticket.id),
            title=col(Ticket.title),
            detail=func.concat(Project.key, "-", Ticket.number),
            date=scope.convert_to_local_date(completed_at),
        )
        .join_from(Ticket, Project)
        .where(
            Ticket.workspace_id == scope.workspace_id, scope.build_period_condition(completed_at)
        )
    )


async def get_product_figures(session: AsyncSession, *, scope: Scope) -> ProductDashboard:
    values = await fetch_values(
        session,
        done_ticket_count=select_count(select_done_tickets(scope)),
        previous_done_ticket_count=select_count(select_done_tickets(scope.get_previous())),
    )
    return ProductDashboard(**values, projects=await _list_project_outputs(session, scope=scope))


async def get_product_dashboard(session: AsyncSession, *, scope: Scope) -> ProductDashboard:
    scope.require_any_role(DashboardRole.PRODUCT)
    return await get_product_figures(session, scope=scope)


async def _list_project_outputs(session: AsyncSession, *, scope: Scope) -> list[ProjectOutput]:
    """Return each project's latest cycles as of the period's end, latest project first."""
    recency = func.row_number().over(
        partition_by=col(Cycle.project_id), order_by=col(Cycle.start_date).desc()
    )
    started_cycles = (
        select(Cycle.id, recency.label("recency"))
        .where(
            Cycle.workspace_id == scope.workspace_id,
            Cycle.start_date <= min(scope.period.end_date, scope.today),
        )
        .subquery()
    )
    current_count = select(func.count()).where(
        Ticket.workspace_id == Cycle.workspace_id,
        Ticket.cycle_id == Cycle.id,
        Ticket.status == TicketStatus.DONE,
    )
    frozen_count = col(CycleSnapshot.figures)["completedTicketCount"].as_integer()
    statement = (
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
            Cycle.workspace_id == scope.workspace_id,
            started_cycles.c.recency <= CHARTED_CYCLE_COUNT,
            ~col(Project.is_archived),
        )
        .order_by(col(Cycle.start_date).desc(), col(Project.created_at))
    )
    projects: dict[UUID, ProjectOutput] = {}
    for project_id, project_name, cycle_id, cycle_name, count in await session.exec(statement):
        project = projects.setdefault(
            project_id, ProjectOutput(id=project_id, name=project_name, cycles=[])
        )
        project.cycles.insert(0, CycleOutput(id=cycle_id, name=cycle_name, done_ticket_count=count))
    return list(projects.values())
