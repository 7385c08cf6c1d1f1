from uuid import UUID

from fastapi import APIRouter, Response

from crewlane.core.settings import APP_URL_SCHEME
from crewlane.http.pages import create_page_response

router = APIRouter(include_in_schema=False)


@router.get("/inbox/{workspace_id:uuid}")
async def show_inbox_page(workspace_id: UUID) -> Response:
    """Mail clients remove links with the app's scheme, so the digest links to this page."""
    return create_page_response(
        "pages/inbox.html", app_url=f"{APP_URL_SCHEME}://inbox/{workspace_id}"
    )
