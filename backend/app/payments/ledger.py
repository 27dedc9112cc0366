"""Stores payments and applies succeeded ones to their appointment. The caller holds the business lock."""

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.models import Appointment
from app.payments.amounts import calculate_included_tax
from app.payments.balances import refresh_balance
from app.payments.models import Payment, PaymentStatus, Receipt


async def assign_receipt_number(db_session: AsyncSession, appointment: Appointment) -> None:
    """Give appointment the business's next receipt number, unless it has one."""
    next_number = select(func.coalesce(func.max(Receipt.number), 0) + 1).where(
        Receipt.business_id == appointment.business_id
    )
    await db_session.execute(
        insert(Receipt)
        .values(
            business_id=appointment.business_id, appointment_id=appointment.id, number=next_number.scalar_subquery()
        )
        .on_conflict_do_nothing(index_elements=[Receipt.appointment_id])
    )


def calculate_paid_tax(appointment: Appointment) -> int:
    return calculate_included_tax(appointment.paid_cents, appointment.tax_rate_ppm)


async def record_success(db_session: AsyncSession, payment: Payment) -> None:
    payment.status = PaymentStatus.SUCCEEDED
    if payment.appointment_id is None:
        return
    appointment = await db_session.get_one(Appointment, payment.appointment_id)
    previous_tax_cents = calculate_paid_tax(appointment)
    await refresh_balance(db_session, appointment)
    # Rounding the running total, not each payment, makes the shares add up to the appointment's tax.
    payment.tax_cents = abs(calculate_paid_tax(appointment) - previous_tax_cents)
    await assign_receipt_number(db_session, appointment)


async def add_payment(db_session: AsyncSession, payment: Payment) -> Payment:
    """Insert payment: as pending when it needs the gateway, else as succeeded."""
    payment.status = PaymentStatus.PENDING
    db_session.add(payment)
    await db_session.flush()
    if not payment.method.uses_gateway:
        await record_success(db_session, payment)
    return payment
