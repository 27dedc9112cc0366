"""The worker jobs that send due messages.

A batch stays locked until its results are committed. A killed worker therefore loses no message, but the next worker
sends again those of its batch that had already gone.
"""

import asyncio
from collections import defaultdict
from collections.abc import Iterable
from datetime import UTC, datetime, timedelta

import structlog
from sqlalchemy import select, text
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.context import ServerContext
from app.messaging.models import MessageChannel, MessageKind, MessageLog, MessageStatus
from app.messaging.send_operations import SendOperation, SendOperationBuilder

RETRY_DELAYS = (timedelta(minutes=1), timedelta(minutes=5), timedelta(minutes=25))
BATCH_SIZE = 8
SEND_TIMEOUT_SECONDS = 60

logger = structlog.get_logger()


def set_final_status(message_log: MessageLog, status: MessageStatus) -> None:
    message_log.status = status
    if message_log.kind == MessageKind.ACCOUNT:
        message_log.content = {}


def record_failure(message_log: MessageLog, error: Exception) -> None:
    # A gateway's error text can quote the message, so only the type is logged.
    logger.warning("message_delivery_failed", message_id=str(message_log.id), error_type=type(error).__name__)
    if message_log.attempt_count > len(RETRY_DELAYS):
        set_final_status(message_log, MessageStatus.FAILED)
    else:
        message_log.due_at = datetime.now(UTC) + RETRY_DELAYS[message_log.attempt_count - 1]


async def send_in_order(operations: list[tuple[MessageLog, SendOperation]]) -> None:
    for message_log, send_message in operations:
        try:
            await asyncio.wait_for(send_message(), SEND_TIMEOUT_SECONDS)
        except Exception as error:
            record_failure(message_log, error)
        else:
            message_log.sent_at = datetime.now(UTC)
            set_final_status(message_log, MessageStatus.SENT)


async def deliver_batch(context: ServerContext, db_session: AsyncSession, message_logs: Iterable[MessageLog]) -> None:
    """Send to different recipients concurrently, and to one recipient in order. Delete what is obsolete."""
    operations_by_recipient = defaultdict(list)
    for message_log in message_logs:
        message_log.attempt_count += 1
        builder = SendOperationBuilder(context, db_session, message_log, datetime.now(UTC))
        try:
            operation = await builder.build_operation()
        except Exception as error:
            record_failure(message_log, error)
            continue
        if operation is None:
            await db_session.delete(message_log)
        else:
            operations_by_recipient[message_log.recipient].append((message_log, operation))
    await asyncio.gather(*map(send_in_order, operations_by_recipient.values()))


async def drain_channel(context: ServerContext, channel: MessageChannel) -> None:
    while True:
        async with context.session_factory(autoflush=False) as db_session, db_session.begin():
            query = (
                select(MessageLog)
                # A prepared statement can use the partial index only when the status is a literal.
                .where(text("status = 'queued'"), MessageLog.channel == channel, MessageLog.due_at <= datetime.now(UTC))
                .order_by(MessageLog.due_at, MessageLog.created_at)
                .limit(BATCH_SIZE)
                .with_for_update(skip_locked=True)
            )
            message_logs = (await db_session.scalars(query)).all()
            if not message_logs:
                return
            await deliver_batch(context, db_session, message_logs)


async def deliver_due_messages(context: ServerContext, channels: Iterable[MessageChannel] = MessageChannel) -> None:
    """Send every due message of channels. The worker has a job for each, so that a hung gateway delays no other."""
    for channel in channels:
        await drain_channel(context, channel)


async def deliver_due_emails(context: ServerContext) -> None:
    await deliver_due_messages(context, [MessageChannel.EMAIL])


async def deliver_due_sms(context: ServerContext) -> None:
    await deliver_due_messages(context, [MessageChannel.SMS])


async def deliver_due_pushes(context: ServerContext) -> None:
    await deliver_due_messages(context, [MessageChannel.PUSH])
