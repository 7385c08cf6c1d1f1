from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.record_types import RecordType
from crewlane.events.models import EventType
from crewlane.events.service import record_event
from crewlane.notifications.models import NotificationKind
from crewlane.notifications.service import create_notification
from crewlane.projects.models import Project
from crewlane.tickets.models import Ticket
from crewlane.workspaces.models import Membership


def format_ticket_key(project_key: str, number: int) -> str:
    return f"{project_key}-{number}"


def record_ticket_change(session: AsyncSession, ticket: Ticket) -> None:
    record_event(
        session,
        EventType.TICKET_CHANGED,
        workspace_id=ticket.workspace_id,
        record_id=ticket.id,
        parent_id=ticket.project_id,
    )


async def notify_assignee(
    session: AsyncSession, *, membership: Membership, project: Project, ticket: Ticket
) -> None:
    if ticket.assignee_id is not None:
        await create_notification(
            session,
            NotificationKind.TICKET_ASSIGNED,
            workspace_id=ticket.workspace_id,
            recipient_ids=[ticket.assignee_id],
            actor_id=membership.user_id,
            title=f"assigned you {format_ticket_key(project.key, ticket.number)}",
            body=ticket.title,
            record_type=RecordType.TICKET,
            record_id=ticket.id,
        )
