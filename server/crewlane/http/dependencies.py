"""The parameter types that routes use to get their transaction and their caller."""

from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header, Query
from fastapi.openapi.models import HTTPBearer
from fastapi.requests import HTTPConnection
from fastapi.security.base import SecurityBase
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.accounts.models import UserSession
from crewlane.accounts.sessions import get_user_session
from crewlane.core.errors import AuthenticationError
from crewlane.core.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, PageRequest
from crewlane.http import callers
from crewlane.runtime import Runtime
from crewlane.workspaces.access import authenticate_member
from crewlane.workspaces.models import Membership


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


CurrentRuntime = Annotated[Runtime, Depends(get_runtime)]


class SessionToken(SecurityBase):
    """Declares the bearer token in the OpenAPI file. `CallerMiddleware` has verified it."""

    model = HTTPBearer()
    scheme_name = "SessionToken"

    async def __call__(self, connection: HTTPConnection) -> UUID:
        user_session_id: UUID | None = connection.state.user_session_id
        if user_session_id is None:
            raise AuthenticationError("header Authorization has no valid bearer token")
        return user_session_id


UserSessionId = Annotated[UUID, Depends(SessionToken())]


async def open_workspace_session(
    connection: HTTPConnection, workspace_id: Annotated[UUID, Header(alias="X-Workspace-Id")]
) -> AsyncIterator[AsyncSession]:
    runtime = await get_runtime(connection)
    async with runtime.begin_workspace_transaction(workspace_id) as session:
        yield session


async def open_unscoped_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    runtime = await get_runtime(connection)
    async with runtime.begin_unscoped_transaction() as session:
        yield session


# With scope="function" the commit precedes the response, so a failed commit is not a 200.
WorkspaceSession = Annotated[AsyncSession, Depends(open_workspace_session, scope="function")]
UnscopedSession = Annotated[AsyncSession, Depends(open_unscoped_session, scope="function")]


async def get_current_membership(
    user_session_id: UserSessionId, session: WorkspaceSession
) -> Membership:
    return await authenticate_member(
        session, workspace_id=session.info["workspace_id"], user_session_id=user_session_id
    )


async def get_current_user_session(
    user_session_id: UserSessionId, session: UnscopedSession
) -> UserSession:
    return await get_user_session(session, user_session_id=user_session_id)


async def get_page_request(
    cursor: Annotated[str | None, Query(max_length=2000)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor=cursor, limit=limit)


async def get_client_address(connection: HTTPConnection) -> str:
    return callers.get_client_address(connection)


CurrentMembership = Annotated[Membership, Depends(get_current_membership)]
CurrentUserSession = Annotated[UserSession, Depends(get_current_user_session)]
RequestedPage = Annotated[PageRequest, Depends(get_page_request)]
ClientAddress = Annotated[str, Depends(get_client_address)]
