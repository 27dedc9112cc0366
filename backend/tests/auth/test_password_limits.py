import asyncio
from datetime import timedelta

from tests.support.accounts import send_sign_in
from tests.support.actors import build_sign_up_body, generate_email, read_error


async def send_incorrect_passwords(http_client, email, attempt_count):
    return await asyncio.gather(*(send_sign_in(http_client, email, "incorrect") for _ in range(attempt_count)))


async def test_concurrent_guesses_at_an_unknown_email_are_limited_to_ten(http_client):
    responses = await send_incorrect_passwords(http_client, generate_email(), 12)

    assert sorted(response.status_code for response in responses) == [401] * 10 + [429] * 2


async def test_sign_up_shares_the_limit_of_sign_in(http_client, email):
    await send_incorrect_passwords(http_client, email, 10)

    response = await http_client.post("/auth/signup", json=build_sign_up_body(email))

    assert read_error(response) == (429, "rate_limited")


async def test_limit_ends_after_15_minutes(http_client, email, clock):
    await send_incorrect_passwords(http_client, email, 10)

    clock.shift(timedelta(minutes=15))

    assert (await send_sign_in(http_client, email)).status_code == 200


async def test_correct_password_resets_the_count(http_client, email):
    await send_incorrect_passwords(http_client, email, 9)

    await send_sign_in(http_client, email)

    assert (await send_sign_in(http_client, email)).status_code == 200


async def test_guesses_at_different_emails_share_the_limit_of_their_ip_address(http_client, context, monkeypatch):
    monkeypatch.setattr(context.settings, "public_rate_limit", "1/minute")
    await send_sign_in(http_client, generate_email())

    assert read_error(await send_sign_in(http_client, generate_email())) == (429, "rate_limited")


async def test_refusal_does_not_reveal_an_account(http_client, email):
    known_response = await send_sign_in(http_client, email, "incorrect")
    unknown_response = await send_sign_in(http_client, generate_email(), "incorrect")

    assert known_response.json() == unknown_response.json()
