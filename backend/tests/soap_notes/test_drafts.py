import pytest

from app.soap_notes.merging import CONFLICT_SEPARATOR, merge_body_areas, merge_text
from tests.support.actors import read_error, read_json
from tests.support.factories import create_appointment, create_client, send_appointment_edit
from tests.support.soap_notes import create_note, send_note, send_note_edit


async def test_draft_is_listed_for_its_client(owner, draft):
    assert await owner.list_items("/soap-notes", clientId=draft["clientId"]) == [draft]


async def test_record_can_be_sent_back_with_a_change(owner, draft):
    note = read_json(await send_note_edit(owner, draft, bodyAreas=["left_calf"], pressure="firm"))

    assert (note["bodyAreas"], note["pressure"], note["version"]) == (["left_calf"], "firm", 2)


async def test_stale_version_without_base_content_is_a_conflict(owner, draft):
    await send_note_edit(owner, draft, plan="Rest.")

    assert read_error(await send_note_edit(owner, draft, plan="Stretch.")) == (409, "version_conflict")


async def test_note_about_the_appointments_previous_client_is_refused(owner, service):
    appointment = await create_appointment(owner, service)
    await send_appointment_edit(owner, appointment, clientId=(await create_client(owner))["id"])

    response = await send_note(owner, appointment, clientId=appointment["clientId"])

    assert list(response.json()["fieldErrors"]) == ["clientId"]


async def test_author_cannot_create_a_second_note_on_one_appointment(owner, appointment, draft):
    assert read_error(await send_note(owner, appointment)) == (409, "version_conflict")


async def test_concurrent_edits_of_different_sections_are_combined(owner, draft):
    await send_note_edit(owner, draft, plan="Rest.")

    note = read_json(await send_note_edit(owner, draft, objective="Tight.", baseContent=draft))

    assert (note["objective"], note["plan"]) == ("Tight.", "Rest.")


async def test_two_devices_creating_one_note_keep_both_texts(owner, appointment, draft):
    note = await create_note(owner, appointment, subjective="Headache.", baseContent={})

    assert (note["id"], note["subjective"]) == (draft["id"], f"Stiff neck.{CONFLICT_SEPARATOR}Headache.")


@pytest.mark.parametrize(
    ("base_text", "stored_parts", "edited_text", "expected_parts"),
    [
        ("Neck", ["Neck"], "Back", ["Back"]),
        ("Neck", ["Neck pain"], "Neck stiff", ["Neck pain", "Neck stiff"]),
        ("", ["Neck"], "Neck pain", ["Neck pain"]),
        ("Neck", ["Neck pain"], "", ["Neck pain"]),
        ("Back", ["Neck", "Back"], "Back pain", ["Neck", "Back pain"]),
        ("", ["Neck", "Back"], "Back", ["Neck", "Back"]),
    ],
    ids=["no_conflict", "conflict", "continuation", "deletion", "edit_after_merge", "repeated_edit"],
)
def test_text_merge_keeps_each_device_text_once(base_text, stored_parts, edited_text, expected_parts):
    merged_text = merge_text(base_text, CONFLICT_SEPARATOR.join(stored_parts), edited_text)

    assert merged_text.split(CONFLICT_SEPARATOR) == expected_parts


def test_body_area_merge_applies_the_changes_of_both_devices():
    assert merge_body_areas(["neck", "calf"], ["neck", "foot"], ["calf", "hand"]) == ["foot", "hand"]


async def test_note_cannot_move_to_another_appointment(owner, full_member, service, draft):
    other_appointment = await create_appointment(full_member, service)

    response = await send_note_edit(owner, draft, appointmentId=other_appointment["id"])

    assert read_error(response) == (422, "validation_failed")


async def test_author_can_delete_a_draft(owner, draft):
    await owner.delete(f"/soap-notes/{draft['id']}")

    assert await owner.list_items("/soap-notes") == []


async def test_full_member_can_read_a_colleague_note(full_member, draft):
    assert read_json(await full_member.get(f"/soap-notes/{draft['id']}")) == draft


async def test_full_member_cannot_edit_a_colleague_note(full_member, draft):
    assert read_error(await send_note_edit(full_member, draft)) == (403, "access_denied")


async def test_colleague_writes_a_separate_note_on_the_same_appointment(full_member, appointment, draft):
    assert (await create_note(full_member, appointment))["id"] != draft["id"]


async def test_partial_member_cannot_write_on_a_colleague_appointment(partial_member, appointment):
    assert read_error(await send_note(partial_member, appointment)) == (403, "access_denied")


async def test_reassignment_does_not_reveal_the_previous_member_note(owner, partial_member, appointment, draft):
    read_json(await send_appointment_edit(owner, appointment, memberId=partial_member.member["id"]))

    assert await partial_member.list_items("/soap-notes", clientId=draft["clientId"]) == []


async def test_note_of_another_business_is_not_found(other_owner, draft):
    assert read_error(await other_owner.get(f"/soap-notes/{draft['id']}")) == (404, "not_found")
