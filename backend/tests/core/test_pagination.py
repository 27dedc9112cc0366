import pytest

from tests.support.actors import read_error, read_json
from tests.support.factories import create_service


async def test_cursor_continues_after_the_previous_page(owner, service):
    second_service = await create_service(owner, name="Swedish")
    first_page = read_json(await owner.get("/services", limit=1))

    second_page = read_json(await owner.get("/services", limit=1, cursor=first_page["nextCursor"]))

    assert second_page == {"items": [second_service], "nextCursor": None}


@pytest.mark.parametrize("cursor", ["not-base64!", "MQ==", "WzEsMiwzXQ==", "é"])
async def test_malformed_cursor_is_refused(owner, cursor):
    assert read_error(await owner.get("/services", cursor=cursor)) == (422, "validation_failed")
