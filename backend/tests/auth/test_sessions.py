from datetime import timedelta

import pytest
from sqlalchemy import delete, func, select

from app.auth.expiry import purge_expired_credentials
from app.auth.models import AuthSession, EmailCode
from app.auth.user_agents import describe_browser
from tests.support.accounts import NEW_PASSWORD, build_actor, join_practice, send_member_edit, sign_in_again
from tests.support.actors import PASSWORD, read_error, read_json, sign_up_owner
from tests.support.races import commit_during_request


async def get_current_device(actor):
    return next(device for device in await actor.list_items("/account/devices") if device["isCurrent"])


async def test_reads_do_not_extend_a_session(new_owner, clock):
    clock.shift(timedelta(days=89))
    await new_owner.get("/auth/session")

    clock.shift(timedelta(days=1))

    assert read_error(await new_owner.get("/auth/session")) == (401, "invalid_session")


async def test_renewal_extends_a_session(new_owner, clock):
    clock.shift(timedelta(days=89))
    await new_owner.post("/auth/session/renew", {})

    clock.shift(timedelta(days=89))

    assert (await new_owner.get("/auth/session")).status_code == 200


async def test_renewal_names_the_device(new_owner):
    await new_owner.post("/auth/session/renew", {"deviceName": "Pixel 9"})

    assert (await get_current_device(new_owner))["name"] == "Pixel 9"


@pytest.mark.parametrize(
    ("user_agent", "expected_name"),
    [
        ("Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) Chrome/140.0 Safari/537.36", "Chrome on Mac"),
        ("Mozilla/5.0 (Windows NT 10.0) Chrome/140.0 Safari/537.36 Edg/140.0", "Edge on Windows"),
        ("Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) Mobile Safari/604.1", "Safari on iPhone"),
        ("Effleur/1 CFNetwork/1568 Darwin/24.0.0", None),
    ],
)
def test_browser_is_named_from_its_user_agent(user_agent, expected_name):
    assert describe_browser(user_agent) == expected_name


async def test_remote_sign_out_revokes_only_that_device(new_owner):
    lost_phone = await sign_in_again(new_owner)

    await new_owner.delete(f"/account/devices/{(await get_current_device(lost_phone))['id']}")

    assert read_error(await lost_phone.get("/auth/session")) == (401, "session_revoked")
    assert len(await new_owner.list_items("/account/devices")) == 1


async def test_revocation_outlasts_a_password_change(new_owner):
    lost_phone = await sign_in_again(new_owner)
    await new_owner.delete(f"/account/devices/{(await get_current_device(lost_phone))['id']}")

    await new_owner.put("/account/password", {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD})

    assert read_error(await lost_phone.get("/auth/session")) == (401, "session_revoked")


async def test_device_of_another_account_cannot_be_signed_out(owner, full_member):
    response = await owner.delete(f"/account/devices/{(await get_current_device(full_member))['id']}")

    assert read_error(response) == (404, "not_found")


async def test_sign_up_with_an_existing_account_adds_a_business(http_client, email):
    actor = await sign_up_owner(http_client, email, name="Birch Studio")

    memberships = read_json(await actor.get("/account"))["memberships"]

    assert [membership["businessName"] for membership in memberships] == ["Birch Studio", "Alder Street Bodywork"]


async def test_switching_replaces_the_session(http_client, new_owner, email):
    actor = await sign_up_owner(http_client, email, name="Birch Studio")

    session = read_json(await actor.post("/auth/session/switch", {"memberId": new_owner.member["id"]}))

    assert session["business"]["id"] == new_owner.business["id"]
    assert read_error(await actor.get("/auth/session")) == (401, "invalid_session")


async def test_sign_in_selects_the_membership_used_last(http_client, new_owner, email):
    actor = await sign_up_owner(http_client, email, name="Birch Studio")
    await actor.post("/auth/session/switch", {"memberId": new_owner.member["id"]})

    assert (await sign_in_again(actor)).business["id"] == new_owner.business["id"]


async def test_sign_in_skips_a_deactivated_membership(owner, new_owner, email):
    actor = await join_practice(owner, email=email)
    await send_member_edit(owner, actor.member, status="deactivated")

    assert (await sign_in_again(actor)).business["id"] == new_owner.business["id"]


async def test_switching_to_a_colleagues_membership_is_refused(owner, partial_member):
    response = await partial_member.post("/auth/session/switch", {"memberId": owner.member["id"]})

    assert read_error(response) == (404, "not_found")


@pytest.mark.parametrize("model", [AuthSession, EmailCode])
async def test_purge_deletes_only_expired_rows(http_client, context, db_session, new_owner, clock, model):
    clock.shift(timedelta(days=90))
    await sign_up_owner(http_client)

    await purge_expired_credentials(context)

    assert await db_session.scalar(select(func.count()).select_from(model)) == 1


async def test_switch_cannot_outlast_the_end_of_its_session(db_session, new_owner):
    await db_session.execute(delete(AuthSession))
    request = new_owner.post("/auth/session/switch", {"memberId": new_owner.member["id"]})

    assert read_error(await commit_during_request(db_session, request)) == (401, "invalid_session")


async def test_remote_sign_out_reaches_a_device_that_has_switched_since_it_was_listed(http_client, new_owner):
    lost_phone = await sign_in_again(new_owner)
    device = await get_current_device(lost_phone)
    response = await lost_phone.post("/auth/session/switch", {"memberId": new_owner.member["id"]})

    await new_owner.delete(f"/account/devices/{device['id']}")

    assert read_error(await build_actor(http_client, response).get("/auth/session")) == (401, "session_revoked")
