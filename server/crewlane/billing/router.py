from fastapi import APIRouter

from crewlane.billing import service
from crewlane.billing.schemas import BillingProfileResponse, BillingProfileUpdate
from crewlane.core.permissions import Permission
from crewlane.http.dependencies import CurrentMembership, CurrentRuntime, WorkspaceSession
from crewlane.workspaces.access import require_permission

router = APIRouter(tags=["billing"])


@router.get("/billing-profile")
async def get_billing_profile(
    membership: CurrentMembership, session: WorkspaceSession, runtime: CurrentRuntime
) -> BillingProfileResponse:
    require_permission(membership, Permission.ADMINISTER_WORKSPACE)
    profile = await service.get_billing_profile(session, workspace=membership.workspace)
    return await service.build_billing_profile_response(
        session, settings=runtime.settings, membership=membership, profile=profile
    )


@router.put("/billing-profile")
async def update_billing_profile(
    request: BillingProfileUpdate,
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
) -> BillingProfileResponse:
    profile = await service.update_billing_profile(session, membership=membership, request=request)
    return await service.build_billing_profile_response(
        session, settings=runtime.settings, membership=membership, profile=profile
    )
