from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.deferred_tasks import defer_task
from crewlane.mail.models import OutgoingMail
from crewlane.mail.schemas import MailContent


def queue_mail(session: AsyncSession, *, recipient: str, content: MailContent) -> None:
    """Store a mail in the caller's transaction. The worker sends it after the commit."""
    mail = OutgoingMail(recipient=recipient, content_json=content.model_dump_json())
    session.add(mail)
    defer_task(session, "send_mail", mail.id)
