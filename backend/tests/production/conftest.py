"""Runs the production commands from a copy of the backend that has no dev package."""

import shutil
from dataclasses import dataclass
from pathlib import Path

import httpx
import pytest

from app.settings import BACKEND_DIRECTORY
from dev.databases import create_temporary_database
from dev.processes import find_free_port, run_python_process, wait_until_healthy


@dataclass
class Deployment:
    directory: Path
    environment: dict

    @property
    def url(self):
        return self.environment["PUBLIC_URL"]

    @property
    def log_path(self):
        return self.directory / "output.log"

    def run_command(self, command_name, output_file=None, **environment):
        return run_python_process(
            ["-m", "app", command_name],
            self.environment | environment,
            working_directory=self.directory,
            output_file=output_file,
        )


@pytest.fixture(scope="package")
def deployment(tmp_path_factory, smtp_server):
    directory = tmp_path_factory.mktemp("deployment")
    shutil.copytree(BACKEND_DIRECTORY / "app", directory / "app")
    (directory / "desktop").mkdir()
    (directory / "desktop" / "index.html").write_text("<title>Effleur</title>")
    port = find_free_port()
    with create_temporary_database("effleur_production") as database_url:
        environment = {
            "DATABASE_URL": database_url,
            "DATABASE_POOL_SIZE": "2",
            "PUBLIC_URL": f"http://127.0.0.1:{port}",
            "PORT": str(port),
            "SMTP_URL": smtp_server.url,
            "MAIL_FROM_ADDRESS": "bookings@example.com",
            "SUPPORT_EMAIL": "support@example.com",
            "DESKTOP_DIRECTORY": str(directory / "desktop"),
        }
        deployment = Deployment(directory, environment)
        with (
            deployment.log_path.open("a") as log_file,
            deployment.run_command("api", log_file) as api_process,
            deployment.run_command("worker", log_file),
        ):
            wait_until_healthy(deployment.url, api_process)
            yield deployment


@pytest.fixture
async def production_client(deployment):
    async with httpx.AsyncClient(base_url=deployment.url, timeout=60) as production_client:
        yield production_client
