"""Reads message logs as the API shows them, and queues a failed message again."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Select, case, exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.models import Appointment
from app.clients.models import Client
from app.core.errors import AccessDeniedError, InvalidTransitionError, NotFoundError
from app.members.models import Member
from app.messaging.models import ContentFormat, MessageLog, MessageStatus
from app.messaging.reminder_recipients import REMINDER_RECIPIENT
from app.messaging.schemas import MessageLogResponse
from app.messaging.visibility import select_visible_message_logs

IS_REMINDER = MessageLog.content_format == ContentFormat.REMINDER
RECIPIENT = case(
    (IS_REMINDER & (MessageLog.status == MessageStatus.QUEUED), REMINDER_RECIPIENT), else_=MessageLog.recipient
)
# A notice that a later change has superseded would announce the wrong time.
IS_LATEST_NOTICE = MessageLog.content["calendar_sequence"].as_integer() == Appointment.calendar_sequence
IS_CURRENT = case((IS_REMINDER, REMINDER_RECIPIENT.is_not(None)), else_=func.coalesce(IS_LATEST_NOTICE, True))
ROW_COLUMNS = (
    MessageLog.id,
    MessageLog.appointment_id,
    MessageLog.channel,
    MessageLog.kind,
    MessageLog.status,
    MessageLog.attempt_count,
    MessageLog.due_at,
    MessageLog.sent_at,
    MessageLog.provider_ref,
    RECIPIENT.label("recipient"),
    (MessageLog.content_format == ContentFormat.MEMBER_NOTICE).label("is_for_staff"),
    ((MessageLog.status == MessageStatus.FAILED) & IS_CURRENT).label("can_resend"),
)

MessageLogRows = Select[*tuple[Any, ...]]


def select_message_log_rows(
    current_member: Member, current_time: datetime, *, is_sms_available: bool
) -> MessageLogRows:
    """Select the fields of MessageLogResponse. A queued reminder that would not be sent is left out."""
    return (
        select_visible_message_logs(current_member)
        .join(Client, Client.id == Appointment.client_id)
        .where(RECIPIENT.is_not(None))
        .with_only_columns(*ROW_COLUMNS)
        .params(current_time=current_time, is_sms_available=is_sms_available)
    )


async def requeue_message(
    db_session: AsyncSession, current_member: Member, rows: MessageLogRows, message_id: UUID, current_time: datetime
) -> MessageLogResponse:
    """Give a failed message a new attempt and three retries."""
    query = rows.where(MessageLog.id == message_id)
    row = (await db_session.execute(query)).first()
    if row is None:
        is_in_business = exists().where(
            MessageLog.id == message_id, MessageLog.business_id == current_member.business_id
        )
        if await db_session.scalar(select(is_in_business)):
            raise AccessDeniedError(f"role={current_member.role} cannot access message_logs id={message_id}")
        raise NotFoundError(f"no record has id={message_id}")
    if not row.can_resend:
        raise InvalidTransitionError(f"message id={message_id} with status={row.status} cannot be sent again")
    await db_session.execute(
        update(MessageLog)
        .filter_by(id=message_id, status=MessageStatus.FAILED)
        .values(status=MessageStatus.QUEUED, attempt_count=0, due_at=current_time)
    )
    return MessageLogResponse.model_validate((await db_session.execute(query)).one())
