from collections import deque
from email.message import EmailMessage

from crewlane.core.deferred_tasks import DeferredTask
from crewlane.core.settings import APP_URL_SCHEME
from crewlane.integrations.push import PushMessage


class PrintingMailSender:
    async def send_message(self, message: EmailMessage) -> None:
        body = message.get_body(preferencelist=["plain"])
        text = body.get_content() if body else ""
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
