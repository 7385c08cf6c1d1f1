from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.errors import ConflictError, NotFoundError
from crewlane.core.records import get_record
from crewlane.imports.models import ImportJob
from crewlane.imports.record_types import RECORD_DEFINITIONS
from crewlane.imports.schemas import ImportRecordType
from crewlane.projects.access import get_project
from crewlane.projects.models import Project
from crewlane.workspaces.access import require_permission
from crewlane.workspaces.models import Membership


async def get_own_import(
    session: AsyncSession, *, membership: Membership, import_id: UUID, for_update: bool = False
) -> ImportJob:
    job = await get_record(
        session,
        ImportJob,
        workspace_id=membership.workspace_id,
        record_id=import_id,
        for_update=for_update,
    )
    if job.created_by != membership.user_id:
        raise NotFoundError(f"import_id={import_id} belongs to another member")
    require_import_permission(membership, job.record_type)
    return job


def require_import_permission(membership: Membership, record_type: ImportRecordType) -> None:
    if permission := RECORD_DEFINITIONS[record_type].write_permission:
        require_permission(membership, permission)


async def resolve_project_id(
    session: AsyncSession,
    *,
    membership: Membership,
    record_type: ImportRecordType,
    project_id: UUID | None,
) -> UUID | None:
    """Tickets default to the oldest project that is not archived."""
    if project_id is not None:
        return (await get_project(session, membership=membership, project_id=project_id)).id
    if record_type != ImportRecordType.TICKET:
        return None
    statement = (
        select(Project.id)
        .where(Project.workspace_id == membership.workspace_id, ~col(Project.is_archived))
        .order_by(col(Project.created_at))
    )
    if default_id := (await session.exec(statement)).first():
        return default_id
    raise ConflictError("workspace has no active project", message="Create a project first.")
