from datetime import UTC, datetime

import pytest

from app.messaging.delivery import deliver_due_messages
from app.messaging.email_content import EmailContent
from app.messaging.models import MessageKind
from app.messaging.outbox import queue_email
from tests.support.actors import read_error
from tests.support.factories import create_client, send_appointment_edit
from tests.support.messages import CLIENT_EMAIL, book_client, deliver_all_attempts, list_message_logs, update_client
from tests.support.times import build_instant


@pytest.fixture
async def resend_path(context_without_smtp, clock, owner, appointment):
    """The path that sends the client's failed confirmation again."""
    await deliver_all_attempts(context_without_smtp, clock)
    [message_log] = await list_message_logs(owner, appointment, canResend=True, recipient=CLIENT_EMAIL)
    return f"/message-logs/{message_log['id']}/resend"


async def test_failed_message_is_sent_again_to_the_corrected_address(
    context, smtp_server, owner, appointment, resend_path
):
    await update_client(owner, appointment["clientId"], email="corrected@example.com")

    await owner.post(resend_path)
    await deliver_due_messages(context)

    assert len(smtp_server.list_messages("corrected@example.com")) == 1


async def test_queued_message_cannot_be_sent_again(owner, resend_path):
    await owner.post(resend_path)

    assert read_error(await owner.post(resend_path)) == (409, "invalid_transition")


async def test_superseded_message_cannot_be_sent_again(owner, appointment, resend_path):
    await send_appointment_edit(owner, appointment, startsAt=build_instant("15:00"))

    assert read_error(await owner.post(resend_path)) == (409, "invalid_transition")


async def test_partial_member_cannot_resend_the_message_of_a_colleague(partial_member, resend_path):
    assert read_error(await partial_member.post(resend_path)) == (403, "access_denied")


async def test_another_business_cannot_resend_a_message(other_owner, resend_path):
    assert read_error(await other_owner.post(resend_path)) == (404, "not_found")


async def test_list_leaves_out_appointments_that_are_not_visible(partial_member, other_owner, appointment):
    assert await partial_member.list_items("/message-logs") == await other_owner.list_items("/message-logs") == []


async def test_partial_member_cannot_request_the_messages_of_a_colleague(partial_member, appointment):
    response = await partial_member.get("/message-logs", appointmentId=appointment["id"])

    assert read_error(response) == (403, "access_denied")


async def test_partial_member_does_not_see_the_address_of_a_replaced_client(owner, partial_member, service):
    appointment = await book_client(owner, service, memberId=partial_member.member["id"])

    await send_appointment_edit(owner, appointment, clientId=(await create_client(owner))["id"])

    assert await list_message_logs(partial_member, appointment, recipient=CLIENT_EMAIL) == []


async def test_account_email_is_never_listed(db_session, owner, appointment):
    content = EmailContent(subject="Your code", heading="Your code", code="123456")
    references = {"business_id": owner.business["id"], "appointment_id": appointment["id"]}
    queue_email(db_session, MessageKind.ACCOUNT, CLIENT_EMAIL, content, datetime.now(UTC), **references)
    await db_session.commit()

    assert await list_message_logs(owner, appointment, kind="account") == []


async def test_message_logs_hold_no_manage_token(context, owner, appointment):
    await deliver_due_messages(context)

    assert appointment["manageToken"] not in (await owner.get("/message-logs")).text


async def test_partial_member_does_not_see_the_messages_to_the_previous_member(owner, partial_member, appointment):
    await send_appointment_edit(owner, appointment, memberId=partial_member.member["id"])

    message_logs = await list_message_logs(partial_member, appointment, isForStaff=True)

    assert {message_log["recipient"] for message_log in message_logs} == {partial_member.member["email"]}
