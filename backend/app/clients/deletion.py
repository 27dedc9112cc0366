"""Soft-deletes and restores clients. The caller holds the business lock."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.models import Appointment, AppointmentStatus
from app.appointments.schemas import StatusUpdate
from app.appointments.transitions import apply_status_transition
from app.appointments.visibility import select_visible_appointments
from app.clients.models import Client
from app.clients.schemas import ClientDeletion
from app.members.models import Member


def set_deletion_time(client: Client, deleted_at: datetime | None) -> None:
    client.deleted_at = deleted_at
    client.version += 1


async def cancel_future_appointments(
    db_session: AsyncSession, current_member: Member, client: Client, deletion: ClientDeletion, current_time: datetime
) -> None:
    appointments = await db_session.scalars(
        select_visible_appointments(current_member).where(
            Appointment.client_id == client.id,
            Appointment.status == AppointmentStatus.BOOKED,
            Appointment.starts_at > current_time,
        )
    )
    for appointment in appointments.all():
        status_update = StatusUpdate(
            status=AppointmentStatus.CANCELLED,
            version=appointment.version,
            refund_prepayment=deletion.refund_prepayment,
            notify_client=deletion.notify_client,
        )
        await apply_status_transition(db_session, current_member, appointment, status_update, current_time)


async def soft_delete_client(
    db_session: AsyncSession, current_member: Member, client: Client, deletion: ClientDeletion, current_time: datetime
) -> None:
    if deletion.cancel_future_appointments:
        await cancel_future_appointments(db_session, current_member, client, deletion, current_time)
    set_deletion_time(client, client.deleted_at or current_time)
