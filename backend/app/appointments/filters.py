"""The query parameters of the appointment list."""

from uuid import UUID

from pydantic import Field

from app.appointments.models import Appointment
from app.core.pagination import MAX_PAGE_SIZE, SelectT
from app.core.schemas import ApiSchema, Instant
from app.scheduling.schedule_queries import MAX_BLOCKED_DURATION


class AppointmentFilter(ApiSchema):
    range_start: Instant | None = Field(default=None, description="Selects appointments that end after this.")
    range_end: Instant | None = Field(default=None, description="Selects appointments that start before this.")
    client_id: UUID | None = None
    member_id: UUID | None = None
    is_descending: bool = False
    cursor: str | None = None
    limit: int = Field(default=1_000, ge=1, le=MAX_PAGE_SIZE)


def apply_appointment_filter(query: SelectT, appointment_filter: AppointmentFilter) -> SelectT:
    if range_start := appointment_filter.range_start:
        query = query.where(
            Appointment.starts_at > range_start - MAX_BLOCKED_DURATION, Appointment.ends_at > range_start
        )
    if appointment_filter.range_end:
        query = query.where(Appointment.starts_at < appointment_filter.range_end)
    if appointment_filter.client_id:
        query = query.where(Appointment.client_id == appointment_filter.client_id)
    if appointment_filter.member_id:
        query = query.where(Appointment.member_id == appointment_filter.member_id)
    return query
