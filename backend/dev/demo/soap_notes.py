"""The demo practice's SOAP notes. Each member's latest sessions are left as a draft or without a note."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.models import Appointment, AppointmentStatus
from app.clients.models import Client
from app.soap_notes.models import Pressure, SoapNote, SoapNoteStatus
from dev.demo.practice import DemoPractice

UNWRITTEN_NOTE_COUNT = 2
DRAFT_COUNT = 1
NECK_NOTE = {
    "subjective": "Neck stiff after travel, 5 of 10. Two headaches this week.",
    "objective": "Right rotation limited. Trigger point in right upper trapezius.",
    "assessment": "Rotation improved. Pain 2 of 10 after.",
    "plan": "Keep working the right trapezius. Recheck neck rotation and ask about the new desk.",
    "body_areas": ["neck", "right_trapezius", "lower_back"],
    "pressure": Pressure.FIRM,
}
BACK_NOTE = {
    "subjective": "Low back aches by the end of the workday, 4 of 10. No numbness or tingling.",
    "objective": "Lumbar erectors tight on both sides. Left gluteus medius tender.",
    "assessment": "Postural strain from sitting. Forward bend easier after the session.",
    "plan": "Return in two weeks. Hip flexor stretch daily, and stand every hour.",
    "body_areas": ["lower_back", "left_glutes"],
    "pressure": Pressure.DEEP,
}
RELAXATION_NOTE = {
    "subjective": "Sleeping poorly during a busy month. Would like to unwind.",
    "objective": "Shallow breathing at the start. General tension across the shoulders and upper back.",
    "assessment": "Breathing slowed and shoulders softened. Dozed for the last 15 minutes.",
    "plan": "Monthly sessions. Likes the table warm and little conversation.",
    "body_areas": ["shoulder", "upper_back"],
    "pressure": Pressure.LIGHT,
}
LEG_NOTE = {
    "subjective": "Left hamstring tight since Sunday’s long run. Half marathon in five weeks.",
    "objective": "Straight leg raise 65° on the left and 80° on the right. Both calves tight.",
    "assessment": "Training load, no sign of a strain. Left side reached 75° after stretching.",
    "plan": "Weekly until the race. Foam roll the calves after each run.",
    "body_areas": ["left_hamstrings", "calf"],
    "pressure": Pressure.FIRM,
}
FOOT_NOTE = {
    "subjective": "Standing all day at work. Right heel sore in the mornings, 3 of 10.",
    "objective": "Tender along the right arch. No swelling or heat.",
    "assessment": "Tenderness eased, and walking was comfortable afterwards.",
    "plan": "Roll the arch each evening. Refer to a podiatrist if the heel pain lasts.",
    "body_areas": ["foot", "right_ankle"],
    "pressure": Pressure.MEDIUM,
}
NOTES_BY_SERVICE_NAME = {"Deep tissue": BACK_NOTE, "Sports": LEG_NOTE, "Reflexology": FOOT_NOTE}


def build_note(appointment: Appointment, content: dict[str, Any], *, is_draft: bool) -> SoapNote:
    written_at = appointment.ends_at + timedelta(minutes=5)
    draft_values = {"plan": ""}
    signature_values = {"status": SoapNoteStatus.SIGNED, "signed_at": written_at}
    return SoapNote(
        business_id=appointment.business_id,
        appointment_id=appointment.id,
        client_id=appointment.client_id,
        member_id=appointment.member_id,
        created_at=written_at,
        updated_at=written_at,
        **content | (draft_values if is_draft else signature_values),
    )


def choose_content(practice: DemoPractice, appointment: Appointment, featured_client_id: UUID) -> dict[str, Any]:
    if appointment.client_id == featured_client_id:
        return NECK_NOTE
    service_name = next(service.name for service in practice.services if service.id == appointment.service_id)
    return NOTES_BY_SERVICE_NAME.get(service_name, RELAXATION_NOTE)


async def create_soap_notes(
    db_session: AsyncSession, practice: DemoPractice, clients: list[Client], appointments: list[Appointment]
) -> None:
    featured_client_id = next(client.id for client in clients if client.full_name == "Elena Ruiz")
    latest_appointments = sorted(appointments, key=lambda appointment: appointment.starts_at, reverse=True)
    for member in practice.members:
        sessions = [
            appointment
            for appointment in latest_appointments
            if appointment.member_id == member.id and appointment.status == AppointmentStatus.COMPLETED
        ]
        db_session.add_all(
            build_note(session, choose_content(practice, session, featured_client_id), is_draft=index < DRAFT_COUNT)
            for index, session in enumerate(sessions[UNWRITTEN_NOTE_COUNT:])
        )
    await db_session.flush()
