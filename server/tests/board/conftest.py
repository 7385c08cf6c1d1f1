import pytest

from tests.board.support import create_project, create_ticket


@pytest.fixture
async def project(admin):
    return await create_project(admin, key="CTL")


@pytest.fixture
async def ticket(admin, project):
    return await create_ticket(admin, project)
