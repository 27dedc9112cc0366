import pytest

from tests.support.actors import read_json
from tests.support.factories import create_appointment, update_status
from tests.support.times import build_instant


async def test_list_item_equals_the_detail_response(owner, service):
    appointment = await update_status(owner, await create_appointment(owner, service), "checked_in")

    assert await owner.list_items("/appointments") == [read_json(await owner.get(f"/appointments/{appointment['id']}"))]


async def test_cursor_continues_with_the_next_appointment(owner, service):
    await create_appointment(owner, service)
    later_appointment = await create_appointment(owner, service, startsAt=build_instant("14:00"))
    first_page = read_json(await owner.get("/appointments", limit=1))

    second_page = read_json(await owner.get("/appointments", limit=1, cursor=first_page["nextCursor"]))

    assert second_page == {"items": [later_appointment], "nextCursor": None}


@pytest.mark.parametrize(("accepted_encoding", "expected_encoding"), [("gzip, br", "gzip"), ("identity", None)])
async def test_list_is_compressed_only_when_gzip_is_accepted(owner, accepted_encoding, expected_encoding):
    response = await owner.request("GET", "/appointments", headers={"Accept-Encoding": accepted_encoding})

    assert response.headers.get("Content-Encoding") == expected_encoding
