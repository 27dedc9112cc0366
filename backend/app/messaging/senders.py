"""The interfaces through which messages leave the server. A sender raises an exception when delivery fails."""

from email.message import EmailMessage
from typing import Protocol
from uuid import UUID


class MailSender(Protocol):
    async def send(self, message: EmailMessage) -> None: ...


class SmsSender(Protocol):
    async def send(self, e164_phone: str, body: str) -> None: ...


class PushSender(Protocol):
    async def send(self, user_id: UUID, title: str, body: str) -> None: ...
