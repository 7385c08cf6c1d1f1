from datetime import timedelta

from sqlmodel import col, delete, select

from crewlane.core.clock import get_current_time
from crewlane.files.cleanup import queue_content_deletions
from crewlane.files.models import FileAsset
from crewlane.offboarding.workspace_deletion import RESTORE_PERIOD
from crewlane.runtime import Runtime
from crewlane.workspaces.models import Workspace

PURGE_BATCH_SIZE = 20


async def purge_deleted_workspaces(runtime: Runtime) -> None:
    statement = (
        select(Workspace.id)
        .where(col(Workspace.deleted_at) <= get_current_time() - RESTORE_PERIOD)
        .limit(PURGE_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    async with runtime.begin_unscoped_transaction() as session:
        for workspace_id in (await session.exec(statement)).all():
            files = await session.exec(
                select(FileAsset).where(FileAsset.workspace_id == workspace_id)
            )
            queue_content_deletions(session, files=files.all())
            await session.exec(delete(Workspace).where(col(Workspace.id) == workspace_id))


TASKS = {purge_deleted_workspaces: timedelta(hours=1)}
