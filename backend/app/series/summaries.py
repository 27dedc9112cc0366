"""The one email that a client gets for a change to several visits."""

from collections.abc import Sequence
from dataclasses import replace
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.changes import ChangeOrigin
from app.appointments.models import Appointment
from app.businesses.models import Business
from app.clients.models import Client
from app.core.formatting import format_clock_time
from app.members.models import Member
from app.messaging.calendar_files import build_appointment_event, serialize_calendar
from app.messaging.email_content import EmailAttachment, EmailContent, EmailLink
from app.messaging.models import MessageKind
from app.messaging.outbox import queue_email
from app.services.models import Service

OUTCOMES_BY_KIND = {
    MessageKind.CONFIRMED: "are booked",
    MessageKind.RESCHEDULED: "have changed",
    MessageKind.CANCELLED: "are cancelled",
}


def build_visit_origin(origin: ChangeOrigin, *, is_first_visit: bool) -> ChangeOrigin:
    """Return origin for the write of one visit. The summary replaces the client's notices; members get the first."""
    return replace(origin, notify_client=False, notify_members=is_first_visit)


def format_visit_start(appointment: Appointment, business: Business) -> str:
    """Return "Mon, Jun 7, 2027, 9:00 AM". A series can span several years."""
    local_time = appointment.starts_at.astimezone(business.zone_info)
    return f"{local_time:%a, %b} {local_time.day}, {local_time.year}, {format_clock_time(local_time)}"


async def load_visit_titles(db_session: AsyncSession, appointments: Sequence[Appointment]) -> dict[UUID, str]:
    rows = await db_session.execute(
        select(Appointment.id, Service.name, Member.display_name)
        .join(Service, Service.id == Appointment.service_id)
        .join(Member, Member.id == Appointment.member_id)
        .where(Appointment.id.in_([appointment.id for appointment in appointments]))
    )
    return {row.id: f"{row.name} with {row.display_name}" for row in rows}


def build_links(kind: MessageKind, first_visit: Appointment, business: Business) -> list[EmailLink]:
    if kind != MessageKind.CANCELLED:
        return [EmailLink(label="Change the first of these visits", path=f"/manage/{first_visit.manage_token}")]
    return [EmailLink(label="Book a new time", path=f"/book/{business.slug}")] if business.is_published else []


async def queue_series_summary(
    db_session: AsyncSession, kind: MessageKind, appointments: Sequence[Appointment], origin: ChangeOrigin
) -> None:
    """Queue an email that lists appointments, which all have the same client."""
    client = await db_session.get_one(Client, appointments[0].client_id)
    if not origin.notify_client or client.email is None:
        return
    business = origin.business
    visits = sorted(appointments, key=lambda appointment: appointment.starts_at)
    titles = await load_visit_titles(db_session, visits)
    calendar_file = serialize_calendar(build_appointment_event(visit, business, titles[visit.id]) for visit in visits)
    content = EmailContent(
        subject=f"Your visits at {business.name} {OUTCOMES_BY_KIND[kind]}",
        heading=f"These visits {OUTCOMES_BY_KIND[kind]}, {client.first_name}",
        details=[(format_visit_start(visit, business), titles[visit.id]) for visit in visits],
        links=build_links(kind, visits[0], business),
        footnote=business.contact_message,
        sender_name=business.name,
        reply_to=business.contact_email,
        attachments=[EmailAttachment(file_name="visits.ics", mime_type="text/calendar", data=calendar_file)],
    )
    queue_email(
        db_session,
        kind,
        client.email,
        content,
        origin.current_time,
        business_id=business.id,
        appointment_id=visits[0].id,
    )
