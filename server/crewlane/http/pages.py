"""Responses of the pages that people open in a browser, without an account."""

from collections.abc import Callable, Coroutine
from typing import Any

import structlog
from fastapi import Request, Response
from fastapi.responses import HTMLResponse, RedirectResponse
from fastapi.routing import APIRoute

from crewlane.core.errors import ApplicationError, NotFoundError
from crewlane.core.templates import render_template

logger = structlog.get_logger()

# The address of a page is its credential, so it is neither cached, indexed nor passed on.
PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; script-src 'self'; img-src 'self' data:;"
        " form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "Cache-Control": "private, no-store",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex, nofollow",
}


def create_page_response(
    template_name: str, *, status_code: int = 200, **context: object
) -> HTMLResponse:
    """Render a template that extends `pages/base.html`. It can use no inline style or script."""
    return HTMLResponse(
        render_template(template_name, **context), status_code=status_code, headers=PAGE_HEADERS
    )


def create_notice_response(*, status_code: int, heading: str, message: str) -> HTMLResponse:
    """Explain why a link leads nowhere."""
    return create_page_response(
        "pages/notice.html", status_code=status_code, heading=heading, message=message
    )


def create_redirect_response(path: str) -> RedirectResponse:
    """Redirect after a form, so that reloading the page does not submit it again."""
    return RedirectResponse(path, status_code=303, headers=PAGE_HEADERS)


class PageRoute(APIRoute):
    """A route whose refusals are pages instead of JSON."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            try:
                return await handle_request(request)
            except ApplicationError as error:
                logger.info("request_refused", code=error.code, detail=str(error))
                heading = (
                    "This link doesn’t work"
                    if isinstance(error, NotFoundError)
                    else "That didn’t work"
                )
                return create_notice_response(
                    status_code=error.status_code, heading=heading, message=error.message
                )

        return handle_page_request
