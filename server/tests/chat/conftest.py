import pytest

from tests.chat.support import create_channel


@pytest.fixture
async def channel(admin, member):
    """A public channel, created after `member` joined."""
    return await create_channel(admin, "general")


@pytest.fixture
async def private_channel(admin, member):
    return await create_channel(admin, "leadership", private_members=[member])


@pytest.fixture
async def outsider(api, admin):
    """An admin who is in no private channel."""
    return await api.add_member(admin, is_admin=True, display_name="Olga Outsider")
