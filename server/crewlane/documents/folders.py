from typing import Any
from uuid import UUID

from sqlalchemy import String
from sqlalchemy.orm import aliased
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from crewlane.core.pagination import PageRequest, fetch_page
from crewlane.documents.access import check_destination, get_own_entry, lock_tree
from crewlane.documents.errors import FolderCycleError, FolderNameTakenError
from crewlane.documents.events import record_entry_change
from crewlane.documents.models import Document, Folder
from crewlane.documents.schemas import FolderCreate, FolderPage, FolderResponse, FolderUpdate
from crewlane.workspaces.models import Membership

_Child = aliased(Folder)
_FILE_COUNT = select(func.count()).where(
    Document.workspace_id == Folder.workspace_id,
    Document.folder_id == Folder.id,
    col(Document.trashed_at).is_(None),
)
_FOLDER_COUNT = select(func.count()).where(
    _Child.workspace_id == Folder.workspace_id,
    _Child.parent_id == Folder.id,
    col(_Child.trashed_at).is_(None),
)
_SORT_NAME = func.lower(Folder.name, type_=String)
_FOLDERS = Select[Any](
    col(Folder.id),
    col(Folder.name),
    col(Folder.parent_id),
    col(Folder.created_by),
    _SORT_NAME.label("sort_name"),
    _FILE_COUNT.label("file_count"),
    _FOLDER_COUNT.label("folder_count"),
).where(col(Folder.trashed_at).is_(None))


async def list_folders(
    session: AsyncSession, *, membership: Membership, parent_id: UUID | None, page: PageRequest
) -> FolderPage:
    await check_destination(session, membership=membership, folder_id=parent_id)
    statement = _FOLDERS.where(
        Folder.workspace_id == membership.workspace_id, Folder.parent_id == parent_id
    )
    return FolderPage.model_validate(
        await fetch_page(
            session,
            statement,
            page=page,
            order_by=[_SORT_NAME, col(Folder.id)],
            get_sort_values=lambda row: [row.sort_name, row.id],
        )
    )


async def build_folder_response(session: AsyncSession, *, folder: Folder) -> FolderResponse:
    statement = _FOLDERS.where(Folder.workspace_id == folder.workspace_id, Folder.id == folder.id)
    return FolderResponse.model_validate((await session.exec(statement)).one())


async def create_folder(
    session: AsyncSession, *, membership: Membership, request: FolderCreate
) -> Folder:
    await lock_tree(session, membership=membership)
    await check_destination(session, membership=membership, folder_id=request.parent_id)
    folder = Folder(
        **dict(request), workspace_id=membership.workspace_id, created_by=membership.user_id
    )
    await _require_unique_name(session, folder=folder)
    session.add(folder)
    record_entry_change(session, entry=folder)
    return folder


async def update_folder(
    session: AsyncSession, *, membership: Membership, folder_id: UUID, request: FolderUpdate
) -> Folder:
    folder = await get_own_entry(session, Folder, membership=membership, entry_id=folder_id)
    await check_destination(session, membership=membership, folder_id=request.parent_id)
    if request.parent_id and request.parent_id in await list_subtree_ids(session, folder=folder):
        raise FolderCycleError(f"parent_id={request.parent_id} is within folder_id={folder_id}")
    folder.sqlmodel_update(request.get_changes())
    await _require_unique_name(session, folder=folder)
    record_entry_change(session, entry=folder)
    return folder


async def list_subtree_ids(session: AsyncSession, *, folder: Folder) -> list[UUID]:
    """Return the ids of `folder` and of every folder below it."""
    folder_ids = select(Folder.id).where(Folder.workspace_id == folder.workspace_id)
    subtree = folder_ids.where(Folder.id == folder.id).cte(recursive=True)
    subtree = subtree.union(folder_ids.where(Folder.parent_id == subtree.c.id))
    return list(await session.exec(select(subtree.c.id)))


async def is_name_taken(session: AsyncSession, *, folder: Folder) -> bool:
    statement = select(Folder.name).where(
        Folder.workspace_id == folder.workspace_id,
        Folder.parent_id == folder.parent_id,
        Folder.id != folder.id,
        col(Folder.trashed_at).is_(None),
    )
    return any(name.casefold() == folder.name.casefold() for name in await session.exec(statement))


async def _require_unique_name(session: AsyncSession, *, folder: Folder) -> None:
    if await is_name_taken(session, folder=folder):
        raise FolderNameTakenError(f"name is not unique in parent_id={folder.parent_id}")
