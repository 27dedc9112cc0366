import pytest

from app.messaging.delivery import deliver_due_messages
from tests.support.actors import read_error, read_json
from tests.support.factories import create_appointment, create_client, update_status
from tests.support.messages import CLIENT_EMAIL
from tests.support.payments import create_payment, reload_appointment
from tests.support.smtp_catcher import get_text_body
from tests.support.times import build_instant


def build_decision(appointment, colleague=None):
    member_id = colleague.member["id"] if colleague else None
    return {"appointmentId": appointment["id"], "version": appointment["version"], "memberId": member_id}


async def send_decisions(actor, *decisions, **fields):
    return await actor.post("/bulk-reassignments", {"decisions": decisions} | fields)


@pytest.fixture
async def appointment(owner, shared_service):
    client = await create_client(owner, email=CLIENT_EMAIL)
    return await create_appointment(owner, shared_service, clientId=client["id"], notifyClient=False)


@pytest.fixture
def deliver_client_emails(context, smtp_server):
    async def deliver_emails():
        await deliver_due_messages(context)
        return smtp_server.list_messages(CLIENT_EMAIL)

    return deliver_emails


async def test_reassigned_appointment_keeps_its_time(owner, full_member, appointment):
    await send_decisions(owner, build_decision(appointment, full_member))

    stored = await reload_appointment(owner, appointment)
    assert (stored["memberName"], stored["startsAt"]) == ("Daniel Reyes", appointment["startsAt"])


async def test_cancellation_refunds_the_prepayment(owner, appointment):
    await create_payment(owner, appointment, amountCents=1600)

    await send_decisions(owner, build_decision(await reload_appointment(owner, appointment)))

    stored = await reload_appointment(owner, appointment)
    assert (stored["status"], stored["paymentState"]) == ("cancelled", "refunded")


async def test_cancellation_email_names_the_refund_and_links_to_rebooking(owner, appointment, deliver_client_emails):
    await create_payment(owner, appointment, amountCents=1600)

    await send_decisions(owner, build_decision(await reload_appointment(owner, appointment)))

    [email] = await deliver_client_emails()
    assert "We’re refunding $16.00." in get_text_body(email)
    assert f"/book/{owner.business['slug']}" in get_text_body(email)


async def test_cancellation_email_removes_the_calendar_event(owner, appointment, deliver_client_emails):
    await send_decisions(owner, build_decision(appointment))

    [email] = await deliver_client_emails()
    assert [attachment.get_param("method") for attachment in email.iter_attachments()] == ["CANCEL"]


async def test_client_with_two_appointments_gets_one_email(
    owner, full_member, shared_service, appointment, deliver_client_emails
):
    later_appointment = await create_appointment(
        owner, shared_service, clientId=appointment["clientId"], startsAt=build_instant("14:00"), notifyClient=False
    )

    await send_decisions(owner, build_decision(appointment, full_member), build_decision(later_appointment))

    [email] = await deliver_client_emails()
    assert "10:00 AM: Deep tissue is now with Daniel Reyes" in get_text_body(email)
    assert "2:00 PM: Deep tissue is cancelled." in get_text_body(email)


async def test_client_emails_can_be_switched_off(owner, appointment, deliver_client_emails):
    read_json(await send_decisions(owner, build_decision(appointment), notifyClients=False))

    assert await deliver_client_emails() == []


async def test_decisions_that_conflict_with_each_other_change_nothing(owner, full_member, shared_service, appointment):
    overlapping_appointment = await create_appointment(
        owner, shared_service, startsAt=build_instant("10:30"), overrideConflict=True
    )

    response = await send_decisions(
        owner, build_decision(appointment, full_member), build_decision(overlapping_appointment, full_member)
    )

    assert "Daniel Reyes isn’t free on Mon, Jun 7, 10:30 AM" in response.json()["fieldErrors"]["decisions"]
    assert await reload_appointment(owner, appointment) == appointment


async def test_repeated_request_is_a_version_conflict(owner, full_member, appointment):
    await send_decisions(owner, build_decision(appointment, full_member))

    response = await send_decisions(owner, build_decision(appointment, full_member))

    assert read_error(response) == (409, "version_conflict")


async def test_checked_in_appointment_cannot_be_cancelled(owner, appointment):
    checked_in_appointment = await update_status(owner, appointment, "checked_in")

    response = await send_decisions(owner, build_decision(checked_in_appointment))

    assert read_error(response) == (409, "invalid_transition")


async def test_member_of_another_business_cannot_take_an_appointment(owner, other_owner, appointment):
    assert read_error(await send_decisions(owner, build_decision(appointment, other_owner))) == (404, "not_found")


async def test_partial_member_cannot_confirm_a_plan(partial_member, service):
    own_appointment = await create_appointment(partial_member, service)

    response = await send_decisions(partial_member, build_decision(own_appointment))

    assert read_error(response) == (403, "access_denied")
