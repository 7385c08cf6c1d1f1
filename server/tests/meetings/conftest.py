import pytest

from tests.meetings.support import create_meeting


@pytest.fixture
async def meeting(admin, member):
    """Tomorrow's meeting, to which `admin` invited `member`."""
    return await create_meeting(admin, member)


@pytest.fixture
async def colleague(api, admin):
    return await api.add_member(admin, display_name="Cy Colleague")
