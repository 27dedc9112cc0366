from uuid import UUID

from sqlalchemy import CompoundSelect, Select, Uuid, bindparam, literal_column, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.models import Appointment
from app.clients.models import Client
from app.core.visibility import get_visible_record
from app.members.models import Member

MEMBER_ID = bindparam("linked_member_id", type_=Uuid)
IS_ASSIGNED = Client.owner_member_id == MEMBER_ID
# A prepared statement can use the partial index only when the status is a literal.
BOOKED_CLIENT_IDS = select(Appointment.client_id).where(
    Appointment.member_id == MEMBER_ID, Appointment.status != literal_column("'cancelled'")
)
IS_LINKED = IS_ASSIGNED | BOOKED_CLIENT_IDS.where(Appointment.client_id == Client.id).correlate(Client).exists()
LINKED_CLIENT_IDS = union_all(BOOKED_CLIENT_IDS, select(Client.id).where(IS_ASSIGNED))


def select_linked_client_ids(partial_member: Member) -> CompoundSelect[UUID]:
    """Select the ids of select_visible_clients, with duplicates, without reading the business's other clients."""
    return LINKED_CLIENT_IDS.params(linked_member_id=partial_member.id)


def select_visible_clients(current_member: Member) -> Select[Client]:
    """A partial member sees the clients assigned to them or with an appointment of theirs that is not cancelled.

    Soft-deleted clients are included, because their appointments and notes remain. Lists filter on deleted_at.
    """
    query = select(Client).where(Client.business_id == current_member.business_id)
    return (
        query if current_member.has_full_access else query.where(IS_LINKED).params(linked_member_id=current_member.id)
    )


async def get_visible_client(db_session: AsyncSession, current_member: Member, client_id: UUID) -> Client:
    return await get_visible_record(db_session, select_visible_clients, current_member, client_id)
