"""The Google and Apple identities of an account."""

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.accounts.errors import (
    EmailAlreadyRegisteredError,
    EmailNotVerifiedError,
    IdentityAlreadyLinkedError,
    InvalidCredentialsError,
    LastSignInMethodError,
)
from crewlane.accounts.models import (
    AuthProvider,
    Identity,
    PasswordCredential,
    ProviderName,
    TokenRevocation,
    User,
    UserSession,
)
from crewlane.accounts.provider_attempts import redeem_grant
from crewlane.accounts.schemas import MAX_DISPLAY_NAME_LENGTH, ProviderGrant, SignInMethods
from crewlane.accounts.service import create_user, find_user_by_email, lock_user
from crewlane.accounts.sessions import require_fresh_sign_in
from crewlane.core.clock import get_current_time
from crewlane.core.deferred_tasks import defer_task
from crewlane.integrations.identity import VerifiedIdentity


async def get_or_create_provider_user(session: AsyncSession, *, grant: ProviderGrant) -> User:
    provider, verified = await redeem_grant(session, grant=grant)
    identity = await session.get(Identity, (provider, verified.subject))
    if identity is not None:
        identity.refresh_token = verified.refresh_token or identity.refresh_token
        return await session.get_one(User, identity.user_id)
    if verified.email and await find_user_by_email(session, email=verified.email):
        raise EmailAlreadyRegisteredError(
            f"email from provider={provider} belongs to an existing user",
            message=(
                "This email already has an account. Sign in the way you did before, "
                f"then link {provider.title()} under Account."
            ),
        )
    display_name = verified.name or (verified.email or "New member").partition("@")[0]
    user = await create_user(
        session,
        email=verified.email,
        display_name=display_name[:MAX_DISPLAY_NAME_LENGTH],
        auth_provider=AuthProvider(provider),
    )
    if verified.email and verified.is_email_verified:
        user.email_verified_at = get_current_time()
    _add_identity(session, user=user, provider=provider, verified=verified)
    return user


async def link_identity(
    session: AsyncSession, *, user_session: UserSession, grant: ProviderGrant
) -> None:
    user = user_session.user
    if user.email_verified_at is None:
        raise EmailNotVerifiedError(f"user_id={user.id} has no verified email")
    await require_fresh_sign_in(session, user_session_id=user_session.id)
    provider, verified = await redeem_grant(session, grant=grant)
    identity = await session.get(Identity, (provider, verified.subject))
    if identity is None:
        _add_identity(session, user=user, provider=provider, verified=verified)
    elif identity.user_id != user.id:
        raise IdentityAlreadyLinkedError(f"identity at provider={provider} has another user")


async def check_identity_owner(session: AsyncSession, *, user: User, grant: ProviderGrant) -> None:
    provider, verified = await redeem_grant(session, grant=grant)
    identity = await session.get(Identity, (provider, verified.subject))
    if identity is None or identity.user_id != user.id:
        raise InvalidCredentialsError(
            f"identity at provider={provider} is not linked to user_id={user.id}",
            message=f"That {provider.title()} account isn’t linked to this Crewlane account.",
        )


async def get_sign_in_methods(session: AsyncSession, *, user: User) -> SignInMethods:
    providers = await session.exec(
        select(col(Identity.provider)).where(Identity.user_id == user.id)
    )
    return SignInMethods(
        linked_providers=sorted(set(providers)),
        has_password=await session.get(PasswordCredential, user.id) is not None,
    )


async def unlink_provider(
    session: AsyncSession, *, user_session: UserSession, provider: ProviderName
) -> None:
    await require_fresh_sign_in(session, user_session_id=user_session.id)
    user = user_session.user
    await lock_user(session, user=user)
    await _delete_identities(session, user=user, providers=[provider])
    methods = await get_sign_in_methods(session, user=user)
    if not methods.has_password and not methods.linked_providers:
        raise LastSignInMethodError(f"provider={provider} is the only method of user_id={user.id}")


async def unlink_all_identities(session: AsyncSession, *, user: User) -> None:
    await _delete_identities(session, user=user, providers=list(ProviderName))


async def _delete_identities(
    session: AsyncSession, *, user: User, providers: list[ProviderName]
) -> None:
    statement = select(Identity).where(
        Identity.user_id == user.id, col(Identity.provider).in_(providers)
    )
    for identity in (await session.exec(statement)).all():
        await session.delete(identity)
        if identity.refresh_token:
            session.add(
                TokenRevocation(provider=identity.provider, refresh_token=identity.refresh_token)
            )
            defer_task(session, "revoke_provider_tokens")


def _add_identity(
    session: AsyncSession, *, user: User, provider: ProviderName, verified: VerifiedIdentity
) -> None:
    session.add(
        Identity(
            provider=provider,
            subject=verified.subject,
            user_id=user.id,
            refresh_token=verified.refresh_token,
        )
    )
