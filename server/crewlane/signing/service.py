"""The life cycle of a signing request. Callers hold the lock on its quotation or document."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy.orm import defer
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.clock import get_today
from crewlane.core.settings import Settings
from crewlane.signing.errors import DeadlinePassedError, SigningClosedError, SigningExpiredError
from crewlane.signing.models import Signature, SigningRequest, SigningStatus
from crewlane.signing.schemas import SigningRequestResponse
from crewlane.workspaces.models import Workspace


async def open_signing_request(
    session: AsyncSession, *, workspace: Workspace, signing_request: SigningRequest
) -> None:
    """Store `signing_request` in place of its subject's pending one."""
    if signing_request.valid_until < get_today(workspace.time_zone):
        raise DeadlinePassedError(f"valid_until={signing_request.valid_until} is before today")
    await close_signing_requests(
        session,
        SigningStatus.REPLACED,
        workspace_id=workspace.id,
        subject_ids=[signing_request.subject_id],
    )
    session.add(signing_request)
    await session.flush()


async def close_signing_requests(
    session: AsyncSession,
    status: SigningStatus,
    *,
    workspace_id: UUID,
    subject_ids: Collection[UUID],
) -> None:
    await session.exec(
        update(SigningRequest)
        .where(
            col(SigningRequest.workspace_id) == workspace_id,
            col(SigningRequest.subject_id).in_(subject_ids),
            col(SigningRequest.status) == SigningStatus.PENDING,
        )
        .values(status=status)
    )


def require_pending(signing_request: SigningRequest, *, workspace: Workspace) -> None:
    status = signing_request.get_status(get_today(workspace.time_zone))
    if status != SigningStatus.PENDING:
        error_class = SigningExpiredError if status == SigningStatus.EXPIRED else SigningClosedError
        raise error_class(f"signing_request_id={signing_request.id} has status={status}")


async def find_signature(
    session: AsyncSession, *, signing_request: SigningRequest
) -> Signature | None:
    statement = select(Signature).where(
        Signature.workspace_id == signing_request.workspace_id,
        Signature.signing_request_id == signing_request.id,
    )
    return (await session.exec(statement)).first()


def build_signing_url(signing_request: SigningRequest, *, settings: Settings) -> str:
    return f"{settings.public_url}/sign/{signing_request.token}"


async def load_signing_responses(
    session: AsyncSession,
    *,
    settings: Settings,
    workspace: Workspace,
    signing_request_ids: Collection[UUID | None],
) -> dict[UUID | None, SigningRequestResponse]:
    """Return the responses by id. The caller clears `signing_url` for a member who may not send."""
    if not any(signing_request_ids):
        return {}
    statement = (
        select(SigningRequest, Signature.signer_name)
        .outerjoin(Signature)
        .options(defer(SigningRequest.quotation_json))  # type: ignore[arg-type]
        .where(
            SigningRequest.workspace_id == workspace.id,
            col(SigningRequest.id).in_(signing_request_ids),
        )
    )
    responses: dict[UUID | None, SigningRequestResponse] = {}
    for signing_request, signer_name in await session.exec(statement):
        status = signing_request.get_status(get_today(workspace.time_zone))
        responses[signing_request.id] = SigningRequestResponse(
            **signing_request.model_dump(exclude={"status"}),
            status=status,
            signer_name=signer_name,
            signing_url=build_signing_url(signing_request, settings=settings)
            if status == SigningStatus.PENDING
            else None,
        )
    return responses
