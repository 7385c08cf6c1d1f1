from typing import Annotated

from fastapi import APIRouter, Form, Query
from fastapi.responses import RedirectResponse

from crewlane.accounts import identities, provider_attempts
from crewlane.accounts.models import ProviderName
from crewlane.accounts.schemas import (
    ProviderAttemptCreate,
    ProviderAttemptResponse,
    ProviderCallback,
    ProviderGrant,
    ProviderList,
    SessionResponse,
)
from crewlane.accounts.service import sign_in_user
from crewlane.http.dependencies import CurrentRuntime, UnscopedSession

router = APIRouter(prefix="/auth/providers")


@router.get("")
async def list_providers(runtime: CurrentRuntime) -> ProviderList:
    return ProviderList(
        providers=[name for name in ProviderName if name in runtime.services.identity_providers]
    )


@router.post("/{provider}/attempts", status_code=201)
async def start_provider_attempt(
    provider: ProviderName,
    request: ProviderAttemptCreate,
    session: UnscopedSession,
    runtime: CurrentRuntime,
) -> ProviderAttemptResponse:
    url = provider_attempts.start_attempt(
        session, runtime=runtime, provider=provider, request=request
    )
    return ProviderAttemptResponse(authorization_url=url)


@router.get("/{provider}/callback", response_class=RedirectResponse, status_code=303)
async def receive_provider_redirect(
    provider: ProviderName, callback: Annotated[ProviderCallback, Query()], runtime: CurrentRuntime
) -> str:
    return await provider_attempts.complete_attempt(runtime, provider=provider, callback=callback)


@router.post("/{provider}/callback", response_class=RedirectResponse, status_code=303)
async def receive_provider_form(
    provider: ProviderName, callback: Annotated[ProviderCallback, Form()], runtime: CurrentRuntime
) -> str:
    return await provider_attempts.complete_attempt(runtime, provider=provider, callback=callback)


@router.post("/sign-in")
async def sign_in_with_provider(
    request: ProviderGrant, session: UnscopedSession, runtime: CurrentRuntime
) -> SessionResponse:
    user = await identities.get_or_create_provider_user(session, grant=request)
    return sign_in_user(session, user=user, settings=runtime.settings)
