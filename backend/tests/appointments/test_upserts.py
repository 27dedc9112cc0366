from uuid import uuid4

import pytest

from tests.support.accounts import send_member_edit
from tests.support.actors import read_error, read_json
from tests.support.appointments import create_appointment_in_status
from tests.support.factories import (
    create_client,
    create_service,
    send_appointment,
    send_appointment_edit,
)
from tests.support.payments import create_payment, reload_appointment
from tests.support.times import build_instant


async def send_client_change(owner, appointment):
    other_client = await create_client(owner, firstName="Jordan")
    return await send_appointment_edit(owner, await reload_appointment(owner, appointment), clientId=other_client["id"])


def list_invalid_fields(response):
    return list(response.json()["fieldErrors"])


async def test_appointment_takes_duration_and_price_from_its_service(appointment):
    assert (appointment["endsAt"], appointment["priceCents"]) == (build_instant("11:00"), 8000)


async def test_staff_can_change_duration_and_price(owner, appointment):
    appointment = read_json(await send_appointment_edit(owner, appointment, durationMin=90, priceCents=11000))

    assert (appointment["endsAt"], appointment["balanceCents"]) == (build_instant("11:30"), 11000)


async def test_new_service_brings_its_duration_and_price(owner, appointment):
    other_service = await create_service(owner, durationMin=30, priceCents=4500)
    fields = {"serviceId": other_service["id"], "durationMin": None, "priceCents": None}

    appointment = read_json(await send_appointment_edit(owner, appointment, **fields))

    assert (appointment["endsAt"], appointment["priceCents"]) == (build_instant("10:30"), 4500)


@pytest.mark.parametrize("fields", [{"durationMin": 14}, {"durationMin": 241}, {"startsAt": "2027-06-07T10:00:00"}])
async def test_invalid_field_is_refused(owner, service, fields):
    assert list_invalid_fields(await send_appointment(owner, service, **fields)) == list(fields)


async def test_staff_can_record_a_past_visit_off_the_quarter_hour(owner, service):
    assert (await send_appointment(owner, service, startsAt=build_instant("10:05", "2027-05-03"))).is_success


async def test_reschedule_into_its_own_slot_keeps_the_status_and_manage_token(owner, appointment):
    moved_appointment = read_json(await send_appointment_edit(owner, appointment, startsAt=build_instant("10:15")))

    assert (moved_appointment["status"], moved_appointment["manageToken"]) == ("booked", appointment["manageToken"])


async def test_edit_with_a_stale_version_is_refused(owner, appointment):
    read_json(await send_appointment_edit(owner, appointment, note="First"))

    assert read_error(await send_appointment_edit(owner, appointment, note="Second")) == (409, "version_conflict")


async def test_replayed_creation_returns_the_first_response(owner, appointment):
    request = ("PUT", f"/appointments/{uuid4()}", appointment | {"startsAt": build_instant("14:00"), "version": 0})
    first_body = read_json(await owner.request(*request, headers={"Idempotency-Key": "create-1"}))

    assert read_json(await owner.request(*request, headers={"Idempotency-Key": "create-1"})) == first_body


async def test_client_change_replaces_the_manage_token(owner, appointment):
    assert read_json(await send_client_change(owner, appointment))["manageToken"] != appointment["manageToken"]


async def test_client_change_is_refused_after_a_payment(owner, appointment):
    await create_payment(owner, appointment)

    assert list_invalid_fields(await send_client_change(owner, appointment)) == ["clientId"]


async def test_client_change_is_refused_after_a_soap_note(owner, appointment):
    read_json(await owner.put(f"/soap-notes/{uuid4()}", {"appointmentId": appointment["id"], "version": 0}))

    assert list_invalid_fields(await send_client_change(owner, appointment)) == ["clientId"]


async def test_deleted_client_cannot_be_booked(owner, service):
    client = await create_client(owner)
    await owner.delete(f"/clients/{client['id']}")

    assert list_invalid_fields(await send_appointment(owner, service, clientId=client["id"])) == ["clientId"]


async def test_archived_service_cannot_be_booked(owner):
    service = await create_service(owner, archived=True)

    assert list_invalid_fields(await send_appointment(owner, service)) == ["serviceId"]


async def test_appointment_of_an_archived_service_can_be_moved(owner, service, appointment):
    read_json(await owner.put(f"/services/{service['id']}", service | {"archived": True}))

    assert (await send_appointment_edit(owner, appointment, startsAt=build_instant("14:00"))).is_success


async def test_deactivated_member_cannot_be_booked(owner, full_member, service):
    read_json(await send_member_edit(owner, full_member.member, status="deactivated"))

    response = await send_appointment(owner, service, memberId=full_member.member["id"], overrideConflict=True)

    assert list_invalid_fields(response) == ["memberId"]


@pytest.mark.parametrize(
    ("status", "fields", "expected_code"),
    [
        ("checked_in", {"durationMin": 90}, 200),
        ("checked_in", {"startsAt": build_instant("14:00")}, 409),
        ("completed", {"note": "Ran late", "priceCents": 7000}, 200),
        ("completed", {"durationMin": 90}, 409),
        ("cancelled", {"startsAt": build_instant("14:00")}, 409),
    ],
)
async def test_status_limits_the_editable_fields(owner, service, status, fields, expected_code):
    appointment = await create_appointment_in_status(owner, service, status)

    assert (await send_appointment_edit(owner, appointment, **fields)).status_code == expected_code
