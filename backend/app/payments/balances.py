"""Derives an appointment's tax, paid amount, balance and payment state."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.models import Appointment, AppointmentStatus, PaymentState
from app.payments.amounts import apply_rate
from app.payments.models import Payment, PaymentKind, PaymentStatus

OPEN_STATUSES = (AppointmentStatus.BOOKED, AppointmentStatus.CHECKED_IN)


def sum_without_tips(payments: Sequence[Payment]) -> int:
    return sum(payment.amount_cents - payment.tip_cents for payment in payments)


def derive_payment_state(charged_cents: int, refunded_cents: int, balance_cents: int) -> PaymentState:
    if charged_cents == 0:
        return PaymentState.UNPAID
    if refunded_cents == charged_cents:
        return PaymentState.REFUNDED
    return PaymentState.DEPOSIT_PAID if balance_cents > 0 else PaymentState.PAID


def assign_balance(appointment: Appointment, succeeded_payments: Sequence[Payment]) -> None:
    refunds = [payment for payment in succeeded_payments if payment.kind == PaymentKind.REFUND]
    refunded_cents = sum_without_tips(refunds)
    charged_cents = sum_without_tips(succeeded_payments) - refunded_cents
    subtotal_cents = appointment.price_cents - appointment.discount_cents

    appointment.tax_cents = apply_rate(subtotal_cents, appointment.tax_rate_ppm)
    appointment.paid_cents = charged_cents - refunded_cents
    # A refund reopens the balance only while the appointment is still open.
    credited_cents = appointment.paid_cents if appointment.status in OPEN_STATUSES else charged_cents
    appointment.balance_cents = subtotal_cents + appointment.tax_cents - credited_cents
    appointment.payment_state = derive_payment_state(charged_cents, refunded_cents, appointment.balance_cents)


async def refresh_balance(db_session: AsyncSession, appointment: Appointment) -> None:
    """Recalculate the derived columns from the stored payments. The caller holds the business lock."""
    succeeded_payments = await db_session.scalars(
        select(Payment).where(Payment.appointment_id == appointment.id, Payment.status == PaymentStatus.SUCCEEDED)
    )
    assign_balance(appointment, succeeded_payments.all())
