import pytest

from app.support.agents import create_support_agent
from tests.support.actors import PASSWORD
from tests.support.support_console import AGENT_EMAIL, ConsoleBrowser


@pytest.fixture
async def signed_out_console(http_client, db_session):
    await create_support_agent(db_session, AGENT_EMAIL, "Robin Hale", PASSWORD)
    await db_session.commit()
    return ConsoleBrowser(http_client)


@pytest.fixture
async def console(signed_out_console):
    await signed_out_console.sign_in()
    return signed_out_console


@pytest.fixture
async def conversation_path(console, owner):
    await owner.post("/support/messages", {"text": "How do I add a service?"})
    [path] = await console.list_conversation_paths()
    return path
