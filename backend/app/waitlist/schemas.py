from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator

from app.booking.parts_of_day import PartOfDay
from app.core.schemas import ApiSchema, Email, LocalDate, Name, OptionalShortText, ShortText, convert_blank_to_none


class WaitlistEntryUpsert(ApiSchema):
    """A null memberId or partOfDay means any."""

    service_id: UUID
    member_id: UUID | None = None
    first_name: Name
    last_name: ShortText = ""
    email: Email
    phone: OptionalShortText = None
    start_date: LocalDate
    end_date: LocalDate
    part_of_day: Annotated[PartOfDay | None, BeforeValidator(convert_blank_to_none)] = None


class WaitlistEntryResponse(ApiSchema):
    id: UUID
    service_id: UUID
    member_id: UUID | None
    first_name: str
    last_name: str
    email: str
    phone: str | None
    start_date: date
    end_date: date
    part_of_day: PartOfDay | None
    last_notified_at: datetime | None
    created_at: datetime
