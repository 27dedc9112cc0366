"""The emails that list all visits of a change to a series."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import replace
from typing import NamedTuple

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.changes import ChangeOrigin
from app.appointments.models import Appointment
from app.businesses.models import Business
from app.clients.models import Client
from app.core.formatting import format_clock_time
from app.members.models import Member, MemberStatus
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


class SummaryEntry(NamedTuple):
    appointment: Appointment
    member: Member
    title: str


def build_visit_origin(origin: ChangeOrigin, *, is_first_visit: bool) -> ChangeOrigin:
    """Return origin for the write of one visit. Only the first sends the usual notices, and only to members."""
    return replace(origin, notify_client=False, notify_members=is_first_visit)


async def load_entries(db_session: AsyncSession, appointments: Sequence[Appointment]) -> list[SummaryEntry]:
    rows = await db_session.execute(
        select(Appointment, Member, Service.name)
        .join(Service, Service.id == Appointment.service_id)
        .join(Member, Member.id == Appointment.member_id)
        .where(Appointment.id.in_([appointment.id for appointment in appointments]))
        .order_by(Appointment.starts_at)
    )
    return [
        SummaryEntry(appointment, member, f"{service_name} with {member.display_name}")
        for appointment, member, service_name in rows
    ]


def build_detail_row(entry: SummaryEntry, business: Business) -> tuple[str, str]:
    """The date has its year, because a series can span several."""
    local_time = entry.appointment.starts_at.astimezone(business.zone_info)
    return f"{local_time:%a, %b} {local_time.day}, {local_time.year}, {format_clock_time(local_time)}", entry.title


def build_links(kind: MessageKind, first_visit: Appointment, business: Business) -> list[EmailLink]:
    if kind != MessageKind.CANCELLED:
        return [EmailLink(label="Change the first appointment", path=first_visit.manage_path)]
    return [EmailLink(label="Book a new time", path=business.booking_path)] if business.is_published else []


def compose_client_summary(
    kind: MessageKind, entries: Sequence[SummaryEntry], client: Client, business: Business
) -> EmailContent:
    events = [build_appointment_event(entry.appointment, business, entry.title) for entry in entries]
    address_rows = [("Where", business.address)] if business.address and kind != MessageKind.CANCELLED else []
    return EmailContent(
        subject=f"Your appointments at {business.name} {OUTCOMES_BY_KIND[kind]}",
        heading=f"These appointments {OUTCOMES_BY_KIND[kind]}, {client.first_name}",
        details=[build_detail_row(entry, business) for entry in entries] + address_rows,
        links=build_links(kind, entries[0].appointment, business),
        footnote=business.contact_message,
        sender_name=business.name,
        attachments=[
            EmailAttachment(file_name="appointments.ics", mime_type="text/calendar", data=serialize_calendar(events))
        ],
    )


def queue_member_summaries(
    db_session: AsyncSession,
    kind: MessageKind,
    outcome: str,
    entries: Sequence[SummaryEntry],
    client: Client,
    origin: ChangeOrigin,
) -> None:
    """Queue the list of their own visits for each active member. The usual notice covers a single visit."""
    if len(entries) == 1:
        return
    details_by_email = defaultdict(list)
    for entry in entries:
        if entry.member.status == MemberStatus.ACTIVE:
            details_by_email[entry.member.email].append(build_detail_row(entry, origin.business))
    subject = f"{client.full_name}’s recurring appointments {outcome}"
    for email, details in details_by_email.items():
        content = EmailContent(subject=subject, heading=subject, details=details)
        queue_email(db_session, kind, email, content, origin.current_time, business_id=origin.business.id)


async def queue_series_summary(
    db_session: AsyncSession, kind: MessageKind, appointments: Sequence[Appointment], origin: ChangeOrigin
) -> None:
    """Queue the emails that list appointments, which all have the same client."""
    business = origin.business
    client = await db_session.get_one(Client, appointments[0].client_id)
    entries = await load_entries(db_session, appointments)
    if origin.notify_client and client.email:
        content = compose_client_summary(kind, entries, client, business)
        queue_email(
            db_session,
            kind,
            client.email,
            content,
            origin.current_time,
            business_id=business.id,
            appointment_id=appointments[0].id,
        )
    queue_member_summaries(db_session, kind, OUTCOMES_BY_KIND[kind], entries, client, origin)


async def queue_reassignment_summary(
    db_session: AsyncSession, appointments: Sequence[Appointment], origin: ChangeOrigin
) -> None:
    """Queue the list of appointments for the members who lose them. Call it before member_id changes."""
    client = await db_session.get_one(Client, appointments[0].client_id)
    entries = await load_entries(db_session, appointments)
    queue_member_summaries(db_session, MessageKind.CANCELLED, "have moved to a colleague", entries, client, origin)
