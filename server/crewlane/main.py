import asyncio
from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager

from fastapi import FastAPI

from crewlane.core.discovery import import_domain_modules
from crewlane.core.schemas import ErrorResponse
from crewlane.core.settings import Settings
from crewlane.http.callers import CallerMiddleware
from crewlane.http.error_handlers import register_error_handlers
from crewlane.http.middleware import BodyLimitErrorMiddleware, RequestLogMiddleware
from crewlane.integrations.services import Services
from crewlane.realtime.hub import EventHub
from crewlane.runtime import Runtime

# An upload route sets its own limit.
MAX_BODY_BYTES = 1024 * 1024


def create_app(settings: Settings, services: Services) -> FastAPI:
    runtime = Runtime(settings, services)
    event_hub = EventHub(runtime)

    @asynccontextmanager
    async def lifespan(_app: FastAPI) -> AsyncIterator[None]:
        async with aclosing(runtime), asyncio.TaskGroup() as task_group:
            listener = task_group.create_task(event_hub.listen_for_signals())
            yield
            listener.cancel()

    app = FastAPI(
        title="Crewlane",
        version="1.0.0",
        lifespan=lifespan,
        openapi_url="/api/openapi.json",
        # Both documentation pages load scripts from a third party.
        docs_url=None,
        redoc_url=None,
        telemetry={"tracing": False, "metrics": False, "logs": False},
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}},
    )
    app.state.runtime = runtime
    app.state.event_hub = event_hub
    app.add_middleware(BodyLimitErrorMiddleware)
    app.add_middleware(CallerMiddleware, settings)
    app.add_middleware(RequestLogMiddleware)
    register_error_handlers(app)
    for module in import_domain_modules("router"):
        app.include_router(module.router, prefix="/api", max_body_size=MAX_BODY_BYTES)
    for module in import_domain_modules("public_router"):
        app.include_router(module.router, max_body_size=MAX_BODY_BYTES)
    return app
