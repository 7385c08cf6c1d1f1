"""Identifies the caller of each request, and limits their request rate."""

from collections import Counter
from contextlib import suppress
from time import time
from uuid import UUID

from fastapi.security.utils import get_authorization_scheme_param
from starlette.requests import HTTPConnection
from starlette.types import ASGIApp, Receive, Scope, Send
from starlette.websockets import WebSocketClose

from crewlane.accounts.sessions import decode_session_token
from crewlane.core.errors import AuthenticationError, RateLimitedError
from crewlane.core.settings import Settings
from crewlane.http.error_handlers import build_refusal_response

WINDOW_SECONDS = 60


def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


class RequestCounter:
    """Counts in this process alone, so that it costs no round trip and needs no other service."""

    def __init__(self, *, max_requests: int) -> None:
        self._max_requests = max_requests
        self._window_index = 0
        self._counts: Counter[UUID | str] = Counter()

    def count_request(self, caller: UUID | str) -> None:
        window_index, elapsed_seconds = divmod(int(time()), WINDOW_SECONDS)
        if window_index != self._window_index:
            self._window_index = window_index
            self._counts.clear()
        self._counts[caller] += 1
        if self._counts[caller] > self._max_requests:
            raise RateLimitedError(
                limit_name="requests_per_minute",
                retry_after_seconds=WINDOW_SECONDS - elapsed_seconds,
            )


class CallerMiddleware:
    """Sets `state.user_session_id`, which is None without a valid token."""

    def __init__(self, app: ASGIApp, settings: Settings) -> None:
        self._app = app
        self._settings = settings
        self._counter = RequestCounter(max_requests=settings.requests_per_minute)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            return await self._app(scope, receive, send)
        connection = HTTPConnection(scope)
        user_session_id = connection.state.user_session_id = self._read_session_id(connection)
        try:
            self._counter.count_request(user_session_id or get_client_address(connection))
        except RateLimitedError as error:
            refusal = build_refusal_response(error) if scope["type"] == "http" else WebSocketClose()
            return await refusal(scope, receive, send)
        await self._app(scope, receive, send)

    def _read_session_id(self, connection: HTTPConnection) -> UUID | None:
        scheme, token = get_authorization_scheme_param(connection.headers.get("Authorization"))
        if scheme.lower() == "bearer":
            with suppress(AuthenticationError):
                return decode_session_token(token, settings=self._settings)
        return None
