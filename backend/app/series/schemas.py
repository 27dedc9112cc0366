from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, Json

from app.appointments.schemas import AppointmentFields, AppointmentUpsert, ConflictResponse
from app.core.schemas import ApiSchema, Instant
from app.series.models import MAX_INTERVAL_WEEKS, MAX_VISIT_COUNT
from app.services.schemas import DurationMin


class VisitAdjustment(ApiSchema):
    series_index: int = Field(ge=0, le=MAX_VISIT_COUNT - 1)
    starts_at: Instant | None = Field(description="Null skips a new visit, and leaves an existing one unchanged.")


VisitAdjustments = Annotated[list[VisitAdjustment], Field(max_length=MAX_VISIT_COUNT)]


class Recurrence(ApiSchema):
    interval_weeks: int = Field(ge=1, le=MAX_INTERVAL_WEEKS)
    visit_count: int = Field(ge=2, le=MAX_VISIT_COUNT, description="Includes skipped visits.")


class SeriesCreate(AppointmentFields, Recurrence):
    adjustments: VisitAdjustments = Field(default=[])


class FollowingVisitsUpdate(AppointmentUpsert):
    """The fields that differ from the stored appointment are also applied to the following visits."""

    adjustments: VisitAdjustments = Field(default=[])


class VisitPreviewQuery(ApiSchema):
    service_id: UUID
    member_id: UUID
    starts_at: Instant
    duration_min: DurationMin | None = None
    adjustments: Json[VisitAdjustments]


class SeriesPreviewQuery(VisitPreviewQuery, Recurrence):
    pass


class VisitPreviewResponse(ApiSchema):
    series_index: int
    appointment_id: UUID
    member_id: UUID
    starts_at: datetime
    duration_min: int
    conflicts: list[ConflictResponse]


class SeriesResponse(ApiSchema):
    id: UUID
    interval_weeks: int


class FollowingVisitsResponse(ApiSchema):
    """Totals over one booked visit and the booked visits after it in its series."""

    visit_count: int
    paid_cents: int
