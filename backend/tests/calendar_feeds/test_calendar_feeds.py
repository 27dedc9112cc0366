import pytest
from icalendar import Calendar

from tests.support.accounts import send_member_edit
from tests.support.actors import read_json
from tests.support.factories import create_appointment, update_status


async def create_feed(actor):
    return read_json(await actor.post("/account/calendar-feed"))["url"]


async def list_events(http_client, feed_url):
    return Calendar.from_ical((await http_client.get(feed_url)).text).walk("VEVENT")


async def test_feed_lists_appointments_by_client_initials(http_client, owner, service):
    await create_appointment(owner, service)

    [event] = await list_events(http_client, await create_feed(owner))

    assert (event["SUMMARY"], event.start.isoformat()) == ("Appointment with ER", "2027-06-07T14:00:00+00:00")


@pytest.mark.parametrize("private_text", ["Elena", "Ruiz", "Deep tissue", "Sciatica"])
async def test_feed_omits_private_details(http_client, owner, service, private_text):
    await create_appointment(owner, service, note="Sciatica")

    assert private_text not in (await http_client.get(await create_feed(owner))).text


async def test_feed_omits_cancelled_appointments(http_client, owner, service):
    await update_status(owner, await create_appointment(owner, service), "cancelled")

    assert await list_events(http_client, await create_feed(owner)) == []


async def test_feed_omits_the_appointments_of_colleagues(http_client, owner, service, full_member):
    await create_appointment(owner, service)

    assert await list_events(http_client, await create_feed(full_member)) == []


async def test_new_url_replaces_the_previous_one(http_client, owner):
    previous_url = await create_feed(owner)

    await create_feed(owner)

    assert (await http_client.get(previous_url)).status_code == 404


async def test_deleted_feed_is_not_found(http_client, owner):
    feed_url = await create_feed(owner)

    await owner.delete("/account/calendar-feed")

    assert (await http_client.get(feed_url)).status_code == 404


async def test_deactivation_ends_the_feed_permanently(http_client, owner, partial_member):
    feed_url = await create_feed(partial_member)

    await send_member_edit(owner, partial_member.member, status="deactivated")
    await send_member_edit(owner, partial_member.member, status="active")

    assert (await http_client.get(feed_url)).status_code == 404
