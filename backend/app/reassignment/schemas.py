from uuid import UUID

from pydantic import Field

from app.appointments.schemas import AppointmentResponse
from app.core.schemas import ApiSchema, Version
from app.scheduling.affected_appointments import MAX_AFFECTED_APPOINTMENTS


class ReassignmentProposal(ApiSchema):
    appointment: AppointmentResponse
    proposed_member_id: UUID | None = Field(description="Null proposes a cancellation.")
    free_member_ids: list[UUID] = Field(description="The colleagues who offer the service and are free at that time.")
    is_limited_by_block: bool = Field(description="Whether a booking block removed a colleague from freeMemberIds.")
    has_client_email: bool


class ReassignmentDecision(ApiSchema):
    appointment_id: UUID
    version: Version
    member_id: UUID | None = Field(description="Null cancels the appointment and refunds what was prepaid.")


class BulkReassignment(ApiSchema):
    decisions: list[ReassignmentDecision] = Field(min_length=1, max_length=MAX_AFFECTED_APPOINTMENTS)
    notify_clients: bool = True


class BulkReassignmentResponse(ApiSchema):
    reassigned_count: int
    cancelled_count: int
    notified_client_count: int
