from tests.support.actors import read_json
from tests.support.appointments import create_completed_appointment
from tests.support.factories import create_appointment
from tests.support.soap_notes import create_note
from tests.support.times import build_instant


async def test_only_completed_sessions_without_a_note_are_unwritten(owner, service, appointment):
    unwritten_session = await create_completed_appointment(owner, service, startsAt=build_instant("12:00"))
    await create_note(owner, await create_completed_appointment(owner, service, startsAt=build_instant("14:00")))

    [session] = await owner.list_items("/soap-notes/unwritten")

    assert session["appointmentId"] == unwritten_session["id"]


async def test_session_older_than_90_days_is_not_unwritten(owner, service):
    await create_completed_appointment(owner, service, startsAt=build_instant("10:00", "2027-03-01"))

    assert await owner.list_items("/soap-notes/unwritten") == []


async def test_counts_cover_only_the_requested_member(owner, full_member, service, draft):
    await create_completed_appointment(full_member, service)

    response = await owner.get("/soap-notes/counts", memberId=full_member.member["id"])

    assert read_json(response) == {"unwrittenCount": 1, "draftCount": 0}


async def test_status_filter_excludes_other_notes(owner, draft):
    assert await owner.list_items("/soap-notes", status="signed") == []


async def test_second_page_has_the_earlier_session(owner, service, draft):
    await create_note(owner, await create_appointment(owner, service, startsAt=build_instant("14:00")))
    cursor = read_json(await owner.get("/soap-notes", limit=1))["nextCursor"]

    assert await owner.list_items("/soap-notes", cursor=cursor) == [draft]
