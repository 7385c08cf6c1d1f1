import asyncio
from datetime import timedelta
from typing import BinaryIO
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.deferred_tasks import defer_task
from crewlane.core.records import get_record
from crewlane.files.models import FileAsset
from crewlane.files.service import read_file_content, store_file
from crewlane.imports.access import get_own_import, require_import_permission, resolve_project_id
from crewlane.imports.analysis import Analysis, analyze_sheet, parse_sheet
from crewlane.imports.definitions import ListContext, RecordDefinition, load_fields
from crewlane.imports.errors import ImportIncompleteError, ImportStartedError
from crewlane.imports.mapping import (
    check_column_mapping,
    list_known_headers,
    suggest_column_mapping,
)
from crewlane.imports.matching import find_matches
from crewlane.imports.models import ImportJob
from crewlane.imports.record_types import RECORD_DEFINITIONS
from crewlane.imports.schemas import (
    STARTED_STATUSES,
    CodePage,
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
    settings = await _suggest_settings(definition, sheet)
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
    # The app commits only after the user has chosen. Another client may rely on this default.
    if job.preview.code_page_question and not (request.code_page or job.settings.code_page):
        request = request.model_copy(update={"code_page": CodePage.WESTERN})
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
    sheet = await _load_sheet(
        context.session, storage=storage, job=job, code_page=job.settings.code_page
    )
    definition = RECORD_DEFINITIONS[job.record_type]
    return await _analyze_with_records(context, definition, sheet, job.settings)


async def _load_sheet(
    session: AsyncSession, *, storage: FileStorage, job: ImportJob, code_page: CodePage | None
) -> Sheet:
    file = await get_record(
        session, FileAsset, workspace_id=job.workspace_id, record_id=job.file_id
    )
    content = await read_file_content(storage, file=file)
    known_headers = list_known_headers(RECORD_DEFINITIONS[job.record_type])
    return await asyncio.to_thread(read_sheet, content, known_headers, code_page)


async def _apply_settings(
    session: AsyncSession,
    *,
    membership: Membership,
    storage: FileStorage,
    job: ImportJob,
    request: ImportSettings,
) -> None:
    settings = job.settings.model_copy(update=request.get_changes())
    if settings.model_dump() == job.settings.model_dump():
        return
    definition = RECORD_DEFINITIONS[job.record_type]
    sheet = await _load_sheet(session, storage=storage, job=job, code_page=settings.code_page)
    # Another code page can rename the columns that the earlier choices refer to.
    if sheet.column_names != [column.name for column in job.preview.columns]:
        suggested_settings = await _suggest_settings(definition, sheet)
        settings = suggested_settings.model_copy(update=request.get_changes())
    check_column_mapping(definition, sheet, settings.column_mapping)
    context = ListContext(session, membership, job.project_id)
    analysis = await _analyze_with_records(context, definition, sheet, settings)
    job.settings, job.preview = settings, analysis.preview


async def _suggest_settings(definition: RecordDefinition, sheet: Sheet) -> ImportSettings:
    return ImportSettings(
        column_mapping=await asyncio.to_thread(suggest_column_mapping, definition, sheet)
    )


async def _analyze_with_records(
    context: ListContext, definition: RecordDefinition, sheet: Sheet, settings: ImportSettings
) -> Analysis:
    fields = await load_fields(definition, context)
    parsed_sheet = await asyncio.to_thread(
        parse_sheet, sheet, definition=definition, fields=fields, settings=settings
    )
    matches = await find_matches(context, definition, parsed_sheet.valid_rows)
    return await asyncio.to_thread(analyze_sheet, parsed_sheet, matches)
