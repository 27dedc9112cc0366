import pytest
from sqlalchemy import update

from app.members.models import Member, MemberStatus
from app.messaging.delivery import deliver_due_messages
from tests.support.actors import read_json
from tests.support.factories import create_booking, create_client, create_service, send_appointment_edit, update_status
from tests.support.manage_links import send_reschedule
from tests.support.messages import CLIENT_EMAIL, book_client, list_message_logs, list_subjects
from tests.support.smtp_catcher import get_text_body
from tests.support.times import build_instant

BOOKED = "You’re booked at Alder Street Bodywork"
RESCHEDULED = "Appointment rescheduled at Alder Street Bodywork"
CANCELLED = "Appointment cancelled at Alder Street Bodywork"


async def list_push_titles(actor):
    return [notification["title"] for notification in await actor.list_items("/notifications")]


async def test_online_booking_notifies_the_client_and_the_member(context, smtp_server, owner, service):
    await create_booking(owner, service, email=CLIENT_EMAIL)

    await deliver_due_messages(context)

    assert list_subjects(smtp_server) == [BOOKED]
    assert list_subjects(smtp_server, owner.member["email"]) == ["New booking"]
    assert await list_push_titles(owner) == ["New booking"]


async def test_member_who_made_the_change_gets_an_email_but_no_push(context, smtp_server, owner, appointment):
    await deliver_due_messages(context)

    assert list_subjects(smtp_server, owner.member["email"]) == ["New booking"]
    assert await list_push_titles(owner) == []


@pytest.mark.parametrize("fields", [{"startsAt": build_instant("10:15")}, {"durationMin": 90}])
async def test_change_of_time_sends_a_rescheduled_email(context, smtp_server, owner, appointment, fields):
    await send_appointment_edit(owner, appointment, **fields)

    await deliver_due_messages(context)

    assert list_subjects(smtp_server) == [BOOKED, RESCHEDULED]


async def test_change_of_service_sends_a_rescheduled_email(context, smtp_server, owner, appointment):
    service = await create_service(owner, name="Hot stone")
    await send_appointment_edit(owner, appointment, serviceId=service["id"])

    await deliver_due_messages(context)

    assert list_subjects(smtp_server) == [BOOKED, RESCHEDULED]


async def test_other_edits_notify_nobody(context, smtp_server, owner, appointment):
    edited_appointment = read_json(await send_appointment_edit(owner, appointment, note="Room 2", priceCents=7000))
    await update_status(owner, edited_appointment, "checked_in")

    await deliver_due_messages(context)

    assert list_subjects(smtp_server) + list_subjects(smtp_server, owner.member["email"]) == [BOOKED, "New booking"]


async def test_undone_cancellation_counts_as_a_booking(context, smtp_server, owner, appointment):
    await update_status(owner, await update_status(owner, appointment, "cancelled"), "booked")

    await deliver_due_messages(context)

    assert list_subjects(smtp_server) == [BOOKED, CANCELLED, BOOKED]


async def test_staff_can_switch_off_the_client_message_for_one_save(context, smtp_server, owner, appointment):
    await send_appointment_edit(owner, appointment, startsAt=build_instant("14:00"), notifyClient=False)

    await deliver_due_messages(context)

    assert list_subjects(smtp_server) == [BOOKED]


async def test_booking_email_goes_to_a_client_who_opted_out(context, smtp_server, owner, service):
    await book_client(owner, service, {"emailOptIn": False})

    await deliver_due_messages(context)

    assert list_subjects(smtp_server) == [BOOKED]


async def test_client_without_contact_details_has_no_message(owner, service):
    appointment = await book_client(owner, service, {"email": None, "phone": None, "smsOptIn": False})

    assert await list_message_logs(owner, appointment, isForStaff=False) == []


async def test_reassignment_notifies_both_members(context, owner, full_member, partial_member, appointment):
    await send_appointment_edit(full_member, appointment, memberId=partial_member.member["id"])

    await deliver_due_messages(context)

    assert await list_push_titles(owner) == ["Moved to a colleague"]
    assert await list_push_titles(partial_member) == ["Moved to your calendar"]


async def test_client_change_notifies_both_clients(context, smtp_server, owner, appointment):
    await deliver_due_messages(context)
    new_client = await create_client(owner)
    await send_appointment_edit(owner, appointment, clientId=new_client["id"])

    await deliver_due_messages(context)

    assert list_subjects(smtp_server) == [BOOKED, CANCELLED]
    assert list_subjects(smtp_server, new_client["email"]) == [BOOKED]


async def test_replaced_client_never_gets_the_new_manage_link(context, smtp_server, owner, appointment):
    await send_appointment_edit(owner, appointment, clientId=(await create_client(owner))["id"])

    await deliver_due_messages(context)

    [message] = smtp_server.list_messages(CLIENT_EMAIL)
    assert "/manage/" not in get_text_body(message)


async def test_deactivated_member_gets_nothing_that_was_queued(context, db_session, owner, full_member, service):
    appointment = await book_client(owner, service, memberId=full_member.member["id"])
    await db_session.execute(
        update(Member).filter_by(id=full_member.member["id"]).values(status=MemberStatus.DEACTIVATED)
    )
    await db_session.commit()

    await deliver_due_messages(context)

    assert await list_message_logs(owner, appointment, isForStaff=True) == []


async def test_manage_link_reschedule_sends_the_customer_one_email(context, smtp_server, http_client, appointment):
    read_json(await send_reschedule(http_client, appointment, "10:15"))

    await deliver_due_messages(context)

    assert list_subjects(smtp_server) == [BOOKED, RESCHEDULED]
