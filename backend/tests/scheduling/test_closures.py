from tests.support.actors import read_error, read_json
from tests.support.factories import create_appointment, create_service, list_slots
from tests.support.time_off import MONDAY_WORK_HOURS

CLOSURE_PATH = "/closures/6f1c0f0e-3b0a-4a55-9d55-0d6f6f3f1a10"
HOLIDAY = MONDAY_WORK_HOURS | {"reason": "Holiday"}


async def list_reasons(actor):
    return [time_off["reason"] for time_off in await actor.list_items("/time-off")]


async def test_closure_removes_the_slots_of_every_member(owner, full_member):
    service = await create_service(owner, memberIds=[owner.member["id"], full_member.member["id"]])

    await owner.put(CLOSURE_PATH, HOLIDAY)

    assert await list_slots(owner, service) == []


async def test_closure_lists_the_appointments_of_every_member(owner, full_member, service):
    await create_appointment(owner, service)
    await create_appointment(full_member, service)

    closure = read_json(await owner.put(CLOSURE_PATH, HOLIDAY))

    assert len(closure["affectedAppointments"]) == 2


async def test_saving_a_closure_again_updates_its_rows(owner, full_member):
    await owner.put(CLOSURE_PATH, HOLIDAY)

    await full_member.put(CLOSURE_PATH, HOLIDAY | {"reason": "Training"})

    assert await list_reasons(owner) == ["Training", "Training"]


async def test_deleting_a_closure_reopens_for_every_member(owner, full_member):
    await owner.put(CLOSURE_PATH, HOLIDAY)

    await full_member.delete(CLOSURE_PATH)

    assert await list_reasons(owner) == []


async def test_another_business_cannot_delete_a_closure(owner, other_owner):
    await owner.put(CLOSURE_PATH, HOLIDAY)

    assert read_error(await other_owner.delete(CLOSURE_PATH)) == (404, "not_found")


async def test_partial_member_cannot_close_the_practice(partial_member):
    assert read_error(await partial_member.put(CLOSURE_PATH, HOLIDAY)) == (403, "access_denied")


async def test_partial_member_cannot_delete_their_part_of_a_closure(owner, partial_member):
    await owner.put(CLOSURE_PATH, HOLIDAY)
    [time_off] = await partial_member.list_items("/time-off")

    assert read_error(await partial_member.delete(f"/time-off/{time_off['id']}")) == (403, "access_denied")
