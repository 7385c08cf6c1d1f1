"""A cycle's figures, and the snapshot that keeps them constant once it has ended."""

from collections import Counter
from datetime import date, timedelta
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.clock import get_today
from crewlane.core.errors import InvalidInputError
from crewlane.projects.access import get_cycle
from crewlane.projects.cycles import get_writable_cycle
from crewlane.projects.models import Cycle
from crewlane.tickets.history import edit_tickets
from crewlane.tickets.models import CycleSnapshot, Ticket, TicketStatus
from crewlane.tickets.schemas import AssigneeProgress, BurndownDay, CycleFigures, CycleProgress
from crewlane.workspaces.models import Membership

# The ticket columns that the figures depend on.
PROGRESS_FIELDS = frozenset({"cycle_id", "assignee_id", "points", "completed_at"})


async def get_cycle_progress(
    session: AsyncSession, *, membership: Membership, cycle_id: UUID
) -> CycleProgress:
    cycle = await get_cycle(session, membership=membership, cycle_id=cycle_id)
    figures = await _calculate_figures(
        session, cycle=cycle, time_zone=membership.workspace.time_zone
    )
    open_ticket_count = figures.ticket_count - figures.completed_ticket_count
    if snapshot := await _find_snapshot(session, cycle=cycle):
        figures = CycleFigures.model_validate(snapshot.figures)
    return CycleProgress(**dict(figures), open_ticket_count=open_ticket_count)


async def freeze_ended_cycles(
    session: AsyncSession, *, membership: Membership, cycle_ids: set[UUID | None]
) -> None:
    """Call this, with the project locked, before changing `PROGRESS_FIELDS` in `cycle_ids`.

    Until the first such change after its end, a cycle's tickets still are its final state. So the
    snapshot is exact without a job that runs at midnight.
    """
    time_zone = membership.workspace.time_zone
    for cycle_id in cycle_ids - {None}:
        cycle = await session.get_one(
            Cycle, {"workspace_id": membership.workspace_id, "id": cycle_id}
        )
        if cycle.end_date >= get_today(time_zone) or await _find_snapshot(session, cycle=cycle):
            continue
        figures = await _calculate_figures(session, cycle=cycle, time_zone=time_zone)
        session.add(
            CycleSnapshot(
                workspace_id=cycle.workspace_id,
                cycle_id=cycle.id,
                figures=figures.model_dump(mode="json"),
            )
        )


async def carry_over_tickets(
    session: AsyncSession, *, membership: Membership, cycle_id: UUID, target_cycle_id: UUID | None
) -> int:
    """Move the cycle's unfinished tickets, and return their number."""
    cycle = await get_writable_cycle(session, membership=membership, cycle_id=cycle_id)
    if target_cycle_id is not None:
        target_cycle = await get_cycle(
            session, membership=membership, cycle_id=target_cycle_id, project_id=cycle.project_id
        )
        if target_cycle.start_date <= cycle.end_date:
            raise InvalidInputError(
                f"target_cycle_id={target_cycle_id} does not follow cycle_id={cycle_id}",
                message="Choose a later cycle.",
                field="cycleId",
            )
    await freeze_ended_cycles(session, membership=membership, cycle_ids={cycle_id, target_cycle_id})
    statement = select(Ticket).where(
        Ticket.workspace_id == cycle.workspace_id,
        Ticket.cycle_id == cycle_id,
        Ticket.status != TicketStatus.DONE,
    )
    tickets = (await session.exec(statement)).all()
    edit_tickets(
        session, membership=membership, tickets=tickets, values={"cycle_id": target_cycle_id}
    )
    return len(tickets)


async def _find_snapshot(session: AsyncSession, *, cycle: Cycle) -> CycleSnapshot | None:
    return await session.get(
        CycleSnapshot, {"workspace_id": cycle.workspace_id, "cycle_id": cycle.id}
    )


async def _calculate_figures(
    session: AsyncSession, *, cycle: Cycle, time_zone: str
) -> CycleFigures:
    completion_date = func.date(func.timezone(time_zone, Ticket.completed_at)).label(
        "completion_date"
    )
    statement = (
        select(completion_date, col(Ticket.assignee_id), func.count(), func.sum(Ticket.points))
        .where(Ticket.workspace_id == cycle.workspace_id, Ticket.cycle_id == cycle.id)
        .group_by(completion_date, col(Ticket.assignee_id))
    )
    ticket_count = total_points = 0
    points_by_date: Counter[date] = Counter()
    counts_by_assignee: Counter[UUID | None] = Counter()
    for completed_on, assignee_id, count, points in await session.exec(statement):
        ticket_count += count
        total_points += points
        if completed_on is not None:
            points_by_date[max(completed_on, cycle.start_date)] += points
            counts_by_assignee[assignee_id] += count
    return CycleFigures(
        total_points=total_points,
        completed_points=points_by_date.total(),
        remaining_points=total_points - points_by_date.total(),
        ticket_count=ticket_count,
        completed_ticket_count=counts_by_assignee.total(),
        burndown=_build_burndown(
            total_points,
            points_by_date,
            first_day=cycle.start_date,
            last_day=min(cycle.end_date, get_today(time_zone)),
        ),
        completed_by_assignee=[
            AssigneeProgress(assignee_id=assignee_id, ticket_count=count)
            for assignee_id, count in sorted(
                counts_by_assignee.items(), key=lambda pair: (-pair[1], str(pair[0]))
            )
        ],
    )


def _build_burndown(
    total_points: int, points_by_date: Counter[date], *, first_day: date, last_day: date
) -> list[BurndownDay]:
    burndown = []
    remaining_points = total_points
    for day_index in range((last_day - first_day).days + 1):
        day = first_day + timedelta(days=day_index)
        remaining_points -= points_by_date[day]
        burndown.append(BurndownDay(date=day, remaining_points=remaining_points))
    return burndown
