from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.core.schemas import AmountCents, ApiSchema, MediumText, Name
from app.services.models import MAX_BUFFER_MIN, MAX_DURATION_MIN, MIN_DURATION_MIN

DurationMin = Annotated[int, Field(ge=MIN_DURATION_MIN, le=MAX_DURATION_MIN)]


class ServiceUpsert(ApiSchema):
    name: Name
    description: MediumText = ""
    duration_min: DurationMin
    buffer_min: int = Field(ge=0, le=MAX_BUFFER_MIN)
    price_cents: AmountCents
    deposit_cents: AmountCents | None = None
    online_bookable: bool
    member_ids: list[UUID] = Field(max_length=200)
    archived: bool = False


class ServiceResponse(ServiceUpsert):
    id: UUID
    business_id: UUID
