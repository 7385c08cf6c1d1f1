from typing import TypeVar
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.errors import NotFoundError
from crewlane.core.records import get_record
from crewlane.documents.errors import NotCreatorError
from crewlane.documents.models import Folder, TrashableRecord
from crewlane.workspaces.models import Membership
from crewlane.workspaces.service import lock_workspace

EntryT = TypeVar("EntryT", bound=TrashableRecord)


async def lock_tree(session: AsyncSession, *, membership: Membership) -> None:
    """Keep parallel changes from making a cycle or adding to a trashed folder."""
    await lock_workspace(session, workspace=membership.workspace)


async def get_entry(
    session: AsyncSession,
    model: type[EntryT],
    *,
    membership: Membership,
    entry_id: UUID,
    for_update: bool = False,
) -> EntryT:
    """Return a folder or document that is not in the trash."""
    entry = await get_record(
        session,
        model,
        workspace_id=membership.workspace_id,
        record_id=entry_id,
        for_update=for_update,
    )
    if entry.trashed_at:
        raise NotFoundError(f"{model.__name__} id={entry_id} is in the trash")
    return entry


async def get_own_entry(
    session: AsyncSession, model: type[EntryT], *, membership: Membership, entry_id: UUID
) -> EntryT:
    """Lock the tree, and return an entry that the caller may rename, move or delete."""
    await lock_tree(session, membership=membership)
    entry = await get_entry(session, model, membership=membership, entry_id=entry_id)
    require_creator(membership, entry)
    return entry


async def check_destination(
    session: AsyncSession, *, membership: Membership, folder_id: UUID | None
) -> None:
    """None is the top level."""
    if folder_id:
        await get_entry(session, Folder, membership=membership, entry_id=folder_id)


def require_creator(membership: Membership, entry: TrashableRecord) -> None:
    if not membership.is_admin and entry.created_by != membership.user_id:
        raise NotCreatorError(f"user_id={membership.user_id} did not create entry_id={entry.id}")


def can_manage_signing(membership: Membership, *, created_by: UUID, requested_by: UUID) -> bool:
    return membership.is_admin or membership.user_id in (created_by, requested_by)
