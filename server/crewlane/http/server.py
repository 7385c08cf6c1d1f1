import uvicorn

from crewlane.core.settings import Settings

MAX_SOCKET_FRAME_BYTES = 64 * 1024
SHUTDOWN_TIMEOUT_SECONDS = 20
# Longer than a proxy's usual 60 s, so that it never reuses a connection as we close it.
KEEP_ALIVE_TIMEOUT_SECONDS = 75


def run_api_server(
    app_factory: str, settings: Settings, *, reload_directories: list[str] | None = None
) -> None:
    """Serve the app that the import string `app_factory` builds, until the process is stopped."""
    uvicorn.run(
        app_factory,
        factory=True,
        host=settings.host,
        port=settings.port,
        reload=reload_directories is not None,
        reload_dirs=reload_directories,
        ws_max_size=MAX_SOCKET_FRAME_BYTES,
        ws_per_message_deflate=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        log_config=None,
        # Its lines contain the full path, and the path of a signed link is a credential.
        access_log=False,
    )
