import asyncio
from dataclasses import dataclass, field
from enum import IntEnum
from uuid import UUID

MAX_QUEUED_FRAMES = 256


class CloseCode(IntEnum):
    """4000 plus the matching HTTP status."""

    SESSION_EXPIRED = 4401
    WORKSPACE_NOT_FOUND = 4404
    TOO_SLOW = 4408
    INVALID_FRAME = 4422
    TOO_MANY_FRAMES = 4429
    SERVICE_UNAVAILABLE = 4503


@dataclass(eq=False)
class Subscriber:
    """One open socket: its cursor, and the frames that wait to be written to it."""

    workspace_id: UUID
    user_id: UUID
    user_session_id: UUID
    last_sequence: int
    huddle_participant_id: UUID | None = None
    # The `time.monotonic()` value before which typing frames are dropped.
    next_typing_time: float = 0
    frames: asyncio.Queue[str] = field(default_factory=lambda: asyncio.Queue(MAX_QUEUED_FRAMES))
    close_request: asyncio.Future[CloseCode] = field(default_factory=asyncio.Future)

    def send_frame(self, frame: str) -> None:
        try:
            self.frames.put_nowait(frame)
        except asyncio.QueueFull:
            self.request_close(CloseCode.TOO_SLOW)

    def request_close(self, code: CloseCode) -> None:
        if not self.close_request.done():
            self.close_request.set_result(code)
