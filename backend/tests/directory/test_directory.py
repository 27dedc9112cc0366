import re

import pytest

from app.businesses.models import Business
from tests.support.factories import create_service, update_business


@pytest.fixture
async def listed_owner(owner, service):
    await update_business(owner, directoryListed=True, city="Montréal")
    return owner


@pytest.fixture
async def numbered_practices(db_session):
    """21 listed practices, which is one more than a page."""
    region_columns = {"time_zone": "UTC", "currency": "USD", "country_code": "US"}
    db_session.add_all(
        Business(
            name=f"Studio {number:02}",
            slug=f"studio-{number}",
            is_published=True,
            directory_listed=True,
            **region_columns,
        )
        for number in range(1, 22)
    )
    await db_session.commit()


async def list_slugs(http_client, **params):
    return re.findall(r'href="/book/([^"]+)"', (await http_client.get("/directory", params=params)).text)


@pytest.mark.parametrize("query", ["", "ALDER", "montreal", "tissue", "deep tissue, Montréal"])
async def test_search_matches_name_town_and_service(http_client, listed_owner, query):
    assert await list_slugs(http_client, query=query) == ["alder-street-bodywork"]


@pytest.mark.parametrize("query", ["tissue boston", "%", "_"])
async def test_every_word_must_match_literally(http_client, listed_owner, query):
    assert await list_slugs(http_client, query=query) == []


@pytest.mark.parametrize("business_fields", [{"directoryListed": False}, {"isPublished": False}])
async def test_only_listed_and_published_practices_appear(http_client, listed_owner, business_fields):
    await update_business(listed_owner, **business_fields)

    assert await list_slugs(http_client) == []


async def test_service_that_is_not_online_is_not_searchable(http_client, listed_owner):
    await create_service(listed_owner, name="Cupping", onlineBookable=False)

    assert await list_slugs(http_client, query="cupping") == []


async def test_second_page_continues_the_first(http_client, numbered_practices):
    assert await list_slugs(http_client, page=2) == ["studio-21"]


async def test_search_ignores_the_accents_of_a_service(http_client, listed_owner):
    await create_service(listed_owner, name="Réflexologie")

    assert await list_slugs(http_client, query="reflexologie") == [listed_owner.business["slug"]]
