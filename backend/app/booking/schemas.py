from datetime import datetime
from typing import Literal, Self
from uuid import UUID

from pydantic import model_validator

from app.core.field_errors import create_field_error
from app.core.schemas import ApiSchema, Email, Instant, LocalDate, MediumText, Name, OptionalShortText, ShortText

MAX_SLOT_RANGE_DAYS = 93

BookingSource = Literal["online", "facebook", "website"]


class SlotQuery(ApiSchema):
    service_id: UUID
    member_id: UUID | None = None
    start_date: LocalDate
    end_date: LocalDate

    @model_validator(mode="after")
    def validate_range(self) -> Self:
        if not 0 <= (self.end_date - self.start_date).days < MAX_SLOT_RANGE_DAYS:
            raise create_field_error(f"Choose a range of 1 to {MAX_SLOT_RANGE_DAYS} days.")
        return self


class SlotResponse(ApiSchema):
    starts_at: datetime


class BookingRequest(ApiSchema):
    id: UUID
    service_id: UUID
    member_id: UUID | None = None
    starts_at: Instant
    first_name: Name
    last_name: ShortText = ""
    email: Email
    phone: OptionalShortText = None
    sms_opt_in: bool = False
    source: BookingSource = "online"
    card_token: MediumText | None = None


class BookingResponse(ApiSchema):
    """Both fields are null while the payment is pending."""

    appointment_id: UUID | None
    manage_token: str | None
