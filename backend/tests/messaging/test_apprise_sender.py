import json
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread
from urllib.parse import unquote

import pytest

from app.messaging.apprise_sender import AppriseSmsSender, SmsDeliveryError


class GatewayHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.requests.append((unquote(self.path), body["message"]))
        self.send_response(self.server.status_code)
        self.end_headers()


@pytest.fixture
def gateway(monkeypatch):
    monkeypatch.setenv("no_proxy", "127.0.0.1")
    with HTTPServer(("127.0.0.1", 0), GatewayHandler) as server:
        server.requests, server.status_code = [], 200
        server.url = f"json://127.0.0.1:{server.server_port}/sms/{{phone}}"
        Thread(target=server.serve_forever, args=[0.01]).start()
        yield server
        server.shutdown()


async def test_gateway_receives_the_phone_and_the_body(gateway):
    await AppriseSmsSender(gateway.url).send("+12025550123", "See you at <10> & relax")

    assert gateway.requests == [("/sms/+12025550123", "See you at <10> & relax")]


async def test_refusal_of_the_gateway_raises_an_error(gateway):
    gateway.status_code = 500

    with pytest.raises(SmsDeliveryError):
        await AppriseSmsSender(gateway.url).send("+12025550123", "See you soon")


@pytest.mark.parametrize("sms_gateway_url", ["json://127.0.0.1/sms", "unknown-scheme://127.0.0.1/{phone}"])
def test_invalid_gateway_url_is_refused_at_construction(sms_gateway_url):
    with pytest.raises(ValueError, match="SMS_GATEWAY_URL"):
        AppriseSmsSender(sms_gateway_url)
