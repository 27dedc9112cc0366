from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from app.core.schemas import ApiSchema
from app.core.time_zones import MINUTES_PER_DAY
from app.messaging.message_templates import MessageTemplates
from app.messaging.models import MessageChannel, MessageKind, MessageStatus

MAX_OFFSET_COUNT = 5


def sort_offsets(offsets_min: list[int]) -> list[int]:
    """Return the distinct offsets in the order in which their reminders go."""
    return sorted(set(offsets_min), reverse=True)


OffsetMin = Annotated[int, Field(ge=1, le=30 * MINUTES_PER_DAY)]
OffsetsMin = Annotated[list[OffsetMin], Field(max_length=MAX_OFFSET_COUNT), AfterValidator(sort_offsets)]


class ReminderSettingsUpdate(ApiSchema):
    is_email_enabled: bool = True
    is_sms_enabled: bool = True
    email_offsets_min: OffsetsMin
    sms_offsets_min: OffsetsMin
    templates: MessageTemplates = MessageTemplates()


class ReminderSettingsResponse(ReminderSettingsUpdate):
    business_id: UUID
    is_sms_available: bool = Field(description="False when the server has no SMS gateway.")
    max_offset_count: int = MAX_OFFSET_COUNT
    placeholder_examples: dict[str, str] = Field(description="Each placeholder's name, with a value for previews.")


class MessageLogResponse(ApiSchema):
    id: UUID
    appointment_id: UUID
    channel: MessageChannel
    kind: MessageKind
    recipient: str
    is_for_staff: bool
    status: MessageStatus
    attempt_count: int
    due_at: datetime
    sent_at: datetime | None
    provider_ref: str | None
    can_resend: bool
