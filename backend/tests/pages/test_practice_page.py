import json
import re

import pytest

from tests.support.actors import read_json
from tests.support.factories import create_service, set_work_hours, update_business
from tests.support.pages import get_page, read_text, submit_details
from tests.support.times import build_instant

MARKUP_NAME = '</script><b a="1">{{ 7*7 }}\r\n{% x %} %s'
MARKUP_NAME_AS_TEXT = '</script><b a="1">{{ 7*7 }} {% x %} %s'


def read_structured_data(response):
    return json.loads(re.search(r'<script type="application/ld\+json">(.*?)</script>', response.text, re.DOTALL)[1])


@pytest.fixture
async def markup_service(owner, full_member):
    await update_business(
        owner, name=MARKUP_NAME, description=MARKUP_NAME, city=MARKUP_NAME, contactMessage=MARKUP_NAME
    )
    member_fields = {"displayName": MARKUP_NAME, "biography": MARKUP_NAME}
    read_json(await owner.put(f"/members/{owner.member['id']}", owner.member | member_fields))
    member_ids = [owner.member["id"], full_member.member["id"]]
    return await create_service(owner, name=MARKUP_NAME, description=MARKUP_NAME, memberIds=member_ids)


async def test_page_lists_a_service_with_its_duration_and_price(owner, service):
    assert "Deep tissue 60 min · $80 Book" in read_text(await get_page(owner))


@pytest.mark.parametrize("service_fields", [{"onlineBookable": False}, {"archived": True}, {"memberIds": []}])
async def test_page_omits_a_service_that_cannot_be_booked(owner, service_fields):
    await create_service(owner, **service_fields)

    assert "Nothing to book online yet" in read_text(await get_page(owner))


async def test_next_opening_respects_the_lead_time(owner, service):
    await update_business(owner, leadTimeMin=1440)

    assert "Next opening tomorrow, 9:00 AM" in read_text(await get_page(owner))


async def test_opening_hours_join_the_hours_of_all_providers(owner, full_member):
    await set_work_hours(owner, 540, 780, [1])
    await set_work_hours(full_member, 720, 1140, [1])
    await create_service(owner, memberIds=[owner.member["id"], full_member.member["id"]])

    assert "Monday 9:00 AM – 7:00 PM Tuesday Closed" in read_text(await get_page(owner))


async def test_page_does_not_reveal_a_member_email(owner, service):
    assert owner.member["email"] not in (await get_page(owner)).text


async def test_structured_data_has_the_price_in_major_units(owner, service):
    assert read_structured_data(await get_page(owner))["makesOffer"][0]["price"] == "80.00"


async def test_link_preview_has_an_image_without_a_photo(http_client, owner):
    image_url = re.search(r'og:image" content="([^"]+)"', (await get_page(owner)).text)[1]

    assert (await http_client.get(image_url)).headers["content-type"] == "image/png"


@pytest.mark.parametrize("path", ["", "/provider", "/time", "/details", "/waitlist"])
async def test_markup_in_names_stays_text(owner, markup_service, path):
    response = await get_page(owner, path, serviceId=markup_service["id"], startsAt=build_instant("10:00"))

    assert MARKUP_NAME_AS_TEXT in read_text(response)
    assert "<b a=" not in response.text


async def test_markup_in_names_stays_text_on_the_confirmation(owner, markup_service):
    response = await submit_details(owner, markup_service, firstName=MARKUP_NAME)

    assert f"{MARKUP_NAME_AS_TEXT} with {MARKUP_NAME_AS_TEXT}" in read_text(response)


async def test_markup_in_a_name_stays_text_in_structured_data(owner, markup_service):
    assert read_structured_data(await get_page(owner))["name"] == MARKUP_NAME


async def test_unpublished_page_says_that_booking_is_closed(owner):
    await update_business(owner, isPublished=False)

    response = await get_page(owner)

    assert response.status_code == 404
    assert "Online booking is closed" in read_text(response)


@pytest.mark.parametrize("path", ["/book/unknown", "/manage/unknown"])
async def test_unknown_address_has_a_finished_page(http_client, path):
    assert "We couldn’t find that page" in read_text(await http_client.get(path))


@pytest.mark.parametrize("path", ["/book/a%00b", "/manage/a%00b", "/directory?page=0", "/directory?query=%00"])
async def test_invalid_parameter_has_a_finished_page(http_client, path):
    assert "This link doesn’t work" in read_text(await http_client.get(path))


async def test_preview_shows_an_unpublished_page(http_client, owner, service):
    await update_business(owner, isPublished=False)
    preview_path = read_json(await owner.get("/booking-page"))["previewPath"]

    assert "Deep tissue" in read_text(await http_client.get(preview_path))


async def test_preview_needs_its_token(owner):
    assert (await get_page(owner, "/preview", token="é")).status_code == 404


async def test_former_slug_redirects_with_its_path_and_query(http_client, owner):
    await update_business(owner, slug="alder")

    response = await http_client.get("/book/alder-street-bodywork/services?source=website")

    assert response.headers["location"] == "/book/alder/services?source=website"


async def test_content_security_policy_allows_no_inline_or_foreign_script(owner):
    assert "script-src 'self';" in (await get_page(owner)).headers["content-security-policy"]
