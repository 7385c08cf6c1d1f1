from uuid import UUID

from sqlmodel import and_, col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.discovery import import_domain_modules
from crewlane.core.errors import NotFoundError
from crewlane.files.cleanup import build_unreferenced_condition
from crewlane.files.links import decode_download_token
from crewlane.files.models import FileAsset
from crewlane.runtime import Runtime
from crewlane.workspaces.access import get_active_membership
from crewlane.workspaces.models import Membership


async def get_readable_file(
    session: AsyncSession, *, membership: Membership, file_id: UUID
) -> FileAsset:
    """A file has the access of the records that refer to it; until one does, of its uploader."""
    is_own_pending_upload = and_(
        col(FileAsset.uploaded_by) == membership.user_id, build_unreferenced_condition()
    )
    record_conditions = [
        module.build_file_access_condition(membership)
        for module in import_domain_modules("file_access")
    ]
    statement = select(FileAsset).where(
        FileAsset.workspace_id == membership.workspace_id,
        FileAsset.id == file_id,
        or_(*record_conditions, is_own_pending_upload),
    )
    file = (await session.exec(statement)).first()
    if file is None:
        raise NotFoundError(f"file_id={file_id} is not readable by user_id={membership.user_id}")
    return file


async def get_linked_file(runtime: Runtime, *, token: str) -> FileAsset:
    claims = decode_download_token(token, settings=runtime.settings)
    async with runtime.begin_workspace_transaction(claims.workspace_id) as session:
        membership = await get_active_membership(
            session, workspace_id=claims.workspace_id, user_id=claims.user_id
        )
        return await get_readable_file(session, membership=membership, file_id=claims.file_id)
