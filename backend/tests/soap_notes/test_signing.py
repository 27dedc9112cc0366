from uuid import uuid4

import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from tests.support.actors import read_error, read_json
from tests.support.soap_notes import create_note, send_addendum, send_note_edit, send_signature


async def test_one_section_is_enough_to_sign(owner, draft):
    assert read_json(await send_signature(owner, draft))["status"] == "signed"


async def test_note_with_blank_sections_cannot_be_signed(owner, appointment):
    note = await create_note(owner, appointment, subjective=" \n", bodyAreas=["neck"], pressure="firm")

    assert read_error(await send_signature(owner, note)) == (422, "validation_failed")


async def test_stale_version_cannot_be_signed(owner, draft):
    await send_note_edit(owner, draft, plan="Rest.")

    assert read_error(await send_signature(owner, draft)) == (409, "version_conflict")


async def test_only_the_author_can_sign(full_member, draft):
    assert read_error(await send_signature(full_member, draft)) == (403, "access_denied")


@pytest.mark.parametrize("base_content", [None, {}])
async def test_signed_note_cannot_be_edited(owner, signed_note, base_content):
    response = await send_note_edit(owner, signed_note, subjective="Changed.", baseContent=base_content)

    assert read_error(response) == (409, "note_signed")


async def test_signed_note_cannot_be_deleted(owner, signed_note):
    assert read_error(await owner.delete(f"/soap-notes/{signed_note['id']}")) == (409, "note_signed")


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE soap_notes SET subjective = 'Changed.'",
        "UPDATE soap_notes SET status = 'draft'",
        "UPDATE soap_notes SET addenda = '[]'",
        "DELETE FROM soap_notes",
    ],
)
async def test_database_refuses_to_change_a_signed_note(owner, signed_note, db_session, statement):
    await send_addendum(owner, signed_note)

    with pytest.raises(IntegrityError, match="has status=signed"):
        await db_session.execute(text(statement))


async def test_addendum_records_its_author_and_time(full_member, signed_note):
    [addendum] = read_json(await send_addendum(full_member, signed_note))["addenda"]

    assert (addendum["memberId"], addendum["memberName"]) == (full_member.member["id"], "Daniel Reyes")
    assert addendum["at"].startswith("2027-06-01T12:")


async def test_repeated_addendum_id_is_appended_once(owner, signed_note):
    addendum_id = str(uuid4())
    await send_addendum(owner, signed_note, id=addendum_id)

    assert len(read_json(await send_addendum(owner, signed_note, id=addendum_id))["addenda"]) == 1


async def test_blank_addendum_is_refused(owner, signed_note):
    assert read_error(await send_addendum(owner, signed_note, "  ")) == (422, "validation_failed")


async def test_draft_takes_no_addendum(owner, draft):
    assert read_error(await send_addendum(owner, draft)) == (409, "invalid_transition")
