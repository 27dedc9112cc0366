"""Invites members, signs in, and reads emailed codes and links."""

import re
from uuid import uuid4

from app.messaging.delivery import deliver_due_messages
from tests.support.actors import PASSWORD, Actor, generate_email, read_json
from tests.support.smtp_catcher import get_text_body

NEW_PASSWORD = "a different passphrase"


def build_actor(http_client, sign_in_response):
    return Actor(http_client, **read_json(sign_in_response))


async def send_sign_in(http_client, email, password=PASSWORD, headers=None):
    return await http_client.post("/auth/login", json={"email": email, "password": password}, headers=headers)


async def sign_in_again(actor, headers=None):
    """Return a second session of actor's account."""
    return build_actor(actor.http_client, await send_sign_in(actor.http_client, actor.member["email"], headers=headers))


async def send_invite(actor, **fields):
    body = {"email": generate_email(), "displayName": "Noor Haddad", "role": "partial"} | fields
    return await actor.put(f"/members/{uuid4()}", body)


async def create_invite(actor, **fields):
    return read_json(await send_invite(actor, **fields))


async def send_invite_acceptance(http_client, invite, **fields):
    body = {"inviteToken": invite["inviteToken"], "password": PASSWORD, "displayName": invite["displayName"]} | fields
    return await http_client.post("/auth/invite/accept", json=body)


async def join_practice(owner, **fields):
    """Invite a member and accept the invite, so that they have an account with PASSWORD."""
    invite = await create_invite(owner, **fields)
    return build_actor(owner.http_client, await send_invite_acceptance(owner.http_client, invite))


async def send_member_edit(actor, member, **fields):
    return await actor.put(f"/members/{member['id']}", fields)


class Mailbox:
    """Delivers queued emails before each read."""

    def __init__(self, context, smtp_server):
        self.context = context
        self.smtp_server = smtp_server

    async def list_bodies(self, email):
        await deliver_due_messages(self.context)
        return [get_text_body(message) for message in self.smtp_server.list_messages(email)]

    async def read_link(self, email, link_path):
        """Return the link to link_path that was delivered to email last."""
        return re.findall(rf"https://[^/\s]+{link_path}\?\S+", "\n".join(await self.list_bodies(email)))[-1]

    async def read_code(self, email, link_path):
        return re.search(r"code=([\w-]+)", await self.read_link(email, link_path))[1]
