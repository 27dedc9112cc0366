"""Oversized input is refused by validation, before any work that grows with its size."""

import pytest

from app.core.body_limit import MAX_UPLOAD_BODY_BYTES
from tests.support.actors import read_error
from tests.support.times import MONDAY


async def stream_chunks(chunks):
    for chunk in chunks:
        yield chunk


@pytest.mark.parametrize(("method", "path"), [("PUT", "/booking-page/photo"), ("POST", "/clients/import")])
async def test_upload_with_an_oversized_content_length_is_refused_unread(http_client, method, path):
    chunks = iter([b"{}"])
    headers = {"Content-Length": str(MAX_UPLOAD_BODY_BYTES + 1)}

    response = await http_client.request(method, path, content=stream_chunks(chunks), headers=headers)

    assert (read_error(response), list(chunks)) == ((413, "payload_too_large"), [b"{}"])


async def test_streamed_upload_is_read_only_up_to_the_limit(http_client):
    chunks = iter([b" " * MAX_UPLOAD_BODY_BYTES, b" ", b"{}"])

    response = await http_client.post("/clients/import", content=stream_chunks(chunks))

    assert (read_error(response), list(chunks)) == ((413, "payload_too_large"), [b"{}"])


async def test_opening_search_over_91_days_is_refused(owner, service):
    response = await owner.get("/slots/openings", serviceId=service["id"], startDate=MONDAY, dayCount=92)

    assert read_error(response) == (422, "validation_failed")


@pytest.mark.parametrize("content", [b"[" * 100_000, b'{"email": "\xff"}'], ids=["deep nesting", "invalid UTF-8"])
async def test_body_that_cannot_be_parsed_fails_validation(http_client, content):
    response = await http_client.post("/auth/login", content=content, headers={"Content-Type": "application/json"})

    assert read_error(response) == (422, "validation_failed")
