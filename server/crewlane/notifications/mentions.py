"""A mention is stored as `<@user id>`, so that it follows a rename or a deleted account."""

import re
from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.accounts.models import User
from crewlane.workspaces.models import Membership

MENTION_PATTERN = re.compile(r"<@([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})>")
TRUNCATED_MENTION_PATTERN = re.compile(r"<@[0-9a-f-]*$")


def find_mentioned_ids(text: str) -> set[UUID]:
    return {UUID(value) for value in MENTION_PATTERN.findall(text)}


async def resolve_mentions(
    session: AsyncSession, *, workspace_id: UUID, texts: Sequence[str]
) -> list[str]:
    """Return `texts` with "@Name" in place of each mention."""
    names: dict[UUID, str] = {}
    if user_ids := find_mentioned_ids(" ".join(texts)):
        statement = (
            select(User.id, User.display_name)
            .join(Membership)
            .where(Membership.workspace_id == workspace_id, col(User.id).in_(user_ids))
        )
        names = dict((await session.exec(statement)).all())

    def format_mention(match: re.Match[str]) -> str:
        return f"@{names.get(UUID(match[1]), 'someone')}"

    return [
        MENTION_PATTERN.sub(format_mention, TRUNCATED_MENTION_PATTERN.sub("", text))
        for text in texts
    ]
