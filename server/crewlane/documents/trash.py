"""Moving files and folders to the trash, and back."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, false, true, union_all
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from crewlane.core.clock import get_current_time
from crewlane.core.errors import NotFoundError
from crewlane.core.pagination import PageRequest, RowPage, fetch_page
from crewlane.documents.access import EntryT, get_own_entry, lock_tree, require_creator
from crewlane.documents.errors import DocumentSignedError, FolderHasForeignContentError
from crewlane.documents.events import record_entry_change
from crewlane.documents.folders import is_name_taken, list_subtree_ids
from crewlane.documents.models import Document, Folder, TrashableRecord
from crewlane.documents.purge import IS_SIGNED_DOCUMENT, TRASH_LIFETIME, purge_entries
from crewlane.documents.schemas import TrashEntry, TrashPage
from crewlane.files.models import FileAsset
from crewlane.notifications.models import Notification
from crewlane.notifications.service import delete_notifications
from crewlane.signing.models import SigningStatus
from crewlane.signing.service import close_signing_requests
from crewlane.workspaces.models import Membership


async def trash_document(
    session: AsyncSession, *, membership: Membership, document_id: UUID
) -> None:
    document = await get_own_entry(session, Document, membership=membership, entry_id=document_id)
    await _trash_entries(session, root=document, entries=[document])


async def trash_folder(session: AsyncSession, *, membership: Membership, folder_id: UUID) -> None:
    folder = await get_own_entry(session, Folder, membership=membership, entry_id=folder_id)
    subtree_ids = await list_subtree_ids(session, folder=folder)
    entries: list[TrashableRecord] = [
        *await _list_live_entries(
            session, Folder, col(Folder.id).in_(subtree_ids), workspace_id=folder.workspace_id
        ),
        *await _list_live_entries(
            session,
            Document,
            col(Document.folder_id).in_(subtree_ids),
            workspace_id=folder.workspace_id,
        ),
    ]
    if not membership.is_admin and any(entry.created_by != membership.user_id for entry in entries):
        raise FolderHasForeignContentError(f"folder_id={folder_id} has entries of other members")
    await _trash_entries(session, root=folder, entries=entries)


async def list_trash(
    session: AsyncSession, *, membership: Membership, page: PageRequest
) -> TrashPage:
    folders = _select_trash_roots(Folder, membership).add_columns(
        col(Folder.name), true().label("is_folder"), false().label("is_signed")
    )
    documents = (
        _select_trash_roots(Document, membership)
        .add_columns(col(FileAsset.name), false(), IS_SIGNED_DOCUMENT)
        .join_from(Document, FileAsset)
    )
    roots = union_all(folders, documents).subquery()
    rows: RowPage[Row[Any]] = await fetch_page(
        session,
        Select[Any](roots),
        page=page,
        order_by=[roots.c.trashed_at, roots.c.id],
        is_descending=True,
    )
    return TrashPage(
        items=[
            TrashEntry(
                **row._asdict(), purge_at=None if row.is_signed else row.trashed_at + TRASH_LIFETIME
            )
            for row in rows.items
        ],
        next_cursor=rows.next_cursor,
    )


async def restore_entry(session: AsyncSession, *, membership: Membership, entry_id: UUID) -> None:
    """Restore to the old folder, or to the top level if that is in the trash as well."""
    root = await _get_own_trash_root(session, membership=membership, entry_id=entry_id)
    if isinstance(root, Document):
        root.folder_id = await _find_live_folder_id(session, membership, root.folder_id)
    else:
        root.parent_id = await _find_live_folder_id(session, membership, root.parent_id)
        while await is_name_taken(session, folder=root):
            root.name += " (restored)"
    for model in (Folder, Document):
        await session.exec(
            update(model)
            .where(
                col(model.workspace_id) == root.workspace_id,
                col(model.trashed_at).is_not(None),
                col(model.trash_root_id) == root.id,
            )
            .values(trashed_at=None, trash_root_id=None)
        )
    record_entry_change(session, entry=root)


async def purge_entry(session: AsyncSession, *, membership: Membership, entry_id: UUID) -> None:
    root = await _get_own_trash_root(session, membership=membership, entry_id=entry_id)
    statement = select(Document.id).where(
        Document.workspace_id == root.workspace_id, Document.id == root.id, IS_SIGNED_DOCUMENT
    )
    if (await session.exec(statement)).first():
        raise DocumentSignedError(
            f"document_id={entry_id} is signed", message="A signed document is always kept."
        )
    await purge_entries(session, workspace_id=root.workspace_id, trash_root_ids=[root.id])


async def _trash_entries(
    session: AsyncSession, *, root: TrashableRecord, entries: list[TrashableRecord]
) -> None:
    now = get_current_time()
    for entry in entries:
        entry.trashed_at, entry.trash_root_id = now, root.id
    # The flush locks the documents, which must precede a change to their signing requests.
    await session.flush()
    entry_ids = [entry.id for entry in entries]
    await close_signing_requests(
        session, SigningStatus.REVOKED, workspace_id=root.workspace_id, subject_ids=entry_ids
    )
    await delete_notifications(
        session, col(Notification.record_id).in_(entry_ids), workspace_id=root.workspace_id
    )
    record_entry_change(session, entry=root)


async def _list_live_entries(
    session: AsyncSession,
    model: type[EntryT],
    condition: ColumnElement[bool],
    *,
    workspace_id: UUID,
) -> list[EntryT]:
    return list(
        await session.exec(
            select(model).where(
                model.workspace_id == workspace_id, col(model.trashed_at).is_(None), condition
            )
        )
    )


async def _find_live_folder_id(
    session: AsyncSession, membership: Membership, folder_id: UUID | None
) -> UUID | None:
    folders = await _list_live_entries(
        session, Folder, col(Folder.id) == folder_id, workspace_id=membership.workspace_id
    )
    return folder_id if folders else None


def _select_trash_roots(model: type[TrashableRecord], membership: Membership) -> Select[Any]:
    return Select[Any](col(model.id), col(model.created_by), col(model.trashed_at)).where(
        model.workspace_id == membership.workspace_id,
        col(model.trashed_at).is_not(None),
        model.trash_root_id == model.id,
    )


async def _get_own_trash_root(
    session: AsyncSession, *, membership: Membership, entry_id: UUID
) -> Folder | Document:
    await lock_tree(session, membership=membership)
    primary_key = {"workspace_id": membership.workspace_id, "id": entry_id}
    folder = await session.get(Folder, primary_key)
    document = await session.get(Document, primary_key)
    root = folder or document
    if root is None or root.trash_root_id != entry_id:
        raise NotFoundError(f"entry_id={entry_id} is not listed in the trash")
    require_creator(membership, root)
    return root
