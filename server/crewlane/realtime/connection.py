"""The life cycle of one WebSocket. The protocol is in docs/realtime-and-offline.md."""

import asyncio
from collections import deque
from contextlib import suppress
from time import monotonic
from typing import NoReturn

import structlog
from fastapi import WebSocket, WebSocketDisconnect
from pydantic import TypeAdapter, ValidationError
from sqlalchemy.exc import SQLAlchemyError

from crewlane.accounts.sessions import decode_session_token
from crewlane.core.errors import AuthenticationError
from crewlane.realtime.client_frames import handle_client_frame, maintain_huddle_presence
from crewlane.realtime.delivery import read_event_batch
from crewlane.realtime.hub import EventHub
from crewlane.realtime.schemas import AuthenticateFrame, ClientFrame
from crewlane.realtime.subscriber import CloseCode, Subscriber
from crewlane.runtime import Runtime
from crewlane.workspaces.access import authenticate_member
from crewlane.workspaces.errors import WorkspaceNotFoundError

AUTHENTICATION_TIMEOUT_SECONDS = 10
CLOSE_TIMEOUT_SECONDS = 5
CLIENT_FRAME_ADAPTER: TypeAdapter[ClientFrame] = TypeAdapter(ClientFrame)
# Joining a full huddle takes a few hundred frames.
MAX_FRAMES_PER_WINDOW = 1000
FRAME_WINDOW_SECONDS = 20

logger = structlog.get_logger()


async def serve_socket(socket: WebSocket, *, runtime: Runtime, hub: EventHub) -> None:
    await socket.accept()
    try:
        subscriber = await _authenticate_and_catch_up(socket, runtime=runtime)
        with hub.register_subscriber(subscriber):
            close_code = await _exchange_frames(socket, runtime=runtime, subscriber=subscriber)
    except WebSocketDisconnect:
        return
    except AuthenticationError:
        close_code = CloseCode.SESSION_EXPIRED
    except WorkspaceNotFoundError:
        close_code = CloseCode.WORKSPACE_NOT_FOUND
    except ValidationError:
        close_code = CloseCode.INVALID_FRAME
    except SQLAlchemyError:
        logger.exception("socket_database_failed")
        close_code = CloseCode.SERVICE_UNAVAILABLE
    except TimeoutError:
        close_code = CloseCode.TOO_SLOW
    with suppress(WebSocketDisconnect, TimeoutError):
        await asyncio.wait_for(socket.close(close_code), CLOSE_TIMEOUT_SECONDS)


async def _authenticate_and_catch_up(socket: WebSocket, *, runtime: Runtime) -> Subscriber:
    """Send the backlog from here, so that an old cursor does not delay the shared reader."""
    payload = await asyncio.wait_for(_receive_payload(socket), AUTHENTICATION_TIMEOUT_SECONDS)
    frame = AuthenticateFrame.model_validate_json(payload)
    user_session_id = decode_session_token(frame.token, settings=runtime.settings)
    cursor = frame.after_sequence
    while True:
        async with runtime.begin_workspace_transaction(frame.workspace_id) as session:
            membership = await authenticate_member(
                session, workspace_id=frame.workspace_id, user_session_id=user_session_id
            )
            batch = await read_event_batch(
                session, settings=runtime.settings, membership=membership, after_sequence=cursor
            )
        await socket.send_text(batch.model_dump_json())
        cursor = batch.last_sequence
        if not batch.has_more:
            return Subscriber(frame.workspace_id, membership.user_id, user_session_id, cursor)


async def _exchange_frames(
    socket: WebSocket, *, runtime: Runtime, subscriber: Subscriber
) -> CloseCode:
    """Run until the server asks to close the socket, or either direction raises."""
    tasks: list[asyncio.Future[CloseCode]] = [
        asyncio.create_task(_write_frames(socket, subscriber=subscriber)),
        asyncio.create_task(_read_frames(socket, runtime=runtime, subscriber=subscriber)),
        asyncio.create_task(maintain_huddle_presence(runtime=runtime, subscriber=subscriber)),
        subscriber.close_request,
    ]
    try:
        finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
        return finished_tasks.pop().result()
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.gather(*tasks, return_exceptions=True)


async def _write_frames(socket: WebSocket, *, subscriber: Subscriber) -> NoReturn:
    while True:
        await socket.send_text(await subscriber.frames.get())


async def _read_frames(socket: WebSocket, *, runtime: Runtime, subscriber: Subscriber) -> CloseCode:
    arrival_times: deque[float] = deque(maxlen=MAX_FRAMES_PER_WINDOW)
    while True:
        frame = CLIENT_FRAME_ADAPTER.validate_json(await _receive_payload(socket))
        if (
            len(arrival_times) == MAX_FRAMES_PER_WINDOW
            and monotonic() - arrival_times[0] < FRAME_WINDOW_SECONDS
        ):
            return CloseCode.TOO_MANY_FRAMES
        arrival_times.append(monotonic())
        # Shielded because cancelling a statement discards its pooled connection.
        await asyncio.shield(handle_client_frame(frame, runtime=runtime, subscriber=subscriber))


async def _receive_payload(socket: WebSocket) -> str | bytes:
    message = await socket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or message.get("bytes") or ""
