from tests.support.accounts import NEW_PASSWORD, join_practice, send_sign_in, sign_in_again
from tests.support.actors import PASSWORD, generate_email, read_error, read_json


async def send_verification(actor, mailbox, email):
    return await actor.post("/account/email/verify", {"code": await mailbox.read_code(email, "/verify-email")})


async def send_email_correction(actor, email, password=PASSWORD):
    return await actor.put("/account/email", {"email": email, "currentPassword": password})


async def send_password_update(actor, current_password=PASSWORD):
    return await actor.put("/account/password", {"currentPassword": current_password, "newPassword": NEW_PASSWORD})


async def test_sign_up_code_verifies_the_email(new_owner, mailbox, email):
    await send_verification(new_owner, mailbox, email)

    assert read_json(await new_owner.get("/account"))["isEmailVerified"] is True


async def test_accepting_an_invite_does_not_verify_the_email(new_owner):
    actor = await join_practice(new_owner)

    assert read_json(await actor.get("/account"))["isEmailVerified"] is False


async def test_resent_code_verifies_the_email(new_owner, mailbox, email):
    await mailbox.list_bodies(email)

    await new_owner.post("/account/email/code")

    assert len(await mailbox.list_bodies(email)) == 2
    assert (await send_verification(new_owner, mailbox, email)).status_code == 204


async def test_corrected_email_signs_in(http_client, new_owner):
    corrected_email = generate_email()

    await send_email_correction(new_owner, corrected_email)

    assert read_json(await send_sign_in(http_client, corrected_email))["member"]["email"] == corrected_email


async def test_only_the_new_addresses_code_verifies_a_corrected_email(new_owner, mailbox, email):
    corrected_email = generate_email()

    await send_email_correction(new_owner, corrected_email)

    assert (await send_verification(new_owner, mailbox, email)).status_code == 401
    assert (await send_verification(new_owner, mailbox, corrected_email)).status_code == 204


async def test_correction_requires_the_password(new_owner):
    response = await send_email_correction(new_owner, generate_email(), "incorrect")

    assert list(response.json()["fieldErrors"]) == ["currentPassword"]


async def test_verified_email_cannot_be_corrected(new_owner, mailbox, email):
    await send_verification(new_owner, mailbox, email)

    assert read_error(await send_email_correction(new_owner, generate_email())) == (409, "invalid_transition")


async def test_email_of_another_account_cannot_be_taken(owner, email):
    response = await send_email_correction(owner, email)

    assert list(response.json()["fieldErrors"]) == ["email"]


async def test_password_change_requires_the_current_password(new_owner):
    response = await send_password_update(new_owner, "")

    assert response.json()["fieldErrors"] == {"currentPassword": "That isn’t your password."}


async def test_password_change_ends_only_the_other_sessions(new_owner):
    other_device = await sign_in_again(new_owner)

    await send_password_update(new_owner)

    assert read_error(await other_device.get("/auth/session")) == (401, "invalid_session")
    assert (await new_owner.get("/auth/session")).status_code == 200
