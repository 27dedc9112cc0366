"""The interfaces through which messages leave the server. A sender raises an exception when delivery fails."""

from dataclasses import dataclass
from email.message import EmailMessage
from typing import Protocol
from uuid import UUID

from app.messaging.models import MessageKind


@dataclass(frozen=True)
class PushPayload:
    """The data beside a notification's text. id is the same for every attempt."""

    id: UUID
    kind: MessageKind
    business_id: UUID
    appointment_id: UUID | None


class MailSender(Protocol):
    async def send(self, message: EmailMessage) -> None: ...


class SmsSender(Protocol):
    async def send(self, e164_phone: str, body: str) -> None: ...


class PushSender(Protocol):
    async def send(self, user_id: UUID, title: str, body: str, payload: PushPayload | None = None) -> None: ...
