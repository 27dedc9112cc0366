"""Requests and reads the public pages."""

import re
from html import unescape

from tests.support.factories import build_booking_body


async def get_page(owner, path="", **params):
    """Request path under owner's booking page, without following a redirect."""
    return await owner.http_client.get(f"/book/{owner.business['slug']}{path}", params=params)


async def submit_details(owner, service, **fields):
    """Post the details form for MONDAY at 10:00, unless fields says otherwise."""
    path = f"/book/{owner.business['slug']}/details"
    return await owner.http_client.post(path, data=build_booking_body(service, **fields), follow_redirects=True)


def read_text(response):
    """Return the page's text without tags, with each run of whitespace as one space."""
    return " ".join(unescape(re.sub(r"<[^>]*>", " ", response.text.split("<body>")[1])).split())


def list_input_values(response, name):
    input_tags = re.findall(rf'<input[^>]* name="{name}"[^>]*>', response.text)
    return [unescape(re.search(r'value="([^"]*)"', tag)[1]) for tag in input_tags]
