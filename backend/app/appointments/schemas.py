from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from app.appointments.models import AppointmentSource, AppointmentStatus, PaymentState
from app.core.schemas import AmountCents, ApiSchema, Instant, MediumText, OptionalShortText, Version
from app.scheduling.conflicts import ConflictKind
from app.services.schemas import DurationMin


class AppointmentAction(StrEnum):
    EDIT = auto()
    RESCHEDULE = auto()
    CHECK_IN = auto()
    COMPLETE = auto()
    NO_SHOW = auto()
    CANCEL = auto()
    UNDO = auto()
    COLLECT_PAYMENT = auto()


class AppointmentFields(ApiSchema):
    client_id: UUID
    service_id: UUID
    member_id: UUID
    starts_at: Instant
    source: AppointmentSource
    note: MediumText | None = Field(default=None, description="Null keeps the stored note.")
    duration_min: DurationMin | None = Field(default=None, description="Null keeps it, or takes a new service's.")
    price_cents: AmountCents | None = Field(default=None, description="Null keeps it, or takes a new service's.")
    override_conflict: bool = False
    notify_client: bool = True


class AppointmentUpsert(AppointmentFields):
    version: Version = Field(description="0 creates the appointment.")


class StatusOptions(ApiSchema):
    version: Version
    cancel_reason: OptionalShortText = None
    refund_prepayment: bool = False
    notify_client: bool = True


class StatusUpdate(StatusOptions):
    status: AppointmentStatus = Field(description="The next status, or previousStatus to undo.")
    override_conflict: bool = False


class ConflictResponse(ApiSchema):
    kind: ConflictKind
    starts_at: datetime | None = None
    ends_at: datetime | None = None
    blocked_until: datetime | None = None
    label: str | None = Field(default=None, description="The appointment's client name, or the reason for time off.")


class AppointmentResponse(ApiSchema):
    id: UUID
    business_id: UUID
    client_id: UUID
    service_id: UUID
    member_id: UUID
    starts_at: datetime
    ends_at: datetime
    duration_min: int
    buffer_min: int
    source: AppointmentSource
    note: str
    series_id: UUID | None
    series_interval_weeks: int | None
    status: AppointmentStatus
    previous_status: AppointmentStatus | None
    cancel_reason: str | None
    price_cents: int
    discount_cents: int
    tax_cents: int
    paid_cents: int
    balance_cents: int
    payment_state: PaymentState
    manage_token: str | None = Field(description="Null for a partial member, because its link can trigger a refund.")
    version: int
    updated_at: datetime
    client_name: str
    service_name: str
    member_name: str
    has_medical_alerts: bool
    needs_reassignment: bool
    allowed_actions: list[AppointmentAction]
