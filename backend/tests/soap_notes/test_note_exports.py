import pytest

from tests.support.actors import read_error
from tests.support.documents import read_pdf_text
from tests.support.factories import create_appointment, create_client
from tests.support.soap_notes import create_signed_note, send_addendum
from tests.support.times import MONDAY, build_instant


async def export_text(actor, note, **params):
    response = await actor.get("/soap-notes/export", clientId=note["clientId"], **params)
    return read_pdf_text(response.content)


async def test_export_prints_addenda_with_their_author(owner, signed_note):
    await send_addendum(owner, signed_note)

    assert "Sore the next day. Maya Okafor" in await export_text(owner, signed_note)


async def test_export_prints_latin_greek_and_cyrillic_names(owner, service):
    client = await create_client(owner, firstName="Łucja Νίκη", lastName="Жукова")
    note = await create_signed_note(owner, await create_appointment(owner, service, clientId=client["id"]))

    assert "Łucja Νίκη Жукова" in await export_text(owner, note)


async def test_export_marks_a_character_that_the_font_lacks(owner, appointment):
    note = await create_signed_note(owner, appointment, subjective="Felt 🙂 after.")

    assert "Felt \N{REPLACEMENT CHARACTER} after." in await export_text(owner, note)


async def test_export_prints_charting_arrows(owner, appointment):
    note = await create_signed_note(owner, appointment, subjective="Pain ↓ after.")

    assert "↓" in await export_text(owner, note)


async def test_export_prints_markup_literally(owner, appointment):
    note = await create_signed_note(owner, appointment, subjective="Pain <3 & <b>improving")

    assert "Pain <3 & <b>improving" in await export_text(owner, note)


@pytest.mark.parametrize("separator", [" ", "\n"])
async def test_section_longer_than_a_page_is_printed_whole(owner, appointment, separator):
    note = await create_signed_note(owner, appointment, subjective=separator.join(["Tender along the spine."] * 300))

    assert (await export_text(owner, note)).count("Tender") == 300


async def test_date_range_is_inclusive_in_the_business_time_zone(owner, service):
    late_appointment = await create_appointment(owner, service, startsAt=build_instant("22:00"), overrideConflict=True)
    next_appointment = await create_appointment(
        owner, service, clientId=late_appointment["clientId"], startsAt=build_instant("10:00", "2027-06-08")
    )
    note = await create_signed_note(owner, late_appointment)
    await create_signed_note(owner, next_appointment)

    assert "1 signed note June 7, 2027" in await export_text(owner, note, startDate=MONDAY, endDate=MONDAY)


async def test_drafts_are_not_exported(owner, draft):
    assert read_error(await owner.get("/soap-notes/export", clientId=draft["clientId"])) == (422, "validation_failed")


async def test_partial_member_exports_only_their_own_notes(owner, partial_member, service, signed_note):
    own_appointment = await create_appointment(
        owner, service, clientId=signed_note["clientId"], memberId=partial_member.member["id"]
    )
    own_note = await create_signed_note(partial_member, own_appointment, subjective="Sore feet.")

    assert "Stiff neck." not in await export_text(partial_member, own_note)
