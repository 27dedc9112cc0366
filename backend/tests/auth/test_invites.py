import asyncio
from datetime import timedelta

import pytest

from tests.support.accounts import (
    NEW_PASSWORD,
    create_invite,
    send_invite,
    send_invite_acceptance,
    send_member_edit,
    send_sign_in,
)
from tests.support.actors import generate_email, read_error, read_json
from tests.support.factories import create_service


async def test_accepting_an_invite_activates_the_member(http_client, new_owner):
    invite = await create_invite(new_owner, role="full")

    session = read_json(await send_invite_acceptance(http_client, invite, displayName="Noor H."))

    expected_fields = {"id": invite["id"], "status": "active", "role": "full", "displayName": "Noor H."}
    assert session["member"].items() >= expected_fields.items()


async def test_invite_email_carries_the_token(new_owner, mailbox):
    invite = await create_invite(new_owner)

    assert await mailbox.read_code(invite["email"], "/invite") == invite["inviteToken"]


async def test_member_list_omits_the_token(new_owner):
    invite = await create_invite(new_owner)

    assert invite["inviteToken"] not in (await new_owner.get("/members")).text


async def test_typed_token_ignores_case_and_separators(http_client, new_owner):
    invite = await create_invite(new_owner)
    typed_token = invite["inviteToken"].lower().replace("-", " ")

    preview = read_json(await http_client.post("/auth/invite/preview", json={"inviteToken": typed_token}))

    assert preview["businessName"] == "Alder Street Bodywork"


async def test_concurrent_acceptances_open_one_session(http_client, owner, email):
    invite = await create_invite(owner, email=email)

    responses = await asyncio.gather(*(send_invite_acceptance(http_client, invite) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 401, 401]


async def test_invite_expires_after_seven_days(http_client, new_owner, clock):
    invite = await create_invite(new_owner)

    clock.shift(timedelta(days=7))

    assert read_error(await send_invite_acceptance(http_client, invite)) == (401, "invalid_credentials")


async def test_token_alone_does_not_open_an_existing_account(http_client, owner, email):
    invite = await create_invite(owner, email=email)

    response = await send_invite_acceptance(http_client, invite, password=NEW_PASSWORD)

    assert read_error(response) == (401, "invalid_credentials")
    assert (await send_sign_in(http_client, email)).status_code == 200


async def test_signed_in_account_accepts_without_its_password(owner, new_owner, email):
    invite = await create_invite(owner, email=email)

    session = read_json(await new_owner.post("/auth/invite/join", invite))

    assert (session["business"]["id"], session["member"]["userId"]) == (
        owner.business["id"],
        new_owner.member["userId"],
    )


async def test_session_of_another_email_cannot_accept(owner, new_owner):
    invite = await create_invite(owner)

    assert read_error(await new_owner.post("/auth/invite/join", invite)) == (403, "access_denied")


async def test_resending_replaces_the_token(http_client, new_owner):
    first_invite = await create_invite(new_owner)

    second_invite = read_json(await new_owner.post(f"/members/{first_invite['id']}/invite"))

    assert (await send_invite_acceptance(http_client, first_invite)).status_code == 401
    assert (await send_invite_acceptance(http_client, second_invite)).status_code == 200


async def test_active_member_cannot_be_sent_an_invite(owner, full_member):
    response = await full_member.post(f"/members/{owner.member['id']}/invite")

    assert read_error(response) == (409, "invalid_transition")


async def test_correcting_the_address_replaces_the_token(http_client, new_owner):
    first_invite = await create_invite(new_owner)

    second_invite = read_json(await send_member_edit(new_owner, first_invite, email=generate_email()))

    assert (await send_invite_acceptance(http_client, first_invite)).status_code == 401
    assert (await send_invite_acceptance(http_client, second_invite)).status_code == 200


async def test_repeating_the_upsert_sends_no_second_invite(new_owner, mailbox):
    invite = await create_invite(new_owner)

    read_json(await new_owner.put(f"/members/{invite['id']}", invite))

    assert len(await mailbox.list_bodies(invite["email"])) == 1


async def test_revoked_invite_cannot_be_accepted(http_client, new_owner):
    invite = await create_invite(new_owner)

    await new_owner.delete(f"/members/{invite['id']}/invite")

    assert read_error(await send_invite_acceptance(http_client, invite)) == (401, "invalid_credentials")


@pytest.mark.parametrize("fields", [{"status": "deactivated"}, {"role": "partial"}])
async def test_invite_expires_when_its_sender_loses_full_access(http_client, owner, full_member, fields):
    invite = await create_invite(full_member, role="full")

    await send_member_edit(owner, full_member.member, **fields)

    assert read_error(await send_invite_acceptance(http_client, invite)) == (401, "invalid_credentials")


async def test_revoking_removes_the_invitee_from_services(new_owner):
    invite = await create_invite(new_owner)
    await create_service(new_owner, memberIds=[new_owner.member["id"], invite["id"]])

    await new_owner.delete(f"/members/{invite['id']}/invite")

    assert (await new_owner.list_items("/services"))[0]["memberIds"] == [new_owner.member["id"]]


async def test_email_of_a_colleague_cannot_be_invited(new_owner, email):
    response = await send_invite(new_owner, email=email.upper())

    assert response.json()["fieldErrors"] == {"email": "This person is already on your staff."}


async def test_invites_above_the_daily_limit_are_refused(new_owner, monkeypatch):
    monkeypatch.setattr("app.members.invites.MAX_DAILY_INVITE_COUNT", 1)
    await create_invite(new_owner)

    assert read_error(await send_invite(new_owner)) == (429, "rate_limited")
