"""Sort keys within a column. Callers hold the project's lock."""

from uuid import UUID

from sqlalchemy import TextClause
from sqlmodel import text
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.projects.models import Project
from crewlane.tickets.errors import TicketNotFoundError
from crewlane.tickets.models import TicketStatus

SORT_KEY_STEP = 1024.0
MIN_SORT_KEY_GAP = 0.001

_IN_COLUMN = "workspace_id = :workspace_id AND project_id = :project_id AND status = :column"

_SELECT_LAST_KEY = text(f"SELECT coalesce(max(sort_key), 0) FROM tickets WHERE {_IN_COLUMN}")
_SELECT_TOP_KEY = text(
    f"(SELECT coalesce(min(sort_key) - {SORT_KEY_STEP}, 0) FROM tickets WHERE {_IN_COLUMN})"
)

_SELECT_NEIGHBOUR_KEYS = text(f"""
    SELECT status, sort_key, (
        SELECT min(sort_key) FROM tickets
        WHERE {_IN_COLUMN} AND sort_key > previous.sort_key AND id <> :ticket_id
    ) AS next_sort_key
    FROM tickets AS previous
    WHERE workspace_id = :workspace_id AND project_id = :project_id AND id = :previous_ticket_id
""")

_REBALANCE_COLUMN = text(f"""
    UPDATE tickets SET sort_key = ranked.position * {SORT_KEY_STEP}
    FROM (
        SELECT id, row_number() OVER (ORDER BY sort_key, id) AS position
        FROM tickets WHERE {_IN_COLUMN}
    ) AS ranked
    WHERE workspace_id = :workspace_id AND tickets.id = ranked.id
""")


async def get_top_sort_key(
    session: AsyncSession, *, project: Project, status: TicketStatus
) -> float:
    return float(await session.scalar(_SELECT_TOP_KEY, _get_column_parameters(project, status)))


async def get_last_sort_key(
    session: AsyncSession, *, project: Project, status: TicketStatus
) -> float:
    return float(await session.scalar(_SELECT_LAST_KEY, _get_column_parameters(project, status)))


async def allocate_sort_key(
    session: AsyncSession,
    *,
    project: Project,
    status: TicketStatus,
    ticket_id: UUID,
    previous_ticket_id: UUID | None,
) -> float | TextClause:
    """Return a key below `previous_ticket_id`, or the top one if that card has left the column.

    The top key is a subquery for the caller's UPDATE, which saves a statement.
    """
    column_parameters = _get_column_parameters(project, status)
    top_key = _SELECT_TOP_KEY.bindparams(**column_parameters)
    if previous_ticket_id is None:
        return top_key
    connection = await session.connection()
    parameters = {
        **column_parameters,
        "ticket_id": ticket_id,
        "previous_ticket_id": previous_ticket_id,
    }
    previous = (await connection.execute(_SELECT_NEIGHBOUR_KEYS, parameters)).first()
    if previous is None:
        raise TicketNotFoundError(previous_ticket_id, field="previousTicketId")
    if previous.status != status:
        return top_key
    if previous.next_sort_key is None:
        return float(previous.sort_key) + SORT_KEY_STEP
    if previous.next_sort_key - previous.sort_key < MIN_SORT_KEY_GAP:
        await connection.execute(_REBALANCE_COLUMN, parameters)
        previous = (await connection.execute(_SELECT_NEIGHBOUR_KEYS, parameters)).one()
    return float(previous.sort_key + previous.next_sort_key) / 2


def _get_column_parameters(project: Project, status: TicketStatus) -> dict[str, object]:
    return {"workspace_id": project.workspace_id, "project_id": project.id, "column": status.value}
