import pytest

from app.intake_forms.alerts import format_answer_alert
from tests.support.actors import read_error, read_json
from tests.support.factories import create_appointment
from tests.support.intake_forms import create_form


async def get_reported_alerts(actor, client):
    return read_json(await actor.get(f"/clients/{client['id']}"))["reportedAlerts"]


async def send_alert_visibility(actor, form, *, shows_alerts):
    return await actor.put(f"/intake-forms/{form['id']}/alert-visibility", {"showsAlerts": shows_alerts})


@pytest.mark.parametrize("answer", ["", "None", "none.", "N/A", "No", "-"])
def test_negative_answer_is_not_flagged(answer):
    assert format_answer_alert("Allergies", answer) is None


def test_answer_that_starts_with_a_negative_is_flagged():
    assert format_answer_alert("Allergies", "No nuts") == "Allergies: No nuts"


def test_lines_of_an_answer_are_joined():
    assert format_answer_alert("Allergies", "Nuts,\r\n\r\nLatex.") == "Allergies: Nuts, Latex"


@pytest.mark.parametrize(
    ("fields", "expected_alerts"),
    [
        ({"focusAreas": ["Neck"], "pressure": "deep", "sessionNotes": "Relax"}, ""),
        ({"conditions": ["Diabetes"], "allergies": "Latex"}, "Allergies: Latex. Diabetes."),
        ({"medications": "Warfarin", "healthNotes": "Pacemaker"}, "Medication: Warfarin. Health notes: Pacemaker."),
        ({"pregnancy": "yes", "dueDate": "2027-10-03"}, "Pregnant, due Oct 3, 2027."),
        ({"pregnancy": "possibly", "avoidedAreas": ["Face", "Feet"]}, "Possibly pregnant. Avoid: face, feet."),
    ],
)
async def test_flagged_answers_become_reported_alerts(owner, client, fields, expected_alerts):
    await create_form(owner, client, **fields)

    assert await get_reported_alerts(owner, client) == expected_alerts


async def test_long_alert_says_that_it_is_shortened(owner, client):
    await create_form(owner, client, medications="Aspirin " * 100)

    assert (await get_reported_alerts(owner, client)).endswith("Aspirin… (more in the form).")


async def test_reported_alerts_flag_the_appointment(owner, service, client):
    await create_form(owner, client, allergies="Latex")

    assert (await create_appointment(owner, service, clientId=client["id"]))["hasMedicalAlerts"] is True


async def test_later_form_keeps_an_earlier_allergy(owner, client):
    await create_form(owner, client, allergies="Latex", conditions=["Diabetes"])

    await create_form(owner, client, allergies="None", conditions=["Diabetes"])

    assert await get_reported_alerts(owner, client) == "Diabetes.\nEarlier form, Jun 1, 2027 – Allergies: Latex."


async def test_staff_can_hide_the_alerts_of_a_form(owner, client):
    form = await create_form(owner, client, pregnancy="yes")

    await send_alert_visibility(owner, form, shows_alerts=False)

    assert await get_reported_alerts(owner, client) == ""


async def test_hidden_alert_returns_when_a_later_form_repeats_it(owner, client):
    await send_alert_visibility(owner, await create_form(owner, client, allergies="Latex"), shows_alerts=False)

    await create_form(owner, client, allergies="Latex", pressure="light")

    assert await get_reported_alerts(owner, client) == "Allergies: Latex."


async def test_partial_member_cannot_hide_the_alerts_of_a_colleagues_client(owner, partial_member, client):
    form = await create_form(owner, client, allergies="Latex")

    assert read_error(await send_alert_visibility(partial_member, form, shows_alerts=False)) == (403, "access_denied")
