from datetime import timedelta
from uuid import uuid4

import pytest
from pydantic import ValidationError

from app.support.agents import create_support_agent
from app.support.console_sessions import CONSOLE_PATH, COOKIE_NAME, SIGN_IN_PATH
from tests.support.actors import PASSWORD, read_error
from tests.support.support_console import AGENT_EMAIL


async def test_reply_reaches_the_member(console, conversation_path, owner):
    await console.submit_form(conversation_path, text="Open Practice.")

    reply, _ = await owner.list_items("/support/messages")
    assert (reply["agentName"], reply["text"]) == ("Robin Hale", "Open Practice.")


async def test_reply_submitted_twice_is_stored_once(console, conversation_path, owner):
    fields = {"id": str(uuid4()), "text": "Open Practice."}
    await console.submit_form(conversation_path, **fields)

    await console.submit_form(conversation_path, **fields)

    assert len(await owner.list_items("/support/messages")) == 2


async def test_blank_reply_gets_a_field_error(console, conversation_path):
    assert "This is required." in (await console.submit_form(conversation_path, text=" ")).text


async def test_longest_wait_is_listed_first(console, conversation_path, owner, other_owner):
    await other_owner.post("/support/messages", {"text": "Hello"})
    await owner.post("/support/messages", {"text": "Is anyone there?"})

    assert (await console.list_conversation_paths())[0] == conversation_path


async def test_answered_conversation_follows_the_waiting_ones(console, conversation_path, other_owner):
    await other_owner.post("/support/messages", {"text": "Hello"})

    await console.submit_form(conversation_path, text="Open Practice.")

    assert (await console.list_conversation_paths())[1] == conversation_path


async def test_closed_conversation_is_no_longer_waiting(http_client, console, conversation_path):
    await console.submit_form(f"{conversation_path}/close")

    assert "No one is waiting" in (await http_client.get(CONSOLE_PATH)).text


async def test_new_message_reopens_a_closed_conversation(http_client, console, conversation_path, owner):
    await console.submit_form(f"{conversation_path}/close")

    await owner.post("/support/messages", {"text": "One more question."})

    assert "Recently closed" not in (await http_client.get(CONSOLE_PATH)).text


async def test_markup_in_a_message_stays_text(http_client, conversation_path, owner):
    await owner.post("/support/messages", {"text": "<b>{{ 7*7 }}</b>"})

    assert "&lt;b&gt;{{ 7*7 }}&lt;/b&gt;" in (await http_client.get(conversation_path)).text


async def test_conversation_needs_an_agent_session(http_client, conversation_path, owner):
    http_client.cookies.clear()

    assert (await owner.get(conversation_path)).headers["Location"] == SIGN_IN_PATH


@pytest.mark.parametrize("path_suffix", ["", "/close"])
async def test_write_needs_an_agent_session(http_client, console, conversation_path, path_suffix):
    http_client.cookies.clear()

    response = await console.submit_form(conversation_path + path_suffix, SIGN_IN_PATH, text="Hello")

    assert response.headers["Location"] == SIGN_IN_PATH


@pytest.mark.parametrize("path_suffix", ["", "/close"])
async def test_write_needs_the_csrf_token(console, conversation_path, path_suffix):
    response = await console.submit_form(conversation_path + path_suffix, text="Hello", csrfToken="é")

    assert response.status_code == 403


async def test_sign_in_needs_the_csrf_token(http_client, signed_out_console):
    response = await http_client.post(SIGN_IN_PATH, data={"email": AGENT_EMAIL, "password": PASSWORD})

    assert response.status_code == 403


async def test_member_account_cannot_sign_in(signed_out_console, owner):
    assert (await signed_out_console.sign_in(owner.member["email"])).status_code == 401


async def test_sign_in_is_rate_limited_for_each_account(monkeypatch, signed_out_console):
    monkeypatch.setattr("app.support.console_session_router.ACCOUNT_RATE_LIMIT", "1/minute")
    await signed_out_console.sign_in(password="wrong password")

    assert (await signed_out_console.sign_in()).status_code == 429


async def test_session_expires(clock, http_client, console):
    clock.shift(timedelta(hours=12))

    assert (await http_client.get(CONSOLE_PATH)).headers["Location"] == SIGN_IN_PATH


async def test_agent_token_opens_no_client_record(http_client, console):
    headers = {"Authorization": f"Bearer {http_client.cookies[COOKIE_NAME]}"}

    assert read_error(await http_client.get("/clients", headers=headers)) == (401, "invalid_session")


async def test_new_password_ends_the_sessions_of_the_agent(http_client, db_session, console):
    await create_support_agent(db_session, AGENT_EMAIL.upper(), "Robin Hale", "another long password")
    await db_session.commit()

    assert (await http_client.get(CONSOLE_PATH)).headers["Location"] == SIGN_IN_PATH


async def test_short_agent_password_is_refused(db_session):
    with pytest.raises(ValidationError, match="password"):
        await create_support_agent(db_session, AGENT_EMAIL, "Robin Hale", "short")
