from datetime import timedelta

import httpx
import pytest

from app.core.body_limit import MAX_BODY_BYTES
from app.core.logs import format_exception_without_message
from dev.application import create_dev_app
from dev.processes import find_free_port
from tests.support.actors import read_error
from tests.support.factories import send_booking
from tests.support.times import build_instant


async def stream_oversized_body():
    yield b" " * MAX_BODY_BYTES
    yield b"{}"


async def test_oversized_body_is_refused(http_client):
    response = await http_client.post("/auth/login", json={"email": "a" * MAX_BODY_BYTES})

    assert read_error(response) == (413, "payload_too_large")


async def test_oversized_body_without_a_content_length_is_refused(http_client):
    response = await http_client.post("/auth/login", content=stream_oversized_body())

    assert read_error(response) == (413, "payload_too_large")


async def test_api_responses_may_not_be_cached(owner):
    assert (await owner.get("/clients")).headers["Cache-Control"] == "no-store"


async def test_unreachable_database_gives_status_503(settings):
    app = create_dev_app(
        settings.model_copy(update={"database_url": f"postgresql://127.0.0.1:{find_free_port()}/none"})
    )

    async with httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url=settings.public_url) as http_client:
        assert read_error(await http_client.get("/health")) == (503, "service_unavailable")


async def test_unauthenticated_write_above_the_rate_limit_is_refused(monkeypatch, clock, settings, owner, service):
    monkeypatch.setattr(settings, "public_rate_limit", "1/minute")
    clock.shift(timedelta(minutes=1))

    first_response = await send_booking(owner, service)
    second_response = await send_booking(owner, service, startsAt=build_instant("14:00"))

    assert (first_response.status_code, second_response.status_code) == (201, 429)


def test_logged_exception_omits_its_message():
    medical_alert = "Nut oil allergy"
    with pytest.raises(ValueError, match=medical_alert) as exception_info:
        int(medical_alert)

    text = format_exception_without_message((exception_info.type, exception_info.value, exception_info.tb))

    assert medical_alert not in text
