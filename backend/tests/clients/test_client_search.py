import pytest

from tests.support.actors import read_json, sign_up_owner
from tests.support.factories import create_appointment, create_client


async def list_first_names(actor, **params):
    return [client["firstName"] for client in await actor.list_items("/clients", **params)]


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("", ["Élodie", "José"]),
        ("UNOZ", ["José"]),
        ("muñoz jo", ["José"]),
        ("o'ne", ["Élodie"]),
        ("(202) 555-01", ["José"]),
        ("0123", ["José"]),
        ("pepe@", ["José"]),
        ("_", ["Élodie"]),
        ("%", []),
    ],
)
async def test_search_matches_any_part_of_name_phone_or_email(owner, query, expected_names):
    await create_client(owner, firstName="José", lastName="Muñoz", email="pepe@example.com", phone="202-555-0123")
    await create_client(owner, firstName="Élodie", lastName="O’Neil", email="e_o@example.com")

    assert await list_first_names(owner, query=query) == expected_names


@pytest.mark.parametrize("query", ["020 7946", "0044 20 79"])
async def test_search_reads_a_dialing_prefix(http_client, query):
    owner = await sign_up_owner(http_client, countryCode="GB")
    await create_client(owner, phone="020 7946 0958")

    assert await list_first_names(owner, query=query) == ["Elena"]


async def test_list_item_equals_the_detail_response(owner, service):
    appointment = await create_appointment(owner, service)

    assert await owner.list_items("/clients") == [read_json(await owner.get(f"/clients/{appointment['clientId']}"))]


async def test_next_page_continues_after_the_cursor(owner):
    await create_client(owner, firstName="Ben")
    await create_client(owner, firstName="Ana")
    cursor = read_json(await owner.get("/clients", limit=1))["nextCursor"]

    assert await list_first_names(owner, cursor=cursor) == ["Ben"]


@pytest.fixture
async def owner_with_matches(owner):
    await create_client(owner, firstName="Enzo")
    await create_client(owner, firstName="Zora")
    await create_client(owner, firstName="Alonzo")
    await create_client(owner, firstName="Zoë")
    return owner


async def test_names_that_start_with_the_query_come_first(owner_with_matches):
    assert await list_first_names(owner_with_matches, query="zo") == ["Zoë", "Zora", "Alonzo", "Enzo"]


@pytest.mark.parametrize(
    ("limit", "expected_names"), [(1, ["Zora", "Alonzo", "Enzo"]), (2, ["Alonzo", "Enzo"]), (3, ["Enzo"])]
)
async def test_next_page_of_a_search_has_the_remaining_matches(owner_with_matches, limit, expected_names):
    cursor = read_json(await owner_with_matches.get("/clients", query="zo", limit=limit))["nextCursor"]

    assert await list_first_names(owner_with_matches, query="zo", cursor=cursor) == expected_names


async def test_partial_member_finds_only_their_own_clients(owner, partial_member):
    await create_client(owner, firstName="Ana")
    await create_client(partial_member, firstName="Ben")

    assert await list_first_names(partial_member, query="ruiz") == ["Ben"]
