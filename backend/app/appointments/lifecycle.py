"""The three writes that every appointment change goes through.

Each keeps the derived columns, the version and the queued messages consistent. The caller holds the business lock and
has checked access and conflicts.
"""

from datetime import timedelta
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.changes import ChangeOrigin, take_snapshot
from app.appointments.models import Appointment, AppointmentStatus
from app.core.database import assign_columns
from app.messaging.appointment_messages import queue_appointment_messages
from app.payments.balances import assign_balance, refresh_balance
from app.services.models import Service


def assign_end_times(appointment: Appointment) -> None:
    appointment.ends_at = appointment.starts_at + timedelta(minutes=appointment.duration_min)
    appointment.blocked_until = appointment.ends_at + timedelta(minutes=appointment.buffer_min)


def get_service_columns(service: Service) -> dict[str, Any]:
    """Return the values that an appointment copies from service, so that later edits of service do not affect it."""
    return {
        "service_id": service.id,
        "duration_min": service.duration_min,
        "buffer_min": service.buffer_min,
        "price_cents": service.price_cents,
    }


async def create_appointment(
    db_session: AsyncSession, service: Service, column_values: dict[str, Any], origin: ChangeOrigin
) -> Appointment:
    """Insert an appointment. column_values has client_id, member_id, starts_at and source, and overrides defaults."""
    appointment = Appointment(
        business_id=origin.business.id,
        status=AppointmentStatus.BOOKED,
        discount_cents=0,
        tax_rate_ppm=origin.business.tax_rate_ppm,
        updated_at=origin.current_time,
    )
    assign_columns(appointment, get_service_columns(service) | column_values)
    assign_end_times(appointment)
    assign_balance(appointment, succeeded_payments=[])
    db_session.add(appointment)
    await db_session.flush()
    await queue_appointment_messages(db_session, appointment, None, origin)
    return appointment


async def update_appointment(
    db_session: AsyncSession, appointment: Appointment, column_values: dict[str, Any], origin: ChangeOrigin
) -> None:
    previous = take_snapshot(appointment)
    assign_columns(appointment, column_values)
    assign_end_times(appointment)
    appointment.version += 1
    appointment.updated_at = origin.current_time
    await refresh_balance(db_session, appointment)
    await queue_appointment_messages(db_session, appointment, previous, origin)


async def set_appointment_status(
    db_session: AsyncSession,
    appointment: Appointment,
    status: AppointmentStatus,
    origin: ChangeOrigin,
    cancel_reason: str | None = None,
) -> None:
    """Set status and record the previous one for undo. The caller has checked that the transition is allowed."""
    column_values = {
        "status": status,
        "previous_status": appointment.status,
        "status_changed_at": origin.current_time,
        "cancel_reason": cancel_reason,
    }
    await update_appointment(db_session, appointment, column_values, origin)
