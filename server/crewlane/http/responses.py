from typing import Any, BinaryIO
from urllib.parse import quote

from fastapi.responses import Response, StreamingResponse

from crewlane.integrations.file_storage import iterate_chunks


def describe_download(media_type: str) -> dict[int | str, dict[str, Any]]:
    """Return the OpenAPI `responses` of a route that returns a file."""
    return {200: {"content": {media_type: {"schema": {"type": "string"}}}}}


def create_download_response(
    content: bytes | BinaryIO, *, file_name: str, media_type: str
) -> Response:
    """Serve a file with headers that keep a browser from running it."""
    headers = {
        "Content-Disposition": f"attachment; filename*=UTF-8''{quote(file_name, safe='')}",
        "Content-Security-Policy": "default-src 'none'; sandbox",
        "X-Content-Type-Options": "nosniff",
        "Cache-Control": "private, no-store",
    }
    if isinstance(content, bytes):
        return Response(content, media_type=media_type, headers=headers)
    return StreamingResponse(iterate_chunks(content), media_type=media_type, headers=headers)
