"""Builds a member's feed. Calendar providers store it, so it names neither the client nor the service."""

from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.models import Appointment, AppointmentStatus
from app.appointments.visibility import select_visible_appointments
from app.clients.models import Client
from app.core.formatting import format_initials
from app.members.models import Member
from app.messaging.calendar_files import build_appointment_event, serialize_calendar

HISTORY_DURATION = timedelta(days=30)


async def render_calendar_feed(db_session: AsyncSession, member: Member, current_time: datetime) -> bytes:
    rows = await db_session.execute(
        select_visible_appointments(member)
        .join(Client, Client.id == Appointment.client_id)
        .add_columns(Client.full_name)
        .where(
            Appointment.member_id == member.id,
            Appointment.starts_at > current_time - HISTORY_DURATION,
            Appointment.status != AppointmentStatus.CANCELLED,
        )
        .order_by(Appointment.starts_at)
    )
    events = [
        build_appointment_event(appointment, member.business, f"Appointment with {format_initials(client_name)}")
        for appointment, client_name in rows
    ]
    return serialize_calendar(events, name=member.business.name)
