import asyncio

from typer.testing import CliRunner

from app.__main__ import cli
from tests.support.actors import PASSWORD
from tests.support.support_console import AGENT_EMAIL, ConsoleBrowser


async def run_agent_command(settings, password):
    """The command starts an event loop of its own, so it runs in a thread."""
    arguments = ["create-support-agent", AGENT_EMAIL, "Robin Hale"]
    environment = {"DATABASE_URL": settings.database_url}
    return await asyncio.to_thread(CliRunner().invoke, cli, arguments, input=f"{password}\n" * 2, env=environment)


async def test_agent_from_the_command_can_sign_in(settings, http_client):
    await run_agent_command(settings, PASSWORD)

    assert (await ConsoleBrowser(http_client).sign_in()).status_code == 303


async def test_command_names_an_invalid_value(settings):
    assert "password: Use at least 12 characters." in (await run_agent_command(settings, "short")).output
