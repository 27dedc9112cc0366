"""SMS and push senders that log their calls. A body can hold a manage link, so it is not logged."""

from uuid import UUID

import structlog

from app.messaging.senders import PushPayload
from app.notifications.push_sender import DatabasePushSender

logger = structlog.get_logger()


class FakeSmsSender:
    def __init__(self) -> None:
        self.sent_messages: list[tuple[str, str]] = []

    async def send(self, e164_phone: str, body: str) -> None:
        self.sent_messages.append((e164_phone, body))
        logger.info("sms_sent", e164_phone=e164_phone)


class FakePushSender(DatabasePushSender):
    async def send(self, user_id: UUID, title: str, body: str, payload: PushPayload | None = None) -> None:
        logger.info("push_sent", user_id=str(user_id), title=title)
        await super().send(user_id, title, body, payload)
