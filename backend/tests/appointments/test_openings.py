import pytest

from tests.support.actors import read_error
from tests.support.factories import create_appointment, create_service, set_work_hours, update_business
from tests.support.times import MONDAY, build_instant, list_clock_times


async def list_openings(actor, service, **params):
    defaults = {"serviceId": service["id"], "startDate": MONDAY, "dayCount": 1}
    return await actor.list_items("/slots/openings", **defaults | params)


async def list_monday_times(actor, service, **params):
    [day_openings] = await list_openings(actor, service, **params)
    return list_clock_times(day_openings["starts"])


async def test_booked_time_is_not_offered(owner, service):
    await create_appointment(owner, service)

    assert (await list_monday_times(owner, service))[:2] == ["09:00", "11:00"]


async def test_time_of_the_edited_appointment_is_offered(owner, service):
    appointment = await create_appointment(owner, service)

    assert "10:00" in await list_monday_times(owner, service, appointmentId=appointment["id"])


async def test_custom_duration_shortens_the_day(owner, service):
    assert (await list_monday_times(owner, service, durationMin=120))[-1] == "15:00"


async def test_past_time_is_not_offered(clock, owner, service):
    clock.move_to(build_instant("15:40"))

    assert await list_monday_times(owner, service) == ["15:45", "16:00"]


async def test_past_week_has_no_openings(owner, service):
    assert await list_openings(owner, service, startDate="2027-05-03", dayCount=7) == []


@pytest.mark.parametrize("business_fields", [{"leadTimeMin": 43_200}, {"windowDays": 1}])
async def test_customer_limits_do_not_bind_staff(owner, service, business_fields):
    await update_business(owner, **business_fields)

    assert len(await list_monday_times(owner, service)) == 29


@pytest.mark.parametrize(
    ("day_part", "expected_bounds"),
    [("morning", ("09:00", "11:45")), ("afternoon", ("12:00", "16:45")), ("evening", ("17:00", "19:00"))],
)
async def test_day_part_selects_by_local_start(owner, service, day_part, expected_bounds):
    await set_work_hours(owner, end_min=1200)

    clock_times = await list_monday_times(owner, service, dayPart=day_part)

    assert (clock_times[0], clock_times[-1]) == expected_bounds


async def test_search_stops_after_seven_dates_with_openings(owner, service):
    await set_work_hours(owner, weekdays=[1])

    openings = await list_openings(owner, service, dayCount=91)

    assert (len(openings), openings[-1]["localDate"]) == (7, "2027-07-19")


async def test_providers_are_ordered_by_their_first_start(owner, full_member, partial_member):
    service = await create_service(owner, memberIds=[owner.member["id"], full_member.member["id"]])
    await set_work_hours(full_member, start_min=480)

    openings = await list_openings(owner, service)

    assert [opening["memberId"] for opening in openings] == [full_member.member["id"], owner.member["id"]]


async def test_partial_member_sees_only_their_own_openings(owner, partial_member):
    service = await create_service(owner, memberIds=[owner.member["id"], partial_member.member["id"]])

    openings = await list_openings(partial_member, service)

    assert [opening["memberId"] for opening in openings] == [partial_member.member["id"]]


async def test_partial_member_cannot_request_a_colleague(owner, partial_member, service):
    params = {"serviceId": service["id"], "startDate": MONDAY, "memberId": owner.member["id"]}

    assert read_error(await partial_member.get("/slots/openings", **params)) == (403, "access_denied")
