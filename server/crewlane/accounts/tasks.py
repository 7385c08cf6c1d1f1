from datetime import timedelta

import structlog
from sqlmodel import col, delete, select

from crewlane.accounts.models import MailedCode, ProviderAttempt, TokenRevocation, UserSession
from crewlane.core.clock import get_current_time
from crewlane.integrations.identity import IdentityProviderError
from crewlane.runtime import Runtime

MAX_REVOCATION_AGE = timedelta(days=7)

logger = structlog.get_logger()


async def delete_expired_credentials(runtime: Runtime) -> None:
    now = get_current_time()
    async with runtime.begin_unscoped_transaction() as session:
        for model in (MailedCode, ProviderAttempt, UserSession):
            await session.exec(delete(model).where(col(model.expires_at) <= now))
        await session.exec(
            delete(TokenRevocation).where(
                col(TokenRevocation.created_at) < now - MAX_REVOCATION_AGE
            )
        )


async def revoke_provider_tokens(runtime: Runtime) -> None:
    providers = runtime.services.identity_providers
    statement = (
        select(TokenRevocation)
        .where(col(TokenRevocation.provider).in_(list(providers)))
        .with_for_update(skip_locked=True)
    )
    async with runtime.begin_unscoped_transaction() as session:
        for revocation in (await session.exec(statement)).all():
            try:
                await providers[revocation.provider].revoke_token(revocation.refresh_token)
            except IdentityProviderError as error:
                logger.warning("token_revocation_failed", detail=str(error))
            else:
                await session.delete(revocation)


TASKS = {delete_expired_credentials: timedelta(hours=1), revoke_provider_tokens: timedelta(hours=1)}
