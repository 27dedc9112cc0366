"""Maps a customer's booking to the columns of its appointment."""

from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.models import AppointmentSource
from app.booking.schemas import BookingRequest
from app.clients.models import Client
from app.core.text import fold_text


async def find_matching_client(db_session: AsyncSession, business_id: UUID, booking: BookingRequest) -> Client | None:
    """Return the client with the booking's email and first name. Families share emails, so both must match."""
    clients = await db_session.scalars(
        select(Client)
        .where(Client.business_id == business_id, Client.email == booking.email, Client.deleted_at.is_(None))
        .order_by(Client.created_at)
    )
    return next((client for client in clients if fold_text(client.first_name) == fold_text(booking.first_name)), None)


async def resolve_client_columns(
    db_session: AsyncSession, business_id: UUID, booking: BookingRequest
) -> dict[str, Any]:
    client = await find_matching_client(db_session, business_id, booking)
    if client:
        return {"client_id": client.id, "booking_phone": booking.phone, "booking_sms_opt_in": booking.sms_opt_in}
    client = Client(
        business_id=business_id,
        **booking.model_dump(include={"first_name", "last_name", "email", "phone", "sms_opt_in"}),
    )
    db_session.add(client)
    await db_session.flush()
    return {"client_id": client.id}


async def resolve_appointment_columns(
    db_session: AsyncSession, business_id: UUID, booking: BookingRequest, member_id: UUID
) -> dict[str, Any]:
    """booking.phone is in E.164. Creates a client when none matches, and never changes one."""
    return {
        "booking_id": booking.id,
        "member_id": member_id,
        "starts_at": booking.starts_at,
        "source": AppointmentSource(booking.source),
        **await resolve_client_columns(db_session, business_id, booking),
    }
