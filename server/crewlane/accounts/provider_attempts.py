"""The round trip from the app through a provider and back (RFC 8252).

Attempts are rows and not cookies, because Apple's cross-site POST drops a SameSite cookie.
"""

import secrets
from contextlib import suppress
from dataclasses import replace
from datetime import timedelta
from urllib.parse import urlencode

import structlog
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from pydantic import TypeAdapter, ValidationError
from sqlmodel import col, delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.accounts.errors import ProviderCodeInvalidError
from crewlane.accounts.models import ProviderAttempt, ProviderName
from crewlane.accounts.schemas import (
    AppleUser,
    ProviderAttemptCreate,
    ProviderCallback,
    ProviderGrant,
)
from crewlane.core.clock import get_current_time
from crewlane.core.codes import hash_code
from crewlane.core.errors import NotFoundError
from crewlane.core.settings import APP_URL_SCHEME
from crewlane.integrations.identity import IdentityProvider, IdentityProviderError, VerifiedIdentity
from crewlane.runtime import Runtime

ATTEMPT_LIFETIME = timedelta(minutes=15)
APP_CODE_LIFETIME = timedelta(minutes=2)

IDENTITY_ADAPTER = TypeAdapter(VerifiedIdentity)

logger = structlog.get_logger()


def start_attempt(
    session: AsyncSession,
    *,
    runtime: Runtime,
    provider: ProviderName,
    request: ProviderAttemptCreate,
) -> str:
    """Return the provider's address for the app to open."""
    identity_provider = _get_provider(runtime, provider)
    state, nonce = secrets.token_urlsafe(), secrets.token_urlsafe()
    session.add(
        ProviderAttempt(
            provider=provider,
            provider_state=state,
            nonce=nonce,
            app_state=request.state,
            code_challenge=request.code_challenge,
            expires_at=get_current_time() + ATTEMPT_LIFETIME,
        )
    )
    return identity_provider.build_authorization_url(
        redirect_uri=_get_callback_url(runtime, provider), state=state, nonce=nonce
    )


async def complete_attempt(
    runtime: Runtime, *, provider: ProviderName, callback: ProviderCallback
) -> str:
    """Verify the provider's response, and return the app address to redirect to."""
    attempt = await _claim_attempt(runtime, provider=provider, state=callback.state)
    if attempt is None:
        return _build_app_url(error="expired")
    if callback.code is None:
        is_cancelled = callback.error in ("access_denied", "user_cancelled_authorize")
        return _build_app_url(
            error="cancelled" if is_cancelled else "failed", state=attempt.app_state
        )
    try:
        identity = await _get_provider(runtime, provider).fetch_identity(
            code=callback.code,
            redirect_uri=_get_callback_url(runtime, provider),
            nonce=attempt.nonce,
        )
    except IdentityProviderError as error:
        logger.warning("provider_sign_in_failed", provider=provider, detail=str(error))
        return _build_app_url(error="failed", state=attempt.app_state)
    # Apple sends the name once, beside the token.
    with suppress(ValidationError):
        identity = replace(identity, name=AppleUser.model_validate_json(callback.user).full_name)

    app_code = secrets.token_urlsafe()
    async with runtime.begin_unscoped_transaction() as session:
        session.add(attempt)
        attempt.identity_json = IDENTITY_ADAPTER.dump_json(identity).decode()
        attempt.app_code_hash = hash_code(app_code)
        attempt.expires_at = get_current_time() + APP_CODE_LIFETIME
    return _build_app_url(code=app_code, state=attempt.app_state)


async def redeem_grant(
    session: AsyncSession, *, grant: ProviderGrant
) -> tuple[ProviderName, VerifiedIdentity]:
    statement = (
        delete(ProviderAttempt)
        .where(
            col(ProviderAttempt.app_code_hash) == hash_code(grant.code),
            col(ProviderAttempt.code_challenge) == create_s256_code_challenge(grant.code_verifier),
            col(ProviderAttempt.expires_at) > get_current_time(),
        )
        .returning(ProviderAttempt)
    )
    attempt = (await session.exec(statement)).scalar()
    if attempt is None:
        raise ProviderCodeInvalidError("code and codeVerifier match no open attempt")
    return attempt.provider, IDENTITY_ADAPTER.validate_json(attempt.identity_json)


async def _claim_attempt(
    runtime: Runtime, *, provider: ProviderName, state: str
) -> ProviderAttempt | None:
    """Consume `state`, and commit so that no connection is held during the provider request."""
    statement = (
        update(ProviderAttempt)
        .where(
            col(ProviderAttempt.provider) == provider,
            col(ProviderAttempt.provider_state) == state,
            col(ProviderAttempt.expires_at) > get_current_time(),
        )
        .values(provider_state=None, expires_at=get_current_time() + APP_CODE_LIFETIME)
        .returning(ProviderAttempt)
    )
    async with runtime.begin_unscoped_transaction() as session:
        attempt: ProviderAttempt | None = (await session.exec(statement)).scalar()
        return attempt


def _get_provider(runtime: Runtime, provider: ProviderName) -> IdentityProvider:
    if provider not in runtime.services.identity_providers:
        raise NotFoundError(f"provider={provider} is not configured")
    return runtime.services.identity_providers[provider]


def _get_callback_url(runtime: Runtime, provider: ProviderName) -> str:
    return f"{runtime.settings.public_url}/api/auth/providers/{provider}/callback"


def _build_app_url(**parameters: str) -> str:
    return f"{APP_URL_SCHEME}://auth?{urlencode(parameters)}"
