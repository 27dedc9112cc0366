"""Decides which messages a change to an appointment causes."""

from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.changes import AppointmentSnapshot, ChangeOrigin
from app.appointments.models import Appointment
from app.clients.models import Client
from app.core.formatting import format_short_date_time
from app.messaging.email_content import EmailContent, EmailLink
from app.messaging.models import MessageKind
from app.messaging.outbox import queue_email


async def queue_appointment_messages(
    db_session: AsyncSession, appointment: Appointment, previous: AppointmentSnapshot | None, origin: ChangeOrigin
) -> None:
    """Queue the client's confirmation. previous is None for a new appointment."""
    client = await db_session.get_one(Client, appointment.client_id)
    if previous is not None or not origin.notify_client or client.email is None:
        return
    content = EmailContent(
        subject=f"You’re booked at {origin.business.name}",
        heading=f"You’re booked, {client.first_name}",
        details=[("When", format_short_date_time(appointment.starts_at.astimezone(origin.business.zone_info)))],
        links=[EmailLink(label="Reschedule or cancel", path=f"/manage/{appointment.manage_token}")],
        sender_name=origin.business.name,
    )
    queue_email(
        db_session,
        MessageKind.CONFIRMED,
        client.email,
        content,
        origin.current_time,
        business_id=appointment.business_id,
        appointment_id=appointment.id,
    )
