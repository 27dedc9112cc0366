from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, Field

from app.core.schemas import ApiSchema, LocalDate, MediumText, Name, OptionalShortText, ShortText, convert_blank_to_none
from app.intake_forms.models import Pregnancy
from app.intake_forms.questions import BodyArea, Condition
from app.soap_notes.models import Pressure


def remove_duplicates(options: list[str]) -> list[str]:
    return list(dict.fromkeys(options))


BodyAreas = Annotated[list[BodyArea], AfterValidator(remove_duplicates)]


class IntakeAnswers(ApiSchema):
    conditions: Annotated[list[Condition], AfterValidator(remove_duplicates)] = Field(default=[])
    health_notes: MediumText = ""
    medications: MediumText = ""
    allergies: MediumText = ""
    pregnancy: Pregnancy
    due_date: Annotated[LocalDate | None, BeforeValidator(convert_blank_to_none)] = None
    focus_areas: BodyAreas = Field(default=[])
    avoided_areas: BodyAreas = Field(default=[])
    pressure: Annotated[Pressure | None, BeforeValidator(convert_blank_to_none)] = None
    session_notes: MediumText = ""
    emergency_name: ShortText = ""
    emergency_phone: OptionalShortText = None
    signature: Name


class IntakeFormResponse(ApiSchema):
    id: UUID
    client_id: UUID
    created_at: datetime
    conditions: list[str]
    health_notes: str
    medications: str
    allergies: str
    pregnancy: Pregnancy
    due_date: date | None
    focus_areas: list[str]
    avoided_areas: list[str]
    pressure: Pressure | None
    session_notes: str
    emergency_name: str
    emergency_phone: str | None
    consent_text: str = Field(description="The text that was signed.")
    signature: str
    alerts: list[str] = Field(description="The flagged answers.")
    shows_alerts: bool = Field(description="Whether the client's reportedAlerts includes alerts.")
    is_from_appointment_link: bool


class AlertVisibility(ApiSchema):
    shows_alerts: bool


class IntakeLinkRequest(ApiSchema):
    client_id: UUID
    sends_email: bool = False
    appointment_id: UUID | None = Field(default=None, description="Lists the email among its messages.")


class IntakeLinkResponse(ApiSchema):
    url: str


class IntakeSettingsResponse(ApiSchema):
    consent_text: str = Field(description="The business's consentText, or defaultConsentText when that is blank.")
    default_consent_text: str
    preview_path: str
