from typing import Annotated

from fastapi import APIRouter, Query, WebSocket

from crewlane.http.dependencies import CurrentMembership, CurrentRuntime, WorkspaceSession
from crewlane.realtime.connection import serve_socket
from crewlane.realtime.delivery import read_event_batch
from crewlane.realtime.schemas import EventBatch, SequenceNumber

router = APIRouter(tags=["events"])


@router.get("/events")
async def list_events(
    membership: CurrentMembership,
    session: WorkspaceSession,
    runtime: CurrentRuntime,
    after_sequence: Annotated[SequenceNumber | None, Query(alias="afterSequence")] = None,
) -> EventBatch:
    return await read_event_batch(
        session, settings=runtime.settings, membership=membership, after_sequence=after_sequence
    )


@router.websocket("/events/socket")
async def stream_events(socket: WebSocket, runtime: CurrentRuntime) -> None:
    await serve_socket(socket, runtime=runtime, hub=socket.app.state.event_hub)
