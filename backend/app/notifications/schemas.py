from datetime import datetime
from uuid import UUID

from pydantic import Field

from app.core.schemas import ApiSchema, Instant
from app.messaging.models import MessageKind


class NotificationResponse(ApiSchema):
    id: UUID
    appointment_id: UUID | None
    kind: MessageKind | None
    title: str
    body: str
    created_at: datetime
    read_at: datetime | None


class ReadReceipt(ApiSchema):
    read_until: Instant = Field(description="The createdAt of the newest item that the member has seen.")
