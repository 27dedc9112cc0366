import asyncio
from datetime import datetime, timedelta

import pytest

from app.messaging.delivery import deliver_due_messages
from app.payments.reconciliation import reconcile_payments
from dev.fake_gateway import APPROVED_CARD_NUMBER, generate_card_token
from tests.support.actors import read_error, read_json
from tests.support.factories import create_appointment, create_booking, update_business, update_status
from tests.support.manage_links import send_cancellation, send_reschedule
from tests.support.pages import list_input_values, read_text
from tests.support.payments import connect_payment_account, get_balance, list_ledger_amounts, reload_appointment
from tests.support.times import build_instant

CUTOFF_TIME = datetime.fromisoformat(build_instant("10:00")) - timedelta(hours=24)


@pytest.fixture
async def appointment(owner, service):
    return await create_booking(owner, service)


@pytest.fixture
async def prepaid_appointment(owner, service):
    await connect_payment_account(owner, payAtBooking="deposit")
    return await create_booking(owner, service, cardToken=generate_card_token(APPROVED_CARD_NUMBER))


def build_page_path(appointment, suffix=""):
    return f"/manage/{appointment['manageToken']}{suffix}"


async def test_cancellation_exactly_at_the_cutoff_is_accepted(clock, http_client, appointment):
    clock.move_to(CUTOFF_TIME, tick=False)

    assert read_json(await send_cancellation(http_client, appointment))["status"] == "cancelled"


async def test_cancellation_after_the_cutoff_is_refused(clock, http_client, appointment):
    clock.move_to(CUTOFF_TIME + timedelta(seconds=1))

    assert read_error(await send_cancellation(http_client, appointment)) == (409, "cutoff_passed")


async def test_reschedule_after_the_cutoff_is_refused(clock, http_client, appointment):
    clock.move_to(CUTOFF_TIME + timedelta(seconds=1))

    assert read_error(await send_reschedule(http_client, appointment, "14:00")) == (409, "cutoff_passed")


async def test_checked_in_appointment_cannot_be_cancelled(http_client, owner, appointment):
    await update_status(owner, appointment, "checked_in")

    assert read_error(await send_cancellation(http_client, appointment)) == (409, "invalid_transition")


async def test_cancelled_appointment_cannot_be_rescheduled(http_client, appointment):
    await send_cancellation(http_client, appointment)

    assert read_error(await send_reschedule(http_client, appointment, "14:00")) == (409, "invalid_transition")


async def test_concurrent_cancellations_refund_the_deposit_once(context, http_client, owner, prepaid_appointment):
    await asyncio.gather(
        send_cancellation(http_client, prepaid_appointment), send_cancellation(http_client, prepaid_appointment)
    )

    await reconcile_payments(context)

    assert await list_ledger_amounts(context, owner) == [1600, -1600]


async def test_cancelled_page_names_the_refund(http_client, prepaid_appointment):
    response = await http_client.post(build_page_path(prepaid_appointment, "/cancel"), follow_redirects=True)

    assert "This appointment is cancelled Your refund of $16.00" in read_text(response)


async def test_reschedule_page_offers_a_time_that_overlaps_the_appointment(http_client, appointment):
    response = await http_client.get(build_page_path(appointment, "/reschedule"))

    assert "2027-06-07T10:15:00-04:00" in list_input_values(response, "startsAt")


async def test_repeated_reschedule_sends_the_customer_one_email(context, smtp_server, http_client, appointment):
    await deliver_due_messages(context)
    smtp_server.messages.clear()

    read_json(await send_reschedule(http_client, appointment, "10:15"))
    read_json(await send_reschedule(http_client, appointment, "10:15"))

    await deliver_due_messages(context)
    assert len(smtp_server.list_messages("jordan@example.com")) == 1


async def test_reschedule_keeps_the_deposit(http_client, owner, prepaid_appointment):
    read_json(await send_reschedule(http_client, prepaid_appointment, "14:00"))

    assert await get_balance(owner, prepaid_appointment) == ("deposit_paid", 6400)


async def test_reschedule_to_a_taken_slot_is_refused(http_client, owner, service, appointment):
    await create_appointment(owner, service, startsAt=build_instant("14:00"))

    assert read_error(await send_reschedule(http_client, appointment, "14:30")) == (409, "slot_unavailable")


async def test_reschedule_page_reports_a_lost_slot(http_client, owner, service, appointment):
    await create_appointment(owner, service, startsAt=build_instant("14:00"))

    response = await http_client.post(
        build_page_path(appointment, "/reschedule"), data={"startsAt": build_instant("14:00")}
    )

    assert "slot no longer available" in read_text(response)


async def test_page_shows_the_time_in_the_business_zone(http_client, owner, service):
    await update_business(owner, timeZone="Europe/Berlin")
    appointment = await create_booking(owner, service, startsAt="2027-06-07T08:00:00Z")

    assert "Monday, June 7 10:00 AM" in read_text(await http_client.get(build_page_path(appointment)))


async def test_opening_the_cancel_page_changes_nothing(http_client, owner, appointment):
    await http_client.get(build_page_path(appointment, "/cancel"))

    assert (await reload_appointment(owner, appointment))["status"] == "booked"


async def test_page_keeps_its_token_from_caches_and_referrers(http_client, appointment):
    headers = (await http_client.get(build_page_path(appointment))).headers

    assert (headers["cache-control"], headers["referrer-policy"]) == ("no-store", "no-referrer")


async def test_calendar_file_has_the_appointment_time(http_client, appointment):
    response = await http_client.get(build_page_path(appointment, "/appointment.ics"))

    assert "DTSTART:20270607T140000Z" in response.text
