from fastapi import APIRouter, Response

from crewlane.core.codes import CODE_LENGTH, normalize_code
from crewlane.core.settings import APP_URL_SCHEME
from crewlane.http.pages import create_page_response

router = APIRouter(include_in_schema=False)


@router.get("/invite/{typed_code}")
async def show_invite_page(typed_code: str) -> Response:
    """The code is not looked up, so the page cannot be used to test guesses."""
    code = normalize_code(typed_code)[:CODE_LENGTH]
    return create_page_response(
        "pages/invite.html", code=code, app_url=f"{APP_URL_SCHEME}://invite/{code}"
    )
