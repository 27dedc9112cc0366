from datetime import datetime

import pytest

from tests.support.factories import create_booking, create_client, send_appointment_edit, update_status
from tests.support.messages import (
    CLIENT_EMAIL,
    CLIENT_PHONE,
    book_client,
    deliver_at,
    list_message_logs,
    list_subjects,
    send_reminder_settings,
    update_client,
)
from tests.support.times import build_instant

SUNDAY, WEDNESDAY, THURSDAY, FRIDAY = "2027-06-06", "2027-06-09", "2027-06-10", "2027-06-11"
REMINDER = "Reminder from Alder Street Bodywork"
DEFAULT_SCHEDULE = [("email", build_instant("10:00", SUNDAY)), ("sms", build_instant("08:00"))]


async def list_reminder_times(actor, appointment):
    reminders = await list_message_logs(actor, appointment, kind="reminder")
    return [(reminder["channel"], reminder["dueAt"]) for reminder in reminders]


async def test_default_offsets_are_24_hours_by_email_and_2_hours_by_sms(owner, appointment):
    assert await list_reminder_times(owner, appointment) == DEFAULT_SCHEDULE


async def test_reminder_does_not_go_before_its_offset(context, clock, smtp_server, appointment):
    await deliver_at(context, clock, build_instant("09:59", SUNDAY))

    assert REMINDER not in list_subjects(smtp_server)


async def test_opted_in_client_gets_both_reminders(context, clock, smtp_server, sent_sms, appointment):
    await deliver_at(context, clock, build_instant("08:00"))

    assert list_subjects(smtp_server).count(REMINDER) == 1
    assert [phone for phone, _ in sent_sms] == [CLIENT_PHONE]


@pytest.mark.parametrize(("email_offset_min", "expected_email_count"), [(1440, 0), (60, 1)])
async def test_sms_opt_out_sends_no_sms_and_email_follows_its_own_offset(
    context, clock, smtp_server, sent_sms, owner, service, email_offset_min, expected_email_count
):
    await send_reminder_settings(owner, emailOffsetsMin=[email_offset_min])
    clock.move_to(datetime.fromisoformat(build_instant("07:00")))
    await book_client(owner, service, {"smsOptIn": False})

    await deliver_at(context, clock, build_instant("09:01"))

    assert sent_sms == []
    assert list_subjects(smtp_server).count(REMINDER) == expected_email_count


async def test_reminder_for_an_opted_out_channel_is_not_listed(owner, service):
    appointment = await book_client(owner, service, {"smsOptIn": False})

    assert await list_message_logs(owner, appointment, channel="sms") == []


async def test_reschedule_replaces_pending_reminders(clock, owner, service):
    appointment = await book_client(owner, service, startsAt=build_instant("10:00", THURSDAY))
    clock.move_to(datetime.fromisoformat(build_instant("12:00")))

    await send_appointment_edit(owner, appointment, startsAt=build_instant("15:00", FRIDAY))

    assert await list_reminder_times(owner, appointment) == [
        ("email", build_instant("15:00", THURSDAY)),
        ("sms", build_instant("13:00", FRIDAY)),
    ]


async def test_move_and_move_back_leaves_one_reminder_for_each_offset(owner, appointment):
    response = await send_appointment_edit(owner, appointment, startsAt=build_instant("15:00"))

    await send_appointment_edit(owner, response.json(), startsAt=build_instant("10:00"))

    assert await list_reminder_times(owner, appointment) == DEFAULT_SCHEDULE


async def test_offset_change_replaces_pending_reminders(clock, owner, service):
    appointment = await book_client(owner, service, {"smsOptIn": False}, startsAt=build_instant("10:00", FRIDAY))
    clock.move_to(datetime.fromisoformat(build_instant("12:00")))

    await send_reminder_settings(owner, emailOffsetsMin=[2880])

    assert await list_reminder_times(owner, appointment) == [("email", build_instant("10:00", WEDNESDAY))]


async def test_added_offset_that_has_passed_creates_no_reminder(owner, appointment):
    await send_reminder_settings(owner, emailOffsetsMin=[10_080, 1440])

    assert await list_reminder_times(owner, appointment) == DEFAULT_SCHEDULE


async def test_disabled_channel_loses_its_pending_reminders(owner, appointment):
    await send_reminder_settings(owner, isEmailEnabled=False)

    assert await list_reminder_times(owner, appointment) == [("sms", build_instant("08:00"))]


async def test_settings_of_another_business_change_no_reminder(owner, other_owner, appointment):
    await send_reminder_settings(other_owner, emailOffsetsMin=[60])

    assert await list_reminder_times(owner, appointment) == DEFAULT_SCHEDULE


async def test_cancelled_appointment_gets_no_reminder(context, clock, smtp_server, sent_sms, owner, appointment):
    await update_status(owner, appointment, "cancelled")

    await deliver_at(context, clock, build_instant("08:00"))

    assert (REMINDER in list_subjects(smtp_server), sent_sms) == (False, [])


async def test_undone_cancellation_restores_the_reminders(owner, appointment):
    await update_status(owner, await update_status(owner, appointment, "cancelled"), "booked")

    assert await list_reminder_times(owner, appointment) == DEFAULT_SCHEDULE


async def test_no_reminder_goes_after_the_start(context, clock, smtp_server, sent_sms, appointment):
    await deliver_at(context, clock, build_instant("10:00"))

    assert (REMINDER in list_subjects(smtp_server), sent_sms) == (False, [])


async def test_opt_out_after_booking_stops_the_reminders(context, clock, smtp_server, sent_sms, owner, appointment):
    await update_client(owner, appointment["clientId"], emailOptIn=False, smsOptIn=False)

    await deliver_at(context, clock, build_instant("08:00"))

    assert (REMINDER in list_subjects(smtp_server), sent_sms) == (False, [])


async def test_opt_in_and_phone_are_read_at_send_time(context, clock, sent_sms, owner, service):
    appointment = await book_client(owner, service, {"smsOptIn": False})
    await update_client(owner, appointment["clientId"], smsOptIn=True, phone="+12025550199")

    await deliver_at(context, clock, build_instant("08:00"))

    assert [phone for phone, _ in sent_sms] == ["+12025550199"]


@pytest.mark.parametrize(("has_booking_consent", "expected_phones"), [(True, ["+12025550199"]), (False, [])])
async def test_phone_and_consent_of_a_booking_override_those_of_the_client(
    context, clock, sent_sms, owner, service, has_booking_consent, expected_phones
):
    identity = {"firstName": "Elena", "email": CLIENT_EMAIL}
    await create_client(owner, **identity, phone=CLIENT_PHONE, smsOptIn=not has_booking_consent)
    await create_booking(owner, service, **identity, phone="+12025550199", smsOptIn=has_booking_consent)

    await deliver_at(context, clock, build_instant("08:00"))

    assert [phone for phone, _ in sent_sms] == expected_phones


async def test_sms_reminder_is_dropped_on_a_server_without_a_gateway(replace_adapters, clock, owner, appointment):
    await deliver_at(replace_adapters(sms_sender=None), clock, build_instant("08:00"))

    assert await list_message_logs(owner, appointment, channel="sms") == []


async def test_later_opt_out_withdraws_the_sms_consent_of_a_booking(context, clock, owner, service):
    fields = {"firstName": "Elena", "email": CLIENT_EMAIL, "phone": CLIENT_PHONE, "smsOptIn": True}
    client = await create_client(owner, **fields)
    await create_booking(owner, service, **fields)

    await update_client(owner, client["id"], smsOptIn=False)
    await deliver_at(context, clock, build_instant("08:00"))

    assert context.adapters.sms_sender.sent_messages == []
