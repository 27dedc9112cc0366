import json
from uuid import uuid4

import pytest

from tests.support.actors import read_error, read_json
from tests.support.appointments import build_series_fields, create_visits, list_visit_values, list_visits, send_series
from tests.support.factories import create_appointment, create_client, send_appointment_edit
from tests.support.times import build_instant

SECOND_START = build_instant("10:00", "2027-06-14")
THIRD_START = build_instant("10:00", "2027-06-21")


@pytest.fixture
async def second_start_taken(owner, service):
    await create_appointment(owner, service, startsAt=SECOND_START)


async def send_preview(actor, service, **params):
    defaults = build_series_fields(actor, service) | {"adjustments": "[]"}
    return await actor.get(f"/series/{uuid4()}/preview", **defaults | params)


async def count_preview_conflicts(actor, service, *adjustments):
    preview = read_json(await send_preview(actor, service, adjustments=json.dumps(adjustments)))
    return [len(visit["conflicts"]) for visit in preview["items"]]


@pytest.mark.parametrize(
    "expected_starts",
    [["2027-10-25T14:00:00Z", "2027-11-08T15:00:00Z"], ["2028-03-06T15:00:00Z", "2028-03-20T14:00:00Z"]],
)
async def test_visits_keep_their_local_time_across_a_clock_change(owner, service, expected_starts):
    await send_series(owner, service, startsAt=expected_starts[0], intervalWeeks=2, visitCount=2)

    assert await list_visit_values(owner, "startsAt") == expected_starts


async def test_longest_series_is_booked(owner, service):
    await send_series(owner, service, intervalWeeks=8, visitCount=52)

    assert await list_visit_values(owner, "seriesIntervalWeeks") == [8] * 52


@pytest.mark.parametrize(
    "fields",
    [
        {"intervalWeeks": 9},
        {"visitCount": 53},
        {"adjustments": [{"seriesIndex": index, "startsAt": None} for index in range(3)]},
        {"adjustments": [{"seriesIndex": 1, "startsAt": build_instant("10:00", "2028-06-14")}]},
    ],
)
async def test_invalid_series_is_refused(owner, service, fields):
    assert (await send_series(owner, service, **fields)).json()["fieldErrors"].keys() == fields.keys()


async def test_preview_marks_the_conflicting_visit(owner, service, second_start_taken):
    assert await count_preview_conflicts(owner, service) == [0, 1, 0]


async def test_preview_does_not_check_a_skipped_visit(owner, service, second_start_taken):
    assert await count_preview_conflicts(owner, service, {"seriesIndex": 1, "startsAt": None}) == [0, 0, 0]


async def test_preview_marks_a_visit_that_another_was_moved_onto(owner, service):
    assert await count_preview_conflicts(owner, service, {"seriesIndex": 1, "startsAt": THIRD_START}) == [0, 0, 1]


async def test_preview_refuses_adjustments_that_are_not_json(owner, service):
    response = await send_preview(owner, service, adjustments="[")

    assert read_error(response) == (422, "validation_failed")


async def test_one_conflict_books_nothing(owner, service, second_start_taken):
    assert read_error(await send_series(owner, service)) == (409, "slot_unavailable")
    assert await list_visits(owner) == []


async def test_conflicting_visit_can_be_skipped(owner, service, second_start_taken):
    await send_series(owner, service, adjustments=[{"seriesIndex": 1, "startsAt": None}])

    assert await list_visit_values(owner, "startsAt") == [build_instant("10:00"), THIRD_START]


async def test_conflicting_visit_can_be_moved(owner, service, second_start_taken):
    moved_start = build_instant("15:00", "2027-06-15")

    await send_series(owner, service, adjustments=[{"seriesIndex": 1, "startsAt": moved_start}])

    assert await list_visit_values(owner, "startsAt") == [build_instant("10:00"), moved_start, THIRD_START]


async def test_owner_can_override_a_conflicting_visit(owner, service, second_start_taken):
    assert len(await create_visits(owner, service, overrideConflict=True)) == 3


async def test_partial_member_cannot_override_a_series(partial_member, service):
    response = await send_series(partial_member, service, startsAt=build_instant("18:00"), overrideConflict=True)

    assert read_error(response) == (403, "access_denied")


async def test_partial_member_cannot_book_a_series_for_a_colleague(owner, partial_member, service):
    assert read_error(await send_series(partial_member, service, memberId=owner.member["id"])) == (403, "access_denied")


async def test_partial_member_cannot_preview_a_colleagues_schedule(owner, partial_member, service):
    response = await send_preview(partial_member, service, memberId=owner.member["id"])

    assert read_error(response) == (403, "access_denied")


async def test_repeated_request_books_nothing_more(owner, service):
    visits = await create_visits(owner, service)

    assert await create_visits(owner, service, series_id=visits[0]["seriesId"]) == visits


async def test_series_id_of_another_business_is_not_found(owner, other_owner, service):
    visits = await create_visits(owner, service)

    assert read_error(await send_series(other_owner, service, visits[0]["seriesId"])) == (404, "not_found")


async def test_visit_that_gets_another_client_leaves_the_series(owner, service):
    visits = await create_visits(owner, service)

    await send_appointment_edit(owner, visits[1], clientId=(await create_client(owner))["id"])

    assert await list_visits(owner) == [visits[0], visits[2]]


async def test_series_that_runs_past_the_last_valid_year_is_refused(owner, service):
    response = await send_series(owner, service, startsAt=build_instant("10:00", "2099-12-28"))

    assert read_error(response) == (422, "validation_failed")
