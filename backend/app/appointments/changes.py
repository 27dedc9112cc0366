"""Value objects that describe one change to an appointment."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from app.appointments.models import Appointment, AppointmentStatus
from app.businesses.models import Business


@dataclass(frozen=True)
class ChangeOrigin:
    """Who makes a change, when, and who is notified. acting_member_id is None for a customer.

    Reminders are scheduled regardless of notify_client and notify_members.
    """

    business: Business
    current_time: datetime
    acting_member_id: UUID | None = None
    notify_client: bool = True
    notify_members: bool = True


@dataclass(frozen=True)
class AppointmentSnapshot:
    """The columns that determine which messages a change causes."""

    client_id: UUID
    service_id: UUID
    member_id: UUID
    starts_at: datetime
    ends_at: datetime
    status: AppointmentStatus


def take_snapshot(appointment: Appointment) -> AppointmentSnapshot:
    return AppointmentSnapshot(
        appointment.client_id,
        appointment.service_id,
        appointment.member_id,
        appointment.starts_at,
        appointment.ends_at,
        appointment.status,
    )
