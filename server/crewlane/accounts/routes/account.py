from fastapi import APIRouter

from crewlane.accounts import email_addresses, identities, passwords, sessions
from crewlane.accounts.models import ProviderName
from crewlane.accounts.schemas import (
    EmailRequest,
    EmailVerification,
    PasswordChange,
    PasswordConfirmation,
    ProviderGrant,
    SignInMethods,
    UserResponse,
)
from crewlane.accounts.service import build_user_response
from crewlane.http.dependencies import (
    ClientAddress,
    CurrentRuntime,
    CurrentUserSession,
    UnscopedSession,
)

router = APIRouter(prefix="/account")


@router.get("")
async def get_account(user_session: CurrentUserSession, runtime: CurrentRuntime) -> UserResponse:
    return build_user_response(user_session.user, settings=runtime.settings)


@router.get("/sign-in-methods")
async def get_sign_in_methods(
    user_session: CurrentUserSession, session: UnscopedSession
) -> SignInMethods:
    return await identities.get_sign_in_methods(session, user=user_session.user)


@router.post("/reauthentication/password", status_code=204)
async def reauthenticate_with_password(
    request: PasswordConfirmation,
    user_session: CurrentUserSession,
    runtime: CurrentRuntime,
    client_address: ClientAddress,
) -> None:
    email = email_addresses.get_required_email(user_session.user)
    await passwords.authenticate_with_password(
        runtime, email=email, password=request.password, client_address=client_address
    )
    sessions.mark_freshly_signed_in(user_session)


@router.post("/reauthentication/provider", status_code=204)
async def reauthenticate_with_provider(
    request: ProviderGrant, user_session: CurrentUserSession, session: UnscopedSession
) -> None:
    await identities.check_identity_owner(session, user=user_session.user, grant=request)
    sessions.mark_freshly_signed_in(user_session)


@router.put("/password", status_code=204)
async def change_password(
    request: PasswordChange, user_session: CurrentUserSession, session: UnscopedSession
) -> None:
    await passwords.change_password(session, user_session=user_session, password=request.password)


@router.put("/email")
async def change_email(
    request: EmailRequest,
    user_session: CurrentUserSession,
    session: UnscopedSession,
    runtime: CurrentRuntime,
) -> UserResponse:
    await email_addresses.change_email(
        session, runtime=runtime, user_session=user_session, email=request.email
    )
    return build_user_response(user_session.user, settings=runtime.settings)


@router.post("/email/verification-codes", status_code=204)
async def send_verification_code(
    user_session: CurrentUserSession, session: UnscopedSession, runtime: CurrentRuntime
) -> None:
    await email_addresses.send_verification_code(session, runtime=runtime, user=user_session.user)


@router.post("/email/verify")
async def verify_email(
    request: EmailVerification,
    user_session: CurrentUserSession,
    session: UnscopedSession,
    runtime: CurrentRuntime,
) -> UserResponse:
    await email_addresses.verify_email(
        session, runtime=runtime, user=user_session.user, typed_code=request.code
    )
    return build_user_response(user_session.user, settings=runtime.settings)


@router.post("/providers", status_code=204)
async def link_provider(
    request: ProviderGrant, user_session: CurrentUserSession, session: UnscopedSession
) -> None:
    await identities.link_identity(session, user_session=user_session, grant=request)


@router.delete("/providers/{provider}", status_code=204)
async def unlink_provider(
    provider: ProviderName, user_session: CurrentUserSession, session: UnscopedSession
) -> None:
    await identities.unlink_provider(session, user_session=user_session, provider=provider)


@router.delete("/other-sessions", status_code=204)
async def sign_out_other_devices(
    user_session: CurrentUserSession, session: UnscopedSession
) -> None:
    await sessions.revoke_other_sessions(session, user_session=user_session)
