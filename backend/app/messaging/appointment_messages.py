"""Decides which messages a change to an appointment causes. A new booking costs one SELECT and one INSERT."""

from dataclasses import asdict

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.changes import AppointmentSnapshot, ChangeOrigin
from app.appointments.models import Appointment, AppointmentStatus
from app.clients.models import Client
from app.members.models import Member, MemberStatus
from app.messaging.appointment_content import AppointmentNotice
from app.messaging.models import ContentFormat, MessageChannel, MessageKind, MessageLog, ReminderSetting
from app.messaging.reminder_settings import create_default_setting, get_enabled_offsets
from app.messaging.reminders import build_reminders, delete_pending_reminders

RESCHEDULE_COLUMNS = {"starts_at", "ends_at", "service_id", "member_id"}
REMINDER_COLUMNS = {"starts_at", "client_id", "status"}
# The column that identifies the recipient of each format of notice.
RECIPIENT_COLUMNS = {ContentFormat.CLIENT_NOTICE: "client_id", ContentFormat.MEMBER_NOTICE: "member_id"}
RECIPIENTS_QUERY = (
    select(Client.email, Member.email, Member.status, ReminderSetting)
    .join_from(Client, Member, Member.business_id == Client.business_id)
    .outerjoin(ReminderSetting, ReminderSetting.business_id == Client.business_id)
    .where(Client.id == bindparam("client_id"), Member.id == bindparam("member_id"))
)

RecipientEmails = dict[ContentFormat, str | None]


async def load_recipients_and_setting(
    db_session: AsyncSession, appointment: Appointment | AppointmentSnapshot, origin: ChangeOrigin
) -> tuple[RecipientEmails, ReminderSetting]:
    """An email is None when that person is not to be notified."""
    parameters = {"client_id": appointment.client_id, "member_id": appointment.member_id}
    client_email, member_email, member_status, setting = (await db_session.execute(RECIPIENTS_QUERY, parameters)).one()
    is_member_notified = origin.notify_members and member_status == MemberStatus.ACTIVE
    emails = {
        ContentFormat.CLIENT_NOTICE: client_email if origin.notify_client else None,
        ContentFormat.MEMBER_NOTICE: member_email if is_member_notified else None,
    }
    return emails, setting or create_default_setting(origin.business.id)


def build_notice_messages(
    content_format: ContentFormat,
    kind: MessageKind,
    notice: AppointmentNotice,
    emails: RecipientEmails,
    origin: ChangeOrigin,
) -> list[MessageLog]:
    """Return one person's messages: an email, and a push for a member who did not make the change."""
    if emails[content_format] is None:
        return []
    channels = [MessageChannel.EMAIL]
    if content_format == ContentFormat.MEMBER_NOTICE and notice.member_id != origin.acting_member_id:
        channels.append(MessageChannel.PUSH)
    return [
        MessageLog(
            business_id=origin.business.id,
            appointment_id=notice.id,
            channel=channel,
            kind=kind,
            recipient=emails[content_format],
            content_format=content_format,
            content=notice.model_dump(mode="json"),
            due_at=origin.current_time,
        )
        for channel in channels
    ]


def queue_notice_for_all(
    db_session: AsyncSession, kind: MessageKind, appointment: Appointment, emails: RecipientEmails, origin: ChangeOrigin
) -> None:
    notice = AppointmentNotice.model_validate(appointment)
    for content_format in RECIPIENT_COLUMNS:
        db_session.add_all(build_notice_messages(content_format, kind, notice, emails, origin))


async def queue_edit_notices(
    db_session: AsyncSession,
    appointment: Appointment,
    previous: AppointmentSnapshot,
    emails: RecipientEmails,
    origin: ChangeOrigin,
) -> None:
    """A replaced client or member gets a cancellation with the previous values, and their successor a confirmation."""
    changed_columns = get_changed_columns(appointment, previous)
    notice = AppointmentNotice.model_validate(appointment)
    notice.previous = previous
    notice.is_reassignment = "member_id" in changed_columns
    for content_format, column_name in RECIPIENT_COLUMNS.items():
        if column_name in changed_columns:
            previous_emails, _ = await load_recipients_and_setting(db_session, previous, origin)
            removal = notice.model_copy(update=asdict(previous) | {"status": AppointmentStatus.CANCELLED})
            db_session.add_all(
                build_notice_messages(content_format, MessageKind.CANCELLED, removal, previous_emails, origin)
                + build_notice_messages(content_format, MessageKind.CONFIRMED, notice, emails, origin)
            )
        elif changed_columns & RESCHEDULE_COLUMNS:
            db_session.add_all(build_notice_messages(content_format, MessageKind.RESCHEDULED, notice, emails, origin))


def get_changed_columns(appointment: Appointment, previous: AppointmentSnapshot) -> set[str]:
    return {name for name, value in asdict(previous).items() if value != getattr(appointment, name)}


async def queue_change_notices(
    db_session: AsyncSession,
    appointment: Appointment,
    previous: AppointmentSnapshot,
    emails: RecipientEmails,
    origin: ChangeOrigin,
) -> None:
    is_cancelled = appointment.status == AppointmentStatus.CANCELLED
    if is_cancelled != (previous.status == AppointmentStatus.CANCELLED):
        appointment.calendar_sequence += 1
        kind = MessageKind.CANCELLED if is_cancelled else MessageKind.CONFIRMED
        queue_notice_for_all(db_session, kind, appointment, emails, origin)
    elif get_changed_columns(appointment, previous) - {"status"}:
        appointment.calendar_sequence += 1
        await queue_edit_notices(db_session, appointment, previous, emails, origin)


async def queue_appointment_messages(
    db_session: AsyncSession, appointment: Appointment, previous: AppointmentSnapshot | None, origin: ChangeOrigin
) -> None:
    """Queue the notices for a change and replace the pending reminders. previous is None for a new appointment."""
    emails, setting = await load_recipients_and_setting(db_session, appointment, origin)
    if previous is None:
        queue_notice_for_all(db_session, MessageKind.CONFIRMED, appointment, emails, origin)
    else:
        await queue_change_notices(db_session, appointment, previous, emails, origin)
        if not get_changed_columns(appointment, previous) & REMINDER_COLUMNS:
            return
        await delete_pending_reminders(db_session, MessageLog.appointment_id == appointment.id)
    if appointment.status == AppointmentStatus.BOOKED:
        db_session.add_all(build_reminders(appointment, get_enabled_offsets(setting), origin.current_time))
