"""The worker jobs that send due messages.

Each message is locked, sent and committed in a transaction of its own. A killed worker therefore loses no message, and
one is sent twice only when the gateway has accepted it and the commit has not yet followed.
"""

import asyncio
from collections.abc import Iterable
from datetime import UTC, datetime, timedelta

import structlog
from sqlalchemy import bindparam, exists, select, text
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from app.core.context import ServerContext
from app.messaging.models import MessageChannel, MessageKind, MessageLog, MessageStatus
from app.messaging.send_operations import SendOperationBuilder

RETRY_DELAYS = (timedelta(minutes=1), timedelta(minutes=5), timedelta(minutes=25))
SEND_TIMEOUT_SECONDS = 60
# A send holds a connection. Most messages are emails, and each waits for several SMTP round trips.
POOL_PERCENT_BY_CHANNEL = {MessageChannel.EMAIL: 60, MessageChannel.SMS: 20, MessageChannel.PUSH: 10}
NOTICE_KINDS = (MessageKind.CONFIRMED, MessageKind.RESCHEDULED, MessageKind.CANCELLED)
EARLIER_NOTICE = aliased(MessageLog)
# Without this order, the retry of a confirmation could arrive after the cancellation.
FOLLOWS_QUEUED_NOTICE = exists().where(
    MessageLog.kind.in_(NOTICE_KINDS),
    EARLIER_NOTICE.kind.in_(NOTICE_KINDS),
    EARLIER_NOTICE.status == MessageStatus.QUEUED,
    EARLIER_NOTICE.appointment_id == MessageLog.appointment_id,
    EARLIER_NOTICE.channel == MessageLog.channel,
    EARLIER_NOTICE.recipient == MessageLog.recipient,
    EARLIER_NOTICE.created_at < MessageLog.created_at,
)
NEXT_MESSAGE_QUERY = (
    select(MessageLog)
    .where(
        # A prepared statement can use the partial index only when the status is a literal.
        text("status = 'queued'"),
        MessageLog.channel == bindparam("channel"),
        MessageLog.due_at <= bindparam("current_time"),
        ~FOLLOWS_QUEUED_NOTICE,
    )
    .order_by(MessageLog.due_at)
    .limit(1)
    .with_for_update(skip_locked=True)
)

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


async def attempt_delivery(context: ServerContext, db_session: AsyncSession, message_log: MessageLog) -> None:
    """Send message_log and record the outcome, or delete it when it is obsolete."""
    message_log.attempt_count += 1
    try:
        send_message = await SendOperationBuilder(context, db_session, message_log, datetime.now(UTC)).build_operation()
        if send_message is None:
            await db_session.delete(message_log)
            return
        await asyncio.wait_for(send_message(), SEND_TIMEOUT_SECONDS)
    except Exception as error:
        record_failure(message_log, error)
    else:
        message_log.sent_at = datetime.now(UTC)
        set_final_status(message_log, MessageStatus.SENT)


async def deliver_next_message(context: ServerContext, channel: MessageChannel) -> bool:
    """Return False when channel has no due message that can be claimed."""
    async with context.session_factory(autoflush=False) as db_session, db_session.begin():
        parameters = {"channel": channel, "current_time": datetime.now(UTC)}
        message_log = await db_session.scalar(NEXT_MESSAGE_QUERY, parameters)
        if message_log:
            await attempt_delivery(context, db_session, message_log)
    return message_log is not None


def calculate_channel_concurrency(pool_size: int, channel: MessageChannel) -> int:
    return max(pool_size * POOL_PERCENT_BY_CHANNEL[channel] // 100, 1)


async def drain_channel(context: ServerContext, channel: MessageChannel) -> None:
    while await deliver_next_message(context, channel):
        pass


async def deliver_due_messages(context: ServerContext, channels: Iterable[MessageChannel] = MessageChannel) -> None:
    """Send every due message of channels. The worker has a job for each, so that a hung gateway delays no other."""
    for channel in channels:
        # Polling an idle channel costs one query.
        if await deliver_next_message(context, channel):
            concurrency = calculate_channel_concurrency(context.settings.database_pool_size, channel)
            await asyncio.gather(*(drain_channel(context, channel) for _ in range(concurrency)))


async def deliver_due_emails(context: ServerContext) -> None:
    await deliver_due_messages(context, [MessageChannel.EMAIL])


async def deliver_due_sms(context: ServerContext) -> None:
    await deliver_due_messages(context, [MessageChannel.SMS])


async def deliver_due_pushes(context: ServerContext) -> None:
    await deliver_due_messages(context, [MessageChannel.PUSH])
