"""Signed-in members, through whom tests call the API."""

from dataclasses import dataclass
from uuid import uuid4

import httpx

from tests.support.times import DEFAULT_TIME_ZONE

PASSWORD = "correct horse battery"


def read_json(response):
    """Return the body of a successful response."""
    assert response.is_success, f"status_code={response.status_code} body={response.text}"
    return response.json()


def read_error(response):
    """Return (status code, error code) of a failed response."""
    return response.status_code, response.json().get("code")


def generate_email():
    return f"{uuid4().hex[:12]}@example.com"


@dataclass
class Actor:
    http_client: httpx.AsyncClient
    token: str
    member: dict
    business: dict

    async def request(self, method, path, json=None, params=None, headers=None):
        headers = {"Authorization": f"Bearer {self.token}"} | (headers or {})
        return await self.http_client.request(method, path, json=json, params=params, headers=headers)

    async def get(self, path, **params):
        return await self.request("GET", path, params=params)

    async def put(self, path, json):
        return await self.request("PUT", path, json)

    async def post(self, path, json=None):
        return await self.request("POST", path, json)

    async def delete(self, path):
        return await self.request("DELETE", path)

    async def list_items(self, path, **params):
        return read_json(await self.get(path, **params))["items"]


def build_sign_up_body(email=None, **business_fields):
    business = {"name": "Alder Street Bodywork", "timeZone": DEFAULT_TIME_ZONE, "currency": "USD", "countryCode": "US"}
    return {
        "email": email or generate_email(),
        "password": PASSWORD,
        "displayName": "Maya Okafor",
        "business": business | business_fields,
    }


async def sign_up_owner(http_client, email=None, **business_fields):
    session = read_json(await http_client.post("/auth/signup", json=build_sign_up_body(email, **business_fields)))
    return Actor(http_client, session["token"], session["member"], session["business"])
