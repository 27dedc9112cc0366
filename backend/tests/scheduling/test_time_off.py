import pytest

from tests.support.actors import read_error, read_json
from tests.support.factories import create_appointment, list_slots, update_status
from tests.support.time_off import create_time_off, send_time_off
from tests.support.times import build_instant, list_clock_times

TUESDAY = "2027-06-08"
WEDNESDAY = "2027-06-09"


def list_ids(records):
    return [record["id"] for record in records]


async def test_time_off_over_several_days_removes_their_slots(owner, service):
    await create_time_off(owner, startsAt=build_instant("15:00"), endsAt=build_instant("11:00", WEDNESDAY))

    assert list_clock_times(await list_slots(owner, service))[-1] == "14:00"
    assert await list_slots(owner, service, TUESDAY) == []
    assert list_clock_times(await list_slots(owner, service, WEDNESDAY))[0] == "11:00"


@pytest.mark.parametrize(
    ("range_start", "range_end", "expected_count"),
    [("12:00", "13:00", 1), ("17:00", "18:00", 0), ("08:00", "09:00", 0)],
)
async def test_list_has_the_time_off_that_overlaps_the_range(owner, range_start, range_end, expected_count):
    await create_time_off(owner)

    items = await owner.list_items(
        "/time-off", rangeStart=build_instant(range_start), rangeEnd=build_instant(range_end)
    )

    assert len(items) == expected_count


async def test_list_filters_by_member(owner, full_member):
    await create_time_off(owner)
    time_off = await create_time_off(full_member)

    assert list_ids(await owner.list_items("/time-off", memberId=full_member.member["id"])) == [time_off["id"]]


async def test_record_can_be_sent_back_with_a_change(owner):
    time_off = await create_time_off(owner)

    await owner.put(f"/time-off/{time_off['id']}", time_off | {"reason": "Dentist"})

    assert read_json(await owner.get(f"/time-off/{time_off['id']}"))["reason"] == "Dentist"


async def test_deleted_time_off_frees_its_slots(owner, service):
    time_off = await create_time_off(owner)

    await owner.delete(f"/time-off/{time_off['id']}")

    assert build_instant("10:00") in await list_slots(owner, service)


async def test_time_off_that_does_not_end_after_its_start_is_refused(owner):
    response = await send_time_off(owner, endsAt=build_instant("09:00"))

    assert response.json()["fieldErrors"] == {"endsAt": "The end must be after the start."}


async def test_time_off_over_appointments_is_saved_and_lists_them(owner, service):
    overlapped_appointment = await create_appointment(owner, service, startsAt=build_instant("10:00"))
    await create_appointment(owner, service, startsAt=build_instant("11:00"))

    time_off = await create_time_off(owner, endsAt=build_instant("11:00"))

    assert list_ids(time_off["affectedAppointments"]) == [overlapped_appointment["id"]]


async def test_cancelled_appointment_is_not_affected(owner, service):
    await update_status(owner, await create_appointment(owner, service), "cancelled", cancelReason="Travel")

    assert (await create_time_off(owner))["affectedAppointments"] == []


async def test_appointment_that_has_ended_is_not_affected(owner, service, clock):
    await create_appointment(owner, service)
    clock.move_to(build_instant("12:00"))

    assert (await create_time_off(owner))["affectedAppointments"] == []


async def test_partial_member_lists_only_their_own_time_off(owner, partial_member):
    await create_time_off(owner)
    own_time_off = await create_time_off(partial_member)

    assert list_ids(await partial_member.list_items("/time-off")) == [own_time_off["id"]]


async def test_partial_member_cannot_add_time_off_for_a_colleague(owner, partial_member):
    assert read_error(await send_time_off(partial_member, memberId=owner.member["id"])) == (403, "access_denied")


async def test_partial_member_cannot_delete_a_colleagues_time_off(owner, partial_member):
    time_off = await create_time_off(owner)

    assert read_error(await partial_member.delete(f"/time-off/{time_off['id']}")) == (403, "access_denied")


async def test_time_off_of_another_business_cannot_be_overwritten(owner, other_owner):
    time_off = await create_time_off(owner)

    response = await other_owner.put(f"/time-off/{time_off['id']}", time_off | {"memberId": other_owner.member["id"]})

    assert read_error(response) == (404, "not_found")


async def test_start_whose_utc_year_is_out_of_range_is_refused(owner):
    response = await send_time_off(owner, startsAt="2000-01-01T00:00:00+14:00")

    assert read_error(response) == (422, "validation_failed")
