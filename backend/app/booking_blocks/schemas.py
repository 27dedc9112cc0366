from datetime import datetime
from uuid import UUID

from pydantic import Field

from app.core.schemas import ApiSchema, ShortText


class BookingBlockUpsert(ApiSchema):
    client_id: UUID
    member_id: UUID | None = Field(default=None, description="Null blocks the client for the whole practice.")
    reason: ShortText = Field(default="", description="Never shown to the client.")


class BookingBlockResponse(ApiSchema):
    id: UUID
    client_id: UUID
    client_name: str
    is_client_deleted: bool
    member_id: UUID | None
    member_name: str | None
    author_name: str
    email: str | None
    phone: str | None
    reason: str
    created_at: datetime
    can_lift: bool
