from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from crewlane.core.schemas import ApiModel
from crewlane.http.dependencies import UnscopedSession

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_liveness() -> HealthResponse:
    return HealthResponse()


@router.get("/health/ready")
async def get_readiness(session: UnscopedSession) -> HealthResponse:
    """Return 503 while PostgreSQL is unreachable. The API works without Redis."""
    await session.exec(select(1))
    return HealthResponse()
