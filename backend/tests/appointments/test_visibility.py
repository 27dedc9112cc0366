import pytest

from tests.support.actors import read_error, read_json
from tests.support.factories import create_appointment, send_appointment, send_appointment_edit, send_status_update
from tests.support.times import build_instant

ACCESS_DENIED = (403, "access_denied")


async def test_partial_member_lists_only_their_own_appointments(partial_member, service, appointment):
    own_appointment = await create_appointment(partial_member, service)

    assert await partial_member.list_items("/appointments") == [own_appointment]


async def test_partial_member_gets_no_manage_token(partial_member, service):
    assert (await create_appointment(partial_member, service))["manageToken"] is None


async def test_partial_member_cannot_read_a_colleagues_appointment(partial_member, appointment):
    assert read_error(await partial_member.get(f"/appointments/{appointment['id']}")) == ACCESS_DENIED


async def test_partial_member_cannot_take_over_a_colleagues_appointment(partial_member, appointment):
    response = await send_appointment_edit(partial_member, appointment, memberId=partial_member.member["id"])

    assert read_error(response) == ACCESS_DENIED


async def test_partial_member_cannot_cancel_a_colleagues_appointment(partial_member, appointment):
    assert read_error(await send_status_update(partial_member, appointment, "cancelled")) == ACCESS_DENIED


@pytest.mark.parametrize("field_name", ["memberId", "clientId"])
async def test_partial_member_cannot_book_with_a_colleagues_id(partial_member, service, appointment, field_name):
    response = await send_appointment(partial_member, service, **{field_name: appointment[field_name]})

    assert read_error(response) == ACCESS_DENIED


async def test_appointment_of_another_business_is_not_found(other_owner, appointment):
    assert read_error(await send_appointment_edit(other_owner, appointment)) == (404, "not_found")


@pytest.mark.parametrize(
    ("parameter", "clock_time", "expected_count"),
    [("rangeStart", "10:59", 1), ("rangeStart", "11:00", 0), ("rangeEnd", "10:01", 1), ("rangeEnd", "10:00", 0)],
)
async def test_list_range_is_half_open(owner, appointment, parameter, clock_time, expected_count):
    assert len(await owner.list_items("/appointments", **{parameter: build_instant(clock_time)})) == expected_count


async def test_cursor_continues_in_start_order(owner, service, appointment):
    await create_appointment(owner, service, startsAt=build_instant("09:00"))
    first_page = read_json(await owner.get("/appointments", limit=1))

    assert await owner.list_items("/appointments", cursor=first_page["nextCursor"]) == [appointment]
