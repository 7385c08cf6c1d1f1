from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, true
from sqlmodel import SQLModel, col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.clock import get_current_time
from crewlane.core.deferred_tasks import defer_task
from crewlane.files.models import FileAsset, StorageDeletion
from crewlane.runtime import begin_autonomous_transaction

MAX_UPLOAD_DURATION = timedelta(hours=1)


async def delete_files_if_unreferenced(
    session: AsyncSession, *, file_ids: Collection[UUID]
) -> None:
    """Call this after deleting references to `file_ids`, so that their links stop at once."""
    await delete_files(session, col(FileAsset.id).in_(file_ids), build_unreferenced_condition())


async def delete_files(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    """Delete the matching rows now, and their contents from the worker after the commit."""
    statement = delete(FileAsset).where(*conditions).returning(FileAsset)
    queue_content_deletions(session, files=(await session.exec(statement)).scalars().all())


def queue_content_deletions(session: AsyncSession, *, files: Collection[FileAsset]) -> None:
    keys = [file.storage_key for file in files]
    thumbnail_keys = [file.thumbnail_storage_key for file in files if file.width]
    queue_storage_deletions(session, storage_keys=keys + thumbnail_keys)


def queue_storage_deletions(session: AsyncSession, *, storage_keys: list[str]) -> None:
    if storage_keys:
        session.add_all(StorageDeletion(storage_key=key) for key in storage_keys)
        defer_task(session, "process_storage_deletions")


async def delete_content_unless_committed(
    session: AsyncSession, *, storage_keys: list[str]
) -> None:
    """Call this before saving `storage_keys`, so that a rollback or a crash leaves no content.

    The deletions are committed at once, and withdrawn in the transaction of `session`.
    """
    not_before = get_current_time() + MAX_UPLOAD_DURATION
    deletions = [StorageDeletion(storage_key=key, not_before=not_before) for key in storage_keys]
    async with begin_autonomous_transaction(session) as autonomous_session:
        autonomous_session.add_all(deletions)
    deletion_ids = [deletion.id for deletion in deletions]
    await session.exec(delete(StorageDeletion).where(col(StorageDeletion.id).in_(deletion_ids)))


def build_unreferenced_condition() -> ColumnElement[bool]:
    """Match the files to which no foreign key of any table points."""
    reference_columns = [
        foreign_key.parent
        for table in SQLModel.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.target_fullname == "file_assets.id"
    ]
    return and_(
        true(),
        *(
            ~exists().where(
                column.table.c.workspace_id == FileAsset.workspace_id, column == FileAsset.id
            )
            for column in reference_columns
        ),
    )
