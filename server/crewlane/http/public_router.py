"""The style sheet, scripts and icon of the public pages."""

from pathlib import Path

from fastapi import APIRouter, Request, Response
from fastapi.staticfiles import StaticFiles

router = APIRouter(include_in_schema=False)

_static_files = StaticFiles(directory=Path(__file__).parent.parent / "static")


@router.get("/static/{file_name}")
async def get_static_file(file_name: str, request: Request) -> Response:
    response = await _static_files.get_response(file_name, request.scope)
    # Revalidated on each use, so that a release never meets the previous release's script.
    response.headers["Cache-Control"] = "no-cache"
    return response
