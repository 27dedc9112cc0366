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
    owner_member_id: UUID | None = Field(default=None, description="Only full access can change it.")


class ClientDeletion(ApiSchema):
    cancel_future_appointments: bool = False
    refund_prepayment: bool = False
    notify_client: bool = True


class ClientCounts(ApiSchema):
    active_count: int
    deleted_count: int = Field(description="0 for a partial member, who cannot list deleted clients.")


class ClientResponse(ApiSchema):
    """The visit statistics cover only the appointments that the requesting member may see."""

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
    visit_count: int
    no_show_count: int
    paid_cents: int
    due_cents: int = Field(description="The unpaid balance of completed appointments.")
    last_visit_at: datetime | None
    next_visit_at: datetime | None
    last_service_id: UUID | None = Field(description="Of the latest appointment that is not cancelled.")
    last_member_id: UUID | None = Field(description="Of the latest appointment that is not cancelled.")
