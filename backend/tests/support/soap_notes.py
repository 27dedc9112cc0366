"""Creates SOAP notes through the API."""

from uuid import uuid4

from tests.support.actors import read_json


async def send_note(actor, appointment, **fields):
    body = {"appointmentId": appointment["id"], "version": 0, "subjective": "Stiff neck."} | fields
    return await actor.put(f"/soap-notes/{uuid4()}", body)


async def create_note(actor, appointment, **fields):
    return read_json(await send_note(actor, appointment, **fields))


async def send_note_edit(actor, note, **fields):
    return await actor.put(f"/soap-notes/{note['id']}", note | fields)


async def send_signature(actor, note):
    return await actor.post(f"/soap-notes/{note['id']}/sign", {"version": note["version"]})


async def create_signed_note(actor, appointment, **fields):
    return read_json(await send_signature(actor, await create_note(actor, appointment, **fields)))


async def send_addendum(actor, note, text="Sore the next day.", **fields):
    return await actor.post(f"/soap-notes/{note['id']}/addenda", {"text": text} | fields)
