from uuid import uuid4

import pytest

from tests.support.actors import read_error, read_json
from tests.support.factories import create_appointment, create_service, set_work_hours, update_business
from tests.support.times import build_instant


async def send_slot_check(actor, service, clock_time, **params):
    defaults = {"serviceId": service["id"], "memberId": actor.member["id"], "startsAt": build_instant(clock_time)}
    return await actor.get("/slots/check", **defaults | params)


async def check_slot(actor, service, clock_time, **params):
    return read_json(await send_slot_check(actor, service, clock_time, **params))


async def test_free_slot_has_no_conflicts_or_alternatives(owner, service):
    slot_check = await check_slot(owner, service, "10:00")

    assert slot_check == {"conflicts": [], "nearestFreeStart": None, "colleagueOpening": None}


async def test_conflict_names_the_client_and_the_end_of_the_buffer(owner):
    service = await create_service(owner, bufferMin=15)
    await create_appointment(owner, service)

    assert (await check_slot(owner, service, "11:00"))["conflicts"] == [
        {
            "kind": "buffer",
            "startsAt": build_instant("10:00"),
            "endsAt": build_instant("11:00"),
            "blockedUntil": build_instant("11:15"),
            "label": "Elena Ruiz",
        }
    ]


@pytest.mark.parametrize(("clock_time", "expected_time"), [("09:30", "09:00"), ("10:00", "11:00"), ("18:00", "16:00")])
async def test_nearest_free_start_is_the_closest_or_on_a_tie_the_later(owner, service, clock_time, expected_time):
    await create_appointment(owner, service)

    assert (await check_slot(owner, service, clock_time))["nearestFreeStart"] == build_instant(expected_time)


async def test_nearest_free_start_is_not_in_the_past(clock, owner, service):
    await create_appointment(owner, service)
    clock.move_to(build_instant("09:10"))

    assert (await check_slot(owner, service, "09:30"))["nearestFreeStart"] == build_instant("11:00")


async def test_nearest_free_start_for_a_day_off_is_on_the_next_work_day(owner, service):
    await set_work_hours(owner, weekdays=[3])

    assert (await check_slot(owner, service, "10:00"))["nearestFreeStart"] == build_instant("09:00", "2027-06-09")


async def test_colleague_who_offers_the_service_is_suggested(owner, full_member):
    service = await create_service(owner, memberIds=[owner.member["id"], full_member.member["id"]])
    await create_appointment(owner, service)

    assert (await check_slot(owner, service, "10:00"))["colleagueOpening"] == {
        "memberId": full_member.member["id"],
        "memberName": "Daniel Reyes",
        "startsAt": build_instant("10:00"),
    }


async def test_colleague_who_does_not_offer_the_service_is_not_suggested(owner, full_member, service):
    assert (await check_slot(owner, service, "08:00"))["colleagueOpening"] is None


async def test_partial_member_is_not_told_about_colleagues(partial_member, service):
    assert (await check_slot(partial_member, service, "08:00"))["colleagueOpening"] is None


async def test_partial_member_cannot_check_a_colleague(owner, partial_member, service):
    response = await send_slot_check(partial_member, service, "10:00", memberId=owner.member["id"])

    assert read_error(response) == (403, "access_denied")


async def test_service_of_another_business_is_not_found(other_owner, service):
    assert read_error(await send_slot_check(other_owner, service, "10:00")) == (404, "not_found")


async def test_appointment_does_not_conflict_with_itself(owner, service):
    appointment = await create_appointment(owner, service)

    assert (await check_slot(owner, service, "10:15", appointmentId=appointment["id"]))["conflicts"] == []


async def test_moved_appointment_is_checked_with_its_own_duration(owner, service):
    appointment = await create_appointment(owner, service, durationMin=30)

    assert (await check_slot(owner, service, "16:30", appointmentId=appointment["id"]))["conflicts"] == []


async def test_id_of_an_unsaved_appointment_is_accepted(owner, service):
    assert (await check_slot(owner, service, "10:00", appointmentId=str(uuid4())))["conflicts"] == []


async def test_lead_time_does_not_bind_staff(owner, service):
    await update_business(owner, leadTimeMin=43_200)

    assert (await check_slot(owner, service, "08:00"))["nearestFreeStart"] == build_instant("09:00")
