from uuid import uuid4

import pytest
from sqlalchemy import update

from app.businesses.locking import lock_business
from app.members.models import Member
from tests.support.accounts import create_invite, join_practice, send_invite, send_member_edit, send_sign_in
from tests.support.actors import generate_email, read_error, read_json
from tests.support.factories import create_appointment, create_service, list_slots, update_status
from tests.support.races import commit_during_request
from tests.support.times import build_instant


@pytest.fixture
async def partial_service(owner, partial_member):
    return await create_service(owner, memberIds=[partial_member.member["id"]])


async def test_invite_requires_an_email_a_name_and_a_role(owner):
    response = await owner.put(f"/members/{uuid4()}", {})

    assert list(response.json()["fieldErrors"]) == ["email", "displayName", "role"]


async def test_invitee_gets_an_unused_color(owner):
    assert (await create_invite(owner))["color"] != owner.member["color"]


async def test_partial_member_cannot_invite(partial_member):
    assert read_error(await send_invite(partial_member)) == (403, "access_denied")


async def test_second_owner_cannot_be_invited(owner):
    assert read_error(await send_invite(owner, role="owner")) == (403, "access_denied")


async def test_record_can_be_sent_back_as_received(owner):
    assert read_json(await owner.put(f"/members/{owner.member['id']}", owner.member)).items() >= owner.member.items()


async def test_partial_member_edits_their_own_profile(partial_member):
    profile = {"displayName": "Priya S.", "biography": "Reflexology.", "licenseNumber": "LMT 1", "color": "#1D4ED8"}

    await send_member_edit(partial_member, partial_member.member, **profile)

    assert (await partial_member.list_items("/members"))[0].items() >= profile.items()


@pytest.mark.parametrize("fields", [{"role": "full"}, {"status": "deactivated"}])
async def test_member_cannot_change_their_own_access(partial_member, fields):
    response = await send_member_edit(partial_member, partial_member.member, **fields)

    assert read_error(response) == (403, "access_denied")


@pytest.mark.parametrize("fields", [{"displayName": "Maya"}, {"role": "partial"}, {"status": "deactivated"}])
async def test_full_member_cannot_change_the_owner(owner, full_member, fields):
    assert read_error(await send_member_edit(full_member, owner.member, **fields)) == (403, "access_denied")


async def test_member_of_another_business_cannot_be_edited(owner, other_owner):
    assert read_error(await send_member_edit(other_owner, owner.member, displayName="Maya")) == (404, "not_found")


async def test_email_of_a_member_with_an_account_is_read_only(owner, full_member):
    member = read_json(await send_member_edit(owner, full_member.member, email=generate_email()))

    assert member["email"] == full_member.member["email"]


async def test_role_change_applies_to_the_open_session(owner, full_member):
    await send_member_edit(owner, full_member.member, role="partial")

    assert read_error(await send_invite(full_member)) == (403, "access_denied")


async def test_deactivation_revokes_sessions(owner, partial_member):
    await send_member_edit(owner, partial_member.member, status="deactivated")

    assert read_error(await partial_member.get("/auth/session")) == (401, "session_revoked")


async def test_deactivated_member_is_told_that_they_have_no_practice(http_client, owner):
    member = (await join_practice(owner)).member
    await send_member_edit(owner, member, status="deactivated")

    response = await send_sign_in(http_client, member["email"])

    assert (response.status_code, response.json()["reason"]) == (401, "no_active_membership")


async def test_deactivation_removes_online_slots(owner, partial_member, partial_service):
    await send_member_edit(owner, partial_member.member, status="deactivated")

    assert await list_slots(owner, partial_service) == []


async def test_reactivation_allows_a_new_session_only(http_client, owner):
    actor = await join_practice(owner)
    await send_member_edit(owner, actor.member, status="deactivated")

    await send_member_edit(owner, actor.member, status="active")

    assert read_error(await actor.get("/auth/session")) == (401, "session_revoked")
    assert (await send_sign_in(http_client, actor.member["email"])).status_code == 200


async def test_workload_counts_future_booked_appointments(owner, service):
    await create_appointment(owner, service)
    await update_status(owner, await create_appointment(owner, service, startsAt=build_instant("13:00")), "cancelled")

    assert read_json(await owner.get(f"/members/{owner.member['id']}/workload")) == {"futureAppointmentCount": 1}


async def test_revoking_the_invite_of_a_member_with_records_deactivates_them(owner, partial_member, partial_service):
    await create_appointment(partial_member, partial_service)
    await partial_member.post("/account/delete", {})
    await send_member_edit(owner, partial_member.member, status="active")

    response = await owner.delete(f"/members/{partial_member.member['id']}/invite")

    assert (response.status_code, (await owner.list_items("/members"))[1]["status"]) == (204, "deactivated")


@pytest.mark.parametrize(("max_daily_booked_min", "has_slots"), [(119, False), (120, True), (None, True)])
async def test_online_slots_respect_the_daily_limit(owner, service, max_daily_booked_min, has_slots):
    await create_appointment(owner, service)

    await send_member_edit(owner, owner.member, maxDailyBookedMin=max_daily_booked_min)

    assert bool(await list_slots(owner, service)) is has_slots


@pytest.mark.parametrize(
    ("column_values", "expected_error"),
    [({"status": "deactivated"}, (401, "session_revoked")), ({"role": "partial"}, (403, "access_denied"))],
)
async def test_invite_that_waits_for_its_senders_loss_of_access_is_refused(
    db_session, full_member, column_values, expected_error
):
    await lock_business(db_session, full_member.business["id"])
    await db_session.execute(update(Member).filter_by(id=full_member.member["id"]).values(column_values))

    response = await commit_during_request(db_session, send_invite(full_member, role="full"))

    assert read_error(response) == expected_error
