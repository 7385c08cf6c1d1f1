"""The name and photo that a user shows in every workspace."""

import asyncio
from io import BytesIO
from typing import BinaryIO
from uuid import UUID, uuid4

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.accounts.models import User
from crewlane.core.errors import InvalidInputError, NotFoundError
from crewlane.core.images import create_thumbnail
from crewlane.files.cleanup import delete_content_unless_committed, queue_storage_deletions
from crewlane.integrations.file_storage import FileStorage
from crewlane.workspaces.models import Membership
from crewlane.workspaces.service import record_member_change

AVATAR_EDGE_PIXELS = 400


async def rename_user(session: AsyncSession, *, user: User, display_name: str) -> None:
    user.display_name = display_name
    await _record_profile_change(session, user=user)


async def save_avatar(
    session: AsyncSession, *, storage: FileStorage, user: User, content: BinaryIO
) -> None:
    thumbnail = await asyncio.to_thread(
        create_thumbnail, content, max_edge_pixels=AVATAR_EDGE_PIXELS
    )
    if thumbnail is None:
        raise InvalidInputError(
            "file is no readable image", message="Choose a JPEG or PNG photo.", field="file"
        )
    await delete_avatar(session, user=user)
    user.avatar_id = uuid4()
    storage_key = _get_storage_key(user.avatar_id)
    await delete_content_unless_committed(session, storage_keys=[storage_key])
    await asyncio.to_thread(storage.save_file, storage_key, BytesIO(thumbnail.jpeg_content))


async def delete_avatar(session: AsyncSession, *, user: User) -> None:
    if user.avatar_id is not None:
        queue_storage_deletions(session, storage_keys=[_get_storage_key(user.avatar_id)])
    user.avatar_id = None
    await _record_profile_change(session, user=user)


async def open_avatar(session: AsyncSession, *, storage: FileStorage, avatar_id: UUID) -> BinaryIO:
    if (await session.exec(select(User.id).where(User.avatar_id == avatar_id))).first() is None:
        raise NotFoundError("avatar_id belongs to no user")
    return await asyncio.to_thread(storage.open_file, _get_storage_key(avatar_id))


def _get_storage_key(avatar_id: UUID) -> str:
    return f"avatars/{avatar_id}"


async def _record_profile_change(session: AsyncSession, *, user: User) -> None:
    for membership in await session.exec(select(Membership).where(Membership.user_id == user.id)):
        record_member_change(session, membership=membership)
