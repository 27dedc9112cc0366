from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.models import Appointment
from app.core.visibility import get_visible_record
from app.members.models import Member


def select_visible_appointments(current_member: Member) -> Select[Appointment]:
    """A partial member sees only the appointments assigned to them."""
    query = select(Appointment).where(Appointment.business_id == current_member.business_id)
    return query if current_member.has_full_access else query.where(Appointment.member_id == current_member.id)


async def get_visible_appointment(
    db_session: AsyncSession, current_member: Member, appointment_id: UUID
) -> Appointment:
    return await get_visible_record(db_session, select_visible_appointments, current_member, appointment_id)
