import asyncio
import gc

import pytest
import uvicorn

from crewlane.accounts.password_hashing import password_context
from crewlane.integrations.file_storage import DiskFileStorage
from crewlane.integrations.services import Services
from crewlane.main import create_app
from dev.app import openid_provider
from dev.databases import create_temporary_database
from dev.fakes import InMemoryTaskQueue
from dev.openid_provider import MOUNT_PATH
from dev.processes import find_free_port
from dev.settings import DevSettings
from tests.support.api import Api
from tests.support.fakes import InMemoryMailSender, InMemoryPushSender
from tests.support.waiting import wait_until


def pytest_configure():
    # The production parameters take a quarter of a second for each hash.
    password_context.update(argon2__memory_cost=32, argon2__rounds=1)


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    with create_temporary_database(DevSettings().database_url) as database_url:
        port = find_free_port()
        yield DevSettings(
            database_url=database_url,
            file_storage_directory=tmp_path_factory.mktemp("files"),
            port=port,
            public_url=f"http://127.0.0.1:{port}",
        )


@pytest.fixture(scope="session")
async def app(settings):
    """The app, also served on loopback for WebSockets."""
    services = Services(
        file_storage=DiskFileStorage(settings.file_storage_directory),
        identity_providers=openid_provider.create_adapters(),
        mail_sender=InMemoryMailSender(),
        push_sender=InMemoryPushSender(),
        task_queue=InMemoryTaskQueue(),
    )
    app = create_app(settings, services)
    app.mount(MOUNT_PATH, openid_provider.app)
    server = uvicorn.Server(uvicorn.Config(app, port=settings.port, log_config=None))
    serve_task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started)
    # As in production, garbage collection then skips the routes and models.
    gc.freeze()
    yield app
    server.should_exit = True
    await serve_task


@pytest.fixture
def api(app):
    app.state.runtime.services.task_queue.tasks.clear()
    return Api(app)


@pytest.fixture
async def admin(api):
    """The client of the creator of a new workspace."""
    return await api.create_admin()


@pytest.fixture
async def member(api, admin):
    """The client of a member of `admin`'s workspace who has no role."""
    return await api.add_member(admin)


@pytest.fixture
def visitor(api):
    """The client of someone without an account, who opens a public link."""
    return api.create_client()
