import pytest

from app.core.dependencies import get_server_context
from tests.support.actors import read_error, read_json
from tests.support.messages import deliver_at, send_reminder_settings
from tests.support.times import build_instant


async def test_offsets_are_stored_without_duplicates(owner):
    await send_reminder_settings(owner, emailOffsetsMin=[60, 2880, 60])

    assert read_json(await owner.get("/reminder-settings"))["emailOffsetsMin"] == [2880, 60]


@pytest.mark.parametrize("offsets_min", [[0], [43_201], [1, 2, 3, 4, 5, 6]])
async def test_invalid_offsets_are_refused(owner, offsets_min):
    assert read_error(await send_reminder_settings(owner, smsOffsetsMin=offsets_min)) == (422, "validation_failed")


async def test_edited_template_applies_to_a_pending_reminder(context, clock, sent_sms, owner, appointment):
    await send_reminder_settings(owner, templates={"smsReminder": "{first_name}: {service}, {time}, 100%s"})

    await deliver_at(context, clock, build_instant("08:00"))

    assert sent_sms[0][1] == "Elena: Deep tissue, 10:00 AM, 100%s"


@pytest.mark.parametrize("template", ["{notes}", "{first_name.title}", "{{first_name}}", "{% if time %}", "{time", " "])
async def test_template_with_anything_but_named_placeholders_is_refused(owner, template):
    response = await send_reminder_settings(owner, templates={"emailReminder": template})

    assert list(response.json()["fieldErrors"]) == ["templates.emailReminder"]


async def test_partial_member_cannot_change_the_settings(partial_member):
    assert read_error(await send_reminder_settings(partial_member)) == (403, "access_denied")


async def test_settings_say_when_the_server_has_no_sms_gateway(app, monkeypatch, replace_adapters, owner):
    monkeypatch.setitem(app.dependency_overrides, get_server_context, lambda: replace_adapters(sms_sender=None))

    assert read_json(await owner.get("/reminder-settings"))["isSmsAvailable"] is False
