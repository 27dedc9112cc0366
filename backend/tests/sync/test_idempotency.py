import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from app.sync.purge import purge_idempotency_records
from tests.support.actors import read_error, read_json


async def send_new_client(actor, client_id):
    body = {"firstName": "Elena", "version": 0}
    return await actor.request("PUT", f"/clients/{client_id}", body, headers={"Idempotency-Key": "first-write"})


async def test_concurrent_replays_get_the_original_response(owner):
    client_id = uuid4()

    responses = await asyncio.gather(send_new_client(owner, client_id), send_new_client(owner, client_id))

    assert read_json(responses[0]) == read_json(responses[1])


async def test_key_does_not_replay_for_another_member(owner, partial_member):
    client_id = uuid4()
    await send_new_client(owner, client_id)

    response = await send_new_client(partial_member, client_id)

    assert read_error(response) == (403, "access_denied")


@pytest.mark.parametrize(("age_days", "expected_status_code"), [(29, 200), (31, 409)])
async def test_purge_ends_replay_after_30_days(context, clock, owner, age_days, expected_status_code):
    client_id = uuid4()
    await send_new_client(owner, client_id)
    clock.shift(timedelta(days=age_days))

    await purge_idempotency_records(context)

    assert (await send_new_client(owner, client_id)).status_code == expected_status_code
