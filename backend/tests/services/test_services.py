from uuid import uuid4

import pytest

from tests.support.actors import read_error, read_json
from tests.support.factories import build_service_body, create_appointment, create_service


async def send_service(actor, **fields):
    return await actor.put(f"/services/{uuid4()}", build_service_body(actor, **fields))


async def test_created_service_is_listed(owner, service):
    assert await owner.list_items("/services") == [service]


async def test_record_can_be_sent_back_with_a_change(owner, service):
    response = await owner.put(f"/services/{service['id']}", service | {"archived": True})

    assert read_json(response) == service | {"archived": True}


async def test_omitted_optional_field_keeps_its_value(owner):
    service = await create_service(owner, description="Focused work.")

    response = await owner.put(f"/services/{service['id']}", build_service_body(owner))

    assert read_json(response)["description"] == "Focused work."


async def test_price_change_does_not_affect_existing_appointments(owner, service):
    appointment = await create_appointment(owner, service)

    await owner.put(f"/services/{service['id']}", service | {"priceCents": 9900})

    assert read_json(await owner.get(f"/appointments/{appointment['id']}"))["priceCents"] == 8000


@pytest.mark.parametrize(
    ("field_name", "value", "expected_text"),
    [
        ("name", "  ", "This is required."),
        ("name", "a\x00b", "This has characters that can’t be used here."),
        ("durationMin", 10, "Enter 15 or more."),
        ("durationMin", 241, "Enter 240 or less."),
        ("bufferMin", 61, "Enter 60 or less."),
        ("priceCents", -1, "Enter 0 or more."),
    ],
)
async def test_invalid_field_gets_a_field_error(owner, field_name, value, expected_text):
    response = await send_service(owner, **{field_name: value})

    assert response.json()["fieldErrors"] == {field_name: expected_text}


async def test_member_of_another_business_cannot_be_assigned(owner, other_owner):
    assert read_error(await send_service(owner, memberIds=[other_owner.member["id"]])) == (404, "not_found")
