from email.message import EmailMessage
from typing import Protocol

import aiosmtplib

from crewlane.core.settings import Settings

SMTP_TIMEOUT_SECONDS = 20


class MailDeliveryError(Exception):
    pass


class MailSender(Protocol):
    async def send_message(self, message: EmailMessage) -> None:
        """Hand `message` to the mail server, or raise `MailDeliveryError`."""


class SmtpMailSender:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send_message(self, message: EmailMessage) -> None:
        settings = self._settings
        password = settings.smtp_password.get_secret_value() if settings.smtp_password else None
        try:
            await aiosmtplib.send(
                message,
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailDeliveryError(
                f"smtp_host={settings.smtp_host} failed with {type(error).__name__}"
            ) from error
