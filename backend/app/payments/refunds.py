"""Creates refunds. A card refund is committed as pending, and sent to the gateway afterwards."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.models import Appointment
from app.payments.models import Payment, PaymentKind, PaymentMethod, PaymentStatus

MANUAL_METHODS = (PaymentMethod.CASH, PaymentMethod.EXTERNAL)


async def refund_prepayment(db_session: AsyncSession, appointment: Appointment, current_time: datetime) -> None:
    """Refund what remains of each succeeded payment. The caller holds the business lock and refreshes the balance."""
    query = select(Payment).where(Payment.appointment_id == appointment.id, Payment.status != PaymentStatus.FAILED)
    payments = (await db_session.scalars(query)).all()
    for charge in payments:
        refunds = [payment for payment in payments if payment.original_payment_id == charge.id]
        remaining_cents = charge.amount_cents - sum(refund.amount_cents for refund in refunds)
        if charge.kind == PaymentKind.REFUND or charge.status != PaymentStatus.SUCCEEDED or remaining_cents == 0:
            continue
        db_session.add(
            Payment(
                business_id=charge.business_id,
                appointment_id=charge.appointment_id,
                client_id=charge.client_id,
                original_payment_id=charge.id,
                amount_cents=remaining_cents,
                tip_cents=charge.tip_cents - sum(refund.tip_cents for refund in refunds),
                kind=PaymentKind.REFUND,
                method=charge.method,
                status=PaymentStatus.SUCCEEDED if charge.method in MANUAL_METHODS else PaymentStatus.PENDING,
                created_at=current_time,
            )
        )
