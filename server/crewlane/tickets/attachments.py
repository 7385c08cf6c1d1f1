from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.errors import NotFoundError
from crewlane.core.permissions import Permission
from crewlane.files.cleanup import delete_files_if_unreferenced
from crewlane.files.models import FileAsset
from crewlane.files.service import get_own_uploads
from crewlane.tickets.access import get_writable_ticket
from crewlane.tickets.errors import TooManyAttachmentsError
from crewlane.tickets.events import record_ticket_change
from crewlane.tickets.models import Ticket, TicketAttachment
from crewlane.workspaces.access import require_permission
from crewlane.workspaces.models import Membership

MAX_ATTACHMENT_COUNT = 20


async def list_attached_files(session: AsyncSession, *, ticket: Ticket) -> Sequence[FileAsset]:
    statement = (
        select(FileAsset)
        .join(TicketAttachment)
        .where(
            TicketAttachment.workspace_id == ticket.workspace_id,
            TicketAttachment.ticket_id == ticket.id,
        )
        .order_by(col(FileAsset.created_at))
    )
    return (await session.exec(statement)).all()


async def attach_file(
    session: AsyncSession, *, membership: Membership, ticket_id: UUID, file_id: UUID
) -> FileAsset:
    ticket, _project = await get_writable_ticket(
        session, membership=membership, ticket_id=ticket_id
    )
    [file] = await get_own_uploads(session, membership=membership, file_ids=[file_id])
    attached_files = await list_attached_files(session, ticket=ticket)
    if file in attached_files:
        return file
    if len(attached_files) >= MAX_ATTACHMENT_COUNT:
        raise TooManyAttachmentsError(
            f"ticket_id={ticket_id} has {len(attached_files)} attachments",
            message=f"A ticket can have up to {MAX_ATTACHMENT_COUNT} attachments.",
        )
    session.add(
        TicketAttachment(workspace_id=ticket.workspace_id, ticket_id=ticket_id, file_id=file_id)
    )
    record_ticket_change(session, ticket)
    return file


async def detach_file(
    session: AsyncSession, *, membership: Membership, ticket_id: UUID, file_id: UUID
) -> None:
    ticket, _project = await get_writable_ticket(
        session, membership=membership, ticket_id=ticket_id
    )
    attachment = await session.get(
        TicketAttachment,
        {"workspace_id": ticket.workspace_id, "ticket_id": ticket_id, "file_id": file_id},
    )
    if attachment is None:
        raise NotFoundError(f"file_id={file_id} is not attached to ticket_id={ticket_id}")
    file = await session.get_one(FileAsset, {"workspace_id": ticket.workspace_id, "id": file_id})
    if file.uploaded_by != membership.user_id:
        require_permission(membership, Permission.ADMINISTER_WORKSPACE)
    await session.delete(attachment)
    await delete_files_if_unreferenced(session, file_ids=[file_id])
    record_ticket_change(session, ticket)
