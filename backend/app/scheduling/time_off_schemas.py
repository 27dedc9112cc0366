from datetime import datetime
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from app.appointments.schemas import AppointmentResponse
from app.core.field_errors import create_field_error
from app.core.schemas import ApiSchema, Instant, ShortText


class TimeOffPeriod(ApiSchema):
    starts_at: Instant
    ends_at: Instant
    reason: ShortText = ""

    @field_validator("ends_at")
    @classmethod
    def validate_order(cls, ends_at: datetime, info: ValidationInfo) -> datetime:
        if "starts_at" in info.data and ends_at <= info.data["starts_at"]:
            raise create_field_error("The end must be after the start.")
        return ends_at


class TimeOffUpsert(TimeOffPeriod):
    member_id: UUID


class TimeOffResponse(TimeOffUpsert):
    id: UUID
    closure_id: UUID | None = Field(description="Set when the whole practice is closed.")


class AffectedAppointments(ApiSchema):
    affected_appointments: list[AppointmentResponse] = Field(description="Upcoming appointments in the period.")


class SavedTimeOffResponse(TimeOffResponse, AffectedAppointments):
    pass


class ClosureResponse(TimeOffPeriod, AffectedAppointments):
    id: UUID
