import asyncio
from datetime import timedelta

from sqlmodel import col, select

from crewlane.core.clock import get_current_time
from crewlane.files.cleanup import build_unreferenced_condition, delete_files
from crewlane.files.models import FileAsset, StorageDeletion
from crewlane.runtime import Runtime

UNREFERENCED_FILE_LIFETIME = timedelta(days=1)
DELETION_BATCH_SIZE = 1000


async def delete_unreferenced_files(runtime: Runtime) -> None:
    cutoff = get_current_time() - UNREFERENCED_FILE_LIFETIME
    async with runtime.begin_unscoped_transaction() as session:
        await delete_files(
            session, col(FileAsset.created_at) < cutoff, build_unreferenced_condition()
        )


async def process_storage_deletions(runtime: Runtime) -> None:
    not_before = col(StorageDeletion.not_before)
    statement = (
        select(StorageDeletion)
        .where(not_before.is_(None) | (not_before <= get_current_time()))
        .limit(DELETION_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    async with runtime.begin_unscoped_transaction() as session:
        for deletion in (await session.exec(statement)).all():
            await asyncio.to_thread(runtime.services.file_storage.delete_file, deletion.storage_key)
            await session.delete(deletion)


TASKS = {
    delete_unreferenced_files: timedelta(hours=1),
    process_storage_deletions: timedelta(minutes=1),
}
