"""Loads the records that the text of an appointment message is composed from."""

from dataclasses import dataclass

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from app.appointments.models import Appointment
from app.booking.refund_totals import sum_refunded_cents
from app.businesses.models import Business
from app.clients.models import Client
from app.core.formatting import format_clock_time, format_long_date, format_short_date_time
from app.members.models import Member, MemberRole
from app.messaging.appointment_content import AppointmentNotice
from app.messaging.message_templates import MessageTemplates
from app.messaging.models import MessageKind, ReminderSetting
from app.services.models import Service

OWNER = aliased(Member)
OWNER_EMAIL = select(OWNER.email).where(OWNER.business_id == Business.id, OWNER.role == MemberRole.OWNER).limit(1)
PRACTICE_EMAIL = func.coalesce(Business.contact_email, OWNER_EMAIL.scalar_subquery())


@dataclass(frozen=True)
class NoticeDetails:
    """client, service and member are those of notice. appointment has the current values, which can differ."""

    kind: MessageKind
    notice: AppointmentNotice
    appointment: Appointment
    business: Business
    client: Client
    service: Service
    member: Member
    practice_email: str | None
    templates: MessageTemplates
    # Loaded only for a cancellation, and 0 for the other kinds.
    refunded_cents: int

    def format_start(self) -> str:
        return format_short_date_time(self.notice.starts_at.astimezone(self.business.zone_info))

    def list_time_rows(self) -> list[tuple[str, str]]:
        """Return the email's rows for the time, and for the previous time when a reschedule changed it."""
        time_zone, previous = self.business.zone_info, self.notice.previous
        start, end = self.notice.starts_at.astimezone(time_zone), self.notice.ends_at.astimezone(time_zone)
        clock_range = f"{format_clock_time(start)} – {format_clock_time(end)}"
        rows = [("When", f"{format_long_date(start)}, {start.year}\n{clock_range}")]
        if self.kind == MessageKind.RESCHEDULED and previous and previous.starts_at != self.notice.starts_at:
            rows.append(("Moved from", format_short_date_time(previous.starts_at.astimezone(time_zone))))
        return rows


async def load_notice_details(db_session: AsyncSession, kind: MessageKind, notice: AppointmentNotice) -> NoticeDetails:
    result = await db_session.execute(
        select(Appointment, Business, Client, Service, Member, PRACTICE_EMAIL, ReminderSetting.templates)
        .join_from(Appointment, Business, Business.id == Appointment.business_id)
        .join(Client, Client.id == notice.client_id)
        .join(Service, Service.id == notice.service_id)
        .join(Member, Member.id == notice.member_id)
        .outerjoin(ReminderSetting, ReminderSetting.business_id == Business.id)
        .where(Appointment.id == notice.id)
    )
    appointment, business, client, service, member, practice_email, stored_templates = result.one()
    templates = MessageTemplates.model_validate(stored_templates or {})
    refunded_cents = await sum_refunded_cents(db_session, appointment) if kind == MessageKind.CANCELLED else 0
    return NoticeDetails(
        kind, notice, appointment, business, client, service, member, practice_email, templates, refunded_cents
    )
