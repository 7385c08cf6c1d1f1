"""A block stops direct messages between two members, in both directions."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import and_, col, delete, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.chat.errors import ConversationBlockedError
from crewlane.chat.models import MemberBlock
from crewlane.chat.schemas import BlockPage
from crewlane.core.errors import InvalidInputError
from crewlane.core.pagination import PageRequest, fetch_page
from crewlane.events.models import EventType
from crewlane.events.service import record_event
from crewlane.workspaces.access import get_active_membership
from crewlane.workspaces.models import Membership


async def list_blocks(
    session: AsyncSession, *, membership: Membership, page: PageRequest
) -> BlockPage:
    statement = select(MemberBlock).where(
        MemberBlock.workspace_id == membership.workspace_id,
        MemberBlock.user_id == membership.user_id,
    )
    return BlockPage.model_validate(
        await fetch_page(session, statement, page=page, order_by=[col(MemberBlock.blocked_user_id)])
    )


async def block_member(session: AsyncSession, *, membership: Membership, user_id: UUID) -> None:
    if user_id == membership.user_id:
        raise InvalidInputError(
            f"user_id={user_id} is the caller", message="You can’t block yourself."
        )
    await get_active_membership(session, workspace_id=membership.workspace_id, user_id=user_id)
    await session.exec(
        insert(MemberBlock)
        .values(
            workspace_id=membership.workspace_id,
            user_id=membership.user_id,
            blocked_user_id=user_id,
        )
        .on_conflict_do_nothing()
    )
    _record_block_change(session, membership=membership, user_id=user_id)


async def unblock_member(session: AsyncSession, *, membership: Membership, user_id: UUID) -> None:
    await get_active_membership(session, workspace_id=membership.workspace_id, user_id=user_id)
    await session.exec(
        delete(MemberBlock).where(
            col(MemberBlock.workspace_id) == membership.workspace_id,
            col(MemberBlock.user_id) == membership.user_id,
            col(MemberBlock.blocked_user_id) == user_id,
        )
    )
    _record_block_change(session, membership=membership, user_id=user_id)


async def require_no_block(
    session: AsyncSession, *, membership: Membership, user_ids: Collection[UUID]
) -> None:
    statement = select(MemberBlock).where(
        MemberBlock.workspace_id == membership.workspace_id,
        or_(
            and_(
                MemberBlock.user_id == membership.user_id,
                col(MemberBlock.blocked_user_id).in_(user_ids),
            ),
            and_(
                MemberBlock.blocked_user_id == membership.user_id,
                col(MemberBlock.user_id).in_(user_ids),
            ),
        ),
    )
    block = (await session.exec(statement)).first()
    if block is not None:
        raise ConversationBlockedError(
            f"user_id={block.user_id} blocks user_id={block.blocked_user_id}"
        )


def _record_block_change(session: AsyncSession, *, membership: Membership, user_id: UUID) -> None:
    record_event(
        session,
        EventType.MEMBER_CHANGED,
        workspace_id=membership.workspace_id,
        record_id=user_id,
        user_ids=[membership.user_id],
    )
