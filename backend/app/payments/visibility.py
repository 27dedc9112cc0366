from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.models import Appointment
from app.appointments.visibility import select_visible_appointments
from app.core.visibility import get_visible_record
from app.members.models import Member
from app.payments.models import Payment


def select_visible_payments(current_member: Member) -> Select[Payment]:
    """A partial member sees only the payments for the appointments that they see."""
    query = select(Payment).where(Payment.business_id == current_member.business_id)
    if current_member.has_full_access:
        return query
    appointment_ids = select_visible_appointments(current_member).with_only_columns(Appointment.id).correlate(None)
    return query.where(Payment.appointment_id.in_(appointment_ids))


async def get_visible_payment(db_session: AsyncSession, current_member: Member, payment_id: UUID) -> Payment:
    return await get_visible_record(db_session, select_visible_payments, current_member, payment_id)
