"""A signer's response. It has all of its effects in one transaction, and once."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.clock import get_current_time
from crewlane.core.record_types import RecordType
from crewlane.integrations.file_storage import FileStorage
from crewlane.notifications.models import NotificationKind
from crewlane.notifications.service import create_notification
from crewlane.signing.audit import SigningDevice
from crewlane.signing.models import SigningRequest, SigningStatus
from crewlane.signing.schemas import SignatureCreate
from crewlane.signing.signatures import create_signature
from crewlane.signing_links.subjects import lock_pending_subject
from crewlane.workspaces.models import Workspace


async def sign_request(
    session: AsyncSession,
    *,
    storage: FileStorage,
    workspace: Workspace,
    signing_request: SigningRequest,
    submission: SignatureCreate,
    device: SigningDevice,
) -> None:
    subject = await lock_pending_subject(
        session, workspace=workspace, signing_request=signing_request
    )
    signature = await create_signature(
        session,
        storage=storage,
        signing_request=signing_request,
        submission=submission,
        device=device,
    )
    await subject.apply_outcome(session, signing_request)
    await _notify_senders(
        session,
        signing_request=signing_request,
        owner_id=subject.owner_id,
        body=f"Signed by {signature.signer_name}.",
    )


async def decline_request(
    session: AsyncSession, *, workspace: Workspace, signing_request: SigningRequest, reason: str
) -> None:
    subject = await lock_pending_subject(
        session, workspace=workspace, signing_request=signing_request
    )
    signing_request.status = SigningStatus.DECLINED
    signing_request.responded_at = get_current_time()
    signing_request.decline_reason = reason
    await subject.apply_outcome(session, signing_request)
    await _notify_senders(
        session,
        signing_request=signing_request,
        owner_id=subject.owner_id,
        body=reason or "No reason was given.",
    )


async def _notify_senders(
    session: AsyncSession, *, signing_request: SigningRequest, owner_id: UUID, body: str
) -> None:
    await create_notification(
        session,
        NotificationKind.SIGNATURE_RESPONSE,
        workspace_id=signing_request.workspace_id,
        recipient_ids={owner_id, signing_request.requested_by},
        title=f"{signing_request.title} was {signing_request.status}",
        body=body,
        record_type=RecordType(signing_request.subject_type),
        record_id=signing_request.subject_id,
    )
