from datetime import datetime
from uuid import UUID

from pydantic import Field

from app.core.schemas import ApiSchema, LongText, MediumText, Name, OptionalEmail, OptionalShortText, ShortText, Version


class ClientUpsert(ApiSchema):
    """On update, an omitted optional field keeps its stored value."""

    first_name: Name
    version: Version = Field(description="0 creates the client.")
    last_name: ShortText = ""
    email: OptionalEmail = None
    phone: OptionalShortText = None
    notes: LongText = ""
    medical_alerts: MediumText = ""
    sms_opt_in: bool = False
    email_opt_in: bool = True


class ClientResponse(ApiSchema):
    id: UUID
    business_id: UUID
    first_name: str
    last_name: str
    full_name: str
    email: str | None
    phone: str | None
    notes: str
    medical_alerts: str
    reported_alerts: str
    intake_submitted_at: datetime | None
    sms_opt_in: bool
    email_opt_in: bool
    owner_member_id: UUID | None
    version: int
    created_at: datetime
    deleted_at: datetime | None
