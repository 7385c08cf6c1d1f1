from uuid import UUID

from fastapi import APIRouter

from crewlane.http.dependencies import CurrentMembership, RequestedPage, WorkspaceSession
from crewlane.projects import cycles, modules, service
from crewlane.projects.schemas import (
    CycleCreate,
    CyclePage,
    CycleResponse,
    CycleUpdate,
    ModulePage,
    ModuleRequest,
    ModuleResponse,
    ProjectCreate,
    ProjectPage,
    ProjectResponse,
    ProjectUpdate,
)

router = APIRouter(tags=["projects"])


@router.get("/projects")
async def list_projects(
    membership: CurrentMembership, session: WorkspaceSession, page: RequestedPage
) -> ProjectPage:
    return ProjectPage.model_validate(
        await service.list_projects(session, membership=membership, page=page)
    )


@router.post("/projects", status_code=201)
async def create_project(
    request: ProjectCreate, membership: CurrentMembership, session: WorkspaceSession
) -> ProjectResponse:
    return ProjectResponse.model_validate(
        await service.create_project(session, membership=membership, request=request)
    )


@router.patch("/projects/{project_id}")
async def update_project(
    project_id: UUID,
    request: ProjectUpdate,
    membership: CurrentMembership,
    session: WorkspaceSession,
) -> ProjectResponse:
    project = await service.update_project(
        session, membership=membership, project_id=project_id, request=request
    )
    return ProjectResponse.model_validate(project)


@router.get("/projects/{project_id}/cycles")
async def list_cycles(
    project_id: UUID, membership: CurrentMembership, session: WorkspaceSession, page: RequestedPage
) -> CyclePage:
    """Return the cycles, latest first."""
    return CyclePage.model_validate(
        await cycles.list_cycles(session, membership=membership, project_id=project_id, page=page)
    )


@router.post("/projects/{project_id}/cycles", status_code=201)
async def create_cycle(
    project_id: UUID, request: CycleCreate, membership: CurrentMembership, session: WorkspaceSession
) -> CycleResponse:
    cycle = await cycles.create_cycle(
        session, membership=membership, project_id=project_id, request=request
    )
    return CycleResponse.model_validate(cycle)


@router.patch("/cycles/{cycle_id}")
async def update_cycle(
    cycle_id: UUID, request: CycleUpdate, membership: CurrentMembership, session: WorkspaceSession
) -> CycleResponse:
    cycle = await cycles.update_cycle(
        session, membership=membership, cycle_id=cycle_id, request=request
    )
    return CycleResponse.model_validate(cycle)


@router.delete("/cycles/{cycle_id}", status_code=204)
async def delete_cycle(
    cycle_id: UUID, membership: CurrentMembership, session: WorkspaceSession
) -> None:
    await cycles.delete_cycle(session, membership=membership, cycle_id=cycle_id)


@router.get("/projects/{project_id}/modules")
async def list_modules(
    project_id: UUID, membership: CurrentMembership, session: WorkspaceSession, page: RequestedPage
) -> ModulePage:
    return ModulePage.model_validate(
        await modules.list_modules(session, membership=membership, project_id=project_id, page=page)
    )


@router.post("/projects/{project_id}/modules", status_code=201)
async def create_module(
    project_id: UUID,
    request: ModuleRequest,
    membership: CurrentMembership,
    session: WorkspaceSession,
) -> ModuleResponse:
    module = await modules.create_module(
        session, membership=membership, project_id=project_id, name=request.name
    )
    return ModuleResponse.model_validate(module)


@router.patch("/modules/{module_id}")
async def rename_module(
    module_id: UUID,
    request: ModuleRequest,
    membership: CurrentMembership,
    session: WorkspaceSession,
) -> ModuleResponse:
    module = await modules.rename_module(
        session, membership=membership, module_id=module_id, name=request.name
    )
    return ModuleResponse.model_validate(module)


@router.delete("/modules/{module_id}", status_code=204)
async def delete_module(
    module_id: UUID, membership: CurrentMembership, session: WorkspaceSession
) -> None:
    await modules.delete_module(session, membership=membership, module_id=module_id)
