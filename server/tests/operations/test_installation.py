"""The server as an operator installs it: outside the checkout, with the production lock file."""

import subprocess
import sys

import pytest

from dev.settings import SERVER_DIRECTORY
from tests.invoices.support import create_linked_invoice
from tests.support.deployment import create_deployment
from tests.support.smtp import run_smtp_server

pytestmark = [pytest.mark.integration, pytest.mark.xdist_group("installation")]


@pytest.fixture(scope="module")
def environment_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("environment")
    subprocess.run([sys.executable, "-m", "venv", directory], check=True)
    run_pip(directory, "install", "--no-compile", "-r", SERVER_DIRECTORY / "requirements.lock")
    return directory


@pytest.fixture(scope="module", params=["wheel", "git"])
def deployment(request, environment_directory):
    if request.param == "wheel":
        run_pip(
            environment_directory,
            "wheel",
            "--no-deps",
            "-w",
            environment_directory,
            SERVER_DIRECTORY,
        )
        [source] = environment_directory.glob("*.whl")
    else:
        source = f"git+{SERVER_DIRECTORY.parent.as_uri()}#subdirectory=server"
    run_pip(environment_directory, "install", "--no-deps", "--force-reinstall", source)
    options = {
        "command": [environment_directory / "bin" / "crewlane"],
        "cwd": environment_directory,
    }
    with create_deployment(should_migrate=False, process_options=options) as deployment:
        assert deployment.start_command("migrate").process.wait() == 0
        deployment.start_worker()
        deployment.start_api()
        yield deployment


def run_pip(directory, *arguments):
    subprocess.run([directory / "bin" / "pip", "--quiet", *arguments], check=True)


async def test_page_style_sheet_and_pdf_are_served(deployment):
    admin = await deployment.create_admin()
    invoice = await create_linked_invoice(admin, customerName="試験 Тест مستخدم")
    urls = [
        invoice["paymentLinkUrl"],
        admin.base_url.join("/static/pages.css"),
        f"/invoices/{invoice['id']}/pdf",
    ]

    assert [(await admin.get(url)).status_code for url in urls] == [200, 200, 200]


async def test_worker_sends_mail(deployment):
    with run_smtp_server(deployment.settings.smtp_port) as recorder:
        invite = await (await deployment.create_admin()).create_invite()

        assert await recorder.wait_for_recipients() == [invite["email"]]


def test_only_the_crewlane_package_is_installed(deployment, environment_directory):
    [record] = environment_directory.glob("lib/*/site-packages/crewlane-*.dist-info/RECORD")

    top_level_names = {line.partition("/")[0] for line in record.read_text().splitlines()}

    assert top_level_names == {"..", "crewlane", record.parent.name}


def test_start_without_a_secret_key_names_the_variable(deployment, environment_directory):
    result = subprocess.run(
        [environment_directory / "bin" / "crewlane", "api"],
        env={},
        cwd=environment_directory,
        capture_output=True,
        text=True,
    )

    assert "SECRET_KEY: Field required" in result.stderr.splitlines()
