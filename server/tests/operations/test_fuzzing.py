import subprocess
import sys
from pathlib import Path

import pytest

from dev.settings import SERVER_DIRECTORY
from tests.search.support import create_record_of_each_type
from tests.support.deployment import create_deployment

RUN_TIMEOUT_SECONDS = 900
# These would end the session that the other operations need.
EXCLUDED_OPERATIONS = ["sign_out", "delete_account", "delete_workspace"]
TABLES_BY_PATH_PARAMETER = {
    "channel_id": "channels",
    "customer_id": "customers",
    "deal_id": "deals",
    "document_id": "documents",
    "invoice_id": "invoices",
    "item_id": "inventory_items",
    "lead_id": "leads",
    "meeting_id": "meetings",
    "message_id": "messages",
    "project_id": "projects",
    "quotation_id": "quotations",
    "ticket_id": "tickets",
}

pytestmark = pytest.mark.integration


@pytest.fixture
async def admin(tmp_path):
    """An admin with one record of each type, whose ids are in Schemathesis's configuration."""
    with create_deployment() as deployment:
        deployment.start_api()
        admin = await deployment.create_admin()
        await create_record_of_each_type(deployment, admin, "Zephyr")
        lines = [
            f'"path.{name}" = "{deployment.fetch_value(f"SELECT id FROM {table}")}"'
            for name, table in TABLES_BY_PATH_PARAMETER.items()
        ]
        (tmp_path / "schemathesis.toml").write_text("\n".join(["[parameters]", *lines]))
        yield admin


def test_generated_requests_cause_no_server_error(admin, tmp_path):
    command = [
        Path(sys.executable).with_name("schemathesis"),
        "run",
        SERVER_DIRECTORY / "openapi.json",
        f"--url={admin.base_url.join('/')}",
        f"--header=Authorization: Bearer {admin.token}",
        f"--header=X-Workspace-Id: {admin.workspace_id}",
        "--checks=not_a_server_error",
        "--phases=fuzzing",
        "--max-examples=10",
        "--max-redirects=0",
        "--seed=1",
        "--suppress-health-check=all",
        *(f"--exclude-operation-id={name}" for name in EXCLUDED_OPERATIONS),
    ]

    result = subprocess.run(command, cwd=tmp_path, timeout=RUN_TIMEOUT_SECONDS)

    assert result.returncode == 0
