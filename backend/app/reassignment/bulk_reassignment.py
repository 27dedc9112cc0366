"""Applies the decisions for an absence in one transaction. The caller holds the business lock."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.changes import ChangeOrigin
from app.appointments.conflict_checks import build_changed_slot, find_slot_conflicts
from app.appointments.lifecycle import set_appointment_status, update_appointment
from app.appointments.models import Appointment, AppointmentStatus
from app.appointments.visibility import get_visible_appointment
from app.core.errors import InvalidTransitionError, ValidationFailedError, check_version
from app.members.models import Member
from app.members.visibility import get_visible_member
from app.payments.refunds import refund_prepayment
from app.reassignment.client_messages import format_start, queue_client_summaries
from app.reassignment.schemas import BulkReassignment, BulkReassignmentResponse, ReassignmentDecision
from app.settings import Settings

CANCEL_REASON = "Therapist unavailable"


async def get_booked_appointment(
    db_session: AsyncSession, current_member: Member, decision: ReassignmentDecision
) -> Appointment:
    appointment = await get_visible_appointment(db_session, current_member, decision.appointment_id)
    check_version(appointment.version, decision.version)
    if appointment.status != AppointmentStatus.BOOKED:
        raise InvalidTransitionError(f"status={appointment.status} does not allow reassignment or cancellation")
    return appointment


async def check_colleague_is_free(
    db_session: AsyncSession,
    current_member: Member,
    appointment: Appointment,
    member_id: UUID,
    current_time: datetime,
) -> None:
    colleague = await get_visible_member(db_session, current_member, member_id)
    slot = build_changed_slot(appointment, {"member_id": colleague.id})
    if await find_slot_conflicts(db_session, current_member, slot, current_time):
        start_text = format_start(appointment, current_member.business)
        error_text = f"{colleague.display_name} isn’t free on {start_text}. Nothing was changed."
        raise ValidationFailedError({"decisions": error_text})


async def apply_decision(
    db_session: AsyncSession, current_member: Member, decision: ReassignmentDecision, origin: ChangeOrigin
) -> Appointment:
    appointment = await get_booked_appointment(db_session, current_member, decision)
    if decision.member_id:
        await check_colleague_is_free(db_session, current_member, appointment, decision.member_id, origin.current_time)
        column_values = {"member_id": decision.member_id, "is_conflict_overridden": False}
        await update_appointment(db_session, appointment, column_values, origin)
    else:
        await refund_prepayment(db_session, appointment, origin.current_time)
        await set_appointment_status(db_session, appointment, AppointmentStatus.CANCELLED, origin, CANCEL_REASON)
    return appointment


async def apply_decisions(
    db_session: AsyncSession,
    current_member: Member,
    bulk_reassignment: BulkReassignment,
    settings: Settings,
    current_time: datetime,
) -> BulkReassignmentResponse:
    """Each decision is checked against the earlier ones. A refusal raises, which rolls back all of them."""
    origin = ChangeOrigin(current_member.business, current_time, current_member.id, notify_client=False)
    decisions = bulk_reassignment.decisions
    appointments = [await apply_decision(db_session, current_member, decision, origin) for decision in decisions]
    email_count = 0
    if bulk_reassignment.notify_clients:
        email_count = await queue_client_summaries(db_session, appointments, origin, settings)
    cancelled_count = sum(decision.member_id is None for decision in decisions)
    return BulkReassignmentResponse(
        reassigned_count=len(decisions) - cancelled_count,
        cancelled_count=cancelled_count,
        notified_client_count=email_count,
    )
