from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from app.appointments.schemas import ConflictResponse
from app.booking.parts_of_day import PartOfDay
from app.core.schemas import ApiSchema, Instant, LocalDate
from app.services.schemas import DurationMin

MAX_SEARCHED_DAY_COUNT = 91


class SessionQuery(ApiSchema):
    service_id: UUID
    duration_min: DurationMin | None = Field(default=None, description="Defaults to what a save would store.")
    appointment_id: UUID | None = Field(default=None, description="The appointment being saved, which is not busy.")


class SlotQuery(SessionQuery):
    member_id: UUID
    starts_at: Instant


class OpeningQuery(SessionQuery):
    start_date: LocalDate
    day_count: int = Field(default=7, ge=1, le=MAX_SEARCHED_DAY_COUNT)
    member_id: UUID | None = Field(default=None, description="Defaults to all members who offer the service.")
    day_part: PartOfDay | None = None


class DayOpeningsResponse(ApiSchema):
    local_date: date
    member_id: UUID
    starts: list[datetime]


class ColleagueOpeningResponse(ApiSchema):
    member_id: UUID
    member_name: str
    starts_at: datetime


class SlotCheckResponse(ApiSchema):
    """The two alternatives are null when conflicts is empty."""

    conflicts: list[ConflictResponse]
    nearest_free_start: datetime | None = None
    colleague_opening: ColleagueOpeningResponse | None = None
