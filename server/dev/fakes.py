from collections import deque
from email.message import EmailMessage

from crewlane.core.deferred_tasks import DeferredTask


class PrintingMailSender:
    async def send_message(self, message: EmailMessage) -> None:
        body = message.get_body(preferencelist=["plain"])
        text = body.get_content() if body else ""
        print(f"--- Mail to {message['To']}: {message['Subject']}\n{text}", flush=True)


class InMemoryTaskQueue:
    def __init__(self) -> None:
        self.tasks: deque[DeferredTask] = deque()

    def enqueue_task(self, task: DeferredTask) -> None:
        self.tasks.append(task)
