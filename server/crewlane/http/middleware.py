from time import perf_counter
from uuid import uuid4

import structlog
from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from crewlane.core.errors import PayloadTooLargeError
from crewlane.http.error_handlers import create_error_response

logger = structlog.get_logger()


class RequestLogMiddleware:
    """Gives each request an id, and logs it by route name, since a path can hold a credential."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self._app(scope, receive, send)
        request_id = uuid4().hex
        started_at = perf_counter()
        status_code = 500

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message).append("X-Request-Id", request_id)
            await send(message)

        structlog.contextvars.bind_contextvars(request_id=request_id)
        try:
            await self._app(scope, receive, send_with_request_id)
        finally:
            logger.info(
                "request_finished",
                route=getattr(scope.get("route"), "name", None),
                status_code=status_code,
                duration_ms=round((perf_counter() - started_at) * 1000, 1),
            )


class BodyLimitErrorMiddleware:
    """Replaces the plain-text 413 of Starlette's body limit, which skips the error handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_unless_replaced(message: Message) -> None:
            nonlocal is_replaced
            if message["type"] == "http.response.start" and message["status"] == 413:
                is_replaced = Headers(scope=message)["content-type"].startswith("text/plain")
            if not is_replaced:
                await send(message)

        await self._app(scope, receive, send_unless_replaced)
        if is_replaced:
            response = create_error_response(
                413, code=PayloadTooLargeError.code, message=PayloadTooLargeError.message
            )
            await response(scope, receive, send)
