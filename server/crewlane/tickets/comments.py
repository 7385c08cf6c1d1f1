from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.clock import get_current_time
from crewlane.core.errors import PermissionDeniedError
from crewlane.core.pagination import PageRequest, RowPage, fetch_page
from crewlane.core.record_types import RecordType
from crewlane.core.records import get_record
from crewlane.events.models import EventType
from crewlane.events.service import record_event
from crewlane.notifications.models import Notification, NotificationKind
from crewlane.notifications.service import (
    create_notification,
    delete_notifications,
    replace_notification_bodies,
)
from crewlane.projects.access import check_not_archived, get_project
from crewlane.tickets.access import get_ticket, get_writable_ticket
from crewlane.tickets.events import format_ticket_key
from crewlane.tickets.models import Comment, Ticket
from crewlane.tickets.schemas import CommentCreate
from crewlane.workspaces.models import Membership


async def list_comments(
    session: AsyncSession, *, membership: Membership, ticket_id: UUID, page: PageRequest
) -> RowPage[Comment]:
    ticket = await get_ticket(session, membership=membership, ticket_id=ticket_id)
    return await fetch_page(
        session,
        select(Comment).where(_build_ticket_condition(ticket)),
        page=page,
        order_by=[col(Comment.created_at), col(Comment.id)],
        is_descending=True,
    )


async def count_comments(session: AsyncSession, *, ticket: Ticket) -> int:
    return (await session.exec(select(func.count()).where(_build_ticket_condition(ticket)))).one()


async def create_comment(
    session: AsyncSession, *, membership: Membership, ticket_id: UUID, request: CommentCreate
) -> Comment:
    ticket, project = await get_writable_ticket(session, membership=membership, ticket_id=ticket_id)
    if existing_comment := await session.get(
        Comment, {"workspace_id": ticket.workspace_id, "id": request.client_id}
    ):
        return existing_comment
    commenter_ids = await session.exec(
        select(Comment.author_id).where(_build_ticket_condition(ticket)).distinct()
    )
    comment = Comment(
        id=request.client_id,
        workspace_id=ticket.workspace_id,
        ticket_id=ticket_id,
        author_id=membership.user_id,
        body=request.body,
    )
    session.add(comment)
    _record_change(session, comment)
    await create_notification(
        session,
        NotificationKind.TICKET_COMMENTED,
        workspace_id=ticket.workspace_id,
        recipient_ids=[
            user_id
            for user_id in (ticket.created_by, ticket.assignee_id, *commenter_ids)
            if user_id
        ],
        actor_id=membership.user_id,
        title=f"commented on {format_ticket_key(project.key, ticket.number)}",
        body=comment.body,
        record_type=RecordType.TICKET,
        record_id=ticket_id,
        deduplication_key=_get_notification_key(comment),
    )
    return comment


async def update_comment(
    session: AsyncSession, *, membership: Membership, comment_id: UUID, body: str
) -> Comment:
    comment = await _get_own_comment(session, membership=membership, comment_id=comment_id)
    if body != comment.body:
        comment.body = body
        comment.edited_at = get_current_time()
        await replace_notification_bodies(
            session,
            _build_notification_condition(comment),
            workspace_id=comment.workspace_id,
            body=body,
        )
        _record_change(session, comment)
    return comment


async def delete_comment(
    session: AsyncSession, *, membership: Membership, comment_id: UUID
) -> None:
    comment = await _get_own_comment(session, membership=membership, comment_id=comment_id)
    await session.delete(comment)
    await delete_notifications(
        session,
        _build_notification_condition(comment),
        workspace_id=comment.workspace_id,
    )
    _record_change(session, comment)


async def _get_own_comment(
    session: AsyncSession, *, membership: Membership, comment_id: UUID
) -> Comment:
    comment = await get_record(
        session,
        Comment,
        workspace_id=membership.workspace_id,
        record_id=comment_id,
        for_update=True,
    )
    ticket = await get_ticket(session, membership=membership, ticket_id=comment.ticket_id)
    check_not_archived(
        await get_project(session, membership=membership, project_id=ticket.project_id)
    )
    if comment.author_id != membership.user_id:
        raise PermissionDeniedError(
            f"user_id={membership.user_id} did not write comment_id={comment_id}",
            message="You can change only your own comments.",
        )
    return comment


def _build_ticket_condition(ticket: Ticket) -> ColumnElement[bool]:
    return and_(Comment.workspace_id == ticket.workspace_id, Comment.ticket_id == ticket.id)


def _build_notification_condition(comment: Comment) -> ColumnElement[bool]:
    return and_(
        col(Notification.record_id) == comment.ticket_id,
        col(Notification.deduplication_key) == _get_notification_key(comment),
    )


def _get_notification_key(comment: Comment) -> str:
    return f"comment:{comment.id}"


def _record_change(session: AsyncSession, comment: Comment) -> None:
    record_event(
        session,
        EventType.COMMENT_CHANGED,
        workspace_id=comment.workspace_id,
        record_id=comment.id,
        parent_id=comment.ticket_id,
    )
