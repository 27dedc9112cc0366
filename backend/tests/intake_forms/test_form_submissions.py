import asyncio
from datetime import timedelta

import pytest

from app.intake_forms.questions import DEFAULT_CONSENT_TEXT
from tests.support.actors import read_error, read_json
from tests.support.factories import create_appointment, create_service, update_business
from tests.support.intake_forms import create_form, list_forms, submit_form
from tests.support.pages import list_input_values, read_text

ANSWERS = {
    "conditions": ["Diabetes", "Arthritis"],
    "healthNotes": "Knee surgery in May",
    "medications": "Metformin",
    "allergies": "Almond oil",
    "pregnancy": "yes",
    "dueDate": "2027-10-03",
    "focusAreas": ["Neck", "Shoulders"],
    "avoidedAreas": ["Feet"],
    "pressure": "firm",
    "sessionNotes": "Better sleep",
    "emergencyName": "Luis, brother",
    "emergencyPhone": "+12025550123",
    "signature": "Elena M. Ruiz",
}


async def test_every_answer_is_stored(owner, client):
    form = await create_form(owner, client, **ANSWERS)

    assert {name: form[name] for name in ANSWERS} == ANSWERS


async def test_submission_dates_the_client(owner, client):
    form = await create_form(owner, client)

    assert read_json(await owner.get(f"/clients/{client['id']}"))["intakeSubmittedAt"] == form["createdAt"]


async def test_submission_does_not_conflict_with_an_open_client_edit(owner, client):
    await create_form(owner, client, allergies="Latex")

    edited_client = read_json(await owner.put(f"/clients/{client['id']}", client | {"notes": "Likes quiet."}))

    assert edited_client["reportedAlerts"] == "Allergies: Latex."


async def test_concurrent_double_submit_stores_one_form(http_client, owner, client, form_url):
    await asyncio.gather(submit_form(http_client, form_url, **ANSWERS), submit_form(http_client, form_url, **ANSWERS))

    assert len(await list_forms(owner, client)) == 1


async def test_changed_answers_are_appended(http_client, owner, client, form_url):
    await submit_form(http_client, form_url, allergies="Latex")

    await submit_form(http_client, form_url, allergies="Nuts")

    assert [form["allergies"] for form in await list_forms(owner, client)] == ["Nuts", "Latex"]


async def test_identical_form_on_a_later_day_is_appended(clock, http_client, owner, client, form_url):
    await submit_form(http_client, form_url)
    clock.shift(timedelta(days=1))

    await submit_form(http_client, form_url)

    assert len(await list_forms(owner, client)) == 2


async def test_form_keeps_the_consent_text_that_was_signed(owner, client):
    await create_form(owner, client)

    await update_business(owner, consentText="New terms.")

    assert (await list_forms(owner, client))[0]["consentText"] == DEFAULT_CONSENT_TEXT


async def test_custom_consent_text_is_signed(http_client, owner, client, form_url):
    await update_business(owner, consentText="New terms.")
    [consent_hash] = list_input_values(await http_client.get(form_url), "consentHash")

    form = await create_form(owner, client, consentHash=consent_hash)

    assert form["consentText"] == "New terms."


async def test_consent_text_that_changed_meanwhile_must_be_read_again(http_client, owner, form_url):
    await update_business(owner, consentText="New terms.")

    assert "This text has just been updated." in read_text(await submit_form(http_client, form_url))


async def test_blank_consent_text_falls_back_to_the_default(owner):
    await update_business(owner, consentText=" \n")

    assert read_json(await owner.get("/intake-settings"))["consentText"] == DEFAULT_CONSENT_TEXT


@pytest.mark.parametrize(
    "fields",
    [
        {"hasConsented": ""},
        {"signature": "  "},
        {"pregnancy": ""},
        {"dueDate": "2027-10-03"},
        {"emergencyPhone": "555"},
        {"conditions": ["Unlisted"]},
        {"allergies": "\x00"},
        {"medications": "a" * 2001},
    ],
)
async def test_invalid_form_is_not_stored(http_client, owner, client, form_url, fields):
    response = await submit_form(http_client, form_url, **fields)

    assert (response.status_code, await list_forms(owner, client)) == (422, [])


async def test_invalid_form_keeps_the_typed_answers_as_text(http_client, form_url):
    response = await submit_form(http_client, form_url, signature="", allergies="</textarea>Almond")

    assert "&lt;/textarea&gt;Almond</textarea>" in response.text


async def test_partial_member_reads_the_forms_of_their_client(owner, partial_member, client):
    form = await create_form(owner, client)
    service = await create_service(owner, memberIds=[partial_member.member["id"]])
    await create_appointment(owner, service, clientId=client["id"], memberId=partial_member.member["id"])

    assert await list_forms(partial_member, client) == [form]


async def test_partial_member_cannot_read_the_forms_of_a_colleagues_client(partial_member, client):
    assert read_error(await partial_member.get("/intake-forms", clientId=client["id"])) == (403, "access_denied")
