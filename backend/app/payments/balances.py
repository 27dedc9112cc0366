"""Derives an appointment's tax, paid amount, balance and payment state."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.models import Appointment, AppointmentStatus, PaymentState
from app.payments.amounts import apply_rate
from app.payments.models import Payment, PaymentKind, PaymentStatus

OPEN_STATUSES = (AppointmentStatus.BOOKED, AppointmentStatus.CHECKED_IN)


def sum_amounts(payments: Sequence[Payment]) -> int:
    return sum(payment.amount_cents for payment in payments)


def sum_without_tips(payments: Sequence[Payment]) -> int:
    return sum(payment.amount_cents - payment.tip_cents for payment in payments)


def is_finished_at(appointment: Appointment, instant: datetime) -> bool:
    """Return whether appointment already had its final status at instant."""
    return appointment.status not in OPEN_STATUSES and (appointment.status_changed_at or instant) <= instant


def derive_payment_state(charges: Sequence[Payment], refunds: Sequence[Payment], balance_cents: int) -> PaymentState:
    if charges and sum_amounts(refunds) == sum_amounts(charges):
        return PaymentState.REFUNDED
    if sum_without_tips(charges) == 0:
        return PaymentState.UNPAID
    return PaymentState.DEPOSIT_PAID if balance_cents > 0 else PaymentState.PAID


def assign_balance(appointment: Appointment, succeeded_payments: Sequence[Payment]) -> None:
    charges = [payment for payment in succeeded_payments if payment.kind != PaymentKind.REFUND]
    refunds = [payment for payment in succeeded_payments if payment.kind == PaymentKind.REFUND]
    charged_cents = sum_without_tips(charges)
    subtotal_cents = appointment.price_cents - appointment.discount_cents

    appointment.tax_cents = apply_rate(subtotal_cents, appointment.tax_rate_ppm)
    appointment.paid_cents = charged_cents - sum_without_tips(refunds)
    # Only a refund that is made while the appointment is still open reopens its balance.
    reopening_refunds = [refund for refund in refunds if not is_finished_at(appointment, refund.created_at)]
    credited_cents = charged_cents - sum_without_tips(reopening_refunds)
    total_cents = subtotal_cents + appointment.tax_cents
    # Only money that the business still holds can make the balance negative.
    overpaid_cents = max(appointment.paid_cents - total_cents, 0)
    appointment.balance_cents = max(total_cents - credited_cents, -overpaid_cents)
    appointment.payment_state = derive_payment_state(charges, refunds, appointment.balance_cents)


async def list_succeeded_payments(db_session: AsyncSession, appointment: Appointment) -> Sequence[Payment]:
    query = select(Payment).where(Payment.appointment_id == appointment.id, Payment.status == PaymentStatus.SUCCEEDED)
    return (await db_session.scalars(query.order_by(Payment.created_at))).all()


async def refresh_balance(db_session: AsyncSession, appointment: Appointment) -> None:
    """Recalculate the derived columns from the stored payments. The caller holds the business lock."""
    assign_balance(appointment, await list_succeeded_payments(db_session, appointment))


async def sum_reserved_cents(db_session: AsyncSession, appointment: Appointment) -> int:
    """Return the part of the balance that pending charges reserve."""
    reserved_cents = await db_session.scalar(
        select(func.sum(Payment.amount_cents - Payment.tip_cents)).where(
            Payment.appointment_id == appointment.id,
            Payment.status == PaymentStatus.PENDING,
            Payment.kind != PaymentKind.REFUND,
        )
    )
    return reserved_cents or 0
