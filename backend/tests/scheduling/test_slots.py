import pytest

from tests.support.actors import read_error, sign_up_owner
from tests.support.factories import (
    create_appointment,
    create_service,
    list_slots,
    publish_practice,
    send_booking,
    set_work_hours,
    update_business,
    update_status,
)
from tests.support.time_off import create_time_off
from tests.support.times import build_instant, list_clock_times


def summarize_slots(slots):
    return len(slots), slots[0], slots[-1]


async def test_afternoon_hours_follow_the_clock_when_it_goes_forward(clock, http_client):
    clock.move_to("2027-03-01T12:00Z")
    owner = await publish_practice(await sign_up_owner(http_client))
    await set_work_hours(owner, 780, 1020)

    slots = await list_slots(owner, await create_service(owner), "2027-03-14")

    assert summarize_slots(slots) == (13, "2027-03-14T17:00:00Z", "2027-03-14T20:00:00Z")


async def test_lead_time_is_elapsed_time_when_the_clock_goes_back(clock, owner, service):
    await set_work_hours(owner, 480, 1020)
    await update_business(owner, leadTimeMin=1440)
    clock.move_to("2027-11-06T14:00Z", tick=False)

    slots = await list_slots(owner, service, "2027-11-07")

    assert slots[0] == "2027-11-07T14:00:00Z"


async def test_repeated_clock_time_is_offered_at_its_first_occurrence_only(owner):
    await set_work_hours(owner, 60, 135)

    slots = await list_slots(owner, await create_service(owner, durationMin=15), "2027-11-07")

    assert list_clock_times(slots, "UTC") == ["05:00", "05:15", "05:30", "05:45", "07:00"]


async def test_vancouver_uses_current_zone_rules(clock, owner, service):
    await update_business(owner, timeZone="America/Vancouver")
    await set_work_hours(owner, 600, 660)
    clock.move_to("2027-01-10T12:00Z")

    assert await list_slots(owner, service, "2027-01-18") == ["2027-01-18T17:00:00Z"]


async def test_slots_start_on_local_quarter_hours_in_a_half_hour_zone(owner, service):
    await update_business(owner, timeZone="Asia/Kolkata")
    await set_work_hours(owner, 450, 720)

    slots = await list_slots(owner, service)

    assert summarize_slots(slots) == (15, "2027-06-07T02:00:00Z", "2027-06-07T05:30:00Z")


async def test_requested_date_is_local_to_the_business(owner, service):
    await update_business(owner, timeZone="Pacific/Auckland")

    slots = await list_slots(owner, service)

    assert slots[0] == "2027-06-06T21:00:00Z"


async def test_hours_can_end_at_midnight(owner, service):
    await set_work_hours(owner, 1320, 1440)

    assert list_clock_times(await list_slots(owner, service)) == ["22:00", "22:15", "22:30", "22:45", "23:00"]


async def test_ranges_join_across_midnight(owner, service):
    rules = [{"weekday": 1, "startMin": 1410, "endMin": 1440}, {"weekday": 2, "startMin": 0, "endMin": 30}]
    await owner.put(f"/members/{owner.member['id']}/availability", {"rules": rules})

    assert list_clock_times(await list_slots(owner, service)) == ["23:30"]


async def test_both_buffers_block_slots_around_an_appointment(owner):
    await set_work_hours(owner, 480, 735)
    service = await create_service(owner, bufferMin=15)
    await create_appointment(owner, service)

    assert list_clock_times(await list_slots(owner, service)) == ["08:00", "08:15", "08:30", "08:45", "11:15"]


async def test_booking_inside_a_buffer_is_refused(owner):
    service = await create_service(owner, bufferMin=15)
    await create_appointment(owner, service)

    response = await send_booking(owner, service, startsAt=build_instant("11:00"))

    assert read_error(response) == (409, "slot_unavailable")


async def test_buffer_may_run_past_closing_time(owner):
    slots = await list_slots(owner, await create_service(owner, bufferMin=30))

    assert slots[-1] == build_instant("16:00")


@pytest.mark.parametrize(
    ("local_date", "expected_bounds"),
    [("2027-06-07", ["09:00", "14:00"]), ("2027-06-08", []), ("2027-06-09", ["11:00", "16:00"])],
)
async def test_time_off_blocks_each_day_that_it_spans(owner, service, local_date, expected_bounds):
    await create_time_off(owner, startsAt=build_instant("15:00"), endsAt=build_instant("11:00", "2027-06-09"))

    clock_times = list_clock_times(await list_slots(owner, service, local_date))

    assert clock_times[:1] + clock_times[-1:] == expected_bounds


@pytest.mark.parametrize(("status", "is_offered"), [("cancelled", True), ("no_show", False), ("checked_in", False)])
async def test_only_cancellation_frees_a_slot(owner, service, status, is_offered):
    await update_status(owner, await create_appointment(owner, service), status)

    assert (build_instant("10:00") in await list_slots(owner, service)) == is_offered


async def test_window_ends_a_whole_number_of_days_from_now(clock, owner, service):
    await update_business(owner, windowDays=1)
    clock.move_to(build_instant("10:00", "2027-06-06"), tick=False)

    slots = await list_slots(owner, service)

    assert slots[-1] == build_instant("10:00")


async def test_date_range_over_the_limit_is_refused(http_client, owner, service):
    params = {"serviceId": service["id"], "startDate": "2027-06-07", "endDate": "2028-06-07"}

    response = await http_client.get(f"/public/businesses/{owner.business['slug']}/slots", params=params)

    assert read_error(response) == (422, "validation_failed")
