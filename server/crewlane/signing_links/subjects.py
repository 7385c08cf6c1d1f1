"""The one interface through which the signing flow reaches quotations and documents."""

from typing import Protocol
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.documents.signing import lock_document_subject
from crewlane.quotations.signing_outcomes import lock_quotation_subject
from crewlane.signing.models import SigningRequest, SigningSubjectType
from crewlane.signing.service import require_pending
from crewlane.workspaces.models import Membership, Workspace


class SigningSubject(Protocol):
    owner_id: UUID

    def require_sender(self, membership: Membership, signing_request: SigningRequest) -> None:
        """Require that the member may pass the link on, host a signature or revoke the request."""

    async def apply_outcome(self, session: AsyncSession, signing_request: SigningRequest) -> None:
        """Follow `signing_request`, which has just been signed, declined or revoked."""


async def lock_pending_subject(
    session: AsyncSession, *, workspace: Workspace, signing_request: SigningRequest
) -> SigningSubject:
    """Every change to a request holds its subject's lock, so only one of them finds it pending."""
    # Checked before the lock as well, because the subject of a closed request may be deleted.
    require_pending(signing_request, workspace=workspace)
    subject: SigningSubject
    if signing_request.subject_type == SigningSubjectType.QUOTATION:
        subject = await lock_quotation_subject(
            session, workspace_id=workspace.id, subject_id=signing_request.subject_id
        )
    else:
        subject = await lock_document_subject(
            session, workspace_id=workspace.id, subject_id=signing_request.subject_id
        )
    await session.refresh(signing_request)
    require_pending(signing_request, workspace=workspace)
    return subject
