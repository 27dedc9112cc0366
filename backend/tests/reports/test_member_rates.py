from datetime import datetime

import pytest

from tests.support.appointments import complete_appointment
from tests.support.factories import create_appointment, update_status
from tests.support.time_off import create_time_off
from tests.support.times import MONDAY, build_instant


async def list_rates(actor):
    return await actor.list_items("/reports/member-rates", period="day", date=MONDAY)


async def test_utilization_excludes_time_off_and_cancellations(owner, service):
    await create_time_off(owner, startsAt=build_instant("13:00"), endsAt=build_instant("20:00"))
    await create_appointment(owner, service)
    await update_status(owner, await create_appointment(owner, service, startsAt=build_instant("11:00")), "cancelled")

    [rates] = await list_rates(owner)

    assert rates["utilizationPercent"] == 25


async def test_no_show_rate_ignores_appointments_that_are_still_booked(owner, service):
    await complete_appointment(owner, await create_appointment(owner, service))
    await update_status(owner, await create_appointment(owner, service, startsAt=build_instant("11:00")), "no_show")
    await create_appointment(owner, service, startsAt=build_instant("12:00"))

    [rates] = await list_rates(owner)

    assert rates["noShowPercent"] == 50


@pytest.mark.parametrize(("booking_date", "expected_percent"), [(MONDAY, 100), ("2027-06-08", 0)])
async def test_rebooking_counts_until_a_day_after_the_visit(clock, owner, service, booking_date, expected_percent):
    visit = await complete_appointment(owner, await create_appointment(owner, service))
    clock.move_to(datetime.fromisoformat(build_instant("12:00", booking_date)))
    await create_appointment(owner, service, clientId=visit["clientId"], startsAt=build_instant("10:00", "2027-06-21"))

    [rates] = await list_rates(owner)

    assert rates["rebookingPercent"] == expected_percent


async def test_partial_member_sees_only_their_own_rates(partial_member):
    assert [rates["memberName"] for rates in await list_rates(partial_member)] == ["Priya Shah"]
