from html import unescape

import pytest


@pytest.mark.parametrize(
    "app_path",
    [
        "sign-in-code?code=123456&email=maya%2Bwork%40example.com",
        "reset-password?code=123456&email=maya%40example.com",
        "verify-email?code=123456&email=maya%40example.com",
        "invite?code=ABCD-EFGH-JKLM-2345",
    ],
)
async def test_page_links_to_the_phone_app_and_the_desktop_app(http_client, app_path):
    html = unescape((await http_client.get(f"/{app_path}")).text)

    assert f'href="effleur://{app_path}"' in html
    assert f'href="/app/{app_path}"' in html


async def test_truncated_link_gets_an_explanation(http_client):
    response = await http_client.get("/invite?code=ABCD-EF")

    assert (response.status_code, "This link doesn’t work" in response.text) == (422, True)
