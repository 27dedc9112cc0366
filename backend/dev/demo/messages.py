"""The demo practice's message logs and activity. Nothing is due, so starting the server sends nothing."""

from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.changes import ChangeOrigin
from app.appointments.models import Appointment
from app.clients.models import Client
from app.core.formatting import format_short_date_time
from app.messaging.appointment_content import AppointmentNotice
from app.messaging.appointment_messages import build_notice_messages
from app.messaging.member_messages import TITLES
from app.messaging.models import ContentFormat, MessageChannel, MessageKind, MessageLog, MessageStatus
from app.messaging.reminder_settings import create_default_setting, get_enabled_offsets
from app.messaging.reminders import build_reminders
from app.notifications.models import Notification
from dev.demo.practice import DemoPractice

HISTORY_DURATION = timedelta(days=7)
UNREAD_DURATION = timedelta(hours=2)
# kind, minutes ago
ACTIVITY = (
    (MessageKind.CONFIRMED, 18),
    (MessageKind.RESCHEDULED, 94),
    (MessageKind.CONFIRMED, 212),
    (MessageKind.CONFIRMED, 871),
    (MessageKind.RESCHEDULED, 1163),
    (MessageKind.CONFIRMED, 1507),
)


def build_message_logs(practice: DemoPractice, appointment: Appointment, client: Client) -> list[MessageLog]:
    origin = ChangeOrigin(practice.business, appointment.created_at)
    notice = AppointmentNotice.model_validate(appointment)
    emails = {ContentFormat.CLIENT_NOTICE: client.email}
    offsets = [
        (channel, offset_min)
        for channel, offset_min in get_enabled_offsets(create_default_setting(practice.business.id))
        if channel == MessageChannel.EMAIL or client.sms_opt_in
    ]
    message_logs = [
        *build_notice_messages(ContentFormat.CLIENT_NOTICE, MessageKind.CONFIRMED, notice, emails, origin),
        *build_reminders(appointment, offsets, appointment.created_at),
    ]
    for message_log in message_logs:
        if message_log.due_at <= practice.current_time:
            message_log.recipient = (client.phone if message_log.channel == MessageChannel.SMS else client.email) or ""
            message_log.status = MessageStatus.SENT
            message_log.sent_at = message_log.due_at
            message_log.attempt_count = 1
    return message_logs


async def create_messages(
    db_session: AsyncSession, practice: DemoPractice, clients: list[Client], appointments: list[Appointment]
) -> None:
    clients_by_id = {client.id: client for client in clients}
    for appointment in appointments:
        if appointment.starts_at > practice.current_time - HISTORY_DURATION:
            db_session.add_all(build_message_logs(practice, appointment, clients_by_id[appointment.client_id]))

    future_appointments = [appointment for appointment in appointments if appointment.starts_at > practice.current_time]
    for member in practice.members:
        member_appointments = [appointment for appointment in future_appointments if appointment.member_id == member.id]
        for (kind, age_min), appointment in zip(ACTIVITY, member_appointments[4::5], strict=False):
            age = timedelta(minutes=age_min)
            start_text = format_short_date_time(appointment.starts_at.astimezone(practice.business.zone_info))
            db_session.add(
                Notification(
                    user_id=member.user_id,
                    business_id=member.business_id,
                    appointment_id=appointment.id,
                    kind=kind,
                    title=TITLES[kind],
                    body=f"{clients_by_id[appointment.client_id].full_name} · {start_text}",
                    created_at=practice.current_time - age,
                    read_at=practice.current_time if age > UNREAD_DURATION else None,
                )
            )
