"""Single-use codes that prove control of an email address."""

from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.accounts.errors import InvalidCodeError
from crewlane.accounts.models import CodePurpose, MailedCode
from crewlane.core.clock import get_current_time
from crewlane.core.codes import generate_code, hash_code, normalize_code
from crewlane.mail.schemas import MailContent
from crewlane.mail.service import queue_mail
from crewlane.rate_limits.service import AttemptLimit, limit_failures
from crewlane.runtime import Runtime

CODE_LIFETIME = timedelta(minutes=30)
CODE_MAILS_PER_EMAIL = AttemptLimit("code_mail_per_email", 5, timedelta(minutes=15))
CODE_FAILURES_PER_EMAIL = AttemptLimit("mailed_code_per_email", 10, timedelta(minutes=15))

HEADINGS = {
    CodePurpose.PASSWORD_RESET: "Reset your password",
    CodePurpose.EMAIL_VERIFICATION: "Verify your email",
}


async def mail_code(session: AsyncSession, *, email: str, purpose: CodePurpose) -> None:
    """Send a new code, which replaces any earlier one."""
    code = generate_code()
    values = {"code_hash": hash_code(code), "expires_at": get_current_time() + CODE_LIFETIME}
    await session.exec(
        insert(MailedCode)
        .values(email=email, purpose=purpose, **values)
        .on_conflict_do_update(index_elements=["email", "purpose"], set_=values)
    )
    content = MailContent(
        subject=f"{HEADINGS[purpose]} for Crewlane",
        heading=HEADINGS[purpose],
        paragraphs=["Enter this code in Crewlane. It works once, for the next 30 minutes."],
        code=code,
        footnote="If you didn’t ask for this, you can ignore it.",
    )
    queue_mail(session, recipient=email, content=content)


async def consume_code(
    session: AsyncSession, *, runtime: Runtime, email: str, purpose: CodePurpose, typed_code: str
) -> None:
    statement = (
        delete(MailedCode)
        .where(
            col(MailedCode.email) == email,
            col(MailedCode.purpose) == purpose,
            col(MailedCode.code_hash) == hash_code(normalize_code(typed_code)),
            col(MailedCode.expires_at) > get_current_time(),
        )
        .returning(col(MailedCode.email))
    )
    async with limit_failures(runtime, {CODE_FAILURES_PER_EMAIL: email}):
        if (await session.exec(statement)).first() is None:
            raise InvalidCodeError(f"code for purpose={purpose} is wrong or expired")
