"""Holds a slot while its payment is pending, then confirms or releases it. The caller holds the business lock."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.changes import ChangeOrigin
from app.appointments.lifecycle import create_appointment
from app.appointments.models import Appointment
from app.booking.appointment_columns import resolve_appointment_columns
from app.booking.models import HeldBooking
from app.booking.schemas import BookingRequest
from app.businesses.models import Business
from app.core.formatting import format_short_date_time
from app.messaging.email_content import EmailContent, EmailLink
from app.messaging.models import MessageKind
from app.messaging.outbox import queue_email
from app.payments.models import Payment
from app.scheduling.conflicts import find_conflicts
from app.scheduling.models import SlotHold
from app.scheduling.schedule_queries import load_schedules
from app.services.models import Service

HOLD_DURATION = timedelta(minutes=10)
ACCEPTED_TERM_COLUMNS = ("duration_min", "buffer_min", "price_cents", "tax_rate_ppm")


def hold_booking(
    db_session: AsyncSession,
    business: Business,
    service: Service,
    booking: BookingRequest,
    member_id: UUID,
    payment: Payment,
) -> None:
    ends_at = booking.starts_at + timedelta(minutes=service.duration_min)
    slot_hold = SlotHold(
        id=payment.id,
        business_id=business.id,
        member_id=member_id,
        starts_at=booking.starts_at,
        ends_at=ends_at,
        blocked_until=ends_at + timedelta(minutes=service.buffer_min),
        expires_at=payment.created_at + HOLD_DURATION,
    )
    held_booking = HeldBooking(
        id=booking.id,
        business_id=business.id,
        payment_id=payment.id,
        member_id=member_id,
        request=booking.model_dump(mode="json", exclude={"card_token"}),
        duration_min=service.duration_min,
        buffer_min=service.buffer_min,
        price_cents=service.price_cents,
        tax_rate_ppm=business.tax_rate_ppm,
    )
    db_session.add_all([slot_hold, held_booking])


async def release_held_booking(db_session: AsyncSession, payment: Payment) -> HeldBooking | None:
    """Free the slot that payment holds. Return its deleted booking, or None when payment has none."""
    held_booking = await db_session.scalar(select(HeldBooking).where(HeldBooking.payment_id == payment.id))
    if held_booking:
        await db_session.delete(held_booking)
        await db_session.execute(delete(SlotHold).where(SlotHold.id == payment.id))
    return held_booking


async def is_slot_still_free(
    db_session: AsyncSession, business: Business, held_booking: HeldBooking, starts_at: datetime, current_time: datetime
) -> bool:
    """The hold can have expired, and staff can have booked or taken time off over it."""
    if starts_at < current_time:
        return False
    local_date = starts_at.astimezone(business.zone_info).date()
    schedules = await load_schedules(
        db_session, business, [held_booking.member_id], local_date, local_date, current_time
    )
    return any(
        not find_conflicts(schedule, starts_at, held_booking.duration_min, held_booking.buffer_min)
        for schedule in schedules
    )


def queue_lost_slot_email(
    db_session: AsyncSession, business: Business, booking: BookingRequest, current_time: datetime
) -> None:
    time_text = format_short_date_time(booking.starts_at.astimezone(business.zone_info))
    content = EmailContent(
        subject=f"We couldn’t complete your booking at {business.name}",
        heading=f"Sorry, {booking.first_name}",
        paragraphs=[
            f"By the time your payment was confirmed, {time_text} was no longer available.",
            "We’re refunding the whole payment to your card.",
        ],
        links=[EmailLink(label="Choose another time", path=business.booking_path)],
        sender_name=business.name,
    )
    queue_email(db_session, MessageKind.CANCELLED, booking.email, content, current_time, business_id=business.id)


async def confirm_held_booking(
    db_session: AsyncSession, business: Business, held_booking: HeldBooking, current_time: datetime
) -> Appointment | None:
    """Create the appointment for a released held_booking. When its slot is gone, tell the customer instead."""
    booking = BookingRequest.model_validate(held_booking.request)
    if not await is_slot_still_free(db_session, business, held_booking, booking.starts_at, current_time):
        queue_lost_slot_email(db_session, business, booking, current_time)
        return None
    service = await db_session.get_one(Service, booking.service_id)
    column_values = await resolve_appointment_columns(db_session, business.id, booking, held_booking.member_id)
    column_values |= {name: getattr(held_booking, name) for name in ACCEPTED_TERM_COLUMNS}
    return await create_appointment(db_session, service, column_values, ChangeOrigin(business, current_time))
