from datetime import timedelta
from uuid import UUID

import structlog
from sqlmodel import col, select

from crewlane.core.clock import get_current_time
from crewlane.core.deferred_tasks import defer_task
from crewlane.integrations.mail import MailDeliveryError
from crewlane.mail.models import OutgoingMail
from crewlane.mail.rendering import build_email_message
from crewlane.runtime import Runtime

FIRST_RETRY_DELAY_SECONDS = 10
MAX_RETRY_DELAY_SECONDS = 3600
MAX_MAIL_AGE = timedelta(days=5)
SCAN_BATCH_SIZE = 100

logger = structlog.get_logger()


async def send_mail(runtime: Runtime, mail_id: UUID) -> None:
    now = get_current_time()
    async with runtime.begin_unscoped_transaction() as session:
        statement = (
            select(OutgoingMail)
            .where(OutgoingMail.id == mail_id, OutgoingMail.next_attempt_at <= now)
            .with_for_update(skip_locked=True)
        )
        mail = (await session.exec(statement)).first()
        if mail is None:
            return
        message = build_email_message(mail, sender=runtime.settings.mail_from)
        try:
            await runtime.services.mail_sender.send_message(message)
        except MailDeliveryError as error:
            will_retry = now - mail.created_at < MAX_MAIL_AGE
            logger.warning("mail_failed", mail_id=mail_id, will_retry=will_retry, detail=str(error))
            if will_retry:
                delay_seconds = min(
                    FIRST_RETRY_DELAY_SECONDS * 2**mail.attempt_count, MAX_RETRY_DELAY_SECONDS
                )
                mail.attempt_count += 1
                mail.next_attempt_at = now + timedelta(seconds=delay_seconds)
                return
        await session.delete(mail)


async def send_due_mail(runtime: Runtime) -> None:
    async with runtime.begin_unscoped_transaction() as session:
        statement = (
            select(OutgoingMail.id)
            .where(OutgoingMail.next_attempt_at <= get_current_time())
            .order_by(col(OutgoingMail.next_attempt_at))
            .limit(SCAN_BATCH_SIZE)
        )
        for mail_id in await session.exec(statement):
            defer_task(session, "send_mail", mail_id)


TASKS = {send_mail: None, send_due_mail: timedelta(seconds=10)}
