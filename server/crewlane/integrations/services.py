from collections.abc import Mapping
from dataclasses import dataclass

from crewlane.integrations.file_storage import FileStorage
from crewlane.integrations.identity import IdentityProvider
from crewlane.integrations.mail import MailSender
from crewlane.integrations.push import PushSender
from crewlane.integrations.task_queue import TaskQueue


@dataclass(frozen=True)
class Services:
    """The adapters that an entry point hands to the API and the worker."""

    file_storage: FileStorage
    # The configured ones of "google" and "apple".
    identity_providers: Mapping[str, IdentityProvider]
    mail_sender: MailSender
    # None until the operator adds an adapter for a push vendor.
    push_sender: PushSender | None
    task_queue: TaskQueue
