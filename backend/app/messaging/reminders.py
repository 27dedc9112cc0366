"""Schedules reminders. One is queued whatever the client's opt-in, which is read when it is listed or sent."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.models import Appointment, AppointmentStatus
from app.core.database import assign_columns
from app.messaging.appointment_content import ReminderContent
from app.messaging.models import (
    ContentFormat,
    MessageKind,
    MessageLog,
    MessageStatus,
    ReminderSetting,
)
from app.messaging.reminder_settings import ChannelOffset, get_enabled_offsets, load_reminder_setting


def build_reminders(
    appointment: Appointment, offsets: Iterable[ChannelOffset], current_time: datetime
) -> list[MessageLog]:
    """Return a reminder for each of offsets that has not passed."""
    return [
        MessageLog(
            business_id=appointment.business_id,
            appointment_id=appointment.id,
            channel=channel,
            kind=MessageKind.REMINDER,
            recipient="",
            content_format=ContentFormat.REMINDER,
            content=ReminderContent(
                client_id=appointment.client_id, starts_at=appointment.starts_at, offset_min=offset_min
            ).model_dump(mode="json"),
            due_at=due_at,
        )
        for channel, offset_min in offsets
        if (due_at := appointment.starts_at - timedelta(minutes=offset_min)) > current_time
    ]


async def delete_pending_reminders(db_session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    """Skips a reminder that a worker is sending, so that the request does not wait for the gateway."""
    pending_ids = (
        select(MessageLog.id)
        .where(MessageLog.kind == MessageKind.REMINDER, MessageLog.status == MessageStatus.QUEUED, *conditions)
        .with_for_update(skip_locked=True)
    )
    await db_session.execute(delete(MessageLog).where(MessageLog.id.in_(pending_ids)))


async def save_reminder_setting(
    db_session: AsyncSession, business_id: UUID, column_values: dict[str, Any], current_time: datetime
) -> ReminderSetting:
    """Store column_values, and replace the reminders of each changed offset. The caller holds the business lock."""
    setting = await load_reminder_setting(db_session, business_id)
    previous_offsets = get_enabled_offsets(setting)
    assign_columns(setting, column_values)
    db_session.add(setting)
    offsets = get_enabled_offsets(setting)

    if removed_offsets := previous_offsets - offsets:
        is_removed = tuple_(MessageLog.channel, MessageLog.content["offset_min"].as_integer()).in_(removed_offsets)
        await delete_pending_reminders(db_session, MessageLog.business_id == business_id, is_removed)
    if added_offsets := offsets - previous_offsets:
        appointments = await db_session.scalars(
            select(Appointment)
            .filter_by(business_id=business_id, status=AppointmentStatus.BOOKED)
            .where(Appointment.starts_at > current_time)
        )
        for appointment in appointments:
            db_session.add_all(build_reminders(appointment, added_offsets, current_time))
    return setting
