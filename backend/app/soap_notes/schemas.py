from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints

from app.core.schemas import ApiSchema, LocalDate, LongText, Name, Version
from app.soap_notes.models import Pressure, SoapNoteStatus

MAX_BODY_AREA_COUNT = 100


class SoapNoteContent(ApiSchema):
    subjective: LongText = ""
    objective: LongText = ""
    assessment: LongText = ""
    plan: LongText = ""
    body_areas: list[Name] = Field(default=[], max_length=MAX_BODY_AREA_COUNT, examples=[["neck", "left_shoulder"]])
    pressure: Pressure | None = None


class SoapNoteUpsert(SoapNoteContent):
    """On update, an omitted optional field keeps its stored value."""

    appointment_id: UUID
    client_id: UUID | None = Field(default=None, description="When set, it must be the appointment's client.")
    version: Version = Field(description="0 creates the note.")
    base_content: SoapNoteContent | None = Field(
        default=None,
        description="The content before this edit. When set, version is ignored and concurrent edits are merged.",
    )


class SignatureRequest(ApiSchema):
    version: Version


class AddendumRequest(ApiSchema):
    id: UUID = Field(default_factory=uuid4, description="A repeated id appends nothing.")
    text: Annotated[LongText, StringConstraints(strip_whitespace=True, min_length=1)]


class Addendum(ApiSchema):
    id: UUID
    text: str
    at: datetime
    member_id: UUID
    member_name: str


class SessionSummary(ApiSchema):
    """What a list shows of an appointment, or of the note on it."""

    id: UUID
    appointment_id: UUID
    client_id: UUID
    member_id: UUID
    starts_at: datetime
    client_name: str
    service_name: str
    member_name: str


class SoapNoteResponse(SessionSummary):
    """memberId and memberName are the author's."""

    subjective: str
    objective: str
    assessment: str
    plan: str
    body_areas: list[str]
    pressure: Pressure | None
    status: SoapNoteStatus
    signed_at: datetime | None
    addenda: list[Addendum]
    version: int
    updated_at: datetime


class SoapNoteCounts(ApiSchema):
    unwritten_count: int
    draft_count: int


class SoapNoteExportFilter(ApiSchema):
    client_id: UUID
    start_date: LocalDate | None = None
    end_date: LocalDate | None = Field(default=None, description="Inclusive.")
