"""The refunded amount that the manage page and the cancellation email show."""

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.models import Appointment
from app.payments.models import Payment, PaymentKind, PaymentStatus


async def sum_refunded_cents(db_session: AsyncSession, appointment: Appointment) -> int:
    """Return the total of the appointment's succeeded and pending refunds."""
    query = select(func.sum(Payment.amount_cents)).where(
        Payment.appointment_id == appointment.id,
        Payment.kind == PaymentKind.REFUND,
        Payment.status != PaymentStatus.FAILED,
    )
    return await db_session.scalar(query) or 0
