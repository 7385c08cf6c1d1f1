from dataclasses import dataclass
from typing import Protocol
from uuid import UUID


@dataclass(frozen=True)
class PushMessage:
    """The app opens a tapped message by its `workspace_id` and `notification_id`."""

    title: str
    body: str
    workspace_id: UUID
    notification_id: UUID


class PushSender(Protocol):
    async def send_push(self, device_token: str, message: PushMessage) -> None: ...
