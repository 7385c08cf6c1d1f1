from fastapi import APIRouter

from crewlane.accounts import service
from crewlane.accounts.schemas import SessionResponse, SignInRequest, SignUpRequest, UserResponse
from crewlane.http.dependencies import (
    ClientAddress,
    CurrentRuntime,
    CurrentUserSession,
    UnscopedSession,
)

router = APIRouter(tags=["accounts"])


@router.post("/auth/sign-up", status_code=201)
async def sign_up(
    request: SignUpRequest, session: UnscopedSession, runtime: CurrentRuntime
) -> SessionResponse:
    user = await service.create_password_user(session, request=request)
    return service.sign_in_user(session, user=user, settings=runtime.settings)


@router.post("/auth/sign-in")
async def sign_in(
    request: SignInRequest,
    session: UnscopedSession,
    runtime: CurrentRuntime,
    client_address: ClientAddress,
) -> SessionResponse:
    user = await service.authenticate_with_password(
        runtime, request=request, client_address=client_address
    )
    return service.sign_in_user(session, user=user, settings=runtime.settings)


@router.post("/auth/sign-out", status_code=204)
async def sign_out(user_session: CurrentUserSession, session: UnscopedSession) -> None:
    await session.delete(user_session)


@router.get("/account")
async def get_account(user_session: CurrentUserSession, runtime: CurrentRuntime) -> UserResponse:
    return service.build_user_response(user_session.user, settings=runtime.settings)
