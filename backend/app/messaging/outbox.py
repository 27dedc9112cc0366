"""Queues messages in the caller's transaction. No request waits for delivery."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.messaging.email_content import EmailContent
from app.messaging.models import MessageChannel, MessageKind, MessageLog


def queue_email(
    db_session: AsyncSession,
    kind: MessageKind,
    recipient: str,
    content: EmailContent,
    current_time: datetime,
    *,
    business_id: UUID | None = None,
    appointment_id: UUID | None = None,
) -> MessageLog:
    message_log = MessageLog(
        business_id=business_id,
        appointment_id=appointment_id,
        channel=MessageChannel.EMAIL,
        kind=kind,
        recipient=recipient,
        content=content.model_dump(mode="json"),
        due_at=current_time,
    )
    db_session.add(message_log)
    return message_log
