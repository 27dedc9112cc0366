import asyncio
from datetime import timedelta

import pytest

from tests.support.actors import read_error, read_json, sign_up_owner
from tests.support.factories import create_appointment, create_booking, list_slots, update_business
from tests.support.payments import create_payment
from tests.support.times import build_instant


async def send_update(actor, **fields):
    return await actor.put(f"/businesses/{actor.business['id']}", fields)


async def get_booking_page(actor):
    return read_json(await actor.get("/booking-page"))


async def test_new_business_is_unpublished_and_unlisted(http_client):
    business = (await sign_up_owner(http_client)).business

    assert (business["isPublished"], business["directoryListed"]) == (False, False)


@pytest.mark.parametrize(("name", "expected_slug"), [("Zoë’s Körper & Co.", "zoes-korper-co"), ("按摩", "practice")])
async def test_slug_is_generated_from_the_name(http_client, name, expected_slug):
    assert (await sign_up_owner(http_client, name=name)).business["slug"] == expected_slug


async def test_record_can_be_sent_back_unchanged(owner):
    assert read_json(await send_update(owner, **owner.business)) == owner.business


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("slug", "Not a slug"), ("windowDays", 731), ("timeZone", "Mars/Base"), ("phone", "12"), ("payAtBooking", "full")],
)
async def test_invalid_value_is_reported_on_its_field(owner, field_name, value):
    assert list((await send_update(owner, **{field_name: value})).json()["fieldErrors"]) == [field_name]


async def test_currency_is_fixed_after_the_first_payment(owner, service):
    await create_payment(owner, await create_appointment(owner, service))

    assert read_error(await send_update(owner, currency="EUR")) == (422, "validation_failed")


async def test_partial_member_cannot_change_settings(partial_member):
    assert read_error(await send_update(partial_member, isPublished=False)) == (403, "access_denied")


async def test_another_business_cannot_be_changed(owner, other_owner):
    assert read_error(await other_owner.put(f"/businesses/{owner.business['id']}", {})) == (404, "not_found")


async def test_one_of_two_concurrent_claims_gets_a_slug(owner, other_owner):
    responses = await asyncio.gather(send_update(owner, slug="calm"), send_update(other_owner, slug="calm"))

    assert sorted(response.status_code for response in responses) == [200, 422]


async def test_former_slug_stays_reserved(owner, other_owner):
    await update_business(owner, slug="alder")

    assert read_error(await send_update(other_owner, slug="alder-street-bodywork")) == (422, "validation_failed")


async def test_business_can_return_to_its_former_slug(http_client, owner):
    await update_business(owner, slug="alder")

    await update_business(owner, slug="alder-street-bodywork")

    assert (await http_client.get("/book/alder-street-bodywork")).status_code == 200


async def test_public_api_accepts_a_former_slug(owner, service):
    read_json(await send_update(owner, slug="alder"))

    assert build_instant("10:00") in await list_slots(owner, service)


async def test_links_start_with_the_public_url(owner):
    expected_url = "https://effleur.example.com/book/alder-street-bodywork?source=facebook"

    assert (await get_booking_page(owner))["facebookUrl"] == expected_url


async def test_embed_snippet_escapes_the_business_name(owner):
    await update_business(owner, name='"><b>')

    assert 'title="Book at &quot;&gt;&lt;b&gt;"' in (await get_booking_page(owner))["embedSnippet"]


async def test_qr_code_is_a_png(http_client, owner):
    response = await http_client.get((await get_booking_page(owner))["qrCodePath"])

    assert response.content.startswith(b"\x89PNG")


async def test_monthly_count_omits_bookings_by_staff(owner, service):
    await create_booking(owner, service)
    await create_appointment(owner, service, startsAt=build_instant("14:00"))

    assert (await get_booking_page(owner))["monthlyBookingCount"] == 1


async def test_monthly_count_omits_bookings_made_last_month(clock, owner, service):
    clock.shift(timedelta(days=-2))
    await create_booking(owner, service)
    clock.shift(timedelta(days=2))

    assert (await get_booking_page(owner))["monthlyBookingCount"] == 0
