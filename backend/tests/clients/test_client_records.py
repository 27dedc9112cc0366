from tests.support.actors import read_error, read_json
from tests.support.appointments import create_completed_appointment
from tests.support.factories import create_appointment, create_client, update_status
from tests.support.soap_notes import create_signed_note
from tests.support.times import build_instant

PAST_START = build_instant("10:00", "2027-05-03")


async def send_client_edit(actor, client, **fields):
    return await actor.put(f"/clients/{client['id']}", client | fields)


async def get_appointment_status(actor, appointment):
    return read_json(await actor.get(f"/appointments/{appointment['id']}"))["status"]


async def test_statistics_summarize_the_appointments(owner, service):
    client_id = (await create_completed_appointment(owner, service, startsAt=PAST_START))["clientId"]
    await update_status(owner, await create_appointment(owner, service, clientId=client_id), "no_show")
    await create_appointment(owner, service, clientId=client_id, startsAt=build_instant("14:00"))
    expected_statistics = {
        "visitCount": 1,
        "noShowCount": 1,
        "dueCents": 8000,
        "lastVisitAt": PAST_START,
        "nextVisitAt": build_instant("14:00"),
        "lastServiceId": service["id"],
        "lastMemberId": owner.member["id"],
    }

    [client] = await owner.list_items("/clients")

    assert client.items() >= expected_statistics.items()


async def test_partial_member_statistics_exclude_colleague_visits(owner, partial_member, service):
    client = await create_client(partial_member)
    await create_completed_appointment(owner, service, clientId=client["id"])

    assert read_json(await partial_member.get(f"/clients/{client['id']}")) == client


async def test_second_device_edit_gets_a_version_conflict(owner):
    client = await create_client(owner)
    await send_client_edit(owner, client, medicalAlerts="Nut oil allergy.")

    assert read_error(await send_client_edit(owner, client, notes="Likes quiet.")) == (409, "version_conflict")


async def test_assignment_makes_a_client_visible_to_a_partial_member(owner, partial_member):
    client = await create_client(owner, ownerMemberId=partial_member.member["id"])

    assert await partial_member.list_items("/clients") == [client]


async def test_partial_member_can_send_a_record_back(partial_member):
    client = await create_client(partial_member)

    assert read_json(await send_client_edit(partial_member, client))["version"] == 2


async def test_partial_member_cannot_change_the_assignment(partial_member):
    client = await create_client(partial_member)

    assert read_error(await send_client_edit(partial_member, client, ownerMemberId=None)) == (403, "access_denied")


async def test_member_of_another_business_cannot_be_assigned(owner, other_owner):
    response = await send_client_edit(owner, await create_client(owner), ownerMemberId=other_owner.member["id"])

    assert read_error(response) == (404, "not_found")


async def test_deleted_client_moves_to_the_deleted_list(owner):
    client = await create_client(owner)

    await owner.delete(f"/clients/{client['id']}")

    assert await owner.list_items("/clients") == []
    assert len(await owner.list_items("/clients", isDeleted=True)) == 1


async def test_deletion_keeps_signed_notes(owner, service):
    note = await create_signed_note(owner, await create_appointment(owner, service))

    await owner.delete(f"/clients/{note['clientId']}")

    assert await owner.list_items("/soap-notes") == [note]


async def test_deletion_keeps_future_appointments_by_default(owner, service):
    appointment = await create_appointment(owner, service)

    await owner.delete(f"/clients/{appointment['clientId']}")

    assert await get_appointment_status(owner, appointment) == "booked"


async def test_deletion_cancels_only_future_appointments_on_request(owner, service):
    past_appointment = await create_appointment(owner, service, startsAt=PAST_START)
    future_appointment = await create_appointment(owner, service, clientId=past_appointment["clientId"])

    await owner.delete(f"/clients/{past_appointment['clientId']}?cancelFutureAppointments=true")

    assert await get_appointment_status(owner, past_appointment) == "booked"
    assert await get_appointment_status(owner, future_appointment) == "cancelled"


async def test_partial_member_deletion_keeps_colleague_appointments(owner, partial_member, service):
    client = await create_client(partial_member)
    appointment = await create_appointment(owner, service, clientId=client["id"])

    await partial_member.delete(f"/clients/{client['id']}?cancelFutureAppointments=true")

    assert await get_appointment_status(owner, appointment) == "booked"


async def test_restored_client_counts_as_active(owner):
    client = await create_client(owner)
    await owner.delete(f"/clients/{client['id']}")

    await owner.post(f"/clients/{client['id']}/restore")

    assert read_json(await owner.get("/clients/counts")) == {"activeCount": 1, "deletedCount": 0}


async def test_partial_member_cannot_list_deleted_clients(partial_member):
    assert read_error(await partial_member.get("/clients", isDeleted=True)) == (403, "access_denied")
