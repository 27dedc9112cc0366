"""Queues one email for each client, which covers all of their reassigned and cancelled appointments."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.changes import ChangeOrigin
from app.appointments.models import Appointment, AppointmentStatus
from app.businesses.models import Business
from app.clients.models import Client
from app.core.formatting import format_amount, format_short_date_time
from app.members.models import Member
from app.messaging.appointment_content import AppointmentNotice
from app.messaging.calendar_attachments import build_calendar_attachment
from app.messaging.email_content import EmailAttachment, EmailContent, EmailLink
from app.messaging.models import MessageKind
from app.messaging.notice_details import load_notice_details
from app.messaging.outbox import queue_email
from app.payments.models import Payment, PaymentKind
from app.services.models import Service
from app.settings import Settings


def is_cancelled(appointment: Appointment) -> bool:
    return appointment.status == AppointmentStatus.CANCELLED


def format_start(appointment: Appointment, business: Business) -> str:
    return format_short_date_time(appointment.starts_at.astimezone(business.zone_info))


async def describe_outcome(db_session: AsyncSession, appointment: Appointment, origin: ChangeOrigin) -> str:
    service = await db_session.get_one(Service, appointment.service_id)
    if not is_cancelled(appointment):
        member = await db_session.get_one(Member, appointment.member_id)
        return f"{service.name} is now with {member.display_name}, at the same time."
    refunded_cents = await db_session.scalar(
        select(func.sum(Payment.amount_cents)).where(
            Payment.appointment_id == appointment.id,
            Payment.kind == PaymentKind.REFUND,
            Payment.created_at >= origin.current_time,
        )
    )
    if not refunded_cents:
        return f"{service.name} is cancelled."
    return f"{service.name} is cancelled. We’re refunding {format_amount(refunded_cents, origin.business.currency)}."


def build_links(appointments: Sequence[Appointment], business: Business) -> list[EmailLink]:
    manage_links = [
        EmailLink(label=f"Change {format_start(appointment, business)}", path=appointment.manage_path)
        for appointment in appointments
        if not is_cancelled(appointment)
    ]
    if business.is_published and any(map(is_cancelled, appointments)):
        return [EmailLink(label="Book a new time", path=business.booking_path), *manage_links]
    return manage_links


async def build_summary(
    db_session: AsyncSession, client: Client, appointments: Sequence[Appointment], origin: ChangeOrigin
) -> EmailContent:
    business = origin.business
    noun = "appointment" if len(appointments) == 1 else "appointments"
    return EmailContent(
        subject=f"A change to your {noun} at {business.name}",
        heading=f"A change to your {noun}",
        paragraphs=[f"We’re sorry, {client.first_name}: your therapist can’t be there as planned."],
        details=[
            (format_start(appointment, business), await describe_outcome(db_session, appointment, origin))
            for appointment in appointments
        ],
        links=build_links(appointments, business),
        footnote=business.contact_message,
        sender_name=business.name,
    )


async def build_calendar_cancellation(
    db_session: AsyncSession, appointment: Appointment, recipient: str, settings: Settings
) -> EmailAttachment:
    details = await load_notice_details(
        db_session, MessageKind.CANCELLED, AppointmentNotice.model_validate(appointment)
    )
    return build_calendar_attachment(details, f"{details.service.name} at {details.business.name}", recipient, settings)


async def queue_client_summaries(
    db_session: AsyncSession, appointments: Sequence[Appointment], origin: ChangeOrigin, settings: Settings
) -> int:
    """Return the number of emails queued. A client who is deleted or has no email gets none."""
    appointments_by_client_id: defaultdict[UUID, list[Appointment]] = defaultdict(list)
    for appointment in sorted(appointments, key=lambda appointment: appointment.starts_at):
        appointments_by_client_id[appointment.client_id].append(appointment)

    email_count = 0
    for client_id, client_appointments in appointments_by_client_id.items():
        client = await db_session.get_one(Client, client_id)
        if client.email is None or client.deleted_at:
            continue
        content = await build_summary(db_session, client, client_appointments, origin)
        content.attachments = [
            await build_calendar_cancellation(db_session, appointment, client.email, settings)
            for appointment in filter(is_cancelled, client_appointments)
        ]
        queue_email(
            db_session,
            MessageKind.CANCELLED if all(map(is_cancelled, client_appointments)) else MessageKind.RESCHEDULED,
            client.email,
            content,
            origin.current_time,
            business_id=origin.business.id,
            appointment_id=client_appointments[0].id,
        )
        email_count += 1
    return email_count
