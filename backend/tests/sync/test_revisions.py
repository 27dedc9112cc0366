from uuid import uuid4

import pytest

from tests.support.actors import read_error, read_json
from tests.support.factories import create_appointment, create_client, create_service, update_status
from tests.support.intake_forms import create_form
from tests.support.payments import create_payment
from tests.support.times import build_instant


async def get_revisions(actor):
    return read_json(await actor.get("/sync/revisions"))


async def list_changed_keys(actor, previous_revisions, field_name):
    revisions = (await get_revisions(actor))[field_name]
    return [key for key, revision in revisions.items() if previous_revisions[field_name].get(key) != revision]


async def test_client_edit_changes_only_its_partition(owner):
    client = await create_client(owner)
    previous_revisions = await get_revisions(owner)

    await owner.put(f"/clients/{client['id']}", client | {"medicalAlerts": "Warfarin"})

    assert await list_changed_keys(owner, previous_revisions, "clientPartitions") == [client["id"][0]]


async def test_client_deletion_changes_its_partition(owner):
    client = await create_client(owner)
    previous_revisions = await get_revisions(owner)

    await owner.delete(f"/clients/{client['id']}")

    assert await list_changed_keys(owner, previous_revisions, "clientPartitions") == [client["id"][0]]


async def test_import_that_merges_changes_the_partition(owner):
    client = await create_client(owner, email="elena@example.com")
    previous_revisions = await get_revisions(owner)
    row = {"firstName": "Elena", "email": "elena@example.com", "notes": "Prefers mornings"}

    await owner.post("/clients/import", {"rows": [row], "duplicateStrategy": "merge"})

    assert await list_changed_keys(owner, previous_revisions, "clientPartitions") == [client["id"][0]]


async def test_booking_with_a_partial_member_changes_their_partition(owner, partial_member):
    service = await create_service(owner, memberIds=[partial_member.member["id"]])
    client = await create_client(owner)
    previous_revisions = await get_revisions(partial_member)

    await create_appointment(owner, service, clientId=client["id"], memberId=partial_member.member["id"])

    assert await list_changed_keys(partial_member, previous_revisions, "clientPartitions") == [client["id"][0]]


async def test_partition_has_the_same_record_as_the_detail(owner):
    client = await create_client(owner)

    assert await owner.list_items(f"/sync/clients/{client['id'][0]}") == [client]


async def test_partition_omits_a_colleagues_client(owner, partial_member):
    client = await create_client(owner)

    assert await partial_member.list_items(f"/sync/clients/{client['id'][0]}") == []


async def test_partition_omits_another_business(owner, other_owner):
    client = await create_client(owner)

    assert await other_owner.list_items(f"/sync/clients/{client['id'][0]}") == []


@pytest.mark.parametrize("partition", ["g", "00", "%00"])
async def test_invalid_partition_is_refused(owner, partition):
    assert read_error(await owner.get(f"/sync/clients/{partition}")) == (422, "validation_failed")


async def test_note_changes_only_its_clients_revision(owner, service):
    appointment = await create_appointment(owner, service)
    await create_appointment(owner, service, startsAt=build_instant("12:00"))
    previous_revisions = await get_revisions(owner)

    await owner.put(f"/soap-notes/{uuid4()}", {"appointmentId": appointment["id"], "version": 0, "plan": "Rest"})

    assert await list_changed_keys(owner, previous_revisions, "upcomingClients") == [appointment["clientId"]]


async def test_intake_form_changes_only_its_clients_revision(owner, service):
    client = await create_client(owner)
    await create_appointment(owner, service, clientId=client["id"])
    await create_appointment(owner, service, startsAt=build_instant("12:00"))
    await create_form(owner, client)
    previous_revisions = await get_revisions(owner)

    await create_form(owner, client, allergies="Latex")

    assert await list_changed_keys(owner, previous_revisions, "intakeForms") == [client["id"]]


async def test_status_change_changes_its_clients_revision(owner, service):
    appointment = await create_appointment(owner, service)
    previous_revisions = await get_revisions(owner)

    await update_status(owner, appointment, "checked_in")

    assert await list_changed_keys(owner, previous_revisions, "upcomingClients") == [appointment["clientId"]]


async def test_payment_changes_its_clients_revision(owner, service):
    appointment = await create_appointment(owner, service)
    previous_revisions = await get_revisions(owner)

    await create_payment(owner, appointment)

    assert await list_changed_keys(owner, previous_revisions, "upcomingClients") == [appointment["clientId"]]


async def test_client_booked_in_two_weeks_is_not_upcoming(owner, service):
    await create_appointment(owner, service, startsAt=build_instant("10:00", "2027-06-15"))

    assert (await get_revisions(owner))["upcomingClients"] == {}


async def test_colleagues_client_is_not_upcoming_for_a_partial_member(owner, service, partial_member):
    await create_appointment(owner, service)

    assert (await get_revisions(partial_member))["upcomingClients"] == {}
