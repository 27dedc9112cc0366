import asyncio
import re
from datetime import datetime, timedelta

import pytest
from sqlalchemy import select

from app.messaging.delivery import deliver_due_messages
from app.waitlist.models import WaitlistEntry
from app.waitlist.offers import send_waitlist_offers
from tests.support.factories import create_appointment, create_booking, set_work_hours, update_business, update_status
from tests.support.smtp_catcher import get_text_body
from tests.support.times import build_instant
from tests.support.waitlist import create_entry, list_offer_recipients


@pytest.fixture
async def two_entries(owner, service):
    await create_entry(owner, service, email="first@example.com")
    await create_entry(owner, service, email="second@example.com")


@pytest.fixture
async def offer_urls(context, smtp_server, owner, service):
    """The links, by label, of the email for an afternoon entry."""
    await create_entry(owner, service, partOfDay="afternoon")
    await send_waitlist_offers(context)
    await deliver_due_messages(context)
    [message] = smtp_server.list_messages("jordan@example.com")
    return dict(re.findall(r"(.+): (https://\S+)", get_text_body(message)))


async def test_two_workers_email_only_the_oldest_entry(context, db_session, two_entries):
    await asyncio.gather(send_waitlist_offers(context), send_waitlist_offers(context))

    assert await list_offer_recipients(db_session) == ["first@example.com"]


async def test_next_entry_is_emailed_15_minutes_later(clock, context, db_session, two_entries):
    await send_waitlist_offers(context)
    clock.shift(timedelta(minutes=15, seconds=30))

    await send_waitlist_offers(context)

    assert await list_offer_recipients(db_session) == ["first@example.com", "second@example.com"]


@pytest.mark.parametrize(("elapsed_hours", "expected_count"), [(23.9, 1), (24.1, 2)])
async def test_entry_is_emailed_at_most_once_a_day(
    clock, context, db_session, offer_urls, elapsed_hours, expected_count
):
    clock.shift(timedelta(hours=elapsed_hours))

    await send_waitlist_offers(context)

    assert len(await list_offer_recipients(db_session)) == expected_count


async def test_older_entry_without_a_matching_slot_is_skipped(context, db_session, owner, service):
    await create_entry(owner, service, email="first@example.com", partOfDay="evening")
    await create_entry(owner, service, email="second@example.com", partOfDay="morning")

    await send_waitlist_offers(context)

    assert await list_offer_recipients(db_session) == ["second@example.com"]


@pytest.mark.parametrize(("status", "expected_count"), [("checked_in", 0), ("cancelled", 1)])
async def test_only_a_freed_slot_is_offered(context, db_session, owner, service, status, expected_count):
    await set_work_hours(owner, 600, 660)
    await update_status(owner, await create_appointment(owner, service), status)
    await create_entry(owner, service)

    await send_waitlist_offers(context)

    assert len(await list_offer_recipients(db_session)) == expected_count


async def test_unpublished_practice_sends_no_offer(context, db_session, owner, two_entries):
    await update_business(owner, isPublished=False)

    await send_waitlist_offers(context)

    assert await list_offer_recipients(db_session) == []


async def test_booking_a_requested_time_removes_the_entry(context, owner, service):
    await create_entry(owner, service)
    await create_booking(owner, service)

    await send_waitlist_offers(context)

    assert await owner.list_items("/waitlist-entries") == []


async def test_entry_is_deleted_after_its_last_date(clock, context, db_session, two_entries):
    clock.move_to(datetime.fromisoformat(build_instant("00:00", "2027-06-08")))

    await send_waitlist_offers(context)

    assert (await db_session.scalars(select(WaitlistEntry))).all() == []


async def test_booking_link_preselects_the_matching_time(http_client, offer_urls):
    response = await http_client.get(offer_urls["Book this time"])

    assert 'value="2027-06-07T12:00:00-04:00" required checked' in response.text


@pytest.mark.parametrize(("method", "expected_count"), [("GET", 1), ("POST", 0)])
async def test_only_posting_the_leave_link_removes_the_entry(http_client, owner, offer_urls, method, expected_count):
    await http_client.request(method, offer_urls["Leave the waitlist"])

    assert len(await owner.list_items("/waitlist-entries")) == expected_count
