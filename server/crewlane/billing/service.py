"""The billing profile."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.billing.errors import InvalidLogoError
from crewlane.billing.models import BillingProfile
from crewlane.billing.schemas import BillingProfileResponse, BillingProfileUpdate, Seller
from crewlane.core.records import get_record
from crewlane.core.settings import Settings
from crewlane.events.models import EventType
from crewlane.events.service import record_event
from crewlane.files.links import build_file_response
from crewlane.files.models import FileAsset
from crewlane.files.service import get_own_uploads
from crewlane.workspaces.models import Membership, Workspace
from crewlane.workspaces.service import lock_admin_rights


async def get_billing_profile(session: AsyncSession, *, workspace: Workspace) -> BillingProfile:
    """Without a saved profile, return an unsaved one that has the workspace's name."""
    profile = await session.get(BillingProfile, workspace.id)
    return profile or BillingProfile(workspace_id=workspace.id, legal_name=workspace.name)


async def update_billing_profile(
    session: AsyncSession, *, membership: Membership, request: BillingProfileUpdate
) -> BillingProfile:
    await lock_admin_rights(session, membership=membership)
    profile = await get_billing_profile(session, workspace=membership.workspace)
    if request.logo_file_id and request.logo_file_id != profile.logo_file_id:
        await _check_logo(session, membership=membership, file_id=request.logo_file_id)
    session.add(profile.sqlmodel_update(dict(request)))
    record_event(
        session,
        EventType.BILLING_PROFILE_CHANGED,
        workspace_id=profile.workspace_id,
        record_id=profile.workspace_id,
    )
    return profile


def build_seller(profile: BillingProfile) -> Seller:
    return Seller(**profile.model_dump(), name=profile.legal_name)


async def build_billing_profile_response(
    session: AsyncSession, *, settings: Settings, membership: Membership, profile: BillingProfile
) -> BillingProfileResponse:
    logo = None
    if profile.logo_file_id:
        file = await get_record(
            session, FileAsset, workspace_id=profile.workspace_id, record_id=profile.logo_file_id
        )
        logo = build_file_response(file, user_id=membership.user_id, settings=settings)
    return BillingProfileResponse(**profile.model_dump(), is_saved=profile in session, logo=logo)


async def _check_logo(session: AsyncSession, *, membership: Membership, file_id: UUID) -> None:
    [file] = await get_own_uploads(session, membership=membership, file_ids=[file_id])
    if file.width is None:
        raise InvalidLogoError(f"file_id={file_id} is no image")
