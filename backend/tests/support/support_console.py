"""A support agent's browser."""

import re
from dataclasses import dataclass

import httpx

from app.support.console_sessions import CONSOLE_PATH, SIGN_IN_PATH
from tests.support.actors import PASSWORD

AGENT_EMAIL = "robin@example.com"


@dataclass
class ConsoleBrowser:
    http_client: httpx.AsyncClient

    async def submit_form(self, action_path, page_path=CONSOLE_PATH, **fields):
        """Post fields to action_path, with the CSRF token of the page at page_path."""
        page = await self.http_client.get(page_path)
        csrf_token = re.search(r'name="csrfToken" value="(\w+)"', page.text)[1]
        return await self.http_client.post(action_path, data={"csrfToken": csrf_token} | fields)

    async def sign_in(self, email=AGENT_EMAIL, password=PASSWORD):
        return await self.submit_form(SIGN_IN_PATH, SIGN_IN_PATH, email=email, password=password)

    async def list_conversation_paths(self):
        page = await self.http_client.get(CONSOLE_PATH)
        return re.findall(rf'href="({CONSOLE_PATH}/conversations/[\w-]+)"', page.text)
