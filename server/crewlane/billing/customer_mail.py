"""Mail that a member sends to someone outside the workspace."""

from datetime import timedelta
from uuid import UUID, uuid5

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.billing.models import CustomerMailKey
from crewlane.billing.schemas import MailRequest
from crewlane.mail.schemas import MailContent
from crewlane.mail.service import queue_mail
from crewlane.rate_limits.service import AttemptLimit, count_attempt
from crewlane.runtime import Runtime
from crewlane.workspaces.models import Membership

CUSTOMER_MAILS_PER_USER = AttemptLimit("customer_mail_per_user", 60, timedelta(hours=1))


async def queue_customer_mail(
    session: AsyncSession,
    *,
    runtime: Runtime,
    membership: Membership,
    request: MailRequest,
    content: MailContent,
) -> None:
    """Queue `content` with the member's own message added. Replies go to the member."""
    if not await _claim_request(session, workspace_id=membership.workspace_id, request=request):
        return
    await count_attempt(runtime, CUSTOMER_MAILS_PER_USER, subject=membership.user_id)
    sender = membership.user
    message_paragraphs = [line for line in request.message.splitlines() if line.strip()]
    additions = {
        "paragraphs": [*content.paragraphs, *message_paragraphs],
        "footnote": f"Sent by {sender.display_name}.",
        "reply_to": sender.email if sender.email_verified_at else None,
    }
    queue_mail(session, recipient=request.email, content=content.model_copy(update=additions))


async def _claim_request(
    session: AsyncSession, *, workspace_id: UUID, request: MailRequest
) -> bool:
    """Return False if a request had the same `client_id`, `email` and `message` before."""
    if request.client_id is None:
        return True
    key = uuid5(request.client_id, f"{request.email}\n{request.message}")
    statement = (
        insert(CustomerMailKey)
        .values(workspace_id=workspace_id, key=key)
        .on_conflict_do_nothing()
        .returning(col(CustomerMailKey.key))
    )
    return await session.scalar(statement) is not None
