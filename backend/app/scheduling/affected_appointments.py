"""Finds the appointments that an absence leaves without a provider."""

from datetime import datetime
from uuid import UUID

from pydantic import Field
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.filters import AppointmentFilter, apply_appointment_filter
from app.appointments.models import Appointment, AppointmentStatus
from app.appointments.responses import build_appointment_response, select_appointment_rows
from app.appointments.schemas import AppointmentResponse
from app.core.schemas import ApiSchema, Instant
from app.members.models import Member

MAX_AFFECTED_APPOINTMENTS = 200


class Absence(ApiSchema):
    member_id: UUID | None = Field(default=None, description="Absent means every member.")
    starts_at: Instant | None = Field(default=None, description="Absent means from now.")
    ends_at: Instant | None = Field(default=None, description="Absent means without end.")


async def list_affected_appointments(
    db_session: AsyncSession, current_member: Member, absence: Absence, current_time: datetime
) -> list[AppointmentResponse]:
    """Return the earliest booked appointments that overlap absence and have not ended."""
    appointment_filter = AppointmentFilter(
        member_id=absence.member_id,
        range_start=max(absence.starts_at or current_time, current_time),
        range_end=absence.ends_at,
    )
    rows = await db_session.execute(
        apply_appointment_filter(select_appointment_rows(current_member, current_time), appointment_filter)
        .where(Appointment.status == AppointmentStatus.BOOKED)
        .order_by(Appointment.starts_at, Appointment.id)
        .limit(MAX_AFFECTED_APPOINTMENTS)
    )
    return [build_appointment_response(row._asdict(), current_member, current_time) for row in rows]
