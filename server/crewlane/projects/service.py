from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.constraints import flush_or_raise
from crewlane.core.pagination import PageRequest, RowPage, fetch_page
from crewlane.core.permissions import Permission
from crewlane.events.models import EventType
from crewlane.events.service import record_event
from crewlane.projects.access import get_project
from crewlane.projects.errors import DuplicateProjectKeyError
from crewlane.projects.models import Project
from crewlane.projects.schemas import ProjectCreate, ProjectUpdate
from crewlane.workspaces.access import require_permission
from crewlane.workspaces.models import Membership


async def list_projects(
    session: AsyncSession, *, membership: Membership, page: PageRequest
) -> RowPage[Project]:
    statement = select(Project).where(Project.workspace_id == membership.workspace_id)
    return await fetch_page(
        session, statement, page=page, order_by=[col(Project.name), col(Project.id)]
    )


async def create_project(
    session: AsyncSession, *, membership: Membership, request: ProjectCreate
) -> Project:
    require_permission(membership, Permission.WRITE_PROJECTS)
    return await _save_project(
        session, Project(workspace_id=membership.workspace_id, name=request.name, key=request.key)
    )


async def update_project(
    session: AsyncSession, *, membership: Membership, project_id: UUID, request: ProjectUpdate
) -> Project:
    project = await get_project(
        session, membership=membership, project_id=project_id, for_update=True
    )
    require_permission(membership, Permission.WRITE_PROJECTS)
    return await _save_project(session, project.sqlmodel_update(request.get_changes()))


async def _save_project(session: AsyncSession, project: Project) -> Project:
    session.add(project)
    await flush_or_raise(session, DuplicateProjectKeyError(f"key={project.key} is taken"))
    record_event(
        session, EventType.PROJECT_CHANGED, workspace_id=project.workspace_id, record_id=project.id
    )
    return project
