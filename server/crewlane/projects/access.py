from typing import TypeVar
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.errors import NotFoundError
from crewlane.core.records import get_record
from crewlane.projects.errors import ProjectArchivedError
from crewlane.projects.models import Cycle, Module, Project
from crewlane.workspaces.models import Membership

ChildT = TypeVar("ChildT", Cycle, Module)


async def get_project(
    session: AsyncSession, *, membership: Membership, project_id: UUID, for_update: bool = False
) -> Project:
    return await get_record(
        session,
        Project,
        workspace_id=membership.workspace_id,
        record_id=project_id,
        for_update=for_update,
    )


async def get_writable_project(
    session: AsyncSession, *, membership: Membership, project_id: UUID
) -> Project:
    """Lock the project, which serialises its ticket numbers, sort keys and cycle dates."""
    project = await get_project(
        session, membership=membership, project_id=project_id, for_update=True
    )
    check_not_archived(project)
    return project


def check_not_archived(project: Project) -> None:
    if project.is_archived:
        raise ProjectArchivedError(f"project_id={project.id} is archived")


async def get_cycle(
    session: AsyncSession, *, membership: Membership, cycle_id: UUID, project_id: UUID | None = None
) -> Cycle:
    return await _get_child(
        session, Cycle, membership=membership, child_id=cycle_id, project_id=project_id
    )


async def get_module(
    session: AsyncSession,
    *,
    membership: Membership,
    module_id: UUID,
    project_id: UUID | None = None,
) -> Module:
    return await _get_child(
        session, Module, membership=membership, child_id=module_id, project_id=project_id
    )


async def _get_child(
    session: AsyncSession,
    table: type[ChildT],
    *,
    membership: Membership,
    child_id: UUID,
    project_id: UUID | None,
) -> ChildT:
    statement = select(table).where(
        table.workspace_id == membership.workspace_id, table.id == child_id
    )
    child = (await session.exec(statement)).first()
    if child is None or project_id not in (None, child.project_id):
        noun = table.__name__.lower()
        raise NotFoundError(
            f"{noun}_id={child_id} does not exist in project_id={project_id}",
            message=f"That {noun} isn’t part of this project. It may have been deleted.",
            field=f"{noun}Id",
        )
    return child
