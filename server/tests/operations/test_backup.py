"""The backup and restore steps of docs/deployment.md, onto a new PostgreSQL server."""

import shutil
import subprocess
from contextlib import ExitStack

import pytest

from tests.chat.support import create_channel, send_message
from tests.operations.services import PostgresServer
from tests.search.support import list_types
from tests.support.api import read_json
from tests.support.deployment import create_deployment

pytestmark = pytest.mark.integration


def copy_data(source, destination, *, dump_path):
    subprocess.run(
        ["pg_dump", "--format=custom", f"--file={dump_path}", source.database_url], check=True
    )
    subprocess.run(
        [
            "pg_restore",
            "--no-owner",
            "--exit-on-error",
            f"--dbname={destination.database_url}",
            dump_path,
        ],
        check=True,
    )
    shutil.copytree(
        source.file_storage_directory, destination.file_storage_directory, dirs_exist_ok=True
    )


async def test_restored_server_has_the_sessions_messages_and_files(tmp_path):
    with ExitStack() as exit_stack:
        original = exit_stack.enter_context(create_deployment())
        original.start_api()
        admin = await original.create_admin()
        file = await admin.upload_file()
        message = await send_message(
            admin, await create_channel(admin), "Zephyr", attachmentIds=[file["id"]]
        )
        new_server = PostgresServer(exit_stack)
        new_server.execute_as_superuser("CREATE ROLE crewlane_workspace NOLOGIN ROLE crewlane")
        restored = exit_stack.enter_context(
            create_deployment(should_migrate=False, database_url=new_server.url)
        )

        copy_data(original.settings, restored.settings, dump_path=tmp_path / "crewlane.dump")
        restored.start_api()

        client = restored.copy_client(admin)
        [attachment] = read_json(await client.get(f"/messages/{message['id']}"))["attachments"]
        assert (await client.get(attachment["storageUrl"])).content.startswith(b"%PDF")
        assert await list_types(client, "zephyr") == ["message"]
