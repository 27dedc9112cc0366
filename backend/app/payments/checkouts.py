"""What an appointment's checkout shows, and its discount."""

from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.models import Appointment, AppointmentStatus
from app.core.errors import ValidationFailedError
from app.members.models import Member
from app.payments.amounts import calculate_percentage
from app.payments.balances import is_finished_at, refresh_balance, sum_reserved_cents
from app.payments.charges import check_appointment_is_payable
from app.payments.models import Payment, PaymentKind
from app.payments.responses import load_payment_responses
from app.payments.schemas import CheckoutResponse, DiscountUpdate, TipOption

TIP_PERCENTS = (15, 20, 25)


async def load_checkout(db_session: AsyncSession, current_member: Member, appointment: Appointment) -> CheckoutResponse:
    due_cents = max(appointment.balance_cents - await sum_reserved_cents(db_session, appointment), 0)
    payments = await load_payment_responses(db_session, current_member, Payment.appointment_id == appointment.id)
    refunds = [payment for payment in payments if payment.kind == PaymentKind.REFUND]
    return CheckoutResponse(
        price_cents=appointment.price_cents,
        discount_cents=appointment.discount_cents,
        tax_cents=appointment.tax_cents,
        tax_rate_ppm=appointment.tax_rate_ppm,
        due_cents=0 if appointment.status == AppointmentStatus.CANCELLED else due_cents,
        reopening_refund_ids=[refund.id for refund in refunds if not is_finished_at(appointment, refund.created_at)],
        tip_options=[
            TipOption(percent=percent, tip_cents=calculate_percentage(appointment.price_cents, percent))
            for percent in TIP_PERCENTS
        ],
        payments=payments,
    )


async def apply_discount(db_session: AsyncSession, appointment: Appointment, discount_update: DiscountUpdate) -> None:
    """Replace the discount. The caller holds the business lock, and rolls back when this raises."""
    check_appointment_is_payable(appointment)
    discount_cents = discount_update.discount_cents
    if discount_update.percent is not None:
        discount_cents = calculate_percentage(appointment.price_cents, discount_update.percent)
    if discount_cents > appointment.price_cents:
        raise ValidationFailedError({"discountCents": "The discount can’t be more than the price."})

    is_increase = discount_cents > appointment.discount_cents
    appointment.discount_cents = discount_cents
    await refresh_balance(db_session, appointment)
    if is_increase and appointment.balance_cents < await sum_reserved_cents(db_session, appointment):
        raise ValidationFailedError({"discountCents": "That’s more than is still due. Refund a payment instead."})
