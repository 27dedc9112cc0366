from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.models import Appointment
from app.clients.models import Client
from app.clients.schemas import ClientUpsert
from app.clients.visibility import select_visible_clients
from app.core.database import assign_columns
from app.core.errors import AccessDeniedError, check_version
from app.core.text import validate_phone
from app.core.visibility import find_visible_record
from app.members.models import Member
from app.members.visibility import get_visible_member


def build_new_client(current_member: Member, client_id: UUID) -> Client:
    owner_member_id = None if current_member.has_full_access else current_member.id
    return Client(id=client_id, business_id=current_member.business_id, owner_member_id=owner_member_id, version=0)


async def assign_owner(
    db_session: AsyncSession, current_member: Member, client: Client, owner_member_id: UUID | None
) -> None:
    keeps_default_owner = client.version == 0 and owner_member_id is None
    if keeps_default_owner or owner_member_id == client.owner_member_id:
        return
    if owner_member_id:
        await get_visible_member(db_session, current_member, owner_member_id)
    if not current_member.has_full_access:
        raise AccessDeniedError(f"role={current_member.role} cannot change ownerMemberId")
    client.owner_member_id = owner_member_id


async def withdraw_booking_sms_consent(db_session: AsyncSession, client: Client) -> None:
    """Consent from an online booking otherwise takes precedence over client.sms_opt_in for that appointment."""
    statement = update(Appointment).filter_by(client_id=client.id, booking_sms_opt_in=True)
    await db_session.execute(statement.values(booking_sms_opt_in=None))


async def save_client(
    db_session: AsyncSession, current_member: Member, client_id: UUID, client_upsert: ClientUpsert
) -> Client:
    """Create or update the client. The caller holds the business lock."""
    client = await find_visible_record(db_session, select_visible_clients, current_member, client_id)
    client = client or build_new_client(current_member, client_id)
    check_version(client.version, client_upsert.version)

    column_values = client_upsert.model_dump(exclude_unset=True)
    await assign_owner(db_session, current_member, client, column_values.pop("owner_member_id", client.owner_member_id))
    if column_values.get("phone", client.phone) != client.phone:
        column_values["phone"] = validate_phone(client_upsert.phone, current_member.business.country_code)
    if client.sms_opt_in and column_values.get("sms_opt_in") is False:
        await withdraw_booking_sms_consent(db_session, client)
    assign_columns(client, column_values | {"version": client.version + 1})
    db_session.add(client)
    await db_session.flush()
    return client
