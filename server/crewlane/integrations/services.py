from dataclasses import dataclass

from crewlane.integrations.file_storage import FileStorage
from crewlane.integrations.mail import MailSender
from crewlane.integrations.task_queue import TaskQueue


@dataclass(frozen=True)
class Services:
    """The adapters that an entry point hands to the API and the worker."""

    file_storage: FileStorage
    mail_sender: MailSender
    task_queue: TaskQueue
