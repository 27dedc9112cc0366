from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.database import assign_columns
from app.core.errors import NotFoundError
from app.core.visibility import find_visible_record
from app.members.models import Member
from app.members.visibility import select_visible_members
from app.services.models import Service
from app.services.schemas import ServiceUpsert
from app.services.visibility import select_visible_services


async def save_service(
    db_session: AsyncSession, current_member: Member, service_id: UUID, service_upsert: ServiceUpsert
) -> Service:
    """Create or update the service. On update, an omitted optional field keeps its stored value."""
    service = await find_visible_record(db_session, select_visible_services, current_member, service_id)
    visible_member_ids = await db_session.scalars(select_visible_members(current_member).with_only_columns(Member.id))
    if unknown_member_ids := set(service_upsert.member_ids).difference(visible_member_ids):
        raise NotFoundError(f"memberIds contains unknown id={min(unknown_member_ids)}")

    column_values = service_upsert.model_dump(exclude_unset=service is not None)
    service = service or Service(id=service_id, business_id=current_member.business_id)
    assign_columns(service, column_values | {"member_ids": list(dict.fromkeys(service_upsert.member_ids))})
    db_session.add(service)
    return service
