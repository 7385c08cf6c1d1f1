import pytest


@pytest.fixture
async def admin(api):
    return await api.create_admin(time_zone="America/Los_Angeles")
