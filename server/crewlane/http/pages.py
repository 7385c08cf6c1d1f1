"""Responses of the pages that people open in a browser, without an account."""

from fastapi.responses import HTMLResponse

from crewlane.core.templates import render_template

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
