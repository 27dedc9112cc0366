"""Blocks clients through the API."""

from uuid import uuid4

from tests.support.actors import read_json


async def send_block(actor, client, **fields):
    """Block client for the whole practice, unless fields has a memberId."""
    return await actor.put(f"/booking-blocks/{uuid4()}", {"clientId": client["id"]} | fields)


async def create_block(actor, client, **fields):
    return read_json(await send_block(actor, client, **fields))
