import asyncio

import pytest

from tests.support.actors import read_error
from tests.support.factories import create_appointment, create_service, send_appointment, send_appointment_edit
from tests.support.time_off import create_time_off
from tests.support.times import build_instant


@pytest.fixture
async def overridden_appointment(owner, service):
    await create_appointment(owner, service)
    return await create_appointment(owner, service, startsAt=build_instant("10:30"), overrideConflict=True)


@pytest.mark.parametrize(
    ("clock_time", "expected_kinds"),
    [
        ("10:30", ["appointment"]),
        ("11:00", ["buffer"]),
        ("09:00", ["buffer"]),
        ("16:05", ["outside_hours"]),
        ("11:15", []),
        ("16:00", []),
    ],
)
async def test_conflicts_around_a_booking_at_ten_with_a_buffer(owner, clock_time, expected_kinds):
    service = await create_service(owner, bufferMin=15)
    await create_appointment(owner, service)

    response = await send_appointment(owner, service, startsAt=build_instant(clock_time))

    assert [conflict["kind"] for conflict in response.json().get("conflicts", [])] == expected_kinds
    assert response.is_success == (expected_kinds == [])


async def test_time_off_conflict_carries_its_reason(owner, service):
    await create_time_off(owner, startsAt=build_instant("10:30"), endsAt=build_instant("12:00"), reason="Dentist")

    [conflict] = (await send_appointment(owner, service)).json()["conflicts"]

    assert (conflict["kind"], conflict["label"]) == ("time_off", "Dentist")


async def test_concurrent_saves_of_one_slot_book_once(owner, service):
    responses = await asyncio.gather(send_appointment(owner, service), send_appointment(owner, service))

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_full_member_can_override(full_member, service):
    await create_appointment(full_member, service)

    assert (await send_appointment(full_member, service, overrideConflict=True)).is_success


async def test_partial_member_cannot_override(partial_member, service):
    await create_appointment(partial_member, service)

    assert read_error(await send_appointment(partial_member, service, overrideConflict=True)) == (403, "access_denied")


async def test_edit_of_note_and_price_keeps_the_override(owner, overridden_appointment):
    assert (await send_appointment_edit(owner, overridden_appointment, note="Couple", priceCents=7000)).is_success


@pytest.mark.parametrize("fields", [{"startsAt": build_instant("10:45")}, {"durationMin": 45}])
async def test_change_of_time_is_checked_again(owner, overridden_appointment, fields):
    assert read_error(await send_appointment_edit(owner, overridden_appointment, **fields)) == (409, "slot_unavailable")


async def test_change_of_service_is_checked_again(owner, overridden_appointment):
    other_service = await create_service(owner, name="Swedish")

    response = await send_appointment_edit(owner, overridden_appointment, serviceId=other_service["id"])

    assert read_error(response) == (409, "slot_unavailable")


async def test_change_of_member_is_checked_again(owner, full_member, service, overridden_appointment):
    await create_appointment(full_member, service)

    response = await send_appointment_edit(owner, overridden_appointment, memberId=full_member.member["id"])

    assert read_error(response) == (409, "slot_unavailable")


async def test_overridden_appointment_still_blocks_its_slot(owner, service, overridden_appointment):
    response = await send_appointment(owner, service, startsAt=build_instant("11:15"))

    assert read_error(response) == (409, "slot_unavailable")


async def test_label_is_not_read_from_another_business_with_the_same_id(owner, other_owner, service):
    time_off = await create_time_off(other_owner, reason="Surgery")
    appointment = await create_appointment(owner, service)
    body = appointment | {"startsAt": build_instant("14:00"), "version": 0}
    await owner.put(f"/appointments/{time_off['id']}", body)

    response = await send_appointment(owner, service, startsAt=build_instant("14:00"))

    assert response.json()["conflicts"][0]["label"] == "Elena Ruiz"
