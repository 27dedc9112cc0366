"""SMS and push senders that log their calls."""

from uuid import UUID

import structlog

logger = structlog.get_logger()


class FakeSmsSender:
    def __init__(self) -> None:
        self.sent_messages: list[tuple[str, str]] = []

    async def send(self, e164_phone: str, body: str) -> None:
        self.sent_messages.append((e164_phone, body))
        logger.info("sms_sent", e164_phone=e164_phone)


class FakePushSender:
    def __init__(self, database_url: str) -> None:
        self.database_url = database_url

    async def send(self, user_id: UUID, title: str, body: str) -> None:
        logger.info("push_sent", user_id=str(user_id), title=title)
