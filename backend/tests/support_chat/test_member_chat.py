import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from app.messaging.delivery import deliver_due_messages
from app.support.console_sessions import CONSOLE_PATH
from tests.support.actors import read_error, read_json
from tests.support.smtp_catcher import get_text_body

SUPPORT_EMAIL = "support@example.com"


async def get_status(actor):
    return read_json(await actor.get("/support/status"))


async def test_concurrent_retries_store_one_message(owner):
    body = {"id": str(uuid4()), "text": "Hello"}

    responses = await asyncio.gather(owner.post("/support/messages", body), owner.post("/support/messages", body))

    assert await owner.list_items("/support/messages") == [read_json(responses[0])] == [read_json(responses[1])]


@pytest.mark.parametrize("text", [" ", "a\x00b", "a" * 4001], ids=["blank", "nul", "too_long"])
async def test_invalid_text_is_refused(owner, text):
    assert read_error(await owner.post("/support/messages", {"text": text})) == (422, "validation_failed")


async def test_conversation_is_private_to_its_member(owner, partial_member):
    await partial_member.post("/support/messages", {"text": "Hello"})

    assert await owner.list_items("/support/messages") == []


async def test_repeated_id_does_not_reveal_the_message_of_a_colleague(owner, partial_member):
    message = read_json(await partial_member.post("/support/messages", {"text": "Hello"}))

    assert read_error(await owner.post("/support/messages", message)) == (403, "access_denied")


async def test_signed_in_agent_is_online(console, owner):
    assert (await get_status(owner))["isAgentOnline"] is True


async def test_agent_is_offline_once_heartbeats_stop(clock, console, owner):
    clock.shift(timedelta(minutes=2))

    assert (await get_status(owner))["isAgentOnline"] is False


async def test_heartbeat_keeps_the_agent_online(clock, console, owner):
    clock.shift(timedelta(minutes=2))

    await console.submit_form(f"{CONSOLE_PATH}/heartbeat")

    assert (await get_status(owner))["isAgentOnline"] is True


async def test_agent_is_offline_after_sign_out(console, owner):
    await console.submit_form(f"{CONSOLE_PATH}/sign-out")

    assert (await get_status(owner))["isAgentOnline"] is False


async def test_reply_is_unread(console, conversation_path, owner):
    await console.submit_form(conversation_path, text="Open Practice.")

    assert (await get_status(owner))["unreadCount"] == 1


async def test_read_receipt_clears_the_unread_count(console, conversation_path, owner):
    await console.submit_form(conversation_path, text="Open Practice.")
    reply, _ = await owner.list_items("/support/messages")

    await owner.post("/support/messages/read", {"readUntil": reply["createdAt"]})

    assert (await get_status(owner))["unreadCount"] == 0


@pytest.mark.parametrize("path", ["/support/emails", "/support/messages"])
async def test_text_goes_to_the_support_mailbox_when_no_agent_is_online(context, smtp_server, owner, path):
    await owner.post(path, {"text": "My calendar is empty."})

    await deliver_due_messages(context)

    [message] = smtp_server.list_messages(SUPPORT_EMAIL)
    assert "My calendar is empty." in get_text_body(message)
    assert message["Reply-To"] == owner.member["email"]


async def test_chat_message_is_not_emailed_while_an_agent_is_online(context, smtp_server, conversation_path):
    await deliver_due_messages(context)

    assert smtp_server.list_messages(SUPPORT_EMAIL) == []


async def test_repeated_fallback_form_sends_one_email(context, smtp_server, owner):
    body = {"id": str(uuid4()), "text": "Hello"}
    await owner.post("/support/emails", body)
    await owner.post("/support/emails", body)

    await deliver_due_messages(context)

    assert len(smtp_server.list_messages(SUPPORT_EMAIL)) == 1
