from collections import deque
from email.message import EmailMessage
from pathlib import Path
from urllib.parse import quote

from crewlane.core.deferred_tasks import DeferredTask
from crewlane.core.settings import APP_URL_SCHEME
from crewlane.integrations.push import PushMessage


class PrintingMailSender:
    """Prints each mail, and keeps each recipient's latest as `<address>.html`."""

    def __init__(self, mailbox_directory: Path) -> None:
        self._mailbox_directory = mailbox_directory

    async def send_message(self, message: EmailMessage) -> None:
        text, html = (_get_body_text(message, subtype) for subtype in ("plain", "html"))
        file_name = f"{quote(message['To'], safe='@')}.html"
        (self._mailbox_directory / file_name).write_text(html, encoding="utf-8")
        print(f"--- Mail to {message['To']}: {message['Subject']}\n{text}", flush=True)


class PrintingPushSender:
    async def send_push(self, device_token: str, message: PushMessage) -> None:
        link = f"{APP_URL_SCHEME}://push/{message.workspace_id}/{message.notification_id}"
        print(f"--- Push to {device_token}: {message.title}\nOpen {link} to tap it.", flush=True)


class InMemoryTaskQueue:
    def __init__(self) -> None:
        self.tasks: deque[DeferredTask] = deque()

    def enqueue_task(self, task: DeferredTask) -> None:
        self.tasks.append(task)


def _get_body_text(message: EmailMessage, subtype: str) -> str:
    body = message.get_body([subtype])
    return str(body.get_content()) if body else ""
