import asyncio
from collections import Counter
from datetime import timedelta
from typing import Any, BinaryIO
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from crewlane.core.deferred_tasks import defer_task
from crewlane.core.records import get_record
from crewlane.files.models import FileAsset
from crewlane.files.service import read_file_content, store_file
from crewlane.imports.access import get_own_import, require_import_permission, resolve_project_id
from crewlane.imports.analysis import Analysis, analyze_sheet, build_record_key
from crewlane.imports.definitions import ListContext, RecordDefinition, load_fields
from crewlane.imports.errors import ImportIncompleteError, ImportStartedError
from crewlane.imports.mapping import (
    check_column_mapping,
    list_known_headers,
    suggest_column_mapping,
)
from crewlane.imports.models import ImportJob
from crewlane.imports.record_types import RECORD_DEFINITIONS
from crewlane.imports.schemas import (
    STARTED_STATUSES,
    ImportRecordType,
    ImportResponse,
    ImportSettings,
    ImportStatus,
)
from crewlane.imports.sheets import Sheet, read_sheet
from crewlane.integrations.file_storage import FileStorage
from crewlane.rate_limits.service import AttemptLimit
from crewlane.workspaces.models import Membership

UPLOAD_LIMIT = AttemptLimit("import_upload", max_attempts=120, window=timedelta(minutes=10))


def build_import_response(job: ImportJob) -> ImportResponse:
    return ImportResponse(**dict(job), **dict(job.preview), **dict(job.settings))


async def create_import(
    session: AsyncSession,
    *,
    membership: Membership,
    storage: FileStorage,
    record_type: ImportRecordType,
    project_id: UUID | None,
    file_name: str,
    content: BinaryIO,
) -> ImportJob:
    require_import_permission(membership, record_type)
    definition = RECORD_DEFINITIONS[record_type]
    project_id = await resolve_project_id(
        session, membership=membership, record_type=record_type, project_id=project_id
    )
    # Read first, so that the content of a refused file is never stored.
    sheet = await asyncio.to_thread(
        lambda: read_sheet(content.read(), list_known_headers(definition))
    )
    settings = ImportSettings(
        column_mapping=await asyncio.to_thread(suggest_column_mapping, definition, sheet)
    )
    analysis = await _analyze_with_records(
        ListContext(session, membership, project_id), definition, sheet, settings
    )
    file = await store_file(
        session,
        storage=storage,
        workspace_id=membership.workspace_id,
        uploaded_by=membership.user_id,
        name=file_name,
        content=content,
    )
    job = ImportJob(
        workspace_id=membership.workspace_id,
        record_type=record_type,
        project_id=project_id,
        file_id=file.id,
        file_name=file_name,
        created_by=membership.user_id,
        settings=settings,
        preview=analysis.preview,
    )
    session.add(job)
    return job


async def update_import(
    session: AsyncSession,
    *,
    membership: Membership,
    storage: FileStorage,
    import_id: UUID,
    request: ImportSettings,
) -> ImportJob:
    job = await get_own_import(session, membership=membership, import_id=import_id, for_update=True)
    if job.status in STARTED_STATUSES:
        raise ImportStartedError(f"import_id={import_id} has status={job.status}")
    await _apply_settings(session, membership=membership, storage=storage, job=job, request=request)
    return job


async def commit_import(
    session: AsyncSession,
    *,
    membership: Membership,
    storage: FileStorage,
    import_id: UUID,
    request: ImportSettings,
) -> ImportJob:
    """Hand the valid rows to the worker. A repeated commit returns the current state."""
    job = await get_own_import(session, membership=membership, import_id=import_id, for_update=True)
    if job.status in STARTED_STATUSES:
        return job
    await _apply_settings(session, membership=membership, storage=storage, job=job, request=request)
    if job.preview.blocking_message:
        raise ImportIncompleteError(
            f"import_id={import_id} lacks a column or a format",
            message=job.preview.blocking_message,
        )
    job.sqlmodel_update(
        {"status": ImportStatus.RUNNING, "attempt_count": 0, "failure_message": None}
    )
    defer_task(session, "run_import", job.workspace_id, job.id)
    return job


async def analyze_job(context: ListContext, *, storage: FileStorage, job: ImportJob) -> Analysis:
    definition = RECORD_DEFINITIONS[job.record_type]
    file = await get_record(
        context.session, FileAsset, workspace_id=job.workspace_id, record_id=job.file_id
    )
    content = await read_file_content(storage, file=file)
    sheet = await asyncio.to_thread(read_sheet, content, list_known_headers(definition))
    check_column_mapping(definition, sheet, job.settings.column_mapping)
    return await _analyze_with_records(context, definition, sheet, job.settings)


async def _apply_settings(
    session: AsyncSession,
    *,
    membership: Membership,
    storage: FileStorage,
    job: ImportJob,
    request: ImportSettings,
) -> None:
    settings = job.settings.model_copy(update=request.get_changes())
    if settings.model_dump() != job.settings.model_dump():
        job.settings = settings
        context = ListContext(session, membership, job.project_id)
        job.preview = (await analyze_job(context, storage=storage, job=job)).preview


async def _analyze_with_records(
    context: ListContext, definition: RecordDefinition, sheet: Sheet, settings: ImportSettings
) -> Analysis:
    fields = await load_fields(definition, context)
    records = definition.select_records(context).order_by(None).subquery()
    key_statement: Select[*tuple[Any, ...]] = Select(
        *(records.c[name] for name in definition.key_names)
    )
    key_rows = (await context.session.exec(key_statement)).all()
    return await asyncio.to_thread(
        lambda: analyze_sheet(
            sheet,
            definition=definition,
            fields=fields,
            settings=settings,
            existing_keys=Counter(map(build_record_key, key_rows)),
        )
    )
