from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints

from app.core.schemas import NO_NUL_PATTERN, ApiSchema

MAX_TEXT_LENGTH = 4_000

SupportText = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TEXT_LENGTH, pattern=NO_NUL_PATTERN)
]


class SupportMessageCreate(ApiSchema):
    id: UUID = Field(default_factory=uuid4, description="A retry repeats the id, and sends nothing twice.")
    text: SupportText


class SupportMessageResponse(ApiSchema):
    id: UUID
    agent_name: str | None = Field(description="Null for the member's own messages.")
    text: str
    is_emailed: bool
    is_unread: bool
    created_at: datetime


class SupportStatusResponse(ApiSchema):
    is_agent_online: bool
    unread_count: int
    support_email: str
