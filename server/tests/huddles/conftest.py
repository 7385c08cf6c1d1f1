import pytest

from tests.chat.support import create_channel


@pytest.fixture
async def channel(admin):
    return await create_channel(admin)
