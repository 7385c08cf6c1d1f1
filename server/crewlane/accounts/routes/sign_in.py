from fastapi import APIRouter

from crewlane.accounts import passwords
from crewlane.accounts.schemas import (
    EmailRequest,
    PasswordReset,
    SessionResponse,
    SignInRequest,
    SignUpRequest,
)
from crewlane.accounts.service import sign_in_user
from crewlane.http.dependencies import (
    ClientAddress,
    CurrentRuntime,
    CurrentUserSession,
    UnscopedSession,
)

router = APIRouter(prefix="/auth")


@router.post("/sign-up", status_code=201)
async def sign_up(
    request: SignUpRequest,
    session: UnscopedSession,
    runtime: CurrentRuntime,
    client_address: ClientAddress,
) -> SessionResponse:
    user = await passwords.sign_up(
        session, runtime=runtime, request=request, client_address=client_address
    )
    return sign_in_user(session, user=user, settings=runtime.settings)


@router.post("/sign-in")
async def sign_in(
    request: SignInRequest,
    session: UnscopedSession,
    runtime: CurrentRuntime,
    client_address: ClientAddress,
) -> SessionResponse:
    user = await passwords.authenticate_with_password(
        runtime, email=request.email, password=request.password, client_address=client_address
    )
    return sign_in_user(session, user=user, settings=runtime.settings)


@router.post("/sign-out", status_code=204)
async def sign_out(user_session: CurrentUserSession, session: UnscopedSession) -> None:
    await session.delete(user_session)


@router.post("/password-reset-codes", status_code=204)
async def request_password_reset(
    request: EmailRequest,
    session: UnscopedSession,
    runtime: CurrentRuntime,
    client_address: ClientAddress,
) -> None:
    await passwords.request_password_reset(
        session, runtime=runtime, email=request.email, client_address=client_address
    )


@router.post("/password-reset")
async def reset_password(
    request: PasswordReset, session: UnscopedSession, runtime: CurrentRuntime
) -> SessionResponse:
    user = await passwords.reset_password(session, runtime=runtime, request=request)
    return sign_in_user(session, user=user, settings=runtime.settings)
