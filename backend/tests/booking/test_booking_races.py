import asyncio
from collections import Counter

import httpx
import pytest
from sqlalchemy import delete, text
from sqlalchemy.exc import IntegrityError

from app.businesses.models import Business
from app.messaging.delivery import deliver_due_messages
from dev.processes import wait_until_healthy
from tests.support.actors import read_error
from tests.support.api_process import run_api_process
from tests.support.factories import build_booking_body, create_appointment, send_booking
from tests.support.races import commit_during_request
from tests.support.times import build_instant


@pytest.fixture
def server_urls(context):
    """Two server processes on this test's database."""
    with (
        run_api_process(context.settings) as (first_url, first_process),
        run_api_process(context.settings) as (second_url, second_process),
    ):
        wait_until_healthy(first_url, first_process)
        wait_until_healthy(second_url, second_process)
        yield [first_url, second_url]


async def test_100_requests_for_one_slot_over_two_processes_book_once(server_urls, owner, service):
    path = f"/public/businesses/{owner.business['slug']}/bookings"

    async with httpx.AsyncClient(timeout=120) as network_client:
        responses = await asyncio.gather(
            *(network_client.post(url + path, json=build_booking_body(service)) for url in server_urls * 50)
        )

    outcomes = Counter((response.status_code, response.json().get("message")) for response in responses)
    assert outcomes == {(201, None): 1, (409, "slot no longer available"): 99}
    assert len(await owner.list_items("/appointments")) == 1


async def test_concurrent_requests_for_overlapping_slots_book_once(context, smtp_server, owner, service):
    responses = await asyncio.gather(
        send_booking(owner, service, startsAt=build_instant("10:00")),
        send_booking(owner, service, startsAt=build_instant("10:30")),
    )
    await deliver_due_messages(context)

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert len(await owner.list_items("/appointments")) == 1
    assert len(smtp_server.list_messages("jordan@example.com")) == 1


async def test_database_refuses_an_overlap_that_bypasses_the_lock(db_session, owner, full_member, service):
    await create_appointment(owner, service)
    await create_appointment(full_member, service)

    with pytest.raises(IntegrityError, match="ex_appointments_overlap"):
        await db_session.execute(text("UPDATE appointments SET member_id = :id"), {"id": owner.member["id"]})


async def test_booking_that_waits_for_the_deletion_of_its_business_is_not_found(db_session, owner, service):
    await db_session.execute(delete(Business))

    response = await commit_during_request(db_session, send_booking(owner, service))

    assert read_error(response) == (404, "not_found")
