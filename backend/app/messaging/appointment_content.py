"""What a queued appointment message stores. It holds no name, token or health data."""

from datetime import datetime
from uuid import UUID

from pydantic import BaseModel

from app.appointments.changes import AppointmentSnapshot
from app.appointments.models import AppointmentStatus


class AppointmentNotice(BaseModel, from_attributes=True):
    """The appointment as of one change, so that a delayed message still describes that change."""

    id: UUID
    client_id: UUID
    service_id: UUID
    member_id: UUID
    starts_at: datetime
    ends_at: datetime
    status: AppointmentStatus
    calendar_sequence: int
    updated_at: datetime
    previous: AppointmentSnapshot | None = None
    is_reassignment: bool = False


class ReminderContent(BaseModel):
    """The values that the reminder was scheduled for."""

    client_id: UUID
    starts_at: datetime
    offset_min: int
