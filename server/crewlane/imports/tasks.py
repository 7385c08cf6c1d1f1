from datetime import timedelta
from uuid import UUID, uuid4

import structlog
from sqlmodel import col, delete, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.clock import get_current_time
from crewlane.core.deferred_tasks import defer_task
from crewlane.core.errors import ApplicationError
from crewlane.events.models import EventType
from crewlane.events.service import record_event
from crewlane.imports.access import require_import_permission
from crewlane.imports.definitions import ListContext, RecordDefinition
from crewlane.imports.matching import RecordKey, ValidRow, save_imported_keys
from crewlane.imports.models import ImportJob
from crewlane.imports.record_types import RECORD_DEFINITIONS
from crewlane.imports.schemas import ImportStatus
from crewlane.imports.service import analyze_job
from crewlane.runtime import Runtime
from crewlane.workspaces.access import get_active_membership

INSERT_BATCH_SIZE = 1000
MAX_ATTEMPT_COUNT = 3
IMPORT_LIFETIME = timedelta(days=1)

logger = structlog.get_logger()


async def run_import(runtime: Runtime, workspace_id: UUID, import_id: UUID) -> None:
    """Insert the records in one transaction, so that a failure leaves none behind."""
    try:
        async with runtime.begin_workspace_transaction(workspace_id) as session:
            # One import a workspace at a time, so that each sees the records of the one before.
            lock = func.pg_try_advisory_xact_lock(
                func.hashtextextended(f"import:{workspace_id}", 0)
            )
            if not await session.scalar(select(lock)):
                return
            job = await session.get(ImportJob, {"workspace_id": workspace_id, "id": import_id})
            if job is not None and job.status == ImportStatus.RUNNING:
                await _import_records(runtime, session, job)
    except Exception as error:
        logger.error("import_failed", import_id=import_id, exc_info=error)
        message = error.message if isinstance(error, ApplicationError) else ApplicationError.message
        await _publish_state(
            runtime,
            workspace_id,
            import_id,
            status=ImportStatus.FAILED,
            imported_count=0,
            failure_message=message,
        )


async def run_pending_imports(runtime: Runtime) -> None:
    statement = select(ImportJob.workspace_id, ImportJob.id).where(
        ImportJob.status == ImportStatus.RUNNING
    )
    async with runtime.begin_unscoped_transaction() as session:
        for workspace_id, import_id in await session.exec(statement):
            defer_task(session, "run_import", workspace_id, import_id)


async def delete_old_imports(runtime: Runtime) -> None:
    """This leaves their files unreferenced, and so due for deletion."""
    statement = delete(ImportJob).where(
        col(ImportJob.created_at) < get_current_time() - IMPORT_LIFETIME,
        col(ImportJob.status) != ImportStatus.RUNNING,
    )
    async with runtime.begin_unscoped_transaction() as session:
        await session.exec(statement)


async def _import_records(runtime: Runtime, session: AsyncSession, job: ImportJob) -> None:
    # Stops a file that kills the worker from being tried for ever.
    if job.attempt_count >= MAX_ATTEMPT_COUNT:
        raise ApplicationError(f"import_id={job.id} has attempt_count={job.attempt_count}")
    await _publish_state(runtime, job.workspace_id, job.id, attempt_count=job.attempt_count + 1)
    membership = await get_active_membership(
        session, workspace_id=job.workspace_id, user_id=job.created_by
    )
    require_import_permission(membership, job.record_type)
    definition = RECORD_DEFINITIONS[job.record_type]
    context = ListContext(session, membership, job.project_id)
    analysis = await analyze_job(context, storage=runtime.services.file_storage, job=job)
    for offset in range(0, len(analysis.new_rows), INSERT_BATCH_SIZE):
        await _publish_state(runtime, job.workspace_id, job.id, imported_count=offset)
        await _insert_batch(
            context, definition, analysis.new_rows[offset : offset + INSERT_BATCH_SIZE]
        )
    await save_imported_keys(
        context, analysis.matches.by_current_key - analysis.matches.by_imported_key
    )
    job.status = ImportStatus.COMPLETED
    job.imported_count = len(analysis.new_rows)
    job.preview = analysis.preview
    for event_type in definition.event_types:
        record_event(
            session,
            event_type,
            workspace_id=job.workspace_id,
            record_id=job.project_id or job.id,
            permission=definition.read_permission,
        )
    record_event(
        session,
        EventType.IMPORT_CHANGED,
        workspace_id=job.workspace_id,
        record_id=job.id,
        user_ids=[job.created_by],
    )


async def _insert_batch(
    context: ListContext, definition: RecordDefinition, rows: list[ValidRow]
) -> None:
    rows_by_id = {uuid4(): row for row in rows}
    await definition.insert_records(
        context, [{**row.values, "id": record_id} for record_id, row in rows_by_id.items()]
    )
    await save_imported_keys(
        context, (RecordKey(row.key_hash, record_id) for record_id, row in rows_by_id.items())
    )


async def _publish_state(
    runtime: Runtime, workspace_id: UUID, import_id: UUID, **values: object
) -> None:
    """Update a running job outside the import's own transaction."""
    statement = (
        update(ImportJob)
        .where(
            col(ImportJob.workspace_id) == workspace_id,
            col(ImportJob.id) == import_id,
            col(ImportJob.status) == ImportStatus.RUNNING,
        )
        .values(values)
        .returning(col(ImportJob.created_by))
    )
    async with runtime.begin_autonomous_transaction() as session:
        for user_id in (await session.exec(statement)).scalars():
            record_event(
                session,
                EventType.IMPORT_CHANGED,
                workspace_id=workspace_id,
                record_id=import_id,
                user_ids=[user_id],
            )


TASKS = {
    run_import: None,
    run_pending_imports: timedelta(seconds=10),
    delete_old_imports: timedelta(hours=1),
}
