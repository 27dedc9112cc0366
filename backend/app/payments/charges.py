"""Validates and stores a payment that a member collects. The caller holds the business lock."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.models import Appointment, AppointmentStatus
from app.appointments.visibility import get_visible_appointment
from app.core.context import ServerContext
from app.core.errors import InvalidTransitionError, ValidationFailedError, VersionConflictError
from app.core.formatting import format_amount
from app.core.visibility import find_visible_record
from app.members.models import Member
from app.payments.balances import sum_reserved_cents
from app.payments.gateway_calls import get_gateway_account
from app.payments.ledger import add_payment
from app.payments.models import Payment, PaymentKind
from app.payments.schemas import PaymentCreate
from app.payments.visibility import select_visible_payments


def check_card_token(card_token: str | None) -> None:
    if not card_token:
        raise ValidationFailedError({"cardToken": "Enter the card details."})


def check_appointment_is_payable(appointment: Appointment) -> None:
    if appointment.status == AppointmentStatus.CANCELLED:
        raise InvalidTransitionError(f"status={appointment.status} allows no payment or discount")


async def check_amount_is_due(
    db_session: AsyncSession, appointment: Appointment, amount_cents: int, currency: str
) -> None:
    """Raise unless amount_cents, which excludes the tip, fits the balance that no pending charge reserves."""
    reserved_cents = await sum_reserved_cents(db_session, appointment)
    if amount_cents <= max(appointment.balance_cents - reserved_cents, 0):
        return
    if reserved_cents > 0:
        error_text = "A card payment for this appointment is still pending. Wait for its result first."
    elif appointment.balance_cents > 0:
        error_text = f"Only {format_amount(appointment.balance_cents, currency)} is still due."
    else:
        error_text = "This appointment is already paid."
    raise ValidationFailedError({"amountCents": error_text})


def classify_charge(appointment: Appointment, amount_cents: int, current_time: datetime) -> PaymentKind:
    if appointment.paid_cents > 0:
        return PaymentKind.BALANCE
    if amount_cents == appointment.balance_cents:
        return PaymentKind.FULL
    is_upcoming = appointment.status == AppointmentStatus.BOOKED and appointment.starts_at > current_time
    return PaymentKind.DEPOSIT if is_upcoming else PaymentKind.BALANCE


async def save_charge(
    context: ServerContext,
    db_session: AsyncSession,
    current_member: Member,
    payment_create: PaymentCreate,
    current_time: datetime,
) -> Payment:
    """Store the charge. A repeated payment_create.id returns the stored payment."""
    appointment = await get_visible_appointment(db_session, current_member, payment_create.appointment_id)
    column_values = payment_create.model_dump(exclude={"card_token"})
    if payment := await find_visible_record(db_session, select_visible_payments, current_member, payment_create.id):
        has_equal_values = all(getattr(payment, name) == value for name, value in column_values.items())
        if payment.kind == PaymentKind.REFUND or not has_equal_values:
            raise VersionConflictError(f"id={payment.id} already identifies a different payment")
        return payment

    check_appointment_is_payable(appointment)
    if payment_create.method.uses_gateway:
        get_gateway_account(context, current_member.business)
        check_card_token(payment_create.card_token)
    amount_without_tip = payment_create.amount_cents - payment_create.tip_cents
    await check_amount_is_due(db_session, appointment, amount_without_tip, current_member.business.currency)
    payment = Payment(
        business_id=appointment.business_id,
        client_id=appointment.client_id,
        kind=classify_charge(appointment, amount_without_tip, current_time),
        created_at=current_time,
        **column_values,
    )
    return await add_payment(db_session, payment)
