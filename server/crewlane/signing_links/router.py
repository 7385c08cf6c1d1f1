from uuid import UUID

from fastapi import APIRouter

from crewlane.billing.schemas import MailRequest
from crewlane.http.dependencies import (
    ClientAddress,
    CurrentMembership,
    CurrentRuntime,
    WorkspaceSession,
)
from crewlane.signing.schemas import SignatureCreate
from crewlane.signing_links import service
from crewlane.signing_links.schemas import SigningPreview

router = APIRouter(prefix="/signing-requests/{signing_request_id}", tags=["signing"])


@router.get("/preview")
async def get_signing_preview(
    signing_request_id: UUID,
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
) -> SigningPreview:
    return await service.get_preview(
        session,
        settings=runtime.settings,
        membership=membership,
        signing_request_id=signing_request_id,
    )


@router.post("/sign", status_code=204)
async def sign_in_person(
    signing_request_id: UUID,
    request: SignatureCreate,
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
    client_address: ClientAddress,
) -> None:
    await service.sign_in_person(
        session,
        storage=runtime.services.file_storage,
        membership=membership,
        signing_request_id=signing_request_id,
        submission=request,
        client_address=client_address,
    )


@router.post("/mail", status_code=204)
async def mail_signing_link(
    signing_request_id: UUID,
    request: MailRequest,
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
) -> None:
    await service.mail_link(
        session,
        runtime=runtime,
        membership=membership,
        signing_request_id=signing_request_id,
        request=request,
    )


@router.post("/revoke", status_code=204)
async def revoke_signing_request(
    signing_request_id: UUID, membership: CurrentMembership, session: WorkspaceSession
) -> None:
    await service.revoke_request(
        session, membership=membership, signing_request_id=signing_request_id
    )
