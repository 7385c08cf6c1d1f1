"""The parameter types that routes use to get their transaction and their caller."""

from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header, Query
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.accounts.models import UserSession
from crewlane.accounts.sessions import decode_session_token, get_user_session
from crewlane.core.errors import AuthenticationError
from crewlane.core.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, PageRequest
from crewlane.runtime import Runtime
from crewlane.workspaces.access import authenticate_member
from crewlane.workspaces.models import Membership


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


CurrentRuntime = Annotated[Runtime, Depends(get_runtime)]
BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_user_session_id(runtime: CurrentRuntime, credentials: BearerCredentials) -> UUID:
    if credentials is None:
        raise AuthenticationError("header Authorization has no bearer token")
    return decode_session_token(credentials.credentials, settings=runtime.settings)


UserSessionId = Annotated[UUID, Depends(get_user_session_id)]


async def open_workspace_session(
    runtime: CurrentRuntime, workspace_id: Annotated[UUID, Header(alias="X-Workspace-Id")]
) -> AsyncIterator[AsyncSession]:
    async with runtime.begin_workspace_transaction(workspace_id) as session:
        yield session


async def open_unscoped_session(runtime: CurrentRuntime) -> AsyncIterator[AsyncSession]:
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
    return connection.client.host if connection.client else "unknown"


CurrentMembership = Annotated[Membership, Depends(get_current_membership)]
CurrentUserSession = Annotated[UserSession, Depends(get_current_user_session)]
RequestedPage = Annotated[PageRequest, Depends(get_page_request)]
ClientAddress = Annotated[str, Depends(get_client_address)]
