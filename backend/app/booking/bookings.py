"""Turns a customer's request into an appointment: lock, check, take any payment that is due, write."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.changes import ChangeOrigin
from app.appointments.lifecycle import create_appointment
from app.appointments.models import Appointment
from app.booking.appointment_columns import resolve_appointment_columns
from app.booking.catalog import get_bookable_service, list_provider_ids
from app.booking.holds import hold_booking
from app.booking.models import HeldBooking
from app.booking.online_slots import SlotSearch
from app.booking.schemas import BookingRequest
from app.booking_blocks.member_selection import select_permitted_member_id
from app.businesses.locking import lock_business
from app.businesses.models import Business
from app.core.context import ServerContext
from app.core.errors import SlotUnavailableError, VersionConflictError
from app.core.text import validate_phone
from app.payments.charges import check_card_token
from app.payments.deposits import calculate_amount_due_cents, calculate_price_with_tax
from app.payments.errors import PaymentDeclinedError
from app.payments.ledger import add_payment
from app.payments.models import Payment, PaymentKind, PaymentMethod, PaymentStatus
from app.payments.settlement import process_payment


async def find_earlier_result(
    db_session: AsyncSession, business: Business, booking: BookingRequest
) -> Appointment | Payment | None:
    """Return the appointment or the pending payment that an earlier request with booking.id produced."""
    appointment = await db_session.scalar(select(Appointment).where(Appointment.booking_id == booking.id))
    pending_payment = await db_session.scalar(select(Payment).join(HeldBooking).where(HeldBooking.id == booking.id))
    earlier_result = appointment or pending_payment
    if earlier_result and earlier_result.business_id != business.id:
        raise VersionConflictError(f"id={booking.id} already identifies a different booking")
    return earlier_result


async def pay_for_booking(
    context: ServerContext, db_session: AsyncSession, payment: Payment, card_token: str | None, current_time: datetime
) -> Appointment | None:
    await process_payment(context, db_session, payment, current_time, card_token)
    if payment.status == PaymentStatus.PENDING:
        return None
    if payment.status == PaymentStatus.FAILED:
        raise PaymentDeclinedError(f"payment id={payment.id} has status={payment.status}")
    if payment.appointment_id is None:
        raise SlotUnavailableError
    return await db_session.get_one(Appointment, payment.appointment_id)


async def submit_booking(
    context: ServerContext,
    db_session: AsyncSession,
    business: Business,
    booking: BookingRequest,
    current_time: datetime,
) -> Appointment | None:
    """Return the appointment for booking, or None while its payment is pending. Commits when a payment is due.

    Raises ContactRequiredError, PaymentDeclinedError or SlotUnavailableError. Repeating booking.id never books or
    charges twice.
    """
    business = await lock_business(db_session, business.id)
    earlier_result = await find_earlier_result(db_session, business, booking)
    if isinstance(earlier_result, Payment):
        return await pay_for_booking(context, db_session, earlier_result, booking.card_token, current_time)
    if earlier_result:
        return earlier_result

    booking = booking.model_copy(update={"phone": validate_phone(booking.phone, business.country_code)})
    service = await get_bookable_service(db_session, business, booking.service_id)
    provider_ids = list_provider_ids(service, booking.member_id)
    search = SlotSearch(business, provider_ids, service.duration_min, service.buffer_min, current_time)
    member_id = await select_permitted_member_id(db_session, search, booking)
    amount_due_cents = calculate_amount_due_cents(business, service, context.adapters.payment_gateway is not None)
    if amount_due_cents == 0:
        column_values = await resolve_appointment_columns(db_session, business.id, booking, member_id)
        return await create_appointment(db_session, service, column_values, ChangeOrigin(business, current_time))

    check_card_token(booking.card_token)
    is_full_payment = amount_due_cents == calculate_price_with_tax(business, service)
    payment = Payment(
        business_id=business.id,
        amount_cents=amount_due_cents,
        kind=PaymentKind.FULL if is_full_payment else PaymentKind.DEPOSIT,
        method=PaymentMethod.ONLINE_CARD,
        created_at=current_time,
    )
    hold_booking(db_session, business, service, booking, member_id, await add_payment(db_session, payment))
    return await pay_for_booking(context, db_session, payment, booking.card_token, current_time)
