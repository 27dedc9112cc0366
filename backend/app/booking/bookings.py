"""The transaction that turns a customer's request into an appointment: lock, check, write."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.changes import ChangeOrigin
from app.appointments.lifecycle import create_appointment
from app.appointments.models import Appointment, AppointmentSource
from app.booking.catalog import get_bookable_service, list_provider_ids
from app.booking.online_slots import SlotSearch, select_free_member_id
from app.booking.schemas import BookingRequest
from app.businesses.locking import lock_business
from app.businesses.models import Business
from app.clients.models import Client
from app.core.text import fold_text, validate_phone


async def find_matching_client(db_session: AsyncSession, business_id: UUID, booking: BookingRequest) -> Client | None:
    """Return the client with the booking's email and first name. Families share emails, so both must match."""
    clients = await db_session.scalars(
        select(Client)
        .where(Client.business_id == business_id, Client.email == booking.email, Client.deleted_at.is_(None))
        .order_by(Client.created_at)
    )
    return next((client for client in clients if fold_text(client.first_name) == fold_text(booking.first_name)), None)


async def resolve_client_columns(
    db_session: AsyncSession, business: Business, booking: BookingRequest
) -> dict[str, Any]:
    """Return the appointment's client columns. Creates a client when none matches, and never changes one."""
    phone = validate_phone(booking.phone, business.country_code)
    client = await find_matching_client(db_session, business.id, booking)
    if client:
        return {"client_id": client.id, "booking_phone": phone, "booking_sms_opt_in": booking.sms_opt_in}
    client = Client(
        business_id=business.id,
        phone=phone,
        **booking.model_dump(include={"first_name", "last_name", "email", "sms_opt_in"}),
    )
    db_session.add(client)
    await db_session.flush()
    return {"client_id": client.id}


async def book_online(
    db_session: AsyncSession, business_id: UUID, booking: BookingRequest, current_time: datetime
) -> Appointment:
    """Create the appointment for booking. A repeated booking.id returns the appointment that it created."""
    business = await lock_business(db_session, business_id)
    existing_appointment = await db_session.scalar(
        select(Appointment).where(Appointment.business_id == business.id, Appointment.booking_id == booking.id)
    )
    if existing_appointment:
        return existing_appointment

    service = await get_bookable_service(db_session, business, booking.service_id)
    provider_ids = list_provider_ids(service, booking.member_id)
    search = SlotSearch(business, provider_ids, service.duration_min, service.buffer_min, current_time)
    column_values = {
        "booking_id": booking.id,
        "member_id": await select_free_member_id(db_session, search, booking.starts_at),
        "starts_at": booking.starts_at,
        "source": AppointmentSource(booking.source),
        **await resolve_client_columns(db_session, business, booking),
    }
    return await create_appointment(db_session, service, column_values, ChangeOrigin(business, current_time))
