"""The worker job that sends due messages."""

from datetime import UTC, datetime, timedelta

import structlog
from sqlalchemy import select

from app.core.context import ServerContext
from app.messaging.email_content import EmailContent
from app.messaging.email_rendering import build_email_message
from app.messaging.models import MessageLog, MessageStatus

RETRY_DELAYS = (timedelta(minutes=1), timedelta(minutes=5), timedelta(minutes=25))

logger = structlog.get_logger()


async def attempt_delivery(context: ServerContext, message_log: MessageLog, current_time: datetime) -> None:
    message_log.attempt_count += 1
    try:
        content = EmailContent.model_validate(message_log.content)
        await context.adapters.mail_sender.send(
            build_email_message(message_log.id, content, message_log.recipient, context.settings, current_time)
        )
    except Exception as error:
        logger.warning("message_delivery_failed", message_id=str(message_log.id), error_type=type(error).__name__)
        if message_log.attempt_count > len(RETRY_DELAYS):
            message_log.status = MessageStatus.FAILED
        else:
            message_log.due_at = current_time + RETRY_DELAYS[message_log.attempt_count - 1]
    else:
        message_log.status = MessageStatus.SENT
        message_log.sent_at = current_time


async def deliver_due_messages(context: ServerContext) -> None:
    """Send every due message, each in its own transaction, so that a killed worker loses none."""
    while True:
        current_time = datetime.now(UTC)
        async with context.session_factory.begin() as db_session:
            message_log = await db_session.scalar(
                select(MessageLog)
                .where(MessageLog.status == MessageStatus.QUEUED, MessageLog.due_at <= current_time)
                .order_by(MessageLog.due_at)
                .limit(1)
                .with_for_update(skip_locked=True)
            )
            if message_log is None:
                return
            await attempt_delivery(context, message_log, current_time)
