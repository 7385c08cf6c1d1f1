from datetime import timedelta

from sqlalchemy import union
from sqlmodel import col, select

from crewlane.core.clock import get_current_time
from crewlane.documents.models import Document, Folder
from crewlane.documents.purge import IS_SIGNED_DOCUMENT, TRASH_LIFETIME, purge_entries
from crewlane.runtime import Runtime
from crewlane.workspaces.models import Workspace
from crewlane.workspaces.service import lock_workspace


async def purge_expired_trash(runtime: Runtime) -> None:
    cutoff = get_current_time() - TRASH_LIFETIME
    expired_roots = union(
        select(Folder.workspace_id, Folder.trash_root_id).where(col(Folder.trashed_at) < cutoff),
        select(Document.workspace_id, Document.trash_root_id).where(
            col(Document.trashed_at) < cutoff, ~IS_SIGNED_DOCUMENT
        ),
    ).subquery()
    statement = select(Workspace.id).where(
        col(Workspace.id).in_(select(expired_roots.c.workspace_id)),
        col(Workspace.deleted_at).is_(None),
    )
    async with runtime.begin_unscoped_transaction() as session:
        workspace_ids = (await session.exec(statement)).all()
    for workspace_id in workspace_ids:
        async with runtime.begin_workspace_transaction(workspace_id) as session:
            # Read under the tree's lock, so that an entry restored meanwhile is left alone.
            await lock_workspace(session, workspace=await session.get_one(Workspace, workspace_id))
            root_ids = await session.exec(
                select(expired_roots.c.trash_root_id).where(
                    expired_roots.c.workspace_id == workspace_id
                )
            )
            await purge_entries(session, workspace_id=workspace_id, trash_root_ids=root_ids.all())


TASKS = {purge_expired_trash: timedelta(hours=1)}
