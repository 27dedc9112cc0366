"""Issues links to the health form, and submits it."""

from app.core.tokens import hash_token
from app.intake_forms.questions import DEFAULT_CONSENT_TEXT
from tests.support.actors import read_json


async def send_link_request(actor, client, **fields):
    return await actor.post("/intake-links", {"clientId": client["id"]} | fields)


async def create_form_url(actor, client, **fields):
    return read_json(await send_link_request(actor, client, **fields))["url"]


async def submit_form(http_client, form_url, **fields):
    """Post a form that signs the default consent text and has no flagged answer, unless fields says otherwise."""
    values = {
        "pregnancy": "no",
        "consentHash": hash_token(DEFAULT_CONSENT_TEXT),
        "hasConsented": "true",
        "signature": "Elena Ruiz",
    }
    return await http_client.post(form_url, data=values | fields, follow_redirects=True)


async def list_forms(actor, client):
    return await actor.list_items("/intake-forms", clientId=client["id"])


async def create_form(actor, client, **fields):
    await submit_form(actor.http_client, await create_form_url(actor, client), **fields)
    return (await list_forms(actor, client))[0]
