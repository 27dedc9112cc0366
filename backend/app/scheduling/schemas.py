from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from app.core.field_errors import create_field_error
from app.core.schemas import ApiSchema
from app.core.time_zones import MINUTES_PER_DAY


class WorkHoursRange(ApiSchema):
    weekday: int = Field(ge=0, le=6, description="0 is Sunday.")
    start_min: int = Field(ge=0, le=MINUTES_PER_DAY)
    end_min: int = Field(ge=0, le=MINUTES_PER_DAY)

    @model_validator(mode="after")
    def validate_order(self) -> Self:
        if self.end_min <= self.start_min:
            raise create_field_error("The end must be after the start.")
        return self


class AvailabilityUpdate(ApiSchema):
    rules: list[WorkHoursRange] = Field(max_length=70)


class AvailabilityResponse(AvailabilityUpdate):
    member_id: UUID
