from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.constraints import flush_or_raise
from crewlane.core.pagination import PageRequest, RowPage, fetch_page
from crewlane.core.permissions import Permission
from crewlane.events.models import EventType
from crewlane.events.service import record_event
from crewlane.projects.access import get_module, get_project, get_writable_project
from crewlane.projects.errors import DuplicateModuleError
from crewlane.projects.models import Module
from crewlane.workspaces.access import require_permission
from crewlane.workspaces.models import Membership


async def list_modules(
    session: AsyncSession, *, membership: Membership, project_id: UUID, page: PageRequest
) -> RowPage[Module]:
    await get_project(session, membership=membership, project_id=project_id)
    statement = select(Module).where(
        Module.workspace_id == membership.workspace_id, Module.project_id == project_id
    )
    return await fetch_page(session, statement, page=page, order_by=[col(Module.name)])


async def create_module(
    session: AsyncSession, *, membership: Membership, project_id: UUID, name: str
) -> Module:
    await get_writable_project(session, membership=membership, project_id=project_id)
    require_permission(membership, Permission.WRITE_PROJECTS)
    return await _save_module(
        session, Module(workspace_id=membership.workspace_id, project_id=project_id, name=name)
    )


async def rename_module(
    session: AsyncSession, *, membership: Membership, module_id: UUID, name: str
) -> Module:
    module = await _get_writable_module(session, membership=membership, module_id=module_id)
    module.name = name
    return await _save_module(session, module)


async def delete_module(session: AsyncSession, *, membership: Membership, module_id: UUID) -> None:
    """The module's tickets stay, without a module."""
    module = await _get_writable_module(session, membership=membership, module_id=module_id)
    await session.delete(module)
    _record_change(session, module)


async def _get_writable_module(
    session: AsyncSession, *, membership: Membership, module_id: UUID
) -> Module:
    module = await get_module(session, membership=membership, module_id=module_id)
    require_permission(membership, Permission.WRITE_PROJECTS)
    await get_writable_project(session, membership=membership, project_id=module.project_id)
    return module


async def _save_module(session: AsyncSession, module: Module) -> Module:
    session.add(module)
    await flush_or_raise(session, DuplicateModuleError(f"name of module_id={module.id} is taken"))
    _record_change(session, module)
    return module


def _record_change(session: AsyncSession, module: Module) -> None:
    record_event(
        session,
        EventType.MODULE_CHANGED,
        workspace_id=module.workspace_id,
        record_id=module.id,
        parent_id=module.project_id,
    )
