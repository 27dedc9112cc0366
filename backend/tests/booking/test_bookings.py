from uuid import uuid4

import pytest
from sqlalchemy import select

from app.messaging.delivery import deliver_due_messages
from app.messaging.models import MessageKind, MessageLog
from tests.support.actors import read_error, read_json
from tests.support.factories import (
    create_appointment,
    create_booking,
    create_client,
    create_service,
    send_booking,
    update_business,
)
from tests.support.smtp_catcher import get_text_body
from tests.support.times import build_instant


async def test_booking_creates_a_booked_appointment_with_source_online(owner, service):
    appointment = await create_booking(owner, service)

    assert (appointment["status"], appointment["source"]) == ("booked", "online")


async def test_confirmation_email_is_logged_as_sent(context, db_session, owner, service):
    await create_booking(owner, service)

    await deliver_due_messages(context)

    query = select(MessageLog.status).filter_by(recipient="jordan@example.com", kind=MessageKind.CONFIRMED)
    assert (await db_session.scalars(query)).all() == ["sent"]


async def test_confirmation_email_contains_the_manage_link(context, smtp_server, owner, service):
    appointment = await create_booking(owner, service)

    await deliver_due_messages(context)

    [message] = smtp_server.list_messages("jordan@example.com")
    assert f"https://effleur.example.com/manage/{appointment['manageToken']}" in get_text_body(message)


async def test_repeated_booking_id_returns_the_first_appointment(owner, service):
    booking_id = str(uuid4())
    first_booking = read_json(await send_booking(owner, service, id=booking_id))

    assert read_json(await send_booking(owner, service, id=booking_id)) == first_booking


async def test_appointment_id_as_booking_id_does_not_reveal_the_manage_token(owner, service):
    appointment = await create_booking(owner, service)

    response = await send_booking(owner, service, id=appointment["id"])

    assert read_error(response) == (409, "slot_unavailable")


@pytest.mark.parametrize("starts_at", [build_instant("08:45"), build_instant("10:05"), "2027-05-31T14:00:00Z"])
async def test_time_that_is_not_offered_is_refused(owner, service, starts_at):
    assert read_error(await send_booking(owner, service, startsAt=starts_at)) == (409, "slot_unavailable")


async def test_instant_without_an_offset_is_refused(owner, service):
    assert read_error(await send_booking(owner, service, startsAt="2027-06-07T10:00:00")) == (422, "validation_failed")


async def test_unpublished_business_takes_no_booking(owner, service):
    await update_business(owner, isPublished=False)

    assert read_error(await send_booking(owner, service)) == (404, "not_found")


@pytest.mark.parametrize("service_fields", [{"onlineBookable": False}, {"archived": True}])
async def test_service_that_is_not_online_takes_no_booking(owner, service_fields):
    service = await create_service(owner, **service_fields)

    assert read_error(await send_booking(owner, service)) == (404, "not_found")


async def test_any_provider_is_the_member_with_the_fewest_booked_minutes(owner, full_member):
    service = await create_service(owner, memberIds=[owner.member["id"], full_member.member["id"]])
    await create_appointment(owner, service, startsAt=build_instant("14:00"))

    appointment = await create_booking(owner, service)

    assert appointment["memberId"] == full_member.member["id"]


async def test_booking_joins_the_client_with_the_same_email_and_first_name(owner, service):
    client = await create_client(owner, firstName="José", email="family@example.com")

    appointment = await create_booking(owner, service, firstName="JOSE", email="Family@Example.com")

    assert appointment["clientId"] == client["id"]


async def test_booking_with_a_shared_email_and_another_first_name_creates_a_client(owner, service):
    client = await create_client(owner, firstName="José", email="family@example.com")

    appointment = await create_booking(owner, service, firstName="Ana", email="family@example.com")

    assert appointment["clientId"] != client["id"]


async def test_booking_does_not_change_an_existing_client(owner, service):
    client = await create_client(owner, firstName="Jordan", lastName="Lee", email="jordan@example.com")

    await create_booking(owner, service, lastName="Park", smsOptIn=True)

    stored_client = read_json(await owner.get(f"/clients/{client['id']}"))
    assert (stored_client["lastName"], stored_client["phone"], stored_client["smsOptIn"]) == ("Lee", None, False)
