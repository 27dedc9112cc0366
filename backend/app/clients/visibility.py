from uuid import UUID

from sqlalchemy import Select, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.models import Appointment, AppointmentStatus
from app.clients.models import Client
from app.core.visibility import get_visible_record
from app.members.models import Member


def select_visible_clients(current_member: Member) -> Select[Client]:
    """A partial member sees the clients assigned to them or with an appointment of theirs that is not cancelled.

    Soft-deleted clients are included, because their appointments and notes remain. Lists filter on deleted_at.
    """
    query = select(Client).where(Client.business_id == current_member.business_id)
    if current_member.has_full_access:
        return query
    has_appointment = (
        exists()
        .where(
            Appointment.client_id == Client.id,
            Appointment.member_id == current_member.id,
            Appointment.status != AppointmentStatus.CANCELLED,
        )
        .correlate(Client)
    )
    return query.where(or_(Client.owner_member_id == current_member.id, has_appointment))


async def get_visible_client(db_session: AsyncSession, current_member: Member, client_id: UUID) -> Client:
    return await get_visible_record(db_session, select_visible_clients, current_member, client_id)
