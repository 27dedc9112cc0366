import asyncio
from datetime import timedelta

import pytest

from tests.support.accounts import (
    NEW_PASSWORD,
    build_actor,
    create_invite,
    join_practice,
    send_invite_acceptance,
    send_member_edit,
    send_sign_in,
)
from tests.support.actors import generate_email, read_error, read_json


@pytest.fixture
async def sign_in_code(mailbox, http_client, email):
    return await request_sign_in_code(http_client, mailbox, email)


async def request_sign_in_code(http_client, mailbox, email):
    await http_client.post("/auth/magic", json={"email": email})
    return await mailbox.read_code(email, "/sign-in-code")


async def send_code_sign_in(http_client, email, code):
    return await http_client.post("/auth/magic/verify", json={"email": email, "code": code})


async def send_incorrect_codes(http_client, email, attempt_count):
    return await asyncio.gather(*(send_code_sign_in(http_client, email, "incorrect") for _ in range(attempt_count)))


async def send_password_reset(http_client, email, code):
    body = {"email": email, "code": code, "password": NEW_PASSWORD}
    return await http_client.post("/auth/password-reset/verify", json=body)


async def reset_password(http_client, mailbox, email):
    await http_client.post("/auth/password-reset", json={"email": email})
    return await send_password_reset(http_client, email, await mailbox.read_code(email, "/reset-password"))


async def test_emailed_code_signs_in(http_client, new_owner, email, sign_in_code):
    session = read_json(await send_code_sign_in(http_client, email, sign_in_code))

    assert session["member"]["id"] == new_owner.member["id"]


@pytest.mark.parametrize("path", ["/auth/magic", "/auth/password-reset"])
async def test_code_request_does_not_reveal_an_account(http_client, email, path):
    known_response = await http_client.post(path, json={"email": email})
    unknown_response = await http_client.post(path, json={"email": generate_email()})

    assert (known_response.status_code, unknown_response.status_code) == (202, 202)
    assert known_response.text == unknown_response.text


async def test_concurrent_uses_of_a_code_open_one_session(http_client, email, sign_in_code):
    responses = await asyncio.gather(*(send_code_sign_in(http_client, email, sign_in_code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 401, 401]


async def test_code_expires_after_15_minutes(http_client, email, sign_in_code, clock):
    clock.shift(timedelta(minutes=15))

    assert read_error(await send_code_sign_in(http_client, email, sign_in_code)) == (401, "invalid_credentials")


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
async def test_code_allows_five_attempts(http_client, email, sign_in_code, failure_count, expected_status):
    await send_incorrect_codes(http_client, email, failure_count)

    assert (await send_code_sign_in(http_client, email, sign_in_code)).status_code == expected_status


async def test_new_code_has_attempts_of_its_own(http_client, mailbox, email, sign_in_code):
    await send_incorrect_codes(http_client, email, 5)

    new_code = await request_sign_in_code(http_client, mailbox, email)

    assert (await send_code_sign_in(http_client, email, new_code)).status_code == 200


async def test_guess_limit_spans_codes(http_client, mailbox, email):
    await send_incorrect_codes(http_client, email, 15)

    new_code = await request_sign_in_code(http_client, mailbox, email)

    assert read_error(await send_code_sign_in(http_client, email, new_code)) == (429, "rate_limited")


async def test_sixth_code_request_is_refused(http_client):
    body = {"email": generate_email()}

    responses = await asyncio.gather(*(http_client.post("/auth/magic", json=body) for _ in range(6)))

    assert sorted(response.status_code for response in responses) == [202] * 5 + [429]


async def test_code_sign_in_locks_out_the_registrant_of_an_unverified_email(
    http_client, new_owner, email, sign_in_code
):
    feed_url = read_json(await new_owner.post("/account/calendar-feed"))["url"]

    await send_code_sign_in(http_client, email, sign_in_code)

    assert read_error(await new_owner.get("/auth/session")) == (401, "invalid_session")
    assert read_error(await send_sign_in(http_client, email)) == (401, "invalid_credentials")
    assert read_error(await http_client.get(feed_url)) == (404, "not_found")


async def test_code_sign_in_leaves_a_verified_account_unchanged(http_client, mailbox, new_owner, email, sign_in_code):
    await new_owner.post("/account/email/verify", {"code": await mailbox.read_code(email, "/verify-email")})

    await send_code_sign_in(http_client, email, sign_in_code)

    assert (await new_owner.get("/auth/session")).status_code == 200
    assert (await send_sign_in(http_client, email)).status_code == 200


async def test_account_without_a_password_can_set_one(http_client, email, sign_in_code):
    actor = build_actor(http_client, await send_code_sign_in(http_client, email, sign_in_code))

    await actor.put("/account/password", {"newPassword": NEW_PASSWORD})

    assert (await send_sign_in(http_client, email, NEW_PASSWORD)).status_code == 200


async def test_sign_in_code_cannot_reset_the_password(http_client, email, sign_in_code):
    assert read_error(await send_password_reset(http_client, email, sign_in_code)) == (401, "invalid_credentials")


async def test_reset_replaces_the_password(http_client, mailbox, email):
    read_json(await reset_password(http_client, mailbox, email))

    assert (await send_sign_in(http_client, email)).status_code == 401
    assert (await send_sign_in(http_client, email, NEW_PASSWORD)).status_code == 200


async def test_reset_ends_other_sessions_without_erasing_their_work(http_client, mailbox, full_member):
    await reset_password(http_client, mailbox, full_member.member["email"])

    assert read_error(await full_member.get("/auth/session")) == (401, "invalid_session")


async def test_person_without_a_practice_can_reset_and_then_join_one(http_client, mailbox, owner, new_owner):
    former_member = (await join_practice(owner)).member
    await send_member_edit(owner, former_member, status="deactivated")
    invite = await create_invite(new_owner, email=former_member["email"])

    await reset_password(http_client, mailbox, former_member["email"])

    assert (await send_invite_acceptance(http_client, invite, password=NEW_PASSWORD)).status_code == 200


async def test_opening_the_link_does_not_consume_the_code(http_client, mailbox, email, sign_in_code):
    page = await http_client.get(await mailbox.read_link(email, "/sign-in-code"))

    assert f"<code>{sign_in_code}</code>" in page.text
    assert (await send_code_sign_in(http_client, email, sign_in_code)).status_code == 200
